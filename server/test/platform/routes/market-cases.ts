import { randomUUID } from "node:crypto";
import type { Cases } from "./scene";

const theShare = () => ({ params: { code: "7203" } });
const aClosure = () => ({ params: { day: "2027-11-01" } });

const onNewInstrument =
  (terms, body) =>
  async ({ server }) => {
    const code = randomUUID().slice(0, 8).toUpperCase();
    await server.addInstrument(code, terms, { "2027-01-06": 1000 });
    return { params: { code }, body };
  };
const SHARE = { class: "jp_stock" };

export const MARKET_CASES: Cases = {
  "GET /instruments": ["anyone"],
  "GET /instruments/:code": ["anyone", theShare],
  "GET /instruments/:code/prices": ["anyone", theShare],

  "GET /favourites": ["member"],
  "PUT /favourites/:code": ["member", () => ({ ...theShare(), body: { alertsOn: true } })],
  "DELETE /favourites/:code": ["member", theShare],
  "GET /alerts": ["member"],
  "GET /alerts/settings": ["member"],
  "PUT /alerts/settings": ["member", () => ({ body: { thresholdPct: 3 } })],
  "POST /push/register": ["member", () => ({ body: { token: randomUUID(), permission: "granted" } })],

  "PUT /operator/instruments/:code": ["operator", onNewInstrument({}, { name: "Renamed", class: "fund" })],
  "POST /operator/instruments/:code/prices": ["operator", onNewInstrument({}, "date,nav\n2027-01-07,1001\n")],
  "POST /operator/instruments/:code/distributions": [
    "operator",
    onNewInstrument({}, { day: "2027-06-15", yenPer10000Units: 10 }),
  ],
  "POST /operator/instruments/:code/dividends": [
    "operator",
    onNewInstrument(SHARE, { recordDate: "2027-03-31", payDate: "2027-06-15", yenPerShare: 3 }),
  ],
  "POST /operator/instruments/:code/splits": [
    "operator",
    onNewInstrument(SHARE, { day: "2027-06-15", ratio: 2 }),
  ],
  "POST /operator/listings": [
    "operator",
    () => ({
      body: "コード,銘柄名,市場・商品区分,33業種区分\n1301,極洋,プライム（内国株式）,水産・農林業\n",
    }),
  ],
  "PUT /operator/closures/:day": ["operator", aClosure],
  "DELETE /operator/closures/:day": ["operator", aClosure],
  "POST /practice/prices": ["operator", () => ({ body: { code: "7203", price: 2510 } })],
};
