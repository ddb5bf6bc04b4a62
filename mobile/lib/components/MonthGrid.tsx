import { addDays, addMonths, type Day, dayOfMonthOf, monthOf, weekdayOf } from "@kotsubu/core/calendar/day";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useDates } from "@/lib/i18n/dates";
import { useCommonStrings } from "@/lib/i18n/strings";
import { radius, size, space, usePalette } from "@/lib/theme";
import { IconButton } from "./IconButton";
import { Text } from "./Text";
import { Touch } from "./Touch";

export interface MonthGridProps {
  value: Day | undefined;
  onChange: (day: Day) => void;
  min?: Day;
  max?: Day;
}

const WEEK = [0, 1, 2, 3, 4, 5, 6];
// Always six, so that the arrows stay put from month to month.
const WEEKS = [0, 1, 2, 3, 4, 5];

function firstOfMonth(day: Day): Day {
  return `${day.slice(0, 8)}01`;
}

export function MonthGrid({
  value,
  onChange,
  min = "1900-01-01",
  max = "2199-12-31",
  today,
}: MonthGridProps & { today: Day }): ReactNode {
  const palette = usePalette();
  const t = useCommonStrings();
  const dates = useDates();
  const within = (day: Day): Day => (day < min ? min : day > max ? max : day);
  const [first, setFirst] = useState(firstOfMonth(within(value ?? today)));

  function arrow(months: number, icon: `chevron${"" | "s"}-${"left" | "right"}`, label: string): ReactNode {
    const target = firstOfMonth(within(addMonths(first, months)));
    return (
      <IconButton icon={icon} label={label} disabled={target === first} onPress={() => setFirst(target)} />
    );
  }

  function cell(day: Day): ReactNode {
    if (monthOf(day) !== monthOf(first)) return <View key={day} style={styles.cell} />;
    const allowed = within(day) === day;
    const selected = day === value;
    return (
      <Touch
        key={day}
        role="radio"
        aria-checked={selected}
        aria-label={dates.day(day)}
        disabled={!allowed}
        onPress={() => onChange(day)}
        style={styles.cell}
      >
        <View
          style={[
            styles.disc,
            !allowed && styles.faded,
            day === today && { borderColor: palette.edge },
            selected && { backgroundColor: palette.main },
          ]}
        >
          <Text variant="label" tone={selected ? "page" : "main"} maxScale={1.3} tabular>
            {dayOfMonthOf(day)}
          </Text>
        </View>
      </Touch>
    );
  }

  return (
    <View style={styles.grid}>
      <View style={styles.row}>
        {arrow(-12, "chevrons-left", t("previousYear"))}
        {arrow(-1, "chevron-left", t("previousMonth"))}
        <Text aria-live="polite" variant="label" align="center" maxScale={1.3} style={styles.grows}>
          {dates.month(first)}
        </Text>
        {arrow(1, "chevron-right", t("nextMonth"))}
        {arrow(12, "chevrons-right", t("nextYear"))}
      </View>
      <View aria-hidden style={styles.row}>
        {WEEK.map((weekday) => (
          <Text key={weekday} variant="micro" tone="quiet" align="center" maxScale={1.3} style={styles.grows}>
            {dates.weekdayName(weekday)}
          </Text>
        ))}
      </View>
      <View role="radiogroup" aria-label={dates.month(first)}>
        {WEEKS.map((week) => (
          <View key={week} style={styles.row}>
            {WEEK.map((weekday) => cell(addDays(first, week * 7 + weekday - weekdayOf(first))))}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: space.sm, marginHorizontal: -space.lg },
  row: { flexDirection: "row", alignItems: "center" },
  grows: { flex: 1 },
  cell: { flex: 1, height: size.target, alignItems: "center", justifyContent: "center" },
  disc: {
    width: 40,
    height: 40,
    borderWidth: 1,
    borderColor: "transparent",
    borderRadius: radius.pill,
    alignItems: "center",
    justifyContent: "center",
  },
  faded: { opacity: 0.3 },
});
