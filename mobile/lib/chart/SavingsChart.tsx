import type { AssetPoint } from "@kotsubu/core/api/assets";
import type { ChartRange } from "@kotsubu/core/api/common";
import type { ProgressPoint } from "@kotsubu/core/api/plans";
import { type Day, instantOf } from "@kotsubu/core/calendar/day";
import { gainPercent } from "@kotsubu/core/money/exact";
import { type ReactNode, useMemo } from "react";
import { useDates } from "@/lib/i18n/dates";
import { yenText } from "@/lib/i18n/numbers";
import { usePrivateYen } from "@/lib/i18n/usePrivateYen";
import { usePalette } from "@/lib/theme";
import { Chart } from "./Chart";
import { ChartHero, type HeroFigures } from "./ChartHero";
import { type Drawing, lineColorOf } from "./drawing";
import { highAndLow } from "./notes";
import { type RangeChoice, RangePills } from "./RangePills";
import { useChartStrings } from "./strings";

export type SavingsPoint = ProgressPoint & Pick<AssetPoint, "peakPaidInYen">;

interface SavingsChartProps<Range extends ChartRange> {
  /** Oldest first; undefined while they load. Keep the array's identity between renders. */
  points: readonly SavingsPoint[] | undefined;
  label: string;
  beside?: ReactNode;
  /** What the hero says while nothing is scrubbed. By default, the last point. */
  resting?: HeroFigures;
  /** Given when the points are a window on a longer history. */
  ranges?: RangeChoice<Range>;
  /** Rings one day, and names it. */
  callout?: { date: Day; text: string };
  /** Nobody's own money: a smaller chart, which shows its amounts even while they are hidden. */
  example?: boolean;
  fallback?: ReactNode;
  testID?: string;
}

/** A lone dot needs no room, and a newcomer needs what lies below it. */
const FIRST_DAY_HEIGHT = 72;

function gainAt(point: ProgressPoint | undefined): number {
  return point ? point.valueYen - point.paidInYen : 0;
}

/** Value against what was paid in, for a plan, a what-if or total assets. */
export function SavingsChart<Range extends ChartRange>({
  points,
  label,
  beside,
  resting,
  ranges,
  callout,
  example,
  ...rest
}: SavingsChartProps<Range>): ReactNode {
  const palette = usePalette();
  const t = useChartStrings();
  const dates = useDates();
  const privateYen = usePrivateYen();
  const yen = example ? yenText : privateYen;
  const windowed = ranges !== undefined;
  // A deposit is never a gain, so the direction is that of the gain and not of the value.
  const change = gainAt(points?.at(-1)) - (windowed ? gainAt(points?.[0]) : 0);
  const { date: calloutDate, text: calloutText = "" } = callout ?? {};

  const drawing = useMemo((): Drawing | undefined => {
    if (!points) return undefined;
    const plotted = points.map((point) => ({
      at: instantOf(point.date),
      values: [point.valueYen, point.paidInYen],
    }));
    // A whole history starts from nothing, so its low says nothing.
    const notes = highAndLow(plotted, t, yen).slice(0, windowed ? 2 : 1);
    const ringed = points.findIndex(({ date }) => date === calloutDate);
    if (ringed >= 0) notes.push({ index: ringed, text: calloutText, side: "below", ringed: true });
    const [first, last] = [points[0], points.at(-1)];
    return {
      points: plotted,
      lines: [
        { color: lineColorOf(change, palette), label: t("value") },
        { color: palette.edge, pattern: "dashed", label: t("paidIn") },
      ],
      notes,
      summary:
        first && last
          ? t("savingsSummary", {
              label,
              from: dates.day(first.date),
              to: dates.day(last.date),
              paidIn: yen(last.paidInYen),
              value: yen(last.valueYen),
            })
          : label,
    };
  }, [points, label, windowed, change, calloutDate, calloutText, palette, t, dates, yen]);

  function figuresAt(point: SavingsPoint): HeroFigures {
    const baseYen = point.peakPaidInYen ?? point.paidInYen;
    return {
      amountYen: point.valueYen,
      changeYen: gainAt(point),
      changePct: baseYen > 0 ? gainPercent(gainAt(point), baseYen) : undefined,
      caption: t("savingsCaption", { day: dates.day(point.date), paidIn: yen(point.paidInYen) }),
    };
  }

  function heading(index: number | null): ReactNode {
    const point = points?.at(index ?? -1);
    const figures = (index === null ? resting : undefined) ?? (point && figuresAt(point));
    if (!figures) return null;
    return (
      <ChartHero
        {...figures}
        label={label}
        beside={beside}
        public={example}
        variant={example ? "title" : "hero"}
      />
    );
  }

  return (
    <Chart
      {...rest}
      drawing={drawing}
      height={points?.length === 1 ? FIRST_DAY_HEIGHT : example ? 200 : 220}
      heading={heading}
      describe={(index) => `${yen(points![index]!.valueYen)} · ${figuresAt(points![index]!).caption}`}
      controls={ranges && <RangePills {...ranges} change={change} />}
    />
  );
}
