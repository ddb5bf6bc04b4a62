import type { Side } from "@kotsubu/core/api/money";
import { type OrderDraft, placeOrder, type Ticket } from "@kotsubu/core/api/orders";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { EmptyState } from "@/lib/components/EmptyState";
import { Loaded } from "@/lib/components/Loaded";
import { Screen } from "@/lib/components/Screen";
import { Sheet } from "@/lib/components/Sheet";
import { StaleNotice } from "@/lib/components/StaleNotice";
import { RetryPrompt } from "@/lib/send/RetryPrompt";
import { useSendOnce } from "@/lib/send/useSendOnce";
import { sellable } from "./entry";
import { Review } from "./Review";
import { useTradeStrings } from "./strings";
import { TradeForm } from "./TradeForm";
import { UnconfirmedOrder } from "./UnconfirmedOrder";
import { useTicket } from "./useTicket";

function showResult(orderId: string): void {
  router.replace(`/order/${orderId}?placed=1`);
}

export function OrderFlow({ code, side }: { code: string; side: Side }): ReactNode {
  const t = useTradeStrings();
  const quote = useTicket(code, side);
  const [draft, setDraft] = useState<OrderDraft>();
  const [reviewing, setReviewing] = useState(false);
  const [confirmedOn, setConfirmedOn] = useState<Ticket>();
  const [placedId, setPlacedId] = useState<string>();
  const sender = useSendOnce(placeOrder, {
    slot: "order",
    onSent: ({ id }) => {
      if (!reviewing) return showResult(id);
      setPlacedId(id);
      setReviewing(false);
    },
  });
  // The order itself changes the quote, which must not turn into a refusal while the sheet is still up.
  const ticket = (sender.isSending || placedId ? confirmedOn : undefined) ?? quote.data;
  if (sender.unconfirmed && reviewing) setReviewing(false);

  function content(): ReactNode {
    const frame = { title: t(side), back: "close" } as const;
    if (sender.unconfirmed) {
      return (
        <Screen {...frame}>
          <RetryPrompt sender={sender}>
            <UnconfirmedOrder order={sender.unconfirmed} />
          </RetryPrompt>
        </Screen>
      );
    }
    if (!ticket || (side === "sell" && sellable(ticket).length === 0)) {
      return (
        <Screen {...frame}>
          <Loaded query={quote}>
            {() => <EmptyState icon="inbox" title={t("nothingHeld")} text={t("nothingHeldText")} />}
          </Loaded>
        </Screen>
      );
    }
    return (
      <TradeForm
        ticket={ticket}
        side={side}
        failure={draft ? null : sender.error}
        notice={<StaleNotice query={quote} />}
        onEdit={sender.clearError}
        onReview={(entered) => {
          void quote.refetch();
          sender.clearError();
          setDraft(entered);
          setReviewing(true);
        }}
      />
    );
  }

  function afterSheet(): void {
    if (placedId) showResult(placedId);
    else setDraft(undefined);
  }

  return (
    <>
      {content()}
      <Sheet
        open={reviewing}
        locked={sender.isSending}
        title={t(`confirm.${side}`)}
        onClose={() => setReviewing(false)}
        onClosed={afterSheet}
      >
        {ticket && draft && (
          <Review
            ticket={ticket}
            draft={draft}
            busy={sender.isSending || !reviewing}
            failure={sender.error}
            onConfirm={(acceptProspectus) => {
              setConfirmedOn(ticket);
              sender.send({ ...draft, code, acceptProspectus });
            }}
          />
        )}
      </Sheet>
    </>
  );
}
