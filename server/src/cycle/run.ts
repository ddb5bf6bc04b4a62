import { setTimeout } from "node:timers/promises";
import { Mutex } from "async-mutex";
import type { FastifyInstance } from "fastify";
import type { Context } from "../context";
import { runDueAccounts } from "./accounts";
import { CYCLE_STEPS } from "./steps";

const PAUSE_MS = 1_000;

const turns = new WeakMap<Context, Mutex>();

/** Runs all that is due. On one server the runs take turns. */
export function runCycle(context: Context, signal?: AbortSignal): Promise<void> {
  const turn = turns.get(context) ?? new Mutex();
  turns.set(context, turn);
  return turn.runExclusive(async () => {
    // Taken first, so that the prices which the steps bring reach at least this far.
    const now = context.clock.now();
    for (const step of CYCLE_STEPS) {
      // Savers' plans must not wait for a price feed or a review that is failing.
      await step(context).catch((error: unknown) =>
        context.log.error({ err: error }, `The step ${step.name} failed`),
      );
    }
    await runDueAccounts(context, now, signal);
  });
}

export function keepCycleRunning(app: FastifyInstance): void {
  const stopping = new AbortController();
  const { signal } = stopping;
  let running: Promise<void> | undefined;

  async function loop(): Promise<void> {
    while (!signal.aborted) {
      await runCycle(app.context, signal).catch((error: unknown) =>
        app.log.error({ err: error }, "The cycle failed"),
      );
      await setTimeout(PAUSE_MS, undefined, { signal }).catch(() => undefined);
    }
  }

  app.addHook("onListen", async () => {
    running ??= loop();
  });
  app.addHook("preClose", async () => {
    stopping.abort();
    await running;
  });
}
