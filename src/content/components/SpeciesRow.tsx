import { router } from "expo-router";
import { memo, type ReactNode } from "react";
import { Row } from "@/ui/Row";
import type { ListedSpecies } from "../species";
import { SpeciesPicture } from "./SpeciesPicture";

export const SpeciesRow = memo(function SpeciesRow({ fish, name }: ListedSpecies): ReactNode {
  return (
    <Row
      title={name}
      subtitle={fish.scientificName}
      leading={<SpeciesPicture fish={fish} size="thumbnail" />}
      onPress={() => router.push(`/species/${fish.id}`)}
    />
  );
});
