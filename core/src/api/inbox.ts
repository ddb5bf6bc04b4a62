import { z } from "zod";
import { Done, InstantSchema, pageOf } from "./common";
import { PositionQuery } from "./community";
import { AccountNoticeSchema } from "./application";
import { DeviceKindSchema } from "./auth";
import { CommunityNoticeSchema } from "./community-notices";
import { endpoint } from "./endpoint";
import { AlertNoticeSchema } from "./favourites";
import { MoneyNoticeSchema } from "./money-notices";

const SecurityNoticeSchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("new_sign_in"), device: DeviceKindSchema.nullable() }),
  z.object({ kind: z.literal(["password_changed", "two_step_on", "two_step_off"]) }),
]);
export type SecurityNotice = z.infer<typeof SecurityNoticeSchema>;

export const NoticeSchema = z.discriminatedUnion("kind", [
  MoneyNoticeSchema,
  CommunityNoticeSchema,
  AccountNoticeSchema,
  AlertNoticeSchema,
  SecurityNoticeSchema,
]);
export type Notice = z.infer<typeof NoticeSchema>;

export const InboxItemSchema = z.object({
  id: z.int(),
  notice: NoticeSchema,
  createdAt: InstantSchema,
  read: z.boolean(),
});
export type InboxItem = z.infer<typeof InboxItemSchema>;

/** Counting stops here; the app shows "99+". */
export const MAX_UNREAD_COUNT = 100;

export const listInbox = endpoint({
  method: "GET",
  path: "/inbox",
  access: "member",
  summary: "The member's notices, newest first, and how many are unread",
  query: PositionQuery,
  response: pageOf(InboxItemSchema).extend({ unreadCount: z.int() }),
});

export const markInboxRead = endpoint({
  method: "POST",
  path: "/inbox/read",
  access: "member",
  summary: "Mark notices as read, up to the newest one that was shown",
  body: z.object({ upToId: z.int().min(0) }),
  response: Done,
});
