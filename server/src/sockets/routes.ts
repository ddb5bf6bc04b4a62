import websocket from "@fastify/websocket";
import type { FastifyInstance } from "fastify";
import { Connection, TRY_LATER_CLOSE_CODE } from "./connection";
import { Hub } from "./hub";

export const MAX_MESSAGE_BYTES = 16 * 1024;
const BEAT_MS = 25_000;
const CLOSE_WITHIN_MS = 2_000;

declare module "fastify" {
  interface FastifyInstance {
    hub: Hub;
  }
}

export async function socketRoutes(app: FastifyInstance): Promise<void> {
  const { events, settings } = app.context;
  const hub = new Hub(events);
  const heartbeat = setInterval(
    () => hub.connections.forEach((connection) => connection.beat()),
    BEAT_MS,
  ).unref();
  const options = { maxPayload: MAX_MESSAGE_BYTES, closeTimeout: CLOSE_WITHIN_MS };

  app.decorate("hub", hub);
  await app.register(websocket, {
    options,
    // The library has already told the phone what it did wrong.
    errorHandler: (_, socket) => socket.close(),
    async preClose() {
      clearInterval(heartbeat);
      hub.closeAll();
      app.websocketServer.close();
    },
  });
  app.get("/ws", { websocket: true, config: { access: "anyone" } }, (socket) => {
    if (hub.connections.size >= settings.MAX_SOCKETS) socket.close(TRY_LATER_CLOSE_CODE);
    else hub.add(new Connection(socket, hub, app.context));
  });
}
