import type { Db } from "../db/database";
import type { EventBus } from "../events/bus";
import { News } from "./news";
import { ERASED, recountAnswersBy } from "./post-state";

/**
 * Removes a member's posts, likes, ties and inbox. Reports keep the text that they were about, for moderators.
 * Call the result once the transaction has committed.
 */
export async function eraseMember(trx: Db, userId: string): Promise<(events: EventBus) => Promise<void>> {
  const news = new News(trx);
  await news.broadcast([userId], { type: "member.removed", userId });
  await trx.updateTable("posts").set(ERASED).where("authorId", "=", userId).execute();
  await recountAnswersBy(trx, userId);
  await trx.deleteFrom("likes").where("userId", "=", userId).execute();
  await trx
    .deleteFrom("ties")
    .where((row) => row.or({ userId, otherId: userId }))
    .execute();
  await trx
    .deleteFrom("inbox")
    .where((row) => row.or({ userId, actorId: userId }))
    .execute();
  return (events) => news.send(events);
}
