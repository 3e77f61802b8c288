import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { z } from "zod";
import { useHomePort } from "@/boat/homePort";
import { PortSearch } from "@/home/components/PortSearch";
import { ReachChoice } from "@/home/components/ReachChoice";
import { contains, REGION } from "@/ocean/region";

const placeSchema = z
  .object({
    lat: z.coerce.number(),
    lon: z.coerce.number(),
    name: z.string().min(1).max(60).optional(),
  })
  .refine((place) => contains(REGION, place));

export default function HomePortRoute(): ReactNode {
  const present = useHomePort();
  const place = placeSchema.safeParse(useLocalSearchParams()).data ?? present;
  return place ? <ReachChoice place={place} /> : <PortSearch />;
}
