import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { RADIANS } from "@/ocean/mercator";
import { themedStyles } from "@/ui/styles";
import { Text } from "@/ui/Text";
import { useRestingCamera } from "../camera";
import { pointsPerDegree } from "../projection";

const ROUND_MILES = [500, 300, 200, 100, 50, 30, 20, 10, 5, 3, 2, 1];
const LONGEST_POINTS = 110;
const MILES_PER_DEGREE = 60;

export function ScaleBar(): ReactNode {
  const { t } = useTranslation();
  const styles = useThemedStyles();
  const { lat, zoom } = useRestingCamera();
  const pointsPerMile = pointsPerDegree(zoom) / (MILES_PER_DEGREE * Math.cos(lat * RADIANS));
  const miles = ROUND_MILES.find((length) => length * pointsPerMile <= LONGEST_POINTS) ?? 1;
  return (
    <View style={[styles.bar, { width: miles * pointsPerMile }]}>
      <Text tight variant="detail" colour="text" allowFontScaling={false} style={styles.length}>
        {miles} {t("common.nauticalMiles")}
      </Text>
    </View>
  );
}

const useThemedStyles = themedStyles((theme) => ({
  bar: {
    alignItems: "center",
    borderBottomWidth: 3,
    borderColor: theme.text,
    backgroundColor: theme.floating,
    borderTopLeftRadius: 6,
    borderTopRightRadius: 6,
    pointerEvents: "none",
  },
  length: { width: LONGEST_POINTS, textAlign: "center" },
}));
