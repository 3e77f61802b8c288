import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { LayerId } from "@/ocean/api/layers";
import { LAYERS } from "@/ocean/layers";
import { fromFraction, toFraction, type ColourRange } from "@/ocean/picture/scale";
import { useFormat, type Format } from "@/preferences/format";
import { Slider } from "@/ui/Slider";

/** As a share of the track: the handles never meet. */
const SMALLEST_GAP = 0.03;

/** Rounds to the digits that are shown, so that the range set is the range read. */
function rounded(layerId: LayerId, value: number, format: Format): number {
  if (LAYERS[layerId].log) return Number(value.toPrecision(2));
  return format.fromShown(layerId, format.measure(layerId, value).shown);
}

type Props = {
  layerId: LayerId;
  range: ColourRange;
  /** What the track must reach, besides the range. */
  reach: ColourRange;
  onChange: (range: ColourRange) => void;
};

export function RangeSlider({ layerId, range, reach, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const name = t(`grids.${layerId}`);
  const needed = {
    min: Math.min(range.min, rounded(layerId, reach.min, format)),
    max: Math.max(range.max, rounded(layerId, reach.max, format)),
  };
  // The track holds still under a finger, and makes room again once the finger lifts.
  const [track, setTrack] = useState(needed);
  if (range.min < track.min || range.max > track.max) setTrack(needed);

  const placeOf = (end: keyof ColourRange): number => toFraction(layerId, track, range[end]);
  function move(end: keyof ColourRange, to: number): void {
    const at =
      end === "min"
        ? Math.min(to, placeOf("max") - SMALLEST_GAP)
        : Math.max(to, placeOf("min") + SMALLEST_GAP);
    const value = rounded(layerId, fromFraction(layerId, track, at), format);
    const next = { ...range, [end]: value };
    if (value >= track.min && value <= track.max && next.min < next.max && next[end] !== range[end])
      onChange(next);
  }

  const handles = (["min", "max"] as const).map((end) => ({
    label: t(end === "min" ? "layers.lowest" : "layers.highest", { name }),
    at: placeOf(end),
    spoken: format.measure(layerId, range[end]).text,
    onMove: (to: number) => move(end, to),
  }));
  return (
    <Slider testID={`range-${layerId}`} handles={handles} onRelease={() => setTrack(needed)} />
  );
}
