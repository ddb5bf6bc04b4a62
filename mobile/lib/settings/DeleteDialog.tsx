import { deleteMe } from "@kotsubu/core/api/auth";
import type { ReactNode } from "react";
import { useApiMutation } from "@/lib/api/hooks";
import { showToast } from "@/lib/components/Toast";
import { forgetUnconfirmed } from "@/lib/send/slots";
import { ProofDialog } from "@/lib/session/ProofDialog";
import { endSession } from "@/lib/session/token";
import { useSession } from "@/lib/session/useSession";
import { useSettingsStrings } from "./strings";

export function DeleteDialog(sheet: { open: boolean; onClose: () => void }): ReactNode {
  const t = useSettingsStrings();
  const { user } = useSession();
  const request = useApiMutation(deleteMe, {
    refreshes: [],
    onSuccess: () => {
      forgetUnconfirmed(user?.id);
      endSession();
      showToast(t("deleted"));
    },
  });
  return (
    <ProofDialog
      {...sheet}
      title={t("deleteTitle")}
      message={t("deleteText")}
      confirmLabel={t("deleteConfirm")}
      request={request}
    />
  );
}
