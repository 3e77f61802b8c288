import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { writeMinutes } from "@/preferences/coordinates";
import { FormField } from "@/ui/FormField";
import { FormSheet } from "@/ui/FormSheet";
import { pointRules, savePoint, type PointDraft } from "../points";
import { symbolOf } from "../symbols";
import { SymbolPicker } from "./Symbols";

type Props = { title: string; point: PointDraft; onSaved: () => void };

export function PointForm({ point, ...sheet }: Props): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(pointRules(t, point)),
    defaultValues: { name: point.name, note: point.note, symbol: symbolOf(point) },
  });
  return (
    <FormSheet
      {...sheet}
      subtitle={writeMinutes(point, t)}
      form={form}
      onSave={(details) => savePoint({ ...point, ...details })}
    >
      {(submit) => (
        <>
          <FormField
            name="name"
            label={t("points.name")}
            autoFocus={!point.name}
            autoCorrect={false}
            enterKeyHint="done"
            onSubmitEditing={submit}
          />
          <SymbolPicker />
          <FormField name="note" label={t("points.note")} hint={t("points.noteHint")} multiline />
        </>
      )}
    </FormSheet>
  );
}
