import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "@/lib/components/Text";
import { ValueRow } from "@/lib/components/ValueRow";
import { yenText } from "@/lib/i18n/numbers";
import { usePlanStrings } from "../strings";
import { usePlanWording } from "../wording";
import { ChoiceRows } from "./ChoiceRows";
import type { Choices } from "./fields";
import { usePlanFormStrings } from "./strings";
import type { Preview } from "./usePlanForm";

interface ReviewProps {
  fundName: string;
  choices: Choices;
  preview: Preview;
  isNew?: boolean;
}

/** The plan as it will be saved, for the confirm sheet. */
export function Review({ fundName, choices, preview, isNew }: ReviewProps): ReactNode {
  const t = usePlanFormStrings();
  const planWords = usePlanStrings();
  const { rhythm, terms, runDay } = usePlanWording();
  const [next] = preview.nextRuns;
  return (
    <>
      <View>
        <Text variant="title" maxScale={1} tabular>
          {yenText(choices.amountYen)}
        </Text>
        <Text tone="second">{`${fundName} · ${rhythm(choices)}`}</Text>
      </View>
      <View>
        {next && <ValueRow label={isNew ? t("firstRun") : planWords("nextRun")} value={runDay(next.date)} />}
        <ChoiceRows choices={choices} frame={preview.frame} yen={yenText} />
        <ValueRow label={t("purchaseFee")} value={yenText(0)} last={!next} />
        {next && <ValueRow label={t("perYear")} value={yenText(preview.yearlyYen)} strong />}
      </View>
      <Text variant="caption" tone="quiet">
        {`${t("restated", { fund: fundName, terms: terms(choices, yenText(choices.amountYen)) })}\n${
          isNew ? planWords("risk") : t("editNote")
        }`}
      </Text>
    </>
  );
}
