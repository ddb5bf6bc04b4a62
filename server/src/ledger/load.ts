import { emptyBook, type Book, type Fill, type Market } from "@kotsubu/core/book/book";
import type { OrderRecord } from "@kotsubu/core/book/records";
import type { Instant } from "@kotsubu/core/calendar/day";
import type { Context } from "../context";
import type { Db } from "../db/database";
import { runPrepared } from "../db/prepared";
import { newRecordId } from "./ids";
import type { Cells, Layout } from "./layout";
import { ACCOUNTS, KEPT, REQUESTS } from "./layouts";
import type { RequestRecord } from "./tables";

export type KeptPart = keyof typeof KEPT;

export interface LoadedBook {
  id: number;
  userId: string | null;
  book: Book;
  /** The rows as they were read, to tell what has changed. */
  original: Record<KeptPart, Cells[]>;
  /** An earlier request with the ID asked about or, when saving, the one to remember. */
  request: RequestRecord | null;
}

export interface Wanted {
  /** Instruments beyond those that the account has. */
  codes?: string[];
  /** An order or plan to read even if it has ended. */
  recordId?: string;
  requestId?: string;
  whole?: boolean;
  endedPlans?: boolean;
}

interface Row {
  id: number;
  userId: string | null;
  linkActive: boolean | null;
  marketVersion: number;
  whole: boolean;
  account: Cells;
  kept: Record<KeptPart, Cells[]>;
  request: Cells | null;
}

type OrderWithTick = OrderRecord & { nextTick?: Fill | null };

function cellsSql({ fields }: Layout, alias = "t", more = ""): string {
  return `json_build_array(${fields.map(({ column }) => `${alias}.${column}`).join()}${more})`;
}

function rowsOf(layout: Layout, where: string, more = ""): string {
  return `select ${cellsSql(layout, "t", more)} from ${layout.table} t where t.account_id = a.id and ${where}`;
}

const NEXT_TICK = `, case when t.state = 'open' and t.amount_yen is null then (
  select json_build_object('price', k.price, 'at', k.at) from ticks k
  where k.code = t.code and k.at >= t.accepted_at and k.id > coalesce(t.after_tick_id, 0) order by k.at, k.id limit 1
) end`;

// One statement, so that all parts are of one moment. Open orders can be many, so they are read only when steps may run.
const LOAD_SQL = `
  select a.id, l.user_id, l.status = 'active' as link_active, w.whole,
    (select version from market_state) as market_version,
    ${cellsSql(ACCOUNTS, "a")} as account,
    json_build_object(
      'holdings', array(${rowsOf(KEPT.holdings, "true")}),
      'years', array(${rowsOf(KEPT.years, "true")}),
      'plans', p.plans,
      'orders', array(${rowsOf(KEPT.orders, "w.whole and t.active", NEXT_TICK)} union all
        ${rowsOf(KEPT.orders, "$3::uuid is not null and t.id = $3 and not (w.whole and t.active)")}),
      'dividends', array(${rowsOf(KEPT.dividends, "w.whole and not t.paid")})
    ) as kept,
    (${rowsOf(REQUESTS, "$4::uuid is not null and t.id = $4")}) as request
  from accounts a
  left join lateral (select user_id, status from broker_links where account_id = a.id offset 0) l on true,
  lateral (select array(
    ${rowsOf(KEPT.plans, "($6 or t.status <> 'cancelled' or t.pending_yen > 0 or t.id = $3::uuid)")}
  ) as plans offset 0) p,
  lateral (select $5 or coalesce(a.due_at <= $2, false) or cardinality(p.plans) > 0 as whole) w`;

const LOAD_ONE_SQL = `${LOAD_SQL} where a.id = $1`;
const LOAD_MANY_SQL = `${LOAD_SQL} where a.id = any($1)`;

const byId = ([first]: Cells, [second]: Cells): number => (first! < second! ? -1 : 1);

function loadedFrom({ id, userId, linkActive, whole, account, kept, request }: Row): LoadedBook {
  const book = emptyBook(ACCOUNTS.recordOf(account));
  book.holdings = kept.holdings.map(KEPT.holdings.recordOf);
  book.years = kept.years.map(KEPT.years.recordOf);
  book.dividends = kept.dividends.map(KEPT.dividends.recordOf);
  book.plans = kept.plans.sort(byId).map(KEPT.plans.recordOf);
  book.orders = kept.orders.sort(byId).map((cells) => {
    const order = KEPT.orders.recordOf(cells);
    const nextTick = cells[KEPT.orders.fields.length] as Fill | null | undefined;
    return nextTick ? Object.assign(order, { nextTick }) : order;
  });
  book.whole = whole;
  book.linkActive = linkActive ?? false;
  return { id, userId, book, original: kept, request: request && REQUESTS.recordOf(request) };
}

export async function marketFor(
  context: Context,
  db: Db,
  codes: Iterable<string>,
  version?: number,
): Promise<Market> {
  const listings = await context.market.listings(db, codes, version);
  const { calendar } = context.market;
  const { dealing } = context;
  return {
    calendar,
    listings,
    fees: dealing.fees,
    fillOf: (order: OrderWithTick, listing) =>
      dealing.fillOf(order, listing, calendar, order.nextTick ?? null),
    newId: newRecordId,
  };
}

export async function loadBooks(
  context: Context,
  db: Db,
  accountIds: number[],
  now: Instant,
  { codes = [], recordId, requestId, whole = false, endedPlans = false }: Wanted = {},
): Promise<{ loaded: LoadedBook[]; market: Market }> {
  const [text, ids] = accountIds.length === 1 ? [LOAD_ONE_SQL, accountIds[0]] : [LOAD_MANY_SQL, accountIds];
  const rows = await runPrepared<Row>(db, text, [ids, now, recordId, requestId, whole, endedPlans]);
  const loaded = rows.map(loadedFrom);
  const needed = new Set(codes);
  for (const { book } of loaded) {
    for (const { code, units } of book.holdings) if (units > 0) needed.add(code);
    for (const { fundCode } of book.plans) needed.add(fundCode);
    for (const { code } of book.orders) needed.add(code);
    for (const { code } of book.dividends) needed.add(code);
  }
  return { loaded, market: await marketFor(context, db, needed, rows[0]?.marketVersion) };
}
