import type { withdraw } from "@kotsubu/core/api/assets";
import { type ReactNode, useState } from "react";
import { Banner } from "@/lib/components/Banner";
import { Button } from "@/lib/components/Button";
import { TextField } from "@/lib/components/TextField";
import { useErrorText } from "@/lib/i18n/useErrorText";
import { RetryPrompt } from "@/lib/send/RetryPrompt";
import type { BodyOf, Sender } from "@/lib/send/useSendOnce";
import { useSecondStep } from "@/lib/session/useSecondStep";
import { useCashStrings } from "./strings";

interface WithdrawalPasswordProps {
  sender: Sender<BodyOf<typeof withdraw>>;
  amountYen: number;
}

/** The password lives only as long as the sheet, so a retry after a restart asks for it again. */
export function WithdrawalPassword({ sender, amountYen }: WithdrawalPasswordProps): ReactNode {
  const t = useCashStrings();
  const errorText = useErrorText();
  const [password, setPassword] = useState("");
  const [missing, setMissing] = useState(false);
  const wrong = sender.error?.code === "wrong_password";
  const { oneTimeCode, field: codeField, otherError } = useSecondStep(sender.error, submit);
  const error = wrong ? null : otherError;

  function submit(): void {
    if (password === "") setMissing(true);
    else sender.send({ amountYen, password, oneTimeCode });
  }

  const fields = (
    <>
      <TextField
        label={t("password")}
        hint={t("passwordHint")}
        error={missing ? t("passwordMissing") : wrong ? errorText(sender.error) : undefined}
        secureTextEntry
        autoComplete="current-password"
        value={password}
        onChangeText={(typed) => {
          setPassword(typed);
          setMissing(false);
          sender.clearError();
        }}
        onSubmitEditing={submit}
      />
      {codeField}
    </>
  );
  if (sender.unconfirmed) {
    return <RetryPrompt sender={{ ...sender, retry: submit, error }}>{fields}</RetryPrompt>;
  }
  return (
    <>
      {fields}
      {error && <Banner kind="warning" text={errorText(error)} />}
      <Button label={t("confirm")} busy={sender.isSending} needsServer onPress={submit} />
    </>
  );
}
