import { getConsent } from "@kotsubu/core/api/link";
import { type ReactNode, useEffect } from "react";
import { SERVER_URL } from "@/lib/api/address";
import { refresh } from "@/lib/api/cache";
import { useApi } from "@/lib/api/hooks";
import { Screen } from "@/lib/components/Screen";
import { ConsentFrame } from "./ConsentFrame";
import { useLinkStrings } from "./strings";

const POLL_MS = 3000;

interface ConsentStepProps {
  consentId: string;
  consentUrl: string;
  onCancel: () => void;
  onFailed: () => void;
}

/** Shows the firm's page. The outcome is asked of our server, and never taken from the page. */
export function ConsentStep({ consentId, consentUrl, onCancel, onFailed }: ConsentStepProps): ReactNode {
  const t = useLinkStrings();
  const { data, isError, refetch } = useApi(
    getConsent,
    { params: { id: consentId } },
    { saved: false, refetchInterval: POLL_MS },
  );
  const failed = isError || data?.status === "failed";
  const linked = data?.status === "linked";

  useEffect(() => {
    if (failed) onFailed();
  }, [failed, onFailed]);
  useEffect(() => {
    if (linked) void refresh();
  }, [linked]);

  return (
    <Screen title={t("consent")} back="close" onBack={onCancel} scroll={false}>
      <ConsentFrame
        // Behind a proxy the server may not know the address by which the app reaches it.
        url={SERVER_URL + consentUrl.replace(/^https?:\/\/[^/]+/, "")}
        title={t("consent")}
        onLoad={() => void refetch()}
        onError={onFailed}
      />
    </Screen>
  );
}
