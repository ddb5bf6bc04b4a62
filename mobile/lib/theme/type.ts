import type { TextStyle } from "react-native";
import { BROWSER_TEXT_SCALE, FONTS } from "./fonts";

export { FONTS };

export type Weight = "500" | "600" | "700";

/** `maxScale` caps the reader's text size where the type is large already. */
export const TYPE = {
  keypad: { size: 66, line: 76, weight: "700", maxScale: 1 },
  hero: { size: 52, line: 60, weight: "700", maxScale: 1 },
  display: { size: 44, line: 50, weight: "700", maxScale: 1.1 },
  title: { size: 32, line: 38, weight: "700", maxScale: 1.25 },
  headline: { size: 24, line: 30, weight: "700", maxScale: 1.5 },
  heading: { size: 19, line: 24, weight: "700", maxScale: 1.75 },
  lead: { size: 17, line: 24, weight: "500", maxScale: 2 },
  body: { size: 15, line: 22, weight: "500", maxScale: 2 },
  label: { size: 15, line: 22, weight: "600", maxScale: 2 },
  caption: { size: 13, line: 18, weight: "500", maxScale: 2 },
  micro: { size: 11, line: 14, weight: "600", maxScale: 2 },
} as const satisfies Record<string, { size: number; line: number; weight: Weight; maxScale: number }>;

export type Variant = keyof typeof TYPE;

/** Large Latin type is tracked in; Japanese is not, and gets more leading. */
export function typeStyle(
  variant: Variant,
  japanese = false,
  maxScale: number = TYPE[variant].maxScale,
): TextStyle {
  const { size, line, weight } = TYPE[variant];
  const scale = Math.min(BROWSER_TEXT_SCALE, maxScale);
  return {
    fontFamily: FONTS.text,
    fontWeight: weight,
    fontSize: size * scale,
    lineHeight: (japanese ? Math.max(line, Math.round(size * (size > 19 ? 1.3 : 1.5))) : line) * scale,
    letterSpacing: japanese || size < 19 ? 0 : size * -0.03,
  };
}
