import type { Post } from "@kotsubu/core/api/community";
import { previewOf } from "@kotsubu/core/community/preview";
import { router } from "expo-router";
import { memo, type ReactNode, useContext } from "react";
import { StyleSheet, View } from "react-native";
import { Banner } from "@/lib/components/Banner";
import { IconButton } from "@/lib/components/IconButton";
import { Text } from "@/lib/components/Text";
import { Touch } from "@/lib/components/Touch";
import { size, space, usePalette } from "@/lib/theme";
import { Byline } from "./Byline";
import { OpenPostMenu } from "./PostMenuHost";
import { PostSubject } from "./PostSubject";
import { Reactions } from "./Reactions";
import { usePostStrings } from "./strings";
import { useAsMember } from "./useAsMember";

interface PostRowProps {
  post: Post;
  /** In its own conversation: all of the text, and no way to open it again. */
  whole?: boolean;
  /** Leaves out the chip, where the screen is about that share or fund already. */
  untagged?: boolean;
  /** Goes at the end of the line of reactions. */
  children?: ReactNode;
}

/** A post or reply. Its text is only ever text: nothing in it is a link or markup. */
export const PostRow = memo(function PostRow({ post, whole, untagged, children }: PostRowProps): ReactNode {
  const t = usePostStrings();
  const openMenu = useContext(OpenPostMenu);
  const asMember = useAsMember();
  const open = whole ? undefined : () => router.push(`/post/${post.parentId ?? post.id}`);
  const preview = whole ? null : previewOf(post.body);
  return (
    <View role="article" testID="post" style={[styles.row, { borderColor: usePalette().hairline }]}>
      <View style={styles.head}>
        <Byline post={post} />
        <IconButton
          icon="more-horizontal"
          iconSize={20}
          tone="quiet"
          label={t("options")}
          onPress={() => asMember(() => openMenu(post))}
          style={styles.menu}
        />
      </View>
      {(post.status === "held" || post.status === "hidden") && (
        <Banner icon="eye-off" text={t(`status.${post.status}`)} style={styles.status} />
      )}
      {open ? (
        <Touch role="link" feedback="dim" haptic={false} onPress={open} style={styles.body}>
          <Text>{preview ?? post.body}</Text>
          {preview !== null && (
            <Text variant="label" tone="quiet">
              {t("readMore")}
            </Text>
          )}
        </Touch>
      ) : (
        <View style={styles.body}>
          <Text selectable variant={post.parentId ? "body" : "lead"}>
            {post.body}
          </Text>
        </View>
      )}
      {(!untagged || post.attachment) && (
        <PostSubject instrument={post.instrument} attachment={post.attachment} />
      )}
      <Reactions post={post} onOpen={open}>
        {children}
      </Reactions>
    </View>
  );
});

/** What a `PagedList` of posts needs. */
export const POST_ROWS = {
  keyOf: (post: Post): string => post.id,
  renderItem: (post: Post): ReactNode => <PostRow post={post} />,
  getItemType: (post: Post): string => (post.attachment ? "card" : "text"),
};

const styles = StyleSheet.create({
  row: { paddingTop: space.md, paddingBottom: space.xs, borderBottomWidth: 1 },
  head: { flexDirection: "row", alignItems: "flex-start" },
  menu: { marginRight: -space.md },
  status: { marginTop: space.sm },
  // Stacked combining marks would otherwise be drawn over other members' posts.
  body: {
    minHeight: size.target,
    justifyContent: "center",
    paddingTop: space.sm,
    paddingBottom: space.xs,
    overflow: "hidden",
  },
});
