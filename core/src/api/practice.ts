import { z } from "zod";
import { InstantSchema } from "./common";
import { endpoint } from "./endpoint";

export const moveClock = endpoint({
  method: "POST",
  path: "/practice/clock",
  access: "operator",
  summary: "Move the market's clock forward, and answer when all that fell due has run",
  body: z.object({ now: InstantSchema.regex(/^2[01]/, "Use a year from 2000 to 2199") }),
  response: z.object({ now: InstantSchema }),
});

export const createPracticeAccount = endpoint({
  method: "POST",
  path: "/practice/accounts",
  access: "operator",
  summary: "A new, linked member with NISA open",
  body: z.object({
    cashYen: z.int().min(0).default(0),
    nisaUsedYen: z.int().min(0).default(0).describe("Of this year's growth frame"),
    role: z.enum(["user", "moderator"]).default("user"),
  }),
  response: z.object({ token: z.string(), userId: z.uuid() }),
});
