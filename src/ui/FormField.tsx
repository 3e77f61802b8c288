import type { ComponentProps, ReactNode } from "react";
import { useController } from "react-hook-form";
import { Field } from "./Field";

type Props = ComponentProps<typeof Field> & { name: string };

/** A text field of the FormSheet around it. */
export function FormField({ name, ...props }: Props): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ name });
  return (
    <Field
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}
