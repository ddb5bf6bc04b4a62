import { readFileSync } from "node:fs";
import { addDays } from "@kotsubu/core/calendar/day";
import { expect, test } from "vitest";
import { withRequestId } from "../support/client";
import { hasSharedData, sharedFile } from "../support/shared-data";
import { connectSocket } from "../support/socket";
import { marketServer } from "./support";

const buy = (code, size) =>
  withRequestId({ code, side: "buy", account: "taxable", acceptProspectus: true, ...size });

test("an instrument with no price yet breaks nothing", async () => {
  const { addShare, addInstrument, visitor, chartOf, codesOf, newMember } = await marketServer();
  await addShare("7203");
  await addInstrument("F");
  expect(await visitor.get("/instruments/7203")).toMatchObject({
    lastPrice: null,
    series: [],
    unitSize: 100,
    fund: null,
  });
  expect(await visitor.get("/instruments/F")).toMatchObject({
    growth: true,
    tsumitate: false,
    fund: { riskLevel: null, purchaseFeeYen: 0 },
  });
  expect([await chartOf("7203", "1D"), await chartOf("F", "5Y"), await codesOf("sort=risers")]).toEqual([
    [],
    [],
    [],
  ]);
  const member = await newMember();
  await member.put("/favourites/7203", {});
  expect((await member.get("/favourites?range=1D")).items).toMatchObject([{ code: "7203", points: [] }]);
  expect((await visitor.send("GET", "/instruments/none/prices")).status).toBe(404);
});

test("one price and change on every route and on the socket, and none from the future", async () => {
  const server = await marketServer();
  await server.addShare("A", { "2027-01-06": 100, "2027-01-07": 102, "2027-01-08": 900, "2027-01-12": 999 });
  const member = await server.newMember();
  await member.put("/favourites/A", {});
  async function expectEverywhere(price) {
    expect(await member.get("/instruments/A")).toMatchObject(price);
    expect((await member.get("/instruments")).items[0]).toMatchObject(price);
    expect((await member.get("/quote/A")).lastPrice).toBe(price.lastPrice);
    for (const range of ["1D", "1M", "5Y"]) {
      const [favourite] = (await member.get(`/favourites?range=${range}`)).items;
      expect(favourite).toMatchObject(price);
      const ends = [
        favourite.series.at(-1),
        favourite.points.at(-1).price,
        (await server.chartOf("A", range)).at(-1).price,
      ];
      expect(ends).toEqual(Array(3).fill(price.lastPrice));
    }
  }
  await expectEverywhere({ lastPrice: 102, prevClose: 100, change: 2 });

  const live = await connectSocket(server.url);
  live.send({ type: "watch", codes: ["A"] });
  await server.tick("A", 103);
  await server.tick("A", 107.1);
  const moved = { lastPrice: 107.1, prevClose: 102, change: 5.1, changePct: 5 };
  await expect.poll(() => live.heard.findLast(({ type }) => type === "price")).toMatchObject(moved);
  await expectEverywhere(moved);

  await server.moveClock("2027-01-12T15:29:00+09:00");
  await expectEverywhere(moved);
  await server.moveClock("2027-01-12T15:30:00+09:00");
  await expectEverywhere({ lastPrice: 999, prevClose: 107.1 });
});

test("an imported close outlasts the day's last tick", async () => {
  const { addShare, tick, moveClock, visitor } = await marketServer();
  await addShare("A");
  await tick("A", 100);
  await tick("A", 101);
  await moveClock("2027-01-08T18:00:00+09:00");
  await addShare("A", { "2027-01-08": 105 });
  await addShare("A", {}, { name: "Renamed" });
  expect(await visitor.get("/instruments/A")).toMatchObject({ name: "Renamed", lastPrice: 105 });
});

test("acceptance 5: each range covers its own dates, and 1D is the last session on a closed day", async () => {
  const { addShare, addInstrument, tick, moveClock, chartOf } = await marketServer();
  const closes = Object.fromEntries(
    Array.from({ length: 2000 }, (_, back) => [addDays("2027-01-07", -back), 500 + back]),
  );
  await addShare("A", closes);
  await addInstrument("F", {}, closes);
  await tick("A", 501);
  await moveClock("2027-01-08T13:00:30+09:00");
  await tick("A", 502);
  await moveClock("2027-01-10T12:00:00+09:00");
  expect(await chartOf("A", "1D")).toEqual([
    { ts: "2027-01-08T10:00:00+09:00", price: 501 },
    { ts: "2027-01-08T13:00:30+09:00", price: 502 },
  ]);
  for (const [range, first] of Object.entries({
    "1M": "2026-12-10",
    "3M": "2026-10-10",
    "1Y": "2026-01-10",
    "5Y": "2022-01-10",
  })) {
    const points = await chartOf("A", range);
    expect([points[0].ts, points.at(-1).ts]).toEqual([
      `${first}T15:30:00+09:00`,
      "2027-01-08T15:30:00+09:00",
    ]);
  }
  expect(await chartOf("F", "1D")).toEqual([]);
});

