// Prices are in ten-thousandths of a yen, so that every sum here is in whole numbers.
export const YEN = 10_000n;

export const least = (...values: bigint[]) => values.reduce((a, b) => (a < b ? a : b));
export const most = (...values: bigint[]) => values.reduce((a, b) => (a > b ? a : b));
export const total = (values: bigint[]) => values.reduce((a, b) => a + b, 0n);
export const nearest = (top: bigint, bottom: bigint) => (2n * top + bottom) / (2n * bottom);
export const upwards = (top: bigint, bottom: bigint) => (top + bottom - 1n) / bottom;

export const basisOf = (instrument) => (instrument.isFund ? 10_000n : 1n);
export const worth = (instrument, units: bigint, price: bigint) =>
  nearest(units * price, basisOf(instrument) * YEN);

export const paidOn = (instrument, units: bigint, rate: bigint) =>
  (units * rate) / (basisOf(instrument) * YEN);

export function unitsWorth(fund, yen: bigint, nav: bigint) {
  const units = (yen * 10_000n * YEN) / nav;
  return worth(fund, units, nav) < yen ? units + 1n : units;
}

export const taxOn = (yen: bigint) => (yen > 0n ? (yen * 15_315n) / 100_000n + (yen * 5n) / 100n : 0n);

export function feeOn(instrument, side: string, units: bigint, gross: bigint) {
  if (instrument.isFund) return side === "sell" ? (gross * instrument.retentionPerMille) / 1000n : 0n;
  if (units >= 100n) return least(gross, most(55n, (gross * 11n) / 10_000n));
  return side === "sell" ? least(gross, most(52n, (gross * 55n) / 10_000n)) : 0n;
}
