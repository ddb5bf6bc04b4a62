import { getService } from "@kotsubu/core/api/service";
import { type Day, dayOf, type Instant } from "@kotsubu/core/calendar/day";
import { useApi } from "./hooks";

interface Service {
  /** The market's time, to the minute. A practice market's clock can be years from the phone's. */
  now: Instant;
  today: Day;
  /** False until the server has first answered, when `now` is only the phone's time. */
  known: boolean;
  practice: boolean;
  demo: boolean;
  contact: string | null;
}

const STARTED_AT = Date.now();

export function useService(): Service {
  const { data } = useApi(getService, {});
  const now = data ? Date.parse(data.now) : STARTED_AT;
  return {
    now,
    today: dayOf(now),
    known: data !== undefined,
    practice: data?.practice ?? false,
    demo: data?.demo ?? false,
    contact: data?.contact ?? null,
  };
}
