import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { nearestStation } from "@/almanac/homeTides";
import { openStation, stationTable } from "@/almanac/storage";
import { areaOf, setHomePort, useHomePort, type HomePort } from "@/boat/homePort";
import { nearestPort } from "@/boat/ports";
import { downloader, useDownloadSnapshot } from "@/downloads/appDownloader";
import { HOME_KEYS } from "@/downloads/keys";
import { formatSize } from "@/downloads/sizes";
import { turnHighOn } from "@/layers/choices";
import { revealBounds } from "@/map/reveal";
import { seaAround } from "@/ocean/land";
import { KM_PER_NAUTICAL_MILE } from "@/ocean/measures";
import type { Position } from "@/ocean/region";
import { log } from "@/platform/logger";
import { refreshTides } from "@/almanac/refresh";
import { Button } from "@/ui/Button";
import { confirm } from "@/ui/confirm";
import { Field } from "@/ui/Field";
import { Icon } from "@/ui/Icon";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";
import { closeSheets } from "@/ui/sheet/navigation";
import { Sheet } from "@/ui/sheet/Sheet";
import { Text } from "@/ui/Text";
import { estimateCost } from "../cost";
import { nameReach, REACHES, USUAL_REACH } from "../reaches";

async function showTidesOf(port: HomePort): Promise<void> {
  await refreshTides();
  const station = nearestStation(await stationTable.all(), port);
  if (station) openStation(station.id);
}

function settleAt(port: HomePort): void {
  setHomePort(port);
  turnHighOn();
  closeSheets();
  revealBounds(seaAround(port, (port.reachNmi ?? USUAL_REACH) * KM_PER_NAUTICAL_MILE));
  void downloader.request(HOME_KEYS);
  showTidesOf(port).catch(log.warn);
}

/** The last step for a new place, and the way to change the present home port. */
export function ReachChoice({ place }: { place: Position & { name?: string } }): ReactNode {
  const { t } = useTranslation();
  const present = useHomePort();
  const [reachNmi, setReach] = useState(present ? present.reachNmi : USUAL_REACH);
  const [typedName, setName] = useState("");
  const isPresent = place === present;

  function save(): void {
    const { country, utcOffsetMinutes } = nearestPort(place);
    const name = place.name ?? (typedName.trim() || t("home.unnamed"));
    settleAt({ name, lat: place.lat, lon: place.lon, country, utcOffsetMinutes, reachNmi });
  }

  async function askAndRemove(): Promise<void> {
    const agreed = await confirm({
      title: t("home.removeTitle"),
      message: t("home.removeBody"),
      confirmLabel: t("home.removeConfirm"),
      destructive: true,
    });
    if (!agreed) return;
    closeSheets();
    setHomePort(null);
    await downloader.refresh();
  }

  const unchanged = isPresent && reachNmi === present.reachNmi;
  return (
    <Sheet
      title={place.name ?? t("home.title")}
      footer={!unchanged && <Button label={t("home.save")} onPress={save} />}
    >
      {!place.name && (
        <Field
          label={t("home.name")}
          placeholder={t("home.unnamed")}
          value={typedName}
          onChangeText={setName}
          maxLength={40}
        />
      )}
      {isPresent && (
        <Button
          kind="secondary"
          label={t("home.change")}
          onPress={() => router.push("/home/port")}
        />
      )}
      <Section rows title={t("home.howFar")}>
        {REACHES.map((reach) => (
          <ReachRow
            key={String(reach)}
            {...place}
            reachNmi={reach}
            chosen={reach === reachNmi}
            onPress={() => setReach(reach)}
          />
        ))}
      </Section>
      <Text variant="detail">{t("home.explanation")}</Text>
      {isPresent && <Button kind="destructive" label={t("home.remove")} onPress={askAndRemove} />}
    </Sheet>
  );
}

type RowProps = Position & { reachNmi: number | null; chosen: boolean; onPress: () => void };

function ReachRow({ chosen, onPress, ...reach }: RowProps): ReactNode {
  const { t } = useTranslation();
  const cost = estimateCost(useDownloadSnapshot(), areaOf(reach));
  const roughly = (bytes: number): string => formatSize(Number(bytes.toPrecision(2)), t);
  const sizes = cost && { first: roughly(cost.first), monthly: roughly(cost.monthly) };
  return (
    <Row
      role="radio"
      aria-checked={chosen}
      title={nameReach(reach.reachNmi, t)}
      subtitle={
        sizes ? t(reach.reachNmi ? "home.cost" : "home.costOnWifi", sizes) : t("home.costUnknown")
      }
      trailing={
        <Icon
          name={chosen ? "checkmark-circle" : "ellipse-outline"}
          size={26}
          colour={chosen ? "accent" : "track"}
        />
      }
      onPress={onPress}
    />
  );
}
