import { getMembership, signOut, signOutEverywhere } from "@kotsubu/core/api/auth";
import { type ReactNode, useState } from "react";
import { call } from "@/lib/api/call";
import { useApi, useApiMutation } from "@/lib/api/hooks";
import { ConfirmDialog } from "@/lib/components/ConfirmDialog";
import { ListRow } from "@/lib/components/ListRow";
import { Section } from "@/lib/components/Section";
import { ValueRow } from "@/lib/components/ValueRow";
import { useSessionStrings } from "@/lib/session/strings";
import { endSession } from "@/lib/session/token";
import { DeleteDialog } from "./DeleteDialog";
import { PasswordDialog } from "./PasswordDialog";
import { useSettingsStrings } from "./strings";

type Task = "password" | "signOut" | "signOutEverywhere" | "delete";

/** Works offline too: the phone forgets the token whether or not the server hears of it. */
function signOutHere(): void {
  call(signOut).catch(() => undefined);
  endSession();
}

export function SecuritySection(): ReactNode {
  const t = useSettingsStrings();
  const tSession = useSessionStrings();
  const loginId = useApi(getMembership, {}).data?.loginId;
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
        </>
      )}
      <ListRow icon="log-out" title={t("signOut")} onPress={() => setTask("signOut")} />
      <ListRow
        icon="smartphone"
        title={t("signOutEverywhere")}
        onPress={() => setTask("signOutEverywhere")}
      />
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
      <DeleteDialog {...dialog("delete")} hasPassword={loginId !== null} />
    </Section>
  );
}
