import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Circle, Line, Polygon, Polyline } from "react-native-svg";
import { CURVE_DAYS, waterAt, type Tide } from "@/almanac/tides";
import { DAY_MS } from "@/ocean/calendar";
import { useFormat } from "@/preferences/format";
import { useColours } from "@/preferences/theme";
import { Chart, ChartLabel } from "@/ui/Chart";
import { plotCurve } from "../curve";

const HEIGHT = 148;

type Props = { tides: Tide[]; start: number; now: number };

export function TideCurve(props: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Chart label={t("tides.curve")} height={HEIGHT}>
      {(width) => <Drawing {...props} width={width} />}
    </Chart>
  );
}

function Drawing({ tides, start, now, width }: Props & { width: number }): ReactNode {
  const theme = useColours();
  const format = useFormat();
  const { xAt, yAt, line, marks } = plotCurve(tides, start, width, HEIGHT);
  const midnights = Array.from({ length: CURVE_DAYS - 1 }, (_, i) => xAt(start + (i + 1) * DAY_MS));
  const water = now >= start && waterAt(tides, now);
  return (
    <>
      <Polygon points={`0,${HEIGHT} ${line} ${width},${HEIGHT}`} fill={theme.accentSoft} />
      {midnights.map((x) => (
        <Line key={x} x1={x} x2={x} y1={0} y2={HEIGHT} stroke={theme.line} />
      ))}
      <Polyline points={line} fill="none" stroke={theme.accent} strokeWidth={2} />
      {marks.map(({ tide, x, y, label }) => (
        <Fragment key={tide.at}>
          <Circle cx={x} cy={y} r={3} fill={theme.accent} />
          {label && (
            <ChartLabel {...label}>{format.measure("tideHeight", tide.heightM).number}</ChartLabel>
          )}
        </Fragment>
      ))}
      {water && (
        <Circle
          testID="tide-now-mark"
          cx={xAt(now)}
          cy={yAt(water.heightM)}
          r={7}
          fill={theme.danger}
          stroke={theme.sheet}
          strokeWidth={2}
        />
      )}
    </>
  );
}
