import { z } from "zod";
import { Done, InstantSchema } from "./common";
import { endpoint } from "./endpoint";

export const getHealth = endpoint({
  method: "GET",
  path: "/health",
  access: "anyone",
  summary: "Answers 200 while the server is ready and reaches its database",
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

export const getOpenApi = endpoint({
  method: "GET",
  path: "/openapi.json",
  access: "anyone",
  summary: "This description of the API",
  response: z.record(z.string(), z.unknown()),
});

export const getMetrics = endpoint({
  method: "GET",
  path: "/operator/metrics",
  access: "operator",
  summary: "Figures for monitoring, in Prometheus's text format",
  responseType: "text/plain",
  response: z.string(),
});
