import { z } from "zod";
import { MAX_PRICE_YEN, MIN_PRICE_YEN } from "../market/price-limits";
import { DECIMAL_SCALE, scaled } from "../money/exact";
import { CodeParams, CodeSchema, DaySchema, Done } from "./common";
import { endpoint } from "./endpoint";
import { AssetKindSchema, InstrumentSchema, RegionSchema } from "./market";
import { AssetClassSchema } from "./money";

function decimalWithin(least: number, most: number): z.ZodNumber {
  return z
    .number()
    .min(least)
    .max(most)
    .refine((value) => scaled(value) / DECIMAL_SCALE === value, "Use four decimals at most");
}

function textUpTo(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(1)
    .max(maxLength)
    .refine((text) => !/[\0\p{Surrogate}]/u.test(text), "Use plain text");
}

const PriceSchema = decimalWithin(MIN_PRICE_YEN, MAX_PRICE_YEN);

const InstrumentTermsSchema = z.object({
  name: textUpTo(200),
  class: AssetClassSchema,
  nameEn: textUpTo(200).nullish(),
  aliases: z.array(textUpTo(100)).max(20).optional().describe("Readings and nicknames, for search"),
  description: textUpTo(2000).nullish(),
  descriptionEn: textUpTo(2000).nullish(),
  unitSize: z.int().min(1).max(100_000).optional(),
  categories: z.array(textUpTo(50)).max(20).optional(),
  practice: z.boolean().optional(),
  priceLag: z.int().min(0).max(10).optional(),
  settlementLag: z.int().min(0).max(20).optional(),
  tsumitate: z.boolean().optional(),
  growth: z.boolean().optional(),
  closedDays: z.array(DaySchema).max(2000).optional(),
  retentionPct: decimalWithin(0, 10).optional(),
  trustFeePct: z.number().min(0).max(10).nullish(),
  region: RegionSchema.nullish(),
  assetKind: AssetKindSchema.nullish(),
  riskLevel: z.int().min(1).max(5).nullish().describe("Worked out from its history if not given"),
  prospectus: textUpTo(20_000).nullish().describe("A changed text is a new version"),
  prospectusEn: textUpTo(20_000).nullish(),
  prospectusVersion: z.int().min(1).max(1_000_000).optional(),
});
export type InstrumentTerms = z.infer<typeof InstrumentTermsSchema>;

export const putInstrument = endpoint({
  method: "PUT",
  path: "/operator/instruments/:code",
  access: "operator",
  summary: "Add an instrument, or change the fields given",
  params: CodeParams,
  body: InstrumentTermsSchema,
  response: InstrumentSchema,
});

const ImportReportSchema = z.object({
  added: z.int(),
  changed: z.int(),
  unchanged: z.int(),
  skipped: z.array(z.object({ line: z.int(), day: DaySchema })).describe("Days with no price"),
  distributions: z.int().describe("Newly recorded"),
});
export type ImportReport = z.infer<typeof ImportReportSchema>;

export const importPrices = endpoint({
  method: "POST",
  path: "/operator/instruments/:code/prices",
  access: "operator",
  summary: "Import the bytes of a NAV or daily price file, sent as text/csv",
  params: CodeParams,
  bodyType: "text/csv",
  response: ImportReportSchema,
});

export const importListings = endpoint({
  method: "POST",
  path: "/operator/listings",
  access: "operator",
  summary: "Import the bytes of the exchange's list of issues, sent as text/csv",
  bodyType: "text/csv",
  response: ImportReportSchema.pick({ added: true, changed: true, unchanged: true }),
});

const corporateAction = { method: "POST", access: "operator", params: CodeParams, response: Done } as const;

export const recordSplit = endpoint({
  ...corporateAction,
  path: "/operator/instruments/:code/splits",
  summary: "Record a split. `day` is the first day of trading at the new price",
  body: z.object({ day: DaySchema, ratio: z.int().min(2).max(1000) }),
});

export const recordDistribution = endpoint({
  ...corporateAction,
  path: "/operator/instruments/:code/distributions",
  summary: "Record a fund's distribution. `day` is the first day whose NAV is without it",
  body: z.object({ day: DaySchema, yenPer10000Units: z.int().min(1).max(MAX_PRICE_YEN) }),
});

export const recordDividend = endpoint({
  ...corporateAction,
  path: "/operator/instruments/:code/dividends",
  summary: "Record a share's dividend",
  body: z.object({ recordDate: DaySchema, payDate: DaySchema, yenPerShare: PriceSchema }),
});

const closure = {
  access: "operator",
  path: "/operator/closures/:day",
  params: z.object({ day: DaySchema }),
  response: z.object({ closures: z.array(DaySchema) }),
} as const;

export const addClosure = endpoint({ ...closure, method: "PUT", summary: "Close the market on a day" });
export const removeClosure = endpoint({ ...closure, method: "DELETE", summary: "Withdraw a coming closure" });

const FeedPriceSchema = z.object({ code: CodeSchema, price: PriceSchema, prevClose: PriceSchema.optional() });
export type FeedPrice = z.infer<typeof FeedPriceSchema>;

export const sendPracticePrice = endpoint({
  method: "POST",
  path: "/practice/prices",
  access: "operator",
  summary: "A tick from the feed, now. Answers when its alerts are recorded and its orders filled",
  body: FeedPriceSchema,
  response: Done,
});
