import { signIn } from "@kotsubu/core/api/auth";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useApiMutation } from "@/lib/api/hooks";
import { Banner } from "@/lib/components/Banner";
import { Button } from "@/lib/components/Button";
import { FormField } from "@/lib/components/FormField";
import { StepScreen } from "@/lib/components/StepScreen";
import { useErrorText } from "@/lib/i18n/useErrorText";
import { DEVICE } from "./device";
import { SampleMembers } from "./SampleMembers";
import { useSessionStrings } from "./strings";
import { LOGIN_ID_INPUT } from "./loginIdInput";
import { useEntry } from "./useEntry";
import { useSecondStep } from "./useSecondStep";
import { readSecret } from "./vault";

export function SignInScreen(): ReactNode {
  const t = useSessionStrings();
  const errorText = useErrorText();
  const { enter, switchTo } = useEntry();
  const { control, handleSubmit, setFocus } = useForm({ defaultValues: { loginId: "", password: "" } });
  const request = useApiMutation(signIn, { refreshes: [], onSuccess: enter });
  const { oneTimeCode, field, otherError } = useSecondStep(request.error, submit);

  function send({ loginId, password }: { loginId: string; password: string }): void {
    if (!request.isPending)
      request.mutate({
        body: { loginId, password, oneTimeCode, device: DEVICE, deviceKey: readSecret("deviceKey") },
      });
  }

  function submit(): void {
    void handleSubmit(send)();
  }

  return (
    <StepScreen
      question={t("signInTitle")}
      why={t("signInWhy")}
      footer={<Button label={t("signIn")} needsServer busy={request.isPending} onPress={submit} />}
    >
      <FormField
        control={control}
        name="loginId"
        label={t("loginId")}
        rule={(typed) => (typed.trim() ? null : t("loginIdMissing"))}
        {...LOGIN_ID_INPUT}
        onSubmitEditing={() => setFocus("password")}
      />
      <FormField
        control={control}
        name="password"
        label={t("password")}
        rule={(typed) => (typed ? null : t("passwordMissing"))}
        secureTextEntry
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      {field}
      {otherError && <Banner kind="warning" text={errorText(otherError)} />}
      <Button kind="quiet" compact label={t("forgot")} onPress={() => switchTo("/reset-password")} />
      <Button kind="quiet" compact label={t("signUp")} onPress={() => switchTo("/sign-up")} />
      <SampleMembers onPick={send} />
    </StepScreen>
  );
}
