import { once } from "node:events";
import multipart from "@fastify/multipart";
import {
  getApplication,
  getApplicationStatus,
  MAX_PHOTO_BYTES,
  saveAnswers,
  submitApplication,
  uploadIdPhoto,
} from "@kotsubu/core/api/application";
import { HOUR_MS } from "@kotsubu/core/calendar/day";
import { Refusal } from "@kotsubu/core/refusal";
import type { FastifyInstance, FastifyRequest } from "fastify";
import type { Member } from "../../auth/sessions";
import { route } from "../../http/route";
import { countAttempt } from "../../limits/strict";
import { addAnswers, addPhoto, ownApplication, submitDraft } from "./draft";
import { applicationOf, detailsOf } from "./store";

const PHOTOS_PER_HOUR = 60;

function applicantId(member: Member): string {
  if (member.accountId !== null) throw new Refusal("already_linked");
  return member.id;
}

function refuseUpload(): never {
  throw new Refusal("malformed", { detail: "send the photo as one whole multipart file" });
}

async function receivePhoto(request: FastifyRequest): Promise<Buffer> {
  const part = await request.file().catch(refuseUpload);
  if (!part) throw new Refusal("photo_required");
  // Left alone, the parser would read a file past the limit to its end before saying so.
  const overLimit = once(part.file, "limit").then(() => null);
  const upload = await Promise.race([overLimit, part.toBuffer()]).catch(refuseUpload);
  if (!upload) throw new Refusal("photo_too_heavy");
  return upload;
}

export async function applicationRoutes(app: FastifyInstance): Promise<void> {
  const { context } = app;
  const { db, keys } = context;

  route(app, getApplicationStatus, async ({ member }) => {
    const row = await ownApplication(db, member.id);
    return { application: row ? applicationOf(row) : null };
  });

  route(app, getApplication, async ({ member }) => {
    const row = await ownApplication(db, member.id);
    return { application: row ? await detailsOf(db, keys, row) : null };
  });

  route(app, saveAnswers, ({ member, body }) => addAnswers(context, applicantId(member), body));
  route(app, submitApplication, ({ member }) => submitDraft(context, applicantId(member)));

  // In a scope of its own, so that no other route reads multipart bodies.
  await app.register(async (scope) => {
    await scope.register(multipart, {
      limits: { fileSize: MAX_PHOTO_BYTES, files: 1, parts: 5, fieldSize: 1000 },
    });
    route(scope, uploadIdPhoto, async ({ member, request }) => {
      const userId = applicantId(member);
      await countAttempt(db, { key: `id-photo:${userId}`, limit: PHOTOS_PER_HOUR, windowMs: HOUR_MS });
      return addPhoto(context, userId, await context.onboarding.checkIdPhoto(await receivePhoto(request)));
    });
  });
}
