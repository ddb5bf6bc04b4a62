const MINUS = "−";

export const HIDDEN_YEN = "¥••••";

/** `1,234.5`: grouped, with up to `maxDecimals` places and at least `minDecimals`. */
export function numberText(value: number, maxDecimals = 0, minDecimals = 0): string {
  const [whole = "", places = ""] = Math.abs(value).toFixed(maxDecimals).split(".");
  const decimals = places.replace(/0+$/, "").padEnd(minDecimals, "0");
  const digits = whole.replace(/\B(?=(\d{3})+$)/g, ",") + (decimals && `.${decimals}`);
  return value < 0 && /[1-9]/.test(digits) ? MINUS + digits : digits;
}

function withSign(value: number, magnitude: string, plus: string): string {
  if (!/[1-9]/.test(magnitude)) return magnitude;
  return (value < 0 ? MINUS : plus) + magnitude;
}

/** `¥1,234`. A price keeps the decimals it has: `¥2,500.5`. */
export function yenText(amountYen: number): string {
  return withSign(amountYen, `¥${numberText(Math.abs(amountYen), 4)}`, "");
}

/** `+¥200`, `−¥50` or `¥0`. */
export function signedYenText(changeYen: number): string {
  return withSign(changeYen, yenText(Math.abs(changeYen)), "+");
}

/** A rate as it is quoted: `0.05775%`, `5%`. */
export function percentText(percent: number, maxDecimals = 5): string {
  return `${numberText(percent, maxDecimals)}%`;
}

/** `+1.20%`, `−0.50%` or `0.00%`. */
export function signedPercentText(percent: number, decimals = 2): string {
  return withSign(percent, `${numberText(Math.abs(percent), decimals, decimals)}%`, "+");
}
