import { notificationAsync } from "expo-haptics";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { liveFix, useWhereabouts } from "@/boat/position";
import { useUnderWay } from "@/boat/steering";
import { getOpenGrids } from "@/downloads/openGrids";
import { useChoices } from "@/layers/choices";
import { queryFor } from "@/layers/shown";
import { LAYER_IDS } from "@/ocean/api/layers";
import { Icon } from "@/ui/Icon";
import { useSheetLayout } from "@/ui/sheet/layout";
import { themedStyles } from "@/ui/styles";
import { Text } from "@/ui/Text";
import { showToast } from "@/ui/Toast";
import { Touchable } from "@/ui/Touchable";
import { waterOf } from "@/water/water";
import { saveMark } from "../marks";
import { removePoints } from "../points";
import { offerUndo, showWriteFailure } from "../undo";

/** Shown while there is a live fix at sea, and larger under way with no sheet open. */
export function MarkButton(): ReactNode {
  const { t } = useTranslation();
  const styles = useThemedStyles();
  const whereabouts = useWhereabouts();
  const underWay = useUnderWay();
  const choices = useChoices();
  const { size, covers } = useSheetLayout();
  // Beside an open probe it would seem to save the probed place.
  if (size !== "closed" && !underWay) return null;
  // A boat in an estuary or close inshore can lie inside the coastline.
  if (whereabouts !== "sea" && !(whereabouts === "land" && underWay)) return null;

  async function mark(): Promise<void> {
    const fix = liveFix();
    if (!fix) return showToast({ text: t("points.noFix") });
    // The latest water, even while the map shows another day or hour.
    const open = getOpenGrids();
    const waters = LAYER_IDS.map((id) =>
      waterOf(open, id, { onMap: queryFor(open, choices, id).onMap, time: fix.fixedAt }),
    );
    const saved = await saveMark(fix, t("points.markName"), waters);
    void notificationAsync();
    offerUndo(t("points.marked", { name: saved.name }), () => removePoints([saved]));
  }

  const large = underWay && covers.bottom === 0;
  return (
    <Touchable
      onPress={() => mark().catch(showWriteFailure)}
      style={[styles.pill, large && styles.large]}
    >
      <Icon name="fish" size={large ? 28 : 20} colour="onAccent" />
      <Text variant={large ? "value" : "heading"} colour="onAccent">
        {t("points.mark")}
      </Text>
    </Touchable>
  );
}

const useThemedStyles = themedStyles((theme) => ({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    gap: 8,
    paddingHorizontal: 16,
    borderRadius: 32,
    borderWidth: 2,
    borderColor: theme.onAccent,
    backgroundColor: theme.accent,
    boxShadow: "0 1px 6px rgba(0, 0, 0, 0.28)",
  },
  large: { minHeight: 64, paddingHorizontal: 22 },
}));
