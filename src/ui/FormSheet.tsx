import type { ReactNode } from "react";
import { FormProvider, type FieldValues, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "./Button";
import { Sheet } from "./sheet/Sheet";
import type { TitleBarProps } from "./sheet/TitleBar";
import { useDiscardGuard } from "./useDiscardGuard";
import { useWriteAttempt } from "./useWriteAttempt";

type Props<Typed extends FieldValues, Checked> = TitleBarProps & {
  form: UseFormReturn<Typed, unknown, Checked>;
  onSave: (values: Checked) => Promise<void>;
  onSaved: () => void;
  children: (submit: () => void) => ReactNode;
};

/** A form that keeps what was typed through a refusal, a failed save or a stray tap on Close. */
export function FormSheet<Typed extends FieldValues, Checked>({
  form,
  onSave,
  onSaved,
  children,
  ...header
}: Props<Typed, Checked>): ReactNode {
  const { t } = useTranslation();
  const { isDirty, isSubmitting } = form.formState;
  const release = useDiscardGuard(isDirty);
  const { attempt, failure } = useWriteAttempt();

  const submit = form.handleSubmit(async (values) => {
    if (!(await attempt(onSave(values)))) return;
    release();
    onSaved();
  });

  const footer = (
    <>
      {failure}
      <Button label={t("common.save")} disabled={isSubmitting} onPress={submit} />
    </>
  );
  return (
    <Sheet {...header} footer={footer}>
      <FormProvider {...form}>{children(submit)}</FormProvider>
    </Sheet>
  );
}
