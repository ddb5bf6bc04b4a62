import { expect, test } from "vitest";
import { allocationOf, byClass, unrealised } from "../src/assets/allocation";

const holdings = [
  { code: "GOLD", class: "metal", costYen: 1000, marketValueYen: 1000 },
  { code: "SMALL", class: "fund", costYen: 600, marketValueYen: 500 },
  { code: "LARGE", class: "fund", costYen: 2400, marketValueYen: 3500 },
];

test("holdings are grouped by class, the largest first", () => {
  expect(byClass(holdings).map((total) => [total.valueYen, total.holdings.map(({ code }) => code)])).toEqual([
    [4000, ["LARGE", "SMALL"]],
    [1000, ["GOLD"]],
  ]);
});

test("the unrealised gain is measured on what was paid", () => {
  expect(unrealised(holdings)).toEqual({ costYen: 4000, valueYen: 5000, gainYen: 1000, gainPct: 25 });
});

test("cash in the allocation counts holds and proceeds on their way", () => {
  expect(allocationOf({ holdings, buyingPowerYen: 3000, heldYen: 1500, incomingYen: 500 })).toEqual([
    { kind: "fund", valueYen: 4000, percent: 40 },
    { kind: "metal", valueYen: 1000, percent: 10 },
    { kind: "cash", valueYen: 5000, percent: 50 },
  ]);
});

test("an empty account has no slices", () => {
  expect(allocationOf({ holdings: [], buyingPowerYen: 0, heldYen: 0, incomingYen: 0 })).toEqual([]);
});
