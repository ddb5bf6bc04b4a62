import type { InstrumentDetail } from "@kotsubu/core/api/market";
import { getQuote } from "@kotsubu/core/api/orders";
import { CATEGORIES } from "@kotsubu/core/market/categories";
import type { ReactNode } from "react";
import { useApi } from "@/lib/api/hooks";
import { Section } from "@/lib/components/Section";
import { ValueRow } from "@/lib/components/ValueRow";
import { yenText } from "@/lib/i18n/numbers";
import { Introduction, NisaRow, PayoutRow } from "./factParts";
import { useInstrumentStrings } from "./strings";
import { useThemeStrings } from "./themeStrings";

export function ShareFacts({ detail }: { detail: InstrumentDetail }): ReactNode {
  const t = useInstrumentStrings();
  const themes = useThemeStrings();
  const { code, unitSize, prevClose, categories } = detail;
  const { data: quote } = useApi(getQuote, { params: { code }, query: { quantity: 1 } });
  return (
    <Section title={t("about")}>
      <Introduction
        detail={detail}
        tags={CATEGORIES.filter((category) => categories.includes(category)).map((category) =>
          themes(`category.${category}`),
        )}
      />
      {quote && (
        <ValueRow
          label={t("commission")}
          value={yenText(quote.commissionYen)}
          note={unitSize > 1 ? t("commissionNote", { count: unitSize }) : undefined}
        />
      )}
      {prevClose !== null && <ValueRow label={t("previousClose")} value={yenText(prevClose)} />}
      <PayoutRow detail={detail} />
      <NisaRow instrument={detail} />
    </Section>
  );
}
