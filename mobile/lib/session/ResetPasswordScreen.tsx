import { resetPassword } from "@kotsubu/core/api/security";
import { passwordRefusal } from "@kotsubu/core/members/rules";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useApiMutation } from "@/lib/api/hooks";
import { useService } from "@/lib/api/useService";
import { Banner } from "@/lib/components/Banner";
import { Button } from "@/lib/components/Button";
import { FormField } from "@/lib/components/FormField";
import { StepScreen } from "@/lib/components/StepScreen";
import { Text } from "@/lib/components/Text";
import { useErrorText } from "@/lib/i18n/useErrorText";
import { useSettingsStrings } from "@/lib/settings/strings";
import { LONG_CODE_INPUT } from "./codeInputs";
import { DEVICE } from "./device";
import { placeRefusal } from "./placeRefusal";
import { useSessionStrings } from "./strings";
import { useEntry } from "./useEntry";
import { useSecondStep } from "./useSecondStep";

const FIELD_OF = { wrong_reset_code: "resetCode", password_guessable: "newPassword" } as const;

export function ResetPasswordScreen(): ReactNode {
  const t = useSessionStrings();
  const tSettings = useSettingsStrings();
  const errorText = useErrorText();
  const { contact } = useService();
  const { enter, switchTo } = useEntry();
  const { control, handleSubmit, setFocus, setError } = useForm({
    defaultValues: { resetCode: "", newPassword: "" },
  });
  const request = useApiMutation(resetPassword, {
    refreshes: [],
    onSuccess: enter,
    onError: placeRefusal(FIELD_OF, setError),
  });
  const { oneTimeCode, field, otherError } = useSecondStep(request.error, submit);

  function submit(): void {
    if (!request.isPending)
      void handleSubmit((typed) => request.mutate({ body: { ...typed, oneTimeCode, device: DEVICE } }))();
  }

  return (
    <StepScreen
      question={t("resetTitle")}
      why={t("resetWhy")}
      onBack={() => switchTo("/sign-in")}
      footer={<Button label={t("reset")} needsServer busy={request.isPending} onPress={submit} />}
    >
      {contact ? <Text selectable>{tSettings("contact", { contact })}</Text> : null}
      <FormField
        control={control}
        name="resetCode"
        label={t("resetCode")}
        hint={t("resetCodeHint")}
        rule={(typed) => (typed.trim() ? null : t("resetCodeMissing"))}
        {...LONG_CODE_INPUT}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus("newPassword")}
      />
      <FormField
        control={control}
        name="newPassword"
        label={tSettings("newPassword")}
        hint={t("passwordHint")}
        rule={(typed) => passwordRefusal(typed)}
        secureTextEntry
        autoComplete="new-password"
        onSubmitEditing={submit}
      />
      {field}
      {otherError && !(otherError.code in FIELD_OF) && <Banner kind="warning" text={errorText(otherError)} />}
    </StepScreen>
  );
}
