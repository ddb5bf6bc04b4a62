import type { PracticeHolding } from "@kotsubu/core/api/link";
import type { JSONColumnType } from "kysely";

export interface PracticeTables {
  practiceLogins: {
    loginId: string;
    passwordHash: string;
    accountId: number;
    holdings: JSONColumnType<PracticeHolding[]>;
    /** Whether the holdings' values move from day to day, as the demo's do. */
    drifts: boolean;
  };
  practiceConsents: {
    ticketHash: string;
    consentId: string;
    accountId: number;
    returnPath: string;
    allowed: boolean | null;
  };
}
