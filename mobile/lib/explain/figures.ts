import type { Day } from "@kotsubu/core/calendar/day";
import type { NisaFrame } from "@kotsubu/core/nisa/frames";

/** Each piece of jargon, and the reader's own figures that its worked example can use. */
export interface Figures {
  nav: { nav: number; amountYen?: number };
  units: { units: number; nav: number };
  nisa: { frame: NisaFrame; year: number; remainingYen: number };
  trustFee: { percent: number; valueYen?: number };
  marketOrder: { price: number };
  settlement: { pricingDate: Day; settlementDate: Day };
  unrealisedGain: { costYen: number; valueYen: number };
  buyingPower: { buyingPowerYen: number; heldYen?: number; incomingYen?: number };
  averageCost: { avgCost: number; lastPrice: number; isFund: boolean };
  riskLevel: { level: number };
  distribution: { grossYen: number; specialYen: number };
  tax: { gainYen: number; taxYen: number };
}

export type Jargon = keyof Figures;
