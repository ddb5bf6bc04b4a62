import type { Page } from "@kotsubu/core/api/common";
import { Refusal } from "@kotsubu/core/refusal";
import type { z } from "zod";

/** `rows` were asked for with one more than `limit`, which tells whether another page follows. */
export function pageFrom<Row, Item>(
  rows: Row[],
  limit: number,
  cursorOf: (row: Row) => string,
  itemOf: (row: Row) => Item,
): Page<Item> {
  return {
    items: rows.slice(0, limit).map(itemOf),
    nextCursor: rows.length > limit ? cursorOf(rows[limit - 1]!) : null,
  };
}

export function readCursor<Value>(shape: z.ZodType<Value>, cursor: string | undefined): Value | undefined {
  if (cursor === undefined) return undefined;
  const read = shape.safeParse(cursor);
  if (!read.success) throw new Refusal("malformed", { detail: "the cursor is not one that this list gave" });
  return read.data;
}
