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

const SignedIn = z.object({
  token: z.string(),
  user: UserSchema,
  /** Kept across sign-outs and sent with later sign-ins, so that a stranger's guesses never lock this phone out. */
  deviceKey: z.string(),
});

// Only the size is bounded here. The rules, in `members/rules`, answer with refusals that a form can show.
export const PasswordSchema = z.string().max(1024);
export const CredentialsSchema = z.object({ loginId: z.string().max(1024), password: PasswordSchema });
const DisplayName = z.string().max(1024);

export const signUp = endpoint({
  method: "POST",
  path: "/auth/sign-up",
  access: "anyone",
  summary: "Become a member",
  body: CredentialsSchema.extend({ displayName: DisplayName }),
  response: SignedIn,
});

export const signIn = endpoint({
  method: "POST",
  path: "/auth/sign-in",
  access: "anyone",
  summary: "Get a token",
  body: CredentialsSchema.extend({ deviceKey: z.string().max(200).nullish() }),
  response: SignedIn,
});

export const signOut = endpoint({
  method: "POST",
  path: "/auth/sign-out",
  access: "member",
  summary: "Revoke this token",
  response: Done,
});

export const getMembership = endpoint({
  method: "GET",
  path: "/me",
  access: "member",
  summary: "The signed-in member and their link",
  response: z.object({
    user: UserSchema,
    /** Null for a practice member who was handed a token and has no password. */
    loginId: z.string().nullable(),
    link: BrokerLinkSchema.nullable(),
  }),
});

export const editProfile = endpoint({
  method: "PATCH",
  path: "/me",
  access: "member",
  summary: "Change the display name or bio",
  body: z.object({ displayName: DisplayName.optional(), bio: z.string().max(10_000).nullish() }),
  response: UserSchema,
});

export const changePassword = endpoint({
  method: "POST",
  path: "/auth/password",
  access: "member",
  summary: "Change the password, and sign out every other device",
  body: z.object({ currentPassword: PasswordSchema, newPassword: PasswordSchema }),
  response: Done,
});

export const signOutEverywhere = endpoint({
  method: "POST",
  path: "/auth/sign-out-everywhere",
  access: "member",
  summary: "Revoke all of the member's tokens, this one included",
  response: Done,
});

export const deleteMe = endpoint({
  method: "POST",
  path: "/me/delete",
  access: "member",
  summary: "Erase the profile, personal details and posts, and cancel plans. Trade records stay",
  body: z.object({ password: PasswordSchema }),
  response: Done,
});

export const unlinkBroker = endpoint({
  method: "DELETE",
  path: "/broker/link",
  access: "holder",
  summary: "Unlink the brokerage account and pause its plans. Its money stays at the firm",
  response: BrokerLinkSchema,
});
