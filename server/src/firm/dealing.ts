import type { FeeSchedule } from "@kotsubu/core/api/orders";
import type { Fill } from "@kotsubu/core/book/book";
import type { OrderRecord } from "@kotsubu/core/book/records";
import type { Calendar } from "@kotsubu/core/calendar/business";
import type { Listing } from "@kotsubu/core/market/listing";

/** It is sent again until it is known to be done, so the firm must move the money once for each request ID. */
export interface CashTransfer {
  accountId: number;
  requestId: string;
  amountYen: number;
}

/** The firm's part in trades and cash. */
export interface Dealing {
  fees: FeeSchedule;
  /** An open order's price, once there is one. `nextTick` is the first tick since the order was accepted. */
  fillOf(order: OrderRecord, listing: Listing, calendar: Calendar, nextTick: Fill | null): Fill | null;
  /** Brings money in from the holder's bank before it is credited, and throws a `Refusal` if the bank declines. */
  collect(transfer: CashTransfer): Promise<void>;
  /** Sends money to the holder's bank after it is debited. */
  payOut(transfer: CashTransfer): Promise<void>;
}
