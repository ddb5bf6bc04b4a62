import type { Day, Instant } from "@kotsubu/core/calendar/day";
import type { FundAssetKind, FundRegion } from "@kotsubu/core/market/categories";
import type { AssetClass, CorporateAction, Tick } from "@kotsubu/core/market/listing";
import type { ColumnType, Generated, Selectable } from "kysely";

type Json<Value> = ColumnType<Value, string | undefined, string>;

export interface MarketTables {
  marketState: { version: number; closures: Json<Day[]> };
  instruments: {
    code: string;
    name: string;
    class: AssetClass;
    unitSize: Generated<number>;
    categories: Generated<string[]>;
    priceLag: Generated<number>;
    settlementLag: Generated<number>;
    tsumitate: Generated<boolean>;
    growth: Generated<boolean>;
    closedDays: Json<Day[]>;
    retentionPct: Generated<number>;
    prospectusVersion: Generated<number>;
    nameEn: string | null;
    aliases: Generated<string[]>;
    description: string | null;
    descriptionEn: string | null;
    /** Higher for better-known companies. It orders those that no member has picked yet. */
    prominence: Generated<number>;
    practice: Generated<boolean>;
    trustFeePct: number | null;
    region: FundRegion | null;
    assetKind: FundAssetKind | null;
    riskLevel: number | null;
    prospectus: string | null;
    prospectusEn: string | null;
    tick: Json<Tick | null>;
    /** The market's version at its last tick. */
    tickVersion: Generated<number>;
    /** The market's version when this row last changed. */
    version: number;
    /** The market's version when its daily prices or corporate actions last changed. */
    historyVersion: Generated<number>;
  };
  dailyPrices: { code: string; day: Day; price: number };
  ticks: { code: string; at: Instant; id: Generated<number>; price: number };
  corporateActions: { code: string; day: Day; kind: CorporateAction["kind"]; action: Json<CorporateAction> };
}

export type InstrumentRow = Selectable<MarketTables["instruments"]>;
