import { listInstruments } from "@kotsubu/core/api/market";
import { FUND_ASSET_KINDS, FUND_REGIONS } from "@kotsubu/core/market/categories";
import { NISA_FRAMES } from "@kotsubu/core/nisa/frames";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useApi } from "@/lib/api/hooks";
import { Button } from "@/lib/components/Button";
import { Chips } from "@/lib/components/Chips";
import { Sheet } from "@/lib/components/Sheet";
import { Text } from "@/lib/components/Text";
import { percentText } from "@/lib/i18n/numbers";
import { useInstrumentStrings } from "@/lib/instrument/strings";
import { useThemeStrings } from "@/lib/instrument/themeStrings";
import { type Choices, type FundFilters, queryFor } from "./choices";
import { useDiscoverStrings } from "./strings";

interface FundFilterSheetProps {
  choices: Choices;
  onChange: (choices: Choices) => void;
  open: boolean;
  onClose: () => void;
}

const RISK_CAPS = [1, 2, 3, 4];
const FEE_CAPS_PCT = [0.1, 0.2, 0.5, 1];

/** Each choice applies at once, and the button counts what is left. */
export function FundFilterSheet({ choices, onChange, open, onClose }: FundFilterSheetProps): ReactNode {
  const t = useDiscoverStrings();
  const words = useInstrumentStrings();
  const themes = useThemeStrings();
  const { data: count } = useApi(
    listInstruments,
    { query: { ...queryFor("funds", choices, undefined), limit: 1 } },
    { enabled: open, keepPrevious: true, saved: false, select: (page) => page.totalCount },
  );

  function group<Key extends keyof FundFilters, Value extends FundFilters[Key]>(
    key: Key,
    values: readonly Value[],
    labelOf: (value: Value) => string,
  ): ReactNode {
    const label = t(`filter.${key as keyof FundFilters}`);
    return (
      <View>
        <Text variant="caption" weight="600" tone="quiet">
          {label}
        </Text>
        <Chips<unknown>
          wrap
          label={label}
          options={[
            { value: undefined, label: t("any") },
            ...values.map((value) => ({ value, label: labelOf(value) })),
          ]}
          value={choices.filters[key]}
          onChange={(value) => onChange({ ...choices, filters: { ...choices.filters, [key]: value } })}
        />
      </View>
    );
  }

  return (
    <Sheet open={open} onClose={onClose} title={t("filters")}>
      {group("nisa", NISA_FRAMES, (frame) => words(`nisa.${frame}`))}
      {group("region", FUND_REGIONS, (region) => themes(`region.${region}`))}
      {group("assetKind", FUND_ASSET_KINDS, (kind) => themes(`kind.${kind}`))}
      {group("maxRisk", RISK_CAPS, (limit) => t("upTo", { limit }))}
      {group("maxFeePct", FEE_CAPS_PCT, (limit) => t("upTo", { limit: percentText(limit) }))}
      <Button label={count === undefined ? t("showResults") : t("show", { count })} onPress={onClose} />
      <Button kind="quiet" label={t("clear")} onPress={() => onChange({ ...choices, filters: {} })} />
    </Sheet>
  );
}
