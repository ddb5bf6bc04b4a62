import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radius, usePalette } from "@/lib/theme";
import { Text } from "./Text";

interface MonogramProps {
  name: string;
  /** A person is round; a fund or share is a tile. */
  round?: boolean;
  size?: number;
}

function initialOf(name: string): string {
  const folded = name.normalize("NFKC");
  return (/[\p{L}\p{N}]/u.exec(folded)?.[0] ?? [...folded][0] ?? "").toUpperCase();
}

export function Monogram({ name, round, size = 40 }: MonogramProps): ReactNode {
  const palette = usePalette();
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: round ? radius.pill : size * 0.3,
          backgroundColor: palette.fill,
        },
      ]}
    >
      <Text
        variant={size >= 56 ? "headline" : size >= 36 ? "lead" : "caption"}
        weight="700"
        tone="second"
        maxScale={1}
      >
        {initialOf(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center", borderCurve: "continuous" },
});
