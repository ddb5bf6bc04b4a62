import type { ChartRange } from "@kotsubu/core/api/common";
import { getPrices, type PricePoint } from "@kotsubu/core/api/market";
import type { QueryKey } from "@tanstack/react-query";
import { queryClient, queryKeyOf } from "@/lib/api/cache";
import { call } from "@/lib/api/call";

interface PricesQuery {
  queryKey: QueryKey;
  queryFn: () => Promise<PricePoint[]>;
  meta: Record<string, unknown>;
}

export function pricesQuery(code: string, range: ChartRange): PricesQuery {
  const parts = { params: { code }, query: { range } };
  return {
    queryKey: queryKeyOf(getPrices, parts),
    queryFn: () => call(getPrices, parts),
    meta: { access: getPrices.access },
  };
}

/** Loads ranges that may be wanted next. They are saved for offline use only once they have been shown. */
export function prefetchPrices(code: string, ranges: readonly ChartRange[]): void {
  for (const range of ranges) {
    const query = pricesQuery(code, range);
    if (!queryClient.getQueryState(query.queryKey))
      void queryClient.prefetchQuery({ ...query, meta: { saved: false } });
  }
}

export function firstRangeOf({ class: assetClass }: { class: string }): ChartRange {
  return assetClass === "jp_stock" ? "1D" : "1Y";
}
