import { FrequencySchema } from "@kotsubu/core/api/plans";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Chip } from "@/lib/components/Chip";
import { ListRow } from "@/lib/components/ListRow";
import { Segments } from "@/lib/components/Segments";
import { Sheet } from "@/lib/components/Sheet";
import { Text } from "@/lib/components/Text";
import { useDates } from "@/lib/i18n/dates";
import { space } from "@/lib/theme";
import { MONTH_END } from "../wording";
import { usePlanFormStrings } from "./strings";
import type { PlanForm } from "./usePlanForm";

const WEEKDAYS = [1, 2, 3, 4, 5];
const DAYS_OF_MONTH = Array.from({ length: MONTH_END }, (_, index) => index + 1);

export function ScheduleChooser({ fields, set }: Pick<PlanForm, "fields" | "set">): ReactNode {
  const t = usePlanFormStrings();
  const dates = useDates();
  return (
    <View>
      <Segments
        label={t("frequency")}
        options={FrequencySchema.options.map((value) => ({ value, label: t(`frequency.${value}`) }))}
        value={fields.frequency}
        onChange={(frequency) => set({ frequency })}
      />
      {fields.frequency === "weekly" && (
        <View role="radiogroup" aria-label={t("dayOfWeek")} style={styles.weekdays}>
          {WEEKDAYS.map((dayOfWeek) => (
            <Chip
              key={dayOfWeek}
              role="radio"
              label={dates.weekdayName(dayOfWeek)}
              selected={dayOfWeek === fields.dayOfWeek}
              onPress={() => set({ dayOfWeek })}
              style={styles.weekday}
            />
          ))}
        </View>
      )}
      {fields.frequency === "monthly" && (
        <DayOfMonth value={fields.dayOfMonth} onChange={(dayOfMonth) => set({ dayOfMonth })} />
      )}
    </View>
  );
}

function DayOfMonth({ value, onChange }: { value: number; onChange: (day: number) => void }): ReactNode {
  const t = usePlanFormStrings();
  const [open, setOpen] = useState(false);
  const nameOf = (day: number): string => (day === MONTH_END ? t("monthEnd") : t("numberedDay", { day }));
  return (
    <>
      <ListRow icon="repeat" title={t("dayOfMonth")} right={nameOf(value)} onPress={() => setOpen(true)} />
      <Sheet open={open} onClose={() => setOpen(false)} title={t("dayOfMonth")}>
        <View role="radiogroup" aria-label={t("dayOfMonth")} style={styles.days}>
          {DAYS_OF_MONTH.map((day) => (
            <Chip
              key={day}
              role="radio"
              aria-label={nameOf(day)}
              label={day === MONTH_END ? nameOf(day) : String(day)}
              selected={day === value}
              onPress={() => {
                onChange(day);
                setOpen(false);
              }}
              style={[styles.day, day === MONTH_END && styles.monthEnd]}
            />
          ))}
        </View>
        <Text variant="caption" tone="quiet">
          {t("dayMoves")}
        </Text>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  weekdays: { flexDirection: "row", flexWrap: "wrap", columnGap: space.xs, marginTop: space.sm },
  weekday: { flexGrow: 1 },
  days: { flexDirection: "row", flexWrap: "wrap" },
  day: { minWidth: "20%", paddingHorizontal: 3 },
  monthEnd: { width: "100%" },
});
