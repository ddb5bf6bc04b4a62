import { sql } from "kysely";
import type { Db } from "../db/database";

const MAX_PROBLEMS_PER_CHECK = 20;

const net = (pocket: string, column = "yen"): string =>
  `case when target = '${pocket}' then ${column} when source = '${pocket}' then -${column} else 0 end`;
const nisa = (frame: string, kinds: string): string =>
  `case when frame = '${frame}' and kind in (${kinds}) then yen else 0 end`;

interface Check {
  what: string;
  key: string[];
  figures: string[];
  stored: string;
  /** Each gives the key and then the figures; together they must add up to what is stored. */
  sources: string[];
}

const CHECKS: Check[] = [
  {
    what: "balance",
    key: ["account_id"],
    figures: ["cash_yen", "incoming_yen", "paid_in_yen", "held_yen"],
    stored: "(select id as account_id, * from accounts) stored",
    sources: [
      `select account_id, ${net("cash")}, ${net("incoming")}, -${net("bank")}, 0 from ledger`,
      `select account_id, 0, 0, 0, gross_yen + commission_yen from orders where state = 'open' and side = 'buy'`,
    ],
  },
  {
    what: "holding",
    key: ["account_id", "code", "frame"],
    figures: ["units", "cost_yen", "reserved_units"],
    stored: "holdings",
    sources: [
      `select account_id, code, frame, ${net("holding", "coalesce(units, 0)")}, ${net("holding")}, 0 from ledger
       where 'holding' in (source, target)`,
      `select account_id, code, frame, 0, 0, units from orders where state = 'open' and side = 'sell'`,
    ],
  },
  {
    what: "allowance and tax",
    key: ["account_id", "year"],
    figures: [
      "tsumitate_yen",
      "growth_yen",
      "tsumitate_freed_yen",
      "growth_freed_yen",
      "tax_yen",
      "gain_yen",
    ],
    stored: "account_years",
    sources: [
      `select account_id, year, ${nisa("tsumitate", "'buy', 'allowance'")}, ${nisa("growth", "'buy', 'allowance'")},
         ${nisa("tsumitate", "'sell', 'principal'")}, ${nisa("growth", "'sell', 'principal'")},
         case when kind = 'gain_tax' then ${net("tax")} else 0 end, 0
       from ledger where year is not null`,
      `select account_id, extract(year from settlement_date)::integer, case when frame = 'tsumitate' then gross_yen else 0 end,
         case when frame = 'growth' then gross_yen else 0 end, 0, 0, 0, 0
       from orders where state = 'open' and side = 'buy'`,
      `select account_id, extract(year from settlement_date)::integer, 0, 0, 0, 0, 0, gain_yen
       from orders where state = 'executed' and side = 'sell' and frame = 'taxable'`,
    ],
  },
  {
    what: "order",
    key: ["account_id", "id"],
    figures: ["units", "cash_yen"],
    stored: `(select account_id, id, units,
        case when side = 'buy' then -gross_yen - commission_yen else gross_yen - commission_yen - tax_yen end as cash_yen
      from orders where state = 'executed') stored`,
    sources: [
      `select account_id, cause_id, coalesce(units, 0), ${net("cash")} + ${net("incoming")} from ledger
       where kind in ('buy', 'sell', 'gain', 'commission', 'gain_tax')`,
    ],
  },
  {
    what: "plan",
    key: ["account_id", "id"],
    figures: ["run_count", "total_invested_yen", "units", "pending_yen"],
    stored: "plans",
    sources: [
      `select account_id, plan_id, 1, gross_yen, units, 0 from orders where plan_id is not null and state = 'executed'`,
      `select account_id, plan_id, 0, 0, 0, gross_yen from orders where plan_id is not null and state = 'open'`,
    ],
  },
];

const DOUBLED_RUNS_SQL = `
  select account_id, plan_id, date, count(*) as records from (
    select account_id, plan_id, (to_timestamp(created_at / 1000 + 9 * 3600) at time zone 'UTC')::date as date
    from orders where plan_id is not null
    union all select account_id, plan_id, date from missed_runs
  ) runs group by 1, 2, 3 having count(*) > 1 limit ${MAX_PROBLEMS_PER_CHECK}`;

function differencesSql({ key, figures, stored, sources }: Check): string {
  return `
    select ${key.join()}, ${figures.map((figure) => `-sum(${figure}) as ${figure}`).join()}
    from (select ${key.join()}, ${figures.map((figure) => `-${figure} as ${figure}`).join()} from ${stored}
      union all ${sources.join(" union all ")}) parts
    group by ${key.join()} having ${figures.map((figure) => `sum(${figure}) <> 0`).join(" or ")}
    limit ${MAX_PROBLEMS_PER_CHECK}`;
}

/** Adds the ledger and the open orders up again. Each check is one statement, so it can run beside live traffic. */
export async function verifyLedger(db: Db): Promise<{ accountCount: number; problems: string[] }> {
  const problems: string[] = [];
  const checks = [
    ...CHECKS.map((check) => [`Stored ${check.what} less the ledger's`, differencesSql(check)] as const),
    ["A plan ran twice on one day", DOUBLED_RUNS_SQL] as const,
  ];
  for (const [title, text] of checks) {
    const { rows } = await sql.raw(text).execute(db);
    problems.push(...rows.map((row) => `${title}: ${JSON.stringify(row)}`));
  }
  const { count } = await db
    .selectFrom("accounts")
    .select(db.fn.countAll<number>().as("count"))
    .executeTakeFirstOrThrow();
  return { accountCount: count, problems };
}
