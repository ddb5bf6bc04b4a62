import type { Attachment, InstrumentTag, Post } from "@kotsubu/core/api/community";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { MiniChart } from "@/lib/chart/MiniChart";
import { Card } from "@/lib/components/Card";
import { Change } from "@/lib/components/Change";
import { Icon } from "@/lib/components/Icon";
import { Text } from "@/lib/components/Text";
import { Touch } from "@/lib/components/Touch";
import { useDates } from "@/lib/i18n/dates";
import { numberText, yenText } from "@/lib/i18n/numbers";
import { usePrivateYen } from "@/lib/i18n/usePrivateYen";
import { openInstrument } from "@/lib/instrument/openInstrument";
import { useInstrumentName } from "@/lib/instrument/useInstrumentName";
import { radius, size, space, usePalette } from "@/lib/theme";
import { usePostStrings } from "./strings";

/** What a post is about: its card, or else its share or fund as a chip with the day's change. */
export function PostSubject({ instrument, attachment }: Pick<Post, "instrument" | "attachment">): ReactNode {
  if (!instrument) return null;
  return attachment ? (
    <AttachmentCard instrument={instrument} attachment={attachment} />
  ) : (
    <TickerChip {...instrument} />
  );
}

function TickerChip(instrument: InstrumentTag): ReactNode {
  const nameOf = useInstrumentName();
  return (
    <Touch role="link" onPress={() => openInstrument(instrument.code)} style={styles.target}>
      <View style={[styles.chip, { borderColor: usePalette().hairline }]}>
        <Text variant="caption" weight="600" tone="second" style={styles.shrinks}>
          {nameOf(instrument)}
        </Text>
        {instrument.changePct !== null && <Change percent={instrument.changePct} variant="caption" public />}
      </View>
    </Touch>
  );
}

/** A card's heading, then its lines of detail. */
function useCardLines(card: Attachment, { class: assetClass }: InstrumentTag): string[] {
  const t = usePostStrings();
  const dates = useDates();
  const privateYen = usePrivateYen();
  const day = dates.day(card.day);
  if (card.type === "move") {
    const [from, to] = [card.series[0]!, card.series.at(-1)!].map(yenText);
    return [
      t("move"),
      t("moveDays", { from: day, to: dates.shortDay(card.lastDay) }),
      t("movePrices", { from, to }),
    ];
  }
  if (card.type === "plan") {
    const { amounts } = card;
    const sums = amounts && {
      amount: privateYen(amounts.amountYen),
      total: privateYen(amounts.totalInvestedYen),
    };
    return [
      t(`plan.${card.frequency}`),
      t("planRuns", { day, count: card.runCount, runs: numberText(card.runCount) }),
      ...(sums ? [t("planAmounts", sums)] : []),
    ];
  }
  const { state, side, fillPrice, amounts } = card;
  const count = assetClass === "fund" ? null : amounts?.units;
  const size = [
    count && t("shares", { count, units: numberText(count) }),
    amounts && privateYen(amounts.yen),
  ];
  return [
    state === "executed" ? t(`trade.${side}`) : state === "open" ? t(`open.${side}`) : t("notMade"),
    fillPrice === null ? day : t("atPrice", { day, price: yenText(fillPrice) }),
    ...(amounts ? [size.filter(Boolean).join(" · ")] : []),
  ];
}

function AttachmentCard({
  instrument,
  attachment,
}: {
  instrument: InstrumentTag;
  attachment: Attachment;
}): ReactNode {
  const t = usePostStrings();
  const nameOf = useInstrumentName();
  const [heading, ...details] = useCardLines(attachment, instrument);
  const { series, changePct } = attachment;
  const isRecord = attachment.type !== "move";
  return (
    <Card testID="post-card" onPress={() => openInstrument(instrument.code)} style={styles.card}>
      <View style={styles.columns}>
        <View style={styles.words}>
          <Text variant="caption" weight="700" tone="quiet">
            {heading}
          </Text>
          <Text variant="label">{nameOf(instrument)}</Text>
          {details.map((line) => (
            <Text key={line} variant="caption" tone="quiet">
              {line}
            </Text>
          ))}
        </View>
        {changePct !== null && (
          <View style={styles.chart}>
            <MiniChart
              values={series}
              width={88}
              height={36}
              opening={series[0]}
              markIndex={isRecord ? 0 : undefined}
            />
            <Change percent={changePct} variant="caption" public />
            {isRecord && (
              <Text variant="micro" tone="quiet">
                {t("priceSince")}
              </Text>
            )}
          </View>
        )}
      </View>
      {isRecord && (
        <View style={styles.vouched}>
          <Icon name="check-circle" size={12} tone="accent" />
          <Text variant="micro" tone="quiet" style={styles.shrinks}>
            {t("vouched")}
          </Text>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.target, maxWidth: "100%", alignSelf: "flex-start", justifyContent: "center" },
  chip: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  shrinks: { flexShrink: 1 },
  card: { marginVertical: space.xs, gap: space.sm },
  columns: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: space.md },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 130, gap: 2 },
  chart: { alignItems: "flex-end", gap: 2, marginLeft: "auto" },
  vouched: { flexDirection: "row", alignItems: "center", gap: space.xs },
});
