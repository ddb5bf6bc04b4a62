import type { Ticket } from "@kotsubu/core/api/orders";
import type { TaxAccount } from "@kotsubu/core/nisa/frames";
import { mostThatFits } from "@kotsubu/core/orders/estimate";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Chip } from "@/lib/components/Chip";
import { Chips } from "@/lib/components/Chips";
import { Presets } from "@/lib/keypad/Presets";
import { type Entry, orderedIn, presetsFor } from "./entry";
import { useTradeStrings } from "./strings";

interface ChipsProps {
  ticket: Ticket;
  onChange: (changes: Partial<Entry>) => void;
}

export const BuySizes = memo(function BuySizes({
  ticket,
  account,
  chosen,
  onChange,
}: ChipsProps & { account: TaxAccount; chosen: number | undefined }): ReactNode {
  const t = useTradeStrings();
  const presets = presetsFor(ticket);
  // When nothing fits, the smallest order goes in, so that the screen says why.
  const fill = (): void => onChange({ size: mostThatFits(ticket, { side: "buy", account }) || presets[0] });
  return (
    <Presets values={presets} unit={orderedIn(ticket)} value={chosen} onChange={(size) => onChange({ size })}>
      <Chip label={t("mostChip")} onPress={fill} />
    </Presets>
  );
});

type Way = Entry["measure"] | "all";

export const SellWays = memo(function SellWays({
  ticket,
  way,
  onChange,
}: ChipsProps & { way: Way }): ReactNode {
  const t = useTradeStrings();
  const ways: Way[] = ticket.class === "fund" ? ["yen", "units", "all"] : ["shares", "all"];

  function choose(next: Way): void {
    if (next !== way) onChange(next === "all" ? { all: true } : { all: false, measure: next, size: 0 });
  }

  return (
    <View style={styles.centred}>
      <Chips
        wrap
        label={t("sellBy")}
        options={ways.map((each) => ({ value: each, label: t(each === "all" ? each : `by.${each}`) }))}
        value={way}
        onChange={choose}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  centred: { alignItems: "center" },
});
