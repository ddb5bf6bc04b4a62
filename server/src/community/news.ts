import type { ServerMessage } from "@kotsubu/core/api/live";
import type { Context } from "../context";
import type { Db } from "../db/database";
import { runPrepared } from "../db/prepared";
import type { EventBus } from "../events/bus";
import type { PostRow } from "./tables";
import { OUT_OF_EARSHOT_SQL } from "./visibility";

type PostEvent = Extract<ServerMessage, { parentId: unknown }>["type"];

/** What a transaction has to tell the sockets. Nothing is sent unless it commits. */
export class News {
  private readonly deliveries: ((events: EventBus) => Promise<void>)[] = [];

  constructor(private readonly trx: Db) {}

  tell(userIds: string[], message: ServerMessage): void {
    this.deliveries.push((events) => events.tellMembers(userIds, message));
  }

  async tellModerators(): Promise<void> {
    const moderators = await this.trx
      .selectFrom("users")
      .select("id")
      .where("role", "=", "moderator")
      .execute();
    this.tell(
      moderators.map(({ id }) => id),
      { type: "moderation.changed" },
    );
  }

  /** Tells everyone who may see all of these members. Those who muted one hear of nothing new. */
  async broadcast(aboutIds: string[], message: ServerMessage): Promise<void> {
    const ties = message.type === "post.created" ? ["block", "mute"] : ["block"];
    const barred = await runPrepared<{ userId: string }>(this.trx, OUT_OF_EARSHOT_SQL, [aboutIds, ties]);
    const userIds = barred.map(({ userId }) => userId);
    this.deliveries.push((events) => events.publish("everyoneBut", { userIds, message }));
  }

  /** Of a post that was not public before or after, only its author hears. */
  async aboutPost(type: PostEvent, post: PostRow, isPublic: boolean): Promise<void> {
    const { id, parentId, kind, authorId, code } = post;
    const message = { type, id, parentId, kind, authorId, code };
    if (!isPublic) return this.tell([authorId], message);
    const opening = parentId
      ? await this.trx.selectFrom("posts").select("authorId").where("id", "=", parentId).execute()
      : [];
    await this.broadcast([authorId, ...opening.map((row) => row.authorId)], message);
  }

  async send(events: EventBus): Promise<void> {
    for (const deliver of this.deliveries) await deliver(events);
  }
}

export interface Work {
  trx: Db;
  news: News;
  now: number;
}

/** Runs a write to the community in one transaction, then sends its news. */
export async function changeCommunity<Result>(
  { db, events, clock }: Context,
  write: (work: Work) => Promise<Result>,
  now = clock.now(),
): Promise<Result> {
  const { result, news } = await db.transaction().execute(async (trx) => {
    const news = new News(trx);
    return { result: await write({ trx, news, now }), news };
  });
  await news.send(events);
  return result;
}
