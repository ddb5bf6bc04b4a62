import { addDays, type Day, dayOfMonthOf, monthOf, weekdayOf } from "@kotsubu/core/calendar/day";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/lib/components/Text";
import { Touch } from "@/lib/components/Touch";
import { useDates } from "@/lib/i18n/dates";
import { radius, size, space, usePalette } from "@/lib/theme";
import type { DayEntry } from "./entries";
import { Mark } from "./Mark";
import { useCalendarStrings } from "./strings";

interface MarkedMonthProps {
  firstDay: Day;
  today: Day;
  entries: DayEntry[];
  selected: Day | undefined;
  onSelect: (day: Day) => void;
}

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
const MOST_WEEKS = 6;

function weeksOf(firstDay: Day): Day[][] {
  const sunday = addDays(firstDay, -weekdayOf(firstDay));
  return Array.from({ length: MOST_WEEKS }, (_, week) =>
    WEEKDAYS.map((weekday) => addDays(sunday, week * 7 + weekday)),
  ).filter((days) => days.some((day) => monthOf(day) === monthOf(firstDay)));
}

export function MarkedMonth({ firstDay, today, entries, selected, onSelect }: MarkedMonthProps): ReactNode {
  const t = useCalendarStrings();
  const dates = useDates();
  const palette = usePalette();

  function cellFor(day: Day): ReactNode {
    const entry = entries.find(({ date }) => date === day);
    const numeral = monthOf(day) === monthOf(firstDay) && (
      <View style={[styles.numeral, day === today && { backgroundColor: palette.main }]}>
        <Text
          variant="caption"
          weight={entry ? "600" : "500"}
          tone={day === today ? "page" : entry && entry.mark !== "holiday" ? "main" : "quiet"}
          maxScale={1.3}
          tabular
        >
          {dayOfMonthOf(day)}
        </Text>
      </View>
    );
    if (!entry)
      return (
        <View key={day} aria-hidden style={styles.cell}>
          {numeral}
        </View>
      );
    return (
      <Touch
        key={day}
        role="radio"
        aria-checked={day === selected}
        aria-label={`${dates.weekdayAndDay(day)}, ${t(`mark.${entry.mark}`)}`}
        onPress={() => onSelect(day)}
        style={[styles.cell, day === selected && { borderColor: palette.main }]}
      >
        {numeral}
        <Mark kind={entry.mark} />
      </Touch>
    );
  }

  return (
    <View style={styles.month}>
      <View aria-hidden style={styles.week}>
        {WEEKDAYS.map((weekday) => (
          <Text key={weekday} variant="micro" tone="quiet" align="center" maxScale={1.3} style={styles.name}>
            {dates.weekdayName(weekday)}
          </Text>
        ))}
      </View>
      <View role="radiogroup" aria-label={dates.month(firstDay)}>
        {weeksOf(firstDay).map((days) => (
          <View key={days[0]} style={styles.week}>
            {days.map(cellFor)}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Seven full-size targets need all but 6 points of each gutter on the narrowest phone.
  month: { marginHorizontal: -14 },
  week: { flexDirection: "row" },
  name: { flex: 1, paddingVertical: space.sm },
  cell: {
    flex: 1,
    minHeight: size.button,
    alignItems: "center",
    gap: 3,
    paddingVertical: 5,
    borderWidth: 1.5,
    borderColor: "transparent",
    borderRadius: radius.md,
    borderCurve: "continuous",
  },
  numeral: { minWidth: 26, paddingVertical: 1, alignItems: "center", borderRadius: radius.pill },
});
