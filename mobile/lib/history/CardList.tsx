import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { PagedQuery } from "@/lib/api/hooks";
import { PagedList } from "@/lib/components/PagedList";
import { radius, space, usePalette } from "@/lib/theme";

interface CardListProps<Item> {
  query: PagedQuery<Item>;
  keyOf: (item: Item) => string;
  renderRow: (item: Item, last: boolean) => ReactNode;
  empty: ReactNode;
}

/** An endless list inside one outlined card. Rows are recycled, so each draws its own part of the outline. */
export function CardList<Item>({ renderRow, ...list }: CardListProps<Item>): ReactNode {
  const outline = { borderColor: usePalette().hairline };
  const lastIndex = (list.query.data?.length ?? 0) - 1;
  return (
    <PagedList
      {...list}
      renderItem={(item, index) => (
        <View
          style={[styles.sides, outline, index === 0 && styles.top, index === lastIndex && styles.bottom]}
        >
          {renderRow(item, index === lastIndex)}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  sides: { borderLeftWidth: 1, borderRightWidth: 1, borderCurve: "continuous", paddingHorizontal: space.lg },
  top: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  bottom: { borderBottomWidth: 1, borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
});
