import { type Assets, getAssets } from "@kotsubu/core/api/assets";
import { listOrders } from "@kotsubu/core/api/orders";
import { allocationOf, unrealised } from "@kotsubu/core/assets/allocation";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { refresh } from "@/lib/api/cache";
import { useApi } from "@/lib/api/hooks";
import { AfterFirstFrame } from "@/lib/components/AfterFirstFrame";
import { AmountsSwitch } from "@/lib/components/AmountsSwitch";
import { Button } from "@/lib/components/Button";
import { Change } from "@/lib/components/Change";
import { EmptyState } from "@/lib/components/EmptyState";
import { Loaded } from "@/lib/components/Loaded";
import { Screen } from "@/lib/components/Screen";
import { Text } from "@/lib/components/Text";
import { Yen } from "@/lib/components/Yen";
import { Explain } from "@/lib/explain/Explain";
import { useCommonStrings } from "@/lib/i18n/strings";
import { UnconfirmedNotices } from "@/lib/send/UnconfirmedNotices";
import { space } from "@/lib/theme";
import { Allocation } from "./Allocation";
import { CashBalances } from "./CashBalances";
import { Holdings } from "./Holdings";
import { NisaGauges } from "./NisaGauges";
import { OpenOrders } from "./OpenOrders";
import { useAssetStrings } from "./strings";

export function AssetsScreen(): ReactNode {
  const t = useAssetStrings();
  const common = useCommonStrings();
  const assets = useApi(getAssets, {});
  return (
    <Screen
      tab
      title={common("tab.assets")}
      headerRight={
        <>
          <AmountsSwitch />
          <Button kind="quiet" compact label={t("history")} onPress={() => router.push("/history")} />
        </>
      }
      onRefresh={() => refresh(getAssets, listOrders)}
      footer={<Button label={t("buy")} needsServer onPress={() => router.navigate("/discover")} />}
    >
      <UnconfirmedNotices />
      <Loaded query={assets}>{(loaded) => <Overview assets={loaded} />}</Loaded>
    </Screen>
  );
}

function Overview({ assets }: { assets: Assets }): ReactNode {
  const t = useAssetStrings();
  const invested = assets.holdings.length > 0;
  const gain = unrealised(assets.holdings);
  return (
    <>
      <View style={styles.hero}>
        <Text variant="caption" tone="quiet">
          {t("total")}
        </Text>
        <Yen testID="total-assets" variant="display" value={assets.totalYen} />
        {invested && (
          <View style={styles.gain}>
            <View style={styles.shrinks}>
              <Change yen={gain.gainYen} percent={gain.gainPct} period={t("unrealised")} />
            </View>
            <Explain term="unrealisedGain" figures={gain} />
          </View>
        )}
        {assets.holdings.some(({ viewOnly }) => viewOnly) && (
          <Text variant="caption" tone="quiet">
            {t("outsideNote")}
          </Text>
        )}
      </View>
      <CashBalances assets={assets} />
      <OpenOrders />
      <AfterFirstFrame>
        {invested ? (
          <>
            <Allocation slices={allocationOf(assets)} />
            <Holdings holdings={assets.holdings} />
          </>
        ) : (
          assets.heldYen === 0 && (
            <EmptyState icon="pie-chart" title={t("emptyTitle")} text={t("emptyText")} />
          )
        )}
        <NisaGauges assets={assets} />
      </AfterFirstFrame>
    </>
  );
}

const styles = StyleSheet.create({
  hero: { paddingTop: space.sm, paddingBottom: space.md },
  gain: { flexDirection: "row", alignItems: "center" },
  shrinks: { flexShrink: 1 },
});
