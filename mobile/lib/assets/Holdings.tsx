import type { Holding } from "@kotsubu/core/api/assets";
import { byClass } from "@kotsubu/core/assets/allocation";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Change } from "@/lib/components/Change";
import { ListRow } from "@/lib/components/ListRow";
import { Section } from "@/lib/components/Section";
import { Yen } from "@/lib/components/Yen";
import { useDates } from "@/lib/i18n/dates";
import { numberText } from "@/lib/i18n/numbers";
import { useInstrumentName } from "@/lib/instrument/useInstrumentName";
import { useSizeText } from "@/lib/keypad/useSizeText";
import { useFrameStrings } from "@/lib/trade/frameStrings";
import { useAssetStrings } from "./strings";

export function Holdings({ holdings }: { holdings: Holding[] }): ReactNode {
  const t = useAssetStrings();
  return byClass(holdings).map((group) => (
    <View key={group.class} testID={`class-${group.class}`}>
      <Section
        title={t(group.class)}
        beside={<Yen value={group.valueYen} tone="quiet" style={styles.total} />}
      >
        {group.holdings.map((holding, index) => (
          <HoldingRow
            key={`${holding.code} ${holding.frame}`}
            holding={holding}
            last={index === group.holdings.length - 1}
          />
        ))}
      </Section>
    </View>
  ));
}

function useQuantityText({ class: assetClass, quantity }: Holding): string {
  const t = useAssetStrings();
  const sizeText = useSizeText();
  if (assetClass === "metal") return t("grams", { number: numberText(quantity, 4) });
  if (assetClass === "bond") return t("faceValue", { number: numberText(quantity) });
  return sizeText(quantity, assetClass === "fund" ? "units" : "shares");
}

function HoldingRow({ holding, last }: { holding: Holding; last: boolean }): ReactNode {
  const t = useAssetStrings();
  const frames = useFrameStrings();
  const nameOf = useInstrumentName();
  const dates = useDates();
  const { viewOnly, valuedAt } = holding;
  const facts = `${useQuantityText(holding)} · ${frames(holding.frame)}`;
  return (
    <ListRow
      title={nameOf(holding)}
      subtitle={
        viewOnly && valuedAt ? `${facts}\n${t("valuedAt", { time: dates.dayAndTime(valuedAt) })}` : facts
      }
      right={
        <>
          <Yen value={holding.marketValueYen} />
          <Change variant="caption" yen={holding.gainYen} percent={holding.gainPct} />
        </>
      }
      last={last}
      onPress={viewOnly ? undefined : () => router.push(`/instrument/${holding.code}`)}
    />
  );
}

const styles = StyleSheet.create({
  total: { flexGrow: 1, textAlign: "right" },
});
