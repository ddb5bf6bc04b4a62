import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/lib/components/Button";
import { CheckRow } from "@/lib/components/CheckRow";
import { ProspectusSheet } from "@/lib/instrument/ProspectusSheet";
import { useTradeStrings } from "./strings";

interface ProspectusCheckProps {
  code: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function ProspectusCheck({ code, value, onChange }: ProspectusCheckProps): ReactNode {
  const t = useTradeStrings();
  const [reading, setReading] = useState(false);
  return (
    <View style={styles.row}>
      <View style={styles.check}>
        <CheckRow title={t("prospectusRead")} value={value} onChange={onChange} />
      </View>
      <Button kind="quiet" compact label={t("prospectusOpen")} onPress={() => setReading(true)} />
      <ProspectusSheet code={code} open={reading} onClose={() => setReading(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "flex-end" },
  check: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
});
