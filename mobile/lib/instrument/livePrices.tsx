import { listFavourites } from "@kotsubu/core/api/favourites";
import { getInstrument, type Instrument, listInstruments, type PriceNow } from "@kotsubu/core/api/market";
import { useIsFocused } from "expo-router";
import { useEffect, useSyncExternalStore } from "react";
import { queryClient } from "@/lib/api/cache";
import { useLiveEvent, useWatchedCodes } from "@/lib/live/hooks";

type CodedPrice = PriceNow & { code: string };

const PRICED_PATHS: unknown[] = [getInstrument.path, listInstruments.path, listFavourites.path];

// The last price heard for each code, from any reply or the socket, so that no two screens disagree.
const latest = new Map<string, PriceNow>();
const listeners = new Set<() => void>();

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** Whether `next` says something new, and is not older than `known`. */
function supersedes(next: PriceNow, known: PriceNow): boolean {
  const differs =
    next.lastPrice !== known.lastPrice ||
    next.prevClose !== known.prevClose ||
    next.updatedAt !== known.updatedAt;
  return differs && !(Date.parse(next.updatedAt ?? "") < Date.parse(known.updatedAt ?? ""));
}

function remember(prices: readonly CodedPrice[]): void {
  for (const price of prices) {
    const known = latest.get(price.code);
    if (!known || supersedes(price, known)) latest.set(price.code, price);
  }
  listeners.forEach((listener) => listener());
}

type PricedReply = Instrument | { items: Instrument[] } | { pages: PricedReply[] };

function pricesIn(reply: PricedReply): CodedPrice[] {
  if ("pages" in reply) return reply.pages.flatMap(pricesIn);
  return "items" in reply ? reply.items : [reply];
}

/** Mounted once. */
export function KeepPricesLive(): null {
  useLiveEvent("price", (message) => remember([message]));
  useEffect(() => {
    const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
      if (
        event.type === "updated" &&
        event.action.type === "success" &&
        PRICED_PATHS.includes(event.query.queryKey[0])
      )
        remember(pricesIn(event.query.state.data));
    });
    return () => {
      unsubscribe();
      latest.clear();
    };
  }, []);
  return null;
}

/** The newest price known. A tick renders only the components that show that code. */
export function usePriceNow(instrument: CodedPrice): PriceNow {
  return useSyncExternalStore(subscribe, () => {
    const heard = latest.get(instrument.code);
    return heard && supersedes(heard, instrument) ? heard : instrument;
  });
}

/** Asks for ticks while its screen is in front. As a component, it spares the screen a render when that changes. */
export function WatchPrices({ of }: { of: readonly Instrument[] | undefined }): null {
  const shown = useIsFocused() ? (of ?? []) : [];
  useWatchedCodes(shown.map(({ code }) => code));
  return null;
}
