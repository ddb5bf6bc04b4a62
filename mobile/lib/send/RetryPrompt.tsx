import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Banner } from "@/lib/components/Banner";
import { Button } from "@/lib/components/Button";
import { useCommonStrings } from "@/lib/i18n/strings";
import { useErrorText } from "@/lib/i18n/useErrorText";
import { space } from "@/lib/theme";
import { useSendStrings } from "./strings";
import type { Sender } from "./useSendOnce";

interface RetryPromptProps {
  sender: Pick<Sender<object>, "isSending" | "error" | "retry" | "discard"> & { unconfirmed: unknown };
  /** What was sent, or a field that the retry needs. */
  children?: ReactNode;
}

/** Shows only while a request is unconfirmed, and then takes the place of the send button. */
export function RetryPrompt({ sender, children }: RetryPromptProps): ReactNode {
  return sender.unconfirmed ? <Prompt sender={sender}>{children}</Prompt> : null;
}

function Prompt({ sender, children }: RetryPromptProps): ReactNode {
  const t = useSendStrings();
  const common = useCommonStrings();
  const errorText = useErrorText();
  const [stopping, setStopping] = useState(false);
  return (
    <View style={styles.prompt} testID="retry-prompt">
      <Banner kind="warning" title={t("title")} text={t(stopping ? "stopText" : "text")} />
      {children}
      {sender.error && <Banner kind="warning" text={errorText(sender.error)} />}
      <Button label={common("retry")} busy={sender.isSending} needsServer onPress={sender.retry} />
      <Button
        kind={stopping ? "danger" : "quiet"}
        label={t(stopping ? "stopAnyway" : "stop")}
        disabled={sender.isSending}
        onPress={stopping ? sender.discard : () => setStopping(true)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: space.md },
});
