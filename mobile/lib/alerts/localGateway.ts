import { type PushPermission, registerPush } from "@kotsubu/core/api/favourites";
import { call } from "@/lib/api/call";
import type { PushGateway, PushHandler } from "./PushGateway";

/** Keeps its token in memory and hands alerts straight to its listeners. It needs no system, so asking is granting. */
export function createLocalGateway(
  permission: PushPermission = "granted",
): PushGateway & { token: () => string | undefined } {
  const handlers = new Set<PushHandler>();
  let registered: string | undefined;

  async function grant(): Promise<void> {
    permission = "granted";
  }

  return {
    token: () => registered,
    async register(token) {
      await call(registerPush, { body: { token, permission } });
      registered = token;
    },
    onReceive(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    onOpen: () => () => undefined,
    permissionState: async () => permission,
    requestPermission: grant,
    openSettings: grant,
    async emit(push) {
      if (permission === "granted") handlers.forEach((handler) => handler(push));
    },
  };
}
