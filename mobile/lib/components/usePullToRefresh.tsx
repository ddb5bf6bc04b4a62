import { type ReactElement, useState } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";
import { usePalette } from "@/lib/theme";

/** The spinner shows for a pull alone, never for a reload in the background. */
export function usePullToRefresh(
  reload: (() => unknown) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const palette = usePalette();
  const [pulling, setPulling] = useState(false);
  if (!reload) return undefined;
  return (
    <RefreshControl
      refreshing={pulling}
      tintColor={palette.quiet}
      onRefresh={() => {
        setPulling(true);
        void Promise.resolve(reload()).finally(() => setPulling(false));
      }}
    />
  );
}
