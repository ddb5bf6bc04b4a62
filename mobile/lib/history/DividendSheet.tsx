import { type Dividend, getDividend } from "@kotsubu/core/api/assets";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { useApi } from "@/lib/api/hooks";
import { Sheet } from "@/lib/components/Sheet";
import { Text } from "@/lib/components/Text";
import { ValueRow } from "@/lib/components/ValueRow";
import { Yen } from "@/lib/components/Yen";
import { Explain } from "@/lib/explain/Explain";
import { useDates } from "@/lib/i18n/dates";
import { yenText } from "@/lib/i18n/numbers";
import { useInstrumentName } from "@/lib/instrument/useInstrumentName";
import { useSizeText } from "@/lib/keypad/useSizeText";
import { useFrameStrings } from "@/lib/trade/frameStrings";
import { useHistoryStrings } from "./strings";

interface DividendSheetProps {
  dividend: Dividend;
  open: boolean;
  onClose: () => void;
}

export function DividendSheet({ dividend, ...sheet }: DividendSheetProps): ReactNode {
  const t = useHistoryStrings();
  const frames = useFrameStrings();
  const nameOf = useInstrumentName();
  const dates = useDates();
  const sizeText = useSizeText();
  const { kind, specialYen } = dividend;
  const size = sizeText(dividend.quantity, kind === "dividend" ? "shares" : "units");
  return (
    <Sheet {...sheet} title={t(kind)}>
      <Text variant="lead">{nameOf(dividend)}</Text>
      <View>
        <ValueRow label={t("paidOn")} value={dates.day(dividend.paidOn)} />
        <ValueRow label={frames("account")} value={frames(dividend.account)} />
        <ValueRow
          label={t("gross")}
          beside={kind === "distribution" && <Explain term="distribution" figures={dividend} />}
          value={<Yen value={dividend.grossYen} />}
          note={t(`working.${kind}`, { size, rate: yenText(dividend.rate) })}
        />
        {specialYen > 0 && <ValueRow label={t("special")} value={<Yen value={specialYen} />} />}
        <ValueRow label={t("tax")} beside={<Explain term="tax" />} value={<Yen value={-dividend.taxYen} />} />
        <ValueRow
          strong
          label={t(dividend.reinvested ? "reinvested" : "net")}
          value={<Yen variant="heading" value={dividend.amountYen} />}
        />
      </View>
    </Sheet>
  );
}

/** Opens as soon as the dividend that a notice named has loaded. */
export function NamedDividend({ id }: { id: string }): ReactNode {
  const { data: dividend } = useApi(getDividend, { params: { id } });
  const [open, setOpen] = useState(true);
  return dividend && <DividendSheet dividend={dividend} open={open} onClose={() => setOpen(false)} />;
}
