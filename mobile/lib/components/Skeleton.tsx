import { LinearGradient } from "expo-linear-gradient";
import { type ReactNode, useEffect, useState } from "react";
import { Animated, StyleSheet, View } from "react-native";
import { useCommonStrings } from "@/lib/i18n/strings";
import { radius, size, space, usePalette } from "@/lib/theme";
import { NATIVE_DRIVER, reducedMotion } from "@/lib/theme/motion";

const DELAY_MS = 2000;
const ROW_HEIGHT = size.row - space.md;

/** Holds room for what is loading, and draws it only once the wait passes 2 s, so that a quick answer never flickers. */
export function Skeleton({ rows = 4, height }: { rows?: number; height?: number }): ReactNode {
  const palette = usePalette();
  const t = useCommonStrings();
  const [late, setLate] = useState(false);
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    const fadeTo = (toValue: number): Animated.CompositeAnimation =>
      Animated.timing(opacity, { toValue, duration: 700, useNativeDriver: NATIVE_DRIVER });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.4), fadeTo(1)]));
    const timer = setTimeout(() => {
      setLate(true);
      if (!reducedMotion.get()) pulse.start();
    }, DELAY_MS);
    return () => {
      clearTimeout(timer);
      pulse.stop();
    };
  }, [opacity]);

  const heights = height === undefined ? Array.from({ length: rows }, () => ROW_HEIGHT) : [height];
  if (!late) return <View style={{ height: height ?? rows * size.row }} />;
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t("loading")}
      style={[styles.stack, { opacity }]}
    >
      {heights.map((blockHeight, index) => (
        <LinearGradient
          key={index}
          colors={[palette.hairline, palette.fill]}
          start={[0, 0]}
          end={[1, 0]}
          style={[styles.block, { height: blockHeight }, height === undefined && styles.row]}
        />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  stack: { alignSelf: "stretch" },
  block: { borderRadius: radius.md },
  row: { marginTop: space.md },
});
