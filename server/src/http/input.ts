import { Refusal } from "@kotsubu/core/refusal";
import type { FastifyInstance } from "fastify";
import type { z } from "zod";

export const MAX_BODY_BYTES = 256 * 1024;
export const MAX_NESTING = 16;
const MAX_FAULTS_NAMED = 3;

// PostgreSQL can store neither a NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\p{Surrogate}]/u;

function malformed(detail: string): Refusal {
  return new Refusal("malformed", { detail });
}

function refuseUnstorable(value: unknown, depth: number): void {
  if (typeof value === "string" && UNSTORABLE.test(value))
    throw malformed("text holds a NUL or a broken character");
  if (typeof value !== "object" || value === null || value instanceof Uint8Array) return;
  if (depth > MAX_NESTING) throw malformed(`values are nested more than ${MAX_NESTING} deep`);
  for (const [key, inner] of Object.entries(value)) {
    refuseUnstorable(key, depth);
    refuseUnstorable(inner, depth + 1);
  }
}

function describe(error: z.ZodError, part: string): string {
  const faults = error.issues.slice(0, MAX_FAULTS_NAMED);
  return faults.map(({ path, message }) => `${path.join(".") || part}: ${message}`.slice(0, 300)).join("; ");
}

/** Checks each part of a request against its declared schema, and names the field at fault. */
export function checkInput(app: FastifyInstance): void {
  // Many clients name a type even when they send nothing.
  app.addHook("onRequest", ({ headers }, _, done) => {
    const isEmpty = !headers["transfer-encoding"] && !Number(headers["content-length"]);
    if (isEmpty && /json|urlencoded/.test(headers["content-type"] ?? "")) delete headers["content-type"];
    done();
  });

  app.setValidatorCompiler<z.ZodType>(({ schema, httpPart }) => {
    const whenAbsent = schema.safeParse(undefined).success ? undefined : {};
    return (given: unknown) => {
      try {
        refuseUnstorable(given, 1);
      } catch (error) {
        return { error: error as Refusal };
      }
      const { data, error } = schema.safeParse(given ?? whenAbsent);
      return error ? { error: malformed(describe(error, httpPart!)) } : { value: data };
    };
  });
}
