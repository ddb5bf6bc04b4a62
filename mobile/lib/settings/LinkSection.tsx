import { type BrokerLink, unlinkBroker } from "@kotsubu/core/api/auth";
import { yearOf } from "@kotsubu/core/calendar/day";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useApiMutation } from "@/lib/api/hooks";
import { useService } from "@/lib/api/useService";
import { ConfirmDialog } from "@/lib/components/ConfirmDialog";
import { ListRow } from "@/lib/components/ListRow";
import { Section } from "@/lib/components/Section";
import { Text } from "@/lib/components/Text";
import { showToast } from "@/lib/components/Toast";
import { ValueRow } from "@/lib/components/ValueRow";
import { useSessionStrings } from "@/lib/session/strings";
import { useSettingsStrings } from "./strings";

export function LinkSection({ link }: { link: BrokerLink | null }): ReactNode {
  const t = useSettingsStrings();
  const tSession = useSessionStrings();
  const { today } = useService();
  const [asking, setAsking] = useState(false);
  const unlink = useApiMutation(unlinkBroker, {
    onSuccess: () => {
      setAsking(false);
      showToast(t("unlinked"));
    },
  });

  function nisaStatus({ nisaOpen, nisaFromYear }: BrokerLink): string {
    if (nisaFromYear !== null && nisaFromYear > yearOf(today)) return t("nisaFrom", { year: nisaFromYear });
    return t(nisaOpen ? "nisaOpen" : "nisaNone");
  }

  return (
    <Section title={t("account")}>
      {link === null || link.status === "revoked" ? (
        <>
          <ListRow
            icon="plus-circle"
            title={tSession("openAccount")}
            onPress={() => router.push("/open-account")}
          />
          <ListRow icon="link" title={tSession("linkAccount")} onPress={() => router.push("/link")} />
        </>
      ) : (
        <>
          <ValueRow
            label={t("accountNumber")}
            value={
              <Text mono selectable variant="caption" align="right">
                {link.brokerAccountId}
              </Text>
            }
          />
          <ValueRow label={t("linkStatus")} value={t(`link.${link.status}`)} />
          <ValueRow label="NISA" value={nisaStatus(link)} />
          {link.status === "expired" && (
            <ListRow
              icon="link"
              tone="accent"
              title={tSession("relink")}
              onPress={() => router.push("/link")}
            />
          )}
          <ListRow icon="minus-circle" title={t("unlink")} onPress={() => setAsking(true)} />
        </>
      )}
      <ConfirmDialog
        open={asking}
        onClose={() => setAsking(false)}
        onClosed={unlink.reset}
        title={t("unlinkTitle")}
        message={t("unlinkText")}
        confirmLabel={t("unlinkConfirm")}
        destructive
        needsServer
        busy={unlink.isPending}
        error={unlink.error}
        onConfirm={() => unlink.mutate({})}
      />
    </Section>
  );
}
