type SqlType = "bigint" | "integer" | "numeric" | "boolean" | "date" | "text" | "uuid" | "json" | "jsonb";

/** A row's values in its layout's order. Without names they are half the work to send and to parse. */
export type Cells = unknown[];

/** How a record lies in its table. The statements that read and write books are made from these. */
export interface Layout<Row = unknown> {
  table: string;
  /** The column that says whose row it is. */
  owner: { column: string; type: SqlType };
  fields: { name: string; column: string; type: SqlType }[];
  /** With the owner, what tells rows apart. Absent where rows are only ever added. */
  key?: string[];
  recordOf(cells: Cells): Row;
  cellsOf(record: Row): Cells;
}

export function layout<Row>(
  table: string,
  types: Record<keyof Row, SqlType>,
  key?: (keyof Row & string)[],
  owner: Layout["owner"] = { column: "account_id", type: "bigint" },
): Layout<Row> {
  const fields = Object.entries<SqlType>(types).map(([name, type]) => ({
    name,
    column: name.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`),
    type,
  }));
  // Compiled from our own field names, because V8 turns a wide object that is filled in a loop into a slow dictionary.
  const recordOf = new Function(
    "cells",
    `return {${fields.map(({ name }, index) => `${name}: cells[${index}]`).join()}}`,
  );
  const cellsOf = new Function("record", `return [${fields.map(({ name }) => `record.${name}`).join()}]`);
  return { table, owner, fields, key, recordOf, cellsOf } as Layout<Row>;
}
