import type { ServerMessage } from "@kotsubu/core/api/live";
import { sql } from "kysely";
import type { Database } from "../db/database";

/** What servers tell each other. A feature adds its own topics by augmenting this interface. */
export interface Topics {
  /** For the sockets of these members. */
  members: { userIds: string[]; message: ServerMessage };
  /** For every socket; a `price` goes only to those that watch its code. */
  everyone: ServerMessage;
  /** For every socket but these members'. */
  everyoneBut: { userIds: string[]; message: ServerMessage };
  /** One token was revoked or, without a hash, all of this member's. */
  signedOut: { userId: string; tokenHash?: string };
  clock: { stoppedAt: number | null; offsetMs: number };
}

const CHANNEL = "kotsubu";
// A notification holds under 8,000 bytes.
const MEMBERS_PER_NOTIFICATION = 150;

/** Reaches every server, this one included. Publish after the commit, never inside a transaction. */
export class EventBus {
  private readonly handlers = new Map<keyof Topics, ((payload: never) => void)[]>();

  private constructor(private readonly database: Database) {}

  static async open(database: Database): Promise<EventBus> {
    const bus = new EventBus(database);
    await database.listen(CHANNEL, (text) => {
      const [topic, payload] = JSON.parse(text) as [keyof Topics, never];
      for (const handler of bus.handlers.get(topic) ?? []) handler(payload);
    });
    return bus;
  }

  on<Topic extends keyof Topics>(topic: Topic, handler: (payload: Topics[Topic]) => void): void {
    this.handlers.set(topic, [...(this.handlers.get(topic) ?? []), handler]);
  }

  async publish<Topic extends keyof Topics>(topic: Topic, ...payloads: Topics[Topic][]): Promise<void> {
    if (payloads.length === 0) return;
    const texts = payloads.map((payload) => JSON.stringify([topic, payload]));
    await sql`select pg_notify(${CHANNEL}, text) from unnest(${texts}::text[]) as text`.execute(
      this.database.db,
    );
  }

  async tellMembers(userIds: string[], message: ServerMessage): Promise<void> {
    const payloads: Topics["members"][] = [];
    for (let start = 0; start < userIds.length; start += MEMBERS_PER_NOTIFICATION) {
      payloads.push({ userIds: userIds.slice(start, start + MEMBERS_PER_NOTIFICATION), message });
    }
    await this.publish("members", ...payloads);
  }
}
