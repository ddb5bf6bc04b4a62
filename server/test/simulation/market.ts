import type { Dice } from "./dice";
import { at, businessDaysAfter, dayAt, dayNamed, isBusinessDay, nameOf } from "./model/calendar";
import { basisOf, nearest, YEN } from "./model/sums";

export const FIRST_DAY = dayNamed("2024-01-04");
export const LAST_DAY = dayNamed("2032-01-20");

const FUNDS = [
  { code: "BULL", priceLag: 2, settlementLag: 1, growth: false, paysEvery: 120 },
  { code: "HOME", priceLag: 0, settlementLag: 3, tsumitate: true, paysEvery: 0 },
  { code: "INCOME", priceLag: 0, settlementLag: 2, paysEvery: 20 },
  { code: "WORLD", priceLag: 1, settlementLag: 4, tsumitate: true, retentionPerMille: 3n, paysEvery: 60 },
];
const SHARES = [{ code: "7203" }, { code: "130A" }];

export const yenOf = (price: bigint) => Number(price) / Number(YEN);

class Instrument {
  priceLag = 0;
  settlementLag = 2;
  tsumitate = false;
  growth = true;
  retentionPerMille = 0n;
  closedDays = new Set<number>();
  /** What the server has been given. `late` holds the NAVs that it has not. */
  prices = new Map<number, bigint>();
  late = new Map<number, bigint>();
  tickedOn = 0;
  distributions: { day: number; rate: bigint }[] = [];
  splits = new Map<number, bigint>();
  /** By the first day on which a purchase would settle after the record date. */
  dividends = new Map<number, { rate: bigint; paidOn: number }>();

  constructor(terms) {
    Object.assign(this, terms);
  }

  /** The last published price, and how many shares one share has become since. */
  private lastPublished(now: number) {
    const today = dayAt(now);
    const isKnown = this.tickedOn === today || now >= (this.isFund ? at(today, 21) : at(today, 15, 30));
    let ratio = 1n;
    for (let day = today; ; day--) {
      if (this.prices.has(day) && (day < today || isKnown)) return [this.prices.get(day)!, ratio];
      ratio *= this.splits.get(day) ?? 1n;
    }
  }

  priceAt(now: number) {
    const [price, ratio] = this.lastPublished(now);
    return nearest(price, ratio);
  }

  valueAt(now: number, units: bigint) {
    const [price, ratio] = this.lastPublished(now);
    return nearest(units * price, ratio * basisOf(this) * YEN);
  }
}

function inventFund(dice: Dice, terms, days: number[]) {
  const fund = new Instrument({ ...terms, isFund: true });
  let nav = dice.between(6_000, 30_000);
  for (const [index, day] of days.entries()) {
    nav += Math.round((nav * dice.between(-200, nav < 8_000 ? 260 : 205)) / 10_000);
    const started = day > FIRST_DAY;
    if (started && terms.paysEvery && index % terms.paysEvery === 0) {
      const rate = dice.between(5, 300);
      nav -= rate;
      fund.distributions.push({ day, rate: BigInt(rate) * YEN });
    }
    if (fund.priceLag > 0 && dice.percent(5)) fund.closedDays.add(day);
    (started && dice.percent(2) ? fund.late : fund.prices).set(day, BigInt(nav) * YEN);
  }
  return fund;
}

function inventShare(dice: Dice, terms, days: number[]) {
  const share = new Instrument({ ...terms, isFund: false });
  let tenths = dice.between(3_000, 30_000);
  for (const day of days) {
    tenths += Math.round((tenths * dice.between(-300, tenths < 5_000 ? 600 : 350)) / 10_000);
    if (day > FIRST_DAY && tenths > 10_000 && dice.percent(1)) {
      const ratio = dice.between(2, 3);
      share.splits.set(day, BigInt(ratio));
      tenths = Math.round(tenths / ratio);
    }
    // Companies often split on the day that a share goes without its dividend.
    if (day > FIRST_DAY && dice.percent(share.splits.has(day) ? 30 : 1))
      share.dividends.set(day, {
        rate: BigInt(dice.between(1, 3000)) * 100n,
        paidOn: day + dice.between(20, 70),
      });
    share.prices.set(day, BigInt(tenths) * 1000n);
  }
  return share;
}

export function inventMarket(dice: Dice) {
  const days = Array.from({ length: LAST_DAY - FIRST_DAY + 11 }, (_, n) => FIRST_DAY - 10 + n).filter(
    isBusinessDay,
  );
  const funds = FUNDS.map((terms) => inventFund(dice, terms, days));
  const shares = SHARES.map((terms) => inventShare(dice, terms, days));
  return { funds, shares, all: [...funds, ...shares] };
}

export function priceFile(instrument, prices: Iterable<[number, bigint]>) {
  const rows = [...prices].map(([day, price]) => `${nameOf(day)},${yenOf(price)}`);
  return [instrument.isFund ? "date,nav" : "date,close", ...rows].join("\n");
}

export async function publish(operator, instrument) {
  const { code, priceLag, settlementLag, tsumitate, growth } = instrument;
  const path = `/operator/instruments/${code}`;
  const closedDays = [...instrument.closedDays].map(nameOf);
  const retentionPct = Number(instrument.retentionPerMille) / 10;
  const terms = instrument.isFund
    ? { class: "fund", priceLag, settlementLag, tsumitate, growth, closedDays, retentionPct }
    : { class: "jp_stock", unitSize: 100 };
  await operator.put(path, { name: code, ...terms });
  for (const { day, rate } of instrument.distributions)
    await operator.post(`${path}/distributions`, { day: nameOf(day), yenPer10000Units: yenOf(rate) });
  for (const [day, ratio] of instrument.splits)
    await operator.post(`${path}/splits`, { day: nameOf(day), ratio: Number(ratio) });
  for (const [day, { rate, paidOn }] of instrument.dividends) {
    const recordDate = nameOf(businessDaysAfter(day, 1));
    await operator.post(`${path}/dividends`, {
      recordDate,
      payDate: nameOf(paidOn),
      yenPerShare: yenOf(rate),
    });
  }
  await operator.post(`${path}/prices`, priceFile(instrument, instrument.prices));
}
