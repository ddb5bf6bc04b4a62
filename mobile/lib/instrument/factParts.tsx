import type { Instrument, InstrumentDetail } from "@kotsubu/core/api/market";
import { DECIMAL_SCALE, scaled, sumOf } from "@kotsubu/core/money/exact";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Tag } from "@/lib/components/Tag";
import { Text } from "@/lib/components/Text";
import { ValueRow } from "@/lib/components/ValueRow";
import { Explain } from "@/lib/explain/Explain";
import { yenText } from "@/lib/i18n/numbers";
import { space } from "@/lib/theme";
import { useInstrumentStrings } from "./strings";
import { useEitherText } from "./useEitherText";

export function Introduction({ detail, tags }: { detail: InstrumentDetail; tags: string[] }): ReactNode {
  const description = useEitherText()(detail.description, detail.descriptionEn);
  if (!description && tags.length === 0) return null;
  return (
    <View style={styles.introduction}>
      {description ? <Text tone="second">{description}</Text> : null}
      <View style={styles.tags}>
        {tags.map((tag) => (
          <Tag key={tag} label={tag} />
        ))}
      </View>
    </View>
  );
}

export function nisaFramesOf({
  tsumitate,
  growth,
}: Instrument): `nisa.${"both" | "tsumitate" | "growth" | "none"}` {
  if (tsumitate) return growth ? "nisa.both" : "nisa.tsumitate";
  return growth ? "nisa.growth" : "nisa.none";
}

export function NisaRow({ instrument }: { instrument: Instrument }): ReactNode {
  const t = useInstrumentStrings();
  return (
    <ValueRow label={t("nisa")} beside={<Explain term="nisa" />} value={t(nisaFramesOf(instrument))} last />
  );
}

export function PayoutRow({ detail: { payouts, fund } }: { detail: InstrumentDetail }): ReactNode {
  const t = useInstrumentStrings();
  const amount = yenText(sumOf(payouts, ({ yen }) => scaled(yen)) / DECIMAL_SCALE);
  return (
    <ValueRow
      label={t(fund ? "distributions" : "dividends")}
      beside={fund && <Explain term="distribution" />}
      value={payouts.length === 0 ? t("none") : t(fund ? "perBasis" : "perShare", { amount })}
    />
  );
}

const styles = StyleSheet.create({
  introduction: { gap: space.md, paddingBottom: space.sm },
  tags: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
});
