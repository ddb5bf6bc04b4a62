import { readFileSync } from "node:fs";
import { expect, test } from "vitest";
import { withRequestId } from "../support/client";
import { hasSharedData, sharedFile } from "../support/shared-data";
import { marketServer } from "./support";

const LISTING = `コード,銘柄名,市場・商品区分,33業種区分
9201,日本航空,プライム（内国株式）,空運業
9206,スターフライヤー,スタンダード（内国株式）,空運業
9020,東日本旅客鉄道,プライム（内国株式）,陸運業
9064,ヤマトホールディングス,プライム（内国株式）,陸運業
130a,Ｖｅｒｉｔａｓ　Ｉｎ　Ｓｉｌｉｃｏ,グロース（内国株式）,医薬品
1570,ＮＥＸＴ　ＦＵＮＤＳ　日経平均レバレッジ,ETF・ETN,-`;

test("acceptance 7: the Travel category lists only shares tagged travel", async () => {
  const { operator, codesOf } = await marketServer();
  await operator.post("/operator/listings", LISTING);
  expect((await codesOf("q=&category=travel&class=")).sort()).toEqual(["9020", "9201", "9206"]);
});

test("a listing file adds issues, follows new names and keeps the operator's changes", async () => {
  const { operator, visitor, addShare } = await marketServer();
  expect(await operator.post("/operator/listings", LISTING)).toEqual({ added: 6, changed: 0, unchanged: 0 });
  expect(await visitor.get("/instruments/130A")).toMatchObject({
    name: "Veritas In Silico",
    categories: ["health"],
    growth: true,
  });
  expect(await visitor.get("/instruments/1570")).toMatchObject({ categories: ["etf"], growth: false });
  await addShare("9206", {}, { categories: ["mine"] });
  expect(await operator.post("/operator/listings", LISTING)).toEqual({ added: 0, changed: 1, unchanged: 5 });
  expect(await visitor.get("/instruments/9206")).toMatchObject({
    name: "スターフライヤー",
    categories: ["mine"],
  });
  const bad = await operator.send("POST", "/operator/listings", `${LISTING}\n7203,トヨタ,,\n=1+1,x,,`);
  expect(bad.body.error).toMatch(/^Line 9: "=1\+1" is not a code/);
  expect((await visitor.send("GET", "/instruments/7203")).status).toBe(404);
});

test("rankings come from real plans, purchases, stars and prices", async () => {
  const { addShare, addInstrument, newMember, tick, codesOf, visitor } = await marketServer();
  for (const [code, price] of Object.entries({ A: 499, B: 500, C: 999, D: 1000 }))
    await addShare(code, { "2027-01-07": price });
  for (const code of ["F", "G", "H"]) await addInstrument(code, {}, { "2027-01-07": 10_000 });
  expect(await codesOf("underYen=500")).toEqual(["A"]);
  expect(await codesOf("underYen=1000&sort=price")).toEqual(["A", "B", "C"]);

  const plan = (fundCode) =>
    withRequestId({
      fundCode,
      amountYen: 100,
      frequency: "daily",
      account: "taxable",
      acceptProspectus: true,
    });
  const order = (code) => withRequestId({ code, side: "buy", quantity: 1, account: "taxable" });
  const [first, second] = [await newMember({ cashYen: 9000 }), await newMember({ cashYen: 9000 })];
  for (const code of ["F", "G"]) await first.post("/plans", plan(code));
  await second.post("/plans", plan("G"));
  await second.post(`/plans/${(await second.post("/plans", plan("H"))).id}/cancel`);
  for (const code of ["A", "A", "A", "C"]) await first.post("/orders", order(code));
  await second.post("/orders", order("C"));
  await first.put("/favourites/D", {});
  for (const [code, price] of Object.entries({ A: 500, B: 550, C: 900, D: 1000 })) await tick(code, price);

  expect((await visitor.get("/instruments?sort=plans")).items).toMatchObject([
    { code: "G", rankCount: 2 },
    { code: "F", rankCount: 1 },
  ]);
  expect(await codesOf("sort=bought")).toEqual(["C", "A"]);
  expect(await codesOf("sort=starred")).toEqual(["D"]);
  expect(await codesOf("sort=risers")).toEqual(["B", "A"]);
  expect(await codesOf("sort=fallers")).toEqual(["C"]);
});

test("funds are filtered, sorted, found by nickname and paged", async () => {
  const { addInstrument, codesOf, visitor } = await marketServer();
  await addInstrument("W", {
    tsumitate: true,
    region: "world",
    assetKind: "shares",
    riskLevel: 4,
    trustFeePct: 0.05775,
    aliases: ["オルカン"],
  });
  await addInstrument("B", { region: "japan", assetKind: "bonds", riskLevel: 1, trustFeePct: 0.132 });
  await addInstrument("X", { growth: false });
  const expected = {
    "nisa=tsumitate": ["W"],
    "nisa=growth": ["B", "W"],
    "region=japan": ["B"],
    "assetKind=shares": ["W"],
    "maxRisk=3": ["B"],
    "maxFeePct=0.1": ["W"],
    "sort=fee": ["W", "B", "X"],
    "sort=risk": ["B", "W", "X"],
    "q=おるかん": ["W"],
    "codes=X,W,none": ["W", "X"],
    "class=jp_stock": [],
  };
  for (const [query, codes] of Object.entries(expected)) expect(await codesOf(query), query).toEqual(codes);
  expect((await visitor.get("/instruments/W")).fund.trustFeeYenPer10000).toBe(6);

  const page = await visitor.get("/instruments?limit=2");
  expect(page).toMatchObject({ items: [{ code: "B" }, { code: "W" }], totalCount: 3 });
  expect(await visitor.get(`/instruments?limit=2&cursor=${page.nextCursor}`)).toMatchObject({
    items: [{ code: "X" }],
    nextCursor: null,
  });
  expect((await visitor.send("GET", "/instruments?cursor=x")).status).toBe(400);
});

test.skipIf(!hasSharedData)("the exchange's real list is searched as people type", async () => {
  const { operator, codesOf } = await marketServer();
  const file = readFileSync(sharedFile("listings/jpx-2026-05.csv"));
  expect((await operator.post("/operator/listings", file)).added).toBe(4451);
  expect((await operator.post("/operator/listings", file)).unchanged).toBe(4451);
  const firsts = {
    とよた: "7203",
    ﾄﾖﾀ: "7203",
    "７２０３": "7203",
    ユニクロ: "9983",
    航空: "9201",
    "130a": "130A",
    nintendo: "7974",
  };
  for (const [typed, code] of Object.entries(firsts))
    expect((await codesOf(`q=${typed}`))[0], typed).toBe(code);
});
