import { z } from "zod";
import { DeviceKindSchema, OneTimeCodeSchema, PasswordSchema, ProofSchema, SignedInSchema } from "./auth";
import { Done, InstantSchema, pageOf } from "./common";
import { PositionQuery } from "./community";
import { endpoint } from "./endpoint";

export const newAuthenticatorKey = endpoint({
  method: "POST",
  path: "/auth/two-step/key",
  access: "member",
  summary: "Make a key for an authenticator app. Nothing changes until two-step sign-in is turned on",
  body: z.object({ password: PasswordSchema }),
  response: z.object({ key: z.string(), link: z.string().describe("An otpauth: link that holds the key") }),
});

export const turnOnTwoStep = endpoint({
  method: "POST",
  path: "/auth/two-step/on",
  access: "member",
  summary: "Turn on two-step sign-in with a code from the new key, and sign out every other device",
  body: ProofSchema,
  response: z.object({ recoveryCodes: z.array(z.string()).describe("Each works once. Never shown again") }),
});

export const turnOffTwoStep = endpoint({
  method: "POST",
  path: "/auth/two-step/off",
  access: "member",
  summary: "Turn off two-step sign-in, and sign out every other device",
  body: ProofSchema,
  response: Done,
});

const SessionSchema = z.object({
  id: z.int(),
  device: DeviceKindSchema.nullable(),
  current: z.boolean(),
  signedInAt: InstantSchema,
  usedAt: InstantSchema.describe("To within an hour"),
});
export type Session = z.infer<typeof SessionSchema>;

export const listSessions = endpoint({
  method: "GET",
  path: "/auth/sessions",
  access: "member",
  summary: "The devices that are signed in, newest first",
  query: PositionQuery,
  response: pageOf(SessionSchema),
});

export const revokeSession = endpoint({
  method: "DELETE",
  path: "/auth/sessions/:id",
  access: "member",
  summary: "Sign one device out",
  params: z.object({ id: z.coerce.number<number>().int() }),
  response: Done,
});

export const resetPassword = endpoint({
  method: "POST",
  path: "/auth/password-reset",
  access: "anyone",
  summary: "Set a new password with the operator's reset code, sign out every device, and sign in",
  body: z.object({
    resetCode: z.string().max(200),
    newPassword: PasswordSchema,
    oneTimeCode: OneTimeCodeSchema,
    device: DeviceKindSchema.optional(),
  }),
  response: SignedInSchema,
});

const forMember = {
  method: "POST",
  access: "operator",
  body: z.object({ member: z.string().max(256).describe("A login ID or a member's ID") }),
  response: z.object({ userId: z.uuid() }),
} as const;

export const issueResetCode = endpoint({
  ...forMember,
  path: "/operator/access/reset-code",
  summary: "Issue a code with which a member sets a new password. Check who is asking first",
  response: forMember.response.extend({ resetCode: z.string(), expiresAt: InstantSchema }),
});

export const removeTwoStep = endpoint({
  ...forMember,
  path: "/operator/access/remove-two-step",
  summary: "Turn off two-step sign-in for a member who has lost the app and the recovery codes",
});

export const signOutMember = endpoint({
  ...forMember,
  path: "/operator/access/sign-out",
  summary: "Revoke all of a member's tokens",
});
