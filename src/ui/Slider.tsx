import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { clamp } from "@/ocean/measures";
import { themedStyles, TOUCH_TARGET } from "./styles";

type Handle = {
  label: string;
  /** Along the track, from 0 to 1. */
  at: number;
  spoken: string;
  onMove: (at: number) => void;
};

const NUDGE = 0.05;
const NUDGES: Record<string, number | undefined> = {
  increment: NUDGE,
  decrement: -NUDGE,
  ArrowRight: NUDGE,
  ArrowLeft: -NUDGE,
};

const onTrack = (at: number): number => clamp(at, 0, 1);

function Thumb({ label, at, spoken, onMove }: Handle): ReactNode {
  const styles = useThemedStyles();
  const nudge = (by: string): void => void (NUDGES[by] && onMove(onTrack(at + NUDGES[by])));
  const browserKeys = { onKeyDown: ({ key }: { key: string }) => nudge(key) } as object;
  return (
    <View
      accessible
      // React Native gives iOS no trait for the role "slider", and VoiceOver could not adjust it.
      accessibilityRole="adjustable"
      tabIndex={0}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(at * 100)}
      aria-valuetext={spoken}
      accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
      onAccessibilityAction={({ nativeEvent }) => nudge(nativeEvent.actionName)}
      {...browserKeys}
      style={[styles.thumb, { left: `${at * 100}%` }]}
    />
  );
}

/** Which handle the finger is on. A shared value won't do: on phones its write is only queued. */
function createGrip(): { get(): number; set(index: number): void } {
  let held = 0;
  return { get: () => held, set: (index) => void (held = index) };
}

type Props = { handles: Handle[]; onRelease?: () => void; testID?: string };

/** With one handle the track is filled up to it, and with two between them. */
export function Slider({ handles, onRelease, testID }: Props): ReactNode {
  const styles = useThemedStyles();
  const [length, setLength] = useState(1);
  const [held] = useState(createGrip);
  const from = handles.length > 1 ? handles[0].at : 0;
  const to = handles[handles.length - 1].at;

  const placeOf = (x: number): number => onTrack((x - TOUCH_TARGET / 2) / length);
  const move = ({ x }: { x: number }): void => handles[held.get()].onMove(placeOf(x));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-4, 4])
    .onBegin(({ x }) => held.set(placeOf(x) < (from + to) / 2 ? 0 : handles.length - 1))
    .onUpdate(move)
    .onEnd(() => onRelease?.());
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(8)
    .onStart(move)
    .onEnd(() => onRelease?.());

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View testID={testID} collapsable={false} style={styles.area}>
        <View
          style={styles.track}
          onLayout={({ nativeEvent }) => setLength(nativeEvent.layout.width)}
        >
          <View
            style={[styles.filled, { left: `${from * 100}%`, width: `${(to - from) * 100}%` }]}
          />
          {handles.map((handle) => (
            <Thumb key={handle.label} {...handle} />
          ))}
        </View>
      </View>
    </GestureDetector>
  );
}

const useThemedStyles = themedStyles((theme) => ({
  area: { height: TOUCH_TARGET, justifyContent: "center", paddingHorizontal: TOUCH_TARGET / 2 },
  track: { height: 6, borderRadius: 3, backgroundColor: theme.line },
  filled: { position: "absolute", height: 6, borderRadius: 3, backgroundColor: theme.accent },
  thumb: {
    position: "absolute",
    top: -12,
    width: 30,
    height: 30,
    marginLeft: -15,
    borderRadius: 15,
    borderWidth: 3,
    borderColor: theme.accent,
    backgroundColor: theme.sheet,
  },
}));
