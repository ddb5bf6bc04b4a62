import { likePost, type Post, unlikePost } from "@kotsubu/core/api/community";
import { call } from "@/lib/api/call";
import { changeCachedPosts } from "../live/postCache";

/** The latest wish for each post that has a call in flight. */
const wishes = new Map<string, boolean>();

function showLiked(id: string, liked: boolean): void {
  changeCachedPosts((post) =>
    post.id === id && post.liked !== liked
      ? { ...post, liked, likeCount: post.likeCount + (liked ? 1 : -1) }
      : post,
  );
}

/** Shows at once. Calls go one at a time, so the last tap wins; a failure puts back what the server has. */
export async function toggleLike({ id, liked }: Post): Promise<void> {
  const isSending = wishes.has(id);
  wishes.set(id, !liked);
  showLiked(id, !liked);
  if (isSending) return;
  let confirmed = liked;
  try {
    while (wishes.get(id) !== confirmed) {
      confirmed = (await call(confirmed ? unlikePost : likePost, { params: { id } })).liked;
    }
  } finally {
    wishes.delete(id);
    showLiked(id, confirmed);
  }
}
