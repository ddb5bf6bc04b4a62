import type { Plan } from "@kotsubu/core/api/plans";
import { yearOf } from "@kotsubu/core/calendar/day";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/lib/components/Button";
import { Card } from "@/lib/components/Card";
import { Text } from "@/lib/components/Text";
import { useDates } from "@/lib/i18n/dates";
import { numberText, yenText } from "@/lib/i18n/numbers";
import { usePrivateYen } from "@/lib/i18n/usePrivateYen";
import { usePreferences } from "@/lib/storage/preferences";
import { space } from "@/lib/theme";
import { useFrameStrings } from "@/lib/trade/frameStrings";
import { usePlanStrings } from "../strings";
import { HIDDEN_UNITS } from "../wording";
import type { DayEntry } from "./entries";
import { Mark } from "./Mark";
import { useCalendarStrings } from "./strings";

/** What happened on one day, or will, and why. */
export function DayStory({ plan, entry }: { plan: Plan; entry: DayEntry }): ReactNode {
  const t = useCalendarStrings();
  const planWords = usePlanStrings();
  const frameName = useFrameStrings();
  const dates = useDates();
  const amount = usePrivateYen()(entry.amountYen);
  const { amountsHidden } = usePreferences();
  const { date, mark, reason, run } = entry;
  const placed = mark === "bought" || mark === "ordered" ? run : undefined;
  const nisaYear = mark === "coming" ? entry.nisaYear : placed?.nisaYear;
  const units = amountsHidden ? HIDDEN_UNITS : numberText(run?.units ?? 0);

  const sentences = [
    mark === "bought" && t("bought", { amount, units, nav: yenText(run?.nav ?? 0) }),
    (mark === "ordered" || mark === "coming") && t(mark, { amount }),
    reason && planWords(`reason.${reason}`),
    mark === "failed" && t("notBoughtLater"),
    mark === "holiday" && plan.frequency !== "daily" && t("moves"),
    placed?.frame && placed.frame !== plan.frame && t("otherFrame", { frame: frameName(placed.frame) }),
    nisaYear && nisaYear > yearOf(date) && t("nextYear", { year: nisaYear }),
  ].filter((sentence) => typeof sentence === "string");

  return (
    <Card testID="day-story">
      <View aria-live="polite" style={styles.words}>
        <View style={styles.head}>
          <Mark kind={mark} />
          <Text variant="label" style={styles.title}>
            {`${dates.weekdayAndDay(date)} · ${t(`mark.${mark}`)}`}
          </Text>
        </View>
        {sentences.map((sentence) => (
          <Text key={sentence} tone="second">
            {sentence}
          </Text>
        ))}
      </View>
      {run?.orderId && (
        <Button
          kind="outline"
          compact
          label={t("viewOrder")}
          onPress={() => router.push(`/order/${run.orderId}`)}
          style={styles.order}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  words: { gap: space.xs },
  head: { flexDirection: "row", alignItems: "center", gap: space.sm },
  title: { flex: 1 },
  order: { alignSelf: "flex-start", marginTop: space.xs },
});
