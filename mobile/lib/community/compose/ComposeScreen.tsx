import { createPost, type NewPost, type Subject } from "@kotsubu/core/api/community";
import { postBodyRefusal, type PostKind } from "@kotsubu/core/community/rules";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { Banner } from "@/lib/components/Banner";
import { Button } from "@/lib/components/Button";
import { ConfirmDialog } from "@/lib/components/ConfirmDialog";
import { goBack } from "@/lib/components/goBack";
import { IconButton } from "@/lib/components/IconButton";
import { Screen } from "@/lib/components/Screen";
import { SwitchRow } from "@/lib/components/SwitchRow";
import { Text } from "@/lib/components/Text";
import { showToast } from "@/lib/components/Toast";
import { useErrorText } from "@/lib/i18n/useErrorText";
import { RetryPrompt } from "@/lib/send/RetryPrompt";
import { useSendOnce } from "@/lib/send/useSendOnce";
import { StandingNotice } from "../safety/StandingNotice";
import { useConsent } from "../safety/useConsent";
import { PostFields } from "./PostFields";
import { useComposeStrings } from "./strings";
import { SubjectEditor } from "./SubjectEditor";
import { useDraft } from "./useDraft";

type Start = Pick<Subject, "code" | "tradeId" | "planId"> & { kind?: PostKind };

export function ComposeScreen({ kind = "opinion", ...subject }: Start): ReactNode {
  const t = useComposeStrings();
  const errorText = useErrorText();
  const recordId = subject.tradeId ?? subject.planId;
  // Each subject has its own draft, so a memo on an order never overwrites a half-written question.
  const slot = `post.${recordId ?? subject.code ?? ""}`;
  const { draft, change, discard } = useDraft<Omit<NewPost, "requestId">>(slot, {
    ...subject,
    kind,
    body: "",
    private: Boolean(recordId),
  });
  const isPrivate = draft.kind === "memo" && draft.private === true;
  const [discarding, setDiscarding] = useState(false);

  const sender = useSendOnce(createPost, {
    slot,
    onSent(post) {
      // Words that were changed while a retry waited have not been sent.
      if (sender.unconfirmed && sender.unconfirmed.body !== draft.body) return showToast(t("posted"));
      discard();
      showToast(t(post.status === "held" ? "held" : post.private ? "memoSaved" : "posted"));
      // No feed will show these, so the author sees here what became of them.
      if (post.status === "held" || post.private || !router.canGoBack()) router.replace(`/post/${post.id}`);
      else router.back();
    },
  });
  const send = (): void => sender.send({ ...draft, private: isPrivate });
  const { publishWithConsent, consentSheet } = useConsent(send);

  function leave(): void {
    if (draft.body !== "") showToast(t("draftKept"));
    goBack();
  }

  const footer = sender.unconfirmed ? (
    <RetryPrompt sender={sender} />
  ) : (
    <>
      {sender.error && <Banner kind="warning" text={errorText(sender.error)} />}
      {!isPrivate && (
        <Text variant="micro" weight="500" tone="quiet" align="center" maxScale={1.3}>
          {t("public")}
        </Text>
      )}
      <Button
        label={t(isPrivate ? "saveMemo" : "post")}
        needsServer
        busy={sender.isSending}
        disabled={postBodyRefusal(draft.body) !== null}
        onPress={isPrivate ? send : publishWithConsent}
      />
    </>
  );

  return (
    <Screen
      title={t("title")}
      back="close"
      onBack={leave}
      headerRight={
        draft.body !== "" && (
          <IconButton
            icon="trash-2"
            iconSize={20}
            tone="quiet"
            label={t("discardDraft")}
            onPress={() => setDiscarding(true)}
          />
        )
      }
      footer={footer}
    >
      <StandingNotice />
      <PostFields
        {...draft}
        onKind={(chosen) => change({ kind: chosen })}
        onBody={(body) => change({ body })}
      />
      <SubjectEditor subject={draft} onChange={change} />
      {draft.kind === "memo" && (
        <SwitchRow
          last
          title={t("private")}
          subtitle={t("privateHint")}
          value={isPrivate}
          onChange={(value) => change({ private: value })}
        />
      )}
      {consentSheet}
      <ConfirmDialog
        open={discarding}
        onClose={() => setDiscarding(false)}
        title={t("discardTitle")}
        confirmLabel={t("discardDraft")}
        destructive
        onConfirm={() => {
          discard();
          setDiscarding(false);
        }}
      />
    </Screen>
  );
}
