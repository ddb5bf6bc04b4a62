import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { newRequestId } from "@/lib/api/requestId";
import { signedPercentText } from "@/lib/i18n/numbers";
import { openInstrument } from "@/lib/instrument/openInstrument";
import { useInstrumentName } from "@/lib/instrument/useInstrumentName";
import { useLiveEvent } from "@/lib/live/hooks";
import { useSession } from "@/lib/session/useSession";
import { deviceDisk } from "@/lib/storage/disk";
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
  const userId = useSession().user?.id;
  const { data: permission } = usePushPermission();

  // As a query, it runs for each member and permission, and again after a failure once the server is back.
  useQuery({
    queryKey: ["push registration", userId, permission],
    queryFn: async () => {
      await pushGateway.register(deviceToken());
      return true;
    },
    enabled: userId !== undefined && permission !== undefined,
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
