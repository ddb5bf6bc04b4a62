import { SIGNED_OUT_CLOSE_CODE, type ServerMessage } from "@kotsubu/core/api/live";
import type { EventBus } from "../events/bus";
import type { Connection } from "./connection";

/** The standard code for "come back": the phone reconnects, is checked again, and reloads what it shows. */
const RESTART_CLOSE_CODE = 1012;

/** This server's sockets, and which of them each event is for. */
export class Hub {
  readonly connections = new Set<Connection>();
  /** Lets a socket that is being checked tell whether a sign-out passed it by. */
  signOutCount = 0;
  private readonly byMember = new Map<string, Set<Connection>>();

  constructor(events: EventBus) {
    events.on("members", ({ userIds, message }) =>
      deliver(
        userIds.flatMap((id) => this.socketsOf(id)),
        message,
      ),
    );
    events.on("everyone", (message) => this.broadcast(message));
    events.on("everyoneBut", ({ userIds, message }) => this.broadcast(message, new Set(userIds)));
    events.on("signedOut", ({ userId, tokenHash }) => {
      this.signOutCount++;
      for (const { member, socket } of this.socketsOf(userId)) {
        if (!tokenHash || tokenHash === member!.tokenHash) socket.close(SIGNED_OUT_CLOSE_CODE);
      }
    });
    events.on("reconnected", () => this.closeAll());
  }

  add(connection: Connection): void {
    this.connections.add(connection);
    connection.socket.on("close", () => this.connections.delete(connection));
  }

  addToMember(connection: Connection, userId: string): void {
    const sockets = this.byMember.get(userId) ?? new Set();
    this.byMember.set(userId, sockets.add(connection));
    connection.socket.on("close", () => {
      sockets.delete(connection);
      if (sockets.size === 0) this.byMember.delete(userId);
    });
  }

  closeAll(): void {
    for (const { socket } of this.connections) socket.close(RESTART_CLOSE_CODE);
  }

  private socketsOf(userId: string): Connection[] {
    return [...(this.byMember.get(userId) ?? [])];
  }

  private broadcast(message: ServerMessage, skipped?: Set<string>): void {
    const wanted = ({ watched, member }: Connection): boolean =>
      (message.type !== "price" || watched.has(message.code)) && !(member && skipped?.has(member.id));
    deliver([...this.connections].filter(wanted), message);
  }
}

function deliver(connections: Connection[], message: ServerMessage): void {
  if (connections.length === 0) return;
  const json = Buffer.from(JSON.stringify(message));
  for (const connection of connections) connection.send(json);
}
