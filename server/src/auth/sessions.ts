import { hash, randomBytes } from "node:crypto";
import type { DeviceKind } from "@kotsubu/core/api/auth";
import { DAY_MS, HOUR_MS } from "@kotsubu/core/calendar/day";
import type { Context } from "../context";
import { arrayLiteral, arrayParameter, batched } from "../db/batch";
import type { Db } from "../db/database";
import { runPrepared } from "../db/prepared";

const SESSION_LIFE_MS = 30 * DAY_MS;
const IDLE_LIMIT_MS = 14 * DAY_MS;
const NOTE_USE_EVERY_MS = HOUR_MS;

export interface Member {
  id: string;
  role: "user" | "moderator";
  accountId: number | null;
  linkStatus: "active" | "expired" | null;
  tokenHash: string;
  expiresAt: number;
}

export async function issueToken(db: Db, userId: string, device?: DeviceKind): Promise<string> {
  const now = Date.now();
  const token = randomBytes(32).toString("base64url");
  await db
    .insertInto("sessions")
    .values({
      tokenHash: hash("sha256", token),
      userId,
      device,
      createdAt: now,
      usedAt: now,
      expiresAt: now + IDLE_LIMIT_MS,
    })
    .execute();
  return token;
}

// For a session `s` that is used at the instant $2.
const IS_DUE = `s.used_at <= $2::bigint - ${NOTE_USE_EVERY_MS}`;
const RENEWED_EXPIRY = `least(s.created_at + ${SESSION_LIFE_MS}, $2::bigint + ${IDLE_LIMIT_MS})`;

const MEMBERS_SQL = `
  select m.* from unnest(${arrayParameter(1, "text")}) as given (token_hash), lateral (
    select u.id, u.role, l.account_id, l.status as link_status, s.token_hash, ${IS_DUE} as is_due,
      case when ${IS_DUE} then ${RENEWED_EXPIRY} else s.expires_at end as expires_at
    from sessions s join users u on u.id = s.user_id left join broker_links l on l.user_id = u.id
    where s.token_hash = given.token_hash and s.expires_at > $2 offset 0
  ) m`;

const RENEW_SQL = `
  update sessions s set used_at = $2, expires_at = ${RENEWED_EXPIRY} where token_hash in (
    select token_hash from sessions s where token_hash = any($1::text[]) and ${IS_DUE} for no key update skip locked
  )`;

/** One shared read. A session is written to once an hour at most, to put off its idle limit. */
export const memberWithToken = batched<string, Member | undefined>(async (db, tokens) => {
  const hashes = tokens.map((token) => hash("sha256", token));
  const now = Date.now();
  const members = await runPrepared<Member & { isDue: boolean }>(db, MEMBERS_SQL, [
    arrayLiteral(hashes),
    now,
  ]);
  const due = members.filter(({ isDue }) => isDue).map(({ tokenHash }) => tokenHash);
  // Nobody waits for this. If it fails, the session is still due and its next request tries again.
  if (due.length > 0) runPrepared(db, RENEW_SQL, [arrayLiteral(due), now]).catch(() => undefined);
  return hashes.map((tokenHash) => members.find((member) => member.tokenHash === tokenHash));
});

/** Revokes one token or, without a hash, all of the member's. Their sockets close on every server. */
export async function revokeTokens(
  { db, events }: Context,
  userId: string,
  tokenHash?: string,
): Promise<void> {
  const theirs = db.deleteFrom("sessions").where("userId", "=", userId);
  await (tokenHash ? theirs.where("tokenHash", "=", tokenHash) : theirs).execute();
  await events.publish("signedOut", { userId, tokenHash });
}

export async function forgetLapsedSignIns(db: Db): Promise<void> {
  for (const table of ["sessions", "knownSources", "resetCodes"] as const) {
    await db.deleteFrom(table).where("expiresAt", "<=", Date.now()).execute();
  }
}
