import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/lib/components/Icon";
import { Text } from "@/lib/components/Text";
import { radius, space, usePalette } from "@/lib/theme";
import { useOrderStrings } from "./strings";

export interface Milestone {
  title: string;
  when: string;
  state: "done" | "next" | "later" | "stopped";
  note?: string;
  /** An explainer's button. */
  beside?: ReactNode;
}

export function Timeline({ milestones }: { milestones: Milestone[] }): ReactNode {
  return (
    <View role="list" testID="timeline">
      {milestones.map((milestone, index) => (
        <Stop key={milestone.title} {...milestone} last={index === milestones.length - 1} />
      ))}
    </View>
  );
}

function Stop({ title, when, state, note, beside, last }: Milestone & { last: boolean }): ReactNode {
  const palette = usePalette();
  const t = useOrderStrings();
  const look = {
    done: { backgroundColor: palette.action, borderColor: palette.action },
    next: { borderColor: palette.main },
    later: { borderColor: palette.edge, borderStyle: "dotted" as const },
    stopped: { backgroundColor: palette.main, borderColor: palette.main },
  }[state];
  return (
    <View role="listitem" style={styles.stop}>
      <View style={styles.rail}>
        <View accessible role="img" aria-label={t(`state.${state}`)} style={[styles.mark, look]}>
          {state === "done" && <Icon name="check" size={12} tone="onAction" />}
          {state === "stopped" && <Icon name="x" size={12} tone="page" />}
        </View>
        {!last && (
          <View
            style={[styles.link, { backgroundColor: state === "done" ? palette.action : palette.hairline }]}
          />
        )}
      </View>
      <View style={[styles.words, !last && styles.spaced]}>
        <Text variant="label" tone={state === "later" ? "quiet" : "main"}>
          {title}
        </Text>
        <Text variant="caption" tone="quiet">
          {note ? `${when} · ${note}` : when}
        </Text>
      </View>
      {beside}
    </View>
  );
}

const MARK_SIZE = 20;

const styles = StyleSheet.create({
  stop: { flexDirection: "row", columnGap: space.md },
  rail: { width: MARK_SIZE, alignItems: "center", gap: 2, paddingVertical: 1 },
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderRadius: radius.pill,
  },
  link: { flex: 1, width: 2, borderRadius: radius.pill },
  words: { flex: 1 },
  spaced: { paddingBottom: space.md },
});
