import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SteerButton } from "@/boat/components/SteerButton";
import { selectedPosition, type Selection } from "@/map/selection";
import { PointDetail } from "@/points/components/PointDetail";
import { ShareButton } from "@/points/components/ShareButton";
import { writeMinutes } from "@/preferences/coordinates";
import { ProbeSheet } from "@/probe/components/ProbeSheet";
import { Button } from "@/ui/Button";
import { openSheet } from "@/ui/sheet/navigation";

export default function PlaceRoute(): ReactNode {
  const { t } = useTranslation();
  const { kind, id } = useLocalSearchParams<Selection>();
  if (kind === "point") return <PointDetail key={id} id={id} />;
  const position = selectedPosition(id);
  if (!position) return <Redirect href="/go-to" />;

  const actions = (
    <>
      <SteerButton target={{ ...position, name: writeMinutes(position, t) }} />
      <Button
        kind="secondary"
        icon="bookmark-outline"
        label={t("common.save")}
        aria-label={t("probe.save")}
        onPress={() => openSheet({ pathname: "/points/edit", params: position })}
      />
      <ShareButton position={position} />
    </>
  );
  // The key sends a scrolled sheet back to its top, where any ban and the break's size are.
  return <ProbeSheet key={`${kind} ${id}`} kind={kind} position={position} actions={actions} />;
}
