import { z } from "zod";
import { AnswersSchema } from "../application/answers";
import { DaySchema, IdParams, InstantSchema, pageOf, PageQuery } from "./common";
import { endpoint } from "./endpoint";

export const MAX_PHOTO_BYTES = 15_000_000;
export const MAX_PHOTO_PIXELS = 52_000_000;

const StatusSchema = z.enum(["draft", "submitted", "under_review", "approved", "rejected"]);
export const RejectionSchema = z.enum([
  "photo_unreadable",
  "details_mismatch",
  "document_not_accepted",
  "already_customer",
  "not_eligible",
]);
export type Rejection = z.infer<typeof RejectionSchema>;

export const ApplicationSchema = z.object({
  id: z.uuid(),
  userId: z.uuid(),
  status: StatusSchema,
  submittedAt: InstantSchema.nullable(),
  decidedAt: InstantSchema.nullable(),
  reason: RejectionSchema.nullable(),
});
export type Application = z.infer<typeof ApplicationSchema>;

const DetailedSchema = ApplicationSchema.extend({
  fields: AnswersSchema.partial(),
  wantsNisa: z.boolean(),
  hasPhoto: z.boolean(),
});
export type DetailedApplication = z.infer<typeof DetailedSchema>;

export const VerdictSchema = z.discriminatedUnion("status", [
  z.object({ status: z.literal("under_review") }),
  z.object({ status: z.literal("approved") }),
  z.object({ status: z.literal("rejected"), reason: RejectionSchema }),
]);
export type Verdict = z.infer<typeof VerdictSchema>;

export const AccountNoticeSchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("application_approved"), tradesFrom: DaySchema }),
  z.object({ kind: z.literal("application_rejected"), reason: RejectionSchema }),
  z.object({ kind: z.literal("link_expired") }),
]);

export const getApplicationStatus = endpoint({
  method: "GET",
  path: "/application/status",
  access: "member",
  summary: "Where the member's application stands, with no personal details",
  response: z.object({ application: ApplicationSchema.nullable() }),
});

export const getApplication = endpoint({
  method: "GET",
  path: "/application",
  access: "member",
  summary: "The member's application and its answers",
  response: z.object({ application: DetailedSchema.nullable() }),
});

export const saveAnswers = endpoint({
  method: "PATCH",
  path: "/application",
  access: "member",
  summary: "Check some answers, as typed, and add them to the draft. A refusal names its field",
  body: AnswersSchema.partial(),
  response: DetailedSchema,
});

export const uploadIdPhoto = endpoint({
  method: "PUT",
  path: "/application/photo",
  access: "member",
  summary: "Check a JPEG, PNG or WebP of an ID, sent as a multipart file, and add it to the draft",
  bodyType: "multipart/form-data",
  response: DetailedSchema,
});

export const submitApplication = endpoint({
  method: "POST",
  path: "/application/submit",
  access: "member",
  summary: "Submit the draft. Sending this twice changes nothing",
  response: ApplicationSchema,
});

export const listApplications = endpoint({
  method: "GET",
  path: "/operator/applications",
  access: "operator",
  summary: "Applications with one status, or all that await a decision; longest waiting first",
  query: PageQuery.extend({ status: StatusSchema.exclude(["draft"]).optional() }),
  response: pageOf(ApplicationSchema),
});

export const inspectApplication = endpoint({
  method: "GET",
  path: "/operator/applications/:id",
  access: "operator",
  summary: "A submitted application and its answers",
  params: IdParams,
  response: DetailedSchema,
});

export const inspectIdPhoto = endpoint({
  method: "GET",
  path: "/operator/applications/:id/photo",
  access: "operator",
  summary: "A submitted application's ID photo, as a JPEG",
  params: IdParams,
  responseType: "image/jpeg",
  response: z.unknown(),
});

export const decideApplication = endpoint({
  method: "POST",
  path: "/operator/applications/:id/decision",
  access: "operator",
  summary: "Put an application under review, approve it or reject it",
  params: IdParams,
  body: VerdictSchema,
  response: ApplicationSchema,
});
