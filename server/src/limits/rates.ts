import { randomUUID } from "node:crypto";
import { MINUTE_MS } from "@kotsubu/core/calendar/day";
import { LRUCache } from "lru-cache";
import type { EventBus } from "../events/bus";
import { tooManyRequests } from "./strict";

interface Tally {
  minute: number;
  here: number;
  elsewhere: number;
}

const MAX_CALLERS = 100_000;
const REPORTS_PER_LIMIT = 20;

/**
 * Requests per caller and minute of the real clock, counted in memory. A server tells the others each time a
 * caller has used a twentieth of the limit, so ordinary use costs no trip and the limit holds to 5% per server.
 */
export class RequestRates {
  private readonly serverId = randomUUID();
  private readonly tallies = new LRUCache<string, Tally>({ max: MAX_CALLERS });

  constructor(private readonly events: EventBus) {
    events.on("requestsCounted", ({ serverId, minute, caller, count }) => {
      const tally = this.tallyOf(caller);
      if (serverId !== this.serverId && minute === tally.minute) tally.elsewhere += count;
    });
  }

  count(caller: string, limit: number): void {
    const tally = this.tallyOf(caller);
    if (tally.here + tally.elsewhere >= limit) throw tooManyRequests(MINUTE_MS - (Date.now() % MINUTE_MS));
    const count = Math.ceil(limit / REPORTS_PER_LIMIT);
    if (++tally.here % count === 0)
      void this.events.publish("requestsCounted", {
        serverId: this.serverId,
        minute: tally.minute,
        caller,
        count,
      });
  }

  private tallyOf(caller: string): Tally {
    const minute = Math.floor(Date.now() / MINUTE_MS);
    const known = this.tallies.get(caller);
    if (known?.minute === minute) return known;
    const tally = { minute, here: 0, elsewhere: 0 };
    this.tallies.set(caller, tally);
    return tally;
  }
}
