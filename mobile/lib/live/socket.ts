import {
  type ClientMessage,
  MAX_WATCHED_CODES,
  type ServerMessage,
  SIGNED_OUT_CLOSE_CODE,
} from "@kotsubu/core/api/live";
import { SERVER_URL } from "@/lib/api/address";
import { createStore } from "@/lib/storage/store";

const FIRST_RETRY_MS = 500;
const LAST_RETRY_MS = 30_000;

/** `reconnected` is the phone's own event: messages may have been missed. */
export type LiveEvent = ServerMessage | { type: "reconnected" };

export const liveConnected = createStore(false);

const listeners = new Set<(event: LiveEvent) => void>();
const watchLists = new Set<readonly string[]>();
let socket: WebSocket | undefined;
let everDropped = false;

export function listen(listener: (event: LiveEvent) => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

function emit(event: LiveEvent): void {
  listeners.forEach((listener) => listener(event));
}

function send(message: ClientMessage): void {
  socket?.send(JSON.stringify(message));
}

function sendWatchList(): void {
  if (!liveConnected.get()) return;
  // The newest screen's codes come first, in case there are too many.
  send({ type: "watch", codes: [...new Set([...watchLists].reverse().flat())].slice(0, MAX_WATCHED_CODES) });
}

export function watch(codes: readonly string[]): () => void {
  watchLists.add(codes);
  sendWatchList();
  return () => {
    watchLists.delete(codes);
    sendWatchList();
  };
}

/** Keeps a socket open, with backoff, until the returned function is called. */
export function stayConnected(token: string | null, onDrop: (tokenRefused: boolean) => void): () => void {
  let retryMs = FIRST_RETRY_MS;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function receive(message: ServerMessage): void {
    if (message.type === "ready") {
      retryMs = FIRST_RETRY_MS;
      liveConnected.set(true);
      if (watchLists.size > 0) sendWatchList();
      if (everDropped) emit({ type: "reconnected" });
    }
    emit(message);
  }

  function markDropped(): void {
    everDropped = true;
    liveConnected.set(false);
  }

  function connect(): void {
    socket = new WebSocket(`${SERVER_URL.replace(/^http/, "ws")}/ws`);
    // In a message, because addresses end up in logs.
    socket.onopen = () => send({ type: "hello", token });
    socket.onmessage = ({ data }) => receive(JSON.parse(data));
    socket.onclose = ({ code }) => {
      markDropped();
      // Jitter keeps every phone from coming back at once after a restart.
      timer = setTimeout(connect, retryMs * (0.5 + Math.random() / 2));
      retryMs = Math.min(retryMs * 2, LAST_RETRY_MS);
      onDrop(code === SIGNED_OUT_CLOSE_CODE);
    };
  }

  connect();
  return () => {
    clearTimeout(timer);
    markDropped();
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  };
}
