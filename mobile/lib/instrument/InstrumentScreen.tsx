import { getInstrument, type Instrument } from "@kotsubu/core/api/market";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { refresh } from "@/lib/api/cache";
import { useApi } from "@/lib/api/hooks";
import { AfterFirstFrame } from "@/lib/components/AfterFirstFrame";
import { IconButton } from "@/lib/components/IconButton";
import { Loaded } from "@/lib/components/Loaded";
import { Screen } from "@/lib/components/Screen";
import { StaleNotice } from "@/lib/components/StaleNotice";
import { Text } from "@/lib/components/Text";
import { StarButton } from "@/lib/favourites/StarButton";
import { createStore } from "@/lib/storage/store";
import { space } from "@/lib/theme";
import { CompactPrice } from "./CompactPrice";
import { InstrumentFacts } from "./InstrumentFacts";
import { WatchPrices } from "./livePrices";
import { tappedInstrument } from "./openInstrument";
import { PriceChart } from "./PriceChart";
import { useInstrumentStrings } from "./strings";
import { TradeBar } from "./TradeBar";
import { useInstrumentName } from "./useInstrumentName";

const HERO_GONE_Y = 130;
const LONG_NAME_CHARACTERS = 11;

export function InstrumentScreen({ code }: { code: string }): ReactNode {
  const t = useInstrumentStrings();
  const query = useApi(getInstrument, { params: { code } });
  const [tapped] = useState(() => tappedInstrument(code));
  const [heroGone] = useState(() => createStore(false));
  const detail = query.data;
  const instrument = query.error?.status === 404 ? undefined : (detail ?? tapped);

  if (!instrument) {
    return (
      <Screen>
        <Loaded query={query}>{() => null}</Loaded>
      </Screen>
    );
  }
  return (
    <Screen
      testID="instrument"
      onRefresh={() => refresh()}
      onScroll={({ nativeEvent }) => heroGone.set(nativeEvent.contentOffset.y > HERO_GONE_Y)}
      headerContent={<CompactPrice instrument={instrument} shown={heroGone} />}
      headerRight={
        <AfterFirstFrame>
          {instrument.fund ? (
            <IconButton
              icon="layers"
              label={t("compare")}
              onPress={() => router.push(`/compare?codes=${instrument.code}`)}
            />
          ) : (
            detail?.favourite && (
              <IconButton
                icon={detail.favourite.alertsOn ? "bell" : "bell-off"}
                label={t("alerts")}
                onPress={() => router.push("/alerts")}
              />
            )
          )}
          <StarButton code={instrument.code} starred={Boolean(detail?.favourite)} />
        </AfterFirstFrame>
      }
      footer={
        (instrument.class === "fund" || instrument.class === "jp_stock") && (
          <AfterFirstFrame>
            <TradeBar code={instrument.code} fund={Boolean(instrument.fund)} />
          </AfterFirstFrame>
        )
      }
    >
      <WatchPrices of={[instrument]} />
      <StaleNotice query={query} />
      <Title instrument={instrument} />
      <PriceChart instrument={instrument} detail={detail} />
      <Loaded query={query} secondary>
        {(loaded) => <InstrumentFacts detail={loaded} />}
      </Loaded>
    </Screen>
  );
}

function Title({ instrument }: { instrument: Instrument }): ReactNode {
  const t = useInstrumentStrings();
  const name = useInstrumentName()(instrument);
  // Latin letters take about half the width of kanji.
  const isLong = name.replace(/[ -~]{2}/g, "_").length > LONG_NAME_CHARACTERS;
  return (
    <View style={styles.title}>
      <View style={styles.eyebrow}>
        <Text variant="caption" tone="quiet" mono style={styles.shrinks}>
          {instrument.code}
        </Text>
        {instrument.practice && (
          <Text variant="caption" tone="quiet" style={styles.shrinks}>
            {t("practicePrices")}
          </Text>
        )}
      </View>
      <Text role="heading" aria-level={1} variant={isLong ? "headline" : "title"} maxScale={1.25}>
        {name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { marginBottom: space.xs },
  eyebrow: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: space.sm },
  shrinks: { flexShrink: 1 },
});
