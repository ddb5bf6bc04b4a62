import type { Application, Rejection } from "@kotsubu/core/api/application";
import type { ConsentStatus } from "@kotsubu/core/api/link";
import type { Day, Instant } from "@kotsubu/core/calendar/day";
import type { Generated } from "kysely";

export interface AccountTables {
  /** Who held an account before, since its trade records outlive the link. */
  revokedLinks: { userId: string; accountId: number; revokedAt: Instant };
  consents: { id: string; userId: string; tokenHash: string; status: ConsentStatus; expiresAt: number };
  outsideValuation: { valuedOn: Day };
  applications: {
    id: Generated<string>;
    userId: string;
    status: Application["status"];
    sealedAnswers: Buffer | null;
    submittedAt: Instant | null;
    /** `submittedAt` by the real clock. */
    receivedAt: number | null;
    decidedAt: Instant | null;
    reason: Rejection | null;
  };
  idPhotos: { applicationId: string; sealedJpeg: Buffer };
}
