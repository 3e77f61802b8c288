import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";
import { Button } from "@/ui/Button";
import { closeSheets } from "@/ui/sheet/navigation";
import { requestAccess } from "../position";
import { steerTo, type Target } from "../steering";

type Props = { target: Target; label?: string; style?: StyleProp<ViewStyle> };

/** Goes back to the map, whose strip gives the way, or says why it can't. */
export function SteerButton({ target, label, style }: Props): ReactNode {
  const { t } = useTranslation();
  function steer(): void {
    steerTo(target);
    closeSheets();
    void requestAccess();
  }
  return <Button icon="navigate" label={label ?? t("trip.steer")} style={style} onPress={steer} />;
}
