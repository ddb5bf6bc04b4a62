import swagger, { type SwaggerTransform } from "@fastify/swagger";
import type { Access } from "@kotsubu/core/api/endpoint";
import { getOpenApi } from "@kotsubu/core/api/service";
import { REFUSALS } from "@kotsubu/core/refusal";
import type { FastifyInstance } from "fastify";
import { jsonSchemaTransform } from "fastify-type-provider-zod";
import { z } from "zod";
import manifest from "../../../package.json" with { type: "json" };
import { route } from "./route";

const CALLERS: Record<Access, string> = {
  anyone: "Anyone. A token, if sent, must be good.",
  member: "A signed-in member.",
  holder: "A member with a linked account, even if the link has expired.",
  trader: "A member whose link is active.",
  moderator: "A moderator.",
  operator: "The operator, with OPERATOR_TOKEN.",
};

const FILE = { type: "string", format: "binary" };
const FILE_BODIES = {
  "text/csv": FILE,
  "multipart/form-data": { type: "object", properties: { photo: FILE } },
};

const BEARER: Record<string, string[]> = { bearer: [] };

const ERROR_SCHEMA = z.toJSONSchema(
  z.object({
    error: z.string(),
    code: z.enum(Object.keys(REFUSALS)),
    values: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
  }),
);

const describeRoute: SwaggerTransform = (given) => {
  const declared = given.route.config?.declared;
  if (!declared) return { url: given.url, schema: { hide: true } };
  const { url, schema } = jsonSchemaTransform({
    ...given,
    schema: { ...given.schema, response: { 200: declared.response } },
  });
  return {
    url,
    schema: {
      ...schema,
      ...(declared.bodyType && { consumes: [declared.bodyType], body: FILE_BODIES[declared.bodyType] }),
      summary: declared.summary,
      description: `Who may call: ${CALLERS[declared.access]}`,
      tags: [url.split("/")[1]!],
      security: declared.access === "anyone" ? [{}, BEARER] : [BEARER],
      response: {
        ...(declared.responseType
          ? { 200: { content: { [declared.responseType]: { schema: FILE } } } }
          : (schema.response as object)),
        default: { description: "A refusal", $ref: "#/components/schemas/Refusal" },
      },
    },
  };
};

/** Must come before the routes that it describes. */
export async function serveOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    transform: describeRoute,
    openapi: {
      openapi: "3.1.0",
      info: { title: "Kotsubu", description: manifest.description, version: manifest.version },
      components: {
        securitySchemes: { bearer: { type: "http", scheme: "bearer" } },
        schemas: { Refusal: ERROR_SCHEMA as object },
      },
    },
  });
  route(app, getOpenApi, () => ({ ...app.swagger() }));
}
