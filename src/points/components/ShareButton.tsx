import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";
import type { Position } from "@/ocean/region";
import { log } from "@/platform/logger";
import { serverAddress } from "@/platform/serverAddress";
import { shareText } from "@/platform/sharing";
import { writeMinutes } from "@/preferences/coordinates";
import { Button } from "@/ui/Button";
import { showToast } from "@/ui/Toast";

/** Sends a place as text that can be typed into a plotter, with a link. A note is never sent. */
export function useSharePlace(): (position: Position, name?: string) => Promise<void> {
  const { t } = useTranslation();
  return async (position, name) => {
    const link = `${serverAddress()}/?at=${position.lat.toFixed(5)},${position.lon.toFixed(5)}`;
    const text = [name, writeMinutes(position, t), link].filter(Boolean).join("\n");
    try {
      if ((await shareText(text)) === "copied") showToast({ text: t("points.copied") });
    } catch (error) {
      log.warn("Sharing failed", error);
      showToast({ text: t("points.shareFailed") });
    }
  };
}

type Props = { position: Position; name?: string; style?: StyleProp<ViewStyle> };

export function ShareButton({ position, name, style }: Props): ReactNode {
  const { t } = useTranslation();
  const share = useSharePlace();
  return (
    <Button
      kind="secondary"
      icon="share-social-outline"
      label={t("points.share")}
      style={style}
      onPress={() => share(position, name)}
    />
  );
}
