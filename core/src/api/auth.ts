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

export const DeviceKindSchema = z.enum(["ios", "android", "web"]);
export type DeviceKind = z.infer<typeof DeviceKindSchema>;

export const SignedInSchema = z.object({
  token: z.string(),
  user: UserSchema,
  /** Kept across sign-outs and sent with later sign-ins, so that a stranger's guesses never lock this phone out. */
  deviceKey: z.string(),
});
export type SignedIn = z.infer<typeof SignedInSchema>;

// Only the size is bounded here. The rules, in `members/rules`, answer with refusals that a form can show.
export const PasswordSchema = z.string().max(1024);
export const CredentialsSchema = z.object({ loginId: z.string().max(1024), password: PasswordSchema });
export const OneTimeCodeSchema = z
  .string()
  .max(200)
  .optional()
  .describe("With two-step sign-in on: the authenticator app's code, or a recovery code");
/** What a member shows to prove who they are. */
export const ProofSchema = z.object({ password: PasswordSchema, oneTimeCode: OneTimeCodeSchema });
export type Proof = z.infer<typeof ProofSchema>;
const DisplayName = z.string().max(1024);

export const signUp = endpoint({
  method: "POST",
  path: "/auth/sign-up",
  access: "anyone",
  summary: "Become a member",
  body: CredentialsSchema.extend({ displayName: DisplayName, device: DeviceKindSchema.optional() }),
  response: SignedInSchema,
});

export const signIn = endpoint({
  method: "POST",
  path: "/auth/sign-in",
  access: "anyone",
  summary: "Get a token",
  body: CredentialsSchema.extend({
    deviceKey: z.string().max(200).nullish(),
    device: DeviceKindSchema.optional(),
    oneTimeCode: OneTimeCodeSchema,
  }),
  response: SignedInSchema,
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
    /** Null while two-step sign-in is off. */
    twoStep: z.object({ recoveryCodesLeft: z.int() }).nullable(),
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
  body: z.object({
    currentPassword: PasswordSchema,
    newPassword: PasswordSchema,
    oneTimeCode: OneTimeCodeSchema,
  }),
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
  body: ProofSchema,
  response: Done,
});

export const unlinkBroker = endpoint({
  method: "DELETE",
  path: "/broker/link",
  access: "holder",
  summary: "Unlink the brokerage account and pause its plans. Its money stays at the firm",
  response: BrokerLinkSchema,
});
