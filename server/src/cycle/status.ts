import { dayOf, addDays } from "@kotsubu/core/calendar/day";
import { navKnownAt } from "@kotsubu/core/calendar/hours";
import { sql } from "kysely";
import type { Context } from "../context";

export interface CycleStatus {
  /** How long the most overdue account has waited for the cycle. */
  lagMs: number;
  ordersWaitingForNav: number;
}

export async function cycleStatus({ db, clock }: Context): Promise<CycleStatus> {
  const now = clock.now();
  const today = dayOf(now);
  const lastNavDay = now >= navKnownAt(today) ? today : addDays(today, -1);
  const { rows } = await sql<CycleStatus>`
    select greatest(0, ${now}::bigint - (select min(due_at) from accounts)) as lag_ms, (
      select count(*) from accounts a
      join orders o on o.account_id = a.id and o.active
      join instruments i on i.code = o.code
      where a.waiting_for is not null and o.state = 'open' and i.class = 'fund' and o.pricing_date <= ${lastNavDay}
    ) as orders_waiting_for_nav`.execute(db);
  return rows[0]!;
}
