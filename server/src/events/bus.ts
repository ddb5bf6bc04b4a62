import type { ServerMessage } from "@kotsubu/core/api/live";
import type { FastifyBaseLogger } from "fastify";
import type { Database } from "../db/database";

/** What servers tell each other. */
interface Topics {
  /** For the sockets of these members. */
  members: { userIds: string[]; message: ServerMessage };
  /** For every socket; a `price` goes only to those that watch its code. */
  everyone: ServerMessage;
  /** For every socket but these members'. */
  everyoneBut: { userIds: string[]; message: ServerMessage };
  /** One token was revoked or, without a hash, all of this member's. */
  signedOut: { userId: string; tokenHash?: string };
  /** This server or another was out of touch for a while, so events may have been missed. */
  reconnected: null;
  requestsCounted: { serverId: string; minute: number; caller: string; count: number };
  clock: { stoppedAt: number | null; offsetMs: number };
}

const REPORT_LOSS_AFTER_MS = 1_000;
const GATHER_CHANGES_MS = 200;

type Event = [topic: keyof Topics, payload: unknown];

/** Reaches every server, this one included. Publish after the commit, never inside a transaction. */
export class EventBus {
  private readonly handlers = new Map<keyof Topics, ((payload: never) => unknown)[]>();
  private waiting: Event[] = [];
  private lossReport: NodeJS.Timeout | undefined;
  private readonly changedMembers = new Set<string>();
  private gathering: NodeJS.Timeout | undefined;
  private sent: Promise<void> = Promise.resolve();

  private constructor(
    private readonly database: Database,
    private readonly log: FastifyBaseLogger,
  ) {}

  static async open(database: Database, log: FastifyBaseLogger): Promise<EventBus> {
    const bus = new EventBus(database, log);
    await database.listen({
      onMessage: (text) => (JSON.parse(text) as Event[]).forEach((event) => bus.deliver(event)),
      onGap() {
        log.warn("The database is back in touch");
        bus.deliver(["reconnected", null]);
      },
    });
    return bus;
  }

  on<Topic extends keyof Topics>(topic: Topic, handler: (payload: Topics[Topic]) => unknown): void {
    this.handlers.set(topic, [...(this.handlers.get(topic) ?? []), handler]);
  }

  /**
   * Events published while others are on their way go together in the next trip. Never fails: the change
   * is already committed, and every server is told afterwards that it has missed something.
   */
  async publish<Topic extends keyof Topics>(topic: Topic, ...payloads: Topics[Topic][]): Promise<void> {
    if (payloads.length === 0) return;
    if (this.waiting.length === 0) this.sent = this.sent.then(() => this.sendWaiting());
    for (const payload of payloads) this.waiting.push([topic, payload]);
    await this.sent;
  }

  async tellMembers(userIds: string[], message: ServerMessage): Promise<void> {
    if (userIds.length > 0) await this.publish("members", { userIds, message });
  }

  /** Has a member's open apps reload, shortly. However busy the server is, all such news shares one trip. */
  accountChangedSoon(userId: string): void {
    this.changedMembers.add(userId);
    this.gathering ??= setTimeout(() => void this.flush(), GATHER_CHANGES_MS);
  }

  /** Sends what has been gathered, and waits for all that is on its way. */
  async flush(): Promise<void> {
    const userIds = [...this.changedMembers];
    this.changedMembers.clear();
    clearTimeout(this.gathering);
    this.gathering = undefined;
    await this.tellMembers(userIds, { type: "account.changed" });
    await this.sent;
  }

  async close(): Promise<void> {
    await this.flush();
    clearTimeout(this.lossReport);
  }

  private async sendWaiting(): Promise<void> {
    const events = this.waiting;
    this.waiting = [];
    try {
      await this.database.notify(JSON.stringify(events));
    } catch (error) {
      this.log.error({ err: error }, "Events could not be sent");
      clearTimeout(this.lossReport);
      this.lossReport = setTimeout(() => void this.publish("reconnected", null), REPORT_LOSS_AFTER_MS);
    }
  }

  private deliver([topic, payload]: Event): void {
    for (const handler of this.handlers.get(topic) ?? []) {
      new Promise((resolve) => resolve(handler(payload as never))).catch((error: unknown) =>
        this.log.error({ err: error, topic }, "An event could not be handled"),
      );
    }
  }
}
