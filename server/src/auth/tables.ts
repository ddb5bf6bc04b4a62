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
  sessions: { tokenHash: string; userId: string; expiresAt: number };
  brokerLinks: { userId: string; accountId: number; status: "active" | "expired"; linkedAt: number };
}
