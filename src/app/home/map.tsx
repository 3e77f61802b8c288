import { useFocusEffect } from "expo-router";
import { useCallback, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { choosePlace } from "@/home/components/PortSearch";
import { captureTaps } from "@/map/selection";
import { contains, REGION } from "@/ocean/region";
import { Notice } from "@/ui/Notice";
import { Sheet } from "@/ui/sheet/Sheet";

export default function HomePortOnMapRoute(): ReactNode {
  const { t } = useTranslation();
  const [outside, setOutside] = useState(false);
  useFocusEffect(
    useCallback(
      () =>
        captureTaps((place) => {
          const inside = contains(REGION, place);
          setOutside(!inside);
          if (inside) choosePlace(place);
        }),
      [],
    ),
  );
  return (
    <Sheet title={t("home.question")} size="low">
      <Notice
        tone={outside ? "warning" : "accent"}
        text={t(outside ? "home.outside" : "home.tapTheMap")}
      />
    </Sheet>
  );
}
