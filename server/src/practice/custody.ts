import type { PracticeHolding } from "@kotsubu/core/api/link";
import type { OutsideHolding } from "@kotsubu/core/book/records";
import { DAY_MS, dayOf, instantOf } from "@kotsubu/core/calendar/day";
import { multiplyDivide } from "@kotsubu/core/money/exact";
import type { Context } from "../context";
import type { Custody } from "../firm/linking";

const STATEMENTS_PER_PAGE = 200;
const SWING_BASIS_POINTS = 400;

export const SAMPLE_HOLDINGS: PracticeHolding[] = [
  {
    code: "US-SAMPLE",
    name: "サンプル米国株 Sample US",
    class: "us_stock",
    quantity: 1,
    costYen: 21_400,
    valueYen: 24_800,
  },
  {
    code: "CN-SAMPLE",
    name: "サンプル中国株 Sample CN",
    class: "cn_stock",
    quantity: 10,
    costYen: 9_200,
    valueYen: 8_300,
  },
  {
    code: "BOND-SAMPLE",
    name: "サンプル債券 Sample bond",
    class: "bond",
    quantity: 10_000,
    costYen: 10_000,
    valueYen: 10_020,
  },
  { code: "XAU", name: "金 Gold", class: "metal", quantity: 0.8, costYen: 11_500, valueYen: 15_900 },
  { code: "XPT", name: "プラチナ Platinum", class: "metal", quantity: 0.5, costYen: 3_100, valueYen: 3_400 },
  { code: "XAG", name: "銀 Silver", class: "metal", quantity: 12, costYen: 2_500, valueYen: 2_700 },
];

/** Drifting values follow slow waves of different lengths, from one business day to the next. Bonds stay put. */
function valued({ clock, market }: Context, holdings: PracticeHolding[], drifts: boolean): OutsideHolding[] {
  const valuedAt = clock.now();
  const dayNumber = instantOf(market.calendar.onOrBefore(dayOf(valuedAt))) / DAY_MS;
  return holdings.map((holding, index) => {
    const wave = drifts && holding.class !== "bond" ? Math.sin(dayNumber / (11 + 4 * index)) : 0;
    const valueYen = multiplyDivide(
      holding.valueYen,
      10_000 + Math.round(wave * SWING_BASIS_POINTS),
      10_000,
      "nearest",
    );
    return { ...holding, valueYen, valuedAt };
  });
}

export const PRACTICE_CUSTODY: Custody = {
  async holdingsOf(context, accountId) {
    const login = await context.db
      .selectFrom("practiceLogins")
      .select(["holdings", "drifts"])
      .where("accountId", "=", accountId)
      .executeTakeFirst();
    return login ? valued(context, login.holdings, login.drifts) : [];
  },

  async statementsAfter(context, after) {
    const logins = await context.db
      .selectFrom("practiceLogins")
      .select(["accountId", "holdings", "drifts"])
      .where("accountId", ">", after)
      .where(({ fn }) => fn<number>("jsonb_array_length", ["holdings"]), ">", 0)
      .orderBy("accountId")
      .limit(STATEMENTS_PER_PAGE)
      .execute();
    return logins.map(({ accountId, holdings, drifts }) => ({
      accountId,
      holdings: valued(context, holdings, drifts),
    }));
  },
};
