import type { OrderDraft, Ticket } from "@kotsubu/core/api/orders";
import { yearOf } from "@kotsubu/core/calendar/day";
import { gainPercent } from "@kotsubu/core/money/exact";
import type { Estimate } from "@kotsubu/core/orders/estimate";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useService } from "@/lib/api/useService";
import { ValueRow } from "@/lib/components/ValueRow";
import { Explain } from "@/lib/explain/Explain";
import { useDates } from "@/lib/i18n/dates";
import { percentText, yenText } from "@/lib/i18n/numbers";
import { usePrivateYen } from "@/lib/i18n/usePrivateYen";
import { useSizeText } from "@/lib/keypad/useSizeText";
import { useOrderStrings } from "@/lib/order/strings";
import { SumRows } from "@/lib/order/SumRows";
import { countedIn } from "./entry";
import { useFrameStrings } from "./frameStrings";
import { useTradeStrings } from "./strings";

interface ReviewProps {
  ticket: Ticket;
  draft: OrderDraft;
  estimate: Estimate;
}

/** Where the order goes, and what it comes to. */
export function ReviewRows(props: ReviewProps): ReactNode {
  const t = useTradeStrings();
  const receipt = useOrderStrings();
  const sizeText = useSizeText();
  const { ticket, draft, estimate } = props;
  const { lastPrice } = ticket;
  const { units, laterSellingFeeYen, grossYen } = estimate;
  const isFund = ticket.class === "fund";
  const buysFund = isFund && draft.side === "buy";
  const size = units === null ? null : sizeText(units, countedIn(ticket));
  const laterFee = t("laterFee", {
    fee: yenText(laterSellingFeeYen),
    percent: percentText(gainPercent(laterSellingFeeYen, grossYen), 1),
  });
  const working =
    buysFund || size === null || lastPrice === null
      ? undefined
      : receipt(isFund ? "sum.fundSell" : "sum.shares", { size, price: yenText(lastPrice) });
  return (
    <View>
      <FrameUsed {...props} />
      {buysFund && size !== null && lastPrice !== null && (
        <ValueRow
          label={t("units")}
          beside={<Explain term="nav" figures={{ nav: lastPrice, amountYen: draft.amountYen }} />}
          value={t("about", { size })}
        />
      )}
      <SumRows
        sum={{ ...estimate, side: draft.side, class: ticket.class }}
        stage="draft"
        working={working}
        feeNote={laterSellingFeeYen > 0 ? laterFee : undefined}
      />
    </View>
  );
}

function FrameUsed({ ticket, estimate: { frame, nisaLeftYen } }: ReviewProps): ReactNode {
  const t = useTradeStrings();
  const frames = useFrameStrings();
  const dates = useDates();
  const own = usePrivateYen();
  const { today } = useService();
  const { year } = ticket.nisa;
  if (nisaLeftYen === null)
    return <ValueRow testID="account" label={frames("account")} value={frames(frame)} />;
  const notes = [
    year > yearOf(today) && t("nisaNextYear", { day: dates.day(ticket.settlementDate), year }),
    t("nisaLeft", { amount: own(nisaLeftYen) }),
  ];
  return (
    <ValueRow
      testID="account"
      label={frames("account")}
      beside={<Explain term="nisa" figures={ticket.nisa} />}
      value={t("nisaFrame", { frame: frames(frame), year })}
      note={notes.filter(Boolean).join("\n")}
    />
  );
}
