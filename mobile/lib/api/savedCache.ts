import { dehydrate, type DehydratedState, hydrate } from "@tanstack/react-query";
import Constants from "expo-constants";
import debounce from "lodash.debounce";
import { memberDisk } from "@/lib/storage/disk";
import { queryClient } from "./cache";

// Another version's replies may have another shape.
const KEY = `queries-${Constants.expoConfig?.version}`;
const MAX_SAVED_CHARACTERS = 1_000_000;

/** Every reply that fits, the members' own before the market's and the newest first. A list keeps its first page. */
function serialise(): string {
  const { queries } = dehydrate(queryClient, {
    shouldDehydrateMutation: () => false,
    // A failed refresh leaves the last good reply, which is just what is wanted offline.
    shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && meta?.saved !== false,
  });
  const rank = ({ meta }: (typeof queries)[number]): number => (meta?.access === "anyone" ? 1 : 0);
  queries.sort(
    (first, second) => rank(first) - rank(second) || second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );

  let room = MAX_SAVED_CHARACTERS;
  const kept: string[] = [];
  for (const query of queries) {
    const text = JSON.stringify({
      ...query,
      state: {
        ...query.state,
        data: firstPageOf(query.state.data),
        status: "success",
        error: null,
        fetchFailureReason: null,
        fetchMeta: null,
        isInvalidated: true,
      },
    });
    if (text.length > room) continue;
    room -= text.length;
    kept.push(text);
  }
  return `{"mutations":[],"queries":[${kept.join(",")}]}`;
}

function firstPageOf(data: unknown): unknown {
  const { pages, pageParams } = (data ?? {}) as { pages?: unknown[]; pageParams?: unknown[] };
  return pages && pageParams ? { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) } : data;
}

/** Synchronous, so that the first frame already has the member's figures. They count as stale. */
export function restoreCache(): void {
  const saved = memberDisk.getString(KEY);
  if (saved) hydrate(queryClient, JSON.parse(saved) as DehydratedState);
}

/** Saves replies as they come, until the returned function is called. */
export function keepCacheSaved(): () => void {
  const save = debounce(() => memberDisk.set(KEY, serialise()), 500, { maxWait: 2000 });
  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    // Live prices and optimistic edits are set by hand, and too often to be worth a write.
    if (event.type === "updated" && event.action.type === "success" && !event.action.manual) save();
  });
  return () => {
    unsubscribe();
    save.cancel();
  };
}

export function forgetSavedCache(): void {
  memberDisk.remove(KEY);
}
