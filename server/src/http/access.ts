import { hash, timingSafeEqual } from "node:crypto";
import type { Access } from "@kotsubu/core/api/endpoint";
import { Refusal } from "@kotsubu/core/refusal";
import type { FastifyInstance, FastifyRequest, RouteOptions } from "fastify";
import { memberWithToken, type Member } from "../auth/sessions";
import { networkOf } from "../limits/network";
import { RequestRates } from "../limits/rates";

declare module "fastify" {
  interface FastifyInstance {
    routeList: RouteOptions[];
  }
  interface FastifyRequest {
    member: Member | null;
  }
  interface FastifyContextConfig {
    access?: Access;
  }
}

function matcherFor(secret: string | undefined): (given: string | undefined) => boolean {
  if (!secret) return () => false;
  const digest = hash("sha256", secret, "buffer");
  return (given = "") => timingSafeEqual(hash("sha256", given, "buffer"), digest);
}

function refuseUnentitled(member: Member, access: Access): void {
  if (access === "moderator" && member.role !== "moderator") throw new Refusal("forbidden");
  if ((access === "holder" || access === "trader") && member.accountId === null)
    throw new Refusal("link_required");
  if (access === "trader" && member.linkStatus === "expired") throw new Refusal("link_expired");
}

/** Every route says who may call it, or the server does not start. Callers are checked before a body is read. */
export function guardRoutes(app: FastifyInstance): void {
  const { db, events, settings } = app.context;
  const rates = new RequestRates(events);
  const isOperators = matcherFor(settings.OPERATOR_TOKEN);
  const countVisit = (request: FastifyRequest): void =>
    rates.count(networkOf(request.ip), settings.VISITOR_REQUESTS_PER_MINUTE);

  app.decorate("routeList", []).decorateRequest("member", null);
  app.addHook("onRoute", (route) => {
    if (!route.config?.access)
      throw new Error(`${route.method} ${route.url} does not declare who may call it.`);
    if (route.method !== "HEAD") app.routeList.push(route);
  });

  app.addHook("onRequest", async (request) => {
    const { access } = request.routeOptions.config;
    const token = request.headers.authorization?.replace(/^Bearer /i, "");
    // Only the answer for an unknown path has no access.
    if (!access || (access === "anyone" && token === undefined)) return countVisit(request);
    if ((access === "operator" || access === "anyone") && isOperators(token)) return;
    request.member = (token && access !== "operator" && (await memberWithToken(db, token))) || null;
    if (!request.member) {
      countVisit(request);
      throw new Refusal("signed_out");
    }
    rates.count(request.member.id, settings.MEMBER_REQUESTS_PER_MINUTE);
    refuseUnentitled(request.member, access);
  });
}
