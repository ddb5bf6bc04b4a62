import type { PlanRun } from "@kotsubu/core/api/plans";
import type { Day } from "@kotsubu/core/calendar/day";
import { viewOrderedRun } from "@kotsubu/core/orders/view";
import type { Purchase } from "@kotsubu/core/plans/progress";
import type { Db } from "../db/database";
import { runPrepared } from "../db/prepared";
import { ordersBetween } from "../orders/queries";

const NO_ORDER = { orderId: null, frame: null, nisaYear: null, units: null, nav: null };

/** The newest `limit` run records between two days. */
export async function runsBetween(
  db: Db,
  accountId: number,
  planId: string,
  { from, to }: { from?: Day; to?: Day },
  limit: number,
): Promise<PlanRun[]> {
  let missed = db
    .selectFrom("missedRuns")
    .select(["date", "outcome", "reason", "amountYen"])
    .where("accountId", "=", accountId)
    .where("planId", "=", planId);
  if (from) missed = missed.where("date", ">=", from);
  if (to) missed = missed.where("date", "<=", to);
  const [orders, misses] = await Promise.all([
    ordersBetween(db, accountId, { from, to }).where("planId", "=", planId).limit(limit).execute(),
    missed.orderBy("date", "desc").limit(limit).execute(),
  ]);
  return [...orders.map(viewOrderedRun), ...misses.map((miss) => ({ ...miss, ...NO_ORDER }))]
    .sort((first, second) => (first.date < second.date ? 1 : -1))
    .slice(0, limit);
}

export async function purchasesOf(db: Db, accountId: number, planId: string): Promise<Purchase[]> {
  const [row] = await runPrepared<{ purchases: Purchase[] | null }>(
    db,
    `select json_agg(json_build_array(pricing_date, gross_yen, units) order by pricing_date) as purchases
     from orders where account_id = $1 and plan_id = $2 and state = 'executed'`,
    [accountId, planId],
  );
  return row!.purchases ?? [];
}
