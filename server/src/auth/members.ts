import type { User } from "@kotsubu/core/api/auth";
import { isoOf, type Instant } from "@kotsubu/core/calendar/day";
import { foldLoginId } from "@kotsubu/core/members/rules";
import { Refusal } from "@kotsubu/core/refusal";
import { tidyLine } from "@kotsubu/core/text/characters";
import type { Selectable } from "kysely";
import type { Db } from "../db/database";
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

export async function loginIdOf(db: Db, userId: string): Promise<string | null> {
  const stored = await db
    .selectFrom("credentials")
    .select("loginId")
    .where("userId", "=", userId)
    .executeTakeFirst();
  return stored?.loginId ?? null;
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
