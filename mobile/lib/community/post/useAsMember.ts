import { router } from "expo-router";
import { showToast } from "@/lib/components/Toast";
import { sessionToken } from "@/lib/session/token";
import { usePostStrings } from "./strings";

/** Runs an action for a member, and sends a visitor to sign in. */
export function useAsMember(): (action: () => void) => void {
  const t = usePostStrings();
  return (action) => {
    if (sessionToken.get() !== null) return action();
    showToast(t("signInFirst"));
    router.push("/sign-in");
  };
}
