import { yenOf } from "./market";
import type { Account } from "./model/account";
import { dayAt, instantAt, nameOf, yearOf } from "./model/calendar";
import { nextPurchase } from "./model/plans";
import { total } from "./model/sums";

// The model's state in the API's words. The server's reply must hold each field given here.

export function predictOrder(account: Account, order) {
  const { instrument, side, frame, origin, state } = order;
  const waiting = account.now < order.acceptedAt ? "pending" : "accepted";
  const [gross, fee, tax] = [order.gross, order.fee, order.tax ?? 0n];
  return {
    code: instrument.code,
    side,
    frame,
    origin,
    pricingDate: nameOf(order.pricedOn),
    settlementDate: nameOf(order.settlesOn),
    status: state === "open" ? waiting : state,
    reason: order.reason ?? null,
    ...(state === "open" && { acceptedAt: instantAt(order.acceptedAt) }),
    ...(state === "open" && side === "buy" && { totalYen: gross + fee }),
    ...(state === "executed" && {
      [instrument.isFund ? "units" : "quantity"]: order.units,
      fillPrice: yenOf(order.price),
      grossYen: gross,
      commissionYen: fee,
      taxYen: tax,
      gainYen: order.gain ?? null,
      totalYen: side === "buy" ? gross + fee : gross - fee - tax,
    }),
  };
}

export function predictPlan(account: Account, plan) {
  const inState = (state: string) =>
    plan.runs.flatMap(({ order }) => (order?.state === state ? [order] : []));
  const bought = inState("executed");
  const next = nextPurchase(account, plan);
  return {
    status: plan.status,
    frame: plan.frame,
    amountYen: plan.amount,
    nextRun: next ? nameOf(next.day) : null,
    nextAmountYen: next?.yen ?? null,
    runCount: bought.length,
    totalInvestedYen: total(bought.map(({ gross }) => gross)),
    units: total(bought.map(({ units }) => units)),
    pendingYen: total(inState("open").map(({ gross }) => gross)),
  };
}

export function predictRun({ day, order, outcome, reason }) {
  const date = nameOf(day);
  if (!order) return { date, outcome, reason };
  if (order.state === "cancelled") return { date, outcome: "skipped", reason: "order_cancelled" };
  return {
    date,
    outcome: order.state === "open" ? "ordered" : "bought",
    amountYen: order.gross,
    frame: order.frame,
  };
}

export function predictPayout({ instrument, frame, day, units, gross, special, tax, reinvested = false }) {
  return {
    code: instrument.code,
    paidOn: nameOf(day),
    account: frame === "taxable" ? frame : "nisa",
    quantity: units,
    grossYen: gross,
    specialYen: special,
    taxYen: tax,
    amountYen: gross - tax,
    reinvested,
  };
}

export function predictAssets(account: Account) {
  const year = yearOf(dayAt(account.now));
  const holdings = [...account.holdings.values()]
    .filter(({ units }) => units > 0n)
    .map(({ instrument, frame, units, cost, principal }) => ({
      code: instrument.code,
      frame,
      quantity: units,
      costYen: cost,
      marketValueYen: instrument.valueAt(account.now, units),
      principal: instrument.isFund ? yenOf(principal) : null,
    }));
  const incomingYen = total(account.owed.filter(({ isSale }) => isSale).map(({ yen }) => yen));
  return {
    holdings,
    nisa: ["tsumitate", "growth"].map((frame) => ({
      frame,
      year,
      usedYen: account.year(year).used[frame],
      remainingYen: account.room(frame, year),
    })),
    balances: {
      buyingPowerYen: account.buyingPower,
      heldYen: account.held,
      incomingYen,
      paidInYen: account.paidIn,
      totalYen: account.cash + incomingYen + total(holdings.map(({ marketValueYen }) => marketValueYen)),
    },
  };
}
