import type { Day } from "@kotsubu/core/calendar/day";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useDates } from "@/lib/i18n/dates";
import { space } from "@/lib/theme";
import { Text } from "./Text";

interface MonthWeeksProps {
  firstDay: Day;
  weeks: Day[][];
  cellFor: (day: Day) => ReactNode;
}

/** The days of the week, and under them a month's cells, of which one can be chosen. */
export function MonthWeeks({ firstDay, weeks, cellFor }: MonthWeeksProps): ReactNode {
  const dates = useDates();
  return (
    <>
      <View aria-hidden style={styles.week}>
        {weeks[0]!.map((day, weekday) => (
          <Text key={day} variant="micro" tone="quiet" align="center" maxScale={1.3} style={styles.name}>
            {dates.weekdayName(weekday)}
          </Text>
        ))}
      </View>
      <View role="radiogroup" aria-label={dates.month(firstDay)}>
        {weeks.map((days) => (
          <View key={days[0]} style={styles.week}>
            {days.map(cellFor)}
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: "row" },
  name: { flex: 1, paddingVertical: space.sm },
});
