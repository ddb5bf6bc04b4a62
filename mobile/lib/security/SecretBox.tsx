import { setStringAsync } from "expo-clipboard";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/lib/components/Button";
import { Text } from "@/lib/components/Text";
import { showToast } from "@/lib/components/Toast";
import { radius, space, usePalette } from "@/lib/theme";
import { useSecurityStrings } from "./strings";

interface SecretBoxProps {
  text: string;
  shownAs?: string;
  copyLabel: string;
}

export function SecretBox({ text, shownAs = text, copyLabel }: SecretBoxProps): ReactNode {
  const t = useSecurityStrings();
  const copy = async (): Promise<void> => showToast(t((await setStringAsync(text)) ? "copied" : "notCopied"));
  return (
    <View style={[styles.box, { borderColor: usePalette().hairline }]}>
      <Text mono selectable variant="caption" align="center" testID="secret">
        {shownAs}
      </Text>
      <Button kind="quiet" compact icon="copy" label={copyLabel} onPress={() => void copy()} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    gap: space.xs,
    padding: space.md,
    paddingTop: space.gutter,
    borderWidth: 1,
    borderRadius: radius.card,
  },
});
