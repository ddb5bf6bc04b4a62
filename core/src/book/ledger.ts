import { FREED, USED } from "../nisa/allowance";
import { findHolding, yearRecordOf, type Book } from "./book";
import type { EntryRecord, Pocket } from "./records";

type Movement = Omit<EntryRecord, "id" | "at">;

function addTo(book: Book, pocket: Pocket, entry: Movement, sign: 1 | -1): void {
  const { account } = book;
  const yen = sign * entry.yen;
  if (pocket === "cash") account.cashYen += yen;
  else if (pocket === "incoming") account.incomingYen += yen;
  else if (pocket === "bank") account.paidInYen -= yen;
  else if (pocket === "holding") {
    const holding = findHolding(book, entry.code!, entry.frame!)!;
    holding.costYen += yen;
    holding.units += sign * (entry.units ?? 0);
  }
}

/** The only way in which cash, units, cost and settled NISA usage change. Yen below zero go the other way. */
export function post(book: Book, movement: Movement): void {
  if (movement.yen === 0 && !movement.units) return;
  const { kind, yen, frame, year } = movement;
  const entry =
    yen < 0 ? { ...movement, source: movement.target, target: movement.source, yen: -yen } : movement;
  addTo(book, entry.source, entry, -1);
  addTo(book, entry.target, entry, 1);
  if (frame && frame !== "taxable") {
    if (kind === "buy" || kind === "allowance") yearRecordOf(book, year!)[USED[frame]] += yen;
    if (kind === "sell" || kind === "principal") yearRecordOf(book, year!)[FREED[frame]] += yen;
  }
  book.entries.push({ id: ++book.account.sequence, at: book.account.through, ...entry });
}
