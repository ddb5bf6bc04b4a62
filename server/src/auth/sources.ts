import { hash, randomBytes } from "node:crypto";
import type { DeviceKind } from "@kotsubu/core/api/auth";
import { DAY_MS } from "@kotsubu/core/calendar/day";
import type { FastifyRequest } from "fastify";
import type { Db } from "../db/database";
import { networkOf } from "../limits/network";
import { GUESSES_FROM_ONE_SOURCE, type Allowance } from "./throttle";

const KNOWN_SOURCE_LIFE_MS = 365 * DAY_MS;
const MAX_KNOWN_SOURCES = 20;
const GUESSES_FROM_ALL_STRANGERS = 50;
const SIGN_INS_FROM_ONE_ADDRESS = 600;

/** Where a sign-in comes from. */
export interface Source {
  address: string;
  /** What is kept of the address. A server without the key keeps nothing, and knows devices only. */
  addressTag: string | undefined;
  device?: DeviceKind;
  deviceKey?: string | null;
}

export function sourceOf(
  { ip, server }: FastifyRequest,
  { device, deviceKey }: Pick<Source, "device" | "deviceKey">,
): Source {
  const address = networkOf(ip);
  return { address, addressTag: server.context.keys.tagOf(address), device, deviceKey };
}

const deviceHash = (deviceKey: string): string => hash("sha256", `device ${deviceKey}`);

/** Remembers a source that has proved the password, and gives the key that its device keeps. */
export async function rememberSource(db: Db, userId: string, { addressTag }: Source): Promise<string> {
  const deviceKey = randomBytes(32).toString("base64url");
  const expiresAt = Date.now() + KNOWN_SOURCE_LIFE_MS;
  await db
    .insertInto("knownSources")
    .values(
      [addressTag, deviceHash(deviceKey)].flatMap((sourceHash) =>
        sourceHash ? { userId, sourceHash, expiresAt } : [],
      ),
    )
    .onConflict((conflict) => conflict.columns(["userId", "sourceHash"]).doUpdateSet({ expiresAt }))
    .execute();
  const surplus = db
    .selectFrom("knownSources")
    .select("sourceHash")
    .where("userId", "=", userId)
    .orderBy("expiresAt", "desc")
    .offset(MAX_KNOWN_SOURCES);
  await db
    .deleteFrom("knownSources")
    .where("userId", "=", userId)
    .where("sourceHash", "in", surplus)
    .execute();
  return deviceKey;
}

/** A device or address that has signed in before has its own allowance, which strangers elsewhere cannot use up. */
export async function recognise(
  db: Db,
  loginId: string,
  { address, addressTag = "", deviceKey }: Source,
): Promise<{ isKnownDevice: boolean; allowances: [Allowance, ...Allowance[]] }> {
  const ofDevice = deviceHash(deviceKey ?? "");
  const known = await db
    .selectFrom("knownSources")
    .innerJoin("credentials", "credentials.userId", "knownSources.userId")
    .select("sourceHash")
    .where("loginId", "=", loginId)
    .where("sourceHash", "in", [addressTag, ofDevice])
    .execute();
  const own = (source: string): Allowance => ({
    key: `sign-in:${source}:${loginId}`,
    limit: GUESSES_FROM_ONE_SOURCE,
  });
  if (known.some(({ sourceHash }) => sourceHash === ofDevice))
    return { isKnownDevice: true, allowances: [own(ofDevice)] };
  const anyId = { key: `sign-in-address:${address}`, limit: SIGN_INS_FROM_ONE_ADDRESS };
  const strangers = { key: `sign-in-strangers:${loginId}`, limit: GUESSES_FROM_ALL_STRANGERS };
  return {
    isKnownDevice: false,
    allowances: [own(address), anyId, ...(known.length > 0 ? [] : [strangers])],
  };
}
