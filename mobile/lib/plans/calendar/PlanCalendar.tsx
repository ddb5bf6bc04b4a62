import { getPlanCalendar, type Plan } from "@kotsubu/core/api/plans";
import { addMonths, type Day, laterOf } from "@kotsubu/core/calendar/day";
import { firstOfMonth } from "@kotsubu/core/calendar/month";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useApi } from "@/lib/api/hooks";
import { useService } from "@/lib/api/useService";
import { Loaded } from "@/lib/components/Loaded";
import { MonthTurner } from "@/lib/components/MonthTurner";
import { Section } from "@/lib/components/Section";
import { Text } from "@/lib/components/Text";
import { space } from "@/lib/theme";
import { DayStory } from "./DayStory";
import { type DayEntry, entriesOf, entryToOpen, MARKS } from "./entries";
import { Mark } from "./Mark";
import { MarkedMonth } from "./MarkedMonth";
import { useCalendarStrings } from "./strings";

const MONTHS_AHEAD = 12;

export function PlanCalendar({ plan }: { plan: Plan }): ReactNode {
  const t = useCalendarStrings();
  const { today } = useService();
  const [turnedTo, setTurnedTo] = useState<Day>();
  const [tapped, setTapped] = useState<Day>();
  const current = firstOfMonth(laterOf(today, plan.startDate));
  const latest = plan.status === "cancelled" ? current : addMonths(current, MONTHS_AHEAD);
  const firstDay = turnedTo ?? current;
  const calendar = useApi(getPlanCalendar, { params: { id: plan.id }, query: { day: firstDay } });
  const entries = calendar.data ? entriesOf(calendar.data, plan.startDate) : [];
  const opened = entries.find(({ date }) => date === tapped) ?? entryToOpen(entries);

  return (
    <Section title={t("title")}>
      <MonthTurner
        firstDay={firstDay}
        min={plan.startDate}
        max={latest}
        onTurn={setTurnedTo}
        style={styles.turner}
      />
      <MarkedMonth
        firstDay={firstDay}
        today={today}
        entries={entries}
        selected={opened?.date}
        onSelect={setTapped}
      />
      <View style={styles.below}>
        <Loaded query={calendar} secondary height={120}>
          {() => (
            <>
              {opened ? <DayStory plan={plan} entry={opened} /> : <Text tone="quiet">{t("quietMonth")}</Text>}
              <Tally entries={entries} />
            </>
          )}
        </Loaded>
      </View>
    </Section>
  );
}

/** The key to the marks, with how often each occurs in the month. */
function Tally({ entries }: { entries: DayEntry[] }): ReactNode {
  const t = useCalendarStrings();
  return (
    <View style={styles.tally} testID="calendar-tally">
      {MARKS.map((kind) => {
        const count = entries.filter(({ mark }) => mark === kind).length;
        return (
          count > 0 && (
            <View key={kind} style={styles.key}>
              <Mark kind={kind} />
              <Text variant="caption" tone="quiet">{`${t(`mark.${kind}`)} ${count}`}</Text>
            </View>
          )
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  turner: { marginHorizontal: -space.md },
  // Holds its room while another month loads, so that the page does not jump.
  below: { minHeight: 140, gap: space.md, paddingTop: space.sm },
  tally: { flexDirection: "row", flexWrap: "wrap", columnGap: space.lg, rowGap: space.xs },
  key: { flexDirection: "row", alignItems: "center", gap: space.xs + 2 },
});
