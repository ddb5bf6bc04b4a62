import type { PlanChoices } from "../api/plans";
import { fundAmountRefusal } from "../money/amounts";
import type { RefusalCode } from "../refusal";
import { textProblem } from "../text/characters";

export const MAX_BONUS_MONTHS = 2;
export const MAX_GOAL_CHARACTERS = 30;
const MAX_STEP_UP_YEN = 1_000_000;

function isWholeBetween(value: number | null | undefined, least: number, most: number): boolean {
  return Number.isInteger(value) && value! >= least && value! <= most;
}

export function bonusRefusal(bonus: PlanChoices["bonus"]): RefusalCode | null {
  if (!bonus) return null;
  const hasMonths =
    isWholeBetween(new Set(bonus.months).size, 1, MAX_BONUS_MONTHS) &&
    bonus.months.every((month) => isWholeBetween(month, 1, 12));
  return hasMonths && !fundAmountRefusal(bonus.amountYen) ? null : "plan_bonus_invalid";
}

export function stepUpRefusal(stepUpYen = 0): RefusalCode | null {
  return isWholeBetween(stepUpYen, 0, MAX_STEP_UP_YEN) ? null : "plan_step_up_invalid";
}

export function goalRefusal(goal: PlanChoices["goal"]): RefusalCode | null {
  return goal && (textProblem(goal.name, MAX_GOAL_CHARACTERS) || fundAmountRefusal(goal.targetYen))
    ? "goal_invalid"
    : null;
}

function dayRefusal({ frequency, dayOfMonth, dayOfWeek }: PlanChoices): RefusalCode | null {
  const isValid =
    frequency === "monthly" ? isWholeBetween(dayOfMonth, 1, 31) : isWholeBetween(dayOfWeek, 1, 5);
  return frequency === "daily" || isValid ? null : "plan_day_invalid";
}

export function choicesRefusal(choices: PlanChoices): RefusalCode | null {
  return (
    fundAmountRefusal(choices.amountYen) ??
    dayRefusal(choices) ??
    bonusRefusal(choices.bonus) ??
    stepUpRefusal(choices.stepUpYen) ??
    goalRefusal(choices.goal)
  );
}
