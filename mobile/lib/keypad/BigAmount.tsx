import type { ReactNode } from "react";
import { Text as NativeText, StyleSheet, useWindowDimensions, View } from "react-native";
import { Text } from "@/lib/components/Text";
import { SYMBOL_SCALE } from "@/lib/components/Yen";
import { numberText } from "@/lib/i18n/numbers";
import { size, space, TYPE } from "@/lib/theme";
import { useKeypadStrings } from "./strings";
import { type Measure, useSizeText } from "./useSizeText";

interface BigAmountProps {
  value: number;
  unit: Measure;
  /** What the figure is, for a screen reader. */
  label: string;
  invalid?: boolean;
}

const DIGIT_EMS = 0.62;
const WORD_SCALE = 0.4;

/** The figure being keyed in. Its size follows from its length, so that a press needs no second layout. */
export function BigAmount({ value, unit, label, invalid }: BigAmountProps): ReactNode {
  const t = useKeypadStrings();
  const sizeText = useSizeText();
  const room = Math.min(useWindowDimensions().width, size.page) - 2 * space.gutter;
  const digits = numberText(value);
  const word = unit === "yen" ? "" : ` ${t(unit, { count: value })}`;
  const ems = (digits.length + (word ? word.length * WORD_SCALE : SYMBOL_SCALE)) * DIGIT_EMS;
  const fontSize = Math.min(TYPE.keypad.size, room / ems);
  return (
    <View
      accessible
      role="status"
      aria-live="polite"
      aria-label={`${label} ${sizeText(value, unit)}`}
      testID="amount"
      style={styles.box}
    >
      <Text
        variant="keypad"
        tone={invalid ? "danger" : value === 0 ? "quiet" : "main"}
        align="center"
        tabular
        style={{ fontSize, letterSpacing: fontSize * -0.03 }}
      >
        {unit === "yen" && (
          <NativeText style={{ fontSize: fontSize * SYMBOL_SCALE, letterSpacing: 2 }}>¥</NativeText>
        )}
        {digits}
        {word ? (
          <NativeText style={{ fontSize: fontSize * WORD_SCALE, letterSpacing: 0 }}>{word}</NativeText>
        ) : null}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { height: TYPE.keypad.line + space.sm, justifyContent: "center" },
});
