import { type Day, dayOfMonthOf, monthOf } from "@kotsubu/core/calendar/day";
import { dayWithin, firstOfMonth, weeksFrom } from "@kotsubu/core/calendar/month";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useDates } from "@/lib/i18n/dates";
import { radius, size, space, usePalette } from "@/lib/theme";
import { MonthTurner } from "./MonthTurner";
import { MonthWeeks } from "./MonthWeeks";
import { Text } from "./Text";
import { Touch } from "./Touch";

export interface MonthGridProps {
  value: Day | undefined;
  onChange: (day: Day) => void;
  min?: Day;
  max?: Day;
}

export function MonthGrid({
  value,
  onChange,
  min = "1900-01-01",
  max = "2199-12-31",
  today,
}: MonthGridProps & { today: Day }): ReactNode {
  const palette = usePalette();
  const dates = useDates();
  const [first, setFirst] = useState(firstOfMonth(dayWithin(value ?? today, min, max)));

  function cell(day: Day): ReactNode {
    if (monthOf(day) !== monthOf(first)) return <View key={day} style={styles.cell} />;
    const allowed = day >= min && day <= max;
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
      <MonthTurner firstDay={first} min={min} max={max} onTurn={setFirst} />
      {/* Empty weeks stay, so that the arrows keep their place from month to month. */}
      <MonthWeeks firstDay={first} weeks={weeksFrom(first)} cellFor={cell} />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -space.lg },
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
