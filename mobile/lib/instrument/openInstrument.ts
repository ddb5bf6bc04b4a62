import type { Instrument } from "@kotsubu/core/api/market";
import { router } from "expo-router";
import { firstRangeOf, prefetchPrices } from "./prices";

let tapped: Instrument | undefined;

/** Given a whole row, the detail screen shows its name and price without waiting for the server. */
export function openInstrument(target: Instrument | string): void {
  if (typeof target !== "string") {
    tapped = target;
    prefetchPrices(target.code, [firstRangeOf(target)]);
  }
  router.push(`/instrument/${typeof target === "string" ? target : target.code}`);
}

export function tappedInstrument(code: string): Instrument | undefined {
  return tapped?.code === code ? tapped : undefined;
}
