import { arrayLiteral } from "../db/batch";
import type { Db } from "../db/database";
import { runPrepared } from "../db/prepared";
import type { Cells, Layout } from "./layout";
import { ACCOUNTS, ADDED, KEPT, NOTICES, REQUESTS } from "./layouts";
import type { KeptPart, LoadedBook } from "./load";
import { statementFor, type Write } from "./save-sql";

const KEPT_PARTS = Object.keys(KEPT) as KeptPart[];
const ADDED_PARTS = Object.keys(ADDED) as (keyof typeof ADDED)[];

/** Gathers rows column by column, as the statement takes them. Only values that are news are kept. */
class Rows implements Write {
  private readonly owners: (number | string)[] = [];
  private readonly columns: (unknown[] | undefined)[] = [];
  private readonly changes: number[] = [];

  constructor(
    readonly layout: Layout,
    readonly kind: Write["kind"],
  ) {}

  /** A row that was read gives its cells as they were, and is left out if they still are. */
  add(owner: number | string, record: unknown, before?: Cells): void {
    const { fields, cellsOf } = this.layout;
    const cells = cellsOf(record);
    let changed = before ? 0 : -1;
    if (before) for (let at = 0; at < cells.length; at++) if (cells[at] !== before[at]) changed |= 1 << at;
    // An account's version goes up whatever else has changed.
    if (changed === 0 && this.layout !== ACCOUNTS) return;
    const row = this.owners.push(owner) - 1;
    this.changes.push(changed);
    for (let at = 0; at < cells.length; at++) {
      const [cell, { isKey, isJson }] = [cells[at], fields[at]!];
      if (cell == null || !(isKey || changed & (1 << at))) continue;
      (this.columns[at] ??= [])[row] = isJson ? JSON.stringify(cell) : cell;
    }
  }

  get isEmpty(): boolean {
    return this.owners.length === 0;
  }

  addParametersTo(parameters: string[]): void {
    parameters.push(arrayLiteral(this.owners));
    for (let at = 0; at < this.layout.fields.length; at++)
      parameters.push(arrayLiteral(this.columns[at] ?? []));
    if (this.kind === "update") parameters.push(arrayLiteral(this.changes));
  }
}

/**
 * Writes all that has changed in these books in one statement, or nothing if any was changed by someone else.
 * It is not `async`, which would keep the books from the garbage collector until the database answers.
 */
export function saveBooks(db: Db, books: readonly LoadedBook[]): Promise<unknown> {
  const gathered: Rows[] = [];
  function gather(layout: Layout, kind: Write["kind"]): Rows {
    const rows = new Rows(layout, kind);
    gathered.push(rows);
    return rows;
  }

  for (const part of KEPT_PARTS) {
    const [added, changed] = [gather(KEPT[part], "insert"), gather(KEPT[part], "update")];
    for (const { id, book, original } of books) {
      const read = original[part];
      book[part].forEach((record, at) => (at < read.length ? changed : added).add(id, record, read[at]));
    }
  }
  for (const part of ADDED_PARTS) {
    const added = gather(ADDED[part], "insert");
    for (const { id, book } of books) for (const record of book[part]) added.add(id, record);
  }
  // The account's own row comes last, so that it is locked, and its version checked, before the others are written.
  const [notices, requests, accounts] = [
    gather(NOTICES, "insert"),
    gather(REQUESTS, "insert"),
    gather(ACCOUNTS, "update"),
  ];
  for (const { id, userId, book, original, request } of books) {
    if (userId) for (const notice of book.notices) notices.add(userId, notice);
    if (request) requests.add(id, request);
    accounts.add(id, book.account, original.account);
  }

  const writes = gathered.filter(({ isEmpty }) => !isEmpty);
  const parameters: string[] = [];
  for (const rows of writes) rows.addParametersTo(parameters);
  return runPrepared(db, statementFor(writes), parameters);
}
