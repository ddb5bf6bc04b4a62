import { deleteMe } from "@kotsubu/core/api/auth";
import { type ReactNode, useState } from "react";
import { useApiMutation } from "@/lib/api/hooks";
import { ConfirmDialog } from "@/lib/components/ConfirmDialog";
import { TextField } from "@/lib/components/TextField";
import { showToast } from "@/lib/components/Toast";
import { forgetUnconfirmed } from "@/lib/send/slots";
import { useSessionStrings } from "@/lib/session/strings";
import { endSession } from "@/lib/session/token";
import { useSession } from "@/lib/session/useSession";
import { useSettingsStrings } from "./strings";

export function DeleteDialog({
  hasPassword,
  ...sheet
}: {
  hasPassword: boolean;
  open: boolean;
  onClose: () => void;
}): ReactNode {
  const t = useSettingsStrings();
  const tSession = useSessionStrings();
  const { user } = useSession();
  const [password, setPassword] = useState("");
  const request = useApiMutation(deleteMe, {
    refreshes: [],
    onSuccess: () => {
      forgetUnconfirmed(user?.id);
      endSession();
      showToast(t("deleted"));
    },
  });
  return (
    <ConfirmDialog
      {...sheet}
      onClosed={() => {
        setPassword("");
        request.reset();
      }}
      title={t("deleteTitle")}
      message={t("deleteText")}
      confirmLabel={t("deleteConfirm")}
      destructive
      needsServer
      busy={request.isPending}
      error={request.error}
      onConfirm={() => request.mutate({ body: { password } })}
    >
      {hasPassword && (
        <TextField
          label={tSession("password")}
          value={password}
          onChangeText={setPassword}
          secureTextEntry
          autoComplete="current-password"
        />
      )}
    </ConfirmDialog>
  );
}
