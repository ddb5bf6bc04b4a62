import { listModerationLog, type LogEntry } from "@kotsubu/core/api/moderation";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { usePagedApi } from "@/lib/api/hooks";
import { EmptyState } from "@/lib/components/EmptyState";
import { PagedList } from "@/lib/components/PagedList";
import { Text } from "@/lib/components/Text";
import { useDates } from "@/lib/i18n/dates";
import { space, usePalette } from "@/lib/theme";
import { Quote } from "./CaseRow";
import { RulingButton } from "./RulingButton";
import { useModerationStrings } from "./strings";

export function LogList(): ReactNode {
  const t = useModerationStrings();
  return (
    <PagedList
      query={usePagedApi(listModerationLog, {}, { saved: false })}
      keyOf={({ id }) => String(id)}
      renderItem={(entry) => <LogRow entry={entry} />}
      empty={<EmptyState icon="list" title={t("nothingLogged")} />}
    />
  );
}

function LogRow({ entry }: { entry: LogEntry }): ReactNode {
  const t = useModerationStrings();
  const dates = useDates();
  const { action, moderatorName, hiddenPost } = entry;
  const name = entry.memberName || t("formerMember");
  const undo =
    action === "suspend" ? "reinstate" : action === "hide_post" ? "restore_post" : "restore_profile";
  return (
    <View testID="log-entry" style={[styles.row, { borderColor: usePalette().hairline }]}>
      <View>
        <Text variant="label">{t(`did.${action}`, { name })}</Text>
        <Text variant="caption" tone="quiet">
          {`${moderatorName ?? t("operator")} · ${dates.day(entry.createdAt)} ${dates.time(entry.createdAt)}`}
        </Text>
      </View>
      {entry.text ? <Quote text={entry.text} /> : null}
      {hiddenPost && hiddenPost.body !== entry.text && (
        <Quote label={t("asItIsNow")} text={hiddenPost.body} />
      )}
      {entry.inForce && (
        <View key={entry.id} style={styles.undo}>
          <RulingButton action={undo} id={entry.targetId} name={name} revision={hiddenPost?.revision} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.sm, paddingVertical: space.lg, borderBottomWidth: 1 },
  undo: { alignSelf: "flex-start" },
});
