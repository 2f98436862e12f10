/** What the database says it holds, so that backups and upkeep need no list of their own. */
import { sql } from 'kysely';
import type { Db } from './database';
import { MIGRATION_TABLE } from './migrate';

export interface Table {
  name: string;
  /** Stored columns only: the database works out generated ones itself. */
  columns: { name: string; type: string }[];
}

const IN_OUR_SCHEMA = sql`(select oid from pg_namespace where nspname = current_schema())`;

export async function listTables(db: Db): Promise<Table[]> {
  const { rows } = await sql<Table>`
    select c.relname as name, json_agg(
      json_build_object('name', a.attname, 'type', format_type(a.atttypid, a.atttypmod)) order by a.attnum
    ) as columns
    from pg_class c join pg_attribute a on a.attrelid = c.oid
    where c.relnamespace = ${IN_OUR_SCHEMA} and c.relkind = 'r' and c.relname <> ${MIGRATION_TABLE}
      and a.attnum > 0 and not a.attisdropped and a.attgenerated = ''
      and not exists (select from pg_depend d where d.objid = c.oid and d.deptype = 'e')
    group by c.relname order by c.relname`.execute(db);
  return rows;
}

export async function listForeignKeys(db: Db) {
  const { rows } = await sql<{ table: string; name: string; definition: string }>`
    select c.relname as table, k.conname as name, pg_get_constraintdef(k.oid) as definition
    from pg_constraint k join pg_class c on c.oid = k.conrelid
    where k.contype = 'f' and k.connamespace = ${IN_OUR_SCHEMA} order by k.oid`.execute(db);
  return rows;
}

/** The last value of each sequence that has been used. */
export async function readSequences(db: Db): Promise<Record<string, string>> {
  const { rows } = await sql<{ name: string; value: string }>`
    select sequencename as name, last_value::text as value from pg_sequences
    where schemaname = current_schema() and last_value is not null`.execute(db);
  return Object.fromEntries(rows.map(({ name, value }) => [name, value]));
}
