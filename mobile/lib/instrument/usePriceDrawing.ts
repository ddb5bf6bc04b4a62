import { listOwnTrades } from "@kotsubu/core/api/assets";
import type { ChartRange } from "@kotsubu/core/api/common";
import type { PriceNow } from "@kotsubu/core/api/market";
import { useMemo } from "react";
import { useApi } from "@/lib/api/hooks";
import { type Drawing, lineColorOf } from "@/lib/chart/drawing";
import type { ChartPoint } from "@/lib/chart/geometry";
import { highAndLow } from "@/lib/chart/notes";
import { useChartStrings } from "@/lib/chart/strings";
import { useDates } from "@/lib/i18n/dates";
import { yenText } from "@/lib/i18n/numbers";
import { useSession } from "@/lib/session/useSession";
import { usePalette } from "@/lib/theme";
import { endingNow, marksOf, openingOf } from "./priceHistory";
import { useInstrumentStrings } from "./strings";
import { useOwnPosition } from "./useOwnPosition";

/** A price history as the chart draws it, with the member's own trades and average cost. */
export function usePriceDrawing(
  code: string,
  range: ChartRange,
  history: readonly ChartPoint[] | undefined,
  { lastPrice, prevClose, updatedAt }: PriceNow,
): Drawing | undefined {
  const palette = usePalette();
  const t = useInstrumentStrings();
  const chartWords = useChartStrings();
  const dates = useDates();
  const { holder } = useSession();
  const { data: trades } = useApi(
    listOwnTrades,
    { params: { code }, query: { range: "5Y" } },
    { enabled: holder && range !== "1D" },
  );
  const avgCost = useOwnPosition(code)?.avgCost;

  return useMemo(() => {
    if (!history) return undefined;
    const session = range === "1D";
    const points = endingNow(history, range, { lastPrice, updatedAt });
    const [first, last] = [points[0], points.at(-1)];
    const opening = openingOf(points, range, prevClose);
    if (!first || !last || opening === undefined) return { points, lines: [], summary: "" };
    const notes = highAndLow(points, chartWords, yenText);
    const moment = session ? dates.dayAndTime : dates.day;
    return {
      points,
      session,
      opening,
      notes,
      lines: [{ color: lineColorOf(last.values[0]! - opening, palette) }],
      // Trades are known by their day, which cannot place them within a session.
      marks: trades && !session ? marksOf(points, trades) : undefined,
      level:
        avgCost === undefined
          ? undefined
          : { value: avgCost, label: t("averageCostOf", { amount: yenText(avgCost) }) },
      summary: t("summary", {
        from: moment(first.at),
        to: moment(last.at),
        opening: yenText(opening),
        last: yenText(last.values[0]!),
        extremes: notes.map(({ text }) => text).join(", "),
      }),
    };
  }, [history, range, lastPrice, prevClose, updatedAt, trades, avgCost, palette, t, chartWords, dates]);
}
