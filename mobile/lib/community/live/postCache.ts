import { getPost, type Post } from "@kotsubu/core/api/community";
import { ApiError } from "@/lib/api/ApiError";
import { queryClient } from "@/lib/api/cache";
import { call } from "@/lib/api/call";

/** Gives the post to keep in its place, or null to drop it. */
type PostChange = (post: Post) => Post | null;

/** A post in the moderator's queue carries its reports, and must stay there when it is hidden. */
function isPost(value: object): value is Post {
  return "authorId" in value && "position" in value && !("reports" in value);
}

/** Gives the very same value where nothing inside it changes, so that only the changed rows are drawn again. */
function rewritten(value: unknown, change: PostChange): unknown {
  if (typeof value !== "object" || value === null) return value;
  if (isPost(value)) return change(value);
  const before: unknown[] = Object.values(value);
  const after = before.map((part) => rewritten(part, change));
  if (after.every((part, index) => part === before[index])) return value;
  if (Array.isArray(value)) return after.filter((part, index) => part !== null || before[index] === null);
  return Object.fromEntries(Object.keys(value).map((key, index) => [key, after[index]]));
}

/** Finds posts by their shape in every cached reply, so no list of the queries that hold them is needed. */
export function changeCachedPosts(change: PostChange): void {
  for (const query of queryClient.getQueryCache().getAll()) {
    const data = rewritten(query.state.data, change);
    if (data === query.state.data) continue;
    const only = { queryKey: query.queryKey, exact: true };
    if (data === null) {
      void queryClient.resetQueries(only);
      continue;
    }
    query.setState({ data });
    // A page that is on its way would bring the old pages back with it.
    if (query.state.fetchStatus === "fetching") void queryClient.invalidateQueries(only);
  }
}

export function replaceCachedPost(id: string, fresh: Post | null): void {
  changeCachedPosts((post) => (post.id === id ? fresh : post));
}

/** Asks the server again for one post, if the phone holds it. */
export async function reloadCachedPost(id: string): Promise<void> {
  let isHeld = false;
  changeCachedPosts((post) => {
    isHeld ||= post.id === id;
    return post;
  });
  if (!isHeld) return;
  try {
    replaceCachedPost(id, await call(getPost, { params: { id } }));
  } catch (error) {
    // After any other failure, reconnecting reloads everything.
    if (error instanceof ApiError && error.status === 404) replaceCachedPost(id, null);
  }
}

export function cacheMentions(id: string): boolean {
  return queryClient
    .getQueryCache()
    .getAll()
    .some(({ state }) => JSON.stringify(state.data ?? null).includes(id));
}
