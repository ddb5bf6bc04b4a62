import type { Person } from "@kotsubu/core/api/community";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Monogram } from "@/lib/components/Monogram";
import { Tag } from "@/lib/components/Tag";
import { Text } from "@/lib/components/Text";
import { space, type Variant } from "@/lib/theme";
import { usePostStrings } from "../post/strings";

export function usePersonName(): (person: Person) => string {
  const t = usePostStrings();
  return ({ displayName }) => displayName ?? t("hiddenName");
}

export function PersonMark({ person, size }: { person: Person; size?: number }): ReactNode {
  return <Monogram round name={person.displayName ?? "?"} size={size} />;
}

export function PersonName({ person, variant = "label" }: { person: Person; variant?: Variant }): ReactNode {
  const t = usePostStrings();
  const nameOf = usePersonName();
  return (
    <View style={styles.line}>
      <Text
        variant={variant}
        weight="700"
        tone={person.displayName === null ? "quiet" : "main"}
        style={styles.name}
      >
        {nameOf(person)}
      </Text>
      {person.sample && (
        <View>
          <Tag label={t("sample")} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: space.sm },
  name: { flexShrink: 1, maxWidth: "100%" },
});
