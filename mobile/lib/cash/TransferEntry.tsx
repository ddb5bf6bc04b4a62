import { getAssets } from "@kotsubu/core/api/assets";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useApi } from "@/lib/api/hooks";
import { useService } from "@/lib/api/useService";
import { Banner } from "@/lib/components/Banner";
import { Explain } from "@/lib/explain/Explain";
import { usePrivateYen } from "@/lib/i18n/usePrivateYen";
import { BigAmount } from "@/lib/keypad/BigAmount";
import { FactLine } from "@/lib/keypad/FactLine";
import { Keypad } from "@/lib/keypad/Keypad";
import { Presets } from "@/lib/keypad/Presets";
import { useCashStrings } from "./strings";

interface TransferEntryProps {
  kind: "deposit" | "withdrawal";
  amountYen: number;
  onChange: (amountYen: number) => void;
  invalid: boolean;
  /** More presets. */
  children?: ReactNode;
}

const PRESETS_YEN = [1000, 5000, 10_000];

export function TransferEntry({
  kind,
  amountYen,
  onChange,
  invalid,
  children,
}: TransferEntryProps): ReactNode {
  const t = useCashStrings();
  const own = usePrivateYen();
  const { practice } = useService();
  const { data: assets } = useApi(getAssets, {});
  return (
    <>
      <Banner text={t(practice ? `${kind}.practice` : `${kind}.note`)} />
      <View style={styles.middle}>
        <BigAmount value={amountYen} unit="yen" label={t("amount")} invalid={invalid} />
        <FactLine text={assets ? t("buyingPower", { amount: own(assets.buyingPowerYen) }) : ""}>
          {assets && <Explain term="buyingPower" figures={assets} />}
        </FactLine>
      </View>
      <Presets values={PRESETS_YEN} unit="yen" value={amountYen} onChange={onChange}>
        {children}
      </Presets>
      <Keypad value={amountYen} onChange={onChange} />
    </>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: "center" },
});
