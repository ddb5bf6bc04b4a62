import type { MoneyNotice } from "../api/money-notices";
import type { FeeSchedule } from "../api/orders";
import type { Calendar } from "../calendar/business";
import { dayOf, yearOf, type Day, type Instant } from "../calendar/day";
import type { Listing, Terms } from "../market/listing";
import { remainingAllowanceYen } from "../nisa/allowance";
import type { Frame } from "../nisa/frames";
import { Refusal } from "../refusal";
import type {
  AccountRecord,
  DividendRecord,
  EntryRecord,
  HoldingRecord,
  MissedRunRecord,
  OrderRecord,
  PlanRecord,
  SnapshotRecord,
  TransferRecord,
  YearRecord,
} from "./records";

/** One account in memory. Commands and steps change it, and the server saves the difference in one write. */
export interface Book {
  account: AccountRecord;
  holdings: HoldingRecord[];
  years: YearRecord[];
  /** Oldest first, as are the orders. */
  plans: PlanRecord[];
  orders: OrderRecord[];
  dividends: DividendRecord[];
  /** Whether every active order and unpaid dividend is here. Steps run only on a whole book. */
  whole: boolean;
  linkActive: boolean;
  /** These five hold only what was added since the book was read. */
  entries: EntryRecord[];
  missedRuns: MissedRunRecord[];
  snapshots: SnapshotRecord[];
  unfinishedTransfers: TransferRecord[];
  notices: { createdAt: Instant; notice: MoneyNotice }[];
}

export interface Fill {
  price: number;
  at: Instant;
}

/** All that the rules need from outside the account. */
export interface Market {
  calendar: Calendar;
  listings: ReadonlyMap<string, Listing>;
  fees: FeeSchedule;
  /** The firm's price for an open order and the instant it holds from, once there is one. */
  fillOf(order: OrderRecord, listing: Listing): Fill | null;
  /** IDs sort by instant, then by sequence. */
  newId(at: Instant, sequence: number): string;
}

export function newAccount(
  terms: Pick<AccountRecord, "nisaFromYear" | "tradesFrom">,
  now: Instant,
): AccountRecord {
  return {
    ...terms,
    cashYen: 0,
    heldYen: 0,
    incomingYen: 0,
    paidInYen: 0,
    peakPaidInYen: 0,
    through: now,
    dueAt: null,
    waitingFor: null,
    sequence: 0,
    cashWarned: false,
    prospectuses: null,
    outside: null,
    outsidePaidInYen: 0,
  };
}

export function emptyBook(account: AccountRecord): Book {
  return {
    account,
    holdings: [],
    years: [],
    plans: [],
    orders: [],
    dividends: [],
    whole: true,
    linkActive: true,
    entries: [],
    missedRuns: [],
    snapshots: [],
    unfinishedTransfers: [],
    notices: [],
  };
}

export const todayOf = (book: Book): Day => dayOf(book.account.through);
export const buyingPowerOf = ({ account }: Book): number => account.cashYen - account.heldYen;

export function nextId({ account }: Book, market: Market): string {
  return market.newId(account.through, ++account.sequence);
}

export function notify(book: Book, notice: MoneyNotice): void {
  book.notices.push({ createdAt: book.account.through, notice });
}

export function listingOf(market: Market, code: string): Listing {
  const listing = market.listings.get(code);
  if (!listing) throw new Refusal("unknown_instrument", { code });
  return listing;
}

export function findHolding(book: Book, code: string, frame: Frame): HoldingRecord | undefined {
  return book.holdings.find((holding) => holding.code === code && holding.frame === frame);
}

export function yearRecordOf(book: Book, year: number): YearRecord {
  let record = book.years.find((each) => each.year === year);
  if (!record) {
    record = {
      year,
      tsumitateYen: 0,
      growthYen: 0,
      tsumitateFreedYen: 0,
      growthFreedYen: 0,
      gainYen: 0,
      taxYen: 0,
    };
    book.years.push(record);
  }
  return record;
}

/** The settlement date decides the year. */
export function allowanceOf(book: Book, frame: Frame, settlementDate: Day): number {
  return frame === "taxable" ? Infinity : remainingAllowanceYen(book.years, frame, yearOf(settlementDate));
}

export function frameRefusal(
  { account }: Book,
  terms: Terms,
  frame: Frame,
  day: Day,
): "nisa_not_open" | "nisa_not_eligible" | null {
  if (frame === "taxable") return null;
  if (account.nisaFromYear === null || account.nisaFromYear > yearOf(day)) return "nisa_not_open";
  return terms[frame] ? null : "nisa_not_eligible";
}
