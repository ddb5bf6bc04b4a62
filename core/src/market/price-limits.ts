export const MIN_PRICE_YEN = 0.01;
export const MAX_PRICE_YEN = 100_000_000;
