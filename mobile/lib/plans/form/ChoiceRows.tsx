import type { PlanChoices } from "@kotsubu/core/api/plans";
import type { Frame } from "@kotsubu/core/nisa/frames";
import type { ReactNode } from "react";
import { ValueRow } from "@/lib/components/ValueRow";
import { useDates } from "@/lib/i18n/dates";
import { useFrameStrings } from "@/lib/trade/frameStrings";
import { usePlanFormStrings } from "./strings";

interface ChoiceRowsProps {
  choices: PlanChoices;
  frame: Frame;
  /** Plain while the amounts are being chosen, and private afterwards. */
  yen: (amountYen: number) => string;
}

/** A plan's account, and a row for each option that is on. */
export function ChoiceRows({
  choices: { bonus, stepUpYen, overflow, goal },
  frame,
  yen,
}: ChoiceRowsProps): ReactNode {
  const t = usePlanFormStrings();
  const frameWords = useFrameStrings();
  const dates = useDates();
  const months = bonus?.months.map(dates.monthName).join(t("and"));
  return (
    <>
      <ValueRow label={frameWords("account")} value={frameWords(frame)} />
      {goal && <ValueRow label={t("goal")} value={yen(goal.targetYen)} note={goal.name} />}
      {bonus && (
        <ValueRow label={t("bonus")} value={t("bonusValue", { amount: yen(bonus.amountYen), months })} />
      )}
      {stepUpYen ? (
        <ValueRow label={t("stepUp")} value={t("stepUpValue", { amount: yen(stepUpYen) })} />
      ) : null}
      {overflow && overflow !== "none" && (
        <ValueRow label={t("overflow")} value={t(`overflow.${overflow}`)} />
      )}
    </>
  );
}
