import type { OrderDraft, Ticket } from "@kotsubu/core/api/orders";
import { MIN_FUND_YEN } from "@kotsubu/core/money/amounts";
import { mostThatFits } from "@kotsubu/core/orders/estimate";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Chip } from "@/lib/components/Chip";
import { Chips } from "@/lib/components/Chips";
import { Presets } from "@/lib/keypad/Presets";
import type { Entry } from "./entry";
import { useTradeStrings } from "./strings";

interface ShortcutsProps {
  ticket: Ticket;
  draft: OrderDraft;
  entry: Entry;
  onChange: (changes: Partial<Entry>) => void;
}

type Way = Entry["measure"] | "all";

const FUND_PRESETS_YEN = [MIN_FUND_YEN, 500, 1000] as const;
const SHARE_PRESETS = [1, 5, 10] as const;

/** The row above the keypad: sizes to buy, or the ways to sell. */
export function Shortcuts({ ticket, draft, entry, onChange }: ShortcutsProps): ReactNode {
  const t = useTradeStrings();
  const isFund = ticket.class === "fund";
  if (draft.side === "buy") {
    const presets = isFund ? FUND_PRESETS_YEN : SHARE_PRESETS;
    return (
      <Presets
        values={presets}
        unit={entry.measure}
        value={entry.size}
        onChange={(size) => onChange({ size })}
      >
        {/* When nothing fits, the smallest order goes in, so that the screen says why. */}
        <Chip
          label={t("mostChip")}
          onPress={() => onChange({ size: mostThatFits(ticket, draft) || presets[0] })}
        />
      </Presets>
    );
  }
  const ways: Way[] = isFund ? ["yen", "units", "all"] : ["shares", "all"];
  return (
    <View style={styles.centred}>
      <Chips<Way>
        wrap
        label={t("sellBy")}
        options={ways.map((way) => ({ value: way, label: t(way === "all" ? way : `by.${way}`) }))}
        value={entry.all ? "all" : entry.measure}
        onChange={(way) => onChange(way === "all" ? { all: true } : { all: false, measure: way, size: 0 })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: "center" },
});
