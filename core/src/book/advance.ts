import { DAY_MS, dayOf, instantOf, type Instant } from "../calendar/day";
import { watchCash } from "../plans/cash-watch";
import { endPauseIfDue } from "../plans/schedule";
import { todayOf, type Book, type Market } from "./book";
import { remainingSteps, runSteps } from "./steps";
import { totalAssetsYen, totalPaidInYen } from "./valuation";

/**
 * A day's snapshot is taken when the book first moves past that day. Nothing has changed in between,
 * so an idle account needs no nightly visit, and a NAV that came late in the evening is in it.
 */
function moveTo(book: Book, market: Market, at: Instant): void {
  const { account } = book;
  if (at <= account.through) return;
  const { calendar } = market;
  const day = dayOf(at);
  for (let date = calendar.onOrAfter(todayOf(book)); date < day; date = calendar.shift(date, 1)) {
    const totalYen = totalAssetsYen(book, market, instantOf(date) + DAY_MS - 1);
    book.snapshots.push({ date, totalYen, paidInYen: totalPaidInYen(book) });
  }
  account.through = at;
}

/** Whether a book that was read without its orders has steps to run, and so must be read whole. */
export function mustBeWhole(book: Book, market: Market, now: Instant): boolean {
  return !book.whole && remainingSteps(book, market, now).nextAt <= now;
}

/** Brings a book up to `now`. Every command and every view starts here, so none depends on the cycle being on time. */
export function advance(book: Book, market: Market, now: Instant): void {
  const until = Math.max(now, book.account.through);
  if (book.whole) runSteps(book, market, until, (at) => moveTo(book, market, at));
  moveTo(book, market, until);
  for (const plan of book.plans) endPauseIfDue(plan, todayOf(book));
}

/** Notes on the account when the cycle must next visit it. The last thing done before a book is saved. */
export function scheduleVisit(book: Book, market: Market): void {
  const { account, whole } = book;
  const { nextAt, waitingFor } = remainingSteps(book, market, account.through);
  const dueAt = Math.min(nextAt, whole ? watchCash(book, market) : (account.dueAt ?? Infinity));
  const codes = whole ? waitingFor : [...new Set([...(account.waitingFor ?? []), ...waitingFor])];
  account.dueAt = dueAt === Infinity ? null : dueAt;
  account.waitingFor = codes.length > 0 ? codes : null;
}
