import type { Plan, PlanChoices } from "@kotsubu/core/api/plans";
import type { Day } from "@kotsubu/core/calendar/day";
import { fundAmountRefusal, MIN_FUND_YEN } from "@kotsubu/core/money/amounts";
import type { TaxAccount } from "@kotsubu/core/nisa/frames";
import { bonusRefusal, goalRefusal, stepUpRefusal } from "@kotsubu/core/plans/choices";
import type { RefusalCode } from "@kotsubu/core/refusal";
import { readAmount } from "@kotsubu/core/text/amount";
import { z } from "zod";

/** What the form holds. An option that is switched off keeps its text, in case it is switched on again. */
export interface PlanFields {
  amountYen: number;
  frequency: Plan["frequency"];
  dayOfWeek: number;
  dayOfMonth: number;
  startDate: Day | null;
  account: TaxAccount;
  overflow: Plan["overflow"];
  hasGoal: boolean;
  goalName: string;
  goalTarget: string;
  hasBonus: boolean;
  bonusMonths: number[];
  bonusAmount: string;
  hasStepUp: boolean;
  stepUpAmount: string;
}

export type Choices = Required<PlanChoices>;

/** Japan's usual bonus seasons. */
const BONUS_MONTHS = [6, 12];

export function fieldsOf(plan: Partial<Plan> & Pick<Plan, "account">): PlanFields {
  return {
    amountYen: plan.amountYen ?? MIN_FUND_YEN,
    frequency: plan.frequency ?? "daily",
    dayOfWeek: plan.dayOfWeek ?? 1,
    dayOfMonth: plan.dayOfMonth ?? 1,
    startDate: null,
    account: plan.account,
    overflow: plan.overflow ?? "none",
    hasGoal: Boolean(plan.goal),
    goalName: plan.goal?.name ?? "",
    goalTarget: String(plan.goal?.targetYen ?? ""),
    hasBonus: Boolean(plan.bonus),
    bonusMonths: plan.bonus?.months ?? BONUS_MONTHS,
    bonusAmount: String(plan.bonus?.amountYen ?? ""),
    hasStepUp: Boolean(plan.stepUpYen),
    stepUpAmount: String(plan.stepUpYen || ""),
  };
}

/** Text that is no amount becomes NaN, which every rule refuses. */
function yenIn(typed: string): number {
  return readAmount(typed) ?? NaN;
}

export function choicesOf(fields: PlanFields): Choices {
  const { amountYen, frequency } = fields;
  return {
    amountYen,
    frequency,
    dayOfWeek: frequency === "weekly" ? fields.dayOfWeek : null,
    dayOfMonth: frequency === "monthly" ? fields.dayOfMonth : null,
    overflow: fields.account === "nisa" ? fields.overflow : "none",
    goal: fields.hasGoal ? { name: fields.goalName, targetYen: yenIn(fields.goalTarget) } : null,
    bonus: fields.hasBonus ? { months: fields.bonusMonths, amountYen: yenIn(fields.bonusAmount) } : null,
    stepUpYen: fields.hasStepUp ? yenIn(fields.stepUpAmount) : 0,
  };
}

/** Each field's refusal, by the rules that the server applies. */
function refusalsOf(fields: PlanFields): Partial<Record<keyof PlanFields, RefusalCode | null>> {
  const { amountYen, goal, bonus, stepUpYen } = choicesOf(fields);
  return {
    amountYen: fundAmountRefusal(amountYen),
    goalName: goal && goalRefusal({ ...goal, targetYen: MIN_FUND_YEN }),
    goalTarget: goal && fundAmountRefusal(goal.targetYen),
    bonusMonths: bonus && bonusRefusal({ ...bonus, amountYen: MIN_FUND_YEN }),
    bonusAmount: bonus && fundAmountRefusal(bonus.amountYen),
    stepUpAmount: stepUpRefusal(stepUpYen),
  };
}

export const PlanFieldsSchema = z.custom<PlanFields>().superRefine((fields, context) => {
  for (const [name, message] of Object.entries(refusalsOf(fields)))
    if (message) context.addIssue({ code: "custom", path: [name], message });
});

/** The choices to preview: without options that are half typed, or the goal's name, which moves no date. */
export function previewableChoices(fields: PlanFields): Choices {
  const choices = choicesOf(fields);
  const refused = refusalsOf(fields);
  return {
    ...choices,
    goal: choices.goal && !refused.goalTarget ? { ...choices.goal, name: "-" } : null,
    bonus: refused.bonusMonths || refused.bonusAmount ? null : choices.bonus,
    stepUpYen: refused.stepUpAmount ? 0 : choices.stepUpYen,
  };
}

/** Only what differs, so that an edit cannot undo a step-up that fell due while the form was open. */
export function changesBetween(before: Choices, after: Choices): Partial<Choices> {
  return Object.fromEntries(
    Object.entries(after).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(before[name as keyof Choices]),
    ),
  );
}
