import { getMembership, signOutEverywhere } from "@kotsubu/core/api/auth";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useApi, useApiMutation } from "@/lib/api/hooks";
import { ConfirmDialog } from "@/lib/components/ConfirmDialog";
import { ListRow } from "@/lib/components/ListRow";
import { Section } from "@/lib/components/Section";
import { ValueRow } from "@/lib/components/ValueRow";
import { LockRow } from "@/lib/lock/LockRow";
import { useSecurityStrings } from "@/lib/security/strings";
import { signOutHere } from "@/lib/session/signOutHere";
import { useSessionStrings } from "@/lib/session/strings";
import { endSession } from "@/lib/session/token";
import { DeleteDialog } from "./DeleteDialog";
import { PasswordDialog } from "./PasswordDialog";
import { useSettingsStrings } from "./strings";

type Task = "password" | "signOut" | "signOutEverywhere" | "delete";

export function SecuritySection(): ReactNode {
  const t = useSettingsStrings();
  const tSession = useSessionStrings();
  const tSecurity = useSecurityStrings();
  const { loginId, twoStep } = useApi(getMembership, {}).data ?? {};
  const [task, setTask] = useState<Task>();
  const everywhere = useApiMutation(signOutEverywhere, { refreshes: [], onSuccess: endSession });
  const dialog = (name: Task): { open: boolean; onClose: () => void } => ({
    open: task === name,
    onClose: () => setTask(undefined),
  });
  return (
    <Section title={t("security")}>
      {loginId && (
        <>
          <ValueRow label={tSession("loginId")} value={loginId} />
          <ListRow icon="key" title={t("changePassword")} onPress={() => setTask("password")} />
          <PasswordDialog {...dialog("password")} loginId={loginId} />
          <ListRow
            icon="shield"
            title={tSecurity("twoStep")}
            right={tSecurity(twoStep ? "on" : "off")}
            onPress={() => router.push("/two-step")}
          />
        </>
      )}
      <LockRow />
      <ListRow icon="smartphone" title={tSecurity("devices")} onPress={() => router.push("/devices")} />
      <ListRow icon="log-out" title={t("signOut")} onPress={() => setTask("signOut")} />
      <ListRow icon="power" title={t("signOutEverywhere")} onPress={() => setTask("signOutEverywhere")} />
      <ListRow icon="trash-2" tone="danger" title={t("delete")} last onPress={() => setTask("delete")} />
      <ConfirmDialog
        {...dialog("signOut")}
        title={t("signOutTitle")}
        message={t("signOutText")}
        confirmLabel={t("signOut")}
        onConfirm={signOutHere}
      />
      <ConfirmDialog
        {...dialog("signOutEverywhere")}
        onClosed={everywhere.reset}
        title={t("signOutEverywhereTitle")}
        message={t("signOutEverywhereText")}
        confirmLabel={t("signOutEverywhere")}
        needsServer
        busy={everywhere.isPending}
        error={everywhere.error}
        onConfirm={() => everywhere.mutate({})}
      />
      <DeleteDialog {...dialog("delete")} />
    </Section>
  );
}
