import { chooseBestAnswer, getPost, listReplies, type Post } from "@kotsubu/core/api/community";
import type { FlashListRef } from "@shopify/flash-list";
import { router } from "expo-router";
import { type ReactNode, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { refresh } from "@/lib/api/cache";
import { useApi, useApiMutation, usePagedApi } from "@/lib/api/hooks";
import { Button } from "@/lib/components/Button";
import { EmptyState } from "@/lib/components/EmptyState";
import { goBack } from "@/lib/components/goBack";
import { Loaded } from "@/lib/components/Loaded";
import { PagedList } from "@/lib/components/PagedList";
import { Screen } from "@/lib/components/Screen";
import { Text } from "@/lib/components/Text";
import { showToast } from "@/lib/components/Toast";
import { useErrorText } from "@/lib/i18n/useErrorText";
import { useSession } from "@/lib/session/useSession";
import { space } from "@/lib/theme";
import { FeedFooter } from "../feed/FeedFooter";
import { PostMenuHost } from "../post/PostMenuHost";
import { POST_ROWS, PostRow } from "../post/PostRow";
import { Mark } from "../post/Reactions";
import { usePostStrings } from "../post/strings";
import { ReplyBox } from "./ReplyBox";

export function ThreadScreen({ id }: { id: string }): ReactNode {
  const t = usePostStrings();
  const opening = useApi(getPost, { params: { id } });
  const isGone = opening.error?.status === 404 || opening.error?.status === 400;
  const parentId = opening.data?.parentId;
  if (parentId) return <ThreadScreen id={parentId} />;
  return (
    <Screen title={t("title")} scroll={false}>
      <PostMenuHost onRemoved={(removed) => removed.id === id && goBack()}>
        {opening.data && !isGone ? (
          <Conversation post={opening.data} />
        ) : (
          <View style={styles.gutters}>
            {isGone ? (
              <EmptyState icon="eye-off" title={t("gone")} text={t("goneText")} />
            ) : (
              <Loaded query={opening}>{() => null}</Loaded>
            )}
          </View>
        )}
      </PostMenuHost>
    </Screen>
  );
}

/** The replies, with the best answer first even if its own page has not loaded yet. */
function useOrderedReplies({ bestAnswerId }: Post, replies: Post[] | undefined): Post[] | undefined {
  const loaded = replies?.find(({ id }) => id === bestAnswerId);
  const isMissing = replies !== undefined && bestAnswerId !== null && !loaded;
  const fetched = useApi(getPost, { params: { id: bestAnswerId ?? "" } }, { enabled: isMissing }).data;
  const best = loaded ?? (isMissing ? fetched : undefined);
  return best && replies ? [best, ...replies.filter((reply) => reply !== best)] : replies;
}

function Conversation({ post }: { post: Post }): ReactNode {
  const t = usePostStrings();
  const errorText = useErrorText();
  const { user, signedIn } = useSession();
  const params = { id: post.id };
  const query = usePagedApi(listReplies, { params });
  const replies = useOrderedReplies(post, query.data);
  const choice = useApiMutation(chooseBestAnswer, { onError: (error) => showToast(errorText(error)) });
  const isOpen = post.status === "visible" && !post.private;
  const mayChoose = isOpen && post.kind === "question" && post.authorId === user?.id;

  const list = useRef<FlashListRef<Post>>(null);
  const justReplied = useRef(false);
  useEffect(() => {
    if (justReplied.current) list.current?.scrollToEnd();
    justReplied.current = false;
  }, [replies?.length]);

  function bestMark(reply: Post): ReactNode {
    const isBest = reply.id === post.bestAnswerId;
    const toggle = (): void => choice.mutate({ params, body: { replyId: isBest ? null : reply.id } });
    if (!mayChoose || reply.authorId === post.authorId)
      return isBest && <Mark icon="award" tone="accent" text={t("bestAnswer")} />;
    return (
      <Mark
        role="checkbox"
        aria-checked={isBest}
        icon="award"
        tone={isBest ? "accent" : "quiet"}
        text={t(isBest ? "bestAnswer" : "chooseBest")}
        onPress={toggle}
      />
    );
  }

  const header = (
    <>
      <PostRow whole post={post} />
      {!post.private && (
        <Text role="heading" aria-level={2} variant="label" weight="700" style={styles.heading}>
          {t(post.kind === "question" ? "answersHeading" : "repliesHeading") +
            (post.replyCount > 0 ? ` · ${post.replyCount}` : "")}
        </Text>
      )}
    </>
  );
  return (
    <>
      <PagedList
        keyOf={POST_ROWS.keyOf}
        listRef={list}
        query={query}
        items={replies}
        header={header}
        onRefresh={() => refresh(getPost, listReplies)}
        renderItem={(reply) => (
          <PostRow whole post={reply}>
            {bestMark(reply)}
          </PostRow>
        )}
        empty={
          !post.private && (
            <Text tone="quiet" style={styles.heading}>
              {t("noReplies")}
            </Text>
          )
        }
      />
      <FeedFooter>
        {isOpen && signedIn && <ReplyBox postId={post.id} onSent={() => (justReplied.current = true)} />}
        {!signedIn && (
          <Button
            kind="outline"
            label={t("signInFirst")}
            onPress={() => router.push("/sign-in")}
            style={styles.signIn}
          />
        )}
      </FeedFooter>
    </>
  );
}

const styles = StyleSheet.create({
  gutters: { paddingHorizontal: space.gutter },
  heading: { marginTop: space.lg },
  signIn: { marginBottom: space.md },
});
