import { deposit } from "@kotsubu/core/api/assets";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Banner } from "@/lib/components/Banner";
import { Button } from "@/lib/components/Button";
import { Card } from "@/lib/components/Card";
import { Icon } from "@/lib/components/Icon";
import { Text } from "@/lib/components/Text";
import { showToast } from "@/lib/components/Toast";
import { yenText } from "@/lib/i18n/numbers";
import { useErrorText } from "@/lib/i18n/useErrorText";
import { usePrivateYen } from "@/lib/i18n/usePrivateYen";
import { RetryPrompt } from "@/lib/send/RetryPrompt";
import { useSendOnce } from "@/lib/send/useSendOnce";
import { useSessionStrings } from "@/lib/session/strings";
import { useSession } from "@/lib/session/useSession";
import { space } from "@/lib/theme";
import { usePlanWording } from "../wording";
import { useOutlookStrings } from "./strings";
import { useOutlook } from "./useOutlook";

/** What is about to stop the plans, with the one tap that mends it; nothing when all is well. */
export function CashWarning(): ReactNode {
  const t = useOutlookStrings();
  const sessionWords = useSessionStrings();
  const errorText = useErrorText();
  const yen = usePrivateYen();
  const { runDay } = usePlanWording();
  const { trader } = useSession();
  const { data: outlook, isFetching } = useOutlook();
  // The deposit screen uses the same slot, so neither can send while the other's reply is missing.
  const sender = useSendOnce(deposit, {
    slot: "deposit",
    onSent: ({ amountYen }) => showToast(t("deposited", { amount: yenText(amountYen) })),
  });

  if (!trader) {
    const action = { label: sessionWords("relink"), onPress: () => router.push("/link") };
    return <Banner kind="warning" text={t("relink")} action={action} />;
  }
  if (!outlook?.cash?.isSoon) return null;

  const { runsOutOn, suggestedDepositYen: amountYen } = outlook.cash;
  return (
    <Card testID="cash-warning">
      <View style={styles.head}>
        <Icon name="alert-circle" size={18} tone="danger" />
        <Text variant="label" style={styles.title}>
          {runsOutOn === outlook.nextRun?.date ? t("cashShort") : t("cashOut", { day: runDay(runsOutOn) })}
        </Text>
      </View>
      <Text tone="second">
        {t("cashSoonText", { cash: yen(outlook.buyingPowerYen), amount: yenText(amountYen) })}
      </Text>
      {sender.error && <Banner kind="warning" text={errorText(sender.error)} />}
      {sender.unconfirmed ? (
        <RetryPrompt sender={sender}>
          <Text variant="label">{t("deposit", { amount: yenText(sender.unconfirmed.amountYen) })}</Text>
        </RetryPrompt>
      ) : (
        <View style={styles.actions}>
          <Button
            kind="outline"
            compact
            label={t("deposit", { amount: yenText(amountYen) })}
            // Until the outlook has reloaded, a second tap would pay the same shortfall again.
            busy={sender.isSending || isFetching}
            needsServer
            onPress={() => sender.send({ amountYen })}
          />
          <Button kind="quiet" compact label={t("depositOther")} onPress={() => router.push("/deposit")} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: "row", alignItems: "center", gap: space.sm },
  title: { flex: 1 },
  actions: { flexDirection: "row", flexWrap: "wrap", alignItems: "flex-end", marginTop: space.xs },
});
