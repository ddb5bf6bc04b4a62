import type { Instant } from "@kotsubu/core/calendar/day";
import type { Context } from "../context";
import { runCycle } from "./run";

export async function moveClockAndCatchUp(context: Context, instant: Instant): Promise<void> {
  await context.clock.moveTo(instant);
  await runCycle(context);
  await context.events.publish("everyone", { type: "clock.changed" });
}
