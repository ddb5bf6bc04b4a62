import type { InstrumentQuery, InstrumentSort } from "@kotsubu/core/api/market";

export type DiscoverTab = "funds" | "shares";

export type FundFilters = Pick<InstrumentQuery, "nisa" | "region" | "assetKind" | "maxRisk" | "maxFeePct">;
export type ShareFilters = Pick<InstrumentQuery, "category" | "underYen">;

/** What has been chosen on one tab. */
export interface Choices {
  sort: InstrumentSort;
  filters: FundFilters & ShareFilters;
}

export const NO_CHOICES: Choices = { sort: "popular", filters: {} };

export const SORTS: Record<DiscoverTab, readonly InstrumentSort[]> = {
  funds: ["popular", "plans", "fee", "risk", "return", "name"],
  shares: ["popular", "bought", "starred", "risers", "fallers", "price"],
};

const RANKINGS: readonly InstrumentSort[] = ["plans", "bought", "starred", "risers", "fallers"];
// Longer than any listed name, and within what the server takes.
const MAX_TERM_CHARACTERS = 100;

export function isRanking(sort: InstrumentSort): boolean {
  return RANKINGS.includes(sort);
}

export function countFilters({ filters }: Choices): number {
  return Object.values(filters).filter((value) => value !== undefined).length;
}

export function searchTermOf(typed: string): string | undefined {
  return [...typed].slice(0, MAX_TERM_CHARACTERS).join("") || undefined;
}

/** A search looks through the whole tab: a ranking or a category left on must not hide what was asked for by name. */
export function queryFor(
  tab: DiscoverTab,
  { sort, filters }: Choices,
  q: string | undefined,
): Partial<InstrumentQuery> {
  const assetClass = tab === "funds" ? "fund" : "jp_stock";
  return q ? { class: assetClass, q } : { class: assetClass, sort, ...filters };
}
