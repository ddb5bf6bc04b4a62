import { createHmac, hkdfSync, randomBytes } from "node:crypto";
import { Refusal } from "@kotsubu/core/refusal";
import type { FastifyBaseLogger } from "fastify";
import type { Db } from "../db/database";
import type { Settings } from "../settings";
import { adoptNextKeyFile, keyFileIn, NEXT_KEY_FILE, readKeyFile, writeKeyFile } from "./key-file";

export interface KeyTables {
  serverKey: { fingerprint: string };
}

export interface KeyUses {
  /** 32 bytes for one purpose, such as "id-photo". The same on every server of a database. */
  for(purpose: string): Buffer;
  /** Stands for a network address, and cannot be traced back to it without the key. */
  tagOf(address: string): string | undefined;
}

/** The server's secrets, all derived from one key that is never stored in the database. */
export class Keys implements KeyUses {
  constructor(readonly serverKey: string) {
    if (!/^[0-9a-f]{64}$/i.test(serverKey))
      throw new Error("The server's key must be 64 hexadecimal digits.");
  }

  for(purpose: string): Buffer {
    return Buffer.from(hkdfSync("sha256", Buffer.from(this.serverKey, "hex"), "kotsubu", purpose, 32));
  }

  tagOf(address: string): string {
    return createHmac("sha256", this.for("address")).update(address).digest("hex").slice(0, 32);
  }

  get fingerprint(): string {
    return this.for("fingerprint").toString("hex");
  }
}

export function newServerKey(): string {
  return randomBytes(32).toString("hex");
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
  const fingerprint = await recordedFingerprint(db);
  const nextKey = readKeyFile(settings.DATA_DIR, NEXT_KEY_FILE);
  // A rotation was cut off after the database had moved to its new key.
  if (nextKey && new Keys(nextKey).fingerprint === fingerprint) adoptNextKeyFile(settings.DATA_DIR);
  const serverKey = givenKey(settings);
  if (!serverKey) throw new WrongKey(`This database's key is missing. ${advice}`);
  const keys = new Keys(serverKey);
  if (keys.fingerprint !== fingerprint)
    throw new WrongKey(`This database was made with another key. ${advice}`);
  return keys;
}

/**
 * A new database takes the key that is given, or else a new one. A server that joins a shared database without its key
 * does all but seal and unseal, since money and the community need no key.
 */
export async function openKeys(db: Db, settings: Settings, log: FastifyBaseLogger): Promise<KeyUses> {
  if (!(await recordedFingerprint(db))) {
    if (!givenKey(settings)) writeKeyFile(settings.DATA_DIR, newServerKey());
    await db
      .insertInto("serverKey")
      .values({ fingerprint: new Keys(givenKey(settings)!).fingerprint })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  return checkedKey(db, settings).catch((error: unknown) => {
    if (!(error instanceof WrongKey) || !settings.DATABASE_URL) throw error;
    log.error(
      `${error.message} Until then, this server refuses account applications and authenticator codes.`,
    );
    return {
      for() {
        throw new Refusal("unavailable");
      },
      tagOf: () => undefined,
    };
  });
}
