import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Chip } from "@/lib/components/Chip";
import { PagedList } from "@/lib/components/PagedList";
import { space } from "@/lib/theme";
import { POST_ROWS } from "../post/PostRow";
import { useFeedStrings } from "./strings";
import { FEED_PAGE_SIZE, type FeedChoice, useLiveFeed } from "./useLiveFeed";

// A post that goes or grows above the reader must not move what they are reading.
const HOLD_STILL = { disabled: false };

/** Give it a `key` that changes with the choice: each feed keeps its own place. */
export function FeedList({
  empty,
  header,
  ...choice
}: FeedChoice & { empty: ReactNode; header?: ReactNode }): ReactNode {
  const t = useFeedStrings();
  const { query, posts, waitingCount, showNewest, edition } = useLiveFeed(choice);
  return (
    <View style={styles.frame}>
      <PagedList
        key={edition}
        {...POST_ROWS}
        testID="feed"
        maintainVisibleContentPosition={HOLD_STILL}

        query={query}
        items={posts}
        header={header}
        empty={empty}
        onRefresh={showNewest}
      />
      <View role="status" style={styles.overlay}>
        {waitingCount > 0 && (
          <Chip
            selected
            role="button"
            aria-checked={undefined}
            icon="arrow-up"
            label={t(waitingCount < FEED_PAGE_SIZE ? "newPosts" : "manyNewPosts", { count: waitingCount })}
            onPress={() => void showNewest()}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  overlay: { position: "absolute", top: space.xs, alignSelf: "center" },
});
