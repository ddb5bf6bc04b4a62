import type { Reply } from "@kotsubu/core/api/endpoint";
import type { InstrumentQuery, InstrumentSort, listInstruments } from "@kotsubu/core/api/market";
import { matcherFor, searchKeyOf } from "@kotsubu/core/market/search";
import { z } from "zod";
import type { Context } from "../context";
import { readCursor } from "../http/paging";
import { instrumentOf, type Catalogue, type Entry } from "./catalogue";
import type { Counts, Popularity } from "./popularity";
import type { InstrumentRow } from "./tables";

/** Lower comes first. Null takes an instrument out of a ranking. */
type Place = (entry: Entry, counts: Counts) => number | null;

const LAST = Number.MAX_SAFE_INTEGER;

function topWhenAboveZero(value: number | null | undefined): number | null {
  return value && value > 0 ? -value : null;
}

const PLACES: Record<InstrumentSort, Place> = {
  popular: ({ terms: { code }, price }, { plans, bought, starred }) =>
    price.lastPrice === null
      ? LAST
      : -((plans.get(code) ?? 0) + (bought.get(code) ?? 0) + (starred.get(code) ?? 0)),
  plans: ({ terms }, { plans }) => topWhenAboveZero(plans.get(terms.code)),
  bought: ({ terms }, { bought }) => topWhenAboveZero(bought.get(terms.code)),
  starred: ({ terms }, { starred }) => topWhenAboveZero(starred.get(terms.code)),
  risers: ({ price }) => topWhenAboveZero(price.changePct),
  fallers: ({ price }) => topWhenAboveZero(-(price.changePct ?? 0)),
  price: ({ price }) => price.lastPrice ?? LAST,
  fee: ({ terms }) => terms.trustFeePct ?? LAST,
  risk: ({ record }) => record?.riskLevel ?? LAST,
  return: ({ record }) => -(record?.return1yPct ?? -LAST),
  name: () => 0,
};

function isWithin(value: number | null | undefined, most: number | undefined): boolean {
  return most === undefined || (typeof value === "number" && value <= most);
}

function filterFor(query: InstrumentQuery): (entry: Entry) => boolean {
  const codes = query.codes === undefined ? null : new Set(query.codes.split(","));
  const category = query.category?.toLowerCase();
  return ({ terms, price }) =>
    (query.class ? terms.class === query.class : terms.class === "fund" || terms.class === "jp_stock") &&
    (!codes || codes.has(terms.code)) &&
    (!category || terms.categories.some((tag) => tag.toLowerCase() === category)) &&
    (!query.nisa || terms[query.nisa]) &&
    (!query.region || terms.region === query.region) &&
    (!query.assetKind || terms.assetKind === query.assetKind) &&
    (query.underYen === undefined || (price.lastPrice !== null && price.lastPrice < query.underYen)) &&
    isWithin(terms.trustFeePct, query.maxFeePct);
}

const OffsetSchema = z
  .string()
  .regex(/^\d{0,7}$/)
  .transform(Number);

/** Searches, filters and ranks the catalogue in memory. */
export class InstrumentSearch {
  private readonly keys = new WeakMap<InstrumentRow, string>();

  constructor(
    private readonly context: Context,
    private readonly catalogue: Catalogue,
    private readonly popularity: Popularity,
  ) {}

  async find(query: InstrumentQuery): Promise<Reply<typeof listInstruments>> {
    const { sort, limit } = query;
    const offset = readCursor(OffsetSchema, query.cursor) ?? 0;
    const counts = await this.popularity.counts();
    const entries = [...(await this.catalogue.current()).values()].filter(filterFor(query));
    const now = this.context.clock.now();
    if (sort === "risk" || sort === "return" || query.maxRisk !== undefined) {
      await this.catalogue.addFundRecords(entries, now);
    }

    const match = query.q?.trim() ? matcherFor(query.q) : null;
    const found: { entry: Entry; closeness: number; place: number }[] = [];
    for (const entry of entries) {
      const closeness = match ? match(this.keyOf(entry.terms)) : 1;
      if (closeness === 0 || !isWithin(entry.record?.riskLevel, query.maxRisk)) continue;
      const place = PLACES[sort](entry, counts);
      if (place !== null) found.push({ entry, closeness: sort === "popular" ? closeness : 1, place });
    }
    found.sort(
      (first, second) =>
        second.closeness - first.closeness ||
        first.place - second.place ||
        breakTie(first.entry.terms, second.entry.terms, sort),
    );

    const page = found.slice(offset, offset + limit).map(({ entry }) => entry);
    await this.catalogue.addFundRecords(page, now);
    const ranking = sort === "plans" || sort === "bought" || sort === "starred" ? counts[sort] : null;
    return {
      items: page.map((entry) => ({
        ...instrumentOf(entry, now),
        rankCount: ranking?.get(entry.terms.code) ?? null,
      })),
      nextCursor: offset + limit < found.length ? String(offset + limit) : null,
      totalCount: found.length,
    };
  }

  private keyOf(terms: InstrumentRow): string {
    let key = this.keys.get(terms);
    if (key === undefined) {
      key = searchKeyOf([terms.code, terms.name, terms.nameEn ?? terms.name, ...terms.aliases]);
      this.keys.set(terms, key);
    }
    return key;
  }
}

function breakTie(first: InstrumentRow, second: InstrumentRow, sort: InstrumentSort): number {
  if (sort === "name" && first.name !== second.name) return first.name < second.name ? -1 : 1;
  return second.prominence - first.prominence || (first.code < second.code ? -1 : 1);
}
