import { fileURLToPath } from "node:url";
import fastifyStatic from "@fastify/static";
import type { FastifyInstance } from "fastify";

export async function serveWebApp(app: FastifyInstance): Promise<void> {
  const root = fileURLToPath(new URL("../../../mobile/dist", import.meta.url));
  await app.register(fastifyStatic, { root, serve: false });
  app.get("/", (_, reply) => reply.redirect("/app/"));
  app.get("/app", (_, reply) => reply.redirect("/app/"));
  app.get<{ Params: { "*": string } }>("/app/*", ({ params }, reply) =>
    reply.sendFile(/^(_expo\/|assets\/.|favicon)/.test(params["*"]) ? params["*"] : "index.html"),
  );
}
