import type { Order } from "@kotsubu/core/api/orders";
import { usePrivateYen } from "@/lib/i18n/usePrivateYen";
import { useSizeText } from "@/lib/keypad/useSizeText";

export function cameToNothing({ status }: Order): boolean {
  return status === "cancelled" || status === "rejected";
}

/** An order's size in shares or units, or in yen until its units are known. */
export function useOrderSize(order: Order): string {
  const sizeText = useSizeText();
  const own = usePrivateYen();
  if (order.quantity !== null) return sizeText(order.quantity, "shares");
  if (order.units) return sizeText(order.units, "units");
  return own(order.amountYen ?? order.grossYen);
}
