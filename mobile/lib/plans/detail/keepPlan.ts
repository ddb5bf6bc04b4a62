import { getPlan, type Plan } from "@kotsubu/core/api/plans";
import { queryClient, queryKeyOf } from "@/lib/api/cache";

/** Shows a write's reply at once, without waiting for the reload that follows it. */
export function keepPlan(plan: Plan): void {
  queryClient.setQueryData(queryKeyOf(getPlan, { params: { id: plan.id } }), plan);
}
