import { z } from "zod";
import type { AlertMessage, PriceMessage } from "./market";
import type { CommunityMessage } from "./community";
import { CodeSchema } from "./common";

export const MAX_WATCHED_CODES = 200;

/** What the phone sends on `/ws`. It opens with `hello`; a visitor's has no token. */
export const ClientMessageSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("hello"), token: z.string().max(200).nullish() }),
  z.object({ type: z.literal("watch"), codes: z.array(CodeSchema).max(MAX_WATCHED_CODES) }),
]);
export type ClientMessage = z.infer<typeof ClientMessageSchema>;

/** The server closes a socket with this code when its token is bad, revoked or expired. */
export const SIGNED_OUT_CLOSE_CODE = 4401;

export type ServerMessage =
  | { type: "ready" }
  | { type: "clock.changed" }
  | { type: "account.changed" }
  | { type: "inbox.changed" }
  | PriceMessage
  | AlertMessage
  | CommunityMessage;
