import type { CommunityNotice } from "@kotsubu/core/api/community-notices";
import type { Notice } from "@kotsubu/core/api/inbox";
import type { Instant } from "@kotsubu/core/calendar/day";
import { sql } from "kysely";
import type { Db } from "../db/database";

export interface AddressedNotice {
  userId: string;
  notice: Exclude<Notice, CommunityNotice>;
}

/** One statement for any number of notices. After the commit, send these members `inbox.changed`. */
export async function addNotices(db: Db, notices: AddressedNotice[], now: Instant): Promise<void> {
  if (notices.length === 0) return;
  await sql`
    insert into inbox (user_id, notice, created_at)
    select "userId", notice, ${now}::bigint
    from jsonb_to_recordset(${JSON.stringify(notices)}::jsonb) as given ("userId" uuid, notice jsonb)
  `.execute(db);
}
