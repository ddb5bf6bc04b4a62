import { z } from "zod";
import { CodeParams, CodeSchema, DaySchema, IdParams, InstantSchema, pageOf } from "./common";
import { endpoint } from "./endpoint";
import {
  AssetClassSchema,
  DatedPageQuery,
  FrameSchema,
  NisaFrameSchema,
  ReasonSchema,
  SideSchema,
  TaxAccountSchema,
} from "./money";

export const OrderSchema = z.object({
  id: z.uuid(),
  userId: z.uuid(),
  code: CodeSchema,
  name: z.string(),
  nameEn: z.string().nullable(),
  class: AssetClassSchema,
  side: SideSchema,
  origin: z.enum(["order", "plan", "reinvestment"]),
  planId: z.uuid().nullable(),
  account: TaxAccountSchema,
  frame: FrameSchema,
  quantity: z.int().nullable().describe("Shares"),
  amountYen: z.int().nullable().describe("The amount ordered, for a fund"),
  units: z.int().nullable().describe("Fund units: those ordered for sale, or those filled"),
  status: z.enum(["pending", "accepted", "executed", "cancelled", "rejected"]),
  reason: ReasonSchema.nullable().describe("Why it was rejected"),
  waitingForPrice: z.boolean().describe("Its price is due and has not arrived"),
  fillPrice: z.number().nullable(),
  grossYen: z.int().describe("Price times size. This and the figures below are estimates until executed"),
  commissionYen: z.int().describe("Commission, or a fund's retention fee"),
  taxYen: z.int().describe("Withheld on a sale; below zero for a refund"),
  totalYen: z.int().describe("What leaves or reaches cash"),
  gainYen: z.int().nullable().describe("A sale's realised gain"),
  createdAt: InstantSchema,
  acceptedAt: InstantSchema.describe("When it is accepted; it can be cancelled until then"),
  pricingDate: DaySchema,
  settlementDate: DaySchema.describe("Its year is the NISA and tax year"),
  settled: z.boolean(),
  executedAt: InstantSchema.nullable(),
  endedAt: InstantSchema.nullable().describe("When it was cancelled or rejected"),
});
export type Order = z.infer<typeof OrderSchema>;

const OrderDraftSchema = z.object({
  side: SideSchema,
  account: TaxAccountSchema,
  frame: NisaFrameSchema.optional().describe("Which to sell from, when both NISA frames hold the fund"),
  quantity: z.number().optional(),
  amountYen: z.number().optional(),
  units: z.number().optional(),
  all: z.boolean().optional(),
});
export type OrderDraft = z.infer<typeof OrderDraftSchema>;

const FeeSchema = z.object({ percent: z.number(), minimumYen: z.int() });
const FeeScheduleSchema = z.object({
  buyBelowUnit: FeeSchema,
  sellBelowUnit: FeeSchema,
  standard: FeeSchema,
});
export type FeeSchedule = z.infer<typeof FeeScheduleSchema>;

/** All that `estimateOrder` needs, so that the keypad can price any size without asking again. */
const TicketSchema = z.object({
  code: CodeSchema,
  name: z.string(),
  nameEn: z.string().nullable(),
  class: AssetClassSchema,
  unitSize: z.int(),
  lastPrice: z.number().nullable(),
  priceDate: DaySchema.nullable(),
  fees: FeeScheduleSchema,
  retentionPct: z.number(),
  acceptedAt: InstantSchema.describe("The cancel deadline; for a share, when it goes to market"),
  cancellable: z.boolean().describe("False when the market is open, and the order is accepted at once"),
  pricingDate: DaySchema,
  settlementDate: DaySchema,
  buyingPowerYen: z.int(),
  blocked: ReasonSchema.nullable().describe("Why no order of any size can be placed"),
  prospectusAcknowledged: z.boolean(),
  nisa: z.object({
    frame: NisaFrameSchema,
    year: z.int(),
    remainingYen: z.int(),
    blocked: ReasonSchema.nullable(),
  }),
  positions: z.array(
    z.object({ frame: FrameSchema, units: z.int(), availableUnits: z.int(), costYen: z.int() }),
  ),
  taxYear: z.object({ gainYen: z.int(), taxYen: z.int() }),
});
export type Ticket = z.infer<typeof TicketSchema>;

const QueryNumber = z.coerce.number<number>().optional();

export const getQuote = endpoint({
  method: "GET",
  path: "/quote/:code",
  access: "anyone",
  summary: "The price, fees, dates and limits for an order placed now",
  params: CodeParams,
  query: z.object({
    side: SideSchema.default("buy"),
    account: TaxAccountSchema.default("taxable"),
    quantity: QueryNumber,
    amountYen: QueryNumber,
    units: QueryNumber,
  }),
  response: TicketSchema.extend({ commissionYen: z.int(), estimateYen: z.int() }),
});

export const placeOrder = endpoint({
  method: "POST",
  path: "/orders",
  access: "trader",
  summary: "Buy or sell",
  body: OrderDraftSchema.extend({
    requestId: z.uuid(),
    code: CodeSchema,
    acceptProspectus: z.boolean().optional(),
  }),
  response: OrderSchema,
});

export const listOrders = endpoint({
  method: "GET",
  path: "/orders",
  access: "holder",
  summary: "Orders, newest first",
  query: DatedPageQuery.extend({
    code: CodeSchema.optional(),
    state: z.enum(["open", "executed"]).optional(),
  }),
  response: pageOf(OrderSchema),
});

export const getOrder = endpoint({
  method: "GET",
  path: "/orders/:id",
  access: "holder",
  summary: "One order",
  params: IdParams,
  response: OrderSchema.extend({ isFirst: z.boolean().describe("The account's first order") }),
});

export const cancelOrder = endpoint({
  method: "POST",
  path: "/orders/:id/cancel",
  access: "trader",
  summary: "Cancel a pending order",
  params: IdParams,
  response: OrderSchema,
});
