import { emptyBook, type Book, type Fill, type Market } from "@kotsubu/core/book/book";
import type { AccountRecord, OrderRecord } from "@kotsubu/core/book/records";
import type { Instant } from "@kotsubu/core/calendar/day";
import type { Context } from "../context";
import type { Db } from "../db/database";
import { runPrepared } from "../db/prepared";
import { newRecordId } from "./ids";
import { ACCOUNTS, KEPT, type Layout } from "./layouts";
import type { RequestRecord } from "./tables";

type Kept = Pick<Book, keyof typeof KEPT>;

export interface LoadedBook {
  id: number;
  userId: string | null;
  book: Book;
  /** The rows as they were read, to tell what has changed. */
  original: Kept;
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
  account: AccountRecord;
  kept: { [Part in keyof Kept]: Kept[Part] | null };
  request: RequestRecord | null;
}

type OrderWithTick = OrderRecord & { nextTick?: Fill | null };

const columnsOf = ({ fields }: Layout): string =>
  fields.map(({ name, column }) => `t.${column} as "${name}"`).join();

function rowsOf(layout: Layout, where: string, more = ""): string {
  return `select ${columnsOf(layout)}${more} from ${layout.table} t where t.account_id = a.id and ${where}`;
}

const listOf = (rows: string): string => `(select json_agg(r) from (${rows}) r)`;

const NEXT_TICK = `, case when t.state = 'open' and t.amount_yen is null then (
  select json_build_object('price', k.price, 'at', k.at) from ticks k
  where k.code = t.code and k.at >= t.accepted_at and k.id > coalesce(t.after_tick_id, 0) order by k.at, k.id limit 1
) end as "nextTick"`;

// One statement, so that all parts are of one moment. Open orders can be many, so they are read only when steps may run.
const LOAD_SQL = `
  select a.id, l.user_id, l.status = 'active' as link_active, w.whole,
    (select version from market_state) as market_version,
    (select row_to_json(r) from (select ${columnsOf(ACCOUNTS).replaceAll("t.", "a.")}) r) as account,
    json_build_object(
      'holdings', ${listOf(rowsOf(KEPT.holdings, "true"))},
      'years', ${listOf(rowsOf(KEPT.years, "true"))},
      'plans', p.plans,
      'orders', ${listOf(`${rowsOf(KEPT.orders, "w.whole and t.active", NEXT_TICK)} union all
        ${rowsOf(KEPT.orders, "$3::uuid is not null and t.id = $3 and not (w.whole and t.active)", NEXT_TICK)} order by id`)},
      'dividends', ${listOf(rowsOf(KEPT.dividends, "w.whole and not t.paid"))}
    ) as kept,
    (select row_to_json(r) from (
      select id, fingerprint, reply from requests t where $4::uuid is not null and t.account_id = a.id and t.id = $4
    ) r) as request
  from accounts a
  left join lateral (select user_id, status from broker_links where account_id = a.id offset 0) l on true,
  lateral (select json_agg(r) as plans from (
    ${rowsOf(KEPT.plans, "($6 or t.status <> 'cancelled' or t.pending_yen > 0 or t.id = $3::uuid)")} order by id
  ) r) p,
  lateral (select $5 or coalesce(a.due_at <= $2, false) or p.plans is not null as whole) w`;

const LOAD_ONE_SQL = `${LOAD_SQL} where a.id = $1`;
const LOAD_MANY_SQL = `${LOAD_SQL} where a.id = any($1)`;

function copies<Record extends object>(records: Record[]): Record[] {
  return records.map((record) => ({ ...record }));
}

function loadedFrom({ id, userId, linkActive, whole, account, kept, request }: Row): LoadedBook {
  const original = {
    holdings: kept.holdings ?? [],
    years: kept.years ?? [],
    plans: kept.plans ?? [],
    orders: kept.orders ?? [],
    dividends: kept.dividends ?? [],
  };
  const book = emptyBook(account);
  book.holdings = copies(original.holdings);
  book.years = copies(original.years);
  book.plans = copies(original.plans);
  book.orders = copies(original.orders);
  book.dividends = copies(original.dividends);
  book.whole = whole;
  book.linkActive = linkActive ?? false;
  return { id, userId, book, original, request };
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
