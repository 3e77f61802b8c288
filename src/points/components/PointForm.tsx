import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { writeDegrees } from "@/preferences/coordinates";
import { FormField } from "@/ui/FormField";
import { FormSheet } from "@/ui/FormSheet";
import { pointRules, savePoint, type PointDraft } from "../points";

type Props = { title: string; point: PointDraft; onSaved: () => void };

export function PointForm({ point, ...sheet }: Props): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(pointRules(t)),
    defaultValues: { name: point.name, note: point.note },
  });
  return (
    <FormSheet
      {...sheet}
      subtitle={writeDegrees(point)}
      form={form}
      onSave={(words) => savePoint({ ...point, ...words })}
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
          <FormField name="note" label={t("points.note")} hint={t("points.noteHint")} multiline />
        </>
      )}
    </FormSheet>
  );
}
