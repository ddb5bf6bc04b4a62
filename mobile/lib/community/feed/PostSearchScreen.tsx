import { listPosts } from "@kotsubu/core/api/community";
import { MAX_SEARCH_LENGTH, searchWordsOf } from "@kotsubu/core/community/search";
import { type ReactNode, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { usePagedApi } from "@/lib/api/hooks";
import { EmptyState } from "@/lib/components/EmptyState";
import { PagedList } from "@/lib/components/PagedList";
import { Screen } from "@/lib/components/Screen";
import { SearchField } from "@/lib/components/SearchField";
import { Text } from "@/lib/components/Text";
import { useErrorText } from "@/lib/i18n/useErrorText";
import { space } from "@/lib/theme";
import { Suggestions } from "../people/Suggestions";
import { PostMenuHost } from "../post/PostMenuHost";
import { POST_ROWS } from "../post/PostRow";
import { FeedFooter } from "./FeedFooter";
import { useFeedStrings } from "./strings";
import { FEED_PAGE_SIZE } from "./useLiveFeed";

export function PostSearchScreen(): ReactNode {
  const t = useFeedStrings();
  const errorText = useErrorText();
  const [typed, setTyped] = useState("");
  const q = searchWordsOf(typed)?.join(" ").slice(0, MAX_SEARCH_LENGTH);
  const found = usePagedApi(
    listPosts,
    { query: { q, limit: FEED_PAGE_SIZE } },
    { enabled: q !== undefined, keepPrevious: true, saved: false },
  );
  return (
    <Screen title={t("search")} scroll={false}>
      <View style={styles.field}>
        <SearchField autoFocus label={t("search")} placeholder={t("searchExample")} onSearch={setTyped} />
      </View>
      <PostMenuHost>
        {q === undefined ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.field}>
            <Text variant="caption" tone="quiet">
              {typed ? errorText("search_too_short") : t("searchHint")}
            </Text>
            <Suggestions />
          </ScrollView>
        ) : (
          <PagedList
            {...POST_ROWS}
            query={found}
            empty={<EmptyState icon="search" title={t("noMatch")} text={t("noMatchText")} />}
          />
        )}
      </PostMenuHost>
      <FeedFooter />
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: space.gutter, paddingVertical: space.xs },
});
