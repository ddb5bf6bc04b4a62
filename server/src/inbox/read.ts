import type { PositionPage } from "@kotsubu/core/api/community";
import type { Reply } from "@kotsubu/core/api/endpoint";
import { MAX_UNREAD_COUNT, type InboxItem, type listInbox } from "@kotsubu/core/api/inbox";
import { isoOf } from "@kotsubu/core/calendar/day";
import { newestFirst } from "../community/paging";
import { hears, profileText, reachable } from "../community/visibility";
import type { Db } from "../db/database";
import { runPrepared } from "../db/prepared";
import { pageFrom } from "../http/paging";

const EXCERPT_LENGTH = 120;

/** A notice goes when the member or post that it is about may no longer be seen. */
const SHOWN = `i.user_id = $1 and (i.actor_id is null or ${hears("i.actor_id")})
  and (i.post_id is null or (select ${reachable("p")} from posts p where p.id = i.post_id))`;

const PAGE_SQL = `
  select i.id, i.created_at, i.read, i.notice
    || coalesce((
      select jsonb_build_object('userId', u.id, 'name', coalesce(${profileText("u", "display_name")}, '…'))
      from users u where u.id = i.actor_id), '{}')
    || coalesce((
      select jsonb_build_object('postId', coalesce(p.parent_id, p.id), 'excerpt',
        left(p.body, ${EXCERPT_LENGTH}) || case when length(p.body) > ${EXCERPT_LENGTH} then '…' else '' end)
      from posts p where p.id = i.post_id), '{}') as notice
  from inbox i where ${SHOWN} and i.id < $2 order by i.id desc limit $3`;

const UNREAD_SQL = `select from inbox i where ${SHOWN} and not i.read limit ${MAX_UNREAD_COUNT}`;

export async function readInbox(
  db: Db,
  userId: string,
  page: PositionPage,
): Promise<Reply<typeof listInbox>> {
  type Row = Omit<InboxItem, "createdAt"> & { createdAt: number };
  const rows = await runPrepared<Row>(db, PAGE_SQL, [userId, ...newestFirst(page)]);
  const notices = pageFrom(
    rows,
    page.limit,
    (row) => String(row.id),
    (row) => ({ ...row, createdAt: isoOf(row.createdAt) }),
  );
  const unread = await runPrepared(db, UNREAD_SQL, [userId]);
  return { ...notices, unreadCount: unread.length };
}
