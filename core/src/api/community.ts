import { z } from "zod";
import { MOVE_RANGES, POST_KINDS } from "../community/rules";
import { MAX_SEARCH_LENGTH } from "../community/search";
import { CodeSchema, DaySchema, Done, IdParams, InstantSchema, pageOf, PageQuery } from "./common";
import { endpoint } from "./endpoint";
import { AssetClassSchema, SideSchema } from "./money";
import { FrequencySchema } from "./plans";

export const PersonSchema = z.object({
  id: z.uuid(),
  displayName: z.string().nullable().describe("Null while the profile is hidden"),
  sample: z.boolean().describe("One of the demo's invented members"),
});
export type Person = z.infer<typeof PersonSchema>;

const priceLine = {
  day: DaySchema.describe("Where the line starts"),
  series: z.array(z.number()).describe("Prices from that day, oldest first, adjusted for splits"),
  changePct: z.number().nullable().describe("From the line's first price to its last"),
};

/** The server fills every figure from its own records. Amounts are null unless the author shows them. */
export const AttachmentSchema = z.discriminatedUnion("type", [
  z.object({
    type: z.literal("trade"),
    ...priceLine,
    side: SideSchema,
    state: z.enum(["open", "executed", "cancelled", "rejected"]),
    fillPrice: z.number().nullable(),
    amounts: z.object({ units: z.int().nullable(), yen: z.int() }).nullable(),
  }),
  z.object({
    type: z.literal("plan"),
    ...priceLine,
    frequency: FrequencySchema,
    runCount: z.int().describe("Like the amounts, as it was when posted"),
    amounts: z.object({ amountYen: z.int(), totalInvestedYen: z.int() }).nullable(),
  }),
  z.object({ type: z.literal("move"), ...priceLine, lastDay: DaySchema }),
]);
export type Attachment = z.infer<typeof AttachmentSchema>;

const TagSchema = z.object({
  code: CodeSchema,
  name: z.string(),
  nameEn: z.string().nullable(),
  class: AssetClassSchema,
  changePct: z.number().nullable().describe("The day's change"),
});
export type InstrumentTag = z.infer<typeof TagSchema>;

export const PostSchema = z.object({
  id: z.uuid(),
  position: z.int().describe("Higher is newer, even where two posts share a time"),
  authorId: z.uuid(),
  author: PersonSchema,
  parentId: z.uuid().nullable().describe("The post that a reply belongs to"),
  kind: z.enum([...POST_KINDS, "reply"]),
  body: z.string(),
  code: CodeSchema.nullable(),
  instrument: TagSchema.nullable(),
  tradeId: z.uuid().nullable(),
  attachment: AttachmentSchema.nullable(),
  status: z
    .enum(["visible", "held", "hidden", "deleted"])
    .describe("Only the author and moderators get a post that is not visible"),
  private: z.boolean(),
  revision: z.int().describe("How many times it was edited"),
  replyCount: z.int(),
  likeCount: z.int(),
  liked: z.boolean(),
  bestAnswerId: z.uuid().nullable(),
  reportCount: z.int().describe("Members whose reports are not yet settled"),
  createdAt: InstantSchema,
});
export type Post = z.infer<typeof PostSchema>;

/** Socket messages name a post and never carry its text, so that only the routes decide who may read it. */
export type CommunityMessage =
  | ({
      type: "post.created" | "post.edited" | "post.hidden" | "post.restored" | "post.deleted";
    } & Pick<Post, "id" | "parentId" | "kind" | "authorId" | "code">)
  | { type: "member.changed" | "member.removed" | "followers.changed"; userId: string }
  | { type: "moderation.changed" };

/** A place in a list that is ordered by a sequence number. */
export const PositionQuery = PageQuery.extend({
  cursor: z
    .string()
    .regex(/^\d{1,15}$/, "Use a nextCursor from this list")
    .optional(),
});
export type PositionPage = z.infer<typeof PositionQuery>;

const FeedQuery = PositionQuery.extend({
  feed: z.enum(["latest", "following", "questions", "unanswered"]).default("latest"),
  code: CodeSchema.optional().describe("Only posts about this share or fund"),
  q: z.string().max(MAX_SEARCH_LENGTH).optional().describe("Only posts that hold all of these words"),
});
export type FeedRequest = z.infer<typeof FeedQuery>;
export type Feed = FeedRequest["feed"];

const SubjectSchema = z.object({
  code: CodeSchema.nullish(),
  tradeId: z.uuid().nullish().describe("One of the author's own orders"),
  planId: z.uuid().nullish().describe("One of the author's own plans"),
  move: z.enum(MOVE_RANGES).nullish().describe("Attaches the price move of `code` over this period"),
  showAmounts: z.boolean().optional(),
});
export type Subject = z.infer<typeof SubjectSchema>;

const NewPostSchema = SubjectSchema.extend({
  requestId: z.uuid(),
  kind: z.enum(POST_KINDS),
  body: z.string(),
  private: z.boolean().optional().describe("For a memo"),
});
export type NewPost = z.infer<typeof NewPostSchema>;

const PostEditSchema = NewPostSchema.pick({
  kind: true,
  body: true,
  code: true,
  showAmounts: true,
}).partial();
export type PostEdit = z.infer<typeof PostEditSchema>;

export const listPosts = endpoint({
  method: "GET",
  path: "/posts",
  access: "anyone",
  summary: "A feed, newest first",
  query: FeedQuery,
  response: pageOf(PostSchema),
});

export const createPost = endpoint({
  method: "POST",
  path: "/posts",
  access: "member",
  summary: "Post an opinion, a question or a memo",
  body: NewPostSchema,
  response: PostSchema,
});

export const previewSubject = endpoint({
  method: "GET",
  path: "/posts/preview",
  access: "member",
  summary: "The tag and card that a post would carry",
  query: SubjectSchema.extend({ showAmounts: z.stringbool().optional() }),
  response: PostSchema.pick({ instrument: true, attachment: true }),
});

const onePost = { path: "/posts/:id", access: "member", params: IdParams, response: PostSchema } as const;

export const getPost = endpoint({
  ...onePost,
  method: "GET",
  access: "anyone",
  summary: "One post or reply",
});

export const editPost = endpoint({
  ...onePost,
  method: "PATCH",
  summary: "Edit one's own post or reply",
  body: PostEditSchema,
});

export const deletePost = endpoint({
  ...onePost,
  method: "DELETE",
  summary: "Delete one's own post or reply",
  response: Done,
});

export const listReplies = endpoint({
  method: "GET",
  path: "/posts/:id/replies",
  access: "anyone",
  summary: "A post's replies, oldest first",
  params: IdParams,
  query: PositionQuery,
  response: pageOf(PostSchema),
});

export const createReply = endpoint({
  ...onePost,
  method: "POST",
  path: "/posts/:id/replies",
  summary: "Reply to a post",
  body: NewPostSchema.pick({ requestId: true, body: true }),
});

export const likePost = endpoint({ ...onePost, method: "PUT", path: "/posts/:id/like", summary: "Like" });

export const unlikePost = endpoint({ ...likePost, method: "DELETE", summary: "Take a like back" });

export const chooseBestAnswer = endpoint({
  ...onePost,
  method: "PUT",
  path: "/posts/:id/best-answer",
  summary: "Choose the best answer to one's own question, or none",
  body: z.object({ replyId: z.uuid().nullable() }),
});
