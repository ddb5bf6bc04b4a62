import { getAssets } from "@kotsubu/core/api/assets";
import { router } from "expo-router";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useApi } from "@/lib/api/hooks";
import { Button } from "@/lib/components/Button";
import { Text } from "@/lib/components/Text";
import { Yen } from "@/lib/components/Yen";
import { Explain } from "@/lib/explain/Explain";
import { useSession } from "@/lib/session/useSession";
import { space } from "@/lib/theme";
import { useInstrumentStrings } from "./strings";

/** The pinned actions. The screens that they open invite a visitor to get an account. */
export const TradeBar = memo(function TradeBar({ code, fund }: { code: string; fund: boolean }): ReactNode {
  const t = useInstrumentStrings();
  const { holder } = useSession();
  const { data: assets } = useApi(getAssets, {}, { enabled: holder });
  return (
    <View>
      {assets && (
        <View style={styles.power}>
          <Text variant="caption" tone="quiet" maxScale={1.2}>
            {t("buyingPower")}
          </Text>
          <Explain term="buyingPower" figures={assets} />
          <Yen value={assets.buyingPowerYen} maxScale={1.2} style={styles.amount} />
        </View>
      )}
      <View style={styles.buttons}>
        <Button
          kind="outline"
          label={t("sell")}
          onPress={() => router.push(`/trade/${code}?side=sell`)}
          style={styles.minor}
        />
        <Button
          kind={fund ? "outline" : "primary"}
          label={t("buy")}
          onPress={() => router.push(`/trade/${code}?side=buy`)}
          style={fund ? styles.minor : styles.major}
        />
        {fund && (
          <Button
            label={t("startPlan")}
            onPress={() => router.push(`/plan/new?code=${code}`)}
            style={styles.major}
          />
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  power: { flexDirection: "row", alignItems: "center", marginTop: -space.md },
  amount: { marginLeft: "auto" },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  minor: { flexGrow: 1 },
  major: { flexGrow: 3 },
});
