import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { downloader, useDownload } from "@/downloads/appDownloader";
import { GRID_KEYS, variantOf, type GridKey } from "@/downloads/keys";
import { LAYER_IDS } from "@/ocean/api/layers";
import { Section } from "@/ui/Section";
import { Segmented } from "@/ui/Segmented";
import { Sheet } from "@/ui/sheet/Sheet";
import { SwitchRow } from "@/ui/SwitchRow";
import { Text } from "@/ui/Text";
import { choose, chooseBase, chooseOverlay, useChoices } from "../choices";
import { ARROW_LAYER } from "../shown";
import { GridChoice } from "./GridChoice";
import { MapTools } from "./MapTools";
import { OpacityControl } from "./OpacityControl";

const TABS = ["base", "overlay", "tools"] as const;
const OVERLAYS: GridKey[] = [...GRID_KEYS.filter((key) => variantOf(key) === "high"), ...LAYER_IDS];

function BaseChoices(): ReactNode {
  const { t } = useTranslation();
  const { base } = useChoices();
  return (
    <View role="radiogroup" aria-label={t("layers.tabs.base")}>
      <Section rows>
        {LAYER_IDS.map((id) => (
          <GridChoice
            key={id}
            gridKey={id}
            role="radio"
            chosen={id === base}
            onPress={() => chooseBase(id)}
          />
        ))}
      </Section>
    </View>
  );
}

function ArrowSwitch(): ReactNode {
  const { t } = useTranslation();
  const { usable } = useDownload(ARROW_LAYER);
  function turn(arrows: boolean): void {
    choose({ arrows });
    if (arrows && !usable) void downloader.request([ARROW_LAYER]);
  }
  return (
    <SwitchRow
      icon="arrow-forward"
      title={t("layers.arrowSwitch")}
      subtitle={t("layers.arrowSwitchHint")}
      value={useChoices().arrows}
      onChange={turn}
    />
  );
}

function OverlayChoices(): ReactNode {
  const { t } = useTranslation();
  const { base, overlay } = useChoices();
  return (
    <>
      <Section rows>
        {OVERLAYS.filter((key) => key !== base).map((key) => (
          <GridChoice
            key={key}
            gridKey={key}
            role="checkbox"
            chosen={key === overlay}
            onPress={() => chooseOverlay(key === overlay ? null : key)}
          />
        ))}
      </Section>
      <Text variant="detail">{t("layers.overlayHint")}</Text>
    </>
  );
}

export function LayerPicker(): ReactNode {
  const { t } = useTranslation();
  const { overlay } = useChoices();
  const [tab, setTab] = useState<(typeof TABS)[number]>("base");
  const tabs = TABS.map((value) => ({ value, label: t(`layers.tabs.${value}`) }));
  return (
    <Sheet
      title={t("layers.title")}
      size="half"
      footer={tab === "overlay" && overlay && <OpacityControl />}
    >
      <View style={{ gap: tab === "tools" ? 12 : 4 }}>
        <Segmented label={t("layers.title")} options={tabs} value={tab} onChange={setTab} />
        {tab === "base" && <BaseChoices />}
        {tab === "base" && <ArrowSwitch />}
        {tab === "overlay" && <OverlayChoices />}
        {tab === "tools" && <MapTools />}
      </View>
    </Sheet>
  );
}
