import type { Reply } from "@kotsubu/core/api/endpoint";
import { newAuthenticatorKey } from "@kotsubu/core/api/security";
import { type ReactNode, useState } from "react";
import { useApiMutation } from "@/lib/api/hooks";
import { Button } from "@/lib/components/Button";
import { StepScreen } from "@/lib/components/StepScreen";
import { useCommonStrings } from "@/lib/i18n/strings";
import { PasswordField } from "@/lib/session/PasswordField";
import { useSecurityStrings } from "./strings";

export type NewKey = Reply<typeof newAuthenticatorKey> & { password: string };

export function PasswordStep({ onDone }: { onDone: (newKey: NewKey) => void }): ReactNode {
  const t = useSecurityStrings();
  const common = useCommonStrings();
  const [password, setPassword] = useState("");
  const request = useApiMutation(newAuthenticatorKey, {
    refreshes: [],
    onSuccess: (made, { body }) => onDone({ ...made, ...body }),
  });
  const submit = (): void => void (request.isPending || request.mutate({ body: { password } }));
  return (
    <StepScreen
      step={1}
      steps={3}
      question={t("startTitle")}
      why={t("startWhy")}
      footer={<Button label={common("next")} needsServer busy={request.isPending} onPress={submit} />}
    >
      <PasswordField
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={submit}
        refusal={request.error}
      />
    </StepScreen>
  );
}
