import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radius, usePalette } from "@/lib/theme";

interface GaugeProps {
  /** From 0 to 1. */
  fraction: number;
  label: string;
  color?: string;
  height?: number;
}

export function Gauge({ fraction, label, color, height = 8 }: GaugeProps): ReactNode {
  const palette = usePalette();
  const percent = Math.min(100, Math.max(0, fraction * 100 || 0));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.round, { height, backgroundColor: palette.hairline }]}
    >
      {percent > 0 && (
        <View
          style={[
            styles.round,
            { height, minWidth: height, width: `${percent}%`, backgroundColor: color ?? palette.series[0] },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  round: { borderRadius: radius.pill },
});
