import { z } from "zod";
import { Done, IdParams, InstantSchema, pageOf } from "./common";
import { PersonSchema, PositionQuery, PostSchema } from "./community";
import { endpoint } from "./endpoint";

const ListedPersonSchema = PersonSchema.extend({
  bio: z.string().nullable(),
  followed: z.boolean().describe("By the caller"),
});
export type ListedPerson = z.infer<typeof ListedPersonSchema>;

const ProfileSchema = ListedPersonSchema.extend({
  muted: z.boolean().describe("By the caller"),
  followerCount: z.int(),
  followingCount: z.int(),
  postCount: z.int(),
  createdAt: InstantSchema,
});
export type Profile = z.infer<typeof ProfileSchema>;

const aboutMember = { method: "GET", access: "anyone", params: IdParams } as const;
const people = { query: PositionQuery, response: pageOf(ListedPersonSchema) };

export const getProfile = endpoint({
  ...aboutMember,
  path: "/users/:id",
  summary: "A member's profile",
  response: ProfileSchema,
});

export const listMemberPosts = endpoint({
  ...aboutMember,
  path: "/users/:id/posts",
  summary: "A member's posts, newest first; one's own include private, held and hidden ones",
  query: PositionQuery.extend({ kind: PostSchema.shape.kind.extract(["memo"]).optional() }),
  response: pageOf(PostSchema),
});

export const listFollowers = endpoint({
  ...aboutMember,
  ...people,
  path: "/users/:id/followers",
  summary: "Who follows a member, newest first",
});

export const listFollowing = endpoint({
  ...listFollowers,
  path: "/users/:id/following",
  summary: "Whom a member follows, newest first",
});

export const listSuggestions = endpoint({
  method: "GET",
  path: "/community/suggestions",
  access: "anyone",
  summary: "Members who lately posted or gave best answers, and whom the caller does not follow",
  response: z.array(ListedPersonSchema),
});

const tie = { access: "member", params: z.object({ userId: z.uuid() }), response: Done } as const;

export const follow = endpoint({ ...tie, method: "PUT", path: "/follows/:userId", summary: "Follow" });
export const unfollow = endpoint({ ...follow, method: "DELETE", summary: "Stop following" });
export const block = endpoint({ ...follow, path: "/blocks/:userId", summary: "Hide each from the other" });
export const unblock = endpoint({ ...block, method: "DELETE", summary: "Unblock" });
export const mute = endpoint({ ...follow, path: "/mutes/:userId", summary: "Stop hearing from a member" });
export const unmute = endpoint({ ...mute, method: "DELETE", summary: "Unmute" });

export const listBlocked = endpoint({
  ...people,
  method: "GET",
  path: "/blocks",
  access: "member",
  summary: "Whom the caller has blocked",
});

export const listMuted = endpoint({ ...listBlocked, path: "/mutes", summary: "Whom the caller has muted" });

export const getStanding = endpoint({
  method: "GET",
  path: "/community/standing",
  access: "member",
  summary: "Where the caller stands in the community",
  response: z.object({ termsAccepted: z.boolean(), suspended: z.boolean(), profileHidden: z.boolean() }),
});

export const acceptTerms = endpoint({
  method: "PUT",
  path: "/community/consent",
  access: "member",
  summary: "Agree to the community's terms",
  response: Done,
});
