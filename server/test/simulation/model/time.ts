import type { Account } from "./account";
import { at, dayAt, yearOf } from "./calendar";
import { acquire, fill } from "./orders";
import { endPause, runPlan } from "./plans";
import { least, most, paidOn, taxOn, unitsWorth } from "./sums";

function collect(account: Account) {
  const today = dayAt(account.now);
  for (const { day, yen } of account.owed) if (day <= today) account.cash += yen;
  account.owed = account.owed.filter(({ day }) => day > today);
}

function applyShareActions(account: Account, share, day: number) {
  const ratio = share.splits.get(day);
  const dividend = share.dividends.get(day);
  if (!ratio && !dividend) return;
  for (const holding of account.holdingsOf(share)) {
    const { frame, units } = holding;
    const gross = paidOn(share, units, dividend?.rate ?? 0n);
    if (gross > 0n) {
      const tax = frame === "taxable" ? taxOn(gross) : 0n;
      account.owed.push({ day: dividend.paidOn, yen: gross - tax, isSale: false });
      account.payouts.push({
        instrument: share,
        frame,
        day: dividend.paidOn,
        units,
        gross,
        special: 0n,
        tax,
      });
      account.saw("dividend");
    }
    holding.units *= ratio ?? 1n;
  }
  for (const order of ratio ? account.open.filter(({ instrument }) => instrument === share) : []) {
    if (order.side === "sell") order.units *= ratio;
    account.saw(`split across an open ${order.side}`);
  }
}

function reinvest(account: Account, fund, day: number, frame: string, yen: bigint) {
  if (!account.fits(frame, yearOf(day), yen)) {
    frame = "taxable";
    account.saw("reinvestment past the allowance");
  }
  const price = fund.prices.get(day);
  const terms = { instrument: fund, side: "buy", origin: "reinvestment", state: "executed", frame, fee: 0n };
  const order = {
    ...terms,
    units: unitsWorth(fund, yen, price),
    price,
    gross: yen,
    pricedOn: day,
    settlesOn: day,
  };
  account.orders.push(order);
  acquire(account, order);
}

function distribute(account: Account, holding, { day, rate }) {
  const { instrument, frame, units } = holding;
  const specialRate = least(rate, most(0n, holding.principal - instrument.prices.get(day)));
  const gross = paidOn(instrument, units, rate);
  const special = least(holding.cost, paidOn(instrument, units, specialRate));
  const tax = frame === "taxable" ? taxOn(gross - special) : 0n;
  holding.principal -= specialRate;
  holding.cost -= special;
  account.year(yearOf(day)).freed[frame] += special;
  account.cash += gross - tax;
  if (gross === 0n) return;
  const reinvested = !account.takesCash.has(instrument.code) && account.unsold(holding) > 0n;
  account.payouts.push({ instrument, frame, day, units, gross, special, tax, reinvested });
  if (special > 0n && special < gross) account.saw("distribution partly of principal");
  if (reinvested) reinvest(account, instrument, day, frame, gross - tax);
  else account.saw("distribution in cash");
}

const comingDistribution = (account: Account, fund) =>
  fund.distributions[(account.paidCounts[fund.code] ??= 0)];

function payDistribution(account: Account, fund, lastDay: number) {
  const coming = comingDistribution(account, fund);
  if (!(coming?.day <= lastDay)) return false;
  const holdings = ["taxable", "growth", "tsumitate"]
    .map((frame) => account.holding(fund, frame))
    .filter(({ units }) => units > 0n);
  if (account.open.some(({ instrument, pricedOn }) => instrument === fund && pricedOn < coming.day)) {
    account.saw("distribution behind an order's late NAV");
    return false;
  }
  if (holdings.length > 0 && !fund.prices.has(coming.day)) return false;
  for (const holding of holdings) distribute(account, holding, coming);
  account.paidCounts[fund.code]++;
  return true;
}

function fillFundOrder(account: Account, lastDay: number) {
  const order = account.open.find(
    ({ instrument, pricedOn }) =>
      instrument.isFund &&
      pricedOn <= lastDay &&
      instrument.prices.has(pricedOn) &&
      !(pricedOn >= comingDistribution(account, instrument)?.day),
  );
  if (!order) return false;
  if (account.now > at(order.pricedOn, 21)) account.saw("fill at a late NAV");
  fill(account, order, order.instrument.prices.get(order.pricedOn));
  return true;
}

/** Units priced before a distribution receive it, however late their NAV, so no order passes one. */
export function priceFunds(account: Account, { funds }) {
  const lastDay = dayAt(account.now - at(0, 21));
  while (funds.some((fund) => payDistribution(account, fund, lastDay)) || fillFundOrder(account, lastDay));
  collect(account);
}

export function fillShares(account: Account, shares) {
  for (const order of account.open)
    if (shares.includes(order.instrument) && order.acceptedAt <= account.now)
      fill(account, order, order.instrument.prices.get(dayAt(account.now)));
}

export function passTime(account: Account, market, until: number) {
  for (let day = dayAt(account.now); day <= dayAt(until); day++) {
    const reach = (moment: number) => moment > account.now && moment <= until && (account.now = moment);
    const plans = account.plans.filter(({ status }) => status !== "cancelled");
    if (reach(at(day, 0))) {
      collect(account);
      for (const share of market.shares) applyShareActions(account, share, day);
      for (const plan of plans) endPause(account, plan, day);
    }
    if (reach(at(day, 8))) for (const plan of plans) runPlan(account, plan, day);
    if (reach(at(day, 15, 30))) fillShares(account, market.shares);
    if (reach(at(day, 21))) priceFunds(account, market);
  }
  account.now = until;
}
