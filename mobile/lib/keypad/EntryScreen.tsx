import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useOnline } from "@/lib/api/online";
import { Button } from "@/lib/components/Button";
import { Screen } from "@/lib/components/Screen";
import { Text } from "@/lib/components/Text";
import { useErrorText } from "@/lib/i18n/useErrorText";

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
  const errorText = useErrorText();
  const ready = useOnline() && !obstacle;
  const footer = (
    <>
      {ready && (
        <Text
          role={failure ? "alert" : undefined}
          variant="caption"
          tone={failure ? "danger" : "quiet"}
          align="center"
        >
          {failure ? errorText(failure) : whatNext}
        </Text>
      )}
      <Button {...action} needsServer disabledReason={obstacle ? errorText(obstacle) : undefined} />
    </>
  );
  return (
    <Screen title={title} back="close" footer={footer} contentStyle={styles.content}>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 0 },
});
