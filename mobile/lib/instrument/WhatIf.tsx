import { getWhatIf, type ProgressPoint } from "@kotsubu/core/api/plans";
import { addMonths } from "@kotsubu/core/calendar/day";
import { gainPercent } from "@kotsubu/core/money/exact";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useApi } from "@/lib/api/hooks";
import { useService } from "@/lib/api/useService";
import { SavingsChart } from "@/lib/chart/SavingsChart";
import { Bleed } from "@/lib/components/Bleed";
import { Button } from "@/lib/components/Button";
import { Card } from "@/lib/components/Card";
import { Change } from "@/lib/components/Change";
import { Chips } from "@/lib/components/Chips";
import { Loaded } from "@/lib/components/Loaded";
import { Section } from "@/lib/components/Section";
import { Segments } from "@/lib/components/Segments";
import { Text } from "@/lib/components/Text";
import { Yen } from "@/lib/components/Yen";
import { useDates } from "@/lib/i18n/dates";
import { yenText } from "@/lib/i18n/numbers";
import { space } from "@/lib/theme";
import { useFundStrings } from "./fundStrings";

const YEARS = [1, 3, 5];
const PACES = [
  { amountYen: 100, frequency: "daily" },
  { amountYen: 500, frequency: "daily" },
  { amountYen: 10_000, frequency: "monthly" },
] as const;

/** A plan run over the fund's past, with its worst moment given the same room as its end. */
export function WhatIf({ code }: { code: string }): ReactNode {
  const t = useFundStrings();
  const dates = useDates();
  const { today } = useService();
  const [years, setYears] = useState(3);
  const [paceIndex, setPaceIndex] = useState(0);
  const pace = PACES[paceIndex]!;
  const paces = PACES.map(({ amountYen, frequency }, value) => ({
    value,
    label: t(`pace.${frequency}`, { amount: yenText(amountYen) }),
  }));
  const run = useApi(getWhatIf, { params: { code }, query: { years, ...pace } }, { keepPrevious: true });

  return (
    <Section title={t("whatIf")}>
      <View style={styles.stack} testID="what-if">
        <View style={styles.choices}>
          <Segments
            label={t("started")}
            options={YEARS.map((count) => ({ value: count, label: t("yearsAgo", { count }) }))}
            value={years}
            onChange={setYears}
          />
          <Chips label={t("pace")} options={paces} value={paceIndex} onChange={setPaceIndex} wrap />
        </View>
        <Loaded query={run} secondary height={480}>
          {({ points, worst }) => {
            const [first, last] = [points[0], points.at(-1)];
            if (!first || !last) return <Text tone="second">{t("tooYoung")}</Text>;
            // A monthly plan can wait over a month for its first run, whatever the fund's age.
            const startsLate = !run.isPlaceholderData && first.date > addMonths(today, 2 - 12 * years);
            return (
              <>
                <Bleed>
                  <SavingsChart
                    example
                    points={points}
                    label={t("wouldBe")}
                    callout={worst ? { date: worst.date, text: t("worstMoment") } : undefined}
                  />
                </Bleed>
                {startsLate && <Text tone="second">{t("younger", { day: dates.day(first.date) })}</Text>}
                <View style={styles.moments}>
                  <Moment title={t("worstMoment")} point={worst} />
                  <Moment title={t("atTheEnd")} point={last} />
                </View>
              </>
            );
          }}
        </Loaded>
        <Text variant="caption" tone="quiet">
          {t("predictsNothing")}
        </Text>
        <Button
          kind="outline"
          label={t("startThis", { pace: paces[paceIndex]!.label })}
          onPress={() =>
            router.push(`/plan/new?code=${code}&amountYen=${pace.amountYen}&frequency=${pace.frequency}`)
          }
        />
      </View>
    </Section>
  );
}

function Moment({ title, point }: { title: string; point: ProgressPoint | null }): ReactNode {
  const t = useFundStrings();
  const dates = useDates();
  const gainYen = point ? point.valueYen - point.paidInYen : 0;
  return (
    <Card style={styles.moment} testID="what-if-moment">
      <Text variant="caption" weight="600" tone="second">
        {title}
      </Text>
      {point && (
        <>
          <Yen value={gainYen} signed public variant="heading" />
          <Change percent={gainPercent(gainYen, point.paidInYen)} variant="caption" public />
        </>
      )}
      <Text variant="caption" tone="quiet">
        {point
          ? t("paidInBecame", {
              day: dates.day(point.date),
              paidIn: yenText(point.paidInYen),
              value: yenText(point.valueYen),
            })
          : t("neverBelow")}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.md },
  choices: { gap: space.xs },
  moments: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  moment: { flexGrow: 1, flexShrink: 1, flexBasis: 150, gap: space.xs },
});
