import type { Day, Instant } from "../calendar/day";

export const ASSET_CLASSES = ["jp_stock", "fund", "us_stock", "cn_stock", "bond", "metal"] as const;
export type AssetClass = (typeof ASSET_CLASSES)[number];

/** What the trading rules need to know about a share or fund. */
export interface Terms {
  code: string;
  name: string;
  nameEn?: string | null;
  class: AssetClass;
  unitSize: number;
  priceLag: number;
  settlementLag: number;
  tsumitate: boolean;
  growth: boolean;
  closedDays: Day[];
  retentionPct: number;
  prospectusVersion: number;
}

export interface Tick {
  id: number;
  at: Instant;
  price: number;
  /** The feed's own previous close, where it gives one. */
  prevClose: number | null;
}

/** `day` is the first day on which the price is without the split or the payment. */
export type CorporateAction =
  | { kind: "split"; day: Day; ratio: number }
  | { kind: "distribution"; day: Day; yenPerBasis: number }
  | { kind: "dividend"; day: Day; yenPerShare: number; payDay: Day };

/** An instrument with its prices as published, oldest first. Some may lie in the future. */
export interface Listing<Facts extends Terms = Terms> {
  terms: Facts;
  days: Day[];
  closes: number[];
  tick: Tick | null;
  actions: CorporateAction[];
}

export function namesOf({ name, nameEn = null }: Pick<Terms, "name" | "nameEn">): {
  name: string;
  nameEn: string | null;
} {
  return { name, nameEn };
}
