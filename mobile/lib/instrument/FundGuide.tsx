import type { FundFacts, InstrumentDetail } from "@kotsubu/core/api/market";
import { addMonths } from "@kotsubu/core/calendar/day";
import { type ReactNode, useState } from "react";
import { useService } from "@/lib/api/useService";
import { ListRow } from "@/lib/components/ListRow";
import { Section } from "@/lib/components/Section";
import { ValueRow } from "@/lib/components/ValueRow";
import { Explain } from "@/lib/explain/Explain";
import { useDates } from "@/lib/i18n/dates";
import { Introduction, NisaRow, PayoutRow } from "./factParts";
import { FundFees } from "./FundFees";
import { FundRisk } from "./FundRisk";
import { useFundStrings } from "./fundStrings";
import { ProspectusSheet } from "./ProspectusSheet";
import { useThemeStrings } from "./themeStrings";
import { useOwnPosition } from "./useOwnPosition";
import { WhatIf } from "./WhatIf";

/** What a beginner asks about a fund, in the order that they ask it. */
export function FundGuide({ detail, fund }: { detail: InstrumentDetail; fund: FundFacts }): ReactNode {
  const t = useFundStrings();
  const themes = useThemeStrings();
  const dates = useDates();
  const valueYen = useOwnPosition(detail.code)?.valueYen;
  const [reading, setReading] = useState(false);
  const { region, assetKind, trustFeePct, priceLag, comingClosedDays } = fund;
  const yearAhead = addMonths(useService().today, 12);
  const closedDays = comingClosedDays.filter((day) => day <= yearAhead);
  const tags = [region && themes(`region.${region}`), assetKind && themes(`kind.${assetKind}`)].filter(
    (tag) => tag !== null,
  );
  return (
    <>
      <Section title={t("holds")}>
        <Introduction detail={detail} tags={tags} />
        <PayoutRow detail={detail} />
        <NisaRow instrument={detail} />
      </Section>
      <FundRisk fund={fund} />
      <WhatIf code={detail.code} />
      <Section title={t("fees")}>
        <FundFees
          fund={fund}
          explainer={
            <Explain
              term="trustFee"
              figures={trustFeePct === null ? undefined : { percent: trustFeePct, valueYen }}
            />
          }
        />
      </Section>
      <Section title={t("dealing")}>
        <ValueRow
          label={t("pricing")}
          value={priceLag === 0 ? t("sameDay") : t("daysLater", { count: priceLag })}
          note={t("pricingNote")}
        />
        <ValueRow
          label={t("settlement")}
          beside={<Explain term="settlement" />}
          value={t("settlesAfter", { count: fund.settlementLag })}
        />
        <ValueRow
          label={t("closedDays")}
          value={closedDays.map(dates.day).join(" · ") || t("noClosedDays")}
          note={closedDays.length > 0 ? t("closedDaysNote") : undefined}
        />
        <ListRow
          icon="file-text"
          title={t("prospectus")}
          subtitle={t("prospectusHint")}
          last
          onPress={() => setReading(true)}
        />
      </Section>
      <ProspectusSheet code={detail.code} open={reading} onClose={() => setReading(false)} />
    </>
  );
}
