import { MINUTE_MS, type Day, type Instant } from "@kotsubu/core/calendar/day";
import type { Context } from "../context";

/** Covers a setting that was still being saved during a sweep, and servers whose clocks differ. */
const OVERLAP_MS = MINUTE_MS;

/** Which of an instrument's watchers this server has been through today, so that the next tick can pass over them. */
export interface Sweep {
  tradingDate: Day;
  /** Every threshold up to this one. */
  sweptPct: number;
  /** Those armed from this instant on are looked at again. */
  armedSince: Instant;
}

const sweeps = new WeakMap<Context, Map<string, Sweep>>();

export function sweepOf(context: Context, code: string, tradingDate: Day): Sweep {
  const last = sweeps.get(context)?.get(code);
  return last?.tradingDate === tradingDate
    ? last
    : { tradingDate, sweptPct: 0, armedSince: Date.now() - OVERLAP_MS };
}

export function noteSweep(context: Context, code: string, sweep: Sweep): void {
  sweeps.set(context, (sweeps.get(context) ?? new Map<string, Sweep>()).set(code, sweep));
}
