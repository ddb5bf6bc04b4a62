import type { Instrument } from "@kotsubu/core/api/market";
import type { FundAssetKind } from "@kotsubu/core/market/categories";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, type IconName } from "@/lib/components/Icon";
import { Monogram } from "@/lib/components/Monogram";
import { radius, usePalette } from "@/lib/theme";
import { useInstrumentName } from "./useInstrumentName";

const ICONS: Record<FundAssetKind, IconName> = {
  shares: "bar-chart-2",
  bonds: "file-text",
  balanced: "pie-chart",
  property: "home",
  gold: "hexagon",
};

/** A share's initial. Funds of one family share theirs, so a fund shows what it holds instead. */
export function InstrumentTile({ instrument }: { instrument: Instrument }): ReactNode {
  const palette = usePalette();
  const nameOf = useInstrumentName();
  const { assetKind, region } = instrument.fund ?? {};
  if (!assetKind) return <Monogram name={nameOf(instrument)} />;
  const abroad = assetKind === "shares" && region !== "japan" && region !== "us";
  return (
    <View style={[styles.tile, { backgroundColor: palette.fill }]}>
      <Icon name={abroad ? "globe" : ICONS[assetKind]} size={19} tone="second" />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.md,
    borderCurve: "continuous",
  },
});
