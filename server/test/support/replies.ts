import { deepStrictEqual } from "node:assert";

/** Production sends replies unchecked, for speed. In tests, one that strays from its declared schema is a 500. */
export function checkReplies(app) {
  app.addHook("preSerialization", async (request, reply, payload) => {
    const { declared } = request.routeOptions.config;
    if (!declared || reply.statusCode >= 300) return payload;
    const sent = JSON.parse(JSON.stringify(payload));
    const { data, error } = declared.response.safeParse(sent);
    const heading = `${declared.method} ${declared.path} strays from its declared reply`;
    if (error) throw new Error(`${heading}: ${JSON.stringify(error.issues.slice(0, 3))}`);
    try {
      deepStrictEqual(sent, data);
    } catch (difference) {
      throw new Error(`${heading}: ${difference.message.slice(0, 1500)}`);
    }
    return payload;
  });
}
