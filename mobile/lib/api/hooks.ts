import type { Page } from "@kotsubu/core/api/common";
import type { Endpoint, Reply } from "@kotsubu/core/api/endpoint";
import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query";
import { sessionToken } from "@/lib/session/token";
import { useStore } from "@/lib/storage/store";
import type { ApiError } from "./ApiError";
import { queryClient, queryKeyOf, refresh } from "./cache";
import { call, type Parts } from "./call";

interface ReadOptions {
  enabled?: boolean;
  /** Keeps the last reply on screen while one for other parts loads. */
  keepPrevious?: boolean;
  /** Off for personal details, which must not be written to the phone's storage. */
  saved?: boolean;
}

type QueryOptions<Data, Selected> = ReadOptions &
  Omit<UseQueryOptions<Data, ApiError, Selected>, "queryKey" | "queryFn" | "enabled">;

type ItemOf<E extends Endpoint> = Reply<E> extends Page<infer Item> ? Item : never;

/** `data` is every item loaded so far. */
export type PagedQuery<Item> = UseInfiniteQueryResult<Item[], ApiError>;

// The hooks' own signatures check the parts; `call` cannot, for an endpoint that is still generic.
const send = call as <Data>(
  declared: Endpoint,
  parts: object,
  options?: { signal: AbortSignal },
) => Promise<Data>;

function useMayCall(declared: Endpoint): boolean {
  return useStore(sessionToken) !== null || declared.access === "anyone";
}

/** Reads an endpoint. A members' endpoint stays idle for a visitor. */
export function useApi<E extends Endpoint, Selected = Reply<E>>(
  declared: E,
  parts: Parts<E>,
  { enabled = true, keepPrevious, saved, ...options }: QueryOptions<Reply<E>, Selected> = {},
): UseQueryResult<Selected, ApiError> {
  return useQuery<Reply<E>, ApiError, Selected>({
    queryKey: queryKeyOf(declared, parts),
    queryFn: ({ signal }) => send(declared, parts, { signal }),
    enabled: useMayCall(declared) && enabled,
    meta: { access: declared.access, saved },
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    ...options,
  });
}

/** Loads a reply that may be wanted next, unless it is at hand. It is saved for offline use only once shown. */
export async function prefetch<E extends Endpoint>(declared: E, parts: Parts<E>): Promise<void> {
  const queryKey = queryKeyOf(declared, parts);
  if (queryClient.getQueryState(queryKey)) return;
  await queryClient.prefetchQuery({
    queryKey,
    queryFn: ({ signal }) => send(declared, parts, { signal }),
    meta: { saved: false },
  });
}

function itemsOf<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

/** Reads an `{items, nextCursor}` endpoint page by page, for a `PagedList`. */
export function usePagedApi<E extends Endpoint>(
  declared: E,
  parts: Parts<E>,
  { enabled = true, keepPrevious, saved }: ReadOptions = {},
): PagedQuery<ItemOf<E>> {
  const { query } = parts as { query?: object };
  return useInfiniteQuery({
    queryKey: [...queryKeyOf(declared, parts), "paged"],
    queryFn: ({ signal, pageParam }) =>
      send<Page<ItemOf<E>>>(declared, { ...parts, query: { ...query, cursor: pageParam } }, { signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: itemsOf<ItemOf<E>>,
    enabled: useMayCall(declared) && enabled,
    meta: { access: declared.access, saved },
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
}

/** Writes through an endpoint, then reloads the endpoints in `refreshes`: all of them unless it is given. */
export function useApiMutation<E extends Endpoint, Context = unknown>(
  declared: E,
  {
    refreshes,
    ...options
  }: { refreshes?: Endpoint[] } & Omit<
    UseMutationOptions<Reply<E>, ApiError, Parts<E>, Context>,
    "mutationFn"
  > = {},
): UseMutationResult<Reply<E>, ApiError, Parts<E>, Context> {
  return useMutation({
    ...options,
    mutationFn: async (parts) => {
      const reply = await send<Reply<E>>(declared, parts);
      if (refreshes?.length !== 0) void refresh(...(refreshes ?? []));
      return reply;
    },
  });
}
