import { collectVerdicts } from "../accounts/application/decide";
import { valueOutsideHoldingsDaily } from "../accounts/link/outside";
import { finishTransfers } from "../assets/transfers";
import type { Context } from "../context";
import { followPriceSource } from "../market/ticks";

/** Work that falls due with time, apart from the accounts' own. Each can be repeated, and run by several servers at once. */
export const CYCLE_STEPS: ((context: Context) => Promise<void>)[] = [
  followPriceSource,
  finishTransfers,
  collectVerdicts,
  valueOutsideHoldingsDaily,
];
