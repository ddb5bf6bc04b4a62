import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/lib/components/Text";
import { size, space } from "@/lib/theme";

interface FactLineProps {
  text: string;
  strong?: boolean;
  /** An explainer's button. */
  children?: ReactNode;
  testID?: string;
}

/** A centred line under the big amount. It keeps its height when empty, so that the keys never move. */
export function FactLine({ text, strong, children, testID }: FactLineProps): ReactNode {
  return (
    <View style={[styles.line, children ? styles.balanced : null]}>
      <Text
        testID={testID}
        variant={strong ? "label" : "caption"}
        tone={strong ? "second" : "quiet"}
        align="center"
        style={styles.text}
      >
        {text}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: size.target, flexDirection: "row", alignItems: "center", justifyContent: "center" },
  // The button's target is much wider than its icon.
  balanced: { paddingLeft: space.md },
  text: { flexShrink: 1 },
});
