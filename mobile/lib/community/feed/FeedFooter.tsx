import { type Href, router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/lib/components/Button";
import { Icon } from "@/lib/components/Icon";
import { Text } from "@/lib/components/Text";
import { Touch } from "@/lib/components/Touch";
import { size, space, usePalette } from "@/lib/theme";
import { useFeedStrings } from "./strings";

/** Pinned under every list of posts: the notice that they are not advice, and the way to write one. */
export function FeedFooter({ writeAt, children }: { writeAt?: Href; children?: ReactNode }): ReactNode {
  const t = useFeedStrings();
  return (
    <View style={[styles.bar, { borderColor: usePalette().hairline }]}>
      <View style={styles.line}>
        <Touch
          role="link"
          feedback="dim"
          onPress={() => router.push("/community/terms")}
          style={styles.notice}
        >
          <Icon name="info" size={14} tone="quiet" />
          <Text variant="caption" tone="quiet" maxScale={1.15} style={styles.words}>
            {t("notAdvice")}
          </Text>
        </Touch>
        {writeAt && (
          <Button
            compact
            icon="edit-3"
            label={t("write")}
            onPress={() => router.push(writeAt)}
            style={styles.write}
          />
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, paddingHorizontal: space.gutter },
  line: { flexDirection: "row", alignItems: "center", gap: space.md },
  notice: { flex: 1, minHeight: size.target, flexDirection: "row", alignItems: "center", gap: space.sm },
  words: { flex: 1 },
  write: { marginVertical: space.sm },
});
