import { hash, randomBytes } from "node:crypto";
import { DAY_MS } from "@kotsubu/core/calendar/day";
import type { Context } from "../context";
import { arrayLiteral, arrayParameter, batched } from "../db/batch";
import type { Db } from "../db/database";
import { runPrepared } from "../db/prepared";

const SESSION_LIFE_MS = 30 * DAY_MS;

export interface Member {
  id: string;
  role: "user" | "moderator";
  accountId: number | null;
  linkStatus: "active" | "expired" | null;
  tokenHash: string;
  expiresAt: number;
}

export async function issueToken(db: Db, userId: string): Promise<string> {
  const token = randomBytes(32).toString("base64url");
  await db
    .insertInto("sessions")
    .values({ tokenHash: hash("sha256", token), userId, expiresAt: Date.now() + SESSION_LIFE_MS })
    .execute();
  return token;
}

const MEMBERS_SQL = `
  select m.* from unnest(${arrayParameter(1, "text")}) as given (token_hash), lateral (
    select u.id, u.role, l.account_id, l.status as link_status, s.token_hash, s.expires_at
    from sessions s join users u on u.id = s.user_id left join broker_links l on l.user_id = u.id
    where s.token_hash = given.token_hash and s.expires_at > $2 offset 0
  ) m`;

export const memberWithToken = batched<string, Member | undefined>(async (db, tokens) => {
  const hashes = tokens.map((token) => hash("sha256", token));
  const members = await runPrepared<Member>(db, MEMBERS_SQL, [arrayLiteral(hashes), Date.now()]);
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

export async function revokeOtherTokens({ db, events }: Context, member: Member): Promise<void> {
  const revoked = await db
    .deleteFrom("sessions")
    .where("userId", "=", member.id)
    .where("tokenHash", "!=", member.tokenHash)
    .returning(["userId", "tokenHash"])
    .execute();
  await events.publish("signedOut", ...revoked);
}

export async function forgetLapsedSignIns(db: Db): Promise<void> {
  for (const table of ["sessions", "knownSources"] as const) {
    await db.deleteFrom(table).where("expiresAt", "<=", Date.now()).execute();
  }
}
