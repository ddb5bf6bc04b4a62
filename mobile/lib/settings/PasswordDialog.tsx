import { changePassword } from "@kotsubu/core/api/auth";
import { passwordRefusal } from "@kotsubu/core/members/rules";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useApiMutation } from "@/lib/api/hooks";
import { ConfirmDialog } from "@/lib/components/ConfirmDialog";
import { FormField } from "@/lib/components/FormField";
import { showToast } from "@/lib/components/Toast";
import { useSessionStrings } from "@/lib/session/strings";
import { useSettingsStrings } from "./strings";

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
    onError: ({ code }) => code === "wrong_password" && setError("currentPassword", { message: code }),
  });
  return (
    <ConfirmDialog
      open={open}
      onClose={onClose}
      onClosed={() => {
        reset();
        request.reset();
      }}
      title={t("changePassword")}
      message={t("changePasswordText")}
      confirmLabel={t("changePassword")}
      needsServer
      busy={request.isPending}
      error={request.error?.code === "wrong_password" ? null : request.error}
      onConfirm={() => void handleSubmit((body) => request.mutate({ body }))()}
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
    </ConfirmDialog>
  );
}
