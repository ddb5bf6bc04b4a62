import { z } from "zod";
import { FUND_ASSET_KINDS, FUND_REGIONS } from "../market/categories";
import { CodeParams, CodeSchema, DaySchema, InstantSchema, PageQuery, pageOf, RangeSchema } from "./common";
import { endpoint } from "./endpoint";
import { AssetClassSchema, NisaFrameSchema } from "./money";

export const RegionSchema = z.enum(FUND_REGIONS);
export const AssetKindSchema = z.enum(FUND_ASSET_KINDS);

/** The same figures on every route and socket message. All are null until the first price. */
const PriceNowSchema = z.object({
  lastPrice: z.number().nullable().describe("Yen a share, or a fund's NAV per 10,000 units"),
  prevClose: z.number().nullable(),
  change: z.number().nullable(),
  changePct: z.number().nullable(),
  updatedAt: InstantSchema.nullable(),
});
export type PriceNow = z.infer<typeof PriceNowSchema>;

const FundSummarySchema = z.object({
  region: RegionSchema.nullable(),
  assetKind: AssetKindSchema.nullable(),
  riskLevel: z.int().nullable().describe("1 to 5; null with too short a history"),
  trustFeePct: z.number().nullable().describe("A year, with tax"),
  trustFeeYenPer10000: z.int().nullable().describe("Yen a year on ¥10,000"),
  return1yPct: z.number().nullable().describe("Over a year, with distributions reinvested"),
});

export type FundSummary = z.infer<typeof FundSummarySchema>;

export const InstrumentSchema = PriceNowSchema.extend({
  code: CodeSchema,
  name: z.string(),
  nameEn: z.string().nullable(),
  class: AssetClassSchema,
  unitSize: z.int(),
  categories: z.array(z.string()),
  practice: z.boolean().describe("Its prices are simulated"),
  tsumitate: z.boolean(),
  growth: z.boolean(),
  series: z.array(z.number()).describe("The last month's prices, oldest first, for a list row"),
  fund: FundSummarySchema.nullable(),
  rankCount: z.int().nullable().describe("The plans, buyers or stars counted, in those rankings"),
});
export type Instrument = z.infer<typeof InstrumentSchema>;

const FundFactsSchema = FundSummarySchema.extend({
  purchaseFeeYen: z.literal(0),
  retentionPct: z.number(),
  priceLag: z.int(),
  settlementLag: z.int(),
  worstFall: z.object({ pct: z.number().describe("Below zero"), from: DaySchema, to: DaySchema }).nullable(),
  comingClosedDays: z.array(DaySchema).describe("Its own next non-dealing days"),
  prospectus: z.object({ version: z.int(), text: z.string().nullable(), textEn: z.string().nullable() }),
});
export type FundFacts = z.infer<typeof FundFactsSchema>;

const InstrumentDetailSchema = InstrumentSchema.extend({
  description: z.string().nullable().describe("What the company does or the fund holds, in plain words"),
  descriptionEn: z.string().nullable(),
  fund: FundFactsSchema.nullable(),
  firstPriceDate: DaySchema.nullable(),
  marketOpen: z.boolean(),
  nextOpenAt: InstantSchema.nullable().describe("Null while the share market is open"),
  payouts: z
    .array(z.object({ exDate: DaySchema, yen: z.number() }))
    .describe("The last year's dividends a share, or distributions per 10,000 units, newest first"),
  favourite: z.object({ alertsOn: z.boolean() }).nullable().describe("Null unless the caller starred it"),
});
export type InstrumentDetail = z.infer<typeof InstrumentDetailSchema>;

export const PricePointSchema = z.object({ ts: InstantSchema, price: z.number() });
export type PricePoint = z.infer<typeof PricePointSchema>;

export const INSTRUMENT_SORTS = [
  "popular",
  "plans",
  "bought",
  "starred",
  "risers",
  "fallers",
  "price",
  "fee",
  "risk",
  "return",
  "name",
] as const;
export type InstrumentSort = (typeof INSTRUMENT_SORTS)[number];

const QueryNumber = z.coerce.number<number>().min(0).optional();

const InstrumentQuerySchema = PageQuery.extend({
  q: z.string().max(200).optional().describe("Part of a name, reading, nickname or code"),
  category: z.string().max(50).optional(),
  class: z.preprocess((given) => given || undefined, AssetClassSchema.optional()) as unknown as z.ZodOptional<
    typeof AssetClassSchema
  >,
  codes: z.string().max(3400).optional().describe("Only these, separated by commas"),
  sort: z
    .enum(INSTRUMENT_SORTS)
    .default("popular")
    .describe("plans, bought, starred, risers and fallers are rankings, and leave out what has no place"),
  underYen: QueryNumber.describe("Priced below this"),
  nisa: NisaFrameSchema.optional(),
  region: RegionSchema.optional(),
  assetKind: AssetKindSchema.optional(),
  maxRisk: QueryNumber,
  maxFeePct: QueryNumber,
});
export type InstrumentQuery = z.output<typeof InstrumentQuerySchema>;

export const listInstruments = endpoint({
  method: "GET",
  path: "/instruments",
  access: "anyone",
  summary: "Search, filter and rank shares and funds",
  query: InstrumentQuerySchema,
  response: pageOf(InstrumentSchema).extend({ totalCount: z.int() }),
});

export const getInstrument = endpoint({
  method: "GET",
  path: "/instruments/:code",
  access: "anyone",
  summary: "One share or fund, with its facts",
  params: CodeParams,
  response: InstrumentDetailSchema,
});

export const getPrices = endpoint({
  method: "GET",
  path: "/instruments/:code/prices",
  access: "anyone",
  summary: "Split-adjusted prices, oldest first. 1D is a share's last session; a fund has none",
  params: CodeParams,
  query: z.object({ range: RangeSchema.default("1M") }),
  response: z.array(PricePointSchema),
});

export interface PriceMessage extends PriceNow {
  type: "price";
  code: string;
}

export interface AlertMessage {
  type: "alert";
  code: string;
  name: string;
  nameEn: string | null;
  pctMove: number;
  tradingDate: string;
}
