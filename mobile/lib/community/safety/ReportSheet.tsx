import { reportPost, reportProfile } from "@kotsubu/core/api/moderation";
import { complaintRefusal, REPORT_REASONS, type ReportReason } from "@kotsubu/core/community/rules";
import { type ReactNode, useState } from "react";
import { useApiMutation } from "@/lib/api/hooks";
import { Choices } from "@/lib/components/Choices";
import { ConfirmDialog } from "@/lib/components/ConfirmDialog";
import { TextField } from "@/lib/components/TextField";
import { showToast } from "@/lib/components/Toast";
import { useErrorText } from "@/lib/i18n/useErrorText";
import { useSafetyStrings } from "./strings";

interface ReportSheetProps {
  open: boolean;
  onClose: () => void;
  target: "post" | "profile";
  id: string;
}

export function ReportSheet({ target, id, ...sheet }: ReportSheetProps): ReactNode {
  const t = useSafetyStrings();
  const errorText = useErrorText();
  const [reason, setReason] = useState<ReportReason>();
  const [note, setNote] = useState("");
  const [tried, setTried] = useState(false);
  const complaint = { reason: reason ?? "", note };
  const refusal = complaintRefusal(complaint);
  const request = useApiMutation(target === "post" ? reportPost : reportProfile, {
    onSuccess: () => {
      sheet.onClose();
      showToast(t("reported"));
    },
  });
  return (
    <ConfirmDialog
      {...sheet}
      onClosed={request.reset}
      title={t(`reportTitle.${target}`)}
      confirmLabel={t("sendReport")}
      needsServer
      busy={request.isPending}
      error={tried && !reason ? refusal : request.error}
      onConfirm={() => (refusal ? setTried(true) : request.mutate({ params: { id }, body: complaint }))}
    >
      <Choices
        label={t("reason")}
        options={REPORT_REASONS.map((value) => ({ value, label: t(`reason.${value}`) }))}
        value={reason}
        onChange={setReason}
      />
      <TextField
        label={t("note")}
        value={note}
        onChangeText={setNote}
        error={refusal === "report_too_long" ? errorText(refusal) : undefined}
      />
    </ConfirmDialog>
  );
}
