import type { Plan } from "@kotsubu/core/api/plans";
import type { ReactNode } from "react";
import { useFormState } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { Chip } from "@/lib/components/Chip";
import { Choices } from "@/lib/components/Choices";
import { FormField } from "@/lib/components/FormField";
import { SwitchRow } from "@/lib/components/SwitchRow";
import { Text } from "@/lib/components/Text";
import { useDates } from "@/lib/i18n/dates";
import { useErrorText } from "@/lib/i18n/useErrorText";
import { space, usePalette } from "@/lib/theme";
import { usePlanFormStrings } from "./strings";
import type { PlanForm } from "./usePlanForm";

const MONTHS = Array.from({ length: 12 }, (_, index) => index + 1);

/** The options that a beginner need not see. */
export function Extras({ form: { control }, fields, set, preview }: PlanForm): ReactNode {
  const t = usePlanFormStrings();
  const dates = useDates();
  const errorText = useErrorText();
  const monthsError = useFormState({ control }).errors.bonusMonths?.message;
  const reachedOn = preview.data?.goalReachedOn;
  const overflows: Plan["overflow"][] =
    preview.data?.frame === "growth" ? ["none", "taxable"] : ["none", "growth", "taxable"];

  function toggleMonth(month: number): void {
    set({ bonusMonths: MONTHS.filter((each) => fields.bonusMonths.includes(each) !== (each === month)) });
  }

  return (
    <View>
      <Option
        title={t("goal")}
        subtitle={t("goalText")}
        value={fields.hasGoal}
        onChange={(hasGoal) => set({ hasGoal })}
      >
        <FormField
          control={control}
          name="goalName"
          label={t("goalName")}
          placeholder={t("goalNameExample")}
        />
        <FormField
          control={control}
          name="goalTarget"
          label={t("goalTarget")}
          inputMode="numeric"
          hint={reachedOn ? t("goalOn", { day: dates.day(reachedOn) }) : undefined}
        />
      </Option>
      <Option
        title={t("bonus")}
        subtitle={t("bonusText")}
        value={fields.hasBonus}
        onChange={(hasBonus) => set({ hasBonus })}
      >
        <View role="group" aria-label={t("bonus")} style={styles.months}>
          {MONTHS.map((month) => (
            <Chip
              key={month}
              label={dates.monthName(month)}
              selected={fields.bonusMonths.includes(month)}
              onPress={() => toggleMonth(month)}
              style={styles.month}
            />
          ))}
        </View>
        {monthsError ? (
          <Text role="alert" variant="caption" tone="danger">
            {errorText(monthsError)}
          </Text>
        ) : null}
        <FormField control={control} name="bonusAmount" label={t("bonusAmount")} inputMode="numeric" />
      </Option>
      <Option
        title={t("stepUp")}
        subtitle={t("stepUpText")}
        value={fields.hasStepUp}
        onChange={(hasStepUp) => set({ hasStepUp })}
      >
        <FormField control={control} name="stepUpAmount" label={t("stepUpAmount")} inputMode="numeric" />
      </Option>
      {fields.account === "nisa" && (
        <>
          <Text variant="label" style={styles.overflow}>
            {t("overflow")}
          </Text>
          <Choices
            label={t("overflow")}
            options={overflows.map((value) => ({
              value,
              label: t(`overflow.${value}`),
              hint: t(`overflowText.${value}`),
            }))}
            value={fields.overflow}
            onChange={(overflow) => set({ overflow })}
          />
        </>
      )}
    </View>
  );
}

interface OptionProps {
  title: string;
  subtitle: string;
  value: boolean;
  onChange: (value: boolean) => void;
  children: ReactNode;
}

function Option({ children, ...row }: OptionProps): ReactNode {
  return (
    <View style={[styles.option, { borderColor: usePalette().hairline }]}>
      <SwitchRow {...row} last />
      {row.value && <View style={styles.fields}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  option: { borderBottomWidth: 1 },
  fields: { gap: space.md, paddingBottom: space.lg },
  months: { flexDirection: "row", flexWrap: "wrap", marginHorizontal: -3 },
  month: { minWidth: "25%", paddingHorizontal: 3 },
  overflow: { paddingTop: space.lg, paddingBottom: space.md },
});
