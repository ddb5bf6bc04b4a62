import { z } from "zod";
import { Done, InstantSchema } from "./common";
import { endpoint } from "./endpoint";

export const getHealth = endpoint({
  method: "GET",
  path: "/health",
  access: "anyone",
  summary: "Answers once the server is ready",
  response: Done,
});

export const getService = endpoint({
  method: "GET",
  path: "/service",
  access: "anyone",
  summary: "The market's time, and what kind of service this is",
  response: z.object({
    now: InstantSchema,
    practice: z.boolean(),
    demo: z.boolean(),
    contact: z.string().nullable(),
  }),
});
