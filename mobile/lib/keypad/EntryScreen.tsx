import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Banner } from "@/lib/components/Banner";
import { Screen } from "@/lib/components/Screen";
import { useErrorText } from "@/lib/i18n/useErrorText";
import { space } from "@/lib/theme";
import { useKeypadStrings } from "./strings";

interface EntryScreenProps {
  title: string;
  /** An `EntryButton`. */
  footer: ReactNode;
  /** Why the last try was turned down. */
  failure?: unknown;
  children: ReactNode;
}

/** A screen that ends in a keypad. */
export function EntryScreen({ failure, children, ...frame }: EntryScreenProps): ReactNode {
  const t = useKeypadStrings();
  const errorText = useErrorText();
  return (
    <Screen {...frame} back="close" contentStyle={styles.content}>
      {failure ? (
        <Banner kind="warning" title={t("turnedDown")} text={errorText(failure)} style={styles.failure} />
      ) : null}
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  failure: { marginBottom: space.md },
  content: { paddingBottom: 0 },
});
