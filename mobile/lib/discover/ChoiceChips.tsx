import { CATEGORIES } from "@kotsubu/core/market/categories";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Chip } from "@/lib/components/Chip";
import { Chips } from "@/lib/components/Chips";
import { yenText } from "@/lib/i18n/numbers";
import { useThemeStrings } from "@/lib/instrument/themeStrings";
import { space } from "@/lib/theme";
import { type Choices, countFilters, type DiscoverTab, SORTS } from "./choices";
import { FundFilterSheet } from "./FundFilterSheet";
import { useDiscoverStrings } from "./strings";

export interface ChoosingProps {
  choices: Choices;
  onChange: (choices: Choices) => void;
}

const PRICE_CAPS_YEN = [500, 1000];

/** The rankings, orders and filters of one tab. */
export function ChoiceChips({ tab, ...choosing }: ChoosingProps & { tab: DiscoverTab }): ReactNode {
  const t = useDiscoverStrings();
  const { choices, onChange } = choosing;
  return (
    <View>
      <Chips
        label={t("order")}
        options={SORTS[tab].map((value) => ({ value, label: t(`sort.${value}`) }))}
        value={choices.sort}
        onChange={(sort) => onChange({ ...choices, sort })}
      />
      {tab === "funds" ? <FundChips {...choosing} /> : <ShareChips {...choosing} />}
    </View>
  );
}

function FundChips({ choices, onChange }: ChoosingProps): ReactNode {
  const t = useDiscoverStrings();
  const [filtering, setFiltering] = useState(false);
  const count = countFilters(choices);
  return (
    <View style={styles.row}>
      <Chip
        role="button"
        aria-checked={undefined}
        icon="sliders"
        label={count > 0 ? t("filtersOn", { count }) : t("filters")}
        selected={count > 0}
        onPress={() => setFiltering(true)}
      />
      <Chip icon="layers" label={t("compare")} onPress={() => router.push("/compare")} />
      <FundFilterSheet
        choices={choices}
        onChange={onChange}
        open={filtering}
        onClose={() => setFiltering(false)}
      />
    </View>
  );
}

function ShareChips({ choices, onChange }: ChoosingProps): ReactNode {
  const t = useDiscoverStrings();
  const themes = useThemeStrings();
  const { category, underYen } = choices.filters;
  const filter = (changes: Choices["filters"]): void =>
    onChange({ ...choices, filters: { ...choices.filters, ...changes } });
  return (
    <>
      <Chips<string | undefined>
        label={t("category")}
        options={[
          { value: undefined, label: t("all") },
          ...CATEGORIES.map((value) => ({ value, label: themes(`category.${value}`) })),
        ]}
        value={category}
        onChange={(next) => filter({ category: next === category ? undefined : next })}
      />
      <View style={styles.row}>
        {PRICE_CAPS_YEN.map((capYen) => (
          <Chip
            key={capYen}
            label={t("under", { amount: yenText(capYen) })}
            selected={capYen === underYen}
            onPress={() => filter({ underYen: capYen === underYen ? undefined : capYen })}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: space.sm },
});
