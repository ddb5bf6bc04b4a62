import { getAssets } from "@kotsubu/core/api/assets";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useApi } from "@/lib/api/hooks";
import { ApplicationCard } from "@/lib/apply/ApplicationCard";
import { AfterFirstFrame } from "@/lib/components/AfterFirstFrame";
import { Shortcuts } from "@/lib/components/Shortcuts";
import { TimeJump } from "@/lib/demo/TimeJump";
import { FavouritesSection } from "@/lib/favourites/FavouritesSection";
import { useOutlook } from "@/lib/plans/outlook/useOutlook";
import { isRunning, usePlans } from "@/lib/plans/usePlans";
import { UnconfirmedNotices } from "@/lib/send/UnconfirmedNotices";
import { space } from "@/lib/theme";
import { FirstSteps } from "./FirstSteps";
import { PlanNews } from "./PlanNews";
import { useHomeStrings } from "./strings";
import { TotalAssets } from "./TotalAssets";

/** Home for a member with a linked account. */
export function AccountHome(): ReactNode {
  const t = useHomeStrings();
  const assets = useApi(getAssets, {});
  const plans = usePlans();
  const outlook = useOutlook();
  return (
    <>
      <UnconfirmedNotices />
      <ApplicationCard style={styles.application} />
      <View style={styles.top}>
        <TotalAssets query={assets} />
        <Shortcuts
          shortcuts={[
            {
              icon: "repeat",
              label: t("shortcut.plan"),
              primary: true,
              onPress: () => router.push("/plan/new"),
            },
            { icon: "plus", label: t("shortcut.buy"), onPress: () => router.navigate("/discover") },
            { icon: "download", label: t("shortcut.deposit"), onPress: () => router.push("/deposit") },
            { icon: "clock", label: t("shortcut.history"), onPress: () => router.push("/history") },
          ]}
        />
      </View>
      {plans.data?.some(isRunning) ? (
        <PlanNews outlook={outlook} plans={plans.data.filter(isRunning)} />
      ) : (
        plans.data && <FirstSteps needsCash={assets.data?.buyingPowerYen === 0} />
      )}
      <TimeJump banner />
      {/* Below the fold, so the total is drawn first. */}
      {assets.isFetched && (
        <AfterFirstFrame>
          <FavouritesSection />
        </AfterFirstFrame>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  application: { marginBottom: space.gutter },
  top: { gap: space.gutter, paddingTop: space.xs },
});
