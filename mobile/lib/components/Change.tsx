import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { signedPercentText, signedYenText } from "@/lib/i18n/numbers";
import { usePreferences } from "@/lib/storage/preferences";
import { space, toneOfChange, TYPE, type Variant } from "@/lib/theme";
import { Icon } from "./Icon";
import { Text } from "./Text";

interface ChangeProps {
  yen?: number;
  percent?: number;
  /** What the change is over, such as "Today". */
  period?: string;
  variant?: Variant;
  /** A market price's change, shown even while amounts are hidden. */
  public?: boolean;
  testID?: string;
}

/** `↗ +¥200 (+10.00%) Today`. The sign and the arrow carry the direction, so colour is never the only cue. */
export const Change = memo(function Change({
  yen,
  percent,
  period,
  variant = "label",
  public: isPublic,
  testID,
}: ChangeProps): ReactNode {
  const hidden = usePreferences().amountsHidden && !isPublic;
  const direction = yen ?? percent ?? 0;
  const tone = toneOfChange(direction);
  const rate = percent === undefined ? undefined : signedPercentText(percent);
  const amount =
    yen === undefined
      ? undefined
      : hidden
        ? signedYenText(yen).replace(/[\d,.]+/, "••••")
        : signedYenText(yen);
  const figure = (
    <View style={styles.figure} testID={period === undefined ? testID : undefined}>
      {direction !== 0 && (
        <Icon
          name={direction > 0 ? "arrow-up-right" : "arrow-down-right"}
          size={TYPE[variant].size}
          tone={tone}
        />
      )}
      <Text variant={variant} weight="600" tone={tone} tabular style={styles.shrinks}>
        {amount && rate ? `${amount} (${rate})` : (amount ?? rate)}
      </Text>
    </View>
  );
  if (period === undefined) return figure;
  return (
    <View style={styles.line} testID={testID}>
      {figure}
      <Text variant={variant} weight="500" tone="quiet" style={styles.shrinks}>
        {period}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: space.sm,
    maxWidth: "100%",
  },
  figure: { flexDirection: "row", alignItems: "center", gap: 2, maxWidth: "100%" },
  shrinks: { flexShrink: 1 },
});
