import type { Db } from "../db/database";
import { runPrepared } from "../db/prepared";
import { ACCOUNTS, ADDED, KEPT, NOTICES, REQUESTS, type Layout } from "./layouts";
import type { LoadedBook } from "./load";

type Fields = Record<string, unknown>;

const KEPT_PARTS = Object.keys(KEPT) as (keyof typeof KEPT)[];
const ADDED_PARTS = Object.keys(ADDED) as (keyof typeof ADDED)[];
// The account's own row comes last: as the main statement it is locked, and its version checked, before the others are written.
const WRITE_ORDER = [...Object.values(KEPT), ...Object.values(ADDED), NOTICES, REQUESTS, ACCOUNTS];

// A version that is not the one read becomes null, which the column refuses, and so the whole statement fails.
const NEXT_VERSION = "version = case when accounts.version = excluded.version then accounts.version + 1 end";

export function isStaleWrite(error: unknown): boolean {
  const { table, column } = error as { table?: string; column?: string };
  return table === "accounts" && column === "version";
}

function insertSql(layout: Layout, isSingle: boolean, firstParameter: number): string {
  const { table, owner, fields, key } = layout;
  const all = [owner, ...fields];
  const parameters = all
    .map(({ type }, index) => `$${firstParameter + index}::${type}${isSingle ? "" : "[]"}`)
    .join();
  const source = isSingle ? `values (${parameters})` : `select * from unnest(${parameters})`;
  const insert = `insert into ${table} (${all.map(({ column }) => column).join()}) ${source}`;
  if (!key) return insert;
  const changes = fields
    .filter(({ name }) => !key.includes(name))
    .map(({ column }) =>
      layout === ACCOUNTS && column === "version" ? NEXT_VERSION : `${column} = excluded.${column}`,
    );
  return `${insert} on conflict (${[owner.column, ...key].join()}) do update set ${changes.join()}`;
}

const statements = new Map<string, string>();

function statementFor(layouts: Layout[], isSingle: boolean): string {
  const name = layouts.map(({ table }) => table).join() + String(isSingle);
  let text = statements.get(name);
  if (text === undefined) {
    let parameter = 1;
    const inserts = layouts.map((layout) => {
      const insert = insertSql(layout, isSingle, parameter);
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

function hasChanged({ fields }: Layout, row: Fields, before: Fields | undefined): boolean {
  return before === undefined || fields.some(({ name }) => row[name] !== before[name]);
}

/** Writes all that has changed in these books in one statement, or nothing if any was changed by someone else. */
export async function saveBooks(db: Db, books: LoadedBook[]): Promise<void> {
  const batches = new Map<Layout, { owners: (number | string)[]; rows: Fields[] }>();
  function add(layout: Layout, owner: number | string, row: object): void {
    let batch = batches.get(layout);
    if (!batch) batches.set(layout, (batch = { owners: [], rows: [] }));
    batch.owners.push(owner);
    batch.rows.push(row as Fields);
  }

  for (const { id, userId, book, original, request } of books) {
    add(ACCOUNTS, id, book.account);
    for (const part of KEPT_PARTS) {
      const [rows, before] = [book[part], original[part]] as unknown as [Fields[], Fields[]];
      rows.forEach((row, index) => hasChanged(KEPT[part], row, before[index]) && add(KEPT[part], id, row));
    }
    for (const part of ADDED_PARTS) for (const row of book[part]) add(ADDED[part], id, row);
    if (userId) for (const notice of book.notices) add(NOTICES, userId, notice);
    if (request) add(REQUESTS, id, request);
  }

  const layouts = WRITE_ORDER.filter((layout) => batches.has(layout));
  const isSingle = layouts.every((layout) => batches.get(layout)!.rows.length === 1);
  const columns = layouts.flatMap((layout) => {
    const { owners, rows } = batches.get(layout)!;
    const values = layout.fields.map(({ name, type }) =>
      type.startsWith("json")
        ? rows.map((row) => row[name] && JSON.stringify(row[name]))
        : rows.map((row) => row[name]),
    );
    return [owners, ...values];
  });
  await runPrepared(
    db,
    statementFor(layouts, isSingle),
    isSingle ? columns.map(([value]) => value) : columns,
  );
}
