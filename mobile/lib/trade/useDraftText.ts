import type { OrderDraft } from "@kotsubu/core/api/orders";
import { useSizeText } from "@/lib/keypad/useSizeText";
import { useTradeStrings } from "./strings";

/** An order's size as it was entered: `¥100`, `2 shares`, `33 units` or `All`. */
export function useDraftText({ amountYen, quantity, units }: OrderDraft): string {
  const t = useTradeStrings();
  const sizeText = useSizeText();
  if (amountYen !== undefined) return sizeText(amountYen, "yen");
  if (quantity !== undefined) return sizeText(quantity, "shares");
  return units === undefined ? t("all") : sizeText(units, "units");
}
