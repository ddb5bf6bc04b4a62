import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { useScrollToTop } from "expo-router";
import { type ReactNode, type RefObject, useRef } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import type { PagedQuery } from "@/lib/api/hooks";
import { useCommonStrings } from "@/lib/i18n/strings";
import { space, usePalette } from "@/lib/theme";
import { Loaded } from "./Loaded";
import { StaleNotice } from "./StaleNotice";
import { usePullToRefresh } from "./usePullToRefresh";

interface PagedListProps<Item> extends Pick<
  FlashListProps<Item>,
  "onScroll" | "getItemType" | "extraData" | "testID" | "maintainVisibleContentPosition"
> {
  query: PagedQuery<Item>;
  renderItem: (item: Item, index: number) => ReactNode;
  keyOf: (item: Item) => string;
  empty: ReactNode;
  /** Scrolls with the rows. */
  header?: ReactNode;
  /** Takes the place of the query's own items, to filter or add to them. */
  items?: Item[];
  /** What a pull reloads, if more than this list. */
  onRefresh?: () => unknown;
  listRef?: RefObject<FlashListRef<Item> | null>;
}

/** An endless list with every loading state, for a `Screen` with `scroll={false}`. It brings the gutters. */
export function PagedList<Item>({
  query,
  renderItem,
  keyOf,
  empty,
  header,
  items = query.data,
  onRefresh,
  listRef,
  ...rest
}: PagedListProps<Item>): ReactNode {
  const palette = usePalette();
  const t = useCommonStrings();
  const ownRef = useRef<FlashListRef<Item>>(null);
  const list = listRef ?? ownRef;
  const refreshControl = usePullToRefresh(onRefresh ?? query.refetch);
  useScrollToTop(list);
  return (
    <FlashList
      maintainVisibleContentPosition={{ disabled: true }}
      {...rest}
      ref={list}
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => <>{renderItem(item, index)}</>}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      onEndReachedThreshold={1}
      onEndReached={() => {
        if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
      }}
      ListHeaderComponent={
        <View>
          {header}
          <StaleNotice query={query} />
        </View>
      }
      ListEmptyComponent={
        <Loaded query={query} secondary>
          {() => empty}
        </Loaded>
      }
      ListFooterComponent={
        query.isFetchingNextPage ? (
          <ActivityIndicator aria-label={t("loading")} color={palette.quiet} style={styles.more} />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter, paddingBottom: space.hero },
  more: { padding: space.lg },
});
