import { arrayLiteral, arrayParameter } from "../db/batch";
import type { Db } from "../db/database";
import { runPrepared } from "../db/prepared";
import type { Cells, Layout } from "./layout";
import { ACCOUNTS, ADDED, KEPT, NOTICES, REQUESTS } from "./layouts";
import type { KeptPart, LoadedBook } from "./load";

interface Batch {
  owners: (number | string)[];
  rows: Cells[];
}

const KEPT_PARTS = Object.keys(KEPT) as KeptPart[];
const ADDED_PARTS = Object.keys(ADDED) as (keyof typeof ADDED)[];
// The account's own row comes last: as the main statement it is locked, and its version checked, before the others are written.
const WRITE_ORDER: Layout[] = [...Object.values(KEPT), ...Object.values(ADDED), NOTICES, REQUESTS, ACCOUNTS];

// A version that is not the one read becomes null, which the column refuses, and so the whole statement fails.
const NEXT_VERSION = "version = case when accounts.version = excluded.version then accounts.version + 1 end";

export function isStaleWrite(error: unknown): boolean {
  const { table, column } = error as { table?: string; column?: string };
  return table === "accounts" && column === "version";
}

function insertSql(layout: Layout, firstParameter: number): string {
  const { table, owner, fields, key } = layout;
  const all = [owner, ...fields];
  const arrays = all.map(({ type }, index) => arrayParameter(firstParameter + index, type));
  const insert = `insert into ${table} (${all.map(({ column }) => column).join()}) select * from unnest(${arrays.join()})`;
  if (!key) return insert;
  const changes = fields
    .filter(({ name }) => !key.includes(name))
    .map(({ column }) =>
      layout === ACCOUNTS && column === "version" ? NEXT_VERSION : `${column} = excluded.${column}`,
    );
  return `${insert} on conflict (${[owner.column, ...key].join()}) do update set ${changes.join()}`;
}

const statements = new Map<string, string>();

function statementFor(layouts: Layout[]): string {
  const name = layouts.map(({ table }) => table).join();
  let text = statements.get(name);
  if (text === undefined) {
    let parameter = 1;
    const inserts = layouts.map((layout) => {
      const insert = insertSql(layout, parameter);
      parameter += layout.fields.length + 1;
      return insert;
    });
    const main = inserts.pop()!;
    const others = inserts.map((insert, index) => `part${index} as (${insert})`).join();
    text = others ? `with ${others} ${main}` : main;
    statements.set(name, text);
  }
  return text;
}

function columnsOf({ fields }: Layout, { owners, rows }: Batch): unknown[][] {
  const columns = fields.map(({ type }, index) =>
    type === "json" || type === "jsonb"
      ? rows.map((cells) => cells[index] && JSON.stringify(cells[index]))
      : rows.map((cells) => cells[index]),
  );
  return [owners, ...columns];
}

/** Writes all that has changed in these books in one statement, or nothing if any was changed by someone else. */
export async function saveBooks(db: Db, books: readonly LoadedBook[]): Promise<void> {
  const batches = new Map<Layout, Batch>();
  function add(layout: Layout, owner: number | string, record: unknown, before?: Cells): void {
    const cells = layout.cellsOf(record);
    if (before && cells.every((cell, index) => cell === before[index])) return;
    let batch = batches.get(layout);
    if (!batch) batches.set(layout, (batch = { owners: [], rows: [] }));
    batch.owners.push(owner);
    batch.rows.push(cells);
  }

  for (const { id, userId, book, original, request } of books) {
    add(ACCOUNTS, id, book.account);
    for (const part of KEPT_PARTS)
      book[part].forEach((record, index) => add(KEPT[part], id, record, original[part][index]));
    for (const part of ADDED_PARTS) for (const record of book[part]) add(ADDED[part], id, record);
    if (userId) for (const notice of book.notices) add(NOTICES, userId, notice);
    if (request) add(REQUESTS, id, request);
  }

  const layouts = WRITE_ORDER.filter((layout) => batches.has(layout));
  const columns = layouts.flatMap((layout) => columnsOf(layout, batches.get(layout)!));
  await runPrepared(db, statementFor(layouts), columns.map(arrayLiteral));
}
