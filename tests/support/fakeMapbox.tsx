import { createElement, useEffect, useImperativeHandle } from "react";

/** Stands in for @rnmapbox/maps' native views: each is a plain element that keeps its props. */
export const [ImageSource, ShapeSource, VectorSource] = [
  "ImageSource",
  "ShapeSource",
  "VectorSource",
];
export const [CircleLayer, FillLayer, LineLayer, RasterLayer] = Array(4).fill("Layer");

/** The native map, which behaves as Android's does. */
export const native = {
  camera: { center: [0, 0], zoom: 0 },
  lastEventAt: -Infinity,
  props: {},

  /** `AbstractEventEmitter` drops an event within 10 ms of the last. */
  move(camera, isGestureActive = false) {
    native.camera = camera;
    if (Date.now() - native.lastEventAt <= 10) return;
    native.lastEventAt = Date.now();
    native.props.onCameraChanged({ properties: camera, gestures: { isGestureActive } });
  },

  /** The centre is set before the zoom, and at zoom 0 the world's height holds it to the equator. */
  fly({ centerCoordinate: [lon, lat], zoomLevel }) {
    const center = [lon, native.camera.zoom === 0 ? 0 : lat];
    native.move({ center, zoom: native.camera.zoom });
    native.move({ center, zoom: zoomLevel });
  },

  loadStyle() {
    Object.assign(native, { camera: { center: [0, 0], zoom: 0 }, lastEventAt: -Infinity });
    native.fly(native.props.defaultSettings);
  },
};

export const setAccessToken = jest.fn(async (token) => token);
/** On Android each call makes a map view that is never destroyed. */
export const setTelemetryEnabled = jest.fn();

export function MapView({ ref, ...props }) {
  useEffect(() => void Object.assign(native.props, props));
  useImperativeHandle(ref, () => ({
    getCenter: async () => native.camera.center,
    getZoom: async () => native.camera.zoom,
  }));
  return createElement("MapView", props);
}

export function Camera({ ref, ...props }) {
  useEffect(() => void Object.assign(native.props, props));
  useImperativeHandle(ref, () => ({ setCamera: native.fly }));
  return createElement("Camera", props);
}
