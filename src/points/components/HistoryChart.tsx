import { Fragment, useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Circle, Line } from "react-native-svg";
import { useWeek } from "@/layers/hooks/useShown";
import { LAYERS, type BreakLayer } from "@/ocean/layers";
import type { Position } from "@/ocean/region";
import { useFormat } from "@/preferences/format";
import { useColours } from "@/preferences/theme";
import { Chart, ChartLabel } from "@/ui/Chart";
import { Section } from "@/ui/Section";
import { chartLevels, historyAt, type HistoryDay } from "../history";

const HEIGHT = 138;
const PLOT = { top: 26, bottom: 90, axis: 100 };

type Props = { layerId: BreakLayer; position: Position };

/** Nothing until the phone holds a value from the week. */
export function HistoryChart({ layerId, position }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const week = useWeek(layerId);
  const days = useMemo(() => historyAt(week, position), [week, position]);
  if (days.every(({ value }) => value === null)) return null;

  const title = t(`points.history.${layerId}`, { unit: format.measure(layerId, 0).unit });
  const spoken = days.map(
    ({ date, value }) =>
      `${format.date(date)}: ${value === null ? t("common.noData") : format.measure(layerId, value).text}`,
  );
  return (
    <Section title={title}>
      <Chart label={spoken.join("; ")} height={HEIGHT}>
        {(width) => <Drawing layerId={layerId} days={days} width={width} />}
      </Chart>
    </Section>
  );
}

type DrawingProps = Pick<Props, "layerId"> & { days: HistoryDay[]; width: number };

function Drawing({ layerId, days, width }: DrawingProps): ReactNode {
  const { accent, line } = useColours();
  const format = useFormat();
  const step = width / days.length;
  const ys = chartLevels(days, LAYERS[layerId]).map((level) =>
    level === null ? undefined : PLOT.bottom - level * (PLOT.bottom - PLOT.top),
  );
  return (
    <>
      <Line x1={0} x2={width} y1={PLOT.axis} y2={PLOT.axis} stroke={line} />
      {days.map(({ date, value }, index) => {
        const [x, y, yBefore] = [(index + 0.5) * step, ys[index], ys[index - 1]];
        const startsMonth = index === 0 || date.endsWith("-01");
        return (
          <Fragment key={date}>
            <ChartLabel x={x} y={PLOT.axis + 18} colour="textMuted">
              {format.date(date, { day: "numeric" })}
            </ChartLabel>
            {startsMonth && (
              <ChartLabel x={x} y={PLOT.axis + 34} colour="textMuted">
                {format.date(date, { month: "short" })}
              </ChartLabel>
            )}
            {value !== null && y !== undefined && (
              <>
                {yBefore !== undefined && (
                  <Line x1={x - step} y1={yBefore} x2={x} y2={y} stroke={accent} strokeWidth={2} />
                )}
                <Circle cx={x} cy={y} r={4} fill={accent} />
                <ChartLabel x={x} y={y - 10}>
                  {format.measure(layerId, value).number}
                </ChartLabel>
              </>
            )}
          </Fragment>
        );
      })}
    </>
  );
}
