import { randomUUID } from "node:crypto";
import type { Subject } from "@kotsubu/core/api/community";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@kotsubu/core/calendar/day";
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

/** Fills the demo's community through the ordinary rules, with one held and one reported post to moderate. */
export async function addSampleConversations(context: Context, cast: SampleCast): Promise<void> {
  const now = context.clock.now();
  const people = { saver: cast.saver as Author } as Record<SamplePerson | "saver", Author>;
  for (const [key, person] of Object.entries(SAMPLE_PEOPLE)) {
    const { id } = await createMember(context.db, { ...person, sample: true, createdAt: now - 90 * DAY_MS });
    people[key as SamplePerson] = { id, accountId: null };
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
    const opening = { requestId: randomUUID(), kind, body, ...(about && subjects[about]) };
    const id = await writePost(context, people[by], opening, at);
    for (const [index, reply] of (responses.replies ?? []).entries()) {
      const writing = { requestId: randomUUID(), kind: "reply", body: reply.body, parentId: id } as const;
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
