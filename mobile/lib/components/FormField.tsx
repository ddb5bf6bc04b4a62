import type { ReactNode } from "react";
import { type Control, type FieldPath, type FieldValues, useController } from "react-hook-form";
import { useErrorText } from "@/lib/i18n/useErrorText";
import { TextField, type TextFieldProps } from "./TextField";

interface FormFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** For a form with no resolver: gives a refusal code or a sentence if the text will not do. */
  rule?: (typed: string, values: Values) => string | null;
}

/** A `TextField` in a react-hook-form form. An error message that is a refusal code is translated. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  rule,
  error,
  ...rest
}: FormFieldProps<Values, Output>): ReactNode {
  const errorText = useErrorText();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({
    control,
    name,
    rules: rule && { validate: (typed, values) => rule(typed, values as Values) ?? true },
  });
  const message = fieldState.error?.message;
  return (
    <TextField
      {...rest}
      ref={ref}
      value={value ?? ""}
      onChangeText={onChange}
      onBlur={onBlur}
      error={message ? errorText(message) : error}
    />
  );
}
