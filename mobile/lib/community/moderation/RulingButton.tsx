import * as api from "@kotsubu/core/api/moderation";
import type { ReactNode } from "react";
import { refresh } from "@/lib/api/cache";
import { useApiMutation } from "@/lib/api/hooks";
import { Button } from "@/lib/components/Button";
import { showToast } from "@/lib/components/Toast";
import { useErrorText } from "@/lib/i18n/useErrorText";
import { useModerationStrings } from "./strings";

const RULINGS = {
  hide_post: [api.hidePost, "hide"],
  restore_post: [api.restorePost, "restore"],
  hide_profile: [api.hideProfile, "hide"],
  restore_profile: [api.restoreProfile, "restore"],
  reinstate: [api.reinstateMember, "reinstate"],
} as const;

interface RulingButtonProps {
  action: keyof typeof RULINGS;
  /** The post or member. */
  id: string;
  name: string;
  /** For restoring a post: the revision on screen. */
  revision?: number;
}

export function RulingButton({ action, id, name, revision }: RulingButtonProps): ReactNode {
  const t = useModerationStrings();
  const errorText = useErrorText();
  const [declared, label] = RULINGS[action];
  const ruling = useApiMutation(declared, {
    onSuccess: () => showToast(t(`did.${action}`, { name })),
    onError(error) {
      showToast(errorText(error));
      void refresh(api.listQueuedPosts, api.listModerationLog);
    },
  });
  return (
    <Button
      compact
      kind={label === "hide" ? "danger" : "outline"}
      label={t(label)}
      busy={ruling.isPending}
      onPress={() => ruling.mutate({ params: { id }, ...(revision !== undefined && { body: { revision } }) })}
    />
  );
}
