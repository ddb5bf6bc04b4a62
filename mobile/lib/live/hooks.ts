import { useEffect, useEffectEvent } from "react";
import { listen, type LiveEvent, watch } from "./socket";

export function useLiveEvent<Type extends LiveEvent["type"]>(
  type: Type,
  handler: (event: LiveEvent & { type: Type }) => void,
): void {
  const handle = useEffectEvent(handler);
  useEffect(
    () =>
      listen((event) => {
        if (event.type === type) handle(event as LiveEvent & { type: Type });
      }),
    [type],
  );
}

/** Asks for `price` events on these codes while the component is mounted. */
export function useWatchedCodes(codes: readonly string[]): void {
  const joined = codes.join(",");
  useEffect(() => (joined === "" ? undefined : watch(joined.split(","))), [joined]);
}

/** For catching up on missed events. Queries on screen are reloaded already. */
export function useReconnected(handler: () => void): void {
  useLiveEvent("reconnected", handler);
}
