import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPoolClient } from "kysely";
import pg from "pg";
import type { Db } from "./database";
import { preparedNameOf } from "./prepared";

/** The database is down, full or busy. The same call may well work later. */
export class DatabaseUnavailable extends Error {
  constructor(cause: unknown) {
    const { message, code } = cause as NodeJS.ErrnoException;
    super(`The database is not available: ${message || code}`);
  }
}

// SQLSTATE classes: connection, deadlock, resources, shutdown, file system; and read-only, as on a demoted primary.
const PASSING_STATES = /^(08|40|53|57|58|25006|25P03)/;

pg.types.setTypeParser(pg.types.builtins.INT8, (text) => {
  const value = Number(text);
  if (!Number.isSafeInteger(value)) throw new RangeError(`${text} is too large to be exact`);
  return value;
});
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);
pg.types.setTypeParser(pg.types.builtins.DATE, String);

function isOutage(error: NodeJS.ErrnoException): boolean {
  if (error.syscall) return true;
  // The driver reports a lost connection only in words.
  return error.code ? PASSING_STATES.test(error.code) : /connection/i.test(error.message);
}

/** PostgreSQL quotes the values that it rejects, and errors end up in logs. */
function withoutValues(error: pg.DatabaseError): Error {
  error.detail = error.where = undefined;
  if (error.code?.startsWith("22")) {
    const masked = error.message.replace(/".*"/s, '"…"');
    error.stack = error.stack?.replace(error.message, masked);
    error.message = masked;
  }
  return error;
}

export function kyselyOver(checkOut: () => Promise<[client: pg.ClientBase, release: () => void]>): Db {
  const pool = {
    async connect(): Promise<PostgresPoolClient> {
      const [client, release] = await checkOut().catch((error: unknown) => {
        throw new DatabaseUnavailable(error);
      });
      const query = (text: string, values: unknown[]): unknown =>
        client.query({ text, values, name: preparedNameOf(text) }).catch((error: pg.DatabaseError) => {
          throw isOutage(error) ? new DatabaseUnavailable(error) : withoutValues(error);
        });
      return { query, release } as PostgresPoolClient;
    },
    end: async (): Promise<void> => {},
  };
  return new Kysely({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
