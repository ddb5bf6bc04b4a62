import { addDays, instantOf, type Day } from "@kotsubu/core/calendar/day";
import type { Selectable, SelectQueryBuilder } from "kysely";
import type { Db } from "../db/database";
import type { Tables } from "../db/tables";
import { lowestIdAt } from "../ledger/ids";

/** An account's orders placed between two Japan days, newest first. */
export function ordersBetween(
  db: Db,
  accountId: number,
  { from, to }: { from?: Day; to?: Day },
): SelectQueryBuilder<Tables, "orders", Selectable<Tables["orders"]>> {
  let query = db.selectFrom("orders").selectAll().where("accountId", "=", accountId).orderBy("id", "desc");
  if (from) query = query.where("id", ">=", lowestIdAt(instantOf(from)));
  if (to) query = query.where("id", "<", lowestIdAt(instantOf(addDays(to, 1))));
  return query;
}
