import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "@/lib/components/Button";
import { useStore } from "@/lib/storage/store";
import { useSessionStrings } from "./strings";
import { sessionToken } from "./token";

/** The two ways to get an account. A visitor creates a login on the way. */
export function AccountButtons(): ReactNode {
  const t = useSessionStrings();
  const signedIn = useStore(sessionToken) !== null;
  const go = (next: "open-account" | "link"): void =>
    router.push(signedIn ? `/${next}` : `/sign-up?next=${next}`);
  return (
    <>
      <Button label={t("openAccount")} onPress={() => go("open-account")} />
      <Button kind="outline" label={t("linkAccount")} onPress={() => go("link")} />
    </>
  );
}
