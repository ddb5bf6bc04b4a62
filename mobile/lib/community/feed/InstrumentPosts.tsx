import { listPosts } from "@kotsubu/core/api/community";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useApi } from "@/lib/api/hooks";
import { Button } from "@/lib/components/Button";
import { Loaded } from "@/lib/components/Loaded";
import { Section } from "@/lib/components/Section";
import { Text } from "@/lib/components/Text";
import { useCommonStrings } from "@/lib/i18n/strings";
import { useLiveEvent } from "@/lib/live/hooks";
import { space } from "@/lib/theme";
import { PostMenuHost } from "../post/PostMenuHost";
import { PostRow } from "../post/PostRow";
import { useFeedStrings } from "./strings";

const SHOWN_COUNT = 3;

/** The latest posts about a share or fund, as a section of its detail screen. */
export function InstrumentPosts({ code }: { code: string }): ReactNode {
  const t = useFeedStrings();
  const common = useCommonStrings();
  const latest = useApi(listPosts, { query: { code, limit: SHOWN_COUNT } });
  useLiveEvent("post.created", (message) => {
    if (message.code === code) void latest.refetch({ cancelRefetch: false });
  });
  const seeAll = { label: common("seeAll"), onPress: () => router.push(`/community/topic?code=${code}`) };
  return (
    <Section title={t("membersPosts")} action={latest.data?.nextCursor ? seeAll : undefined}>
      <Text variant="caption" tone="quiet">
        {t("notAdvice")}
      </Text>
      <PostMenuHost>
        <Loaded query={latest} secondary height={120}>
          {({ items }) =>
            items.length === 0 ? (
              <Text tone="second" style={styles.below}>
                {t("noneAbout")}
              </Text>
            ) : (
              items.map((post) => <PostRow key={post.id} post={post} untagged />)
            )
          }
        </Loaded>
      </PostMenuHost>
      <Button
        kind="outline"
        compact
        icon="edit-3"
        label={t("writeAbout")}
        onPress={() => router.push(`/compose?code=${code}`)}
        style={styles.below}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  below: { marginTop: space.md, alignSelf: "flex-start", maxWidth: "100%" },
});
