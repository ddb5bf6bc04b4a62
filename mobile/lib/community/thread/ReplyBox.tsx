import { createReply } from "@kotsubu/core/api/community";
import { postBodyRefusal } from "@kotsubu/core/community/rules";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useOnline } from "@/lib/api/online";
import { Banner } from "@/lib/components/Banner";
import { Button } from "@/lib/components/Button";
import { Text } from "@/lib/components/Text";
import { showToast } from "@/lib/components/Toast";
import { useErrorText } from "@/lib/i18n/useErrorText";
import { RetryPrompt } from "@/lib/send/RetryPrompt";
import { useSendOnce } from "@/lib/send/useSendOnce";
import { radius, size, space, usePalette } from "@/lib/theme";
import { BodyCounter, BodyInput } from "../compose/BodyField";
import { useComposeStrings } from "../compose/strings";
import { useDraft } from "../compose/useDraft";
import { usePostStrings } from "../post/strings";
import { useConsent } from "../safety/useConsent";

export function ReplyBox({ postId, onSent }: { postId: string; onSent: () => void }): ReactNode {
  const t = usePostStrings();
  const composeStrings = useComposeStrings();
  const errorText = useErrorText();
  const palette = usePalette();
  const online = useOnline();
  const slot = `reply.${postId}`;
  const { draft, change, discard } = useDraft(slot, { body: "" });
  const [focused, setFocused] = useState(false);
  const sender = useSendOnce(createReply, {
    slot,
    params: { id: postId },
    onSent(reply) {
      discard();
      showToast(composeStrings(reply.status === "held" ? "held" : "posted"));
      onSent();
    },
  });
  const { publishWithConsent, consentSheet } = useConsent(() => sender.send(draft));

  return (
    <View style={styles.box}>
      {sender.error && <Banner kind="warning" text={errorText(sender.error)} />}
      {!online && (
        <Text role="alert" variant="caption" tone="second">
          {errorText("offline")}
        </Text>
      )}
      {sender.unconfirmed ? (
        <RetryPrompt sender={sender} />
      ) : (
        <View style={styles.line}>
          <BodyInput
            variant="body"
            label={t("yourReply")}
            placeholder={t("kind.reply")}
            numberOfLines={draft.body ? 3 : 1}
            value={draft.body}
            onChangeText={(body) => change({ body })}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
            style={[
              styles.input,
              {
                borderColor: focused ? palette.main : palette.edge,
              },
            ]}
          />
          <Button
            compact
            label={t("sendReply")}
            busy={sender.isSending}
            disabled={!online || postBodyRefusal(draft.body) !== null}
            onPress={publishWithConsent}
          />
        </View>
      )}
      {draft.body !== "" && <BodyCounter body={draft.body} />}
      {consentSheet}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { gap: space.xs, paddingBottom: space.md },
  line: { flexDirection: "row", alignItems: "flex-end", gap: space.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.target,
    maxHeight: 132,
    paddingHorizontal: space.md,
    paddingVertical: 9,
    borderWidth: 1,
    borderRadius: radius.card,
  },
});
