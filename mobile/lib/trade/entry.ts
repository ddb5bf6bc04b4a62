import type { Side } from "@kotsubu/core/api/money";
import type { OrderDraft, Ticket } from "@kotsubu/core/api/orders";
import { MIN_FUND_YEN } from "@kotsubu/core/money/amounts";
import { type Frame, taxAccountOf } from "@kotsubu/core/nisa/frames";
import type { Measure } from "@/lib/keypad/useSizeText";

/** What the order form holds. */
export interface Entry {
  /** For a purchase, either NISA frame just means NISA: the server picks the frame. */
  frame: Frame;
  measure: Measure;
  size: number;
  all: boolean;
}

export type Position = Ticket["positions"][number];

const SIZE_FIELDS = { yen: "amountYen", shares: "quantity", units: "units" } as const;

/** The largest first, which is the one that a sale starts on. */
export function sellable(ticket: Ticket): Position[] {
  return ticket.positions
    .filter((position) => position.availableUnits > 0)
    .sort((first, second) => second.availableUnits - first.availableUnits);
}

/** What a holding is counted in. */
export function countedIn(ticket: Ticket): Measure {
  return ticket.class === "fund" ? "units" : "shares";
}

/** What an order is usually sized in. */
export function orderedIn(ticket: Ticket): Measure {
  return ticket.class === "fund" ? "yen" : "shares";
}

/** The smallest possible purchase comes first. */
export function presetsFor(ticket: Ticket): [number, ...number[]] {
  return ticket.class === "fund" ? [MIN_FUND_YEN, 500, 1000] : [1, 5, 10];
}

export function firstEntry(ticket: Ticket, side: Side): Entry {
  const bought = ticket.nisa.blocked || ticket.nisa.remainingYen === 0 ? "taxable" : ticket.nisa.frame;
  const frame = side === "sell" ? (sellable(ticket)[0]?.frame ?? bought) : bought;
  return { frame, measure: orderedIn(ticket), size: 0, all: false };
}

export function draftOf(side: Side, { frame, measure, size, all }: Entry): OrderDraft {
  return {
    side,
    account: taxAccountOf(frame),
    ...(side === "sell" && frame !== "taxable" && { frame }),
    ...(all ? { all } : { [SIZE_FIELDS[measure]]: size }),
  };
}
