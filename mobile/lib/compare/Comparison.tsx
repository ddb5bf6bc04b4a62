import { getInstrument, type InstrumentDetail } from "@kotsubu/core/api/market";
import { useQueries } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { queryKeyOf } from "@/lib/api/cache";
import { call } from "@/lib/api/call";
import { Loaded } from "@/lib/components/Loaded";
import { Section } from "@/lib/components/Section";
import { Text } from "@/lib/components/Text";
import { Explain } from "@/lib/explain/Explain";
import { signedPercentText, yenText } from "@/lib/i18n/numbers";
import { nisaFramesOf } from "@/lib/instrument/factParts";
import { useFundStrings } from "@/lib/instrument/fundStrings";
import { useInstrumentStrings } from "@/lib/instrument/strings";
import { space } from "@/lib/theme";
import { allOf } from "./allOf";
import { CompareChart } from "./CompareChart";
import { FundLine } from "./FundLine";

export function Comparison({ codes }: { codes: string[] }): ReactNode {
  const t = useFundStrings();
  const words = useInstrumentStrings();
  const query = useQueries({
    queries: codes.map((code) => ({
      queryKey: queryKeyOf(getInstrument, { params: { code } }),
      queryFn: () => call(getInstrument, { params: { code } }),
      meta: { access: getInstrument.access },
    })),
    combine: allOf<InstrumentDetail>,
  });

  const facts: { title: string; beside?: ReactNode; of: (detail: InstrumentDetail) => string | undefined }[] =
    [
      {
        title: t("risk"),
        beside: <Explain term="riskLevel" />,
        of: ({ fund }) => (fund?.riskLevel ? t("riskLevel", { level: fund.riskLevel }) : undefined),
      },
      {
        title: t("worstFall"),
        of: ({ fund }) => (fund?.worstFall ? signedPercentText(fund.worstFall.pct) : undefined),
      },
      {
        title: t("feeOnExample"),
        beside: <Explain term="trustFee" />,
        of: ({ fund }) =>
          fund && fund.trustFeeYenPer10000 !== null ? yenText(fund.trustFeeYenPer10000) : undefined,
      },
      { title: words("nisa"), beside: <Explain term="nisa" />, of: (detail) => words(nisaFramesOf(detail)) },
    ];

  return (
    <Loaded query={query}>
      {(funds) => (
        <>
          <CompareChart funds={funds} />
          {facts.map(({ of, ...heading }) => (
            <Section key={heading.title} {...heading}>
              {funds.map((fund, line) => (
                <FundLine key={fund.code} fund={fund} line={line}>
                  <Text variant="label" align="right" tabular>
                    {of(fund) ?? t("unknown")}
                  </Text>
                </FundLine>
              ))}
            </Section>
          ))}
          <Text variant="caption" tone="quiet" style={styles.risk}>
            {words("riskLine")}
          </Text>
        </>
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  risk: { marginTop: space.hero },
});
