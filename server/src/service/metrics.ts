import { getMetrics } from "@kotsubu/core/api/service";
import type { FastifyInstance } from "fastify";
import { collectDefaultMetrics, Gauge, Histogram, Registry } from "prom-client";
import { cycleStatus } from "../cycle/status";
import { route } from "../http/route";

export function metricsRoutes(app: FastifyInstance): void {
  if (!app.context.settings.OPERATOR_TOKEN) return;
  const registry = new Registry();
  const gauge = (name: string, help: string): Gauge =>
    new Gauge({ name: `kotsubu_${name}`, help, registers: [registry] });

  const sockets = gauge("open_sockets", "Sockets open on this server");
  const databaseUp = gauge("database_up", "1 if the database answered; without it the next two are stale");
  const lag = gauge("cycle_lag_seconds", "How long the oldest due work has waited, by the market's clock");
  const waiting = gauge("orders_waiting_for_nav", "Orders whose NAV is due and has not been imported");
  const requests = new Histogram({
    name: "kotsubu_request_seconds",
    help: "Time to answer, by route and status",
    labelNames: ["method", "route", "status"],
    buckets: [0.005, 0.025, 0.1, 0.5, 2.5, 15],
    registers: [registry],
  });
  collectDefaultMetrics({ register: registry });

  app.addHook("onResponse", ({ method, routeOptions }, { statusCode, elapsedTime }, done) => {
    requests.observe(
      { method, route: routeOptions.url ?? "unknown", status: statusCode },
      elapsedTime / 1000,
    );
    done();
  });

  route(app, getMetrics, async ({ reply }) => {
    const status = await cycleStatus(app.context).catch(() => undefined);
    sockets.set(app.hub.connections.size);
    databaseUp.set(status ? 1 : 0);
    if (status) {
      lag.set(status.lagMs / 1000);
      waiting.set(status.ordersWaitingForNav);
    }
    reply.type(registry.contentType);
    return registry.metrics();
  });
}
