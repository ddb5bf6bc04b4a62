import type { Side } from "@kotsubu/core/api/money";
import type { Ticket } from "@kotsubu/core/api/orders";
import { type Frame, taxAccountOf } from "@kotsubu/core/nisa/frames";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSizeText } from "@/lib/keypad/useSizeText";
import { AccountChoice } from "./AccountChoice";
import { countedIn, sellable } from "./entry";
import { useFrameStrings } from "./frameStrings";
import { useTradeStrings } from "./strings";
import { TileChoice } from "./TileChoice";

interface FrameChoiceProps {
  ticket: Ticket;
  side: Side;
  value: Frame;
  onChange: (changes: { frame: Frame }) => void;
}

/** NISA or taxable for a purchase; for a sale, each frame that holds some. */
export const FrameChoice = memo(function FrameChoice({
  ticket,
  side,
  value,
  onChange,
}: FrameChoiceProps): ReactNode {
  const t = useTradeStrings();
  const frames = useFrameStrings();
  const sizeText = useSizeText();
  if (side === "buy") {
    return (
      <AccountChoice
        value={taxAccountOf(value)}
        onChange={(account) => onChange({ frame: account === "nisa" ? ticket.nisa.frame : account })}
        nisa={ticket.nisa.blocked ? undefined : ticket.nisa}
      />
    );
  }
  const options = sellable(ticket).map(({ frame, availableUnits }) => ({
    value: frame,
    label: frames(frame),
    hint: t("held", { size: sizeText(availableUnits, countedIn(ticket)) }),
  }));
  return (
    <View style={styles.row}>
      <TileChoice
        label={frames("account")}
        options={options}
        value={value}
        onChange={(frame) => onChange({ frame })}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
});
