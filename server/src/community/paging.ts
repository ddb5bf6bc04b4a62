import type { PositionPage } from "@kotsubu/core/api/community";

/** The cursor and row count for a query that goes newest first. One row more shows whether a next page exists. */
export function newestFirst({ cursor, limit }: PositionPage): [number, number] {
  return [Number(cursor ?? Number.MAX_SAFE_INTEGER), limit + 1];
}

export function oldestFirst({ cursor, limit }: PositionPage): [number, number] {
  return [Number(cursor ?? 0), limit + 1];
}
