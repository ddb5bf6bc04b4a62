import type { InstrumentDetail } from "@kotsubu/core/api/market";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { InstrumentPosts } from "@/lib/community/feed/InstrumentPosts";
import { Text } from "@/lib/components/Text";
import { FundPlans } from "@/lib/plans/FundPlans";
import { space } from "@/lib/theme";
import { FundGuide } from "./FundGuide";
import { OwnHolding } from "./OwnHolding";
import { ShareFacts } from "./ShareFacts";
import { useInstrumentStrings } from "./strings";
import { useArrived } from "./useArrived";

/** Everything under the chart. It waits, so that the first frames hold only what is above the fold. */
export function InstrumentFacts({ detail }: { detail: InstrumentDetail }): ReactNode {
  const t = useInstrumentStrings();
  const { code, fund } = detail;
  if (!useArrived()) return null;
  return (
    <>
      <OwnHolding detail={detail} />
      {fund && <FundPlans code={code} />}
      {fund && <FundGuide detail={detail} fund={fund} />}
      {detail.class === "jp_stock" && <ShareFacts detail={detail} />}
      <InstrumentPosts code={code} />
      <Text variant="caption" tone="quiet" style={styles.risk}>
        {t("riskLine")}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  risk: { marginTop: space.hero },
});
