import { listSessions, revokeSession, type Session } from "@kotsubu/core/api/security";
import { type ReactNode, useEffect, useState } from "react";
import { refresh } from "@/lib/api/cache";
import { useApiMutation, usePagedApi } from "@/lib/api/hooks";
import { Banner } from "@/lib/components/Banner";
import { ConfirmDialog } from "@/lib/components/ConfirmDialog";
import { ListRow } from "@/lib/components/ListRow";
import { PagedList } from "@/lib/components/PagedList";
import { Screen } from "@/lib/components/Screen";
import { useDates } from "@/lib/i18n/dates";
import { Gate } from "@/lib/session/Gate";
import { useSettingsStrings } from "@/lib/settings/strings";
import { useSecurityStrings } from "./strings";

export function DevicesScreen(): ReactNode {
  const t = useSecurityStrings();
  const tSettings = useSettingsStrings();
  const dates = useDates();
  const sessions = usePagedApi(listSessions, {});
  const [chosen, setChosen] = useState<Session>();
  const [asking, setAsking] = useState(false);
  const revoke = useApiMutation(revokeSession, {
    refreshes: [listSessions],
    onSuccess: () => setAsking(false),
  });
  // A member who comes here from a warning must not be shown a list from moments before it.
  useEffect(() => void refresh(listSessions), []);

  const nameOf = (session?: Session): string => t(`device.${session?.device ?? "other"}`);

  function rowOf(session: Session): ReactNode {
    const { device, current, signedInAt, usedAt } = session;
    function ask(): void {
      setChosen(session);
      setAsking(true);
    }
    return (
      <ListRow
        icon={device === "ios" || device === "android" ? "smartphone" : "monitor"}
        title={current ? t("thisDevice") : nameOf(session)}
        subtitle={t("deviceTimes", { signedIn: dates.dayAndTime(signedInAt), used: dates.shortDay(usedAt) })}
        right={current ? undefined : tSettings("signOut")}
        onPress={current ? undefined : ask}
      />
    );
  }

  return (
    <Gate need="member" screen={{ title: t("devices") }}>
      <Screen title={t("devices")} scroll={false}>
        <PagedList
          query={sessions}
          header={<Banner text={t("devicesText")} />}
          keyOf={({ id }) => String(id)}
          renderItem={rowOf}
          empty={null}
        />
        <ConfirmDialog
          open={asking}
          onClose={() => setAsking(false)}
          onClosed={revoke.reset}
          title={t("revokeTitle")}
          message={
            chosen && t("revokeText", { name: nameOf(chosen), signedIn: dates.dayAndTime(chosen.signedInAt) })
          }
          confirmLabel={tSettings("signOut")}
          needsServer
          busy={revoke.isPending}
          error={revoke.error}
          onConfirm={() => chosen && revoke.mutate({ params: { id: chosen.id } })}
        />
      </Screen>
    </Gate>
  );
}
