import { z } from "zod";
import { ProofSchema } from "./auth";
import { CodeParams, DaySchema, Done, IdParams, InstantSchema, pageOf, RangeSchema } from "./common";
import { endpoint } from "./endpoint";
import {
  AssetClassSchema,
  DatedPageQuery,
  FrameSchema,
  NisaFrameSchema,
  SideSchema,
  TaxAccountSchema,
} from "./money";

export const HoldingSchema = z.object({
  userId: z.uuid(),
  code: z.string(),
  name: z.string(),
  nameEn: z.string().nullable(),
  class: AssetClassSchema,
  account: TaxAccountSchema,
  frame: FrameSchema,
  quantity: z.number().describe("Shares, fund units, grams of metal or a bond's face value"),
  avgCost: z.number().describe("Per 10,000 units for a fund, and otherwise per one"),
  costYen: z.int(),
  marketValueYen: z.int(),
  gainYen: z.int(),
  gainPct: z.number(),
  lastPrice: z.number().nullable(),
  valuedAt: InstantSchema.nullable(),
  principal: z.number().nullable().describe("A fund's individual principal"),
  reinvest: z.boolean(),
  viewOnly: z.boolean().describe("Held at the firm and not traded in the app"),
});
export type Holding = z.infer<typeof HoldingSchema>;

const AssetsSchema = z.object({
  asOf: InstantSchema,
  totalYen: z.int(),
  dayChangeYen: z.int(),
  dayChangePct: z.number(),
  changeDate: DaySchema.describe("The day whose change that is: the last one with a price"),
  paidInYen: z.int().describe("Deposits less withdrawals"),
  gainYen: z.int(),
  gainPct: z.number(),
  buyingPowerYen: z.int(),
  heldYen: z.int().describe("Held for open buys"),
  incomingYen: z.int().describe("Sale proceeds on their way"),
  holdings: z.array(HoldingSchema),
  nisa: z.array(
    z.object({
      frame: NisaFrameSchema,
      year: z.int(),
      usedYen: z.int(),
      limitYen: z.int(),
      remainingYen: z.int().describe("Within the lifetime limits too"),
    }),
  ),
  nisaLifetime: z.object({ usedYen: z.int(), limitYen: z.int(), returningNextYearYen: z.int() }),
});
export type Assets = z.infer<typeof AssetsSchema>;

export const getAssets = endpoint({
  method: "GET",
  path: "/assets",
  access: "holder",
  summary: "Cash, holdings and NISA allowance",
  response: AssetsSchema,
});

const AssetPointSchema = z.object({
  date: DaySchema,
  totalYen: z.int(),
  paidInYen: z.int(),
  peakPaidInYen: z
    .int()
    .optional()
    .describe(
      "The most paid in at once so far, where a withdrawal has left less. A gain's percentage is over it",
    ),
});
export type AssetPoint = z.infer<typeof AssetPointSchema>;

export const getAssetHistory = endpoint({
  method: "GET",
  path: "/assets/history",
  access: "holder",
  summary: "Total assets at the end of each business day, and now",
  query: z.object({ range: RangeSchema.exclude(["1D"]).default("1Y") }),
  response: z.array(AssetPointSchema),
});

export const listOwnTrades = endpoint({
  method: "GET",
  path: "/holdings/:code/trades",
  access: "holder",
  summary: "The days on which the member bought or sold this, for marks on its chart",
  params: CodeParams,
  query: z.object({ range: RangeSchema.default("1Y") }),
  response: z.array(z.object({ date: DaySchema, side: SideSchema })),
});

export const setReinvestment = endpoint({
  method: "PUT",
  path: "/holdings/:code/reinvestment",
  access: "trader",
  summary: "Choose whether a fund's distributions are reinvested or paid in cash",
  params: CodeParams,
  body: z.object({ reinvest: z.boolean() }),
  response: Done,
});

export const DividendSchema = z.object({
  id: z.uuid(),
  userId: z.uuid(),
  code: z.string(),
  name: z.string(),
  nameEn: z.string().nullable(),
  kind: z.enum(["dividend", "distribution"]),
  account: TaxAccountSchema,
  quantity: z.int(),
  rate: z.number().describe("Yen per share, or per 10,000 units"),
  grossYen: z.int(),
  specialYen: z.int().describe("The tax-free return of principal within it"),
  taxYen: z.int(),
  amountYen: z.int().describe("After tax"),
  reinvested: z.boolean(),
  paidOn: DaySchema,
});
export type Dividend = z.infer<typeof DividendSchema>;

export const listDividends = endpoint({
  method: "GET",
  path: "/dividends",
  access: "holder",
  summary: "Dividends and distributions received, newest first",
  query: DatedPageQuery,
  response: pageOf(DividendSchema),
});

export const getDividend = endpoint({
  method: "GET",
  path: "/dividends/:id",
  access: "holder",
  summary: "One dividend or distribution",
  params: IdParams,
  response: DividendSchema,
});

const Transfer = z.object({ requestId: z.uuid(), amountYen: z.number() });
const Transferred = z.object({ amountYen: z.int(), buyingPowerYen: z.int() });

export const deposit = endpoint({
  method: "POST",
  path: "/deposits",
  access: "trader",
  summary: "Pay cash in",
  body: Transfer,
  response: Transferred,
});

export const withdraw = endpoint({
  method: "POST",
  path: "/withdrawals",
  access: "trader",
  summary: "Take cash out; asks for the password again",
  body: Transfer.extend(ProofSchema.shape),
  response: Transferred,
});

export const listTransfers = endpoint({
  method: "GET",
  path: "/transfers",
  access: "holder",
  summary: "Deposits and withdrawals, newest first",
  query: DatedPageQuery,
  response: pageOf(
    z.object({ id: z.int(), kind: z.enum(["deposit", "withdrawal"]), amountYen: z.int(), date: DaySchema }),
  ),
});
