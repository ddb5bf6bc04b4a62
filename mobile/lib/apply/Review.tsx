import { type Answers, type Step, STEPS } from "@kotsubu/core/application/answers";
import type { ReactNode } from "react";
import { Card } from "@/lib/components/Card";
import { ListRow } from "@/lib/components/ListRow";
import { Text } from "@/lib/components/Text";
import { useDates } from "@/lib/i18n/dates";
import { useApplyStrings } from "./strings";

interface ReviewProps {
  answers: Partial<Answers>;
  onCorrect: (step: Step) => void;
}

export function Review({ answers, onCorrect }: ReviewProps): ReactNode {
  const t = useApplyStrings();
  const dates = useDates();
  const shown: Record<Step, (string | undefined)[]> = {
    name: [answers.familyName, answers.givenName],
    kana: [answers.familyKana, answers.givenKana],
    birthDate: [answers.birthDate && dates.day(answers.birthDate)],
    address: [`〒${answers.postcode}`, answers.address, answers.building],
    phone: [answers.phone],
    occupation: [answers.occupation && t(answers.occupation)],
    experience: [answers.experience && t(answers.experience)],
    photo: [t("photoSaved")],
    nisa: [t(answers.wantsNisa ? "withNisa" : "withoutNisa")],
  };
  return (
    <Card rows>
      {STEPS.map((step) => (
        <ListRow
          key={step}
          title={t(`step.${step}`)}
          subtitle={<Text tone="second">{shown[step].join(" ").trim()}</Text>}
          last={step === STEPS.at(-1)}
          onPress={() => onCorrect(step)}
        />
      ))}
    </Card>
  );
}
