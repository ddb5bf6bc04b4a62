import { addMonths, type Day } from "@kotsubu/core/calendar/day";
import { dayWithin, firstOfMonth } from "@kotsubu/core/calendar/month";
import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { useDates } from "@/lib/i18n/dates";
import { useCommonStrings } from "@/lib/i18n/strings";
import type { IconName } from "./Icon";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

interface MonthTurnerProps {
  firstDay: Day;
  min: Day;
  max: Day;
  onTurn: (firstDay: Day) => void;
  style?: StyleProp<ViewStyle>;
}

/** A month's name, between arrows that move by a month or a year. */
export function MonthTurner({ firstDay, min, max, onTurn, style }: MonthTurnerProps): ReactNode {
  const t = useCommonStrings();
  const dates = useDates();

  function arrow(months: number, icon: IconName, label: string): ReactNode {
    const target = firstOfMonth(dayWithin(addMonths(firstDay, months), min, max));
    return (
      <IconButton
        icon={icon}
        iconSize={20}
        label={label}
        disabled={target === firstDay}
        onPress={() => onTurn(target)}
      />
    );
  }

  return (
    <View style={[styles.row, style]}>
      {arrow(-12, "chevrons-left", t("previousYear"))}
      {arrow(-1, "chevron-left", t("previousMonth"))}
      <Text aria-live="polite" variant="label" align="center" maxScale={1.3} style={styles.name}>
        {dates.month(firstDay)}
      </Text>
      {arrow(1, "chevron-right", t("nextMonth"))}
      {arrow(12, "chevrons-right", t("nextYear"))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  name: { flex: 1 },
});
