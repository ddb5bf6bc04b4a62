import { emptyBook, type Book, type Fill, type Market } from "@kotsubu/core/book/book";
import type { OrderRecord } from "@kotsubu/core/book/records";
import type { Instant } from "@kotsubu/core/calendar/day";
import type { Context } from "../context";
import { arrayLiteral, arrayParameter } from "../db/batch";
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
  original: Record<KeptPart, Cells[]> & { account: Cells };
  /** An earlier request with the ID asked about or, when saving, the one to remember. */
  request: RequestRecord | null;
}

export interface Wanted {
  accountId: number;
  now: Instant;
  /** Instruments beyond those that the account has. */
  codes?: string[];
  /** An order or plan to read even if it has ended. */
  recordId?: string;
  requestId?: string;
  whole?: boolean;
  endedPlans?: boolean;
}

/** One value for the driver to parse, where columns would each cost a call. */
type Row = [
  id: number,
  userId: string | null,
  linkActive: boolean | null,
  marketVersion: number,
  whole: boolean,
  account: Cells,
  holdings: Cells[],
  years: Cells[],
  plans: Cells[],
  orders: Cells[],
  dividends: Cells[],
  request: Cells | null,
];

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

const WANTED_TYPES = ["bigint", "bigint", "uuid", "uuid", "boolean", "boolean"];

// One statement, so that all parts are of one moment. Open orders can be many, so they are read only when steps may run.
const LOAD_SQL = `
  select json_build_array(
    a.id, l.user_id, l.status = 'active', (select version from market_state), w.whole,
    ${cellsSql(ACCOUNTS, "a")},
    array(${rowsOf(KEPT.holdings, "true")}),
    array(${rowsOf(KEPT.years, "true")}),
    p.plans,
    array(${rowsOf(KEPT.orders, "w.whole and t.active", NEXT_TICK)} union all
      ${rowsOf(KEPT.orders, "want.record_id is not null and t.id = want.record_id and not (w.whole and t.active)")}),
    array(${rowsOf(KEPT.dividends, "w.whole and not t.paid")}),
    (${rowsOf(REQUESTS, "want.request_id is not null and t.id = want.request_id")})
  ) as row
  from unnest(${WANTED_TYPES.map((type, index) => arrayParameter(index + 1, type)).join()})
    with ordinality as want (id, now, record_id, request_id, whole, ended_plans, place)
  cross join lateral (select * from accounts where id = want.id offset 0) a
  left join lateral (select user_id, status from broker_links where account_id = a.id offset 0) l on true,
  lateral (select array(
    ${rowsOf(KEPT.plans, "(want.ended_plans or t.status <> 'cancelled' or t.pending_yen > 0 or t.id = want.record_id)")}
  ) as plans offset 0) p,
  lateral (select want.whole or coalesce(a.due_at <= want.now, false) or cardinality(p.plans) > 0 as whole) w
  order by want.place`;

const byId = ([first]: Cells, [second]: Cells): number => (first! < second! ? -1 : 1);

function loadedFrom({ row }: { row: Row }): LoadedBook {
  const [id, userId, linkActive, , whole, account, holdings, years, plans, orders, dividends, request] = row;
  const original = { account, holdings, years, plans, orders, dividends };
  const book = emptyBook(ACCOUNTS.recordOf(account));
  book.holdings = holdings.map(KEPT.holdings.recordOf);
  book.years = years.map(KEPT.years.recordOf);
  book.dividends = dividends.map(KEPT.dividends.recordOf);
  book.plans = plans.sort(byId).map(KEPT.plans.recordOf);
  book.orders = orders.sort(byId).map((cells) => {
    const order = KEPT.orders.recordOf(cells);
    const nextTick = cells[KEPT.orders.fields.length] as Fill | null | undefined;
    return nextTick ? Object.assign(order, { nextTick }) : order;
  });
  book.whole = whole;
  book.linkActive = linkActive ?? false;
  return { id, userId, book, original, request: request && REQUESTS.recordOf(request) };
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

/** The books in the order asked for, and a market with all that any of them needs. */
export async function loadBooks(
  context: Context,
  db: Db,
  wanted: readonly Wanted[],
): Promise<{ loaded: LoadedBook[]; market: Market }> {
  const columns = [
    wanted.map(({ accountId }) => accountId),
    wanted.map(({ now }) => now),
    wanted.map(({ recordId }) => recordId),
    wanted.map(({ requestId }) => requestId),
    wanted.map(({ whole = false }) => whole),
    wanted.map(({ endedPlans = false }) => endedPlans),
  ];
  const rows = await runPrepared<{ row: Row }>(db, LOAD_SQL, columns.map(arrayLiteral));
  // With a gap, a caller would be handed the next caller's book.
  if (rows.length !== wanted.length) throw new Error("An account is missing");
  const loaded = rows.map(loadedFrom);
  const needed = new Set(wanted.flatMap(({ codes = [] }) => codes));
  for (const { book } of loaded) {
    for (const { code, units } of book.holdings) if (units > 0) needed.add(code);
    for (const { fundCode } of book.plans) needed.add(fundCode);
    for (const { code } of book.orders) needed.add(code);
    for (const { code } of book.dividends) needed.add(code);
  }
  const [, , , marketVersion] = rows[0]?.row ?? [];
  return { loaded, market: await marketFor(context, db, needed, marketVersion) };
}
