import { sql } from 'kysely';
import { listTables } from '../../src/db/catalogue';
import type { Db } from '../../src/db/database';

/** Every row of every table, read another way than a backup reads them. */
export async function contentsOf(db: Db): Promise<Record<string, string[]>> {
  const contents: Record<string, string[]> = {};
  for (const { name } of await listTables(db)) {
    const { rows } = await sql<{
      row: string;
    }>`select to_jsonb(t)::text as row from ${sql.id(name)} t`.execute(db);
    contents[name] = rows.map(({ row }) => row).sort();
  }
  return contents;
}
