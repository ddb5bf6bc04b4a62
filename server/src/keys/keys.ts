import { hkdfSync, randomBytes } from "node:crypto";
import type { Db } from "../db/database";
import type { Settings } from "../settings";
import { keyFileIn, readKeyFile, writeKeyFile } from "./key-file";

export interface KeyTables {
  serverKey: { fingerprint: string };
}

/** The server's secrets, all derived from one key that is never stored in the database. */
export class Keys {
  constructor(private readonly serverKey: string) {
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

/** A new database gets a key. From then on it opens only with that key, or what it sealed would be unreadable. */
export async function openKeys(db: Db, settings: Settings): Promise<Keys> {
  const recorded = (): Promise<KeyTables["serverKey"] | undefined> =>
    db.selectFrom("serverKey").select("fingerprint").executeTakeFirst();
  const advice = `Copy server.key from the server that made it to ${keyFileIn(settings.DATA_DIR)}, or set SERVER_KEY to its contents.`;

  if (!(await recorded()) && !givenKey(settings))
    writeKeyFile(settings.DATA_DIR, randomBytes(32).toString("hex"));
  const serverKey = givenKey(settings);
  if (!serverKey) throw new Error(`This database's key is missing. ${advice}`);

  const keys = new Keys(serverKey);
  await db
    .insertInto("serverKey")
    .values({ fingerprint: keys.fingerprint })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  if ((await recorded())?.fingerprint !== keys.fingerprint)
    throw new Error(`This database was made with another key. ${advice}`);
  return keys;
}
