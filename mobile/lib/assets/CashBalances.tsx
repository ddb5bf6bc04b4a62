import type { Assets } from "@kotsubu/core/api/assets";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useCashStrings } from "@/lib/cash/strings";
import { Button } from "@/lib/components/Button";
import { Card } from "@/lib/components/Card";
import { ValueRow } from "@/lib/components/ValueRow";
import { Yen } from "@/lib/components/Yen";
import { Explain } from "@/lib/explain/Explain";
import { space } from "@/lib/theme";
import { useAssetStrings } from "./strings";

export function CashBalances({ assets }: { assets: Assets }): ReactNode {
  const t = useAssetStrings();
  const cash = useCashStrings();
  return (
    <Card rows testID="cash">
      <ValueRow
        label={t("buyingPower")}
        beside={<Explain term="buyingPower" figures={assets} />}
        value={<Yen value={assets.buyingPowerYen} />}
      />
      {assets.heldYen > 0 && <ValueRow label={t("held")} value={<Yen value={assets.heldYen} />} />}
      {assets.incomingYen > 0 && (
        <ValueRow label={t("incoming")} value={<Yen value={assets.incomingYen} />} />
      )}
      <View style={styles.actions}>
        <Button
          kind="quiet"
          icon="plus"
          compact
          label={cash("deposit.action")}
          onPress={() => router.push("/deposit")}
        />
        <Button
          kind="quiet"
          icon="minus"
          compact
          label={cash("withdrawal.action")}
          onPress={() => router.push("/withdraw")}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-around",
    paddingVertical: space.xs,
  },
});
