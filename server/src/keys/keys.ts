import { hkdfSync, randomBytes } from "node:crypto";
import { Refusal } from "@kotsubu/core/refusal";
import type { FastifyBaseLogger } from "fastify";
import type { Db } from "../db/database";
import type { Settings } from "../settings";
import { keyFileIn, readKeyFile, writeKeyFile } from "./key-file";

export interface KeyTables {
  serverKey: { fingerprint: string };
}

/** The server's secrets, all derived from one key that is never stored in the database. */
export class Keys {
  constructor(readonly serverKey: string) {
    if (!/^[0-9a-f]{64}$/i.test(serverKey))
      throw new Error("The server's key must be 64 hexadecimal digits.");
  }

  /** 32 bytes for one purpose, such as "id-photo". The same on every server of a database. */
  for(purpose: string): Buffer {
    return Buffer.from(hkdfSync("sha256", Buffer.from(this.serverKey, "hex"), "kotsubu", purpose, 32));
  }

  get fingerprint(): string {
    return this.for("fingerprint").toString("hex");
  }
}

export function givenKey(settings: Settings): string | undefined {
  return settings.SERVER_KEY ?? readKeyFile(settings.DATA_DIR);
}

async function recordedFingerprint(db: Db): Promise<string | undefined> {
  return (await db.selectFrom("serverKey").select("fingerprint").executeTakeFirst())?.fingerprint;
}

class WrongKey extends Error {}

/** Only the database's own key is ever used, or what was sealed with another would be unreadable. */
export async function checkedKey(db: Db, settings: Settings): Promise<Keys> {
  const advice = `Copy server.key from the server that made it to ${keyFileIn(settings.DATA_DIR)}, or set SERVER_KEY to its contents.`;
  const serverKey = givenKey(settings);
  if (!serverKey) throw new WrongKey(`This database's key is missing. ${advice}`);
  const keys = new Keys(serverKey);
  if (keys.fingerprint !== (await recordedFingerprint(db)))
    throw new WrongKey(`This database was made with another key. ${advice}`);
  return keys;
}

/**
 * A new database takes the key that is given, or else a new one. A server that joins a shared database without its key
 * does all but seal and unseal, since money and the community need no key.
 */
export async function openKeys(
  db: Db,
  settings: Settings,
  log: FastifyBaseLogger,
): Promise<Pick<Keys, "for">> {
  if (!(await recordedFingerprint(db))) {
    if (!givenKey(settings)) writeKeyFile(settings.DATA_DIR, randomBytes(32).toString("hex"));
    await db
      .insertInto("serverKey")
      .values({ fingerprint: new Keys(givenKey(settings)!).fingerprint })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  return checkedKey(db, settings).catch((error: unknown) => {
    if (!(error instanceof WrongKey) || !settings.DATABASE_URL) throw error;
    log.error(`${error.message} Until then, this server refuses account applications.`);
    return {
      for() {
        throw new Refusal("unavailable");
      },
    };
  });
}
