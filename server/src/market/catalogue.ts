import type { Instrument, PriceNow } from "@kotsubu/core/api/market";
import { dayOf, type Day, type Instant } from "@kotsubu/core/calendar/day";
import { rangeStart } from "@kotsubu/core/calendar/range";
import { priceNow } from "@kotsubu/core/market/change";
import { fundRecordOf, trustFeeYenPer10000, type FundRecord } from "@kotsubu/core/market/fund-record";
import type { Listing } from "@kotsubu/core/market/listing";
import { closeKnownAt } from "@kotsubu/core/market/prices";
import { seriesSince } from "@kotsubu/core/market/series";
import { Mutex } from "async-mutex";
import type { Context } from "../context";
import { runPrepared } from "../db/prepared";
import { listingFrom, type History } from "./store";
import type { InstrumentRow } from "./tables";

/** An instrument as lists need it: with its latest closes only, so that the whole market fits in memory. */
export interface Entry {
  terms: InstrumentRow;
  recent: Listing;
  price: PriceNow;
  /** Worked out when first asked for, since it needs the whole history. */
  record?: FundRecord;
}

const RECENT_SQL = `
  select i.code, i.history_version, coalesce(p.days, '[]') as days, coalesce(p.closes, '[]') as closes,
    (select coalesce(json_agg(action), '[]') from corporate_actions a where a.code = i.code and kind = 'split') as actions
  from instruments i, lateral (
    select json_agg(day order by day) as days, json_agg(price order by day) as closes
    from (select day, price from daily_prices where code = i.code and day <= $2 order by day desc limit 32) latest
  ) p
  where i.code = any($1)`;

const NO_HISTORY: History = { code: "", historyVersion: 0, days: [], closes: [], actions: [] };

/** Every instrument with its price at the moment. An entry is rebuilt only when its row or its price can differ. */
export class Catalogue {
  private entries = new Map<string, Entry>();
  private readonly histories = new Map<string, History>();
  private readonly updating = new Mutex();
  private historiesDay: Day = "";
  private period = "";

  constructor(private readonly context: Context) {}

  current(): Promise<ReadonlyMap<string, Entry>> {
    return this.updating.runExclusive(async () => {
      const { db, market, clock } = this.context;
      await market.refresh(db);
      const now = clock.now();
      this.turnTo(now);
      const stale = [...market.instruments.values()].filter(
        (terms) => this.entries.get(terms.code)?.terms !== terms,
      );
      await this.loadHistories(stale);
      for (const terms of stale) {
        const recent = listingFrom(terms, this.histories.get(terms.code) ?? NO_HISTORY);
        // The server that stored a tick may have a clock slightly ahead of this one.
        const price = priceNow(recent, Math.max(now, terms.tick?.at ?? 0));
        this.entries.set(terms.code, { terms, recent, price });
      }
      return this.entries;
    });
  }

  async addFundRecords(entries: Entry[], now: Instant): Promise<void> {
    const lacking = entries.filter(({ terms, record }) => terms.class === "fund" && !record);
    if (lacking.length === 0) return;
    const listings = await this.context.market.listings(
      this.context.db,
      lacking.map(({ terms }) => terms.code),
    );
    for (const entry of lacking) {
      const record = fundRecordOf(listings.get(entry.terms.code)!, now);
      entry.record = { ...record, riskLevel: entry.terms.riskLevel ?? record.riskLevel };
    }
  }

  /** List rows for codes that exist, in the order given. */
  async describe(codes: string[]): Promise<Instrument[]> {
    const all = await this.current();
    const now = this.context.clock.now();
    const entries = codes.map((code) => all.get(code)!);
    await this.addFundRecords(entries, now);
    return entries.map((entry) => instrumentOf(entry, now));
  }

  /** With no new data, a price changes only at midnight, at the close and when NAVs become known. */
  private turnTo(now: Instant): void {
    const today = dayOf(now);
    const period = [today, now >= closeKnownAt("jp_stock", today), now >= closeKnownAt("fund", today)].join();
    if (period !== this.period) this.entries = new Map();
    if (today !== this.historiesDay) this.histories.clear();
    this.period = period;
    this.historiesDay = today;
  }

  private async loadHistories(rows: InstrumentRow[]): Promise<void> {
    const codes = rows
      .filter(({ code, historyVersion }) => historyVersion > (this.histories.get(code)?.historyVersion ?? 0))
      .map(({ code }) => code);
    if (codes.length === 0) return;
    for (const history of await runPrepared<History>(this.context.db, RECENT_SQL, [
      codes,
      this.historiesDay,
    ])) {
      this.histories.set(history.code, history);
    }
  }
}

export function instrumentOf({ terms, recent, price, record }: Entry, now: Instant): Instrument {
  const { code, name, nameEn, unitSize, categories, practice, tsumitate, growth, trustFeePct } = terms;
  return {
    code,
    name,
    nameEn,
    class: terms.class,
    unitSize,
    categories,
    practice,
    tsumitate,
    growth,
    ...price,
    series: seriesSince(recent, rangeStart("1M", dayOf(now)), now).prices,
    fund: record
      ? {
          region: terms.region,
          assetKind: terms.assetKind,
          riskLevel: record.riskLevel,
          trustFeePct,
          trustFeeYenPer10000: trustFeePct === null ? null : trustFeeYenPer10000(trustFeePct),
          return1yPct: record.return1yPct,
        }
      : null,
    rankCount: null,
  };
}
