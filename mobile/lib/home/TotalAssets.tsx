import { type AssetPoint, type Assets, getAssetHistory } from "@kotsubu/core/api/assets";
import type { UseQueryResult } from "@tanstack/react-query";
import { type ReactNode, useEffect, useMemo, useState } from "react";
import { View } from "react-native";
import { prefetch, useApi } from "@/lib/api/hooks";
import { useService } from "@/lib/api/useService";
import { DAILY_RANGES } from "@/lib/chart/RangePills";
import { SavingsChart, type SavingsPoint } from "@/lib/chart/SavingsChart";
import { AmountsSwitch } from "@/lib/components/AmountsSwitch";
import { Bleed } from "@/lib/components/Bleed";
import { Loaded } from "@/lib/components/Loaded";
import { Text } from "@/lib/components/Text";
import { Yen } from "@/lib/components/Yen";
import { useDates } from "@/lib/i18n/dates";
import { durationMs } from "@/lib/theme";
import { useHomeStrings } from "./strings";

function progressOf(history: AssetPoint[]): SavingsPoint[] {
  return history.map(({ date, totalYen, paidInYen, peakPaidInYen }) => ({
    date,
    valueYen: totalYen,
    paidInYen,
    peakPaidInYen,
  }));
}

function isEmptyAccount({ totalYen, paidInYen }: Assets): boolean {
  return totalYen === 0 && paidInYen === 0;
}

function prefetchRanges(): void {
  for (const range of DAILY_RANGES) void prefetch(getAssetHistory, { query: { range } });
}

export function TotalAssets({ query }: { query: UseQueryResult<Assets> }): ReactNode {
  const t = useHomeStrings();
  const dates = useDates();
  const { today } = useService();
  const [range, setRange] = useState<(typeof DAILY_RANGES)[number]>("1Y");
  const history = useApi(getAssetHistory, { query: { range } }, { keepPrevious: true });
  const points = useMemo(() => history.data && progressOf(history.data), [history.data]);
  const drawn = history.data !== undefined && query.data !== undefined && !isEmptyAccount(query.data);

  useEffect(() => {
    if (!drawn) return;
    const timer = setTimeout(prefetchRanges, durationMs.push);
    return () => clearTimeout(timer);
  }, [drawn]);

  function chartOf({ totalYen, dayChangeYen, dayChangePct, changeDate, holdings }: Assets): ReactNode {
    return (
      <>
        <Bleed>
          <SavingsChart
            points={points}
            label={t("total")}
            beside={<AmountsSwitch iconSize={16} tone="quiet" />}
            resting={{
              amountYen: totalYen,
              changeYen: dayChangeYen,
              changePct: dayChangePct,
              caption:
                changeDate === today
                  ? t("changeToday")
                  : t("changeOn", { day: dates.weekdayAndDay(changeDate) }),
            }}
            ranges={{ options: DAILY_RANGES, value: range, onChange: setRange }}
            fallback={history.error && <Loaded query={history}>{() => null}</Loaded>}
            testID="home-chart"
          />
        </Bleed>
        {holdings.some(({ viewOnly }) => viewOnly) && (
          <Text variant="caption" tone="quiet">
            {t("outsideNote")}
          </Text>
        )}
      </>
    );
  }

  return (
    <Loaded query={query} height={380}>
      {(assets) => (isEmptyAccount(assets) ? <NothingYet /> : chartOf(assets))}
    </Loaded>
  );
}

function NothingYet(): ReactNode {
  const t = useHomeStrings();
  return (
    <View>
      <Text tone="quiet">{t("total")}</Text>
      <Yen value={0} variant="hero" public />
      <Text variant="caption" tone="quiet">
        {t("emptyCaption")}
      </Text>
    </View>
  );
}
