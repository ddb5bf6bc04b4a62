import type { Person } from "@kotsubu/core/api/community";
import { block, mute, unmute } from "@kotsubu/core/api/people";
import { type ReactNode, useState } from "react";
import { useApiMutation } from "@/lib/api/hooks";
import { ConfirmDialog } from "@/lib/components/ConfirmDialog";
import { showToast } from "@/lib/components/Toast";
import { useErrorText } from "@/lib/i18n/useErrorText";
import { usePersonName } from "../people/Person";
import { MenuSheet } from "./MenuSheet";
import { ReportSheet } from "./ReportSheet";
import { useSafetyStrings } from "./strings";

interface SafetyMenuProps {
  open: boolean;
  onClose: () => void;
  /** They have been blocked. */
  onRemoved: () => void;
  person: Person & { muted?: boolean };
  /** The post to report. Without one, the profile is reported. */
  postId?: string;
}

/** Report, mute and block, for another member's post or profile. */
export function SafetyMenu({ person, postId, onRemoved, ...sheet }: SafetyMenuProps): ReactNode {
  const t = useSafetyStrings();
  const errorText = useErrorText();
  const name = usePersonName()(person);
  const params = { userId: person.id };
  const [step, setStep] = useState<"report" | "block">();
  const close = (): void => setStep(undefined);
  const muting = useApiMutation(person.muted ? unmute : mute, {
    onError: (error) => showToast(errorText(error)),
  });
  const blocking = useApiMutation(block, {
    onSuccess: () => {
      close();
      showToast(t("blocked", { name }));
    },
  });
  const toggleMute = (): void =>
    muting.mutate(
      { params },
      { onSuccess: () => showToast(t(person.muted ? "unmuted" : "muted", { name })) },
    );

  return (
    <>
      <MenuSheet
        {...sheet}
        title={name}
        items={[
          { icon: "flag", title: t("report"), subtitle: t("reportHint"), act: () => setStep("report") },
          person.muted
            ? { icon: "volume-2", title: t("unmute"), act: toggleMute }
            : { icon: "volume-x", title: t("mute"), subtitle: t("muteHint"), act: toggleMute },
          {
            icon: "slash",
            title: t("block"),
            subtitle: t("blockHint"),
            tone: "danger",
            act: () => setStep("block"),
          },
        ]}
      />
      <ReportSheet
        open={step === "report"}
        onClose={close}
        target={postId ? "post" : "profile"}
        id={postId ?? person.id}
      />
      <ConfirmDialog
        open={step === "block"}
        onClose={close}
        onClosed={() => (blocking.isSuccess ? onRemoved() : blocking.reset())}
        title={t("blockTitle", { name })}
        message={t("blockText")}
        confirmLabel={t("block")}
        destructive
        needsServer
        busy={blocking.isPending}
        error={blocking.error}
        onConfirm={() => blocking.mutate({ params })}
      />
    </>
  );
}
