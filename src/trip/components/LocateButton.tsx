import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { turnOnLocation } from "@/boat/ask";
import { useBoatPosition } from "@/boat/position";
import { setFollowing, useSteering } from "@/boat/steering";
import { RoundButton } from "@/ui/RoundButton";

async function follow(): Promise<void> {
  if (await turnOnLocation()) setFollowing(true);
}

export function LocateButton(): ReactNode {
  const { t } = useTranslation();
  const { following } = useSteering();
  if (useBoatPosition() && following) {
    return (
      <RoundButton
        icon="navigate"
        colour="accent"
        label={t("trip.stopFollowing")}
        onPress={() => setFollowing(false)}
      />
    );
  }
  return (
    <RoundButton icon="navigate-outline" label={t("trip.locate")} onPress={() => void follow()} />
  );
}
