import type { Kysely } from "kysely";
import type { Settings } from "../settings";
import type { Tables } from "./tables";

/** The database or a transaction on it. Inside a transaction use only its own handle. */
export type Db = Kysely<Tables>;

export interface Listener {
  onMessage(text: string): void;
  /** The connection is back, and messages sent while it was down are lost. */
  onGap(): void;
}

export interface Database {
  db: Db;
  /** Sends a text of any length to the listener of every server on this database, in order. */
  notify(text: string): Promise<void>;
  listen(listener: Listener): Promise<void>;
  close(): Promise<void>;
}

export async function openDatabase(settings: Settings): Promise<Database> {
  return settings.DATABASE_URL
    ? (await import("./postgres")).openPostgres(settings.DATABASE_URL, settings.DATABASE_CONNECTIONS)
    : (await import("./embedded/open")).openEmbedded(settings.DATA_DIR);
}
