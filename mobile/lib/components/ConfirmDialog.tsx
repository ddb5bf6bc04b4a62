import type { ReactNode } from "react";
import { useCommonStrings } from "@/lib/i18n/strings";
import { useErrorText } from "@/lib/i18n/useErrorText";
import { Banner } from "./Banner";
import { Button } from "./Button";
import { Sheet, type SheetProps } from "./Sheet";
import { Text } from "./Text";

interface ConfirmDialogProps extends Omit<SheetProps, "locked"> {
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Does not close the dialog, so that it can stay for `busy` and `error`. */
  onConfirm: () => void;
  destructive?: boolean;
  needsServer?: boolean;
  busy?: boolean;
  error?: unknown;
}

export function ConfirmDialog({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  destructive,
  needsServer,
  busy,
  error,
  children,
  ...sheet
}: ConfirmDialogProps): ReactNode {
  const t = useCommonStrings();
  const errorText = useErrorText();
  return (
    <Sheet {...sheet} locked={busy}>
      {message ? <Text tone="second">{message}</Text> : null}
      {children}
      {error ? <Banner kind="warning" text={errorText(error)} /> : null}
      <Button
        kind={destructive ? "danger" : "primary"}
        label={confirmLabel}
        busy={busy}
        needsServer={needsServer}
        onPress={onConfirm}
      />
      <Button kind="quiet" label={cancelLabel ?? t("cancel")} disabled={busy} onPress={sheet.onClose} />
    </Sheet>
  );
}
