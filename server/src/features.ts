import type { FastifyInstance } from "fastify";
import { authRoutes } from "./auth/routes";
import { inboxRoutes } from "./inbox/routes";
import { serviceRoutes } from "./service/routes";

/** Each feature adds its routes, and starts and stops its own background work through Fastify's hooks. */
export const FEATURES: ((app: FastifyInstance) => void | Promise<void>)[] = [
  serviceRoutes,
  authRoutes,
  inboxRoutes,
];
