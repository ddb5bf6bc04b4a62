import type { Reply } from "@kotsubu/core/api/endpoint";
import { getService } from "@kotsubu/core/api/service";
import { type Day, dayOf, type Instant } from "@kotsubu/core/calendar/day";
import { useApi } from "./hooks";

interface Service {
  /** The market's day. A practice market's clock can be years from the phone's. */
  today: Day;
  practice: boolean;
  demo: boolean;
  contact: string | null;
}

const STARTED_AT = Date.now();
const UNKNOWN: Service = {
  today: dayOf(STARTED_AT),
  practice: false,
  demo: false,
  contact: null,
};

// The time is left out, so that its readers do not all render again each minute.
function serviceOf({ now, practice, demo, contact }: Reply<typeof getService>): Service {
  return { today: dayOf(Date.parse(now)), practice, demo, contact };
}

export function useService(): Service {
  return useApi(getService, {}, { select: serviceOf }).data ?? UNKNOWN;
}

/** The market's time, to the minute. */
export function useMarketNow(): Instant {
  const { data } = useApi(getService, {});
  return data ? Date.parse(data.now) : STARTED_AT;
}
