import type { Person } from "@kotsubu/core/api/community";
import {
  listQueuedPosts,
  listQueuedProfiles,
  type QueuedPost,
  type QueuedProfile,
  suspendMember,
} from "@kotsubu/core/api/moderation";
import { profileTextOf } from "@kotsubu/core/community/rules";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useApiMutation, usePagedApi } from "@/lib/api/hooks";
import { ConfirmDialog } from "@/lib/components/ConfirmDialog";
import { EmptyState } from "@/lib/components/EmptyState";
import { PagedList } from "@/lib/components/PagedList";
import { Screen } from "@/lib/components/Screen";
import { UnderlineTabs } from "@/lib/components/UnderlineTabs";
import { useSession } from "@/lib/session/useSession";
import { space } from "@/lib/theme";
import { type Case, CaseRow } from "./CaseRow";
import { LogList } from "./LogList";
import { useModerationStrings } from "./strings";

const TABS = ["posts", "profiles", "log"] as const;

export function ModerationScreen(): ReactNode {
  const t = useModerationStrings();
  const [tab, setTab] = useState<(typeof TABS)[number]>("posts");
  if (useSession().user?.role !== "moderator") {
    return (
      <Screen title={t("title")}>
        <EmptyState icon="shield" title={t("staffOnly")} text={t("staffOnlyText")} />
      </Screen>
    );
  }
  return (
    <Screen title={t("title")} scroll={false}>
      <View style={styles.gutters}>
        <UnderlineTabs
          label={t("title")}
          options={TABS.map((value) => ({ value, label: t(value) }))}
          value={tab}
          onChange={setTab}
        />
      </View>
      {tab === "log" ? <LogList /> : <Queue key={tab} of={tab} />}
    </Screen>
  );
}

function caseOf(queued: QueuedPost | QueuedProfile): Case {
  return "author" in queued
    ? { ...queued, target: "post", member: queued.author, text: queued.body }
    : { ...queued, target: "profile", member: queued, text: profileTextOf(queued) };
}

function Queue({ of }: { of: "posts" | "profiles" }): ReactNode {
  const t = useModerationStrings();
  const queue = usePagedApi(of === "posts" ? listQueuedPosts : listQueuedProfiles, {}, { saved: false });
  const [suspect, setSuspect] = useState<{ member: Person; asking: boolean }>();
  const close = (): void => setSuspect(suspect && { ...suspect, asking: false });
  const suspension = useApiMutation(suspendMember, { onSuccess: close });
  return (
    <>
      <PagedList<QueuedPost | QueuedProfile>
        query={queue}
        keyOf={({ id }) => id}
        renderItem={(queued) => (
          <CaseRow item={caseOf(queued)} onSuspend={(member) => setSuspect({ member, asking: true })} />
        )}
        empty={<EmptyState icon="check" title={t("nothingWaits")} text={t("nothingWaitsText")} />}
      />
      {suspect && (
        <ConfirmDialog
          open={suspect.asking}
          onClose={close}
          onClosed={suspension.reset}
          title={t("suspendTitle", { name: suspect.member.displayName ?? "" })}
          message={t("suspendText")}
          confirmLabel={t("suspend")}
          destructive
          needsServer
          busy={suspension.isPending}
          error={suspension.error}
          onConfirm={() => suspension.mutate({ params: { id: suspect.member.id } })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  gutters: { paddingHorizontal: space.gutter },
});
