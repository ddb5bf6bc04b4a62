import type { ReactNode } from "react";
import type { ApiError } from "@/lib/api/ApiError";
import { TextField, type TextFieldProps } from "@/lib/components/TextField";
import { useErrorText } from "@/lib/i18n/useErrorText";
import { useSessionStrings } from "./strings";

interface PasswordFieldProps extends Omit<TextFieldProps, "label" | "error"> {
  refusal?: ApiError | null;
}

/** Asks a signed-in member for the password again. */
export function PasswordField({ refusal, ...input }: PasswordFieldProps): ReactNode {
  const t = useSessionStrings();
  const errorText = useErrorText();
  return (
    <TextField
      label={t("password")}
      error={refusal ? errorText(refusal) : undefined}
      secureTextEntry
      autoComplete="current-password"
      {...input}
    />
  );
}
