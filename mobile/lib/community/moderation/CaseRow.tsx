import type { Person, Post } from "@kotsubu/core/api/community";
import type { Report } from "@kotsubu/core/api/moderation";
import { REPORT_REASONS } from "@kotsubu/core/community/rules";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/lib/components/Button";
import { Icon } from "@/lib/components/Icon";
import { Tag } from "@/lib/components/Tag";
import { Text } from "@/lib/components/Text";
import { useDates } from "@/lib/i18n/dates";
import { radius, space, usePalette } from "@/lib/theme";
import { PersonName } from "../people/Person";
import { useSafetyStrings } from "../safety/strings";
import { RulingButton } from "./RulingButton";
import { useModerationStrings } from "./strings";

/** A post or a profile that waits for a ruling. */
export interface Case {
  target: "post" | "profile";
  id: string;
  member: Person;
  suspended: boolean;
  status: Post["status"];
  text: string;
  reports: Report[];
  parentBody?: string | null;
  revision?: number;
}

export function Quote({ label, text }: { label?: string; text: string }): ReactNode {
  return (
    <View style={[styles.quote, { backgroundColor: usePalette().fill }]}>
      {label && (
        <Text variant="micro" tone="quiet">
          {label}
        </Text>
      )}
      <Text selectable>{text}</Text>
    </View>
  );
}

function Reason({ report: { reporterId, reason, note } }: { report: Report }): ReactNode {
  const t = useModerationStrings();
  const safety = useSafetyStrings();
  const listed = REPORT_REASONS.find((known) => known === reason);
  const held = t(reason === "outside_chat" ? "held.outside_chat" : "held.profit_promise");
  const words = reporterId === null ? held : listed ? safety(`reason.${listed}`) : reason;
  return (
    <View style={styles.reason}>
      <Icon name={reporterId === null ? "filter" : "flag"} size={14} tone="quiet" />
      <Text variant="caption" tone="second" style={styles.fill}>
        {note ? `${words}: ${note}` : words}
      </Text>
    </View>
  );
}

export function CaseRow({ item, onSuspend }: { item: Case; onSuspend: (member: Person) => void }): ReactNode {
  const t = useModerationStrings();
  const dates = useDates();
  const { target, id, member, status, reports } = item;
  const name = member.displayName || t("formerMember");
  const reportedTexts = [...new Set(reports.map(({ text }) => text))];
  const isEdited = status !== "deleted" && reportedTexts.at(-1) !== item.text;
  return (
    <View testID="case" style={[styles.row, { borderColor: usePalette().hairline }]}>
      <View style={styles.line}>
        <PersonName person={{ ...member, displayName: name }} />
        <View style={styles.line}>
          <Tag label={t(`status.${status}`)} tone={status === "visible" ? "danger" : "second"} />
          {item.suspended && <Tag label={t("suspended")} />}
        </View>
        <Text variant="caption" tone="quiet">
          {dates.dayAndTime(reports[0]!.createdAt)}
        </Text>
      </View>
      {item.parentBody ? (
        <Text variant="caption" tone="quiet">
          {t("inReplyTo", { text: item.parentBody })}
        </Text>
      ) : null}
      {reportedTexts.map((text) => (
        <Quote key={text} label={t("asReported")} text={text} />
      ))}
      {isEdited && <Quote label={t("asItIsNow")} text={item.text} />}
      {reports.map((report) => (
        <Reason key={report.id} report={report} />
      ))}
      <View key={id} style={styles.line}>
        <RulingButton action={`hide_${target}`} id={id} name={name} />
        <RulingButton action={`restore_${target}`} id={id} name={name} revision={item.revision} />
        {!item.suspended && (
          <Button compact kind="outline" label={t("suspend")} onPress={() => onSuspend(member)} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.sm, paddingVertical: space.lg, borderBottomWidth: 1 },
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: space.sm },
  quote: { gap: space.xs, padding: space.md, borderRadius: radius.md, overflow: "hidden" },
  reason: { flexDirection: "row", alignItems: "center", gap: space.sm },
  fill: { flex: 1 },
});
