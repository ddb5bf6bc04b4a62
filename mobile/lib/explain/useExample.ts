import { fundValueYen, unitsFor } from "@kotsubu/core/funds/units";
import { percentOfYen } from "@kotsubu/core/money/exact";
import { useDates } from "@/lib/i18n/dates";
import { percentText, yenText } from "@/lib/i18n/numbers";
import { usePrivateYen } from "@/lib/i18n/usePrivateYen";
import { useSizeText } from "@/lib/keypad/useSizeText";
import type { Figures, Jargon } from "./figures";
import { useExplainStrings } from "./strings";

const SAMPLE_PURCHASE_YEN = 100;
const SAMPLE_HOLDING_YEN = 10_000;

/** One sentence that works a term through with the reader's own figures. */
export function useExample<Term extends Jargon>(
  term: Term,
  figures: Figures[Term] | undefined,
): string | null {
  const t = useExplainStrings();
  const dates = useDates();
  const own = usePrivateYen();
  const sizeText = useSizeText();
  const writers: { [Each in Jargon]: (figures: Figures[Each]) => string } = {
    nav: ({ nav, amountYen }) => {
      const paidYen = amountYen || SAMPLE_PURCHASE_YEN;
      const units = sizeText(unitsFor(paidYen, nav), "units");
      return t("nav.example", { nav: yenText(nav), amount: yenText(paidYen), units });
    },
    units: ({ units, nav }) =>
      t("units.example", {
        units: sizeText(units, "units"),
        nav: yenText(nav),
        value: own(fundValueYen(units, nav)),
      }),
    nisa: ({ frame, year, remainingYen }) =>
      t("nisa.example", { frame: t(frame), year, left: own(remainingYen) }),
    trustFee: ({ percent, valueYen }) => {
      const yen = valueYen ? own : yenText;
      const heldYen = valueYen || SAMPLE_HOLDING_YEN;
      const fee = yen(percentOfYen(heldYen, percent));
      return t("trustFee.example", { percent: percentText(percent), value: yen(heldYen), fee });
    },
    marketOrder: ({ price }) => t("marketOrder.example", { price: yenText(price) }),
    settlement: ({ pricingDate, settlementDate }) =>
      t("settlement.example", {
        priced: dates.weekdayAndDay(pricingDate),
        settled: dates.weekdayAndDay(settlementDate),
      }),
    unrealisedGain: ({ costYen, valueYen }) =>
      t("unrealisedGain.example", { cost: own(costYen), value: own(valueYen) }),
    buyingPower: ({ buyingPowerYen, heldYen = 0, incomingYen = 0 }) =>
      t("buyingPower.example", { free: own(buyingPowerYen) }) +
      (heldYen > 0 ? t("buyingPower.held", { amount: own(heldYen) }) : "") +
      (incomingYen > 0 ? t("buyingPower.incoming", { amount: own(incomingYen) }) : ""),
    averageCost: ({ avgCost, lastPrice, isFund }) =>
      t(isFund ? "averageCost.exampleFund" : "averageCost.exampleShare", {
        cost: yenText(avgCost),
        price: yenText(lastPrice),
      }),
    riskLevel: ({ level }) => t("riskLevel.example", { level }),
    distribution: ({ grossYen, specialYen }) =>
      t("distribution.example", { gross: own(grossYen), special: own(specialYen) }),
    tax: ({ gainYen, taxYen }) =>
      t(taxYen > 0 ? "tax.example" : taxYen < 0 ? "tax.exampleRefund" : "tax.exampleNone", {
        gain: own(gainYen),
        tax: own(Math.abs(taxYen)),
      }),
  };
  return figures ? writers[term](figures) : null;
}
