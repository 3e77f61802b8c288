import { act, fireEvent, render, renderHook, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, StyleSheet } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { RangeFields } from "@/layers/components/RangeFields";
import { startTranslations } from "@/preferences/language";
import { WordButton } from "@/ui/MapButton";
import { resizeSheet, useSheetLayout } from "@/ui/sheet/layout";
import { SheetFrame } from "@/ui/sheet/SheetFrame";
import { Slider } from "@/ui/Slider";

// On a phone, a write to a shared value from JavaScript is only queued for the UI thread.
jest.mock("react-native-reanimated", () => {
  const actual = jest.requireActual("react-native-reanimated");
  const useSharedValue = (first) =>
    jest.requireActual("react").useState(() => {
      const shared = { value: first, get: () => shared.value };
      return Object.assign(shared, { set: (next) => void setTimeout(() => (shared.value = next)) });
    })[0];
  return { ...actual, __esModule: true, useSharedValue, withTiming: (to) => to };
});

beforeAll(startTranslations);
beforeEach(() => jest.useFakeTimers());

function renderRange() {
  const handles = [0.2, 0.8].map((at) => ({ label: `${at}`, at, spoken: "", onMove: jest.fn() }));
  render(<Slider testID="range" handles={handles} />);
  fireEvent(screen.getByLabelText("0.2"), "layout", { nativeEvent: { layout: { width: 100 } } });
  return handles;
}

it("moves the handle of a range that is nearer to the finger", () => {
  const [low, high] = renderRange();
  const [{ handlers }] = screen.UNSAFE_getByType(GestureDetector).props.gesture.toGestureArray();
  handlers.onBegin({ x: 22 + 80 });
  handlers.onUpdate({ x: 22 + 90 });
  expect([low.onMove.mock.calls, high.onMove.mock.calls]).toEqual([[], [[0.9]]]);
});

it("lets VoiceOver adjust a slider", () => {
  const [low] = renderRange();
  const thumb = screen.getByLabelText("0.2");
  // iOS takes its trait from `role` if there is one, and knows only this word.
  expect(thumb.props.role ?? thumb.props.accessibilityRole).toBe("adjustable");
  fireEvent(thumb, "accessibilityAction", { nativeEvent: { actionName: "increment" } });
  expect(low.onMove).toHaveBeenCalledWith(0.25);
});

it.each([
  ["half", "full"],
  ["closed", "closed"],
])("leaves a %s sheet %s when the keyboard comes", async (before, after) => {
  resizeSheet(before);
  const { result } = renderHook(useSheetLayout, { wrapper: SheetFrame });
  await act(async () => DeviceEventEmitter.emit("keyboardDidShow", { endCoordinates: {} }));
  expect(result.current.size).toBe(after);
});

it.each([
  ["Back hides the keyboard", () => DeviceEventEmitter.emit("keyboardDidHide", {})],
  ["its sheet is closed", () => screen.unmount()],
])("takes a typed range when %s, though the field never lost its focus", async (_, leave) => {
  const onChange = jest.fn();
  render(<RangeFields layerId="sst" range={{ min: 26, max: 30 }} onChange={onChange} />);
  fireEvent.changeText(screen.getByDisplayValue("26"), "27,5");
  await act(async () => leave());
  expect(onChange.mock.calls).toEqual([[{ min: 27.5, max: 30 }]]);
});

it("sets no line height on a word that iOS shrinks to fit", async () => {
  render(<WordButton icon="menu" label="More" onPress={() => {}} />);
  const { adjustsFontSizeToFit, style } = (await screen.findByText("More")).props;
  expect([adjustsFontSizeToFit, StyleSheet.flatten(style).lineHeight]).toEqual([true, undefined]);
});
