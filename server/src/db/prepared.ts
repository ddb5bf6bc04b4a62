import { CompiledQuery } from "kysely";
import type { Db } from "./database";

const namesByText = new Map<string, string>();

export function preparedNameOf(text: string): string | undefined {
  return namesByText.get(text);
}

/** Runs fixed SQL that each connection parses and plans only once. For hot paths. */
export async function runPrepared<Row>(db: Db, text: string, values: unknown[]): Promise<Row[]> {
  if (!namesByText.has(text)) namesByText.set(text, `prepared_${namesByText.size}`);
  return (await db.executeQuery<Row>(CompiledQuery.raw(text, values))).rows;
}
