import { DAY_MS } from "@kotsubu/core/calendar/day";
import { sumOf } from "@kotsubu/core/money/exact";
import type { Context } from "../context";
import { runPrepared } from "../db/prepared";

export type Counted = "plans" | "bought" | "starred";
export type Counts = Record<Counted, Map<string, number>>;

const BUYING_WINDOW_MS = 30 * DAY_MS;
/** Up to this many rows are counted afresh for each list. */
const CHEAP_ROW_COUNT = 2_000;
/** Beyond that a count is reused, for longer the more it costs: 200 seconds with a million plans. */
const ROWS_PER_MS_KEPT = 5;

const COUNTS_SQL = `
  select 'plans' as counted, fund_code as code, count(*) from plans where status = 'active' group by 2
  union all
  select 'bought', code, count(distinct account_id) from orders
  where origin = 'order' and side = 'buy' and created_at >= $1 and state in ('open', 'executed') group by 2
  union all
  select 'starred', code, count(*) from favourites group by 2`;

/** How many plans, recent buyers and stars each instrument has. */
export class Popularity {
  private kept?: { counts: Counts; until: number };

  constructor(private readonly context: Context) {}

  async counts(): Promise<Counts> {
    const { kept } = this;
    if (!kept) return this.count();
    if (Date.now() >= kept.until) {
      kept.until = Infinity;
      this.count().catch((error) => {
        this.kept = undefined;
        this.context.log.error(error, "The rankings were not counted");
      });
    }
    return kept.counts;
  }

  private async count(): Promise<Counts> {
    const { db, clock } = this.context;
    const rows = await runPrepared<{ counted: Counted; code: string; count: number }>(db, COUNTS_SQL, [
      clock.now() - BUYING_WINDOW_MS,
    ]);
    const counts: Counts = { plans: new Map(), bought: new Map(), starred: new Map() };
    for (const { counted, code, count } of rows) counts[counted].set(code, count);
    const rowCount = sumOf(rows, ({ count }) => count);
    this.kept =
      rowCount > CHEAP_ROW_COUNT ? { counts, until: Date.now() + rowCount / ROWS_PER_MS_KEPT } : undefined;
    return counts;
  }
}
