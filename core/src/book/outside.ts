import { multiplyDivide, scaled, sumOf } from "../money/exact";
import type { Book } from "./book";
import type { OutsideHolding } from "./records";
import { notePeakPaidIn } from "./valuation";

/** The value of what `holding` has beyond the same code in `others`. */
function surplusYen(holding: OutsideHolding, others: readonly OutsideHolding[]): number {
  const other = others.find(({ code }) => code === holding.code);
  const surplus = scaled(holding.quantity) - scaled(other?.quantity ?? 0);
  return surplus > 0 ? multiplyDivide(holding.valueYen, surplus, scaled(holding.quantity), "nearest") : 0;
}

/** Takes the firm's latest list. What arrives or leaves counts as paid in or out, so only price moves are gains. */
export function revalueOutside(book: Book, holdings: OutsideHolding[]): void {
  const { account } = book;
  const before = account.outside ?? [];
  const after = holdings.filter(({ quantity }) => quantity > 0);
  account.outsidePaidInYen +=
    sumOf(after, (holding) => surplusYen(holding, before)) -
    sumOf(before, (holding) => surplusYen(holding, after));
  account.outside = after.length > 0 ? after : null;
  notePeakPaidIn(book);
}
