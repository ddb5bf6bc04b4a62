import { cancelOrder, getOrder, type Order } from "@kotsubu/core/api/orders";
import { type ReactNode, useState } from "react";
import { refresh } from "@/lib/api/cache";
import { useApiMutation } from "@/lib/api/hooks";
import { Button } from "@/lib/components/Button";
import { ConfirmDialog } from "@/lib/components/ConfirmDialog";
import { useOrderStrings } from "./strings";

/** The dialog outlives the button, so that a cancellation that came too late can say so. */
export function CancelOrder({ order }: { order: Order }): ReactNode {
  const t = useOrderStrings();
  const [asking, setAsking] = useState(false);
  const cancel = useApiMutation(cancelOrder, {
    onSuccess: () => setAsking(false),
    onError: () => void refresh(getOrder),
  });
  return (
    <>
      {order.status === "pending" && (
        <Button kind="outline" label={t("cancel")} needsServer onPress={() => setAsking(true)} />
      )}
      <ConfirmDialog
        open={asking && order.status !== "cancelled"}
        onClose={() => setAsking(false)}
        onClosed={cancel.reset}
        title={t("cancelTitle")}
        message={t("cancelText")}
        confirmLabel={t("cancelConfirm")}
        cancelLabel={t("keep")}
        destructive
        needsServer
        busy={cancel.isPending}
        error={cancel.error}
        onConfirm={() => cancel.mutate({ params: { id: order.id } })}
      />
    </>
  );
}
