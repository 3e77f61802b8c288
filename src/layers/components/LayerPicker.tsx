import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { downloader, useDownload } from "@/downloads/appDownloader";
import { GRID_KEYS, gridKey, variantOf, type GridKey } from "@/downloads/keys";
import type { LayerId } from "@/ocean/api/layers";
import { BREAK_LAYERS, hasBreaks } from "@/ocean/layers";
import { useFormat } from "@/preferences/format";
import { IconButton } from "@/ui/IconButton";
import { Section } from "@/ui/Section";
import { Segmented } from "@/ui/Segmented";
import { Sheet } from "@/ui/sheet/Sheet";
import { Slider } from "@/ui/Slider";
import { SwitchRow } from "@/ui/SwitchRow";
import { Text } from "@/ui/Text";
import { choose, chooseBase, chooseOverlay, turnHighOn, useChoices } from "../choices";
import { GridChoice } from "./GridChoice";
import { MapTools } from "./MapTools";
import { WhyMissing } from "./MissingLayer";

const TABS = ["base", "overlay", "tools"] as const;
/** Most used first. */
const BASES: LayerId[] = ["sst", "chl", "wind", "waves", "currents", "bathy", "sla", "thermocline"];
const OVERLAYS: GridKey[] = [...GRID_KEYS.filter((key) => variantOf(key) === "high"), ...BASES];

function HighSwitch(): ReactNode {
  const { t } = useTranslation();
  const { base, overlay } = useChoices();
  const key = gridKey(hasBreaks(base) ? base : BREAK_LAYERS[0], "high");
  const download = useDownload(key);
  function turn(on: boolean): void {
    if (!on) return chooseOverlay(null);
    turnHighOn();
    if (!download.usable) void downloader.request([key]);
  }
  return (
    <SwitchRow
      icon="sparkles"
      title={t("layers.high")}
      subtitle={download.usable ? t("layers.highHint") : <WhyMissing download={download} />}
      value={overlay === key}
      onChange={turn}
    />
  );
}

function BaseChoices(): ReactNode {
  const { t } = useTranslation();
  const { base } = useChoices();
  return (
    <Section rows>
      <HighSwitch />
      <View role="radiogroup" aria-label={t("layers.tabs.base")}>
        <Section rows>
          {BASES.map((id) => (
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
    </Section>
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

function OpacityControl(): ReactNode {
  const { t } = useTranslation();
  const { opacity } = useChoices();
  const label = t("layers.opacity");
  const spoken = useFormat().percent(opacity);
  const onMove = (at: number): void => choose({ opacity: Math.round(at * 100) / 100 });
  return (
    <View style={{ flexDirection: "row", alignItems: "center" }}>
      <View>
        <Text variant="detail">{label}</Text>
        <Text variant="heading">{spoken}</Text>
      </View>
      <View style={{ flex: 1 }}>
        <Slider testID="opacity" handles={[{ label, at: opacity, spoken, onMove }]} />
      </View>
      <IconButton
        icon="close-circle"
        colour="textMuted"
        label={t("layers.removeOverlay")}
        onPress={() => chooseOverlay(null)}
      />
    </View>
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
      action={
        <IconButton
          icon="help-circle-outline"
          colour="accent"
          label={t("edges.guide.title")}
          onPress={() => router.push("/guide")}
        />
      }
      footer={tab === "overlay" && overlay && <OpacityControl />}
    >
      <View style={{ gap: tab === "tools" ? 12 : 4 }}>
        <Segmented label={t("layers.title")} options={tabs} value={tab} onChange={setTab} />
        {tab === "base" && <BaseChoices />}
        {tab === "overlay" && <OverlayChoices />}
        {tab === "tools" && <MapTools />}
      </View>
    </Sheet>
  );
}
