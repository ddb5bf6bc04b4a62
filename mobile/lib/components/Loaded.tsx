import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { LoadFailure } from "./LoadFailure";
import { Skeleton } from "./Skeleton";
import { StaleNotice } from "./StaleNotice";

interface LoadedProps<Data> {
  query: Pick<UseQueryResult<Data>, "data" | "error" | "dataUpdatedAt"> & { refetch: () => unknown };
  children: (data: Data) => ReactNode;
  /** Leaves "last updated" to the screen's main query. */
  secondary?: boolean;
  /** One block of this height while loading, in place of rows. */
  height?: number;
}

/** A query's states: a skeleton after 2 s, an error with a retry, or the data, dated if it is stale. */
export function Loaded<Data>({ query, children, secondary, height }: LoadedProps<Data>): ReactNode {
  const { data, error } = query;
  // What the server says is gone must not linger from the cache.
  if (error && (data === undefined || error.status === 404))
    return <LoadFailure error={error} onRetry={() => void query.refetch()} />;
  if (data === undefined) return <Skeleton height={height} />;
  return (
    <>
      {!secondary && <StaleNotice query={query} />}
      {children(data)}
    </>
  );
}
