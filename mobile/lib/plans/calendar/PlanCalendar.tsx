import { getPlanCalendar, type Plan } from "@kotsubu/core/api/plans";
import { addMonths, type Day, dayInMonth, laterOf, monthOf, yearOf } from "@kotsubu/core/calendar/day";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useApi } from "@/lib/api/hooks";
import { useService } from "@/lib/api/useService";
import type { IconName } from "@/lib/components/Icon";
import { IconButton } from "@/lib/components/IconButton";
import { Loaded } from "@/lib/components/Loaded";
import { Section } from "@/lib/components/Section";
import { Text } from "@/lib/components/Text";
import { useDates } from "@/lib/i18n/dates";
import { useCommonStrings } from "@/lib/i18n/strings";
import { space } from "@/lib/theme";
import { DayStory } from "./DayStory";
import { type DayEntry, entriesOf, entryToOpen, MARKS } from "./entries";
import { Mark } from "./Mark";
import { MarkedMonth } from "./MarkedMonth";
import { useCalendarStrings } from "./strings";

const MONTHS_AHEAD = 12;

function monthStart(day: Day): Day {
  return dayInMonth(yearOf(day), monthOf(day), 1);
}

export function PlanCalendar({ plan }: { plan: Plan }): ReactNode {
  const t = useCalendarStrings();
  const common = useCommonStrings();
  const dates = useDates();
  const { today } = useService();
  const [turnedTo, setTurnedTo] = useState<Day>();
  const [tapped, setTapped] = useState<Day>();
  const current = monthStart(laterOf(today, plan.startDate));
  const earliest = monthStart(plan.startDate);
  const latest = plan.status === "cancelled" ? current : addMonths(current, MONTHS_AHEAD);
  const firstDay = turnedTo ?? current;
  const calendar = useApi(getPlanCalendar, { params: { id: plan.id }, query: { day: firstDay } });
  const entries = calendar.data ? entriesOf(calendar.data, plan.startDate) : [];
  const opened = entries.find(({ date }) => date === tapped) ?? entryToOpen(entries);

  function turner(months: number, icon: IconName, label: string): ReactNode {
    const wanted = laterOf(addMonths(firstDay, months), earliest);
    const reached = wanted > latest ? latest : wanted;
    return (
      <IconButton
        icon={icon}
        iconSize={20}
        label={label}
        disabled={reached === firstDay}
        onPress={() => setTurnedTo(reached)}
      />
    );
  }

  return (
    <Section title={t("title")}>
      <View style={styles.turners}>
        {turner(-12, "chevrons-left", common("previousYear"))}
        {turner(-1, "chevron-left", common("previousMonth"))}
        <Text aria-live="polite" variant="label" align="center" maxScale={1.3} style={styles.monthName}>
          {dates.month(firstDay)}
        </Text>
        {turner(1, "chevron-right", common("nextMonth"))}
        {turner(12, "chevrons-right", common("nextYear"))}
      </View>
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
  turners: { flexDirection: "row", alignItems: "center", marginHorizontal: -space.md },
  monthName: { flex: 1 },
  // Holds its room while another month loads, so that the page does not jump.
  below: { minHeight: 140, gap: space.md, paddingTop: space.sm },
  tally: { flexDirection: "row", flexWrap: "wrap", columnGap: space.lg, rowGap: space.xs },
  key: { flexDirection: "row", alignItems: "center", gap: space.xs + 2 },
});
