import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useCommonStrings } from "@/lib/i18n/strings";
import { space } from "@/lib/theme";
import { Gauge } from "./Gauge";
import { Screen, type ScreenProps } from "./Screen";
import { Text } from "./Text";

interface StepScreenProps extends Pick<
  ScreenProps,
  "children" | "footer" | "back" | "onBack" | "headerRight" | "testID"
> {
  question: string;
  why?: string;
  /** From 1. Leave both out for a form of one step. */
  step?: number;
  steps?: number;
}

/** A form that asks one question at a time. */
export function StepScreen({ question, why, step, steps, children, ...screen }: StepScreenProps): ReactNode {
  const t = useCommonStrings();
  const progress = step !== undefined && steps !== undefined && (
    <View style={styles.progress}>
      <View style={styles.grows}>
        <Gauge fraction={step / steps} height={4} label={t("step", { step, steps })} />
      </View>
      <Text aria-hidden variant="caption" tone="quiet" tabular>
        {step} / {steps}
      </Text>
    </View>
  );
  return (
    <Screen {...screen} headerContent={progress} contentStyle={styles.content}>
      <View style={styles.words}>
        <Text role="heading" aria-level={1} aria-live="polite" variant="headline">
          {question}
        </Text>
        {why ? <Text tone="quiet">{why}</Text> : null}
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: "row", alignItems: "center", gap: space.md, paddingRight: space.md },
  grows: { flex: 1 },
  content: { gap: space.lg },
  words: { gap: space.sm, paddingTop: space.md, paddingBottom: space.sm },
});
