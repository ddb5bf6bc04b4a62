import type { Instrument } from "@kotsubu/core/api/market";
import type { ReactNode } from "react";
import { EmptyState } from "@/lib/components/EmptyState";
import { Text } from "@/lib/components/Text";
import { InstrumentRow } from "@/lib/instrument/InstrumentRow";
import { RowKey } from "@/lib/instrument/RowKey";
import { type Choices, countFilters, type DiscoverTab, isRanking } from "./choices";
import { useDiscoverStrings } from "./strings";

interface NothingFoundProps {
  searching: boolean;
  otherTab: DiscoverTab;
  /** What the search finds on the other tab. */
  elsewhere: Instrument[];
  choices: Choices;
  onChange: (choices: Choices) => void;
}

/** Says why a list is empty. A beginner need not know whether a name is a fund's or a share's. */
export function NothingFound({
  searching,
  otherTab,
  elsewhere,
  choices,
  onChange,
}: NothingFoundProps): ReactNode {
  const t = useDiscoverStrings();
  if (elsewhere.length > 0) {
    return (
      <>
        <Text variant="label" tone="second">
          {t(`elsewhere.${otherTab}`)}
        </Text>
        <RowKey of={elsewhere} />
        {elsewhere.map((instrument) => (
          <InstrumentRow key={instrument.code} instrument={instrument} />
        ))}
      </>
    );
  }
  if (searching) return <EmptyState icon="search" title={t("noMatch")} text={t("noMatchText")} />;
  if (countFilters(choices) > 0) {
    const clear = { label: t("clear"), onPress: () => onChange({ ...choices, filters: {} }) };
    return <EmptyState icon="sliders" title={t("noFiltered")} action={clear} />;
  }
  if (isRanking(choices.sort))
    return <EmptyState icon="bar-chart-2" title={t("noRanking")} text={t("noRankingText")} />;
  return <EmptyState icon="search" title={t("nothingListed")} text={t("nothingListedText")} />;
}
