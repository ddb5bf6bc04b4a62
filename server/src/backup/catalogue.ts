import { sql } from "kysely";
import type { Db } from "../db/database";

/** Names come quoted by PostgreSQL itself, ready to go into a statement. */
interface StoredTable {
  name: string;
  /** Those that can be written: computed columns are left out. */
  columns: string;
  holdsFiles: boolean;
}

/** Read from the database, so that a new table is in every backup without anyone listing it. */
export async function storedTables(db: Db): Promise<StoredTable[]> {
  const { rows } = await sql<StoredTable>`
    select quote_ident(c.relname) as name,
      string_agg(quote_ident(a.attname), ', ' order by a.attnum) filter (where a.attgenerated = '') as columns,
      bool_or(a.atttypid = 'bytea'::regtype) as holds_files
    from pg_class c join pg_attribute a on a.attrelid = c.oid and a.attnum > 0 and not a.attisdropped
    where c.relkind = 'r' and c.relnamespace = current_schema()::regnamespace and c.relname <> 'migrations'
    group by c.relname order by c.relname`.execute(db);
  return rows;
}

export async function foreignKeys(db: Db): Promise<{ drop: string; add: string }[]> {
  const { rows } = await sql<{ drop: string; add: string }>`
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
      format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
    from pg_constraint where contype = 'f' and conparentid = 0 and connamespace = current_schema()::regnamespace`.execute(
    db,
  );
  return rows;
}

export async function usedSequences(db: Db): Promise<{ name: string; lastValue: string }[]> {
  const { rows } = await sql<{ name: string; lastValue: string }>`
    select quote_ident(sequencename) as name, last_value::text from pg_sequences
    where schemaname = current_schema() and last_value is not null`.execute(db);
  return rows;
}
