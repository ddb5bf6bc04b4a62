import type { Instrument } from "@kotsubu/core/api/market";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { LineSwatch } from "@/lib/chart/Legend";
import { ListRow } from "@/lib/components/ListRow";
import { openInstrument } from "@/lib/instrument/openInstrument";
import { useInstrumentName } from "@/lib/instrument/useInstrumentName";
import { size, space, usePalette } from "@/lib/theme";
import { comparedLines } from "./lines";

/** A compared fund, keyed by its line on the chart, beside one of its figures. It opens the fund. */
export function FundLine({
  fund,
  line,
  children,
}: {
  fund: Instrument;
  line: number;
  children: ReactNode;
}): ReactNode {
  const nameOf = useInstrumentName();
  const lines = comparedLines(usePalette());
  return (
    <ListRow
      left={<LineSwatch {...lines[line]!} />}
      title={nameOf(fund)}
      tone="second"
      right={children}
      last
      onPress={() => openInstrument(fund)}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { minHeight: size.target, paddingVertical: space.xs },
});
