import { TAX_ACCOUNTS, type TaxAccount } from "@kotsubu/core/nisa/frames";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Explain } from "@/lib/explain/Explain";
import type { Figures } from "@/lib/explain/figures";
import { space } from "@/lib/theme";
import { useFrameStrings } from "./frameStrings";
import { TileChoice } from "./TileChoice";

interface AccountChoiceProps {
  value: TaxAccount;
  onChange: (value: TaxAccount) => void;
  /** The frame that NISA would use, for its explainer. */
  nisa?: Figures["nisa"];
}

export function AccountChoice({ value, onChange, nisa }: AccountChoiceProps): ReactNode {
  const t = useFrameStrings();
  const options = TAX_ACCOUNTS.map((account) => ({
    value: account,
    label: t(account),
    hint: t(`${account}.hint`),
  }));
  return (
    <View style={styles.row}>
      <TileChoice label={t("account")} options={options} value={value} onChange={onChange} />
      <Explain term="nisa" figures={nisa} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", marginRight: -space.md },
});
