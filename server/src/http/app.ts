import { readFileSync } from "node:fs";
import { Refusal } from "@kotsubu/core/refusal";
import Fastify, { type FastifyInstance, LogController } from "fastify";
import helmet from "helmet";
import type { Settings } from "../settings";
import { auditRequests } from "./audit";
import { answerError, answerUnreadable } from "./errors";
import { checkInput, MAX_BODY_BYTES } from "./input";

const RECEIVE_WITHIN_MS = 120_000;

const setSafetyHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      // React Native for Web writes its styles into the page, and the photo picker hands over blob: and data: URLs.
      styleSrc: ["'self'", "'unsafe-inline'"],
      imgSrc: ["'self'", "blob:", "data:"],
      connectSrc: ["'self'", "blob:", "data:"],
      baseUri: ["'none'"],
      objectSrc: ["'none'"],
      formAction: ["'self'"],
      frameAncestors: ["'self'"],
    },
  },
});

/** Fastify with this server's limits, headers, logs and errors, and no routes yet. */
export function createApp(settings: Settings): FastifyInstance {
  const { TLS_CERT_FILE, TLS_KEY_FILE } = settings;
  const app = Fastify({
    https: TLS_CERT_FILE ? { cert: readFileSync(TLS_CERT_FILE), key: readFileSync(TLS_KEY_FILE!) } : null,
    trustProxy: settings.TRUSTED_PROXY ?? false,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: RECEIVE_WITHIN_MS,
    // The database closes last, so a request that arrives during shutdown can still be served.
    return503OnClosing: false,
    frameworkErrors: answerError,
    clientErrorHandler: answerUnreadable,
    // Addresses hold search words and consent codes. Metrics count requests instead.
    logController: new LogController({ disableRequestLogging: true }),
    logger: {
      level: settings.LOG_LEVEL,
      serializers: { err: ({ name, message, code, stack = "" }) => ({ type: name, message, code, stack }) },
    },
  }) as unknown as FastifyInstance;

  app.addHook("onRequest", (request, reply, done) => {
    reply.raw.setHeader("cache-control", "no-store");
    setSafetyHeaders(request.raw, reply.raw, () => done());
  });
  // A connection that was busy when shutdown began would otherwise be kept alive, and hold it up.
  app.addHook("preClose", async () => {
    const sweep = setInterval(() => app.server.closeIdleConnections(), 50).unref();
    app.server.once("close", () => clearInterval(sweep));
  });
  auditRequests(app);
  checkInput(app);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(() => {
    throw new Refusal("not_found");
  });
  return app;
}
