import { QueryClientProvider } from "@tanstack/react-query";
import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { queryClient } from "@/lib/api/cache";
import { ToastHost } from "@/lib/components/Toast";
import { durationMs } from "@/lib/theme";
import { Themed } from "@/lib/theme/Themed";

export default function RootLayout(): ReactNode {
  return (
    <GestureHandlerRootView>
      <QueryClientProvider client={queryClient}>
        <Themed>
          <Stack screenOptions={{ headerShown: false, animationDuration: durationMs.push }} />
          <ToastHost />
        </Themed>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
