import { signUp } from "@kotsubu/core/api/auth";
import { displayNameRefusal, loginIdRefusal, passwordRefusal } from "@kotsubu/core/members/rules";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useApiMutation } from "@/lib/api/hooks";
import { Banner } from "@/lib/components/Banner";
import { Button } from "@/lib/components/Button";
import { FormField } from "@/lib/components/FormField";
import { StepScreen } from "@/lib/components/StepScreen";
import { useErrorText } from "@/lib/i18n/useErrorText";
import { DEVICE } from "./device";
import { placeRefusal } from "./placeRefusal";
import { useSessionStrings } from "./strings";
import { LOGIN_ID_INPUT } from "./loginIdInput";
import { useEntry } from "./useEntry";

const FIELD_OF = { login_id_taken: "loginId", password_guessable: "password" } as const;

export function SignUpScreen(): ReactNode {
  const t = useSessionStrings();
  const errorText = useErrorText();
  const { next, enter, switchTo } = useEntry();
  const { control, handleSubmit, setFocus, setError } = useForm({
    defaultValues: { displayName: "", loginId: "", password: "" },
  });
  const request = useApiMutation(signUp, {
    refreshes: [],
    onSuccess: enter,
    onError: placeRefusal(FIELD_OF, setError),
  });
  const submit = (): void =>
    void handleSubmit(
      (typed) => !request.isPending && request.mutate({ body: { ...typed, device: DEVICE } }),
    )();
  return (
    <StepScreen
      question={t("signUpTitle")}
      why={t(next ? `signUpWhy.${next}` : "signUpWhy")}
      footer={<Button label={t("signUp")} needsServer busy={request.isPending} onPress={submit} />}
    >
      <FormField
        control={control}
        name="displayName"
        label={t("displayName")}
        hint={t("displayNameHint")}
        rule={displayNameRefusal}
        autoComplete="nickname"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus("loginId")}
      />
      <FormField
        control={control}
        name="loginId"
        label={t("loginId")}
        hint={t("loginIdHint")}
        rule={(typed) => (typed.trim() ? loginIdRefusal(typed) : t("loginIdMissing"))}
        {...LOGIN_ID_INPUT}
        onSubmitEditing={() => setFocus("password")}
      />
      <FormField
        control={control}
        name="password"
        label={t("password")}
        hint={t("passwordHint")}
        rule={(typed, { loginId }) => passwordRefusal(typed, loginId)}
        secureTextEntry
        autoComplete="new-password"
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      {request.error && !(request.error.code in FIELD_OF) && (
        <Banner kind="warning" text={errorText(request.error)} />
      )}
      <Button kind="quiet" compact label={t("haveLogin")} onPress={() => switchTo("/sign-in")} />
    </StepScreen>
  );
}
