import type { Plan } from "@kotsubu/core/api/plans";
import { sumOf } from "@kotsubu/core/money/exact";
import type { ReactNode } from "react";
import { Text } from "@/lib/components/Text";
import { usePlanStrings } from "./strings";

/** A plan's figures follow only its own purchases. This says so wherever they would differ from Assets. */
export function FiguresNote({ plans }: { plans: Plan[] }): ReactNode {
  const t = usePlanStrings();
  const notes = [
    hasSoldUnits(plans) && t("salesLeftOut"),
    plans.some((plan) => plan.leavesOutDistributions) && t("distributionsLeftOut"),
  ].filter(Boolean);
  if (notes.length === 0) return null;
  return (
    <Text variant="caption" tone="quiet" testID="figures-note">
      {notes.join("\n")}
    </Text>
  );
}

function hasSoldUnits(plans: Plan[]): boolean {
  return plans.some(
    ({ fundCode, heldUnits }) =>
      heldUnits < sumOf(plans, (plan) => (plan.fundCode === fundCode ? plan.units : 0)),
  );
}
