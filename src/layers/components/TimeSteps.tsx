import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { LAYERS } from "@/ocean/layers";
import { IconButton } from "@/ui/IconButton";
import { useDrawnScales } from "../drawn";
import { useShown, useTimeline } from "../hooks/useShown";
import { showMoment, stopPlaying, useMoment } from "../moment";
import type { Timeline } from "../timeline";

const FRAME_MS = 600;
/** The last one stays longer, so that the eye knows where the loop ends. */
const LAST_FRAME_MS = 1500;

function Steps({ timeline: { stops, at, next } }: { timeline: Timeline }): ReactNode {
  const { t } = useTranslation();
  const { playing } = useMoment();
  const { top } = useShown();
  // A slow phone plays slowly, and skips no day.
  const drawn = useDrawnScales()[0]?.water === top || top.grids.length === 0;
  const waitMs = next === stops[0] ? LAST_FRAME_MS : FRAME_MS;

  useEffect(() => {
    if (!playing || !drawn) return;
    const timer = setTimeout(() => showMoment(next, { playing }), waitMs);
    return () => clearTimeout(timer);
  }, [playing, drawn, next, waitMs]);

  useEffect(() => stopPlaying, []);

  const unit = LAYERS[top.layerId].forecast ? "hours" : "days";
  return (
    <>
      <IconButton
        icon="chevron-back"
        colour={at > 0 ? "accent" : "track"}
        label={t(`layers.${unit}.earlier`)}
        disabled={at === 0}
        onPress={() => showMoment(stops[at - 1])}
      />
      <IconButton
        icon={playing ? "pause" : "play"}
        colour={next !== stops[at] ? "accent" : "track"}
        label={t(playing ? "layers.pause" : `layers.${unit}.play`)}
        disabled={next === stops[at]}
        onPress={() => (playing ? stopPlaying() : showMoment(next, { playing: true }))}
      />
      <IconButton
        icon="chevron-forward"
        colour={at < stops.length - 1 ? "accent" : "track"}
        label={t(`layers.${unit}.later`)}
        disabled={at === stops.length - 1}
        onPress={() => showMoment(stops[at + 1])}
      />
    </>
  );
}

/** Steps or plays through the week, or through a forecast's hours. */
export function TimeSteps(): ReactNode {
  const timeline = useTimeline();
  return timeline && timeline.stops.length > 1 && <Steps timeline={timeline} />;
}
