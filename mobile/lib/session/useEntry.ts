import { getMembership, type SignedIn } from "@kotsubu/core/api/auth";
import { router, useLocalSearchParams } from "expo-router";
import { useEffect } from "react";
import { queryClient, queryKeyOf } from "@/lib/api/cache";
import { call } from "@/lib/api/call";
import { goBack } from "@/lib/components/goBack";
import { beginSession, sessionToken } from "./token";
import { writeSecret } from "./vault";

interface Entry {
  /** Where the visitor was heading when asked for a login. */
  next: "open-account" | "link" | undefined;
  enter: (reply: SignedIn) => Promise<void>;
  switchTo: (path: "/sign-in" | "/sign-up" | "/reset-password") => void;
}

/** What sign-in, sign-up and a reset share: starting the session, then going on or back. */
export function useEntry(): Entry {
  const asked = useLocalSearchParams().next;
  const next = asked === "open-account" || asked === "link" ? asked : undefined;

  // A browser's history or a bookmark can bring a member back to these forms.
  useEffect(() => {
    if (sessionToken.get() !== null) router.replace("/");
  }, []);

  return {
    next,
    switchTo: (pathname) => router.replace({ pathname, params: next && { next } }),
    enter: async ({ token, deviceKey }) => {
      writeSecret("deviceKey", deviceKey);
      beginSession(token);
      const member = await queryClient
        .fetchQuery({ queryKey: queryKeyOf(getMembership, {}), queryFn: () => call(getMembership) })
        .catch(() => undefined);
      if (next && member?.link?.status !== "active") router.replace(`/${next}`);
      else goBack();
    },
  };
}
