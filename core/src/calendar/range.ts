import type { ChartRange } from "../api/common";
import { addMonths, type Day } from "./day";

const MONTHS = { "1M": 1, "3M": 3, "1Y": 12, "5Y": 60 };

export function rangeStart(range: Exclude<ChartRange, "1D">, today: Day): Day {
  return addMonths(today, -MONTHS[range]);
}
