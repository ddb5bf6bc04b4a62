import { numberText, yenText } from "@/lib/i18n/numbers";
import { useKeypadStrings } from "./strings";

export type Measure = "yen" | "shares" | "units";

/** `¥100`, `2 shares` or `33 units`. */
export function useSizeText(): (value: number, unit: Measure) => string {
  const t = useKeypadStrings();
  return (value, unit) =>
    unit === "yen"
      ? yenText(value)
      : t("size", { number: numberText(value, 4), unit: t(unit, { count: value }) });
}
