import type { Side } from "@kotsubu/core/api/money";
import type { OrderDraft, Ticket } from "@kotsubu/core/api/orders";
import { estimateOrder } from "@kotsubu/core/orders/estimate";
import type { ReactNode } from "react";
import { type Control, useForm, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { Banner } from "@/lib/components/Banner";
import { useDates } from "@/lib/i18n/dates";
import { BigAmount } from "@/lib/keypad/BigAmount";
import { EntryButton } from "@/lib/keypad/EntryButton";
import { EntryScreen } from "@/lib/keypad/EntryScreen";
import { Keypad } from "@/lib/keypad/Keypad";
import { space } from "@/lib/theme";
import { countedIn, draftOf, type Entry, firstEntry, presetsFor, sellable } from "./entry";
import { EstimateLines, isTooMuch } from "./EstimateLines";
import { FrameChoice } from "./FrameChoice";
import { BuySizes, SellWays } from "./SizeChips";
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

interface PartProps {
  control: Control<{ entry: Entry }>;
  ticket: Ticket;
  side: Side;
}

/** Prices every key press from the ticket, with the code that the server decides by. Only its parts watch the entry. */
export function TradeForm({ ticket, side, failure, notice, onEdit, onReview }: TradeFormProps): ReactNode {
  const t = useTradeStrings();
  const { control, getValues, setValue } = useForm({ defaultValues: { entry: firstEntry(ticket, side) } });
  const part = { control, ticket, side };

  function change(changes: Partial<Entry>): void {
    setValue("entry", { ...getValues("entry"), ...changes });
    onEdit();
  }

  return (
    <EntryScreen
      title={t(side)}
      failure={failure}
      footer={<ReviewButton {...part} onPress={() => onReview(draftOf(side, getValues("entry")))} />}
    >
      {notice}
      <TicketHead ticket={ticket} />
      <Fields {...part} onChange={change} />
    </EntryScreen>
  );
}

function Fields({
  control,
  ticket,
  side,
  onChange,
}: PartProps & { onChange: (changes: Partial<Entry>) => void }): ReactNode {
  const t = useTradeStrings();
  const dates = useDates();
  const entry = useWatch({ control, name: "entry" });
  const { frame, all } = entry;
  const draft = draftOf(side, entry);
  const estimate = estimateOrder(ticket, draft);
  const heldUnits = sellable(ticket).find((position) => position.frame === frame)?.availableUnits ?? 0;
  const { size, measure } = all ? { size: heldUnits, measure: countedIn(ticket) } : entry;
  return (
    <>
      <FrameChoice ticket={ticket} side={side} value={frame} onChange={onChange} />
      {ticket.class !== "fund" && ticket.cancellable && (
        <Banner
          icon="clock"
          text={t("closed", { deadline: dates.dayAndTime(ticket.acceptedAt) })}
          style={styles.closed}
        />
      )}
      <View style={styles.middle}>
        <BigAmount value={size} unit={measure} label={t(`by.${measure}`)} invalid={isTooMuch(estimate)} />
        <EstimateLines ticket={ticket} draft={draft} estimate={estimate} onChange={onChange} />
      </View>
      {side === "buy" ? (
        <BuySizes
          ticket={ticket}
          account={draft.account}
          chosen={presetsFor(ticket).find((preset) => preset === size)}
          onChange={onChange}
        />
      ) : (
        <SellWays ticket={ticket} way={all ? "all" : measure} onChange={onChange} />
      )}
      <Keypad value={size} onChange={(typed) => onChange({ size: typed, measure, all: false })} />
    </>
  );
}

function ReviewButton({ control, ticket, side, onPress }: PartProps & { onPress: () => void }): ReactNode {
  const t = useTradeStrings();
  const dates = useDates();
  const entry = useWatch({ control, name: "entry" });
  const { refusal } = estimateOrder(ticket, draftOf(side, entry));
  const situation = ticket.class === "fund" ? "fund" : ticket.cancellable ? "closed" : "open";
  return (
    <EntryButton
      label={t("review")}
      onPress={onPress}
      obstacle={
        refusal === "quantity_invalid" && entry.measure !== "yen" ? t(`enter.${entry.measure}`) : refusal
      }
      whatNext={t(`next.${situation}`, {
        priced: dates.shortDay(ticket.pricingDate),
        deadline: dates.dayAndTime(ticket.acceptedAt),
      })}
    />
  );
}

const styles = StyleSheet.create({
  closed: { marginTop: space.sm },
  middle: { flexGrow: 1, justifyContent: "center", paddingTop: space.sm },
});
