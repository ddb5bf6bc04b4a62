import { uniformInt } from "pure-rand/distribution/uniformInt";
import { mersenne } from "pure-rand/generator/mersenne";

export function diceFrom(seed: number) {
  const generator = mersenne(seed);
  const between = (low: number, high: number) => uniformInt(generator, low, high);
  return {
    between,
    percent: (chance: number) => between(1, 100) <= chance,
    pick: <Item>(items: readonly Item[]) => items[between(0, Math.max(0, items.length - 1))],
    /** As likely to have few digits as many. */
    size: (maxDigits: number) => BigInt(between(1, 10 ** between(1, maxDigits))),
    fork: () => diceFrom(between(0, 2 ** 31)),
  };
}
export type Dice = ReturnType<typeof diceFrom>;
