import { changePassword } from "@kotsubu/core/api/auth";
import { passwordRefusal } from "@kotsubu/core/members/rules";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useApiMutation } from "@/lib/api/hooks";
import { ConfirmDialog } from "@/lib/components/ConfirmDialog";
import { FormField } from "@/lib/components/FormField";
import { showToast } from "@/lib/components/Toast";
import { placeRefusal } from "@/lib/session/placeRefusal";
import { useSessionStrings } from "@/lib/session/strings";
import { useSecondStep } from "@/lib/session/useSecondStep";
import { useSettingsStrings } from "./strings";

const FIELD_OF = { wrong_password: "currentPassword", password_guessable: "newPassword" } as const;

export function PasswordDialog({
  loginId,
  open,
  onClose,
}: {
  loginId: string;
  open: boolean;
  onClose: () => void;
}): ReactNode {
  const t = useSettingsStrings();
  const tSession = useSessionStrings();
  const { control, handleSubmit, reset, setError } = useForm({
    defaultValues: { currentPassword: "", newPassword: "" },
  });
  const request = useApiMutation(changePassword, {
    refreshes: [],
    onSuccess: () => {
      onClose();
      showToast(t("passwordChanged"));
    },
    onError: placeRefusal(FIELD_OF, setError),
  });
  const { oneTimeCode, field, otherError, clear } = useSecondStep(request.error, submit);

  function submit(): void {
    if (!request.isPending)
      void handleSubmit((typed) => request.mutate({ body: { ...typed, oneTimeCode } }))();
  }

  return (
    <ConfirmDialog
      open={open}
      onClose={onClose}
      onClosed={() => {
        reset();
        clear();
        request.reset();
      }}
      title={t("changePassword")}
      message={t("changePasswordText")}
      confirmLabel={t("changePassword")}
      needsServer
      busy={request.isPending}
      error={otherError && otherError.code in FIELD_OF ? null : otherError}
      onConfirm={submit}
    >
      <FormField
        control={control}
        name="currentPassword"
        label={t("currentPassword")}
        rule={(typed) => (typed ? null : tSession("passwordMissing"))}
        secureTextEntry
        autoComplete="current-password"
      />
      <FormField
        control={control}
        name="newPassword"
        label={t("newPassword")}
        hint={tSession("passwordHint")}
        rule={(typed) => passwordRefusal(typed, loginId)}
        secureTextEntry
        autoComplete="new-password"
      />
      {field}
    </ConfirmDialog>
  );
}
