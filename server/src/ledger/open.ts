import { newAccount } from "@kotsubu/core/book/book";
import type { AccountRecord } from "@kotsubu/core/book/records";
import type { Instant } from "@kotsubu/core/calendar/day";
import type { Db } from "../db/database";

export async function openAccount(
  db: Db,
  { nisaFromYear, tradesFrom }: Pick<AccountRecord, "nisaFromYear" | "tradesFrom">,
  now: Instant,
): Promise<number> {
  const { id } = await db
    .insertInto("accounts")
    .values({ ...newAccount({ nisaFromYear, tradesFrom }, now), version: 0 })
    .returning("id")
    .executeTakeFirstOrThrow();
  return id;
}
