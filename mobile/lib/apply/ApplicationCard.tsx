import type { Application } from "@kotsubu/core/api/application";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { Button } from "@/lib/components/Button";
import { Card } from "@/lib/components/Card";
import { Gauge } from "@/lib/components/Gauge";
import { Icon, type IconName } from "@/lib/components/Icon";
import { Text } from "@/lib/components/Text";
import { useDates } from "@/lib/i18n/dates";
import { useSessionStrings } from "@/lib/session/strings";
import { useSession } from "@/lib/session/useSession";
import { space, type Tone } from "@/lib/theme";
import { useApplicationStatusStrings } from "./statusStrings";
import { useCurrentApplication } from "./useCurrentApplication";

const LOOKS: Record<Application["status"], { icon: IconName; tone: Tone; progress?: number }> = {
  draft: { icon: "edit-3", tone: "second" },
  submitted: { icon: "send", tone: "second", progress: 1 / 3 },
  under_review: { icon: "search", tone: "second", progress: 2 / 3 },
  approved: { icon: "check-circle", tone: "accent", progress: 1 },
  rejected: { icon: "alert-circle", tone: "danger" },
};

/** Where the member's application stands and what to do next. Nothing when there is no news. */
export function ApplicationCard({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const t = useApplicationStatusStrings();
  const dates = useDates();
  const { link } = useSession();
  const application = useCurrentApplication();
  if (!application) return null;
  const { status, reason } = application;
  const { icon, tone, progress } = LOOKS[status];
  return (
    <Card testID="application-status" style={[styles.card, style]}>
      <View style={styles.title}>
        <Icon name={icon} tone={tone} />
        <Text variant="lead" weight="700" aria-live="polite" style={styles.shrinks}>
          {t(status)}
        </Text>
      </View>
      {progress !== undefined && <Gauge fraction={progress} height={4} label={t("progress")} />}
      <Text tone="second">
        {status === "rejected"
          ? t(`reason.${reason ?? "not_eligible"}`)
          : t(`text.${status}`, { day: link ? dates.weekdayAndDay(link.tradesFrom) : "" })}
      </Text>
      {link?.nisaFromYear && !link.nisaOpen ? (
        <Text tone="second">{t("nisaFrom", { year: link.nisaFromYear })}</Text>
      ) : null}
      <NextStep application={application} />
    </Card>
  );
}

function NextStep({ application: { status, reason } }: { application: Application }): ReactNode {
  const t = useApplicationStatusStrings();
  const session = useSessionStrings();
  const offer = (label: string, path: "/open-account" | "/link" | "/deposit"): ReactNode => (
    <Button kind="outline" label={label} onPress={() => router.push(path)} />
  );
  if (status === "draft") {
    return (
      <>
        {offer(t("resume"), "/open-account")}
        <Button kind="quiet" label={session("linkAccount")} onPress={() => router.push("/link")} />
      </>
    );
  }
  if (status === "approved") return offer(t("deposit"), "/deposit");
  if (status !== "rejected" || reason === "not_eligible") return null;
  return reason === "already_customer"
    ? offer(session("linkAccount"), "/link")
    : offer(t("reapply"), "/open-account");
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  title: { flexDirection: "row", alignItems: "center", gap: space.md },
  shrinks: { flexShrink: 1 },
});
