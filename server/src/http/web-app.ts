import fastifyStatic from "@fastify/static";
import type { FastifyInstance } from "fastify";
import { WEB_APP_DIR } from "../paths";

const PUBLIC = { config: { access: "anyone" } } as const;
/** These carry a hash of their content in their names, so they never change. */
const HASHED = /^(_expo\/static\/|assets\/.+\.\w+$)/;

export async function serveWebApp(app: FastifyInstance): Promise<void> {
  await app.register(fastifyStatic, {
    root: WEB_APP_DIR,
    serve: false,
    preCompressed: true,
    suppressWarning: true,
  });
  app.get("/", PUBLIC, (_, reply) => reply.redirect("/app/"));
  app.get("/app", PUBLIC, (_, reply) => reply.redirect("/app/"));
  app.get<{ Params: { "*": string } }>("/app/*", PUBLIC, ({ params: { "*": path } }, reply) => {
    reply.header("vary", "accept-encoding");
    if (HASHED.test(path)) return reply.sendFile(path, { maxAge: "1y", immutable: true });
    // Any other path is one of the app's own screens.
    return reply.sendFile(path === "favicon.ico" ? path : "index.html");
  });
}
