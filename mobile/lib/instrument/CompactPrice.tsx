import type { Instrument } from "@kotsubu/core/api/market";
import { type ReactNode, useEffect, useState } from "react";
import { Animated } from "react-native";
import { Text } from "@/lib/components/Text";
import { signedPercentText, yenText } from "@/lib/i18n/numbers";
import { type Store, useStore } from "@/lib/storage/store";
import { durationMs, toneOfChange } from "@/lib/theme";
import { NATIVE_DRIVER, reducedMotion } from "@/lib/theme/motion";
import { usePriceNow } from "./livePrices";
import { useInstrumentName } from "./useInstrumentName";

/** Fades into the header once the hero has scrolled away. It repeats the hero, so screen readers skip it. */
export function CompactPrice({
  instrument,
  shown,
}: {
  instrument: Instrument;
  shown: Store<boolean>;
}): ReactNode {
  return useStore(shown) && <FadingIn instrument={instrument} />;
}

function FadingIn({ instrument }: { instrument: Instrument }): ReactNode {
  const nameOf = useInstrumentName();
  const { lastPrice, changePct } = usePriceNow(instrument);
  const [opacity] = useState(() => new Animated.Value(reducedMotion.get() ? 1 : 0));
  useEffect(() => {
    Animated.timing(opacity, {
      toValue: 1,
      duration: durationMs.push,
      useNativeDriver: NATIVE_DRIVER,
    }).start();
  }, [opacity]);
  return (
    <Animated.View aria-hidden style={{ opacity }}>
      <Text variant="micro" tone="quiet" numberOfLines={1} maxScale={1.1}>
        {nameOf(instrument)}
      </Text>
      <Text variant="label" tabular numberOfLines={1} maxScale={1.1}>
        {lastPrice === null ? "" : yenText(lastPrice)}
        {changePct !== null && (
          <Text variant="caption" weight="600" tone={toneOfChange(changePct)} maxScale={1.1}>
            {` (${signedPercentText(changePct)})`}
          </Text>
        )}
      </Text>
    </Animated.View>
  );
}
