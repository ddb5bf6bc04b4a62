import type { Reply } from "@kotsubu/core/api/endpoint";
import type { importListings } from "@kotsubu/core/api/market-operator";
import type { Category } from "@kotsubu/core/market/categories";
import type { Insertable } from "kysely";
import type { Db } from "../db/database";
import { readListingFile, type ListedIssue } from "./files/listing-file";
import { refuseChange } from "./instruments";
import { KNOWN_SHARES } from "./known-shares";
import { changeMarket } from "./store";
import type { MarketTables } from "./tables";

const INDUSTRIES: Partial<Record<Category, string>> = {
  it: "情報・通信業",
  travel: "空運業",
  shopping: "小売業",
  food: "食料品 水産・農林業",
  cars: "輸送用機器 ゴム製品",
  electronics: "電気機器 精密機器",
  health: "医薬品",
  finance: "銀行業 証券、商品先物取引業 保険業 その他金融業",
  energy: "電気・ガス業 石油・石炭製品 鉱業",
  housing: "建設業 不動産業",
  industry: "機械 化学 鉄鋼 非鉄金属 金属製品 ガラス・土石製品 パルプ・紙 繊維製品 卸売業 海運業 その他製品",
  services: "サービス業 陸運業 倉庫・運輸関連業",
};
const CATEGORY_BY_INDUSTRY = new Map(
  Object.entries(INDUSTRIES).flatMap(([category, names]) => names.split(" ").map((name) => [name, category])),
);

/** The exchange's size classes, smallest first. */
const SIZES = ["Small 2", "Small 1", "Mid400", "Large70", "Core30"];
const ROWS_PER_INSERT = 1000;

function termsOf({
  code,
  name,
  segment,
  industry,
  size,
}: ListedIssue): Omit<Insertable<MarketTables["instruments"]>, "version"> {
  const isListedFund = /ETF|REIT/.test(segment);
  const category = isListedFund ? "etf" : CATEGORY_BY_INDUSTRY.get(industry);
  return {
    code,
    class: "jp_stock",
    unitSize: isListedFund || segment === "出資証券" ? 1 : 100,
    // NISA takes no leveraged or inverse products.
    growth: !(isListedFund && /レバレッジ|インバース|ブル(?![ーァ-ン])|ベア|2倍/.test(name)),
    categories: category ? [category] : [],
    prominence: SIZES.findIndex((known) => size.endsWith(known)) + 1,
    ...KNOWN_SHARES.get(code),
    name,
  };
}

/** Adds new issues and follows changed names. Whatever else the operator has set stays. */
export function importListingFile(db: Db, bytes: Uint8Array): Promise<Reply<typeof importListings>> {
  const issues = readListingFile(bytes);
  return changeMarket(db, async (trx, version) => {
    const rows = await trx.selectFrom("instruments").select(["code", "name", "class"]).execute();
    const stored = new Map(rows.map((row) => [row.code, row]));
    const clash = issues.find(({ code }) => (stored.get(code)?.class ?? "jp_stock") !== "jp_stock");
    if (clash) refuseChange(`the code ${clash.code} is in use by something that is not a listed share`);

    const differing = issues.filter(({ code, name }) => stored.get(code)?.name !== name);
    for (let start = 0; start < differing.length; start += ROWS_PER_INSERT) {
      await trx
        .insertInto("instruments")
        .values(
          differing.slice(start, start + ROWS_PER_INSERT).map((issue) => ({ ...termsOf(issue), version })),
        )
        .onConflict((conflict) =>
          conflict.column("code").doUpdateSet((row) => ({ name: row.ref("excluded.name"), version })),
        )
        .execute();
    }
    const changed = differing.filter(({ code }) => stored.has(code)).length;
    return { added: differing.length - changed, changed, unchanged: issues.length - differing.length };
  });
}
