import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { selectionAt, useSelect } from "@/map/selection";
import { parsePosition, PositionError, type PositionProblem } from "@/ocean/typedPosition";
import { Button } from "@/ui/Button";
import { Field } from "@/ui/Field";

export function PositionForm(): ReactNode {
  const { t } = useTranslation();
  const select = useSelect();
  const [text, setText] = useState("");
  const [problem, setProblem] = useState<PositionProblem>();

  function submit(): void {
    try {
      select(selectionAt(parsePosition(text, { assumeWest: true })));
    } catch (error) {
      if (!(error instanceof PositionError)) throw error;
      setProblem(error.problem);
    }
  }

  return (
    <>
      <Field
        autoFocus
        label={t("probe.position")}
        hint={t("probe.positionHint")}
        error={problem && t(`probe.problems.${problem}`)}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submit}
        keyboardType="numbers-and-punctuation"
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="go"
      />
      <Button label={t("probe.show")} onPress={submit} />
    </>
  );
}
