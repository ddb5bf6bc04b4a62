import { datesOf, dayAt, nameOf, yearOf } from "./model/calendar";
import { buy, cancel, deposit, sell, withdraw } from "./model/orders";
import { cancelPlan, createPlan, editPlan, pausePlan, resumePlan, skipRun } from "./model/plans";
import { basisOf, most, worth } from "./model/sums";

// A wish is a request and the same command on the model. `once` marks those that carry a request ID.

const nameIfAny = (day?: number) => day && nameOf(day);
const accountName = (nisa: boolean) => (nisa ? "nisa" : "taxable");
/** A limit itself, or just to either side of it. */
const around = (dice, limit: bigint) => most(0n, limit + dice.pick([-1n, 0n, 0n, 1n]));

/** On the eve of a split, that share is all that anyone trades. */
function inFavour({ market, account }) {
  const splitting = market.shares.filter(({ splits }) => splits.has(dayAt(account.now) + 1));
  return splitting.length > 0 ? splitting : market.all;
}

function toDeposit({ account, dice, digits }, amountYen = dice.percent(3) ? 0n : dice.size(digits) * 10n) {
  return { path: "/deposits", once: true, body: { amountYen }, apply: () => deposit(account, amountYen) };
}

function toWithdraw({ account, dice, digits, hoards }) {
  const amountYen = !hoards && dice.percent(30) ? around(dice, account.buyingPower) : dice.size(digits);
  const body = { amountYen, password: "" };
  return { path: "/withdrawals", once: true, body, apply: () => withdraw(account, amountYen) };
}

function toBuy(member) {
  const { account, dice, digits } = member;
  const instrument = dice.pick(inFavour(member));
  const nisa = dice.percent(55);
  const year = yearOf(datesOf(instrument, account.now).settlesOn);
  const limit = nisa ? account.room("growth", year) : account.buyingPower;
  const yen = dice.percent(nisa ? 25 : 5) ? around(dice, limit) : dice.size(digits - 1) * 7n;
  const size = instrument.isFund ? yen : yen / worth(instrument, 1n, instrument.priceAt(account.now));
  const accept = dice.percent(50);
  return {
    path: "/orders",
    once: true,
    body: {
      code: instrument.code,
      side: "buy",
      account: accountName(nisa),
      [instrument.isFund ? "amountYen" : "quantity"]: size,
      acceptProspectus: accept,
    },
    apply: () => buy(account, instrument, { nisa, size, accept }),
  };
}

function toSell(member) {
  const { account, dice, hoards } = member;
  const holdings = inFavour(member).flatMap((instrument) => account.holdingsOf(instrument));
  const holding = dice.pick(holdings);
  if (!holding) return;
  const { instrument, frame } = holding;
  const unsold = account.unsold(holding);
  // A hoarder only nibbles at NISA, and so comes to its lifetime limits.
  const nibbles = hoards && frame !== "taxable";
  const part = (whole: bigint) =>
    nibbles
      ? (dice.size(1) * basisOf(instrument)) / 10n
      : dice.percent(25)
        ? around(dice, whole)
        : (whole * dice.size(2)) / 100n;
  const way = dice.pick(["units", instrument.isFund ? "amount" : "units", nibbles ? "units" : "all"]);
  const whole = way === "amount" ? worth(instrument, unsold, instrument.priceAt(account.now)) : unsold;
  const size = way === "all" || part(whole);
  const field = { all: "all", amount: "amountYen", units: instrument.isFund ? "units" : "quantity" }[way];
  const where = frame === "taxable" ? { account: frame } : { account: "nisa", frame };
  return {
    path: "/orders",
    once: true,
    body: { code: instrument.code, side: "sell", ...where, [field]: size },
    apply: () => sell(account, instrument, { frame, [way]: size }),
  };
}

function toCancel({ account, dice }) {
  const order = dice.pick(dice.percent(85) ? account.open : account.orders.slice(-5));
  if (!order || (!order.id && order.state !== "open")) return;
  return { order, path: "/orders/:id/cancel", apply: () => cancel(account, order) };
}

function toChooseReinvestment({ account, dice, market }) {
  const fund = dice.pick(market.funds);
  const reinvest = dice.percent(65);
  if (account.holdingsOf(fund).length === 0) return;
  const apply = () => void account.takesCash[reinvest ? "delete" : "add"](fund.code);
  return { method: "PUT", path: `/holdings/${fund.code}/reinvestment`, body: { reinvest }, apply };
}

