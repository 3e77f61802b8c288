import { useCallback, useEffect, useState } from "react";
import { isFollowing } from "@/boat/steering";
import { useOpenGrids } from "@/downloads/openGrids";
import { useChoices } from "@/layers/choices";
import { drawLayers, prepareLayers } from "@/layers/drawing/drawLayers";
import { drawMyWater } from "@/layers/drawing/myWater";
import { PictureFiles } from "@/layers/drawing/pictureFiles";
import type { Ranges } from "@/layers/drawing/types";
import { drawnRanges, setDrawnLayers, useDrawnScales } from "@/layers/drawn";
import { useShown, useTimeline } from "@/layers/hooks/useShown";
import { useMoment } from "@/layers/moment";
import { shownOf } from "@/layers/shown";
import { BREAK_LAYERS } from "@/ocean/layers";
import { runInSlices, type Work } from "@/ocean/work";
import * as pictureFolder from "@/platform/files/pictures";
import { useWork } from "@/platform/useWork";
import { useRestingView } from "../layout";
import type { OceanMap } from "../oceanMap";

const NOTHING_DRAWN = { base: null, overlay: null };

/** While the map follows the boat, colours that were fitted anew at each move would flicker. */
const heldRanges = (): Ranges => (isFollowing() ? drawnRanges() : {});

/** Returns whether the first drawing is over, however it ended. */
export function useLayerPictures(map: OceanMap): boolean {
  const view = useRestingView();
  const { base, overlay, latest } = useShown();
  const { lockedRanges, opacity } = useChoices();
  const [files] = useState(() => ({
    base: new PictureFiles(pictureFolder),
    overlay: new PictureFiles(pictureFolder),
  }));
  const [hasDrawn, setHasDrawn] = useState(false);
  const draw = useCallback(
    function* () {
      try {
        const ranges = { lockedRanges, heldRanges: heldRanges() };
        return yield* drawLayers({ base, overlay, latest, files, view, ...ranges });
      } finally {
        setHasDrawn(true);
      }
    },
    [base, overlay, latest, files, view, lockedRanges],
  );
  const drawn = useWork(draw) ?? NOTHING_DRAWN;
  const basePictures = drawn.base?.pictures ?? null;
  const overlayPictures = drawn.overlay?.pictures ?? null;

  useEffect(() => map.setLayer(basePictures), [map, basePictures]);
  useEffect(() => map.setOverlay(overlayPictures, opacity), [map, overlayPictures, opacity]);
  useEffect(() => files.base.keepOnly(basePictures), [files, basePictures]);
  useEffect(() => files.overlay.keepOnly(overlayPictures), [files, overlayPictures]);
  useEffect(() => setDrawnLayers(drawn), [drawn]);
  return hasDrawn;
}

/** At the present, most looks at the map end in a pan and not in a step. */
const IDLE_MS = 1000;

/** Paints the days or hours on either side while nothing else is going on, so that a step is quick. */
export function usePreparedSteps(): void {
  const view = useRestingView();
  const open = useOpenGrids();
  const choices = useChoices();
  const timeline = useTimeline();
  const { top, day, time } = useShown();
  const { playing, now } = useMoment();
  const drawn = useDrawnScales()[0]?.water === top;
  const stepping = playing || (day ?? time) !== null;

  useEffect(() => {
    if (!timeline || !drawn || (isFollowing() && !stepping)) return;
    const { stops, at, next } = timeline;
    function* prepare(): Work<void> {
      for (const stop of playing ? [next] : [stops[at - 1], stops[at + 1]].filter(Boolean)) {
        const shown = shownOf(open, choices, { ...stop, now });
        yield* prepareLayers({
          ...shown,
          view,
          lockedRanges: choices.lockedRanges,
          heldRanges: heldRanges(),
        });
      }
    }
    const overtaken = new AbortController();
    // A fault here is met again, and reported, if that step is drawn.
    const start = (): void => void runInSlices(prepare(), overtaken.signal).catch(() => {});
    const timer = setTimeout(start, stepping ? 0 : IDLE_MS);
    return () => {
      clearTimeout(timer);
      overtaken.abort();
    };
  }, [view, open, choices, timeline, drawn, stepping, playing, now]);
}

export function useMyWaterMask(map: OceanMap): void {
  const view = useRestingView();
  const { waters } = useShown();
  const { myWater } = useChoices();
  const [files] = useState(() => new PictureFiles(pictureFolder));
  const draw = useCallback(() => {
    const wanted = BREAK_LAYERS.filter((variable) => myWater[variable].on).map((variable) => ({
      water: waters[variable],
      range: myWater[variable].range,
    }));
    return drawMyWater(wanted, files, view);
  }, [myWater, waters, files, view]);
  const mask = useWork(draw);

  useEffect(() => map.setMask(mask), [map, mask]);
  useEffect(() => files.keepOnly(mask), [files, mask]);
}
