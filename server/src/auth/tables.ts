import type { DeviceKind } from "@kotsubu/core/api/auth";
import type { Generated } from "kysely";

export interface MemberTables {
  users: {
    id: Generated<string>;
    displayName: string;
    bio: string | null;
    role: Generated<"user" | "moderator">;
    sample: Generated<boolean>;
    createdAt: number;
    deletedAt: number | null;
  };
  credentials: { userId: string; loginId: string; passwordHash: string };
  knownSources: { userId: string; sourceHash: string; expiresAt: number };
  secondSteps: {
    userId: string;
    sealedKey: Buffer;
    active: Generated<boolean>;
    lastPeriod: Generated<number>;
  };
  recoveryCodes: { userId: string; codeHash: string };
  resetCodes: { userId: string; codeHash: string; expiresAt: number };
  sessions: {
    id: Generated<number>;
    tokenHash: string;
    userId: string;
    device: DeviceKind | null;
    createdAt: number;
    usedAt: number;
    expiresAt: number;
  };
  brokerLinks: { userId: string; accountId: number; status: "active" | "expired"; linkedAt: number };
}
