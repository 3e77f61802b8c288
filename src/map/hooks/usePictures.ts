import { useCallback, useEffect, useState } from "react";
import { isFollowing } from "@/boat/steering";
import { useChoices } from "@/layers/choices";
import { drawLayers } from "@/layers/drawing/drawLayers";
import { drawMyWater } from "@/layers/drawing/myWater";
import { PictureFiles } from "@/layers/drawing/pictureFiles";
import { drawnRanges, setDrawnLayers } from "@/layers/drawn";
import { useShown } from "@/layers/hooks/useShown";
import { BREAK_LAYERS } from "@/ocean/layers";
import * as pictureFolder from "@/platform/files/pictures";
import { useWork } from "@/platform/useWork";
import { useRestingView } from "../layout";
import type { OceanMap } from "../oceanMap";

const NOTHING_DRAWN = { base: null, overlay: null };

export function useLayerPictures(map: OceanMap): void {
  const view = useRestingView();
  const { base, overlay, latest } = useShown();
  const { lockedRanges, opacity } = useChoices();
  const [files] = useState(() => ({
    base: new PictureFiles(pictureFolder),
    overlay: new PictureFiles(pictureFolder),
  }));
  const draw = useCallback(() => {
    const heldRanges = isFollowing() ? drawnRanges() : {};
    return drawLayers({ base, overlay, latest, files, view, lockedRanges, heldRanges });
  }, [base, overlay, latest, files, view, lockedRanges]);
  const drawn = useWork(draw) ?? NOTHING_DRAWN;
  const basePictures = drawn.base?.pictures ?? null;
  const overlayPictures = drawn.overlay?.pictures ?? null;

  useEffect(() => map.setLayer(basePictures), [map, basePictures]);
  useEffect(() => map.setOverlay(overlayPictures, opacity), [map, overlayPictures, opacity]);
  useEffect(() => files.base.keepOnly(basePictures), [files, basePictures]);
  useEffect(() => files.overlay.keepOnly(overlayPictures), [files, overlayPictures]);
  useEffect(() => setDrawnLayers(drawn), [drawn]);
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
