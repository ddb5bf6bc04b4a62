import { type CommunityMessage, getPost, listPosts, listReplies } from "@kotsubu/core/api/community";
import { listModerationLog, listQueuedPosts, listQueuedProfiles } from "@kotsubu/core/api/moderation";
import { getProfile, listFollowers, listMemberPosts } from "@kotsubu/core/api/people";
import type { Endpoint } from "@kotsubu/core/api/endpoint";
import { queryClient, queryKeyOf, refresh } from "@/lib/api/cache";
import { useLiveEvent } from "@/lib/live/hooks";
import { useSession } from "@/lib/session/useSession";
import { cacheMentions, changeCachedPosts, reloadCachedPost, replaceCachedPost } from "./postCache";

type PostMessage = Extract<CommunityMessage, { id: string }>;

function refreshAbout(id: string, ...endpoints: Endpoint[]): void {
  for (const declared of endpoints) {
    void queryClient.invalidateQueries({ queryKey: queryKeyOf(declared, { params: { id } }) });
  }
}

/** A post that comes or goes changes its conversation, or its author's profile. */
function refreshAround({ parentId, authorId }: PostMessage): void {
  if (parentId === null) return refreshAbout(authorId, getProfile, listMemberPosts);
  refreshAbout(parentId, listReplies);
  void reloadCachedPost(parentId);
}

/** Mounted once. Applies the community's socket messages to whatever the phone holds. */
export function KeepPostsFresh(): null {
  const myId = useSession().user?.id;

  function withdraw(message: PostMessage): void {
    // Authors still see what was hidden, in some places and not others.
    if (message.type === "post.hidden" && message.authorId === myId) return void refresh();
    replaceCachedPost(message.id, null);
    refreshAround(message);
  }

  useLiveEvent("post.created", refreshAround);
  useLiveEvent("post.edited", ({ id }) => void reloadCachedPost(id));
  useLiveEvent("post.hidden", withdraw);
  useLiveEvent("post.deleted", withdraw);
  useLiveEvent("post.restored", (message) => {
    refreshAround(message);
    refreshAbout(message.id, getPost, listReplies);
    if (message.parentId === null) void refresh(listPosts);
  });
  useLiveEvent("followers.changed", ({ userId }) => refreshAbout(userId, getProfile, listFollowers));
  useLiveEvent("member.changed", () => void refresh());
  useLiveEvent("member.removed", ({ userId }) => {
    // Every phone hears this, so only those that hold something of the member reload.
    if (!cacheMentions(userId)) return;
    if (userId !== myId) changeCachedPosts((post) => (post.authorId === userId ? null : post));
    void refresh();
  });
  useLiveEvent(
    "moderation.changed",
    () => void refresh(listQueuedPosts, listQueuedProfiles, listModerationLog),
  );
  return null;
}
