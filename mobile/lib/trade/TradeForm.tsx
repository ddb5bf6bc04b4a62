import type { Side } from "@kotsubu/core/api/money";
import type { OrderDraft, Ticket } from "@kotsubu/core/api/orders";
import type { Frame } from "@kotsubu/core/nisa/frames";
import { estimateOrder } from "@kotsubu/core/orders/estimate";
import { type ReactNode, useCallback } from "react";
import { useForm, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { Banner } from "@/lib/components/Banner";
import { useDates } from "@/lib/i18n/dates";
import { BigAmount } from "@/lib/keypad/BigAmount";
import { EntryScreen } from "@/lib/keypad/EntryScreen";
import { Keypad } from "@/lib/keypad/Keypad";
import { space } from "@/lib/theme";
import { countedIn, draftOf, type Entry, firstEntry, sellable } from "./entry";
import { EstimateLines, isTooMuch } from "./EstimateLines";
import { FrameChoice } from "./FrameChoice";
import { Shortcuts } from "./Shortcuts";
import { useTradeStrings } from "./strings";
import { TicketHead } from "./TicketHead";

interface TradeFormProps {
  ticket: Ticket;
  side: Side;
  /** Why the last order was turned down. */
  failure: unknown;
  /** Above the form. */
  notice: ReactNode;
  onEdit: () => void;
  onReview: (draft: OrderDraft) => void;
}

/** Prices every key press from the ticket, with the code that the server decides by. */
export function TradeForm({ ticket, side, failure, notice, onEdit, onReview }: TradeFormProps): ReactNode {
  const t = useTradeStrings();
  const dates = useDates();
  const { control, getValues, setValue } = useForm<{ entry: Entry }>({
    defaultValues: { entry: firstEntry(ticket, side) },
  });
  const entry = useWatch({ control, name: "entry" });
  const change = useCallback(
    (changes: Partial<Entry>) => {
      setValue("entry", { ...getValues("entry"), ...changes });
      onEdit();
    },
    [getValues, setValue, onEdit],
  );
  const chooseFrame = useCallback((frame: Frame) => change({ frame }), [change]);

  const draft = draftOf(side, entry);
  const estimate = estimateOrder(ticket, draft);
  const heldUnits = sellable(ticket).find(({ frame }) => frame === entry.frame)?.availableUnits ?? 0;
  const { size, measure } = entry.all ? { size: heldUnits, measure: countedIn(ticket) } : entry;
  const untouched = estimate.refusal === "quantity_invalid" && measure !== "yen";
  const isFund = ticket.class === "fund";
  const when = { priced: dates.shortDay(ticket.pricingDate), deadline: dates.dayAndTime(ticket.acceptedAt) };

  return (
    <EntryScreen
      title={t(side)}
      action={{ label: t("review"), onPress: () => onReview(draft) }}
      obstacle={untouched ? t(`enter.${measure}`) : estimate.refusal}
      failure={failure}
      whatNext={t(isFund ? "next.fund" : ticket.cancellable ? "next.closed" : "next.open", when)}
    >
      {notice}
      <TicketHead ticket={ticket} />
      <FrameChoice ticket={ticket} side={side} value={entry.frame} onChange={chooseFrame} />
      {!isFund && ticket.cancellable && (
        <Banner icon="clock" text={t("closed", when)} style={styles.closed} />
      )}
      <View style={styles.middle}>
        <BigAmount value={size} unit={measure} label={t(`by.${measure}`)} invalid={isTooMuch(estimate)} />
        <EstimateLines ticket={ticket} draft={draft} estimate={estimate} onChange={change} />
      </View>
      <Shortcuts ticket={ticket} draft={draft} entry={entry} onChange={change} />
      <Keypad value={size} onChange={(typed) => change({ size: typed, measure, all: false })} />
    </EntryScreen>
  );
}

const styles = StyleSheet.create({
  closed: { marginTop: space.sm },
  middle: { flexGrow: 1, justifyContent: "center", paddingTop: space.sm },
});
