import type { FastifyInstance } from "fastify";
import { applicationOperatorRoutes } from "./accounts/application/operator-routes";
import { applicationRoutes } from "./accounts/application/routes";
import { deleteMemberRoute } from "./accounts/delete-route";
import { linkRoutes } from "./accounts/link/routes";
import { cashRoutes } from "./assets/cash-routes";
import { dividendRoutes } from "./assets/dividend-routes";
import { assetRoutes } from "./assets/routes";
import { keepCycleRunning } from "./cycle/run";
import { demoFeature } from "./demo/feature";
import { marketFeature } from "./market/feature";
import { orderRoutes } from "./orders/routes";
import { planHistoryRoutes } from "./plans/history-routes";
import { planRoutes } from "./plans/routes";
import { practiceControlRoutes } from "./practice/control-routes";
import { practiceLinkingRoutes } from "./practice/linking-routes";
import { recoveryRoutes } from "./auth/recovery-routes";
import { authRoutes } from "./auth/routes";
import { sessionRoutes } from "./auth/session-routes";
import { twoStepRoutes } from "./auth/two-step-routes";
import { moderationRoutes } from "./community/moderation-routes";
import { peopleRoutes } from "./community/people-routes";
import { postRoutes } from "./community/post-routes";
import { inboxRoutes } from "./inbox/routes";
import { metricsRoutes } from "./service/metrics";
import { serviceRoutes } from "./service/routes";

/** Each feature adds its routes, and starts and stops its own background work through Fastify's hooks. */
export const FEATURES: ((app: FastifyInstance) => void | Promise<void>)[] = [
  serviceRoutes,
  metricsRoutes,
  marketFeature,
  orderRoutes,
  planRoutes,
  planHistoryRoutes,
  assetRoutes,
  dividendRoutes,
  cashRoutes,
  practiceControlRoutes,
  keepCycleRunning,
  authRoutes,
  sessionRoutes,
  twoStepRoutes,
  recoveryRoutes,
  deleteMemberRoute,
  linkRoutes,
  practiceLinkingRoutes,
  applicationRoutes,
  applicationOperatorRoutes,
  inboxRoutes,
  postRoutes,
  peopleRoutes,
  moderationRoutes,
  demoFeature,
];
