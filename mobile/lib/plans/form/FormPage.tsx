import { fundAmountRefusal } from "@kotsubu/core/money/amounts";
import { type ReactNode, useState } from "react";
import { useFormState } from "react-hook-form";
import { Keyboard, StyleSheet, View } from "react-native";
import { Button } from "@/lib/components/Button";
import { Icon } from "@/lib/components/Icon";
import { ListRow } from "@/lib/components/ListRow";
import { Loaded } from "@/lib/components/Loaded";
import { Screen } from "@/lib/components/Screen";
import { Text } from "@/lib/components/Text";
import { useErrorText } from "@/lib/i18n/useErrorText";
import { space } from "@/lib/theme";
import { AmountChooser } from "./AmountChooser";
import { Cautions } from "./Cautions";
import { Extras } from "./Extras";
import { Forecast } from "./Forecast";
import { ScheduleChooser } from "./ScheduleChooser";
import { usePlanFormStrings } from "./strings";
import type { PlanForm } from "./usePlanForm";

interface FormPageProps {
  planForm: PlanForm;
  title: string;
  /** Names the fund, over the amount. */
  fund: ReactNode;
  review: { label: string; disabled?: boolean; onValid: () => void };
  /** Goes under the forecast. */
  children?: ReactNode;
}

/** The page on which a plan is set up or edited. */
export function FormPage({ planForm, title, fund, review, children }: FormPageProps): ReactNode {
  const t = usePlanFormStrings();
  const errorText = useErrorText();
  const { form, fields, preview } = planForm;
  const { errors, isSubmitted } = useFormState({ control: form.control });
  const [expanded, setExpanded] = useState(fields.hasGoal || fields.hasBonus || fields.hasStepUp);
  const amountRefusal = fundAmountRefusal(fields.amountYen);
  const refusal = amountRefusal ?? preview.data?.refusal;

  const submit = form.handleSubmit(
    () => {
      Keyboard.dismiss();
      review.onValid();
    },
    () => setExpanded(true),
  );

  return (
    <Screen
      title={title}
      contentStyle={styles.page}
      footer={
        <>
          {isSubmitted && !refusal && Object.keys(errors).length > 0 && (
            <Text role="alert" variant="caption" tone="danger" align="center">
              {t("checkOptions")}
            </Text>
          )}
          <Button
            label={review.label}
            needsServer
            disabled={review.disabled || !preview.data}
            disabledReason={refusal ? errorText(refusal) : undefined}
            onPress={submit}
          />
        </>
      }
    >
      {fund}
      <AmountChooser {...planForm} />
      <ScheduleChooser {...planForm} />
      {!amountRefusal && (
        <>
          <Loaded query={preview} secondary height={180}>
            {(loaded) => <Forecast preview={loaded} />}
          </Loaded>
          <Cautions planForm={planForm} />
        </>
      )}
      {children}
      <View>
        <ListRow
          icon="sliders"
          title={t("more")}
          subtitle={t("moreText")}
          aria-expanded={expanded}
          end={<Icon name={expanded ? "chevron-up" : "chevron-down"} size={18} tone="quiet" />}
          last={!expanded}
          onPress={() => setExpanded(!expanded)}
        />
        {expanded && <Extras {...planForm} />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { gap: space.md },
});
