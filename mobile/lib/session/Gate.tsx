import { getMembership } from "@kotsubu/core/api/auth";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useApi } from "@/lib/api/hooks";
import { ApplicationCard } from "@/lib/apply/ApplicationCard";
import { useCurrentApplication } from "@/lib/apply/useCurrentApplication";
import { Button } from "@/lib/components/Button";
import { EmptyState } from "@/lib/components/EmptyState";
import { Loaded } from "@/lib/components/Loaded";
import { Screen, type ScreenProps } from "@/lib/components/Screen";
import { AccountButtons } from "./AccountButtons";
import { useSessionStrings } from "./strings";
import { useSession } from "./useSession";

type Need = "member" | "holder" | "trader";

interface GateProps {
  need: Need;
  /** When the children are a whole screen: the frame to put around the invitation. */
  screen?: Pick<ScreenProps, "title" | "tab" | "back" | "headerRight">;
  children: ReactNode;
}

/** Shows its children to those who may use them, and to everyone else the way to get there. */
export function Gate({ need, screen, children }: GateProps): ReactNode {
  const session = useSession();
  const { user, holder, trader } = session;
  if ({ member: user !== undefined, holder, trader }[need]) return children;
  const invitation = <Invitation need={need} session={session} />;
  return screen ? <Screen {...screen}>{invitation}</Screen> : invitation;
}

// Reading the session for itself, it could learn of the member before the gate does, and invite them to sign up.
function Invitation({ need, session }: { need: Need; session: ReturnType<typeof useSession> }): ReactNode {
  const t = useSessionStrings();
  const { signedIn, user, link } = session;
  const member = useApi(getMembership, {});
  const application = useCurrentApplication();
  if (signedIn && !user) return <Loaded query={member}>{() => null}</Loaded>;
  if (need === "member") {
    return (
      <EmptyState icon="user" title={t("memberTitle")} text={t("memberText")}>
        <Button label={t("signUp")} onPress={() => router.push("/sign-up")} />
        <Button kind="outline" label={t("signIn")} onPress={() => router.push("/sign-in")} />
      </EmptyState>
    );
  }
  if (link?.status === "expired") {
    return (
      <EmptyState icon="link" title={t("relinkTitle")} text={t("relinkText")}>
        <Button label={t("relink")} onPress={() => router.push("/link")} />
      </EmptyState>
    );
  }
  if (application) return <ApplicationCard />;
  return (
    <EmptyState icon="sunrise" title={t("holderTitle")} text={t("holderText")}>
      <AccountButtons />
      {!signedIn && <Button kind="quiet" label={t("signIn")} onPress={() => router.push("/sign-in")} />}
    </EmptyState>
  );
}
