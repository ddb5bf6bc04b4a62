import type { Holding } from "@kotsubu/core/api/assets";
import { byClass } from "@kotsubu/core/assets/allocation";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Change } from "@/lib/components/Change";
import { ListRow } from "@/lib/components/ListRow";
import { Section } from "@/lib/components/Section";
import { Text } from "@/lib/components/Text";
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
        beside={
          group.holdings.length > 1 && (
            <Yen value={group.valueYen} tone="quiet" maxScale={1} style={styles.total} />
          )
        }
      >
        {group.holdings.map((holding, index) => (
          <HoldingRow
            key={`${holding.code} ${holding.frame}`}
            holding={holding}
            last={index === group.holdings.length - 1}
          />
        ))}
        <ValuationTime holdings={group.holdings} />
      </Section>
    </View>
  ));
}

/** The firm values what cannot be traded here. The oldest time speaks for the class. */
function ValuationTime({ holdings }: { holdings: Holding[] }): ReactNode {
  const t = useAssetStrings();
  const dates = useDates();
  const [oldest] = holdings
    .flatMap(({ viewOnly, valuedAt }) => (viewOnly && valuedAt ? [valuedAt] : []))
    .sort();
  if (!oldest) return null;
  return (
    <Text variant="caption" tone="quiet">
      {t("valuedAt", { time: dates.dayAndTime(oldest) })}
    </Text>
  );
}

function useQuantityText({ class: assetClass, quantity }: Holding): string {
  const t = useAssetStrings();
  const sizeText = useSizeText();
  if (assetClass === "metal") return t("grams", { number: numberText(quantity, 4) });
  if (assetClass === "bond") return t("faceValue", { number: numberText(quantity) });
  return sizeText(quantity, assetClass === "fund" ? "units" : "shares");
}

function HoldingRow({ holding, last }: { holding: Holding; last: boolean }): ReactNode {
  const frames = useFrameStrings();
  const nameOf = useInstrumentName();
  const quantity = useQuantityText(holding);
  const { viewOnly } = holding;
  return (
    <ListRow
      title={nameOf(holding)}
      subtitle={viewOnly ? quantity : `${quantity} · ${frames(holding.frame)}`}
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
