import type { getMembership, User } from "@kotsubu/core/api/auth";
import type { Reply } from "@kotsubu/core/api/endpoint";
import { isoOf, type Instant } from "@kotsubu/core/calendar/day";
import { foldLoginId } from "@kotsubu/core/members/rules";
import { Refusal } from "@kotsubu/core/refusal";
import { tidyLine } from "@kotsubu/core/text/characters";
import type { Selectable } from "kysely";
import { validate as isUuid } from "uuid";
import type { Db } from "../db/database";
import { runPrepared } from "../db/prepared";
import { hashPassword } from "./passwords";
import type { MemberTables } from "./tables";

interface NewMember {
  displayName: string;
  bio?: string;
  role?: User["role"];
  sample?: boolean;
  loginId?: string;
  password?: string;
  createdAt?: Instant;
}

export function userOf({ id, displayName, bio, role, createdAt }: Selectable<MemberTables["users"]>): User {
  return { id, displayName, bio, role, createdAt: isoOf(createdAt) };
}

export async function readUser(db: Db, userId: string): Promise<User> {
  return userOf(await db.selectFrom("users").selectAll().where("id", "=", userId).executeTakeFirstOrThrow());
}

const LOGIN_SQL = `
  select c.login_id, s.active, (select count(*) from recovery_codes r where r.user_id = s.user_id) as codes_left
  from credentials c left join second_steps s using (user_id) where c.user_id = $1`;

export async function readLogin(
  db: Db,
  userId: string,
): Promise<Pick<Reply<typeof getMembership>, "loginId" | "twoStep">> {
  const [login] = await runPrepared<{ loginId: string; active: boolean | null; codesLeft: number }>(
    db,
    LOGIN_SQL,
    [userId],
  );
  return {
    loginId: login?.loginId ?? null,
    twoStep: login?.active ? { recoveryCodesLeft: login.codesLeft } : null,
  };
}

/** The member whom an operator means by a login ID or an ID. Anyone can take another's ID as their login ID. */
export async function memberNamed(db: Db, name: string): Promise<string> {
  const byLoginId = db.selectFrom("credentials").select("userId").where("loginId", "=", foldLoginId(name));
  const [member, another] = await db
    .selectFrom("users")
    .select("id")
    .where("id", "in", isUuid(name) ? [name, byLoginId] : [byLoginId])
    .where("deletedAt", "is", null)
    .execute();
  if (!member) throw new Refusal("unknown_member");
  if (another) throw new Refusal("member_ambiguous");
  return member.id;
}

/** A member without a login ID and password can act only with a token that they were handed. */
export async function createMember(db: Db, member: NewMember): Promise<User> {
  const { displayName, loginId, password, createdAt = Date.now(), ...profile } = member;
  const credentials = loginId &&
    password && { loginId: foldLoginId(loginId), passwordHash: await hashPassword(password) };
  const insert = async (trx: Db): Promise<User> => {
    const user = await trx
      .insertInto("users")
      .values({ ...profile, displayName: tidyLine(displayName), createdAt })
      .returningAll()
      .executeTakeFirstOrThrow();
    if (credentials) {
      await trx
        .insertInto("credentials")
        .values({ userId: user.id, ...credentials })
        .onConflict((conflict) => conflict.doNothing())
        .returning("userId")
        .executeTakeFirstOrThrow(() => new Refusal("login_id_taken"));
    }
    return userOf(user);
  };
  return db.isTransaction ? insert(db) : db.transaction().execute(insert);
}

/** Makes changes to one member's link, application and life take turns. Refuses one who has just been deleted. */
export async function lockMember(trx: Db, userId: string): Promise<void> {
  await trx
    .selectFrom("users")
    .select("id")
    .where("id", "=", userId)
    .where("deletedAt", "is", null)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new Refusal("not_found"));
}
