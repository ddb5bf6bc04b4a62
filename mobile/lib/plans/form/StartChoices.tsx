import { addDays } from "@kotsubu/core/calendar/day";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useService } from "@/lib/api/useService";
import { Button } from "@/lib/components/Button";
import { DayField } from "@/lib/components/DayField";
import { Text } from "@/lib/components/Text";
import { usePrivateYen } from "@/lib/i18n/usePrivateYen";
import { space } from "@/lib/theme";
import { AccountChoice } from "@/lib/trade/AccountChoice";
import { useFrameStrings } from "@/lib/trade/frameStrings";
import { usePlanFormStrings } from "./strings";
import type { PlanForm } from "./usePlanForm";

/** The account and the start date, which cannot be changed once the plan exists. */
export function StartChoices({ fields, set, preview: { data } }: PlanForm): ReactNode {
  const t = usePlanFormStrings();
  const frameName = useFrameStrings();
  const yen = usePrivateYen();
  const { today } = useService();
  const nisa = data?.nisa && data.frame !== "taxable" ? { ...data.nisa, frame: data.frame } : undefined;
  return (
    <>
      <AccountChoice value={fields.account} onChange={(account) => set({ account })} nisa={nisa} />
      {nisa && (
        <Text variant="caption" tone="quiet">
          {t("usesFrame", {
            frame: frameName(nisa.frame),
            year: nisa.year,
            remaining: yen(nisa.remainingYen),
          })}
        </Text>
      )}
      <View style={styles.start}>
        <DayField
          label={t("startDate")}
          placeholder={t("startSoon")}
          value={fields.startDate ?? undefined}
          min={addDays(today, 1)}
          onChange={(startDate) => set({ startDate })}
        />
        {fields.startDate && (
          <Button kind="quiet" compact label={t("startSooner")} onPress={() => set({ startDate: null })} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // A row brings its own space, so the page's gap would double it.
  start: { marginVertical: -space.md },
});
