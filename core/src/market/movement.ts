import { DECIMAL_SCALE, multiplyDivide, scaled } from "../money/exact";

export interface Movement {
  change: number;
  changePct: number;
}

/** How a price moved. The yen are exact; the percentage is for display only. */
export function movementBetween(fromPrice: number, toPrice: number): Movement {
  const scaledChange = scaled(toPrice) - scaled(fromPrice);
  return { change: scaledChange / DECIMAL_SCALE, changePct: (scaledChange * 100) / scaled(fromPrice) };
}

/** What an amount put in at one price is worth at another, to the nearest yen. */
export function worthAfterMove(amountYen: number, fromPrice: number, toPrice: number): number {
  return multiplyDivide(amountYen, scaled(toPrice), scaled(fromPrice), "nearest");
}
