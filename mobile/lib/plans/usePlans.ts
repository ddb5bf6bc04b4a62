import { listPlans, type Plan } from "@kotsubu/core/api/plans";
import { type PagedQuery, usePagedApi } from "@/lib/api/hooks";
import { useSession } from "@/lib/session/useSession";

const PAGE_SIZE = 200;

/** The member's plans, or those in one fund. Idle for anyone without an account. */
export function usePlans(fundCode?: string): PagedQuery<Plan> {
  return usePagedApi(listPlans, { query: { limit: PAGE_SIZE, fundCode } }, { enabled: useSession().holder });
}

export function isRunning(plan: Plan): boolean {
  return plan.status !== "cancelled";
}

export function hasFailed(plan: Plan): boolean {
  return plan.status === "active" && plan.warning !== null;
}
