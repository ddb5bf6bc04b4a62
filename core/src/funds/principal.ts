import { DECIMAL_SCALE, multiplyDivide, scaled } from "../money/exact";

/** The individual principal, a unit-weighted purchase NAV, after one more purchase. */
export function principalAfterBuying(
  principal: number,
  heldUnits: number,
  nav: number,
  boughtUnits: number,
): number {
  const gap = scaled(nav) - scaled(principal);
  const move = multiplyDivide(Math.abs(gap), boughtUnits, heldUnits + boughtUnits, "nearest");
  return (scaled(principal) + Math.sign(gap) * move) / DECIMAL_SCALE;
}

/** The part of a distribution, per 10,000 units, that takes the NAV below the principal and so only returns it. */
export function splitDistribution(
  principal: number,
  navAfter: number,
  yenPerBasis: number,
): { special: number; principalAfter: number } {
  const special = Math.min(scaled(yenPerBasis), Math.max(0, scaled(principal) - scaled(navAfter)));
  return { special: special / DECIMAL_SCALE, principalAfter: (scaled(principal) - special) / DECIMAL_SCALE };
}
