import type { Post } from "@kotsubu/core/api/community";
import { dayOf, HOUR_MS, MINUTE_MS, yearOf } from "@kotsubu/core/calendar/day";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useMarketNow, useService } from "@/lib/api/useService";
import { Text } from "@/lib/components/Text";
import { Touch } from "@/lib/components/Touch";
import { useDates } from "@/lib/i18n/dates";
import { size, space } from "@/lib/theme";
import { PersonMark, PersonName } from "../people/Person";
import { usePostStrings } from "./strings";

function useAgeText(createdAt: string): string {
  const t = usePostStrings();
  const dates = useDates();
  const { today } = useService();
  const now = useMarketNow();
  const at = Date.parse(createdAt);
  const ageMs = now - at;
  if (ageMs < MINUTE_MS) return t("justNow");
  if (ageMs < HOUR_MS) return t("minutesAgo", { count: Math.floor(ageMs / MINUTE_MS) });
  if (ageMs < 24 * HOUR_MS) return t("hoursAgo", { count: Math.floor(ageMs / HOUR_MS) });
  return yearOf(dayOf(at)) === yearOf(today) ? dates.shortDay(at) : dates.day(at);
}

/** Who wrote a post, and when. It opens their profile. */
export function Byline({ post }: { post: Post }): ReactNode {
  const t = usePostStrings();
  const facts = [
    post.parentId === null && t(`kind.${post.kind}`),
    useAgeText(post.createdAt),
    post.revision > 0 && t("edited"),
  ];
  return (
    <Touch
      role="link"
      feedback="dim"
      onPress={() => router.push(`/profile/${post.authorId}`)}
      style={styles.byline}
    >
      <PersonMark person={post.author} size={36} />
      <View style={styles.words}>
        <PersonName person={post.author} />
        <Text variant="caption" tone="quiet">
          {facts.filter(Boolean).join(" · ")}
        </Text>
      </View>
    </Touch>
  );
}

const styles = StyleSheet.create({
  byline: { flex: 1, minHeight: size.target, flexDirection: "row", alignItems: "center", gap: space.md },
  words: { flex: 1 },
});
