import { getInstrument } from "@kotsubu/core/api/market";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useApi } from "@/lib/api/hooks";
import { InstrumentRow } from "@/lib/instrument/InstrumentRow";

/** The fund's own list row, which opens its detail. */
export function FundLine({ code }: { code: string }): ReactNode {
  const { data: fund } = useApi(getInstrument, { params: { code } });
  return <View style={styles.room}>{fund && <InstrumentRow instrument={fund} />}</View>;
}

const styles = StyleSheet.create({
  room: { minHeight: 73 },
});
