import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { newRequestId } from "@/lib/api/requestId";
import { signedPercentText } from "@/lib/i18n/numbers";
import { openInstrument } from "@/lib/instrument/openInstrument";
import { useInstrumentName } from "@/lib/instrument/useInstrumentName";
import { useLiveEvent } from "@/lib/live/hooks";
import { sessionToken } from "@/lib/session/token";
import { deviceDisk } from "@/lib/storage/disk";
import { useStore } from "@/lib/storage/store";
import { pushGateway } from "./gateway";
import { useAlertStrings } from "./strings";
import { usePushPermission } from "./usePushPermission";

const TOKEN_KEY = "push-token";

/** Names this installation. To reach a closed app, an operator registers Apple's or Google's device token instead. */
function deviceToken(): string {
  const token = deviceDisk.getString(TOKEN_KEY) ?? newRequestId();
  deviceDisk.set(TOKEN_KEY, token);
  return token;
}

/** Mounted once. Keeps the server told of this device's permission, and shows the alerts that it sends. */
export function DeliverAlerts(): null {
  const t = useAlertStrings();
  const nameOf = useInstrumentName();
  const session = useStore(sessionToken);
  const { data: permission } = usePushPermission();

  // As a query, it runs for each session and permission, and again after a failure once the server is back.
  useQuery({
    queryKey: ["push registration", session, permission],
    queryFn: async () => {
      await pushGateway.register(deviceToken());
      return true;
    },
    enabled: session !== null && permission !== undefined,
    staleTime: "static",
    gcTime: 0,
    meta: { saved: false },
  });

  useLiveEvent("alert", (alert) => {
    const body = t(alert.pctMove < 0 ? "fell" : "rose", { percent: signedPercentText(alert.pctMove) });
    void pushGateway.emit({ code: alert.code, title: nameOf(alert), body });
  });
  useEffect(() => pushGateway.onOpen(({ code }) => openInstrument(code)), []);
  return null;
}
