import type { Generated } from "kysely";

export interface InboxTables {
  inbox: {
    userId: string;
    id: Generated<number>;
    notice: { kind: string };
    createdAt: number;
    read: Generated<boolean>;
    /** The member and the post that a community notice is about. */
    actorId: string | null;
    postId: string | null;
  };
}
