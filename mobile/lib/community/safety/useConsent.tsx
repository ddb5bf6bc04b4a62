import { acceptTerms, getStanding } from "@kotsubu/core/api/people";
import { type ReactNode, useState } from "react";
import { Keyboard } from "react-native";
import { useApi, useApiMutation } from "@/lib/api/hooks";
import { ConfirmDialog } from "@/lib/components/ConfirmDialog";
import { HouseRules } from "./Terms";
import { useTermsStrings } from "./termsStrings";

/** Puts the terms before a member's first public words. `consentSheet` goes anywhere on the screen. */
export function useConsent(publish: () => void): { publishWithConsent: () => void; consentSheet: ReactNode } {
  const t = useTermsStrings();
  const accepted = useApi(getStanding, {}).data?.termsAccepted;
  const [asking, setAsking] = useState(false);
  const consent = useApiMutation(acceptTerms, {
    refreshes: [getStanding],
    onSuccess: () => setAsking(false),
  });
  return {
    publishWithConsent() {
      if (accepted || consent.isSuccess) return publish();
      Keyboard.dismiss();
      setAsking(true);
    },
    consentSheet: (
      <ConfirmDialog
        open={asking}
        onClose={() => setAsking(false)}
        onClosed={() => (consent.isSuccess ? publish() : consent.reset())}
        title={t("consentTitle")}
        message={t("consentText")}
        confirmLabel={t("agree")}
        needsServer
        busy={consent.isPending}
        error={consent.error}
        onConfirm={() => consent.mutate({})}
      >
        <HouseRules />
      </ConfirmDialog>
    ),
  };
}
