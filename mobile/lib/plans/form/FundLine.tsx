import { getInstrument } from "@kotsubu/core/api/market";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useApi } from "@/lib/api/hooks";
import { ListRow } from "@/lib/components/ListRow";
import { InstrumentTile } from "@/lib/instrument/InstrumentTile";
import { openInstrument } from "@/lib/instrument/openInstrument";
import { useInstrumentName } from "@/lib/instrument/useInstrumentName";
import { usePlanFormStrings } from "./strings";

/** Names the fund and opens it. Its NAV is left out: beside ¥100, it reads as a minimum. */
export function FundLine({ code }: { code: string }): ReactNode {
  const t = usePlanFormStrings();
  const nameOf = useInstrumentName();
  const { data: fund } = useApi(getInstrument, { params: { code } });
  return (
    <View style={styles.room}>
      {fund && (
        <ListRow
          left={<InstrumentTile instrument={fund} />}
          title={nameOf(fund)}
          subtitle={t("aboutFund")}
          onPress={() => openInstrument(code)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { minHeight: 67 },
});
