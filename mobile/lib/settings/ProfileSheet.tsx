import { editProfile, type User } from "@kotsubu/core/api/auth";
import { bioRefusal, displayNameRefusal, MAX_BIO_CHARACTERS } from "@kotsubu/core/members/rules";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useApiMutation } from "@/lib/api/hooks";
import { ConfirmDialog } from "@/lib/components/ConfirmDialog";
import { FormField } from "@/lib/components/FormField";
import { showToast } from "@/lib/components/Toast";
import { useCommonStrings } from "@/lib/i18n/strings";
import { useSessionStrings } from "@/lib/session/strings";
import { useSettingsStrings } from "./strings";

/** The form lives outside the sheet, so a stray swipe loses nothing that was typed. */
export function ProfileSheet({
  user,
  open,
  onClose,
}: {
  user: User;
  open: boolean;
  onClose: () => void;
}): ReactNode {
  const t = useSettingsStrings();
  const tCommon = useCommonStrings();
  const tSession = useSessionStrings();
  const { control, handleSubmit } = useForm({
    values: { displayName: user.displayName, bio: user.bio ?? "" },
  });
  const request = useApiMutation(editProfile, {
    onSuccess: () => {
      onClose();
      showToast(t("profileSaved"));
    },
  });
  return (
    <ConfirmDialog
      open={open}
      onClose={onClose}
      onClosed={request.reset}
      title={t("editProfile")}
      confirmLabel={tCommon("save")}
      needsServer
      busy={request.isPending}
      error={request.error}
      onConfirm={() => void handleSubmit((body) => request.mutate({ body }))()}
    >
      <FormField
        control={control}
        name="displayName"
        label={tSession("displayName")}
        hint={tSession("displayNameHint")}
        rule={displayNameRefusal}
        autoComplete="nickname"
      />
      <FormField
        control={control}
        name="bio"
        label={t("bio")}
        hint={t("bioHint", { max: MAX_BIO_CHARACTERS })}
        rule={bioRefusal}
        multiline
      />
    </ConfirmDialog>
  );
}
