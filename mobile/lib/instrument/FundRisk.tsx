import type { FundFacts } from "@kotsubu/core/api/market";
import { worthAfterMove } from "@kotsubu/core/market/movement";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Change } from "@/lib/components/Change";
import { Section } from "@/lib/components/Section";
import { Text } from "@/lib/components/Text";
import { ValueRow } from "@/lib/components/ValueRow";
import { Explain } from "@/lib/explain/Explain";
import { useDates } from "@/lib/i18n/dates";
import { yenText } from "@/lib/i18n/numbers";
import { radius, space, usePalette } from "@/lib/theme";
import { useFundStrings } from "./fundStrings";
import { EXAMPLE_YEN } from "./PlainSentence";

const LEVELS = [1, 2, 3, 4, 5] as const;

export function FundRisk({ fund: { riskLevel, worstFall } }: { fund: FundFacts }): ReactNode {
  const palette = usePalette();
  const t = useFundStrings();
  const dates = useDates();
  const level = LEVELS.find((step) => step === riskLevel);
  return (
    <Section title={t("risk")} beside={<Explain term="riskLevel" figures={level && { level }} />}>
      {level ? (
        <>
          <View style={styles.words}>
            <Text variant="label">{t(`risk.${level}`)}</Text>
            <Text tone="quiet">{t("riskLevel", { level })}</Text>
          </View>
          <View style={styles.meter}>
            {LEVELS.map((step) => (
              <View
                key={step}
                style={[styles.step, { backgroundColor: step <= level ? palette.main : palette.hairline }]}
              />
            ))}
          </View>
        </>
      ) : (
        <Text tone="second">{t("riskUnknown")}</Text>
      )}
      {worstFall && (
        <ValueRow
          label={t("worstFall")}
          value={<Change percent={worstFall.pct} public />}
          note={t("worstFallNote", {
            from: dates.day(worstFall.from),
            to: dates.day(worstFall.to),
            amount: yenText(EXAMPLE_YEN),
            worth: yenText(worthAfterMove(EXAMPLE_YEN, 100, 100 + worstFall.pct)),
          })}
          last
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  words: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: space.lg },
  meter: { flexDirection: "row", gap: space.xs, marginVertical: space.sm },
  step: { flex: 1, height: 6, borderRadius: radius.pill },
});
