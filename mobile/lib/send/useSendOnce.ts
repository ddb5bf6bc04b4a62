import type { Endpoint, Reply, Sent } from "@kotsubu/core/api/endpoint";
import { onlineManager } from "@tanstack/react-query";
import { useCallback, useEffect, useRef, useState } from "react";
import { useMMKVString } from "react-native-mmkv";
import { ApiError } from "@/lib/api/ApiError";
import { refresh } from "@/lib/api/cache";
import type { Parts } from "@/lib/api/call";
import { useApiMutation } from "@/lib/api/hooks";
import { newRequestId } from "@/lib/api/requestId";
import { createStore, useStore } from "@/lib/storage/store";
import { haptics } from "@/lib/theme/haptics";
import { useSlotPlace } from "./slots";

export type BodyOf<E extends Endpoint> =
  Sent<E> extends { body: infer Body } ? Omit<Body, "requestId"> : never;

interface Saved<Body> {
  requestId: string;
  body: Body;
}

export interface Sender<Body> {
  /** Sends the body. While an equal one is unconfirmed, this is a retry and keeps its request ID. */
  send: (body: Body) => void;
  isSending: boolean;
  /** Why the last try was turned down. A lost reply is no refusal: it sets `unconfirmed`. */
  error: ApiError | null;
  /** What was sent and never answered, without its password or code. It outlives a restart. */
  unconfirmed: Omit<Body, "password" | "oneTimeCode"> | null;
  retry: () => void;
  /** Stops asking about what is unconfirmed. */
  discard: () => void;
  clearError: () => void;
}

interface SendOptions<E extends Endpoint> {
  /** Names the one place on disk for this kind of request. */
  slot: string;
  params?: Record<string, string>;
  refreshes?: Endpoint[];
  onSent: (reply: Reply<E>) => void;
}

// Kept outside the screen, which can be closed and opened again while its request is on its way.
const flights = createStore<Record<string, "first" | "retry" | undefined>>({});

function savedIn<Body>(stored: string | undefined): Saved<Body> | null {
  return stored ? (JSON.parse(stored) as Saved<Body>) : null;
}

/** The body that waits in a slot, for pointing the member back to it from another screen. */
export function useUnconfirmed<Body>(slot: string): Body | null {
  const { disk, key } = useSlotPlace(slot);
  const [stored] = useMMKVString(key, disk);
  return useStore(flights)[slot] === "first" ? null : (savedIn<Body>(stored)?.body ?? null);
}

/** Only a broken rule proves that an earlier try did nothing: other refusals come before the ID is looked up. */
function provesNothingHappened({ status, code, isAboutCode }: ApiError): boolean {
  return status === 422 && code !== "wrong_password" && !isAboutCode;
}

/** Sends a write so that it happens once, however often it is tried. Nothing is ever sent by itself. */
export function useSendOnce<E extends Endpoint>(
  declared: E,
  { slot, params, refreshes, onSent }: SendOptions<E>,
): Sender<BodyOf<E>> {
  const { disk, key } = useSlotPlace(slot);
  const waiting = useUnconfirmed<BodyOf<E>>(slot);
  const { mutateAsync } = useApiMutation(declared, { refreshes });
  const isSending = useStore(flights)[slot] !== undefined;
  const [error, setError] = useState<ApiError | null>(null);
  // `onSent` usually navigates, which would be wrong once the member has moved on.
  const onScreen = useRef(false);
  useEffect(() => {
    onScreen.current = true;
    return () => void (onScreen.current = false);
  }, []);

  const clearError = useCallback(() => setError(null), []);

  function reload(): void {
    if (refreshes?.length !== 0) void refresh(...(refreshes ?? []));
  }

  async function send(body: BodyOf<E>): Promise<void> {
    if (flights.get()[slot]) return;
    if (!onlineManager.isOnline()) return setError(new ApiError("offline"));
    const kept = { ...(body as object), password: undefined, oneTimeCode: undefined };
    const earlier = savedIn(disk.getString(key));
    const isRetry = earlier !== null && JSON.stringify(earlier.body) === JSON.stringify(kept);
    const requestId = isRetry ? earlier.requestId : newRequestId();
    setError(null);
    flights.set({ ...flights.get(), [slot]: isRetry ? "retry" : "first" });
    disk.set(key, JSON.stringify({ requestId, body: kept }));
    try {
      const parts = { params, body: { ...(body as object), requestId } };
      const reply = await mutateAsync(parts as unknown as Parts<E>);
      disk.remove(key);
      haptics.success();
      if (onScreen.current) onSent(reply);
    } catch (thrown) {
      if (!(thrown instanceof ApiError)) throw thrown;
      haptics.error();
      // After a lost reply the write may have happened, and after a refusal the screen was likely out of date.
      reload();
      if (thrown.uncertain) return;
      if (!isRetry || provesNothingHappened(thrown)) disk.remove(key);
      setError(thrown);
    } finally {
      flights.set({ ...flights.get(), [slot]: undefined });
    }
  }

  return {
    send: (body) => void send(body),
    isSending,
    error,
    unconfirmed: waiting,
    retry: () => void (waiting && send(waiting)),
    discard: () => {
      disk.remove(key);
      setError(null);
      reload();
    },
    clearError,
  };
}
