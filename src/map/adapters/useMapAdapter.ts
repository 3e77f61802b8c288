import { useImperativeHandle, useMemo, useState, type Ref } from "react";
import type { Position } from "@/ocean/region";
import { useColours } from "@/preferences/theme";
import type { Camera, OceanMap } from "../oceanMap";
import { describeMap, type Scene } from "../style/describeMap";
import type { StylePart } from "../style/types";

export type MapSurfaceProps = { ref: Ref<OceanMap>; startAt: Camera };

export const MOVE_MS = 250;

type Channel<T> = { listen(listener: (event: T) => void): () => void; tell(event: T): void };

function createChannel<T>(): Channel<T> {
  const listeners = new Set<(event: T) => void>();
  return {
    listen(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    tell: (event) => [...listeners].forEach((listener) => listener(event)),
  };
}

export type MapEvents = {
  tap: Channel<Position>;
  longPress: Channel<Position>;
  drag: Channel<void>;
  move: Channel<Camera>;
};

const EMPTY: Scene = { layer: null, overlay: null, mask: null, opacity: 1, shapes: {} };

/** What every adapter shares. It leaves one to draw the parts, move the camera and tell of events. */
export function useMapAdapter(
  ref: Ref<OceanMap>,
  moveTo: OceanMap["moveTo"],
  withStreets = false,
): { parts: StylePart[]; events: MapEvents } {
  const theme = useColours();
  const [scene, setScene] = useState(EMPTY);
  const [events] = useState<MapEvents>(() => ({
    tap: createChannel(),
    longPress: createChannel(),
    drag: createChannel(),
    move: createChannel(),
  }));

  useImperativeHandle(ref, (): OceanMap => {
    const change = (changes: Partial<Scene>): void => setScene((old) => ({ ...old, ...changes }));
    return {
      setLayer: (layer) => change({ layer }),
      setOverlay: (overlay, opacity) => change({ overlay, opacity }),
      setMask: (mask) => change({ mask }),
      setShapes: (kind, shapes) =>
        setScene((old) => ({ ...old, shapes: { ...old.shapes, [kind]: shapes } })),
      moveTo,
      onTap: events.tap.listen,
      onLongPress: events.longPress.listen,
      onDrag: events.drag.listen,
      onMove: events.move.listen,
    };
  }, [events, moveTo]);

  const parts = useMemo(() => describeMap(scene, theme, withStreets), [scene, theme, withStreets]);
  return { parts, events };
}
