import { type Day, dayOfMonthOf, monthOf } from "@kotsubu/core/calendar/day";
import { weeksFrom } from "@kotsubu/core/calendar/month";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { MonthWeeks } from "@/lib/components/MonthWeeks";
import { Text } from "@/lib/components/Text";
import { Touch } from "@/lib/components/Touch";
import { useDates } from "@/lib/i18n/dates";
import { radius, size, usePalette } from "@/lib/theme";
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

export function MarkedMonth({ firstDay, today, entries, selected, onSelect }: MarkedMonthProps): ReactNode {
  const t = useCalendarStrings();
  const dates = useDates();
  const palette = usePalette();
  const weeks = weeksFrom(firstDay).filter((days) => days.some((day) => monthOf(day) === monthOf(firstDay)));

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
      <MonthWeeks firstDay={firstDay} weeks={weeks} cellFor={cellFor} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Seven full-size targets need all but 6 points of each gutter on the narrowest phone.
  month: { marginHorizontal: -14 },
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
