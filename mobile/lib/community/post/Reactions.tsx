import type { Post } from "@kotsubu/core/api/community";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, type IconName } from "@/lib/components/Icon";
import { Text } from "@/lib/components/Text";
import { showToast } from "@/lib/components/Toast";
import { Touch, type TouchProps } from "@/lib/components/Touch";
import { numberText } from "@/lib/i18n/numbers";
import { useErrorText } from "@/lib/i18n/useErrorText";
import { size, space, type Tone } from "@/lib/theme";
import { toggleLike } from "./like";
import { usePostStrings } from "./strings";
import { useAsMember } from "./useAsMember";

interface MarkProps extends Omit<TouchProps, "children"> {
  icon: IconName;
  text: string;
  tone?: Tone;
}

/** An icon and a few words under a post. With `onPress` it is a control. */
export function Mark({ icon, text, tone = "quiet", ...touch }: MarkProps): ReactNode {
  const content = (
    <>
      <Icon name={icon} size={17} tone={tone} />
      <Text
        variant="caption"
        weight={tone === "quiet" ? "500" : "700"}
        tone={tone}
        tabular
        style={styles.words}
      >
        {text}
      </Text>
    </>
  );
  return touch.onPress ? (
    <Touch {...touch} style={styles.mark}>
      {content}
    </Touch>
  ) : (
    <View style={styles.mark}>{content}</View>
  );
}

const countText = (count: number): string => (count > 0 ? numberText(count) : "");

export function Reactions({
  post,
  onOpen,
  children,
}: {
  post: Post;
  onOpen?: () => void;
  children?: ReactNode;
}): ReactNode {
  const t = usePostStrings();
  const errorText = useErrorText();
  const asMember = useAsMember();
  const like = (): void => void toggleLike(post).catch((error) => showToast(errorText(error)));
  if (post.private) return <Mark icon="lock" text={t("onlyYou")} />;
  return (
    <View style={styles.line}>
      <Mark
        role="checkbox"
        aria-checked={post.liked}
        aria-label={t("likes", { count: post.likeCount })}
        icon="heart"
        text={countText(post.likeCount)}
        tone={post.liked ? "accent" : "quiet"}
        onPress={() => asMember(like)}
      />
      {onOpen && (
        <Mark
          aria-label={t("replies", { count: post.replyCount })}
          icon="message-circle"
          text={countText(post.replyCount)}
          onPress={onOpen}
        />
      )}
      <View style={styles.end}>
        {post.bestAnswerId !== null && <Mark icon="check-circle" tone="accent" text={t("solved")} />}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", flexWrap: "wrap", columnGap: space.lg },
  mark: { minWidth: size.target, minHeight: size.target, flexDirection: "row", alignItems: "center", gap: 6 },
  words: { flexShrink: 1 },
  end: { marginLeft: "auto", maxWidth: "100%" },
});
