import type { Post } from "@kotsubu/core/api/community";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { Icon, type IconName } from "@/lib/components/Icon";
import { Text } from "@/lib/components/Text";
import { showToast } from "@/lib/components/Toast";
import { Touch, type TouchProps } from "@/lib/components/Touch";
import { numberText } from "@/lib/i18n/numbers";
import { useErrorText } from "@/lib/i18n/useErrorText";
import { size, space, type Tone, usePalette } from "@/lib/theme";
import { toggleLike } from "./like";
import { usePostStrings } from "./strings";
import { useAsMember } from "./useAsMember";

interface MarkProps extends Omit<TouchProps, "children"> {
  icon: IconName | "filled-heart";
  text: string;
  tone?: Tone;
}

const ICON_SIZE = 17;

/** The icon set has only outlines, and colour alone must not say that a post is liked. */
function FilledHeart(): ReactNode {
  return (
    <Svg aria-hidden width={ICON_SIZE} height={ICON_SIZE} viewBox="0 0 24 24">
      <Path d="M12 22.5 2.5 13A6.4 6.4 0 0 1 12 4.4 6.4 6.4 0 0 1 21.5 13Z" fill={usePalette().accent} />
    </Svg>
  );
}

/** An icon and a few words under a post. With `onPress` it is a control. */
export function Mark({ icon, text, tone = "quiet", ...touch }: MarkProps): ReactNode {
  const content = (
    <>
      {icon === "filled-heart" ? <FilledHeart /> : <Icon name={icon} size={ICON_SIZE} tone={tone} />}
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
        icon={post.liked ? "filled-heart" : "heart"}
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
