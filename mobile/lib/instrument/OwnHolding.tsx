import { getAssets, setReinvestment } from "@kotsubu/core/api/assets";
import type { InstrumentDetail } from "@kotsubu/core/api/market";
import type { ReactNode } from "react";
import { call } from "@/lib/api/call";
import { useSavedChoice } from "@/lib/api/useSavedChoice";
import { Change } from "@/lib/components/Change";
import { Section } from "@/lib/components/Section";
import { SwitchRow } from "@/lib/components/SwitchRow";
import { ValueRow } from "@/lib/components/ValueRow";
import { Yen } from "@/lib/components/Yen";
import { Explain } from "@/lib/explain/Explain";
import { numberText, yenText } from "@/lib/i18n/numbers";
import { usePreferences } from "@/lib/storage/preferences";
import { useFrameStrings } from "@/lib/trade/frameStrings";
import { useInstrumentStrings } from "./strings";
import { useOwnPosition } from "./useOwnPosition";

/** The member's own position, if they have one. */
export function OwnHolding({
  detail: { code, fund, lastPrice, class: assetClass },
}: {
  detail: InstrumentDetail;
}): ReactNode {
  const t = useInstrumentStrings();
  const frameName = useFrameStrings();
  const { amountsHidden } = usePreferences();
  const position = useOwnPosition(code);
  if (!position) return null;
  const { holdings, quantity, avgCost } = position;
  const isFund = fund !== null;

  function quantityText(count: number): string {
    // With the price on show, a quantity would give the hidden value away.
    const amount = amountsHidden ? "••••" : numberText(count, 4);
    return isFund || assetClass === "jp_stock"
      ? t(isFund ? "held.units" : "held.shares", { count, amount })
      : amount;
  }

  return (
    <Section title={t("position")}>
      <ValueRow label={t("value")} value={<Yen value={position.valueYen} />} testID="holding-value" />
      <ValueRow
        label={t("gain")}
        beside={<Explain term="unrealisedGain" figures={position} />}
        value={<Change yen={position.gainYen} percent={position.gainPct} />}
        testID="holding-gain"
      />
      <ValueRow
        label={t("quantity")}
        beside={
          isFund &&
          lastPrice !== null && <Explain term="units" figures={{ units: quantity, nav: lastPrice }} />
        }
        value={quantityText(quantity)}
        note={holdings
          .map(
            (holding) =>
              frameName(holding.frame) + (holdings.length > 1 ? ` ${quantityText(holding.quantity)}` : ""),
          )
          .join(" · ")}
      />
      <ValueRow
        label={t("averageCost")}
        beside={
          <Explain
            term="averageCost"
            figures={lastPrice === null ? undefined : { avgCost, lastPrice, isFund }}
          />
        }
        value={yenText(avgCost)}
        last={!isFund}
      />
      {isFund && <Reinvestment code={code} saved={holdings.some(({ reinvest }) => reinvest)} />}
    </Section>
  );
}

function Reinvestment({ code, saved }: { code: string; saved: boolean }): ReactNode {
  const t = useInstrumentStrings();
  const [reinvest, choose] = useSavedChoice(saved, {
    subject: `reinvest ${code}`,
    save: (wanted) => call(setReinvestment, { params: { code }, body: { reinvest: wanted } }),
    refreshes: [getAssets],
  });
  return (
    <SwitchRow
      title={t("reinvest")}
      subtitle={t(reinvest ? "reinvestOn" : "reinvestOff")}
      value={reinvest}
      onChange={choose}
      last
    />
  );
}
