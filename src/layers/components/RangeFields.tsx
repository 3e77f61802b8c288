import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import type { LayerId } from "@/ocean/api/layers";
import { LAYERS } from "@/ocean/layers";
import type { ColourRange } from "@/ocean/picture/scale";
import { readNumber, useFormat } from "@/preferences/format";
import { Field } from "@/ui/Field";
import { Text } from "@/ui/Text";
import { useGridWords } from "../hooks/useGridWords";

type End = keyof ColourRange;
type Props = { layerId: LayerId; range: ColourRange; onChange: (range: ColourRange) => void };

/** A range's ends, typed in the user's unit. What is typed stays until it makes a range. */
export function RangeFields({ layerId, range, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [typed, setTyped] = useState<Partial<Record<End, string>>>({});
  const [problem, setProblem] = useState<string>();
  const { possible, min: usualMin } = LAYERS[layerId];
  const limits = useGridWords().range(layerId, possible);

  function valueAt(end: End): number {
    const text = typed[end];
    return text === undefined ? range[end] : format.fromShown(layerId, readNumber(text));
  }

  function submit(): void {
    if (Object.keys(typed).length === 0) return;
    const [min, max] = [valueAt("min"), valueAt("max")];
    if (Number.isNaN(min + max)) return setProblem(t("layers.rangeUnreadable"));
    if (min < possible.min || max > possible.max)
      return setProblem(t("layers.rangeImpossible", { limits }));
    if (min >= max) return setProblem(t("layers.rangeBackwards"));
    setProblem(undefined);
    setTyped({});
    onChange({ min, max });
  }

  // On a phone, neither Android's Back nor a tap on Close takes the focus from a field.
  const leave = useEffectEvent(submit);
  useEffect(() => {
    const hidden = Keyboard.addListener("keyboardDidHide", () => leave());
    return () => {
      hidden.remove();
      leave();
    };
  }, []);

  return (
    <View style={{ gap: 6 }}>
      <View style={{ flexDirection: "row", gap: 12 }}>
        {(["min", "max"] as const).map((end) => (
          <View key={end} style={{ flex: 1 }}>
            <Field
              label={t(`layers.rangeEnds.${end}`, { unit: format.measure(layerId, 0).unit })}
              value={typed[end] ?? String(format.measure(layerId, range[end]).shown)}
              onChangeText={(text) => setTyped({ ...typed, [end]: text })}
              onBlur={submit}
              keyboardType={usualMin < 0 ? "numbers-and-punctuation" : "decimal-pad"}
              enterKeyHint="done"
              selectTextOnFocus
            />
          </View>
        ))}
      </View>
      {problem && (
        <Text role="alert" variant="label" colour="danger">
          {problem}
        </Text>
      )}
    </View>
  );
}
