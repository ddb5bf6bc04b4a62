import { arrayParameter } from "../db/batch";
import type { Layout } from "./layout";
import { ACCOUNTS } from "./layouts";

/** Rows of one table that are added, or that are changed in place. */
export interface Write {
  layout: Layout;
  kind: "insert" | "update";
}

// A version that is not the one read becomes null, which the column refuses, and so the whole statement fails.
const NEXT_VERSION = "version = case when t.version = u.version then t.version + 1 end";

export function isStaleWrite(error: unknown): boolean {
  const { table, column } = error as { table?: string; column?: string };
  return table === "accounts" && column === "version";
}

/** One array for each column. An update's last array says, one bit to a field, what has changed in each row. */
function columnsOf({ layout: { owner, fields }, kind }: Write): { column: string; type: string }[] {
  return kind === "insert" ? [owner, ...fields] : [owner, ...fields, { column: "changed", type: "integer" }];
}

function writeSql(write: Write, firstParameter: number): string {
  const { table, owner, fields } = write.layout;
  const columns = columnsOf(write);
  // Arrays that end early are filled out with nulls, so a column that no row needs costs nothing.
  const rows = `select ${columns
    .map(({ column, type }, index) => `unnest(${arrayParameter(firstParameter + index, type)}) as ${column}`)
    .join()}`;
  if (write.kind === "insert")
    return `insert into ${table} (${columns.map(({ column }) => column).join()}) ${rows}`;

  // Both forms mean `=`, but cannot be hashed. A table that was small when planned would otherwise be read whole each time.
  const found = [`t.${owner.column} = any(array[u.${owner.column}])`];
  const changes: string[] = [];
  fields.forEach(({ column, isKey }, index) => {
    if (write.layout === ACCOUNTS && column === "version") changes.push(NEXT_VERSION);
    else if (isKey) found.push(`t.${column} between u.${column} and u.${column}`);
    else
      changes.push(
        `${column} = case when u.changed & ${2 ** index} = 0 then t.${column} else u.${column} end`,
      );
  });
  return `update ${table} t set ${changes.join()} from (${rows}) u where ${found.join(" and ")}`;
}

const statements = new Map<string, string>();

/** One statement for all the writes. The last is its main part, which PostgreSQL runs first. */
export function statementFor(writes: Write[]): string {
  const name = writes.map(({ layout, kind }) => `${kind} ${layout.table}`).join();
  let text = statements.get(name);
  if (text === undefined) {
    let parameter = 1;
    const parts = writes.map((write) => {
      const part = writeSql(write, parameter);
      parameter += columnsOf(write).length;
      return part;
    });
    const main = parts.pop()!;
    const others = parts.map((part, index) => `part${index} as (${part})`).join();
    text = others ? `with ${others} ${main}` : main;
    statements.set(name, text);
  }
  return text;
}
