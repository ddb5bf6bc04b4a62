import { getMembership } from "@kotsubu/core/api/auth";
import { listSessions, turnOnTwoStep } from "@kotsubu/core/api/security";
import { type ReactNode, useState } from "react";
import { Linking } from "react-native";
import { refresh } from "@/lib/api/cache";
import { useApiMutation } from "@/lib/api/hooks";
import { Button } from "@/lib/components/Button";
import { StepScreen } from "@/lib/components/StepScreen";
import { TextField } from "@/lib/components/TextField";
import { showToast } from "@/lib/components/Toast";
import { useErrorText } from "@/lib/i18n/useErrorText";
import { SHORT_CODE_INPUT } from "@/lib/session/codeInputs";
import { DEVICE } from "@/lib/session/device";
import { useSessionStrings } from "@/lib/session/strings";
import type { NewKey } from "./PasswordStep";
import { SecretBox } from "./SecretBox";
import { useSecurityStrings } from "./strings";

interface AuthenticatorStepProps {
  newKey: NewKey;
  onDone: (recoveryCodes: string[]) => void;
}

export function AuthenticatorStep({
  newKey: { key, link, password },
  onDone,
}: AuthenticatorStepProps): ReactNode {
  const t = useSecurityStrings();
  const tSession = useSessionStrings();
  const errorText = useErrorText();
  const [oneTimeCode, setOneTimeCode] = useState("");
  const request = useApiMutation(turnOnTwoStep, {
    refreshes: [],
    onSuccess: ({ recoveryCodes }) => onDone(recoveryCodes),
    // If the reply was lost, it may be on all the same.
    onSettled: () => void refresh(getMembership, listSessions),
  });
  const submit = (): void => void (request.isPending || request.mutate({ body: { password, oneTimeCode } }));
  const openAuthenticator = (): void =>
    void Linking.openURL(link).catch(() => showToast(t("noAuthenticator")));
  return (
    <StepScreen
      step={2}
      steps={3}
      question={t("keyTitle")}
      why={t("keyWhy")}
      footer={<Button label={t("turnOn")} needsServer busy={request.isPending} onPress={submit} />}
    >
      {DEVICE !== "web" && (
        <Button
          kind="outline"
          icon="external-link"
          label={t("openAuthenticator")}
          onPress={openAuthenticator}
        />
      )}
      <SecretBox text={key} shownAs={key.replace(/.{4}\B/g, "$& ")} copyLabel={t("copyKey")} />
      <TextField
        label={tSession("appCode")}
        hint={tSession("appCode.hint")}
        error={request.error ? errorText(request.error) : undefined}
        {...SHORT_CODE_INPUT}
        value={oneTimeCode}
        onChangeText={setOneTimeCode}
        onSubmitEditing={submit}
      />
    </StepScreen>
  );
}
