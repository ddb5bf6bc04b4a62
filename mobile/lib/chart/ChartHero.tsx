import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Change } from "@/lib/components/Change";
import { Text } from "@/lib/components/Text";
import { Yen } from "@/lib/components/Yen";
import { size, space } from "@/lib/theme";

export interface HeroFigures {
  amountYen: number;
  changeYen?: number;
  changePct?: number;
  /** What the change is over, or the scrubbed moment. */
  caption: string;
}

interface ChartHeroProps extends HeroFigures {
  label?: string;
  /** Sits right after the label: an explainer's button, say. */
  beside?: ReactNode;
  /** What the change is over, written right after it. */
  period?: string;
  /** Market figures, shown even while amounts are hidden. */
  public?: boolean;
  variant?: "hero" | "title";
}

/** The figure over a chart. The caption has a line of its own, so the chart holds still under a finger. */
export function ChartHero({
  label,
  beside,
  amountYen,
  changeYen,
  changePct,
  period,
  caption,
  public: isPublic,
  variant = "hero",
}: ChartHeroProps): ReactNode {
  return (
    <View>
      {label ? (
        <View style={[styles.label, Boolean(beside) && styles.withButton]}>
          <Text tone="quiet" style={styles.shrinks}>
            {label}
          </Text>
          {beside}
        </View>
      ) : null}
      <Yen value={amountYen} variant={variant} public={isPublic} testID="chart-figure" />
      <View style={styles.change}>
        {changeYen !== undefined && (
          <Change
            yen={changeYen}
            percent={changePct}
            period={period}
            public={isPublic}
            testID="chart-change"
          />
        )}
      </View>
      <Text variant="caption" tone="quiet" tabular testID="chart-caption" style={styles.caption}>
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: "row", alignItems: "center" },
  // The button's target reaches past the line without pushing the figure down.
  withButton: { minHeight: size.target, marginVertical: -space.sm },
  shrinks: { flexShrink: 1 },
  change: { minHeight: 22 },
  caption: { minHeight: 20, marginTop: 2 },
});
