import { z } from "zod";
import { DaySchema, Done, InstantSchema } from "./common";
import { endpoint } from "./endpoint";

export const UserSchema = z.object({
  id: z.uuid(),
  displayName: z.string(),
  bio: z.string().nullable(),
  role: z.enum(["user", "moderator"]),
  createdAt: InstantSchema,
});
export type User = z.infer<typeof UserSchema>;

export const BrokerLinkSchema = z.object({
  brokerAccountId: z.string(),
  status: z.enum(["active", "expired", "revoked"]),
  nisaOpen: z.boolean(),
  nisaFromYear: z.int().nullable(),
  tradesFrom: DaySchema,
  linkedAt: InstantSchema,
});
export type BrokerLink = z.infer<typeof BrokerLinkSchema>;

const SignedIn = z.object({ token: z.string(), user: UserSchema });
const Credentials = z.object({ loginId: z.string().max(256), password: z.string().max(1024) });

export const signUp = endpoint({
  method: "POST",
  path: "/auth/sign-up",
  access: "anyone",
  summary: "Become a member",
  body: Credentials.extend({ displayName: z.string().max(1024) }),
  response: SignedIn,
});

export const signIn = endpoint({
  method: "POST",
  path: "/auth/sign-in",
  access: "anyone",
  summary: "Get a token",
  body: Credentials,
  response: SignedIn,
});

export const signOut = endpoint({
  method: "POST",
  path: "/auth/sign-out",
  access: "member",
  summary: "Revoke this token",
  response: Done,
});

export const getMe = endpoint({
  method: "GET",
  path: "/me",
  access: "member",
  summary: "The signed-in member and their link",
  response: z.object({ user: UserSchema, link: BrokerLinkSchema.nullable() }),
});
