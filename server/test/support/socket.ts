import { once } from "node:events";
import { vi } from "vitest";
import WebSocket from "ws";

/** An open socket that has sent nothing yet. `closed` gives the close code. */
export async function openSocket(url: string, options = {}) {
  const socket = new WebSocket(`${url.replace("http", "ws")}/ws`, options);
  const heard: { type: string }[] = [];
  socket.on("message", (text) => heard.push(JSON.parse(String(text))));
  const closed = new Promise((resolve) => socket.on("close", resolve));
  await once(socket, "open");
  socket.on("error", () => {});
  return {
    socket,
    heard,
    closed,
    send: (message: unknown) => socket.send(JSON.stringify(message)),
    /** Waits for a message of this type, and gives the first one. */
    hear: (type: string) =>
      vi.waitUntil(() => heard.find((message) => message.type === type), { timeout: 20_000, interval: 10 }),
  };
}

/** A socket that has said hello, as a member or, with no token, as a visitor. */
export async function connectSocket(url: string, token?: string, options = {}) {
  const live = await openSocket(url, options);
  live.send({ type: "hello", token });
  await live.hear("ready");
  return live;
}
