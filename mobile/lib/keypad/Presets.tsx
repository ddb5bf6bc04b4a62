import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Chip } from "@/lib/components/Chip";
import { space } from "@/lib/theme";
import { type Measure, useSizeText } from "./useSizeText";

interface PresetsProps {
  values: readonly number[];
  unit: Measure;
  value: number | undefined;
  onChange: (value: number) => void;
  /** More chips for the same row. */
  children?: ReactNode;
}

export function Presets({ values, unit, value, onChange, children }: PresetsProps): ReactNode {
  const sizeText = useSizeText();
  return (
    <View style={styles.row}>
      {values.map((preset) => (
        <Chip
          key={preset}
          role="button"
          aria-checked={undefined}
          label={sizeText(preset, unit)}
          selected={preset === value}
          onPress={() => onChange(preset)}
        />
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", columnGap: space.sm },
});
