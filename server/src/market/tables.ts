import type { Day, Instant } from "@kotsubu/core/calendar/day";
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
    tick: Json<Tick | null>;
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
