import type { ChartRange } from "@kotsubu/core/api/common";
import { worthAfterMove } from "@kotsubu/core/market/movement";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Card } from "@/lib/components/Card";
import { Text } from "@/lib/components/Text";
import { yenText } from "@/lib/i18n/numbers";
import { space } from "@/lib/theme";
import { useInstrumentStrings } from "./strings";

export const EXAMPLE_YEN = 1000;

interface PlainSentenceProps {
  range: ChartRange;
  /** The first day, written out, when the history does not fill the range. */
  since: string | undefined;
  opening: number;
  lastPrice: number;
}

/** The chart, for someone who has never read one. */
export function PlainSentence({ range, since, opening, lastPrice }: PlainSentenceProps): ReactNode {
  const t = useInstrumentStrings();
  return (
    <Card style={styles.card}>
      <Text variant="label" tabular testID="plain-sentence">
        {t(`worth.${since ? "since" : range}`, {
          amount: yenText(EXAMPLE_YEN),
          worth: yenText(worthAfterMove(EXAMPLE_YEN, opening, lastPrice)),
          day: since,
        })}
      </Text>
      <Text variant="caption" tone="quiet">
        {t("worthNote")}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: space.md, gap: 2, paddingVertical: space.md },
});
