import type { Side } from "@kotsubu/core/api/money";
import { getQuote, type Ticket } from "@kotsubu/core/api/orders";
import type { UseQueryResult } from "@tanstack/react-query";
import { useApi } from "@/lib/api/hooks";
import { useLiveEvent, useWatchedCodes } from "@/lib/live/hooks";

// A ticket's dates change at the cut-off, which no event announces.
const RECHECK_MS = 15_000;

export function useTicket(code: string, side: Side): UseQueryResult<Ticket> {
  const quote = useApi(
    getQuote,
    { params: { code }, query: { side } },
    { staleTime: 0, refetchInterval: RECHECK_MS },
  );
  useWatchedCodes(quote.data ? [code] : []);
  useLiveEvent("price", (tick) => tick.code === code && void quote.refetch({ cancelRefetch: false }));
  return quote;
}
