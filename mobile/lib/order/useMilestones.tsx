import type { Order } from "@kotsubu/core/api/orders";
import { Explain } from "@/lib/explain/Explain";
import { useDates } from "@/lib/i18n/dates";
import { yenText } from "@/lib/i18n/numbers";
import { useOrderStrings } from "./strings";
import type { Milestone } from "./Timeline";

/** An order's steps with their dates. Only the server's status marks one as done; the phone's clock never does. */
export function useMilestones(order: Order): Milestone[] {
  const t = useOrderStrings();
  const dates = useDates();
  const { status, fillPrice, pricingDate, settlementDate } = order;
  const isFund = order.class === "fund";
  const at = (instant: string): string =>
    t("step.at", { day: dates.weekdayAndDay(instant), time: dates.time(instant) });
  const ordered: Milestone = {
    title: t("step.ordered"),
    when: t("step.at", { day: dates.day(order.createdAt), time: dates.time(order.createdAt) }),
    state: "done",
  };

  if (status === "cancelled" || status === "rejected") {
    return [
      ordered,
      { title: t(`status.${status}`), when: at(order.endedAt ?? order.createdAt), state: "stopped" },
    ];
  }

  const stepsDone = { pending: 1, accepted: 2, executed: order.settled ? 4 : 3 }[status];
  const stateOf = (step: number): Milestone["state"] =>
    step < stepsDone ? "done" : step === stepsDone ? "next" : "later";
  const pricingDay = dates.weekdayAndDay(pricingDate);
  const filledAt = !isFund && order.executedAt ? at(order.executedAt) : pricingDay;
  const price =
    fillPrice === null ? undefined : t(isFund ? "step.nav" : "step.price", { price: yenText(fillPrice) });
  return [
    ordered,
    {
      title: t(isFund ? "step.cutOff" : "step.toMarket"),
      when: at(order.acceptedAt),
      note: status === "pending" ? t("step.cancellable") : undefined,
      state: stateOf(1),
    },
    {
      title: t("step.priced"),
      when: isFund && status !== "executed" ? t("step.fromEvening", { day: pricingDay }) : filledAt,
      note: isFund && order.waitingForPrice ? t("step.waiting") : price,
      state: stateOf(2),
      beside: isFund ? <Explain term="nav" /> : <Explain term="marketOrder" />,
    },
    {
      title: t("step.settled"),
      when: dates.weekdayAndDay(settlementDate),
      state: stateOf(3),
      beside: <Explain term="settlement" figures={{ pricingDate, settlementDate }} />,
    },
  ];
}
