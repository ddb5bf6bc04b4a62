import type { AlertMessage } from "@kotsubu/core/api/market";
import { sql } from "kysely";
import type { Context } from "../context";

/** Delivers to phones whose app is closed. It needs the operator's own Apple and Google credentials. */
export interface PushSender {
  send(deviceTokens: string[], alert: AlertMessage): Promise<void>;
}

const DEVICES_PER_SEND = 500;

/** Without a sender, alerts reach only the socket and the inbox. */
export async function pushToDevices(context: Context, userIds: string[], alert: AlertMessage): Promise<void> {
  const sender = context.pushSender;
  if (!sender) return;
  const devices = await context.db
    .selectFrom("pushDevices")
    .select("token")
    .distinct()
    .where("userId", "=", sql<string>`any(${userIds}::uuid[])`)
    .execute();
  for (let start = 0; start < devices.length; start += DEVICES_PER_SEND) {
    const tokens = devices.slice(start, start + DEVICES_PER_SEND).map(({ token }) => token);
    await sender.send(tokens, alert).catch((error) => context.log.error(error, "A batch of pushes failed"));
  }
}
