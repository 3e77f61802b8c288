import { useEffect, useRef, type ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { proxy } from "valtio/vanilla";
import type { Box } from "@/ocean/grid/geometry";
import { useStore } from "@/platform/stores";

const mounted = new Set<View>();
const controls = proxy<{ boxes: Box[] }>({ boxes: [] });

function boxOf(view: View): Promise<Box> {
  return new Promise((resolve) =>
    view.measure((_x, _y, width, height, left, top) =>
      resolve({ left, top, right: left + width, bottom: top + height }),
    ),
  );
}

/** All of them each time, since a view is not told when a neighbour's change has moved it. */
export function measureControls(): void {
  void Promise.all([...mounted].map(boxOf)).then((measured) => {
    const boxes = measured.filter(({ left, top, right, bottom }) => right > left && bottom > top);
    if (JSON.stringify(boxes) !== JSON.stringify(controls.boxes)) controls.boxes = boxes;
  });
}

export function useControlBoxes(): Box[] {
  return useStore(controls).boxes;
}

/** Holds something that lies over the map, and that its labels keep clear of. */
export function Control({ style, ...props }: ViewProps): ReactNode {
  const ref = useRef<View>(null);
  useEffect(() => {
    const view = ref.current!;
    mounted.add(view);
    measureControls();
    return () => {
      mounted.delete(view);
      measureControls();
    };
  }, []);
  return (
    <View
      ref={ref}
      testID="control"
      collapsable={false}
      onLayout={measureControls}
      style={[styles.passing, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ passing: { pointerEvents: "box-none" } });
