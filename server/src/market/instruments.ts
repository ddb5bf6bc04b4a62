import type { InstrumentTerms } from "@kotsubu/core/api/market-operator";
import type { Day } from "@kotsubu/core/calendar/day";
import { Refusal } from "@kotsubu/core/refusal";
import type { Db } from "../db/database";
import { changeMarket } from "./store";

export function refuseChange(cause: string): never {
  throw new Refusal("market_change_refused", { cause });
}

/** Fields that are left out keep their value, or take their default on a new instrument. */
export async function saveInstrument(
  trx: Db,
  version: number,
  code: string,
  { closedDays, ...terms }: InstrumentTerms & { prominence?: number },
): Promise<void> {
  const stored = await trx.selectFrom("instruments").selectAll().where("code", "=", code).executeTakeFirst();
  const fields = {
    ...terms,
    version,
    closedDays: closedDays && JSON.stringify([...new Set(closedDays)].sort()),
  };
  if (!stored) {
    const unitSize = terms.unitSize ?? (terms.class === "jp_stock" ? undefined : 1);
    await trx
      .insertInto("instruments")
      .values({ ...fields, code, unitSize })
      .execute();
    return;
  }
  if (stored.class !== terms.class) refuseChange(`${code} is a ${stored.class}, and its class cannot change`);
  const isRewritten = (["prospectus", "prospectusEn"] as const).some(
    (text) => terms[text] !== undefined && terms[text] !== stored[text],
  );
  const prospectusVersion = Math.max(
    terms.prospectusVersion ?? 0,
    stored.prospectusVersion + Number(isRewritten),
  );
  await trx
    .updateTable("instruments")
    .set({ ...fields, prospectusVersion })
    .where("code", "=", code)
    .execute();
}

/** Gives the closures in force afterwards. */
export function setClosure(db: Db, day: Day, isClosed: boolean): Promise<Day[]> {
  return changeMarket(db, async (trx) => {
    const stored = await trx.selectFrom("marketState").select("closures").executeTakeFirstOrThrow();
    const others = stored.closures.filter((closure) => closure !== day);
    const closures = isClosed ? [...others, day].sort() : others;
    await trx
      .updateTable("marketState")
      .set({ closures: JSON.stringify(closures) })
      .execute();
    return closures;
  });
}
