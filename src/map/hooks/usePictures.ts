import { useCallback, useEffect, useState } from "react";
import { useHeldGrids } from "@/downloads/heldGrids";
import { bestGrids } from "@/layers/bestGrids";
import { useChoices, WATER_VARIABLES } from "@/layers/choices";
import { drawLayers } from "@/layers/drawing/drawLayers";
import { drawMyWater } from "@/layers/drawing/drawMyWater";
import { Easel } from "@/layers/drawing/easel";
import { setDrawnLayers } from "@/layers/drawn";
import { useChosenGrids } from "@/layers/hooks/useChosenGrids";
import { useWork } from "@/layers/hooks/useWork";
import type { OceanMap } from "../oceanMap";
import { useRestingView } from "../stage";

const NOTHING_DRAWN = { base: null, overlay: null };

export function useLayerPictures(map: OceanMap): void {
  const view = useRestingView();
  const { base, overlay } = useChosenGrids();
  const { latestOnly, lockedRanges, opacity } = useChoices();
  const [easels] = useState(() => ({ base: new Easel(), overlay: new Easel() }));
  const draw = useCallback(
    () => drawLayers({ grids: { base, overlay }, easels, view, latestOnly, lockedRanges }),
    [base, overlay, easels, view, latestOnly, lockedRanges],
  );
  const drawn = useWork(draw) ?? NOTHING_DRAWN;
  const basePictures = drawn.base?.pictures ?? null;
  const overlayPictures = drawn.overlay?.pictures ?? null;

  useEffect(() => map.setLayer(basePictures), [map, basePictures]);
  useEffect(() => map.setOverlay(overlayPictures, opacity), [map, overlayPictures, opacity]);
  useEffect(() => easels.base.keepOnly(basePictures), [easels, basePictures]);
  useEffect(() => easels.overlay.keepOnly(overlayPictures), [easels, overlayPictures]);
  useEffect(() => setDrawnLayers(drawn), [drawn]);
}

export function useMyWaterMask(map: OceanMap): void {
  const view = useRestingView();
  const grids = useHeldGrids();
  const { myWater, overlay, latestOnly } = useChoices();
  const [easel] = useState(() => new Easel());
  const draw = useCallback(() => {
    const wanted = WATER_VARIABLES.filter((variable) => myWater[variable].on).map((variable) => ({
      grids: bestGrids(variable, grids, overlay),
      range: myWater[variable].range,
    }));
    return drawMyWater({ wanted, latestOnly, easel, view });
  }, [myWater, grids, overlay, latestOnly, easel, view]);
  const mask = useWork(draw);

  useEffect(() => map.setMask(mask), [map, mask]);
  useEffect(() => easel.keepOnly(mask), [easel, mask]);
}
