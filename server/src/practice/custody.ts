import type { PracticeHolding } from "@kotsubu/core/api/link";
import type { OutsideHolding } from "@kotsubu/core/book/records";
import type { Context } from "../context";
import type { Custody } from "../firm/linking";

const STATEMENTS_PER_PAGE = 200;

export const SAMPLE_HOLDINGS: PracticeHolding[] = [
  {
    code: "US-SAMPLE",
    name: "サンプル米国株",
    nameEn: "Sample US share",
    class: "us_stock",
    quantity: 1,
    costYen: 21_400,
    valueYen: 24_800,
  },
  {
    code: "CN-SAMPLE",
    name: "サンプル中国株",
    nameEn: "Sample Chinese share",
    class: "cn_stock",
    quantity: 10,
    costYen: 9_200,
    valueYen: 8_300,
  },
  {
    code: "BOND-SAMPLE",
    name: "サンプル債券",
    nameEn: "Sample bond",
    class: "bond",
    quantity: 10_000,
    costYen: 10_000,
    valueYen: 10_020,
  },
  {
    code: "XAU",
    name: "金",
    nameEn: "Gold",
    class: "metal",
    quantity: 0.8,
    costYen: 11_500,
    valueYen: 15_900,
  },
  {
    code: "XPT",
    name: "プラチナ",
    nameEn: "Platinum",
    class: "metal",
    quantity: 0.5,
    costYen: 3_100,
    valueYen: 3_400,
  },
  {
    code: "XAG",
    name: "銀",
    nameEn: "Silver",
    class: "metal",
    quantity: 12,
    costYen: 2_500,
    valueYen: 2_700,
  },
];

/** Their values stay put, so a member's chart moves only with what they do in the app. */
function valued({ clock }: Context, holdings: PracticeHolding[]): OutsideHolding[] {
  return holdings.map((holding) => ({ ...holding, valuedAt: clock.now() }));
}

export const PRACTICE_CUSTODY: Custody = {
  async holdingsOf(context, accountId) {
    const login = await context.db
      .selectFrom("practiceLogins")
      .select("holdings")
      .where("accountId", "=", accountId)
      .executeTakeFirst();
    return login ? valued(context, login.holdings) : [];
  },

  async statementsAfter(context, after) {
    const logins = await context.db
      .selectFrom("practiceLogins")
      .select(["accountId", "holdings"])
      .where("accountId", ">", after)
      .where(({ fn }) => fn<number>("jsonb_array_length", ["holdings"]), ">", 0)
      .orderBy("accountId")
      .limit(STATEMENTS_PER_PAGE)
      .execute();
    return logins.map(({ accountId, holdings }) => ({
      accountId,
      holdings: valued(context, holdings),
    }));
  },
};
