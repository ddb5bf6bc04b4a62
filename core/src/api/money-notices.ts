import { z } from "zod";
import { DaySchema } from "./common";
import { ReasonSchema, SideSchema } from "./money";
import { RunReasonSchema } from "./plans";

const names = { name: z.string(), nameEn: z.string().nullable() };
const order = { orderId: z.uuid(), ...names, side: SideSchema };

/** What the inbox says about an account's money. */
export const MoneyNoticeSchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("order_executed"), ...order, totalYen: z.int() }),
  z.object({ kind: z.literal("order_rejected"), ...order, reason: ReasonSchema }),
  z.object({ kind: z.literal("run_failed"), planId: z.uuid(), ...names, reason: RunReasonSchema }),
  z.object({ kind: z.literal("cash_low"), runsOutOn: DaySchema }),
  z.object({ kind: z.literal("goal_reached"), planId: z.uuid(), name: z.string() }),
  z.object({ kind: z.literal("dividend_paid"), dividendId: z.uuid(), ...names, amountYen: z.int() }),
]);
export type MoneyNotice = z.infer<typeof MoneyNoticeSchema>;
