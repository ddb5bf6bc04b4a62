import type { ComingRun } from "@kotsubu/core/api/plans";
import { dayOfMonthOf, monthOf, weekdayOf } from "@kotsubu/core/calendar/day";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/lib/components/Card";
import { Text } from "@/lib/components/Text";
import { useDates } from "@/lib/i18n/dates";
import { yenText } from "@/lib/i18n/numbers";
import { space, usePalette } from "@/lib/theme";
import { Figures } from "../Figures";
import { usePlanStrings } from "../strings";
import { usePlanFormStrings } from "./strings";
import type { Preview } from "./usePlanForm";

/** What the plan would cost, and when it would next buy. */
export function Forecast({ preview }: { preview: Preview }): ReactNode {
  const t = usePlanFormStrings();
  const planWords = usePlanStrings();
  const dates = useDates();
  const palette = usePalette();
  const { nextRuns } = preview;
  if (nextRuns.length === 0) return null;
  const isEven = nextRuns.every(({ amountYen }) => amountYen === nextRuns[0]?.amountYen);
  return (
    <Card testID="forecast">
      <Figures
        large
        figures={[
          { label: planWords("perMonth"), value: yenText(preview.monthlyYen), testID: "monthly-cost" },
          { label: t("perYear"), value: yenText(preview.yearlyYen), testID: "yearly-cost" },
        ]}
      />
      <Text variant="caption" tone="quiet" style={[styles.rule, { borderColor: palette.hairline }]}>
        {t("nextRuns")}
      </Text>
      <View role="list" aria-label={t("nextRuns")} style={styles.runs}>
        {nextRuns.map((run) => (
          <RunDate key={run.date} run={run} />
        ))}
      </View>
      {!isEven && (
        <Text variant="caption" tone="quiet">
          {nextRuns.map(({ date, amountYen }) => `${dates.shortDay(date)} ${yenText(amountYen)}`).join(" · ")}
        </Text>
      )}
    </Card>
  );
}

function RunDate({ run: { date } }: { run: ComingRun }): ReactNode {
  const dates = useDates();
  return (
    <View accessible role="listitem" aria-label={dates.day(date)} style={styles.run}>
      <Text variant="micro" tone="quiet" maxScale={1.5}>
        {dates.monthName(monthOf(date))}
      </Text>
      <Text variant="heading" maxScale={1.5} tabular>
        {dayOfMonthOf(date)}
      </Text>
      <Text variant="micro" tone="quiet" maxScale={1.5}>
        {dates.weekdayName(weekdayOf(date))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  rule: { marginTop: space.xs, paddingTop: space.md, borderTopWidth: 1 },
  runs: { flexDirection: "row", justifyContent: "space-between" },
  run: { flex: 1, alignItems: "center" },
});
