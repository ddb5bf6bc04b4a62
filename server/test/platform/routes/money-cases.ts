import { withRequestId } from "../../support/client";
import { type Cases, DAILY_PLAN, FUND_BUY } from "./scene";

const theOrder = ({ order }) => ({ params: { id: order.id } });
const thePlan = ({ plan }) => ({ params: { id: plan.id } });
const theFund = () => ({ params: { code: "F1" } });

async function aHolding({ server, order }) {
  await server.operator.post("/operator/instruments/F1/prices", `date,nav\n${order.pricingDate},10000`);
  await server.moveClock(`${order.pricingDate}T22:00:00+09:00`);
  return { ...theFund(), body: { reinvest: true } };
}

async function aDividend({ server, owner }) {
  await server.addInstrument("9432", { class: "jp_stock" }, { "2027-01-07": 150 });
  await owner.post("/orders", withRequestId({ code: "9432", side: "buy", account: "nisa", quantity: 10 }));
  await server.moveClock("2027-01-12T10:00:00+09:00");
  await server.operator.post("/practice/prices", { code: "9432", price: 150 });
  await server.operator.post("/operator/instruments/9432/dividends", {
    recordDate: "2027-01-14",
    payDate: "2027-01-15",
    yenPerShare: 3,
  });
  await server.moveClock("2027-01-18T10:00:00+09:00");
  return { params: { id: (await owner.get("/dividends")).items[0].id } };
}

export const MONEY_CASES: Cases = {
  "GET /quote/:code": ["anyone", theFund],
  "POST /orders": ["trader", () => ({ body: withRequestId(FUND_BUY) })],
  "GET /orders": ["holder"],
  "GET /orders/:id": ["holder own", theOrder],
  "POST /orders/:id/cancel": ["trader own", theOrder],

  "POST /plans": ["trader", () => ({ body: withRequestId(DAILY_PLAN) })],
  "POST /plans/preview": ["trader own", ({ plan }) => ({ body: { ...DAILY_PLAN, planId: plan.id } })],
  "GET /plans": ["holder"],
  "GET /plans/outlook": ["holder"],
  "GET /plans/:id": ["holder own", thePlan],
  "GET /plans/:id/runs": ["holder own", thePlan],
  "GET /plans/:id/progress": ["holder own", thePlan],
  "GET /plans/:id/calendar": ["holder own", (scene) => ({ ...thePlan(scene), query: { day: "2027-01-20" } })],
  "PATCH /plans/:id": ["trader own", (scene) => ({ ...thePlan(scene), body: { amountYen: 200 } })],
  "POST /plans/:id/skip": ["trader own", (scene) => ({ ...thePlan(scene), body: { skip: true } })],
  "POST /plans/:id/pause": ["trader own", thePlan],
  "POST /plans/:id/resume": ["trader own", thePlan],
  "POST /plans/:id/cancel": ["trader own", thePlan],
  "GET /instruments/:code/whatif": ["anyone", theFund],

  "GET /assets": ["holder"],
  "GET /assets/history": ["holder"],
  "GET /holdings/:code/trades": ["holder", theFund],
  "PUT /holdings/:code/reinvestment": ["trader own", aHolding],
  "POST /deposits": ["trader", () => ({ body: withRequestId({ amountYen: 1000 }) })],
  "POST /withdrawals": [
    "trader",
    () => ({ body: withRequestId({ amountYen: 1000, password: "none is set" }) }),
  ],
  "GET /transfers": ["holder"],
  "GET /dividends": ["holder"],
  "GET /dividends/:id": ["holder own", aDividend],

  "POST /practice/accounts": ["operator", () => ({ body: { cashYen: 1000 } })],
  "POST /practice/clock": [
    "operator",
    async ({ server }) => ({ body: { now: (await server.visitor.get("/service")).now } }),
  ],
};
