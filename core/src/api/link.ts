import { z } from "zod";
import { CredentialsSchema } from "./auth";
import { CodeSchema, Done, IdParams } from "./common";
import { endpoint } from "./endpoint";
import { AssetClassSchema } from "./money";

/** In the demo, each member who gives this login gets a sample brokerage account of their own. */
export const SAMPLE_BROKER_LOGIN = { loginId: "sample", password: "practice-only" };

/** How the pages shown inside the app should look. */
export const LookSchema = z.object({
  language: z.enum(["en", "ja"]).default("ja"),
  theme: z.enum(["light", "dark"]).default("light"),
});
export type Look = z.infer<typeof LookSchema>;

export const beginLink = endpoint({
  method: "POST",
  path: "/broker/link",
  access: "member",
  summary: "Sign in at the firm and get its consent page. The password is passed on and never kept",
  body: CredentialsSchema.extend(LookSchema.shape),
  response: z.object({ consentId: z.uuid(), consentUrl: z.url() }),
});

const ConsentStatusSchema = z.enum(["waiting", "linked", "failed"]);
export type ConsentStatus = z.infer<typeof ConsentStatusSchema>;

export const getConsent = endpoint({
  method: "GET",
  path: "/broker/consents/:id",
  access: "member",
  summary: "How a consent that this member began has ended",
  params: IdParams,
  response: z.object({ status: ConsentStatusSchema }),
});

export const returnFromConsent = endpoint({
  method: "GET",
  path: "/broker/consents/:id/return",
  access: "anyone",
  summary: "The page that the firm sends the member back to. It stores the link for the member who began it",
  params: IdParams,
  query: LookSchema,
  responseType: "text/html",
  response: z.string(),
});

export const expireLink = endpoint({
  method: "POST",
  path: "/operator/members/:id/expire-link",
  access: "operator",
  summary: "Expire a member's link, so that they must re-link to trade",
  params: IdParams,
  response: Done,
});

const YenSchema = z.int().min(0).max(10_000_000_000);
const PracticeHoldingSchema = z.object({
  code: CodeSchema,
  name: z.string().trim().min(1).max(100),
  nameEn: z.string().trim().min(1).max(100).optional(),
  class: AssetClassSchema.exclude(["jp_stock", "fund"]),
  quantity: z.number().positive().max(1e12),
  costYen: YenSchema,
  valueYen: YenSchema,
});
export type PracticeHolding = z.infer<typeof PracticeHoldingSchema>;

export const createPracticeLogin = endpoint({
  method: "POST",
  path: "/practice/logins",
  access: "operator",
  summary: "Open an account at the practice firm, for a member to link",
  body: CredentialsSchema.extend({
    cashYen: YenSchema.default(0),
    nisaOpen: z.boolean().default(true),
    holdings: z
      .array(PracticeHoldingSchema)
      .max(100)
      .refine(
        (holdings) => new Set(holdings.map(({ code }) => code)).size === holdings.length,
        "List each code once",
      )
      .default([]),
  }),
  response: z.object({ brokerAccountId: z.string() }),
});

const TicketParams = z.object({ ticket: z.string().max(100) });

export const showPracticeConsent = endpoint({
  method: "GET",
  path: "/firm/consent/:ticket",
  access: "anyone",
  summary: "The practice firm's consent page",
  params: TicketParams,
  query: LookSchema,
  responseType: "text/html",
  response: z.string(),
});

export const answerPracticeConsent = endpoint({
  method: "POST",
  path: "/firm/consent/:ticket",
  access: "anyone",
  summary: "The consent page's form. It works once, and redirects to the return page",
  params: TicketParams,
  query: LookSchema,
  body: z.object({ answer: z.enum(["allow", "deny"]) }),
  responseType: "text/html",
  response: z.string(),
});
