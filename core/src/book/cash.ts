import { yearOf } from "../calendar/day";
import { MAX_PAID_IN_YEN, transferRefusal } from "../money/amounts";
import { Refusal } from "../refusal";
import { allowanceOf, buyingPowerOf, todayOf, type Book } from "./book";
import { post } from "./ledger";
import { notePeakPaidIn } from "./valuation";

export function depositCash(book: Book, amountYen: number): void {
  const overLimit = book.account.paidInYen + amountYen > MAX_PAID_IN_YEN;
  const refusal = transferRefusal(amountYen) ?? (overLimit ? "balance_too_large" : null);
  if (refusal) throw new Refusal(refusal);
  post(book, { kind: "deposit", source: "bank", target: "cash", yen: amountYen });
  notePeakPaidIn(book);
}

export function withdrawCash(book: Book, amountYen: number): void {
  const refusal =
    transferRefusal(amountYen) ?? (amountYen > buyingPowerOf(book) ? "insufficient_cash" : null);
  if (refusal) throw new Refusal(refusal);
  post(book, { kind: "withdrawal", source: "cash", target: "bank", yen: amountYen });
}

/** Growth allowance that the holder used this year outside the app. */
export function recordAllowanceUsed(book: Book, yen: number): void {
  const today = todayOf(book);
  if (yen > allowanceOf(book, "growth", today)) throw new Refusal("exceeds_nisa");
  post(book, {
    kind: "allowance",
    source: "market",
    target: "market",
    yen,
    frame: "growth",
    year: yearOf(today),
  });
}
