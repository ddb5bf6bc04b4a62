import type { Instrument, PricePoint } from "@kotsubu/core/api/market";
import { dayOf } from "@kotsubu/core/calendar/day";
import { useQueries } from "@tanstack/react-query";
import { type ReactNode, useEffect, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useService } from "@/lib/api/useService";
import { Chart } from "@/lib/chart/Chart";
import type { Drawing } from "@/lib/chart/drawing";
import { DAILY_RANGES, RangePills } from "@/lib/chart/RangePills";
import { Bleed } from "@/lib/components/Bleed";
import { Change } from "@/lib/components/Change";
import { LoadFailure } from "@/lib/components/LoadFailure";
import { Text } from "@/lib/components/Text";
import { useDates } from "@/lib/i18n/dates";
import { signedPercentText } from "@/lib/i18n/numbers";
import { fillsRange } from "@/lib/instrument/priceHistory";
import { prefetchPrices, pricesQuery } from "@/lib/instrument/prices";
import { useInstrumentStrings } from "@/lib/instrument/strings";
import { useInstrumentName } from "@/lib/instrument/useInstrumentName";
import { space, usePalette } from "@/lib/theme";
import { allOf } from "./allOf";
import { FundLine } from "./FundLine";
import { comparedLines } from "./lines";
import { sideBySide } from "./sideBySide";
import { useCompareStrings } from "./strings";

/** Two or three funds from one starting point. Scrubbing rewrites each fund's figure. */
export function CompareChart({ funds }: { funds: Instrument[] }): ReactNode {
  const palette = usePalette();
  const t = useCompareStrings();
  const words = useInstrumentStrings();
  const dates = useDates();
  const nameOf = useInstrumentName();
  const { today } = useService();
  const [range, setRange] = useState<(typeof DAILY_RANGES)[number]>("1Y");
  const {
    data: histories,
    error,
    refetch,
  } = useQueries({
    queries: funds.map(({ code }) => pricesQuery(code, range)),
    combine: allOf<PricePoint[]>,
  });

  useEffect(() => funds.forEach(({ code }) => prefetchPrices(code, DAILY_RANGES)), [funds]);

  const drawing = useMemo((): Drawing | undefined => {
    if (!histories) return undefined;
    const points = sideBySide(histories);
    const [from, to] = [points[0], points.at(-1)].map((point) => point && dates.day(point.at));
    return {
      points,
      opening: 0,
      lines: comparedLines(palette).slice(0, histories.length),
      summary: t("summary", { count: histories.length, from, to }),
    };
  }, [histories, palette, t, dates]);
  const points = drawing?.points ?? [];
  const first = points[0];

  function heading(index: number | null): ReactNode {
    const point = points.at(index ?? -1);
    return (
      <>
        <Text variant="caption" tone="quiet" tabular testID="chart-caption">
          {first && point ? t("between", { from: dates.day(first.at), to: dates.day(point.at) }) : " "}
        </Text>
        {funds.map((fund, line) => (
          <FundLine key={fund.code} fund={fund} line={line}>
            <View style={styles.figure}>{point && <Change percent={point.values[line]} public />}</View>
          </FundLine>
        ))}
      </>
    );
  }

  function describe(index: number): string {
    const { at, values } = points[index]!;
    return [
      dates.day(at),
      ...funds.map((fund, line) => `${nameOf(fund)} ${signedPercentText(values[line]!)}`),
    ].join(" · ");
  }

  const notes = [
    funds.some(({ practice }) => practice) && words("practiceNote"),
    first && !fillsRange(dayOf(first.at), range, today) && t("shortened"),
    words("worthNote"),
  ];
  return (
    <>
      <Bleed>
        <Chart
          testID="compare-chart"
          drawing={drawing}
          heading={heading}
          describe={describe}
          fallback={error ? <LoadFailure error={error} onRetry={refetch} /> : undefined}
          controls={<RangePills options={DAILY_RANGES} value={range} onChange={setRange} />}
        />
      </Bleed>
      <Text variant="caption" tone="quiet" style={styles.note}>
        {notes.filter(Boolean).join(" ")}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  // As wide as a long figure, so that names do not wrap and unwrap during a drag.
  figure: { minWidth: 96, alignItems: "flex-end" },
  note: { marginTop: space.sm },
});
