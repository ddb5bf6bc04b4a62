import type { ChartRange } from "@kotsubu/core/api/common";
import type { Instrument, InstrumentDetail } from "@kotsubu/core/api/market";
import { dayOf, MINUTE_MS } from "@kotsubu/core/calendar/day";
import { movementBetween } from "@kotsubu/core/market/movement";
import { useQuery } from "@tanstack/react-query";
import { type ReactNode, useEffect, useMemo, useState } from "react";
import { useService } from "@/lib/api/useService";
import { Chart } from "@/lib/chart/Chart";
import { ChartHero } from "@/lib/chart/ChartHero";
import { DAILY_RANGES, RangePills, SHARE_RANGES } from "@/lib/chart/RangePills";
import { useChartStrings } from "@/lib/chart/strings";
import { AfterFirstFrame } from "@/lib/components/AfterFirstFrame";
import { Bleed } from "@/lib/components/Bleed";
import { LoadFailure } from "@/lib/components/LoadFailure";
import { Text } from "@/lib/components/Text";
import { Explain } from "@/lib/explain/Explain";
import { useDates } from "@/lib/i18n/dates";
import { yenText } from "@/lib/i18n/numbers";
import { durationMs } from "@/lib/theme";
import { usePriceNow } from "./livePrices";
import { PlainSentence } from "./PlainSentence";
import { chartPointsOf, fillsRange } from "./priceHistory";
import { firstRangeOf, prefetchPrices, pricesQuery } from "./prices";
import { useInstrumentStrings } from "./strings";
import { usePriceCaption } from "./usePriceCaption";
import { usePriceDrawing } from "./usePriceDrawing";

interface PriceChartProps {
  instrument: Instrument;
  detail: InstrumentDetail | undefined;
}

/** A share's or fund's price, its chart, and what the chart means in one sentence. */
export function PriceChart({ instrument, detail }: PriceChartProps): ReactNode {
  const t = useInstrumentStrings();
  const chartWords = useChartStrings();
  const dates = useDates();
  const { today } = useService();
  const { code } = instrument;
  const price = usePriceNow(instrument);
  const ranges: readonly ChartRange[] = instrument.class === "jp_stock" ? SHARE_RANGES : DAILY_RANGES;
  const [range, setRange] = useState(firstRangeOf(instrument));
  const session = range === "1D";
  const history = useQuery({
    ...pricesQuery(code, range),
    refetchInterval: session && detail?.marketOpen ? MINUTE_MS : false,
  });
  // As a `select`, each point would also be compared with the last range's.
  const points = useMemo(() => history.data && chartPointsOf(history.data), [history.data]);
  const drawing = usePriceDrawing(code, range, points, price);
  const restingCaption = usePriceCaption(price, session, detail);

  useEffect(() => {
    const timer = setTimeout(() => prefetchPrices(code, ranges), durationMs.push);
    return () => clearTimeout(timer);
  }, [code, ranges]);

  const { lastPrice, updatedAt } = price;
  const navFigures = useMemo(() => ({ nav: lastPrice ?? 0 }), [lastPrice]);
  if (lastPrice === null || updatedAt === null) return <Text tone="quiet">{t("noPrice")}</Text>;

  const opening = drawing?.opening ?? (session ? (price.prevClose ?? undefined) : undefined);
  const firstDay = drawing?.points[0] && dayOf(drawing.points[0].at);
  const since = firstDay && !fillsRange(firstDay, range, today) ? dates.day(firstDay) : undefined;
  const priceDay = dayOf(Date.parse(updatedAt));
  const period =
    range === "1D"
      ? priceDay === today
        ? t("today")
        : dates.weekdayAndDay(priceDay)
      : since
        ? chartWords("since", { day: since })
        : chartWords(`over.${range}`);
  const priceAt = (index: number | null): number =>
    index === null ? lastPrice : drawing!.points[index]!.values[0]!;

  function momentAt(index: number): string {
    const { marks } = drawing!;
    const moment = (session ? dates.dayAndTime : dates.day)(drawing!.points[index]!.at);
    const [bought, sold] = [marks?.buy.includes(index), marks?.sell.includes(index)];
    return bought || sold
      ? t(bought && sold ? "tradedOn" : bought ? "boughtOn" : "soldOn", { moment })
      : moment;
  }

  function heading(index: number | null): ReactNode {
    const movement = opening === undefined ? undefined : movementBetween(opening, priceAt(index));
    return (
      <ChartHero
        public
        label={instrument.fund ? t("navLabel") : undefined}
        beside={<Explain term="nav" figures={navFigures} />}
        amountYen={priceAt(index)}
        changeYen={movement?.change}
        changePct={movement?.changePct}
        period={index === null ? period : undefined}
        caption={index === null ? restingCaption : momentAt(index)}
      />
    );
  }

  return (
    <>
      <Bleed>
        <Chart
          testID="price-chart"
          drawing={drawing}
          heading={heading}
          describe={(index) => `${yenText(priceAt(index))} · ${momentAt(index)}`}
          fallback={
            history.error ? (
              <LoadFailure error={history.error} onRetry={() => void history.refetch()} />
            ) : undefined
          }
          controls={
            <AfterFirstFrame>
              <RangePills
                options={ranges}
                value={range}
                onChange={setRange}
                change={lastPrice - (opening ?? lastPrice)}
              />
            </AfterFirstFrame>
          }
        />
      </Bleed>
      {opening !== undefined && (
        <AfterFirstFrame>
          <PlainSentence range={range} since={since} opening={opening} lastPrice={lastPrice} />
        </AfterFirstFrame>
      )}
    </>
  );
}
