import type { PracticeHolding } from "@kotsubu/core/api/link";
import type { JSONColumnType } from "kysely";

export interface PracticeTables {
  practiceLogins: {
    loginId: string;
    passwordHash: string;
    accountId: number;
    holdings: JSONColumnType<PracticeHolding[]>;
  };
  practiceConsents: {
    ticketHash: string;
    consentId: string;
    accountId: number;
    returnPath: string;
    allowed: boolean | null;
  };
}