test("a share order fills at the first tick after it, and a fund's tick is that day's NAV", async () => {
  const { addShare, addInstrument, tick, moveClock, newMember, operator } = await marketServer();
  await addShare("A", { "2027-01-07": 300 });
  await addInstrument("F", {}, { "2027-01-07": 10_000 });
  const member = await newMember({ cashYen: 10_000 });
  const share = await member.post("/orders", buy("A", { quantity: 1 }));
  const fund = await member.post("/orders", buy("F", { amountYen: 100 }));
  await tick("A", 310);
  await tick("A", 320);
  await tick("F", 20_000);
  await moveClock("2027-01-08T21:00:00+09:00");
  expect(await member.get(`/orders/${share.id}`)).toMatchObject({ status: "executed", fillPrice: 310 });
  expect(await member.get(`/orders/${fund.id}`)).toMatchObject({ status: "executed", units: 50 });
  expect((await operator.send("POST", "/practice/prices", { code: "F", price: 21_000 })).body.error).toMatch(
    /already filled/,
  );
});

test("a file is taken whole or not at all, twice changes nothing, and a used NAV stays", async () => {
  const { addInstrument, moveClock, newMember, operator, chartOf } = await marketServer();
  await addInstrument("F", {}, { "2027-01-07": 10_000 });
  const send = (rows) => operator.send("POST", "/operator/instruments/F/prices", `date,nav\n${rows}`);
  const member = await newMember({ cashYen: 100 });
  const { id } = await member.post("/orders", buy("F", { amountYen: 100 }));
  await moveClock("2027-01-13T10:00:00+09:00");

  expect((await send("2027-01-07,10001\n2027-01-08,12500")).body).toMatchObject({
    added: 1,
    changed: 1,
    unchanged: 0,
  });
  expect(await member.get(`/orders/${id}`)).toMatchObject({ status: "executed", units: 80 });
  expect((await send("2027-01-07,10001\n2027-01-08,12500")).body).toMatchObject({
    added: 0,
    changed: 0,
    unchanged: 2,
  });
  expect(await send("2027-01-12,13000\n2027-01-08,12501")).toMatchObject({
    status: 422,
    body: { error: expect.stringMatching(/^Line 3: orders were filled at 12500/) },
  });
  expect((await send("2027-01-12,13000\n2027-01-13,x")).status).toBe(422);
  expect((await chartOf("F", "1M")).map(({ price }) => price)).toEqual([10_001, 12_500]);
});

test("the evening's file may correct a close, unless an order was filled at that close", async () => {
  const { addShare, tick, moveClock, newMember, operator } = await marketServer();
  const member = await newMember({ cashYen: 1000 });
  for (const code of ["A", "B"]) {
    await addShare(code, { "2027-01-07": 300, "2027-01-08": 305 });
    await member.post("/orders", buy(code, { quantity: 1 }));
  }
  await tick("A", 310);
  await moveClock("2027-01-08T18:00:00+09:00");
  const correct = (code) =>
    operator.send("POST", `/operator/instruments/${code}/prices`, "date,close\n2027-01-08,312");
  expect((await correct("A")).body.changed).toBe(1);
  expect((await correct("B")).body.error).toMatch(/orders were filled at 305/);
});

