import { router, usePathname, type Href } from "expo-router";
import type { BreakLayer } from "@/ocean/layers";
import type { Position } from "@/ocean/region";
import { parsePosition } from "@/ocean/typedPosition";
import { openSheet } from "@/ui/sheet/navigation";

/** What is selected lives in the URL. The id is a saved point's own, or else a position. */
export type Selection = { kind: "water" | "point" | `${BreakLayer}-break`; id: string };

export function selectionAt({ lat, lon }: Position, kind: Selection["kind"] = "water"): Selection {
  return { kind, id: `${lat.toFixed(5)},${lon.toFixed(5)}` };
}

export function selectedPosition(id: string): Position | null {
  try {
    return parsePosition(id);
  } catch {
    return null;
  }
}

export function hrefOf(selection: Selection): Href {
  return { pathname: "/place/[kind]/[id]", params: selection };
}

/** A new selection takes the open one's place, so the sheet neither stacks nor jumps. */
export function useSelect(): (selection: Selection) => void {
  const selecting = usePathname().startsWith("/place/");
  return (selection) => (selecting ? router.setParams(selection) : openSheet(hrefOf(selection)));
}

type TapListener = (position: Position) => void;

let captor: TapListener | null = null;

/** Until the result is called, presses on the map go to the listener and open nothing. */
export function captureTaps(listener: TapListener): () => void {
  captor = listener;
  return () => {
    if (captor === listener) captor = null;
  };
}

/** Gives a press to whoever has captured them, and says whether anyone had. */
export function passToCaptor(position: Position): boolean {
  const listener = captor;
  listener?.(position);
  return listener !== null;
}
