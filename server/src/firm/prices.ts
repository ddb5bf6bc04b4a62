import type { FeedPrice } from "@kotsubu/core/api/market-operator";
import type { Instant } from "@kotsubu/core/calendar/day";

/** The firm's price feed. Without one, prices come only from the operator's routes. */
export interface PriceSource {
  practice: boolean;
  /** Asked about once a second, on every server. Gives the latest price of whatever has traded since it last did. */
  newTicks(now: Instant): Promise<FeedPrice[]>;
}
