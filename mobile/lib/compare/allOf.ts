import type { UseQueryResult } from "@tanstack/react-query";
import type { ApiError } from "@/lib/api/ApiError";

interface Together<Data> {
  data: Data[] | undefined;
  error: ApiError | null;
  dataUpdatedAt: number;
  refetch: () => void;
}

/** Several queries as one, which has data once they all do and is as old as the oldest. */
export function allOf<Data>(results: UseQueryResult<Data>[]): Together<Data> {
  const replies = results.map(({ data }) => data).filter((data) => data !== undefined);
  return {
    data: replies.length === results.length ? replies : undefined,
    error: results.find(({ error }) => error)?.error ?? null,
    dataUpdatedAt: Math.min(...results.map(({ dataUpdatedAt }) => dataUpdatedAt)),
    refetch: () => results.forEach((result) => void result.refetch()),
  };
}
