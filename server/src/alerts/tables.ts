import type { Day, Instant } from "@kotsubu/core/calendar/day";
import type { Generated } from "kysely";

export interface AlertTables {
  favourites: {
    userId: string;
    code: string;
    alertsOn: Generated<boolean>;
    /** A copy of the member's setting, so that a tick finds just the watchers it concerns in one index. */
    thresholdPct: number;
    addedAt: Instant;
    /** When, by the real clock, the member last did something that may make them due an alert. */
    armedAt: Instant;
    id: Generated<number>;
  };
  alertSettings: { userId: string; thresholdPct: number };
  /** Devices that allow notifications. Signing out takes a device off. */
  pushDevices: { sessionHash: string; userId: string; token: string };
  alertEvents: {
    userId: string;
    tradingDate: Day;
    code: string;
    id: Generated<string>;
    pctMove: number;
    sentAt: Instant;
  };
}
