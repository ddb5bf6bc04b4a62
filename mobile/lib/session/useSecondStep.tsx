import { getMembership } from "@kotsubu/core/api/auth";
import { type ReactNode, useState } from "react";
import type { ApiError } from "@/lib/api/ApiError";
import { useApi } from "@/lib/api/hooks";
import { Button } from "@/lib/components/Button";
import { TextField } from "@/lib/components/TextField";
import { useErrorText } from "@/lib/i18n/useErrorText";
import { LONG_CODE_INPUT, SHORT_CODE_INPUT } from "./codeInputs";
import { useSessionStrings } from "./strings";

interface SecondStep {
  oneTimeCode: string;
  /** Nothing, unless the member has two-step sign-in on or the server has asked for a code. */
  field: ReactNode;
  /** The request's error, unless the field shows it. */
  otherError: ApiError | null;
  clear: () => void;
}

/** Adds the second step to a form that asks for the password. */
export function useSecondStep(error: ApiError | null, onSubmit: () => void): SecondStep {
  const t = useSessionStrings();
  const errorText = useErrorText();
  const isOn = Boolean(useApi(getMembership, {}).data?.twoStep);
  const [oneTimeCode, setOneTimeCode] = useState("");
  const [kind, setKind] = useState<"appCode" | "recoveryCode">("appCode");
  // The refusal that brings the field up is a question, and is not shown as a mistake.
  const [question, setQuestion] = useState<ApiError>();
  if (error?.code === "code_required" && !isOn && !question) setQuestion(error);

  function switchKind(): void {
    setKind(kind === "appCode" ? "recoveryCode" : "appCode");
    setOneTimeCode("");
  }

  const field = (isOn || question) && (
    <>
      <TextField
        key={kind}
        label={t(kind)}
        hint={t(`${kind}.hint`)}
        error={error?.isAboutCode && error !== question ? errorText(error) : undefined}
        {...(kind === "appCode" ? SHORT_CODE_INPUT : LONG_CODE_INPUT)}
        autoFocus={question !== undefined || kind === "recoveryCode"}
        value={oneTimeCode}
        onChangeText={setOneTimeCode}
        onSubmitEditing={onSubmit}
      />
      <Button kind="quiet" compact label={t(`${kind}.switch`)} onPress={switchKind} />
    </>
  );
  return {
    oneTimeCode,
    field,
    otherError: error?.isAboutCode ? null : error,
    clear: () => setOneTimeCode(""),
  };
}
