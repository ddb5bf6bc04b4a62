import type { ListedPerson } from "@kotsubu/core/api/people";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/lib/components/Text";
import { Touch } from "@/lib/components/Touch";
import { size, space, usePalette } from "@/lib/theme";
import { FollowButton } from "./FollowButton";
import { PersonMark, PersonName } from "./Person";

interface PersonRowProps {
  person: ListedPerson;
  /** Takes the Follow button's place. */
  action?: ReactNode;
  /** For a blocked member, whose profile cannot be opened. */
  closed?: boolean;
}

export function PersonRow({ person, action, closed }: PersonRowProps): ReactNode {
  const who = (
    <>
      <PersonMark person={person} />
      <View style={styles.words}>
        <PersonName person={person} />
        {person.bio && !closed && (
          <Text variant="caption" tone="quiet">
            {person.bio.split("\n")[0]}
          </Text>
        )}
      </View>
    </>
  );
  return (
    <View testID="person" style={[styles.row, { borderColor: usePalette().hairline }]}>
      {closed ? (
        <View style={styles.who}>{who}</View>
      ) : (
        <Touch
          role="link"
          feedback="dim"
          onPress={() => router.push(`/profile/${person.id}`)}
          style={styles.who}
        >
          {who}
        </Touch>
      )}
      <View key={person.id} style={styles.action}>
        {action ?? <FollowButton person={person} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: space.md,
    paddingVertical: space.md,
    borderBottomWidth: 1,
  },
  who: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 160,
    minHeight: size.target,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
  },
  words: { flex: 1 },
  action: { marginLeft: "auto", maxWidth: "100%" },
});
