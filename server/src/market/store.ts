import { Calendar } from "@kotsubu/core/calendar/business";
import { dayOf, type Day } from "@kotsubu/core/calendar/day";
import type { Listing } from "@kotsubu/core/market/listing";
import { Refusal } from "@kotsubu/core/refusal";
import { LRUCache } from "lru-cache";
import type { Db } from "../db/database";
import { runPrepared } from "../db/prepared";
import type { InstrumentRow } from "./tables";

export type History = Pick<Listing, "days" | "closes" | "actions"> & { code: string; historyVersion: number };

const MAX_CACHED_CLOSES = 2_000_000;

const HISTORY_SQL = `
  select i.code, i.history_version, coalesce(p.days, '[]') as days, coalesce(p.closes, '[]') as closes,
    (select coalesce(json_agg(action order by day, kind), '[]') from corporate_actions a where a.code = i.code) as actions
  from instruments i, lateral (
    select json_agg(day order by day) as days, json_agg(price order by day) as closes
    from daily_prices p where p.code = i.code
  ) p
  where i.code = any($1)`;

export function readHistories(db: Db, codes: string[]): Promise<History[]> {
  return runPrepared<History>(db, HISTORY_SQL, [codes]);
}

/** This server's copy of the market. Every write to the market raises its version, so a copy is never used stale. */
export class MarketStore {
  calendar = new Calendar();
  readonly instruments = new Map<string, InstrumentRow>();
  private version = -1;
  private closures: Day[] = [];
  private readonly histories = new LRUCache<string, History>({
    maxSize: MAX_CACHED_CLOSES,
    sizeCalculation: (history) => history.days.length + 1,
  });

  /** Brings `instruments` and `calendar` up to date. A caller that has just read the version saves a query. */
  async refresh(db: Db, knownVersion?: number): Promise<void> {
    if (knownVersion !== undefined && knownVersion <= this.version) return;
    const [state] = await runPrepared<{ version: number; closures: Day[] }>(
      db,
      "select version, closures from market_state",
      [],
    );
    if (state!.version <= this.version) return;
    const changed = await db
      .selectFrom("instruments")
      .selectAll()
      .where("version", ">", this.version)
      .execute();
    if (state!.version <= this.version) return;
    for (const row of changed) {
      if (row.version > (this.instruments.get(row.code)?.version ?? -1)) this.instruments.set(row.code, row);
    }
    if (String(state!.closures) !== String(this.closures)) this.calendar = new Calendar(state!.closures);
    this.closures = state!.closures;
    this.version = state!.version;
  }

  /** Codes that do not exist are left out. */
  async listings(
    db: Db,
    codes: Iterable<string>,
    knownVersion?: number,
  ): Promise<Map<string, Listing<InstrumentRow>>> {
    await this.refresh(db, knownVersion);
    const listings = new Map<string, Listing<InstrumentRow>>();
    const missing: string[] = [];
    for (const code of new Set(codes)) {
      const terms = this.instruments.get(code);
      if (!terms) continue;
      const history = this.histories.get(code);
      if (history && history.historyVersion >= terms.historyVersion)
        listings.set(code, listingFrom(terms, history));
      else missing.push(code);
    }
    if (missing.length === 0) return listings;
    for (const history of await readHistories(db, missing)) {
      this.histories.set(history.code, history);
      listings.set(history.code, listingFrom(this.instruments.get(history.code)!, history));
    }
    return listings;
  }

  async listing(db: Db, code: string): Promise<Listing<InstrumentRow>> {
    const listing = (await this.listings(db, [code])).get(code);
    if (!listing) throw new Refusal("unknown_instrument", { code });
    return listing;
  }
}

export function listingFrom(
  terms: InstrumentRow,
  { days, closes, actions, historyVersion }: History,
): Listing<InstrumentRow> {
  const { tick } = terms;
  // Only a day's first tick raises the history's version; later ones just move that day's close.
  const tickIsNewer = tick !== null && terms.tickVersion > historyVersion;
  const index = tickIsNewer ? days.lastIndexOf(dayOf(tick.at)) : -1;
  return { terms, days, closes: index < 0 ? closes : closes.with(index, tick!.price), tick, actions };
}

/** Runs a write to market tables. Rows of `instruments` that it touches must take the version given. */
export function changeMarket<Result>(
  db: Db,
  write: (trx: Db, version: number) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (trx) => {
    const { version } = await trx
      .updateTable("marketState")
      .set((row) => ({ version: row("version", "+", 1) }))
      .returning("version")
      .executeTakeFirstOrThrow();
    return write(trx, version);
  });
}
