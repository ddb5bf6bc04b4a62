import { Redirect, useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { useSession } from "@/lib/session/useSession";
import { WelcomeScreen } from "@/lib/welcome/WelcomeScreen";

export default function WelcomeRoute(): ReactNode {
  const { signedIn } = useSession();
  return useIsFocused() && signedIn ? <Redirect href="/" /> : <WelcomeScreen />;
}
