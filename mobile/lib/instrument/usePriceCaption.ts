import type { InstrumentDetail, PriceNow } from "@kotsubu/core/api/market";
import { dayOf } from "@kotsubu/core/calendar/day";
import { lunchEndsAt } from "@kotsubu/core/calendar/hours";
import { useDates } from "@/lib/i18n/dates";
import { signedPercentText, signedYenText } from "@/lib/i18n/numbers";
import { useInstrumentStrings } from "./strings";

/** The line under a price at rest: the state of the market for one session, and otherwise the day's own change. */
export function usePriceCaption(
  { updatedAt, change, changePct }: PriceNow,
  session: boolean,
  detail: InstrumentDetail | undefined,
): string {
  const t = useInstrumentStrings();
  const dates = useDates();
  if (updatedAt === null) return "";
  if (!session) {
    if (change === null || changePct === null) return dates.day(updatedAt);
    return t("onTheDay", {
      day: dates.shortDay(updatedAt),
      change: `${signedYenText(change)} (${signedPercentText(changePct)})`,
    });
  }
  if (!detail?.nextOpenAt)
    return t(detail?.marketOpen ? "openAt" : "priceAt", { time: dates.time(updatedAt) });
  const opensAt = Date.parse(detail.nextOpenAt);
  const time = dates.time(opensAt);
  return opensAt === lunchEndsAt(dayOf(opensAt))
    ? t("lunchUntil", { time })
    : t("closedUntil", { day: dates.weekdayAndDay(opensAt), time });
}
