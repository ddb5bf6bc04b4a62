import { getMembership, type Proof } from "@kotsubu/core/api/auth";
import { type ReactNode, useState } from "react";
import type { ApiError } from "@/lib/api/ApiError";
import { useApi } from "@/lib/api/hooks";
import { ConfirmDialog } from "@/lib/components/ConfirmDialog";
import { PasswordField } from "./PasswordField";
import { useSecondStep } from "./useSecondStep";

interface ProofDialogProps {
  open: boolean;
  onClose: () => void;
  title: string;
  message: string;
  confirmLabel: string;
  request: {
    mutate: (parts: { body: Proof }) => void;
    reset: () => void;
    isPending: boolean;
    error: ApiError | null;
  };
}

/** Confirms a grave step with the password and, where it is on, the second step. */
export function ProofDialog({ request, ...dialog }: ProofDialogProps): ReactNode {
  const hasPassword = useApi(getMembership, {}).data?.loginId !== null;
  const [password, setPassword] = useState("");
  const { oneTimeCode, field, otherError, clear } = useSecondStep(request.error, submit);
  const isWrong = otherError?.code === "wrong_password";

  function submit(): void {
    if (!request.isPending) request.mutate({ body: { password, oneTimeCode } });
  }

  return (
    <ConfirmDialog
      {...dialog}
      onClosed={() => {
        setPassword("");
        clear();
        request.reset();
      }}
      destructive
      needsServer
      busy={request.isPending}
      error={isWrong ? null : otherError}
      onConfirm={submit}
    >
      {hasPassword && (
        <PasswordField value={password} onChangeText={setPassword} refusal={isWrong ? otherError : null} />
      )}
      {field}
    </ConfirmDialog>
  );
}
