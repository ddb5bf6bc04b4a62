import type { Assets } from "@kotsubu/core/api/assets";
import { yearOf } from "@kotsubu/core/calendar/day";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gauge } from "@/lib/components/Gauge";
import { Section } from "@/lib/components/Section";
import { Text } from "@/lib/components/Text";
import { Explain } from "@/lib/explain/Explain";
import { yenText } from "@/lib/i18n/numbers";
import { usePrivateYen } from "@/lib/i18n/usePrivateYen";
import { useSession } from "@/lib/session/useSession";
import { space } from "@/lib/theme";
import { useAssetStrings } from "./strings";

export function NisaGauges({ assets: { asOf, nisa, nisaLifetime } }: { assets: Assets }): ReactNode {
  const t = useAssetStrings();
  const own = usePrivateYen();
  const fromYear = useSession().link?.nisaFromYear ?? null;
  const open = fromYear !== null && fromYear <= yearOf(asOf);
  const { returningNextYearYen } = nisaLifetime;
  return (
    <Section
      title={t("nisa")}
      beside={
        <Explain term="nisa" figures={open ? nisa.find(({ frame }) => frame === "growth") : undefined} />
      }
    >
      {open ? (
        <>
          {nisa.map((usage) => (
            <Allowance
              key={usage.frame + usage.year}
              label={t(usage.frame, { year: usage.year })}
              {...usage}
            />
          ))}
          <Allowance label={t("lifetime")} {...nisaLifetime} />
          {returningNextYearYen > 0 && (
            <Text variant="caption" tone="quiet">
              {t("returning", { amount: own(returningNextYearYen) })}
            </Text>
          )}
        </>
      ) : (
        <Text tone="quiet">{fromYear === null ? t("nisaClosed") : t("nisaStarts", { year: fromYear })}</Text>
      )}
    </Section>
  );
}

interface AllowanceProps {
  label: string;
  usedYen: number;
  limitYen: number;
  remainingYen?: number;
}

function Allowance({ label, usedYen, limitYen, remainingYen }: AllowanceProps): ReactNode {
  const t = useAssetStrings();
  const own = usePrivateYen();
  return (
    <View style={styles.allowance}>
      <View style={styles.line}>
        <Text tone="second" style={styles.shrinks}>
          {label}
        </Text>
        {remainingYen !== undefined && (
          <Text variant="label" tabular style={styles.shrinks}>
            {t("left", { amount: own(remainingYen) })}
          </Text>
        )}
      </View>
      <Gauge label={label} fraction={usedYen / limitYen} />
      <Text variant="caption" tone="quiet">
        {t("used", { used: own(usedYen), limit: yenText(limitYen) })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  allowance: { gap: space.xs, paddingVertical: space.sm },
  line: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: space.md },
  shrinks: { flexShrink: 1 },
});
