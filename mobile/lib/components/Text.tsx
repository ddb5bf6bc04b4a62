import { memo, type ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from "react-native";
import { FONTS, type Tone, TYPE, typeStyle, usePalette, type Variant, type Weight } from "@/lib/theme";
import { declared } from "@/lib/theme/declared";

export interface TextProps extends NativeTextProps {
  variant?: Variant;
  tone?: Tone;
  weight?: Weight;
  align?: "left" | "center" | "right";
  /** Digits of equal width, for figures that change or line up. */
  tabular?: boolean;
  /** For codes and order numbers. */
  mono?: boolean;
  /** Caps the reader's text size, where a control cannot grow. */
  maxScale?: number;
}

const JAPANESE = /[\u3040-\u30ff\u3400-\u9fff]/;

function hasJapanese(children: ReactNode): boolean {
  return Array.isArray(children)
    ? children.some(hasJapanese)
    : typeof children === "string" && JAPANESE.test(children);
}

export const Text = memo(function Text({
  variant = "body",
  tone = "main",
  weight,
  align,
  tabular,
  mono,
  maxScale = TYPE[variant].maxScale,
  style,
  ...rest
}: TextProps): ReactNode {
  const color = usePalette()[tone];
  const japanese = hasJapanese(rest.children);
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      {...rest}
      style={[
        declared(`${variant} ${japanese} ${maxScale} ${color} ${align} ${weight}`, () => ({
          ...typeStyle(variant, japanese, maxScale),
          fontWeight: weight ?? TYPE[variant].weight,
          color,
          textAlign: align,
        })),
        tabular && styles.tabular,
        mono && styles.mono,
        style,
      ]}
    />
  );
});

const styles = StyleSheet.create({
  tabular: { fontVariant: ["tabular-nums"] },
  mono: { fontFamily: FONTS.code, fontWeight: "500" },
});
