import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useOnline } from "@/lib/api/online";
import { Banner } from "@/lib/components/Banner";
import { Button } from "@/lib/components/Button";
import { Screen } from "@/lib/components/Screen";
import { Text } from "@/lib/components/Text";
import { useErrorText } from "@/lib/i18n/useErrorText";
import { space } from "@/lib/theme";
import { useKeypadStrings } from "./strings";

interface EntryScreenProps {
  title: string;
  action: { label: string; onPress: () => void; busy?: boolean };
  /** Why the button is off: a refusal or plain words. */
  obstacle: unknown;
  /** Why the last try failed. The button stays on. */
  failure?: unknown;
  whatNext: string;
  children: ReactNode;
}

/** A screen that ends in a keypad. There is always one line over its button, so that the keys never move. */
export function EntryScreen({
  title,
  action,
  obstacle,
  failure,
  whatNext,
  children,
}: EntryScreenProps): ReactNode {
  const t = useKeypadStrings();
  const errorText = useErrorText();
  const ready = useOnline() && !obstacle;
  const footer = (
    <>
      {ready && (
        <Text variant="caption" tone="quiet" align="center" maxScale={1.4}>
          {whatNext}
        </Text>
      )}
      <Button {...action} needsServer disabledReason={obstacle ? errorText(obstacle) : undefined} />
    </>
  );
  return (
    <Screen title={title} back="close" footer={footer} contentStyle={styles.content}>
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
