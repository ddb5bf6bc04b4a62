import { type ClientMessage, ClientMessageSchema, SIGNED_OUT_CLOSE_CODE } from "@kotsubu/core/api/live";
import type { WebSocket } from "@fastify/websocket";
import { memberWithToken, type Member } from "../auth/sessions";
import type { Context } from "../context";
import type { Hub } from "./hub";

export const MAX_MESSAGES_PER_BEAT = 300;
const MAX_UNSENT_BYTES = 1024 * 1024;
const BROKE_RULES_CLOSE_CODE = 1008;
export const TRY_LATER_CLOSE_CODE = 1013;
const READY = Buffer.from(JSON.stringify({ type: "ready" }));

function readMessage(text: string): ClientMessage | undefined {
  try {
    return ClientMessageSchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/** One phone's socket. It hears nothing until its `hello` is accepted. */
export class Connection {
  member: Member | undefined;
  watched = new Set<string>();
  private stage: "new" | "overdue" | "checking" | "ready" = "new";
  private answered = true;
  private messageCount = 0;

  constructor(
    readonly socket: WebSocket,
    private readonly hub: Hub,
    private readonly context: Context,
  ) {
    socket.on("pong", () => (this.answered = true));
    socket.on("ping", () => this.countMessage());
    socket.on("message", (bytes) => this.countMessage() && this.receive(readMessage(String(bytes))));
  }

  send(json: Buffer): void {
    if (this.stage !== "ready" || this.closeIfExpired()) return;
    if (this.socket.bufferedAmount > MAX_UNSENT_BYTES) this.socket.terminate();
    else this.socket.send(json, { binary: false });
  }

  /** Drops a socket that has been silent since the last beat, or has still not said hello. */
  beat(): void {
    if (!this.answered || this.stage === "overdue") return this.socket.terminate();
    if (this.closeIfExpired()) return;
    if (this.stage === "new") this.stage = "overdue";
    this.answered = false;
    this.messageCount = 0;
    this.socket.ping();
  }

  private closeIfExpired(): boolean {
    const expired = this.member !== undefined && this.member.expiresAt <= Date.now();
    if (expired) this.socket.close(SIGNED_OUT_CLOSE_CODE);
    return expired;
  }

  private countMessage(): boolean {
    if (++this.messageCount > MAX_MESSAGES_PER_BEAT) this.socket.terminate();
    return this.messageCount <= MAX_MESSAGES_PER_BEAT;
  }

  private receive(message: ClientMessage | undefined): void {
    if (message?.type === "watch") this.watched = new Set(message.codes);
    else if (message && (this.stage === "new" || this.stage === "overdue"))
      this.greet(message.token).catch(() => this.socket.close(TRY_LATER_CLOSE_CODE));
    else this.socket.close(BROKE_RULES_CLOSE_CODE, "Send one hello, and then only watch");
  }

  private async greet(token: string | null | undefined): Promise<void> {
    this.stage = "checking";
    if (token) {
      const { signOutCount } = this.hub;
      const member = await memberWithToken(this.context.db, token);
      if (this.socket.readyState !== this.socket.OPEN) return;
      if (!member) return this.socket.close(SIGNED_OUT_CLOSE_CODE);
      if (signOutCount !== this.hub.signOutCount) return this.greet(token);
      this.member = member;
      this.hub.addToMember(this, member.id);
    }
    this.stage = "ready";
    this.send(READY);
  }
}
