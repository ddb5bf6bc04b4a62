import { OPERATOR_TOKEN } from "../../support/client";
import { COMMUNITY_CASES } from "./community-cases";
import { MARKET_CASES } from "./market-cases";
import { MEMBER_CASES } from "./member-cases";
import { MONEY_CASES } from "./money-cases";
import { type Call, type Cases, newScene } from "./scene";

/** One case for each route. The access, fuzzing and log tests all run on these. */
export const CASES: Cases = {
  "GET /health": ["anyone"],
  "GET /service": ["anyone"],
  "GET /openapi.json": ["anyone"],
  "GET /operator/metrics": ["operator"],
  ...MEMBER_CASES,
  ...COMMUNITY_CASES,
  ...MARKET_CASES,
  ...MONEY_CASES,
};

/** Sets a route's case up on new members. `token` is that of a caller for whom the call succeeds. */
export async function prepareCase(server, route: string) {
  const [rule, prepare] = CASES[route];
  const [access, own] = rule.split(" ");
  const scene = await newScene(server);
  const call: Call = (await prepare?.(scene)) ?? {};
  const caller =
    access === "moderator" ? await server.newMember({ role: "moderator" }) : (call.by ?? scene.owner);
  return {
    access,
    isOwn: Boolean(own),
    scene,
    call,
    token: access === "operator" ? OPERATOR_TOKEN : caller.token,
  };
}
