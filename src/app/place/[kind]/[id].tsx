import { Redirect, router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { selectedPosition, type Selection } from "@/map/selection";
import { PointDetail } from "@/points/components/PointDetail";
import { ProbeSheet } from "@/probe/components/ProbeSheet";

export default function PlaceRoute(): ReactNode {
  const { kind, id } = useLocalSearchParams<Selection>();
  if (kind === "point") return <PointDetail key={id} id={id} />;
  const position = selectedPosition(id);
  if (!position) return <Redirect href="/go-to" />;
  const save = (): void => router.push({ pathname: "/points/edit", params: position });
  // A break's size is at the top of the sheet, so the key sends a scrolled sheet back there.
  return (
    <ProbeSheet key={kind === "water" ? kind : id} kind={kind} position={position} onSave={save} />
  );
}
