import type { Account } from "./account";
import { datesOf, dayAt, yearOf } from "./calendar";
import { basisOf, feeOn, least, nearest, taxOn, unitsWorth, upwards, worth } from "./sums";

/** A command's refusal. Where several rules are broken and the documents give no order, any of them is right. */
export class Refused {
  constructor(readonly codes: string[]) {}
}

export function refuseIf(broken: Record<string, unknown>) {
  const codes = Object.keys(broken).filter((code) => broken[code]);
  if (codes.length > 0) throw new Refused(codes);
}

export function deposit(account: Account, yen: bigint) {
  refuseIf({ amount_not_positive: yen < 1n });
  account.cash += yen;
  account.paidIn += yen;
}

export function withdraw(account: Account, yen: bigint) {
  refuseIf({ amount_not_positive: yen < 1n, insufficient_cash: yen > account.buyingPower });
  account.cash -= yen;
  account.paidIn -= yen;
}

export function openOrder(account: Account, terms) {
  const dates = datesOf(terms.instrument, account.now);
  const order = { state: "open", origin: "order", placedAt: account.now, fee: 0n, ...dates, ...terms };
  if (order.side === "buy") account.year(yearOf(order.settlesOn)).used[order.frame] += order.gross;
  if (yearOf(order.settlesOn) > yearOf(dayAt(account.now))) account.saw("order that counts next year");
  account.open.push(order);
  account.orders.push(order);
  return order;
}

export function buy(account: Account, instrument, { nisa, size, accept }) {
  const frame = nisa ? "growth" : "taxable";
  const { isFund } = instrument;
  const gross = isFund ? size : worth(instrument, size, instrument.priceAt(account.now));
  const fee = feeOn(instrument, "buy", size, gross);
  const year = yearOf(datesOf(instrument, account.now).settlesOn);
  const fits = account.fits(frame, year, gross + fee);
  refuseIf({
    below_minimum: isFund && size < 100n,
    quantity_invalid: !isFund && size < 1n,
    nisa_not_eligible: nisa && !instrument.growth,
    prospectus_required: isFund && !accept && !account.acknowledged.has(instrument.code),
    exceeds_nisa: !fits,
    insufficient_cash: fits && gross + fee > account.buyingPower,
  });
  if (nisa && gross + fee === account.room(frame, year)) account.saw("exactly the remaining allowance");
  account.acknowledged.add(instrument.code);
  return openOrder(account, { instrument, side: "buy", frame, gross, fee, units: isFund ? undefined : size });
}

export function sell(account: Account, instrument, { frame, amount, units, all }) {
  const unsold = account.unsold(account.holding(instrument, frame));
  const price = instrument.priceAt(account.now);
  if (all) units = unsold;
  const byAmount = amount !== undefined;
  refuseIf({
    below_minimum: byAmount && amount < 100n,
    quantity_invalid: !byAmount && !all && units < 1n,
    exceeds_holding: unsold === 0n || (byAmount ? amount > worth(instrument, unsold, price) : units > unsold),
  });
  if (byAmount) units = least(unsold, unitsWorth(instrument, amount, price));
  return openOrder(account, { instrument, side: "sell", frame, units, amount });
}

function close(account: Account, order, state: string) {
  order.state = state;
  account.open = account.open.filter((other) => other !== order);
  if (order.side === "buy") account.year(yearOf(order.settlesOn)).used[order.frame] -= order.gross;
}

export function cancel(account: Account, order) {
  if (order.state === "cancelled") return;
  refuseIf({ not_cancellable: order.state !== "open" || account.now >= order.acceptedAt });
  close(account, order, "cancelled");
  account.saw(order.plan ? "cancelled run" : "cancelled order");
}

export function acquire(account: Account, order) {
  const { instrument, frame, units, price, gross, fee } = order;
  const holding = account.holding(instrument, frame);
  const towards = price > holding.principal ? 1n : -1n;
  holding.principal +=
    towards * nearest(towards * (price - holding.principal) * units, holding.units + units);
  holding.units += units;
  holding.cost += frame === "taxable" ? gross + fee : gross;
  account.cash -= gross + fee;
  account.year(yearOf(order.settlesOn)).used[frame] += gross;
}

function fillBuy(account: Account, order, price: bigint) {
  const { instrument, frame } = order;
  if (instrument.isFund) {
    return acquire(
      account,
      Object.assign(order, { price, units: unitsWorth(instrument, order.gross, price) }),
    );
  }
  const gross = worth(instrument, order.units, price);
  const fee = feeOn(instrument, "buy", order.units, gross);
  if (!account.fits(frame, yearOf(order.settlesOn), gross + fee)) order.reason = "exceeds_nisa";
  else if (gross + fee > account.buyingPower) order.reason = "insufficient_cash";
  if (!order.reason) return acquire(account, Object.assign(order, { price, gross, fee }));
  order.state = "rejected";
  account.saw(`fill rejected as ${order.reason}`);
}

function fillSale(account: Account, order, price: bigint) {
  const { instrument, frame, amount } = order;
  const holding = account.holding(instrument, frame);
  const units = amount ? least(account.unsold(holding), unitsWorth(instrument, amount, price)) : order.units;
  const gross = worth(instrument, units, price);
  const fee = feeOn(instrument, "sell", units, gross);
  const bookCost = nearest(holding.cost * units, holding.units);
  const basis = basisOf(instrument);
  const year = account.year(yearOf(order.settlesOn));
  let gain = gross - fee - bookCost;
  let tax = 0n;
  if (frame === "taxable") {
    gain = gross - fee - upwards(upwards(holding.cost * basis, holding.units) * units, basis);
    year.gain += gain;
    tax = least(gross - fee, taxOn(year.gain) - year.tax);
    year.tax += tax;
    if (tax < 0n) account.saw("tax refund");
  }
  if (amount && gross < amount) account.saw("sale cut to what is held");
  year.freed[frame] += bookCost;
  holding.units -= units;
  holding.cost -= bookCost;
  account.owed.push({ day: order.settlesOn, yen: gross - fee - tax, isSale: true });
  Object.assign(order, { price, units, gross, fee, tax, gain });
}

export function fill(account: Account, order, price: bigint) {
  close(account, order, "executed");
  (order.side === "buy" ? fillBuy : fillSale)(account, order, price);
}
