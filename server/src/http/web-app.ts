import fastifyStatic from "@fastify/static";
import type { FastifyInstance } from "fastify";
import { WEB_APP_DIR } from "../paths";

export async function serveWebApp(app: FastifyInstance): Promise<void> {
  await app.register(fastifyStatic, { root: WEB_APP_DIR, serve: false });
  app.get("/", (_, reply) => reply.redirect("/app/"));
  app.get("/app", (_, reply) => reply.redirect("/app/"));
  app.get<{ Params: { "*": string } }>("/app/*", ({ params }, reply) =>
    reply.sendFile(/^(_expo\/|assets\/.|favicon)/.test(params["*"]) ? params["*"] : "index.html"),
  );
}
