import type { Instrument } from "@kotsubu/core/api/market";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { MiniChart } from "@/lib/chart/MiniChart";
import { Change } from "@/lib/components/Change";
import { Icon } from "@/lib/components/Icon";
import { ListRow } from "@/lib/components/ListRow";
import { Text } from "@/lib/components/Text";
import { Yen } from "@/lib/components/Yen";
import { percentText } from "@/lib/i18n/numbers";
import { space } from "@/lib/theme";
import { InstrumentTile } from "./InstrumentTile";
import { usePriceNow } from "./livePrices";
import { openInstrument } from "./openInstrument";
import { useInstrumentStrings } from "./strings";
import { useInstrumentName } from "./useInstrumentName";
import { useRoom } from "./useRoom";

interface InstrumentRowProps {
  instrument: Instrument;
  /** Opens its detail unless given. */
  onPress?: (instrument: Instrument) => void;
  /** Takes the second line's place. */
  note?: string;
  rank?: number;
  /** Makes the row a checkbox. */
  checked?: boolean;
  last?: boolean;
}

const ROOM_FOR_CHART = 350;

export const InstrumentRow = memo(function InstrumentRow({
  instrument,
  onPress = openInstrument,
  note,
  rank,
  checked,
  last,
}: InstrumentRowProps): ReactNode {
  const t = useInstrumentStrings();
  const nameOf = useInstrumentName();
  const { textRoom, cramped } = useRoom();
  const { code, fund, series } = instrument;
  const facts = [
    fund?.riskLevel ? t("riskOf", { level: fund.riskLevel }) : "",
    fund && fund.trustFeePct !== null ? t("feeOf", { percent: percentText(fund.trustFeePct, 2) }) : "",
  ].filter(Boolean);

  function lead(): ReactNode {
    if (checked !== undefined)
      return (
        <Icon name={checked ? "check-square" : "square"} size={22} tone={checked ? "accent" : "quiet"} />
      );
    if (rank === undefined) return !cramped && <InstrumentTile instrument={instrument} />;
    return (
      <Text
        variant="lead"
        weight="700"
        tone={rank <= 3 ? "main" : "quiet"}
        align="center"
        maxScale={1.2}
        tabular
        style={styles.rank}
      >
        {rank}
      </Text>
    );
  }

  return (
    <ListRow
      testID={`instrument-${code}`}
      {...(checked !== undefined && { role: "checkbox", "aria-checked": checked })}
      title={nameOf(instrument)}
      subtitle={note ?? (facts.join(" · ") || code)}
      left={lead()}
      right={
        <View style={[styles.figures, cramped && styles.ownLine]}>
          {textRoom >= ROOM_FOR_CHART && <MiniChart values={series} width={48} />}
          <RowPrice instrument={instrument} />
        </View>
      }
      last={last}
      onPress={() => onPress(instrument)}
      style={styles.row}
    />
  );
});

function RowPrice({ instrument }: { instrument: Instrument }): ReactNode {
  const t = useInstrumentStrings();
  const { lastPrice, changePct } = usePriceNow(instrument);
  return (
    <View style={styles.price}>
      {lastPrice === null ? (
        <Text variant="caption" tone="quiet">
          {t("noPrice")}
        </Text>
      ) : (
        <Yen value={lastPrice} public />
      )}
      {changePct !== null && <Change percent={changePct} variant="caption" public />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 73 },
  rank: { minWidth: 28 },
  figures: { flexDirection: "row", alignItems: "center", gap: space.sm, maxWidth: "100%" },
  // Too wide to sit beside the name, which gets the whole of its line.
  ownLine: { minWidth: 200, justifyContent: "flex-end" },
  price: { minWidth: 68, flexShrink: 1, alignItems: "flex-end", gap: 2 },
});
