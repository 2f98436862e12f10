/** Restores in one transaction, with no more rights than the database's owner has. */
import { sql, type Transaction } from 'kysely';
import { listForeignKeys, listTables, type Table } from '../db/catalogue';
import type { Db } from '../db/database';
import { appliedMigrations, lockSchema, migrate, refuseNewer } from '../db/migrate';
import type { Tables } from '../db/tables';
import { OperatorError } from '../operatorError';
import { FORMAT_VERSION, Header, Heading, Trailer } from './format';
import { damaged, parseLine, readLines } from './readBackup';

// A server that has only been started leaves counters here, which are nobody's data.
const DISPOSABLE = 'rate_limits';

// The SQLSTATE classes of a value that doesn't parse, and of one that breaks a constraint.
const BAD_DATA = /^2[23][0-9A-Z]{3}$/;

async function refuseUnlessEmpty(trx: Db, { migrations }: Header) {
  for (const { name } of await listTables(trx)) {
    // So that a server which is still running cannot add a row after the check.
    await sql`lock table ${sql.id(name)}`.execute(trx);
    const { rows } = await sql`select from ${sql.id(name)} limit 1`.execute(trx);
    if (rows.length && name !== DISPOSABLE)
      throw new OperatorError(`The database is not empty: ${name} has rows. Restore into a new one.`);
  }
  if ((await appliedMigrations(trx)).some((name) => !migrations.includes(name)))
    throw new OperatorError('This database has newer tables than the backup. Restore into a new one.');
}

/** Rows arrive in any order, and already hold what triggers would add. The keys are checked as they go back on. */
async function withoutKeysOrTriggers<Result>(trx: Db, tables: Table[], work: () => Promise<Result>) {
  const keys = await listForeignKeys(trx);
  const alter = (table: string, change: unknown) => sql`alter table ${sql.id(table)} ${change}`.execute(trx);
  for (const { table, name } of keys) await alter(table, sql`drop constraint ${sql.id(name)}`);
  for (const { name } of tables) await alter(name, sql`disable trigger user`);
  const result = await work();
  await sql`set constraints all immediate`.execute(trx);
  for (const { name } of tables) await alter(name, sql`enable trigger user`);
  for (const { table, name, definition } of keys)
    await alter(table, sql`add constraint ${sql.id(name)} ${sql.raw(definition)}`);
  return result;
}

/** Empties the table, and returns the function that inserts one line of its rows and counts them. */
async function startTable(trx: Db, tables: Table[], heading: Heading) {
  const columns = tables.find(({ name }) => name === heading.table)?.columns ?? [];
  const values = heading.columns.map((name, index) => {
    const type = columns.find((column) => column.name === name)?.type;
    if (!type) throw new OperatorError(`The backup holds ${heading.table}.${name}, which its version lacks.`);
    return sql`(item ->> ${sql.lit(index)})::${sql.raw(type)}`;
  });
  const table = sql.id(heading.table);
  await sql`delete from ${table}`.execute(trx);
  return async (line: string) => {
    const { numAffectedRows } = await sql`
      insert into ${table} (${sql.join(heading.columns.map((name) => sql.id(name)))}) overriding system value
      select ${sql.join(values)} from jsonb_array_elements(${line}::text::jsonb) item`.execute(trx);
    return Number(numAffectedRows);
  };
}

async function loadRows(trx: Db, tables: Table[], lines: AsyncIterable<string>): Promise<number> {
  let insert: Awaited<ReturnType<typeof startTable>> | undefined;
  let trailer: Trailer | undefined;
  let count = 0;
  for await (const line of lines) {
    if (trailer) throw damaged();
    if (insert && line.startsWith('[')) count += await insert(line);
    else {
      const part = parseLine(line, Heading.or(Trailer));
      if ('table' in part) insert = await startTable(trx, tables, part);
      else trailer = part;
    }
  }
  if (trailer?.rows !== count) throw damaged();
  for (const [name, value] of Object.entries(trailer.sequences))
    await sql`select setval(quote_ident(${name}), ${value})`.execute(trx);
  return count;
}

async function restoreLines(trx: Transaction<Tables>, lines: AsyncGenerator<string, void>) {
  const header = parseLine((await lines.next()).value, Header);
  if (header.version > FORMAT_VERSION)
    throw new OperatorError('That backup has a newer format. Upgrade music-social to open it.');
  refuseNewer(header.migrations, 'That backup');
  await lockSchema(trx);
  await refuseUnlessEmpty(trx, header);
  // The rows go into the schema of their own day, and the later migrations carry them forward.
  await migrate(trx, header.migrations);
  const tables = await listTables(trx);
  const count = await withoutKeysOrTriggers(trx, tables, () => loadRows(trx, tables, lines));
  await migrate(trx);
  for (const { name } of await listTables(trx)) await sql`analyze ${sql.id(name)}`.execute(trx);
  return count;
}

/** Resolves to the count of rows. After any failure the database is as it was. */
export async function restore(db: Db, file: string): Promise<number> {
  const lines = readLines(file);
  try {
    return await db.transaction().execute((trx) => restoreLines(trx, lines));
  } catch (error) {
    throw BAD_DATA.test((error as { code?: string }).code ?? '') ? damaged() : error;
  } finally {
    await lines.return();
  }
}
