import type { Subject } from "@kotsubu/core/api/community";
import { DAY_MS, HOUR_MS, MINUTE_MS, type Instant } from "@kotsubu/core/calendar/day";
import { NIL, v5 } from "uuid";
import { createMember } from "../auth/members";
import type { Context } from "../context";
import { setBestAnswer, setLiked } from "./reactions";
import { fileAgainstPost } from "./reports";
import {
  SAMPLE_CONVERSATIONS,
  SAMPLE_PEOPLE,
  type SampleConversation,
  type SamplePerson,
} from "./sample-script";
import { makeTie } from "./ties";
import { writePost, type Author } from "./writing";

const REPLY_GAP_MS = 40 * MINUTE_MS;

interface SampleCast {
  /** The demo member who has a plan. They post it, answer a question and follow a few others. */
  saver: Author & { planId: string };
  /** Both need three months of prices. */
  fundCode: string;
  shareCode: string;
}

async function findOrCreate(
  { db }: Context,
  person: (typeof SAMPLE_PEOPLE)[SamplePerson],
  now: Instant,
): Promise<Author> {
  const profile = { ...person, sample: true };
  const found = await db
    .selectFrom("users")
    .select("id")
    .where((row) => row.and(profile))
    .executeTakeFirst();
  const { id } = found ?? (await createMember(db, { ...profile, createdAt: now - 90 * DAY_MS }));
  return { id, accountId: null };
}

/** Fills the demo through the ordinary rules, with a held and a reported post to moderate. It can be run again. */
export async function addSampleConversations(context: Context, cast: SampleCast): Promise<void> {
  const now = context.clock.now();
  const people = { saver: cast.saver as Author } as Record<SamplePerson | "saver", Author>;
  for (const key of Object.keys(SAMPLE_PEOPLE) as SamplePerson[]) {
    people[key] = await findOrCreate(context, SAMPLE_PEOPLE[key], now);
  }
  const subjects: Record<NonNullable<SampleConversation["about"]>, Subject> = {
    fund: { code: cast.fundCode },
    share: { code: cast.shareCode },
    "fund's move": { code: cast.fundCode, move: "3M" },
    "share's move": { code: cast.shareCode, move: "1M" },
    "saver's plan": { planId: cast.saver.planId },
  };

  for (const { by, hoursAgo, kind, body, about, ...responses } of SAMPLE_CONVERSATIONS) {
    const at = now - hoursAgo * HOUR_MS;
    const opening = { requestId: v5(body, NIL), kind, body, ...(about && subjects[about]) };
    const id = await writePost(context, people[by], opening, at);
    for (const [index, reply] of (responses.replies ?? []).entries()) {
      const writing = {
        requestId: v5(reply.body, NIL),
        kind: "reply",
        body: reply.body,
        parentId: id,
      } as const;
      const replyId = await writePost(context, people[reply.by], writing, at + (index + 1) * REPLY_GAP_MS);
      if (reply.best) await setBestAnswer(context, people[by].id, id, replyId);
    }
    for (const fan of responses.likedBy ?? []) await setLiked(context, people[fan].id, id, true);
    for (const reporter of responses.reportedBy ?? []) {
      await fileAgainstPost(context, people[reporter].id, id, { reason: "abuse" });
    }
  }

  const follows = [
    ["saver", "mugi"],
    ["saver", "sam"],
    ["haru", "saver"],
    ["haru", "mugi"],
    ["nao", "mugi"],
    ["robin", "sam"],
  ] as const;
  for (const [follower, followed] of follows) {
    await makeTie(context, { userId: people[follower].id, kind: "follow", otherId: people[followed].id });
  }
}
