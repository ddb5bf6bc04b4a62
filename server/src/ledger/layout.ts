type SqlType = "bigint" | "integer" | "numeric" | "boolean" | "date" | "text" | "uuid" | "json" | "jsonb";

// A row's changes are noted in one integer, a bit to a field.
const MAX_FIELDS = 31;

/** A row's values in its layout's order. Without names they are half the work to send and to parse. */
export type Cells = unknown[];

/** How a record lies in its table. The statements that read and write books are made from these. */
export interface Layout<Row = unknown> {
  table: string;
  /** The column that says whose row it is. */
  owner: { column: string; type: SqlType };
  /** With the owner, the keys say which row to change. */
  fields: { name: string; column: string; type: SqlType; isKey: boolean; isJson: boolean }[];
  recordOf(cells: Cells): Row;
  cellsOf(record: Row): Cells;
}

export function layout<Row>(
  table: string,
  types: Record<keyof Row, SqlType>,
  keys: (keyof Row)[] = [],
  owner: Layout["owner"] = { column: "account_id", type: "bigint" },
): Layout<Row> {
  const fields = Object.entries<SqlType>(types).map(([name, type]) => ({
    name,
    column: name.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`),
    type,
    isKey: keys.includes(name as keyof Row),
    isJson: type.startsWith("json"),
  }));
  if (fields.length > MAX_FIELDS) throw new Error(`${table} has more than ${MAX_FIELDS} fields`);
  // Compiled from our own field names, because V8 turns a wide object that is filled in a loop into a slow dictionary.
  const recordOf = new Function(
    "cells",
    `return {${fields.map(({ name }, index) => `${name}: cells[${index}]`).join()}}`,
  );
  const cellsOf = new Function("record", `return [${fields.map(({ name }) => `record.${name}`).join()}]`);
  return { table, owner, fields, recordOf, cellsOf } as Layout<Row>;
}