function scheduleFrom(dice) {
  return dice.pick([
    { frequency: "daily" },
    { frequency: "weekly", dayOfWeek: dice.between(1, 5) },
    { frequency: "monthly", dayOfMonth: dice.pick([1, 3, 29, 30, 31, dice.between(1, 31)]) },
  ]);
}

const planAmount = ({ dice, digits }) => dice.size(digits - 2) * 5n + (dice.percent(90) ? 100n : 0n);
const overflowFrom = (dice) => dice.pick(["none", "none", "growth", "taxable"]);
const bonusFrom = (dice) =>
  dice.percent(30)
    ? { months: [dice.between(1, 6), dice.between(7, 12)], amount: 100n + dice.size(5) }
    : null;

function onTheWire({ amount, stepUp, bonus, ...rest }) {
  const asSent = bonus && { months: bonus.months, amountYen: bonus.amount };
  return { amountYen: amount, stepUpYen: stepUp, bonus: asSent, ...rest };
}

const livePlans = (account) => account.plans.filter(({ status }) => status !== "cancelled");

function toStartPlan(member) {
  const { account, dice, market } = member;
  if (livePlans(account).length >= 4 || account.plans.length >= 60) return;
  const fund = dice.pick(market.funds);
  const [nisa, accept] = [dice.percent(75), dice.percent(80)];
  const start = dice.percent(50) ? dayAt(account.now) + dice.between(0, 20) : undefined;
  const choices = {
    ...scheduleFrom(dice),
    amount: planAmount(member),
    stepUp: dice.percent(50) ? dice.size(4) : 0n,
    bonus: bonusFrom(dice),
    overflow: overflowFrom(dice),
  };
  const terms = { fundCode: fund.code, account: accountName(nisa), startDate: nameIfAny(start) };
  return {
    path: "/plans",
    once: true,
    body: { ...terms, acceptProspectus: accept, ...onTheWire(choices) },
    apply: () => createPlan(account, fund, { nisa, accept, start, ...choices }),
  };
}

function toChangePlan(member) {
  const { account, dice, pace } = member;
  const plan = dice.pick(dice.percent(95) ? livePlans(account) : account.plans);
  if (!plan || plan.isStanding) return;
  const act = (verb: string, body, apply) => ({ plan, path: `/plans/:id/${verb}`, body, apply });
  const edit = (changes) => {
    const apply = () => editPlan(account, plan, changes);
    return { plan, method: "PATCH", path: "/plans/:id", body: onTheWire(changes), apply };
  };
  const resumeOn = dice.percent(70) ? dayAt(account.now) + dice.between(0, 20) : undefined;
  const skip = dice.percent(75);
  if (dice.between(1, 8 * pace) === 1) return act("cancel", {}, () => cancelPlan(plan));
  if (dice.percent(plan.status === "paused" ? 50 : 3))
    return act("resume", {}, () => resumePlan(account, plan));
  return dice.pick([
    edit({ amount: planAmount(member) }),
    edit(scheduleFrom(dice)),
    edit(dice.pick([{ overflow: overflowFrom(dice) }, { bonus: bonusFrom(dice) }, { stepUp: dice.size(4) }])),
    act("skip", { skip }, () => skipRun(plan, skip)),
    act("pause", { resumeOn: nameIfAny(resumeOn) }, () => pausePlan(account, plan, resumeOn)),
  ]);
}

const WISHES = [
  [toDeposit, 14],
  [toWithdraw, 5],
  [toBuy, 30],
  [toSell, 20],
  [toCancel, 9],
  [toChooseReinvestment, 2],
  [toStartPlan, 6],
  [toChangePlan, 14],
].flatMap(([wish, weight]) => Array(weight).fill(wish));

/** Chance alone seldom fills the tsumitate frame year after year, so some start with a plan that they never touch. */
export function firstWishesOf(member) {
  const { account, market, standingPlan } = member;
  if (!standingPlan) return [];
  const fund = market.funds.find(({ code }) => code === "HOME");
  const choices = { ...standingPlan, stepUp: 0n, overflow: "growth" };
  const body = { fundCode: fund.code, account: "nisa", acceptProspectus: true, ...onTheWire(choices) };
  const apply = () => createPlan(account, fund, { nisa: true, accept: true, isStanding: true, ...choices });
  return [toDeposit(member, 30_000_000n), { path: "/plans", once: true, body, apply }];
}

export function wishOf(member) {
  for (;;) {
    const wish = member.dice.pick(WISHES)(member);
    if (wish) return wish;
  }
}
