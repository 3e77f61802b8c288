import { createElement, useImperativeHandle } from "react";

/** Stands in for @rnmapbox/maps' native views: each is a plain element that keeps its props. */
export const [MapView, ImageSource, ShapeSource, VectorSource] = [
  "MapView",
  "ImageSource",
  "ShapeSource",
  "VectorSource",
];
export const [CircleLayer, FillLayer, LineLayer, RasterLayer] = Array(4).fill("Layer");

export const setAccessToken = jest.fn(async (token) => token);
export const setTelemetryEnabled = jest.fn();
export const setCamera = jest.fn();

export function Camera({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ setCamera }));
  return createElement("Camera", props);
}
