import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useOpenGrids } from "@/downloads/openGrids";
import { hoursSince } from "@/ocean/calendar";
import type { Grid } from "@/ocean/grid/reader";
import { BREAK_LAYERS, LAYERS } from "@/ocean/layers";
import { THERMOCLINE_ISOTHERM_C } from "@/ocean/measures";
import { useNow } from "@/platform/clock";
import { joinFacts, useFormat } from "@/preferences/format";
import { openSheet } from "@/ui/sheet/navigation";
import { themedStyles } from "@/ui/styles";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";
import type { DayShare } from "@/water/summary";
import { isSimulated, type Water } from "@/water/water";
import { useChoices } from "../choices";
import { useDrawnScales } from "../drawn";
import { NOTICEABLE_SHARE, useGridWords } from "../hooks/useGridWords";
import { useShown } from "../hooks/useShown";
import { ColourBar } from "./ColourBar";
import { MissingLayer } from "./MissingLayer";
import { TimeSteps } from "./TimeSteps";

type TitleProps = { water: Water; days?: DayShare[]; withCell?: boolean };

/** The variable with its unit, and then its day or hour. */
function Title({ water, days = [], withCell = false }: TitleProps): ReactNode {
  const { t } = useTranslation();
  const words = useGridWords();
  const { layerId, time } = water;
  const { unit } = useFormat().measure(layerId, 0);
  // The sharpest grid that is in view gives the name.
  const grid = days.find(({ share }) => share >= NOTICEABLE_SHARE)?.grid ?? water.grids.at(0);

  function when(named: Grid): string {
    if (time !== undefined) return words.hour(time);
    return joinFacts([words.days(days) ?? words.day(named), withCell && words.cell(named)]);
  }

  const nothing = t(LAYERS[layerId].forecast ? "tides.noForecast" : "common.noData");
  const stale = grid && words.staleness(grid);
  return (
    <>
      <Text tight variant="label">
        {grid ? words.name(grid) : t(`grids.${layerId}`)}{" "}
        <Text tight variant="detail">
          {unit}
        </Text>
      </Text>
      <View style={useThemedStyles().when}>
        <Text tight variant={grid ? "detail" : "label"} colour={grid ? "text" : "warning"}>
          {grid ? when(grid) : nothing}
        </Text>
        {stale && (
          <Text tight variant="label" colour="warning">
            {stale}
          </Text>
        )}
      </View>
    </>
  );
}

/** What must be known to read the colours and arrows. */
function Notes(): ReactNode {
  const { t } = useTranslation();
  const styles = useThemedStyles();
  const format = useFormat();
  const now = useNow();
  const scales = useDrawnScales();
  const { top, waters, arrows, breaks } = useShown();
  const { myWater } = useChoices();
  const open = useOpenGrids();
  const drawn = scales.map(({ water }) => water);
  const layerIds = [...new Set([top, ...drawn].map(({ layerId }) => layerId))];

  const arrowsAlone = arrows && !layerIds.includes(arrows.water.layerId) && arrows.water;
  // With two variables there is no room for it, and the span of dates says the same.
  const filled =
    scales.length === 1 &&
    scales[0].summary.days.some(
      ({ grid, date, share }) => date !== grid.info.dataDate && share >= NOTICEABLE_SHARE,
    );
  const temperature = format.measure("sst", THERMOCLINE_ISOTHERM_C).text;
  const notes = [
    arrowsAlone &&
      t("layers.arrows", {
        speed: format.measure(arrowsAlone.layerId, LAYERS[arrowsAlone.layerId].arrows!.full).text,
      }),
    ...drawn
      .flatMap(({ layerId }) => LAYERS[layerId].note ?? [])
      .map((note) => t(`common.${note}`, { temperature })),
    filled && t("layers.filled"),
  ].filter((note) => typeof note === "string");
  const runs = layerIds.flatMap((id) => (LAYERS[id].forecast && open[id]?.[0].info) || []);
  const wanted = BREAK_LAYERS.filter((id) => myWater[id].on).map((id) => waters[id]);
  const simulated = [...drawn, ...wanted, arrows?.water, breaks].some(
    (water) => water && isSimulated(water),
  );

  return (
    <>
      {arrowsAlone && (
        <View style={styles.line}>
          <Title water={arrowsAlone} />
        </View>
      )}
      {notes.map((note) => (
        <Text key={note} tight variant="detail" style={styles.note}>
          {note}
        </Text>
      ))}
      {runs.map(({ layerId, source, simulated, forecast }) => (
        <Text key={layerId} tight variant="detail" numberOfLines={2} style={styles.note}>
          {t("layers.run", {
            age: t("today.hours", { hours: hoursSince(forecast!.runAt, now) }),
            source: simulated ? t("today.simulation") : source,
          })}
        </Text>
      ))}
      {simulated && (
        <Text tight variant="label" colour="warning" style={[styles.note, styles.warning]}>
          {t("common.simulated")}
        </Text>
      )}
    </>
  );
}

/** The top strip: each variable that can be seen with its colours, and the steps through time. */
export function Legend(): ReactNode {
  const { t } = useTranslation();
  const styles = useThemedStyles();
  const scales = useDrawnScales();
  const { top, missing } = useShown();
  // Held, but with nothing for this day or hour.
  const blank = top.grids.length === 0 && !missing.includes(top.layerId);
  const [first, second] = blank ? [undefined, scales.at(0)] : [scales.at(0), scales.at(1)];

  return (
    <View testID="legend">
      {(first || !missing.includes(top.layerId)) && (
        <View style={styles.head}>
          <Touchable
            accessibilityHint={t("layers.colours")}
            onPress={() => openSheet("/colours")}
            style={styles.title}
          >
            {first || blank ? (
              <Title water={first?.water ?? top} days={first?.summary.days} withCell={!second} />
            ) : (
              <Text variant="detail">{t("common.loading")}</Text>
            )}
          </Touchable>
          <TimeSteps />
        </View>
      )}
      {first && <ColourBar layerId={first.water.layerId} range={first.range} />}
      {second && (
        <>
          <View style={styles.line}>
            <Title water={second.water} days={second.summary.days} />
          </View>
          <ColourBar layerId={second.water.layerId} range={second.range} />
        </>
      )}
      <Notes />
      {missing.map((key) => (
        <MissingLayer key={key} gridKey={key} />
      ))}
    </View>
  );
}

const INSET = 10;

const useThemedStyles = themedStyles((theme) => ({
  head: { flexDirection: "row", alignItems: "center" },
  title: { flex: 1, justifyContent: "center", paddingLeft: INSET },
  when: { flexDirection: "row", flexWrap: "wrap", flexShrink: 1, columnGap: 6 },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: 8,
    paddingHorizontal: INSET,
  },
  note: { paddingHorizontal: INSET },
  warning: { backgroundColor: theme.warningSoft },
}));
