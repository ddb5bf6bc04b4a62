import {
  type Answers,
  EXPERIENCES,
  OCCUPATIONS,
  type Step,
  STEP_FIELDS,
} from "@kotsubu/core/application/answers";
import { readKana } from "@kotsubu/core/application/contact";
import { yearOf } from "@kotsubu/core/calendar/day";
import { firstNisaYear } from "@kotsubu/core/nisa/limits";
import { readDate } from "@kotsubu/core/text/date";
import type { ComponentProps, ReactNode } from "react";
import { type Control, useController, useWatch } from "react-hook-form";
import { useService } from "@/lib/api/useService";
import { Banner } from "@/lib/components/Banner";
import { Choices } from "@/lib/components/Choices";
import { FormField } from "@/lib/components/FormField";
import { Text } from "@/lib/components/Text";
import type { TextFieldProps } from "@/lib/components/TextField";
import { useDates } from "@/lib/i18n/dates";
import { useErrorText } from "@/lib/i18n/useErrorText";
import { useApplyStrings } from "./strings";
import type { DraftForm } from "./useDraftForm";

const INPUTS = {
  familyName: { autoComplete: "family-name" },
  givenName: { autoComplete: "given-name" },
  familyKana: { placeholder: "ヤマダ" },
  givenKana: { placeholder: "ハナコ" },
  birthDate: { inputMode: "numeric" },
  postcode: { inputMode: "numeric", autoComplete: "postal-code", placeholder: "100-0001" },
  address: { autoComplete: "street-address" },
  building: { autoComplete: "address-line2" },
  phone: { inputMode: "tel", autoComplete: "tel", placeholder: "090-1234-5678" },
} satisfies Record<string, Partial<TextFieldProps>>;

interface StepFieldsProps {
  step: Exclude<Step, "photo">;
  form: DraftForm;
  onDone: () => void;
}

export function StepFields({ step, form: { control, setFocus }, onDone }: StepFieldsProps): ReactNode {
  const t = useApplyStrings();
  const dates = useDates();
  const { today, practice } = useService();
  const typed = useWatch({ control });
  const birthDate = readDate(typed.birthDate ?? "");

  if (step === "occupation" || step === "experience") {
    const values = step === "occupation" ? OCCUPATIONS : EXPERIENCES;
    const options = values.map((value) => ({ value, label: t(value) }));
    return <ChoiceField control={control} name={step} label={t(`step.${step}`)} options={options} />;
  }
  if (step === "nisa") {
    const year = birthDate ? firstNisaYear(birthDate) : 0;
    const options = [
      { value: true, label: t("withNisa"), hint: t("withNisaHint") },
      { value: false, label: t("withoutNisa") },
    ];
    return (
      <>
        <ChoiceField control={control} name="wantsNisa" label={t("step.nisa")} options={options} />
        {year > yearOf(today) && <Banner text={t("nisaLater", { year })} />}
      </>
    );
  }
  const fields: readonly (keyof typeof INPUTS)[] = STEP_FIELDS[step];
  // Shows how what was typed will be read.
  const hints: Partial<Record<keyof Answers, string | null>> = {
    familyKana: readKana(typed.familyKana ?? ""),
    givenKana: readKana(typed.givenKana ?? ""),
    birthDate: birthDate ? dates.day(birthDate) : t("birthDateHint"),
  };
  return (
    <>
      {fields.map((name, index) => (
        <FormField
          key={name}
          {...INPUTS[name]}
          control={control}
          name={name}
          label={t(name)}
          hint={hints[name] ?? undefined}
          autoFocus={index === 0}
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => (index === fields.length - 1 ? onDone() : setFocus(fields[index + 1]!))}
        />
      ))}
      {step === "name" && practice && <Banner text={t("practiceDetails")} />}
    </>
  );
}

interface ChoiceFieldProps extends Pick<
  ComponentProps<typeof Choices<string | boolean>>,
  "label" | "options"
> {
  control: Control<Answers>;
  name: keyof Answers;
}

function ChoiceField({ control, name, ...choices }: ChoiceFieldProps): ReactNode {
  const errorText = useErrorText();
  const { field, fieldState } = useController({ control, name });
  return (
    <>
      {fieldState.error && (
        <Text role="alert" variant="caption" tone="danger">
          {errorText(fieldState.error.message)}
        </Text>
      )}
      <Choices {...choices} value={field.value} onChange={field.onChange} />
    </>
  );
}
