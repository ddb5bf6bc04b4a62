import type { Instant } from "@kotsubu/core/calendar/day";
import { Refusal } from "@kotsubu/core/refusal";
import type { Db } from "../db/database";
import type { EventBus } from "../events/bus";

interface ClockState {
  stoppedAt: Instant | null;
  offsetMs: number;
}

export interface ClockTables {
  clock: ClockState;
}

/** The market's time: the real time, the real time set ahead, or a stopped practice clock. */
export class MarketClock {
  private state: ClockState = { stoppedAt: null, offsetMs: 0 };

  private constructor(
    private readonly db: Db,
    private readonly events: EventBus,
  ) {}

  /** `stoppedAt` counts only for a new database. */
  static async open(db: Db, events: EventBus, stoppedAt: Instant | undefined): Promise<MarketClock> {
    const clock = new MarketClock(db, events);
    await db
      .insertInto("clock")
      .values({ stoppedAt, offsetMs: 0 })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await clock.refresh();
    events.on("clock", (state) => clock.adopt(state));
    return clock;
  }

  now(): Instant {
    return this.state.stoppedAt ?? Date.now() + this.state.offsetMs;
  }

  async refresh(): Promise<void> {
    this.adopt(await this.db.selectFrom("clock").select(["stoppedAt", "offsetMs"]).executeTakeFirstOrThrow());
  }

  /** A stopped clock stays stopped, and a running one runs on from there. */
  async moveTo(instant: Instant): Promise<void> {
    const column = this.state.stoppedAt === null ? "offsetMs" : "stoppedAt";
    const value = column === "offsetMs" ? instant - Date.now() : instant;
    const moved = await this.db
      .updateTable("clock")
      .set(column, value)
      .where(column, "<=", value)
      .returning(["stoppedAt", "offsetMs"])
      .executeTakeFirst();
    if (!moved) throw new Refusal("clock_backwards");
    this.adopt(moved);
    await this.events.publish("clock", moved);
  }

  // News of two moves can arrive out of order, and the clock only goes forward.
  private adopt(state: ClockState): void {
    if ((state.stoppedAt ?? state.offsetMs) >= (this.state.stoppedAt ?? this.state.offsetMs))
      this.state = state;
  }
}
