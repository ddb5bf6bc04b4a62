import type { Slice } from "@kotsubu/core/assets/allocation";
import { ASSET_CLASSES } from "@kotsubu/core/market/listing";
import { arc, pie } from "d3-shape";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { Section } from "@/lib/components/Section";
import { Text } from "@/lib/components/Text";
import { numberText } from "@/lib/i18n/numbers";
import { radius, space, usePalette } from "@/lib/theme";
import { useAssetStrings } from "./strings";

const OUTER = 56;
const RING = { innerRadius: 40, outerRadius: OUTER };
const SMALLEST_SHOWN_PCT = 0.1;
// A class keeps its colour whatever else is held.
const KINDS = [...ASSET_CLASSES, "cash"];

const layOut = pie<Slice>()
  .value((slice) => slice.valueYen)
  .sort(null)
  .padAngle(0.04);
const outline = arc().cornerRadius(3);

function shareText(percent: number): string {
  return percent < SMALLEST_SHOWN_PCT ? `<${SMALLEST_SHOWN_PCT}%` : `${numberText(percent, 1, 1)}%`;
}

export function Allocation({ slices }: { slices: Slice[] }): ReactNode {
  const palette = usePalette();
  const t = useAssetStrings();
  const colourOf = ({ kind }: Slice): string | undefined => palette.series[KINDS.indexOf(kind)];
  return (
    <Section title={t("allocation")}>
      <View style={styles.row} testID="allocation">
        <View aria-hidden>
          <Svg width={2 * OUTER} height={2 * OUTER} viewBox={`${-OUTER} ${-OUTER} ${2 * OUTER} ${2 * OUTER}`}>
            {layOut(slices).map((angles) => (
              <Path
                key={angles.data.kind}
                d={outline({ ...angles, ...RING }) ?? ""}
                fill={colourOf(angles.data)}
              />
            ))}
          </Svg>
        </View>
        <View style={styles.legend}>
          {slices.map((slice) => (
            <View key={slice.kind} accessible style={styles.entry}>
              <View style={[styles.swatch, { backgroundColor: colourOf(slice) }]} />
              <Text variant="caption" tone="second" style={styles.name}>
                {t(slice.kind)}
              </Text>
              <Text variant="caption" weight="700" tabular>
                {shareText(slice.percent)}
              </Text>
            </View>
          ))}
        </View>
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    gap: space.hero,
  },
  legend: { flexGrow: 1, flexBasis: 180, gap: space.sm },
  entry: { flexDirection: "row", alignItems: "center", gap: space.sm },
  swatch: { width: 10, height: 10, borderRadius: radius.pill },
  name: { flex: 1 },
});
