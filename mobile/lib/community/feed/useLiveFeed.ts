import { type Feed, listPosts, type Post } from "@kotsubu/core/api/community";
import { useIsFocused } from "expo-router";
import debounce from "lodash.debounce";
import { useEffect, useEffectEvent, useMemo, useRef, useState } from "react";
import { queryClient, queryKeyOf } from "@/lib/api/cache";
import { type PagedQuery, useApi, usePagedApi } from "@/lib/api/hooks";
import { useLiveEvent, useReconnected } from "@/lib/live/hooks";
import { useSession } from "@/lib/session/useSession";

export const FEED_PAGE_SIZE = 20;
const PEEK_EVERY_MS = 3000;

export interface FeedChoice {
  feed?: Feed;
  code?: string;
}

interface LiveFeed {
  query: PagedQuery<Post>;
  /** The loaded posts, without those that came after the reader began. */
  posts: Post[] | undefined;
  /** How many newer posts wait, up to a page. */
  waitingCount: number;
  showNewest: () => Promise<void>;
  /** Rises each time the newest are shown, when the list starts again from its top. */
  edition: number;
}

/** A feed that holds still: whatever reloads it, newer posts wait until the reader asks for them. */
export function useLiveFeed(choice: FeedChoice): LiveFeed {
  const myId = useSession().user?.id;
  const parts = { query: { ...choice, limit: FEED_PAGE_SIZE } };
  const query = usePagedApi(listPosts, parts);
  const { data: peeked, refetch: peek } = useApi(listPosts, parts, {
    enabled: false,
    saved: false,
    gcTime: 0,
  });
  const { data, isFetching } = query;

  const [edition, setEdition] = useState(0);
  const [top, setTop] = useState<number>();
  if (top === undefined && data?.[0] && !isFetching) setTop(data[0].position);
  if (top !== undefined && data === undefined) setTop(undefined);
  const posts = useMemo(() => data?.filter(({ position }) => position <= (top ?? position)), [data, top]);
  const newer = [...(data ?? []), ...(peeked?.items ?? [])].filter(
    ({ position }) => position > (top ?? (data?.length === 0 ? 0 : Infinity)),
  );
  const waitingCount = Math.min(new Set(newer.map(({ id }) => id)).size, FEED_PAGE_SIZE);

  async function startFrom({ data: page, error }: Awaited<ReturnType<typeof peek>>): Promise<void> {
    if (error || !page) return void (await query.refetch());
    const queryKey = [...queryKeyOf(listPosts, parts), "paged"];
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, { pages: [page], pageParams: [undefined] });
    setTop(page.items[0]?.position);
    setEdition((count) => count + 1);
  }
  const showNewest = (): Promise<void> => peek().then(startFrom);

  // There is no place to keep in an empty list, and nobody wants their own post behind a pill.
  const dueId = (posts?.length === 0 ? newer[0] : newer.find(({ authorId }) => authorId === myId))?.id;
  const showDue = useEffectEvent(showNewest);
  useEffect(() => {
    if (dueId) void showDue();
  }, [dueId]);

  // The server decides what belongs in a feed, so a message only prompts a look, and only while it is in view.
  const peekSoon = useMemo(
    () => debounce(() => void peek(), PEEK_EVERY_MS, { leading: true, maxWait: PEEK_EVERY_MS }),
    [peek],
  );
  const focused = useIsFocused();
  const missed = useRef(false);
  useEffect(() => {
    if (focused && missed.current) peekSoon();
    if (focused) missed.current = false;
  }, [focused, peekSoon]);
  useEffect(() => peekSoon.cancel, [peekSoon]);

  function notice(): void {
    if (!focused) missed.current = true;
    else if (waitingCount < FEED_PAGE_SIZE) peekSoon();
  }
  useLiveEvent("post.created", ({ parentId, code }) => {
    if (parentId === null && (choice.code ?? code) === code) notice();
  });
  useReconnected(notice);

  return { query, posts, waitingCount, showNewest, edition };
}
