import { z } from "zod";
import { Done, IdParams, InstantSchema, pageOf } from "./common";
import { PersonSchema, PositionQuery, PostSchema } from "./community";
import { endpoint } from "./endpoint";

const ComplaintSchema = z.object({
  reason: z.string().describe("Free text. The app sends scam, abuse, private_info, spam or other"),
  note: z.string().optional(),
});
export type Complaint = z.infer<typeof ComplaintSchema>;

const ReportSchema = z.object({
  id: z.int(),
  reporterId: z.uuid().nullable().describe("Null when the server held the text"),
  reason: z.string(),
  note: z.string().nullable(),
  text: z.string().describe("As it was when reported"),
  createdAt: InstantSchema,
});
export type Report = z.infer<typeof ReportSchema>;

const underReview = { reports: z.array(ReportSchema), suspended: z.boolean() };

const QueuedPostSchema = PostSchema.extend({ ...underReview, parentBody: z.string().nullable() });
export type QueuedPost = z.infer<typeof QueuedPostSchema>;

const QueuedProfileSchema = PersonSchema.extend({
  ...underReview,
  bio: z.string().nullable(),
  status: z.enum(["visible", "hidden", "deleted"]),
});
export type QueuedProfile = z.infer<typeof QueuedProfileSchema>;

const ActionSchema = z.enum([
  "hide_post",
  "restore_post",
  "hide_profile",
  "restore_profile",
  "suspend",
  "reinstate",
  "grant_role",
  "revoke_role",
]);
export type ModerationAction = z.infer<typeof ActionSchema>;

const LogEntrySchema = z.object({
  id: z.int(),
  action: ActionSchema,
  moderatorName: z.string().nullable().describe("Null for the operator"),
  targetId: z.uuid().describe("The post or member"),
  memberName: z.string(),
  text: z.string().nullable(),
  hiddenPost: PostSchema.pick({ body: true, revision: true })
    .nullable()
    .describe("As it is now, if still hidden"),
  inForce: z.boolean().describe("What this hid or suspended is still so"),
  createdAt: InstantSchema,
});
export type LogEntry = z.infer<typeof LogEntrySchema>;

export const reportPost = endpoint({
  method: "POST",
  path: "/posts/:id/reports",
  access: "member",
  summary: "Report a post or reply",
  params: IdParams,
  body: ComplaintSchema,
  response: Done,
});

export const reportProfile = endpoint({
  ...reportPost,
  path: "/users/:id/reports",
  summary: "Report a profile",
});

const list = { method: "GET", access: "moderator", query: PositionQuery } as const;

export const listQueuedPosts = endpoint({
  ...list,
  path: "/moderation/queue",
  summary: "Reported and held posts and replies, longest waiting first",
  response: pageOf(QueuedPostSchema),
});

export const listQueuedProfiles = endpoint({
  ...list,
  path: "/moderation/profiles",
  summary: "Reported profiles, longest waiting first",
  response: pageOf(QueuedProfileSchema),
});

export const listModerationLog = endpoint({
  ...list,
  path: "/moderation/log",
  summary: "Every moderator action, newest first",
  response: pageOf(LogEntrySchema),
});

const act = { method: "POST", access: "moderator", params: IdParams, response: Done } as const;

export const hidePost = endpoint({
  ...act,
  path: "/moderation/posts/:id/hide",
  summary: "Hide a post and settle its reports",
});

export const restorePost = endpoint({
  ...act,
  path: "/moderation/posts/:id/restore",
  summary: "Show a post and settle its reports",
  body: z.object({ revision: z.int().optional().describe("Refuses if the post was edited since") }).nullish(),
});

export const hideProfile = endpoint({
  ...act,
  path: "/moderation/users/:id/hide",
  summary: "Hide a member's name and bio",
});

export const restoreProfile = endpoint({
  ...act,
  path: "/moderation/users/:id/restore",
  summary: "Show a member's name and bio",
});

export const suspendMember = endpoint({
  ...act,
  path: "/moderation/users/:id/suspend",
  summary: "Hide all that a member wrote and stop them writing; their investing is untouched",
});

export const reinstateMember = endpoint({
  ...act,
  path: "/moderation/users/:id/reinstate",
  summary: "End a suspension",
});

export const setRole = endpoint({
  method: "PUT",
  path: "/operator/roles",
  access: "operator",
  summary: "Grant or revoke the moderator role",
  body: z.object({
    member: z.string().max(256).describe("A login ID or a member's ID"),
    role: z.enum(["user", "moderator"]),
  }),
  response: z.object({ userId: z.uuid(), displayName: z.string() }),
});
