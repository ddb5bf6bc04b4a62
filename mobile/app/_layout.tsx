import { QueryClientProvider } from "@tanstack/react-query";
import { Stack } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { DeliverAlerts } from "@/lib/alerts/DeliverAlerts";
import { queryClient } from "@/lib/api/cache";
import { keepCacheSaved, restoreCache } from "@/lib/api/savedCache";
import { GestureRoot } from "@/lib/components/GestureRoot";
import { ToastHost } from "@/lib/components/Toast";
import { useDocumentLanguage } from "@/lib/i18n/useDocumentLanguage";
import { KeepPricesLive } from "@/lib/instrument/livePrices";
import { KeepPostsFresh } from "@/lib/community/live/KeepPostsFresh";
import { KeepFresh } from "@/lib/live/KeepFresh";
import { AppLock } from "@/lib/lock/AppLock";
import { durationMs } from "@/lib/theme";
import { Themed } from "@/lib/theme/Themed";

export { CrashScreen as ErrorBoundary } from "@/lib/faults/CrashScreen";

restoreCache();

export default function RootLayout(): ReactNode {
  useDocumentLanguage();
  useEffect(() => keepCacheSaved(), []);
  return (
    <GestureRoot>
      <QueryClientProvider client={queryClient}>
        <Themed>
          <Stack screenOptions={{ headerShown: false, animationDuration: durationMs.push }} />
          <ToastHost />
          <KeepFresh />
          <KeepPostsFresh />
          <KeepPricesLive />
          <DeliverAlerts />
          <AppLock />
        </Themed>
      </QueryClientProvider>
    </GestureRoot>
  );
}
