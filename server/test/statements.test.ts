import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { prepared } from '../src/db/prepared';
import { inTransaction } from '../src/db/statements';
import { ok } from './support/client';
import { serverForSuite } from './support/suite';

const server = await serverForSuite({ LOG_LEVEL: 'silent' });
const run = (text) => sql.raw(text).execute(server.db);
const valueOf = async (text) => Object.values((await run(text)).rows[0])[0];

/** Makes the first write to a table fail after it has been applied. A sequence counts tries, since no rollback undoes it. */
async function failOnce(table, condition) {
  const name = `fail_${randomUUID().slice(0, 8)}`;
  await run(`create sequence ${name};
    create function ${name}() returns trigger language plpgsql
      as $$ begin if nextval('${name}') = 1 then raise ${condition}; end if; return null; end $$;
    create trigger ${name} after insert or update on ${table} execute function ${name}()`);
  return () => valueOf(`select last_value::integer from ${name}`);
}

test('a request that loses a deadlock succeeds, and is saved once', async () => {
  const fan = await server.signUp();
  const tries = await failOnce('posts', 'deadlock_detected');
  await ok(fan.post('/posts', { kind: 'text', body: 'Doors' }));
  expect((await ok(fan.get('/me/posts'))).items).toHaveLength(1);
  expect(await tries()).toBe(2);
});

test.each([
  ['built', (table) => sql`insert into ${sql.id(table)} values (${1})`.execute(server.db)],
  ['fixed', (table) => prepared(table, `insert into ${table} values ($1)`)(server.services.pool, 1)],
])('a lone %s statement runs again after a deadlock, and after nothing else', async (kind, insertInto) => {
  await run(`create table ${kind}_locked (n integer); create table ${kind}_refused (n integer)`);
  await failOnce(`${kind}_locked`, 'deadlock_detected');
  await insertInto(`${kind}_locked`);
  expect(await valueOf(`select count(*)::integer from ${kind}_locked`)).toBe(1);

  const tries = await failOnce(`${kind}_refused`, 'unique_violation');
  await expect(insertInto(`${kind}_refused`)).rejects.toMatchObject({ code: '23505' });
  expect(await tries()).toBe(1);
});

test('two transactions that lock in opposite orders both finish', async () => {
  await run('create table tallies (id integer, total integer); insert into tallies values (1, 0), (2, 0)');
  const add = (trx, id) => sql`update tallies set total = total + 1 where id = ${id}`.execute(trx);
  let holding = 0;
  let bothHold;
  const ready = new Promise((resolve) => (bothHold = resolve));
  const addBoth = (first, second) =>
    inTransaction(server.db, async (trx) => {
      await add(trx, first);
      // The embedded database takes them in turn, so there the first must not wait for the second.
      if (++holding === 2 || server.services.embedded) bothHold();
      await ready;
      await add(trx, second);
    });

  await Promise.all([addBoth(1, 2), addBoth(2, 1)]);
  expect(await valueOf('select array_agg(total) from tallies')).toEqual([2, 2]);
  expect(holding).toBeGreaterThanOrEqual(server.services.embedded ? 2 : 3);
});

test('a query is planned once, and outlives a migration that changes its columns', async () => {
  await run('create table widening (n integer); insert into widening values (1)');
  const read = async (db) => (await sql`select * from widening where n = ${1}`.execute(db)).rows;
  await server.db.connection().execute(async (db) => {
    await read(db);
    await read(db);
    const { rows } = await sql`select (generic_plans + custom_plans)::integer as runs
      from pg_prepared_statements where statement like '%from widening%'`.execute(db);
    expect(rows).toEqual([{ runs: 2 }]);
    await sql`alter table widening add column m integer`.execute(db);
    expect(await read(db)).toEqual([{ n: 1, m: null }]);
  });
});

test.each(['disk_full', 'query_canceled', 'lock_not_available'])(
  'after %s the next statement works, and no connection is replaced',
  async (condition) => {
    const { pool } = server.services;
    await run(`create table ${condition} (n integer)`);
    await failOnce(condition, condition);
    const insert = prepared(condition, `insert into ${condition} values ($1)`);
    const discarded = [];
    pool.on('release', (error) => error && discarded.push(error));
    const results = await Promise.allSettled([insert(pool, 1), insert(pool, 2)]);
    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
    expect(discarded).toEqual([]);
  },
);

test('a fixed statement outlives a migration that changes its columns', async () => {
  await run('create table growing (n integer); insert into growing values (1)');
  const read = prepared('growing', 'select * from growing where n = $1');
  await read(server.services.pool, 1);
  await run('alter table growing add column m integer');
  expect(await read(server.services.pool, 1)).toEqual([{ n: 1, m: null }]);
});
