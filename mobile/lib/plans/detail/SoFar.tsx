import { getInstrument } from "@kotsubu/core/api/market";
import type { Plan } from "@kotsubu/core/api/plans";
import type { ReactNode } from "react";
import { useApi } from "@/lib/api/hooks";
import { Change } from "@/lib/components/Change";
import { Section } from "@/lib/components/Section";
import { ValueRow } from "@/lib/components/ValueRow";
import { Explain } from "@/lib/explain/Explain";
import { numberText, yenText } from "@/lib/i18n/numbers";
import { usePrivateYen } from "@/lib/i18n/usePrivateYen";
import { usePreferences } from "@/lib/storage/preferences";
import { usePlanStrings } from "../strings";
import { HIDDEN_UNITS } from "../wording";
import { usePlanDetailStrings } from "./strings";

/** The plan's figures, each with its explainer. */
export function SoFar({ plan }: { plan: Plan }): ReactNode {
  const t = usePlanDetailStrings();
  const planWords = usePlanStrings();
  const yen = usePrivateYen();
  const { amountsHidden } = usePreferences();
  const nav = useApi(getInstrument, { params: { code: plan.fundCode } }).data?.lastPrice;
  const { units, heldUnits, avgCost, totalInvestedYen, valueYen } = plan;
  const unitsText = (count: number): string => (amountsHidden ? HIDDEN_UNITS : numberText(count));
  if (avgCost === null) return null;
  return (
    <Section title={t("soFar")}>
      <ValueRow label={planWords("invested")} value={yen(totalInvestedYen)} testID="plan-invested" />
      <ValueRow label={planWords("runs")} value={numberText(plan.runCount)} testID="plan-runs" />
      <ValueRow
        label={t("gain")}
        beside={<Explain term="unrealisedGain" figures={{ costYen: totalInvestedYen, valueYen }} />}
        value={<Change yen={plan.gainYen} percent={plan.gainPct} />}
      />
      <ValueRow
        label={t("units")}
        beside={<Explain term="units" figures={nav ? { units, nav } : undefined} />}
        value={unitsText(units)}
        note={
          heldUnits === units
            ? undefined
            : t(heldUnits < units ? "unitsSold" : "unitsBeyond", { units: unitsText(heldUnits) })
        }
        testID="plan-units"
      />
      <ValueRow
        label={t("avgCost")}
        beside={
          <Explain term="averageCost" figures={nav ? { avgCost, lastPrice: nav, isFund: true } : undefined} />
        }
        value={yenText(Math.round(avgCost))}
        note={t("avgCostNote")}
        last
      />
    </Section>
  );
}
