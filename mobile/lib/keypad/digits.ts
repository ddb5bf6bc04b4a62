/** Past every limit on an amount, so that too much is refused in words, and still an exact number. */
export const LARGEST_ENTRY = 9_999_999_999_999;

export const DIGIT_KEYS = ["1", "2", "3", "4", "5", "6", "7", "8", "9", "00", "0"] as const;
export type PadKey = (typeof DIGIT_KEYS)[number] | "delete" | "clear";

/** A `suggested` value came from a preset or a default: 1 to 9 start afresh, and the other keys edit it. */
export function valueAfterKey(value: number, key: PadKey, suggested: boolean): number {
  if (key === "clear") return 0;
  if (key === "delete") return Math.floor(value / 10);
  if (suggested && Number(key) > 0) return Number(key);
  const longer = Number(`${value}${key}`);
  return longer > LARGEST_ENTRY ? value : longer;
}

export interface HardwareKeys {
  pad: { current: unknown };
  value: number;
  onKey: (key: PadKey) => void;
  onPaste: (value: number) => void;
}
