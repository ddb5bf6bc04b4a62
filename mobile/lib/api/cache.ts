import type { Endpoint } from "@kotsubu/core/api/endpoint";
import { DAY_MS } from "@kotsubu/core/calendar/day";
import { QueryClient, type QueryKey } from "@tanstack/react-query";
import { memberDisk } from "@/lib/storage/disk";
import type { ApiError } from "./ApiError";

declare module "@tanstack/react-query" {
  interface Register {
    defaultError: ApiError;
  }
}

// Calls are always tried, and only once: a failure shows its retry button, and nothing is queued offline.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: "always",
      retry: false,
      refetchOnReconnect: "always",
      staleTime: 15_000,
      gcTime: DAY_MS,
    },
    mutations: { networkMode: "always", gcTime: 0 },
  },
});

/** Without `sent`, the key matches every cached reply of the endpoint, paged or not. */
export function queryKeyOf(declared: Endpoint, sent?: object): QueryKey {
  return sent ? [declared.path, sent] : [declared.path];
}

/** Reloads what is on screen from these endpoints, or from all if none is named, and marks the rest stale. */
export async function refresh(...endpoints: Endpoint[]): Promise<void> {
  await queryClient.invalidateQueries({
    predicate: ({ queryKey }) => endpoints.length === 0 || endpoints.some(({ path }) => path === queryKey[0]),
  });
}

export function wipeCache(): void {
  queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
  void queryClient.resetQueries();
  memberDisk.clearAll();
}
