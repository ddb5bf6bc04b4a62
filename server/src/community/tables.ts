import type { Attachment, Post } from "@kotsubu/core/api/community";
import type { ModerationAction } from "@kotsubu/core/api/moderation";
import type { Frequency } from "@kotsubu/core/api/plans";
import type { Day, Instant } from "@kotsubu/core/calendar/day";
import type { ColumnType, Generated, GeneratedAlways, Selectable } from "kysely";

/** A trade is read afresh, since it may still be open. A plan and a move stay as they were when posted. */
export type Attached =
  | { type: "trade"; accountId: number; orderId: string }
  | {
      type: "plan";
      day: Day;
      frequency: Frequency;
      runCount: number;
      amountYen: number;
      totalInvestedYen: number;
    }
  | Extract<Attachment, { type: "move" }>;

export type TieKind = "follow" | "block" | "mute";
export type ReportTarget = "post" | "profile";

export interface CommunityTables {
  standings: {
    userId: string;
    termsAcceptedAt: Instant | null;
    suspended: Generated<boolean>;
    profileHidden: Generated<boolean>;
  };
  posts: {
    id: Generated<string>;
    position: GeneratedAlways<number>;
    authorId: string;
    parentId: string | null;
    kind: Post["kind"];
    status: Post["status"];
    private: Generated<boolean>;
    listed: GeneratedAlways<boolean>;
    answered: Generated<boolean>;
    showAmounts: Generated<boolean>;
    revision: Generated<number>;
    bestAnswerId: string | null;
    createdAt: Instant;
    requestId: string;
    requestHash: string;
    code: string | null;
    attached: ColumnType<Attached | null, string | null | undefined, null>;
    body: string;
    searchText: string;
  };
  likes: { postId: string; userId: string };
  ties: {
    userId: string;
    kind: TieKind;
    otherId: string;
    position: GeneratedAlways<number>;
    createdAt: Instant;
  };
  reports: {
    id: GeneratedAlways<number>;
    target: ReportTarget;
    targetId: string;
    reporterId: string | null;
    reason: string;
    note: string | null;
    text: string;
    textHash: string;
    open: Generated<boolean>;
    createdAt: Instant;
  };
  moderationLog: {
    id: GeneratedAlways<number>;
    action: ModerationAction;
    moderatorId: string | null;
    targetId: string;
    memberId: string;
    text: string | null;
    createdAt: Instant;
  };
}

export type PostRow = Selectable<CommunityTables["posts"]>;
