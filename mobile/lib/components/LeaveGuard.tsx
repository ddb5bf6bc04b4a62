import { useNavigation } from "expo-router";
import { type NavigationAction, usePreventRemove } from "expo-router/react-navigation";
import { type ReactNode, useRef, useState } from "react";
import { defineStrings } from "@/lib/i18n/defineStrings";
import { sessionToken } from "@/lib/session/token";
import { ConfirmDialog } from "./ConfirmDialog";

const useGuardStrings = defineStrings({
  en: {
    title: "Discard your changes?",
    text: "What you entered has not been saved.",
    discard: "Discard",
    stay: "Keep editing",
  },
  ja: {
    title: "入力した内容を破棄しますか",
    text: "まだ保存されていません。",
    discard: "破棄する",
    stay: "入力を続ける",
  },
});

/** While `active`, asks before the screen is left by any route. Turn it off before leaving after a save. */
export function LeaveGuard({ active }: { active: boolean }): ReactNode {
  const t = useGuardStrings();
  const navigation = useNavigation();
  const [attempt, setAttempt] = useState<NavigationAction>();
  const agreed = useRef<NavigationAction>(undefined);

  usePreventRemove(active, ({ data: { action } }) => {
    // A session that has ended leaves nothing to stay for.
    if (sessionToken.get() === null) navigation.dispatch(action);
    else setAttempt(action);
  });

  return (
    <ConfirmDialog
      open={attempt !== undefined}
      onClose={() => setAttempt(undefined)}
      onClosed={() => agreed.current && navigation.dispatch(agreed.current)}
      title={t("title")}
      message={t("text")}
      confirmLabel={t("discard")}
      cancelLabel={t("stay")}
      destructive
      onConfirm={() => {
        agreed.current = attempt;
        setAttempt(undefined);
      }}
    />
  );
}
