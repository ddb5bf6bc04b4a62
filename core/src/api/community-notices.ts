import { z } from "zod";

/** `postId` is the post that opens the conversation. The name and excerpt are read afresh each time. */
const fromMember = { userId: z.uuid(), name: z.string() };
const aboutPost = { postId: z.uuid(), excerpt: z.string() };

/** What the inbox says about the community. */
export const CommunityNoticeSchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.enum(["replied", "answered", "best_answer"]), ...fromMember, ...aboutPost }),
  z.object({ kind: z.literal("followed"), ...fromMember }),
  z.object({ kind: z.enum(["post_held", "post_hidden", "post_restored"]), ...aboutPost }),
  z.object({ kind: z.enum(["profile_hidden", "profile_restored", "suspended", "reinstated"]) }),
]);
export type CommunityNotice = z.infer<typeof CommunityNoticeSchema>;