test("a NAV file's distribution column and a dividend's record date reach holders", async () => {
  const { addShare, addInstrument, tick, moveClock, newMember, operator, visitor } = await marketServer();
  await addInstrument("F", {}, { "2027-01-07": 10_000, "2027-01-08": 10_000 });
  await addShare("A", { "2027-01-07": 300 });
  const member = await newMember({ cashYen: 20_000 });
  await member.post("/orders", buy("F", { amountYen: 10_000, account: "nisa" }));
  await member.post("/orders", buy("A", { quantity: 10, account: "nisa" }));
  await tick("A", 300);
  const file = "基準日,基準価額,分配金\n2027/01/15,10100,90";
  expect((await operator.post("/operator/instruments/F/prices", file)).distributions).toBe(1);
  expect((await operator.post("/operator/instruments/F/prices", file)).distributions).toBe(0);
  // The record date is a Sunday, so Friday's holders count, and they bought by Wednesday.
  await operator.post("/operator/instruments/A/dividends", {
    recordDate: "2027-01-31",
    payDate: "2027-03-01",
    yenPerShare: 2.5,
  });
  expect((await visitor.get("/instruments/A")).payouts).toEqual([]);

  await moveClock("2027-03-02T10:00:00+09:00");
  expect((await visitor.get("/instruments/A")).payouts).toEqual([{ exDate: "2027-01-28", yen: 2.5 }]);
  expect((await member.get("/dividends")).items).toMatchObject([
    { code: "A", amountYen: 25 },
    { code: "F", amountYen: 90 },
  ]);
  const corrected = await operator.send("POST", "/operator/instruments/F/distributions", {
    day: "2027-01-15",
    yenPer10000Units: 80,
  });
  expect(corrected.body.error).toMatch(/already took effect/);
});

test("closures, kept terms and prospectus versions", async () => {
  const { addInstrument, operator, visitor } = await marketServer();
  await addInstrument("F", {
    priceLag: 1,
    closedDays: ["2027-02-01", "2026-12-25", "2027-01-18"],
    prospectus: "One",
  });
  await addInstrument("F", { prospectus: "One" });
  expect((await visitor.get("/instruments/F")).fund).toMatchObject({
    priceLag: 1,
    comingClosedDays: ["2027-01-18", "2027-02-01"],
    prospectus: { version: 1 },
  });
  await addInstrument("F", { prospectus: "Two" });
  expect((await visitor.get("/instruments/F")).fund.prospectus).toMatchObject({ version: 2, text: "Two" });

  await operator.put("/operator/closures/2027-01-12");
  expect((await visitor.get("/quote/F")).pricingDate).toBe("2027-01-13");
  await operator.delete("/operator/closures/2027-01-12");
  expect((await visitor.get("/quote/F")).pricingDate).toBe("2027-01-12");
});

test("bad market data is refused, and only the operator may send any", async () => {
  const { addShare, operator, newMember } = await marketServer();
  await addShare("A");
  const member = await newMember();
  const statusOf = async (...request) => (await operator.send(...request)).status;
  for (const price of [0, -1, 1e15, 1.00001, "5"])
    expect(await statusOf("POST", "/practice/prices", { code: "A", price })).toBe(400);
  expect(await statusOf("POST", "/practice/prices", { code: "B", price: 1 })).toBe(404);
  expect(await statusOf("PUT", "/operator/instruments/A", { name: "A", class: "fund" })).toBe(422);
  expect(await statusOf("PUT", "/operator/instruments/A", { name: "A\0", class: "jp_stock" })).toBe(400);
  expect(await statusOf("POST", "/operator/instruments/A/splits", { day: "2027-02-01", ratio: 1.5 })).toBe(
    400,
  );
  expect(
    await statusOf("POST", "/operator/instruments/A/distributions", {
      day: "2027-02-01",
      yenPer10000Units: 1,
    }),
  ).toBe(422);
  expect(await statusOf("POST", "/operator/instruments/A/prices", "")).toBe(422);
  expect(
    (await member.send("POST", "/operator/instruments/A/prices", "date,close\n2027-01-07,1")).status,
  ).toBe(401);
});

test.skipIf(!hasSharedData)("Toyota, held through its split of 2021, shows no fall of 80%", async () => {
  const { addShare, operator, newMember, moveClock, chartOf } = await marketServer({
    now: "2021-09-27T10:00:00+09:00",
  });
  await addShare("7203");
  await operator.post(
    "/operator/instruments/7203/prices",
    readFileSync(sharedFile("prices/7203-unadjusted.csv")),
  );
  await operator.post("/operator/instruments/7203/splits", { day: "2021-09-29", ratio: 5 });
  const member = await newMember({ cashYen: 11_000 });
  await member.post("/orders", buy("7203", { quantity: 1 }));
  await moveClock("2021-09-29T16:00:00+09:00");
  expect((await member.get("/assets")).holdings).toMatchObject([{ quantity: 5, marketValueYen: 10_365 }]);
  expect((await chartOf("7203", "1M")).slice(-2).map(({ price }) => price)).toEqual([2077, 2073]);
});
