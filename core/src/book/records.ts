import type { Side } from "../api/money";
import type { Order } from "../api/orders";
import type { Plan, RunReason } from "../api/plans";
import type { Day, Instant } from "../calendar/day";
import type { AssetClass } from "../market/listing";
import type { NisaYear } from "../nisa/allowance";
import type { Frame } from "../nisa/frames";
import type { OrderDates } from "../orders/dates";
import type { Figures } from "../orders/figures";
import type { RefusalCode } from "../refusal";

/** Held at the firm and only shown here. */
export interface OutsideHolding {
  code: string;
  name: string;
  nameEn?: string | null;
  class: AssetClass;
  quantity: number;
  costYen: number;
  valueYen: number;
  valuedAt: Instant;
}

export interface AccountRecord {
  cashYen: number;
  /** The part of cash that open buys hold. */
  heldYen: number;
  /** Sale proceeds that have not settled. */
  incomingYen: number;
  paidInYen: number;
  /** The most that was ever paid in at once: the money that the whole gain was made on. */
  peakPaidInYen: number;
  nisaFromYear: number | null;
  tradesFrom: Day;
  /** Every step up to this instant has run, and every earlier day has its snapshot. */
  through: Instant;
  dueAt: Instant | null;
  /** Codes whose price is overdue. */
  waitingFor: readonly string[] | null;
  /** Numbers its ledger entries and orders its IDs. */
  sequence: number;
  cashWarned: boolean;
  /** The version acknowledged, by fund code. */
  prospectuses: Readonly<Record<string, number>> | null;
  outside: readonly Readonly<OutsideHolding>[] | null;
  outsidePaidInYen: number;
}

export interface HoldingRecord {
  code: string;
  frame: Frame;
  /** Shares or fund units. */
  units: number;
  /** Promised to open sells. */
  reservedUnits: number;
  costYen: number;
  principal: number;
  reinvest: boolean;
  firstDay: Day;
  /** Corporate actions up to this day are applied, or came before its units. */
  actionsThrough: Day;
}

export interface YearRecord extends NisaYear {
  gainYen: number;
  taxYen: number;
}

/** Until it is executed, its figures are the estimate, and say what it holds of cash and allowance. */
export interface OrderRecord extends OrderDates, Figures {
  id: string;
  code: string;
  side: Side;
  frame: Frame;
  origin: Order["origin"];
  planId: string | null;
  state: "open" | "executed" | "cancelled" | "rejected";
  /** Open, or a sale that has yet to settle. */
  active: boolean;
  amountYen: number | null;
  /** For an open sale, the units reserved. */
  units: number | null;
  fillPrice: number | null;
  reason: RefusalCode | null;
  createdAt: Instant;
  closedAt: Instant | null;
  /** The last tick before it, since a stopped clock gives both the same instant. */
  afterTickId: number | null;
}

export interface PlanRecord extends Pick<
  Plan,
  | "id"
  | "fundCode"
  | "frame"
  | "amountYen"
  | "frequency"
  | "dayOfMonth"
  | "dayOfWeek"
  | "startDate"
  | "bonus"
  | "stepUpYen"
  | "overflow"
  | "status"
  | "resumeOn"
  | "skippedRun"
  | "warning"
  | "totalInvestedYen"
  | "runCount"
  | "units"
> {
  goal: { name: string; targetYen: number } | null;
  /** The next scheduled date, whether or not it will buy. */
  nextDate: Day;
  nextAnniversary: Day;
  /** `YYYY-MM` of the last bonus, so that an edit cannot repeat it. */
  lastBonusMonth: string | null;
  /** Ordered and not yet priced. */
  pendingYen: number;
  createdAt: Instant;
}

/** A scheduled date on which no order was placed. A date with an order has that order as its record. */
export interface MissedRunRecord {
  planId: string;
  date: Day;
  outcome: "skipped" | "failed";
  reason: RunReason;
  amountYen: number;
}

export interface DividendRecord {
  id: string;
  code: string;
  kind: "dividend" | "distribution";
  frame: Frame;
  quantity: number;
  rate: number;
  grossYen: number;
  specialYen: number;
  taxYen: number;
  reinvested: boolean;
  paidOn: Day;
  paid: boolean;
}

export type Pocket = "bank" | "cash" | "incoming" | "holding" | "market" | "fees" | "tax";

/** Moves yen, and any units, from one pocket to another, so each entry balances by itself. */
export interface EntryRecord {
  id: number;
  kind:
    | "deposit"
    | "withdrawal"
    | "buy"
    | "sell"
    | "gain"
    | "commission"
    | "gain_tax"
    | "settlement"
    | "income"
    | "income_tax"
    | "principal"
    | "split"
    | "allowance";
  at: Instant;
  source: Pocket;
  target: Pocket;
  yen: number;
  units?: number;
  code?: string;
  frame?: Frame;
  /** The NISA or tax year. */
  year?: number;
  /** The order or dividend that it belongs to. */
  causeId?: string;
}

/** A deposit or withdrawal that the bank and the ledger have not both made yet. */
export interface TransferRecord {
  requestId: string;
  kind: "deposit" | "withdrawal";
  amountYen: number;
}

export interface SnapshotRecord {
  date: Day;
  totalYen: number;
  paidInYen: number;
}
