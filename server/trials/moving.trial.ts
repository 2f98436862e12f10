import { sql } from 'kysely';
import path from 'node:path';
import { expect, test } from 'vitest';
import { readConfig } from '../src/config';
import { connectDatabase, type Db } from '../src/db/database';
import { ok } from '../test/support/client';
import { contentsOf } from '../test/support/contents';
import { readScreens, setScene, TAG_ID } from '../test/support/scene';
import { clusterForSuite, command, newFolder, startNode } from './support';

const cluster = await clusterForSuite();

async function inside<Result>(settings: Record<string, string>, work: (db: Db) => Promise<Result>) {
  const database = await connectDatabase(readConfig(settings));
  return work(database.db).finally(database.close);
}

test("a command that is run without the server's settings says that its database is new", async () => {
  const settings = { DATA_DIR: newFolder() };
  expect((await command(['reports'], settings)).output).toContain(`new database in ${settings.DATA_DIR}`);
  expect((await command(['reports'], settings)).output).toBe('No reports.\n');
});

test('a backup of the embedded database restores into PostgreSQL, and back again', async () => {
  const embedded = { DATA_DIR: newFolder() };
  const file = path.join(newFolder(), 'move.backup');
  const small = await startNode(embedded);
  const { mira } = await setScene(small);
  const screens = await readScreens(mira);
  const photo = new URL((await ok(mira.get('/me'))).photoUrl).pathname;
  const jpeg = await ok(small.get(photo));
  const { token } = await ok(mira.get('/connect/code'));
  const email = 'midway@example.com';
  await ok(small.post('/auth/code', { email }));
  const code = await small.latestCode(email);

  expect(await command(['backup', file], embedded)).toEqual({
    code: 1,
    output: expect.stringContaining('in use'),
  });
  expect(await small.kill('SIGTERM')).toBe(0);
  expect(await command(['backup', file], embedded)).toMatchObject({ code: 0 });

  // A hosted database gives its customer no more than this.
  await inside({ DATABASE_URL: cluster.url }, async (db) => {
    await sql`create role tenant login`.execute(db);
    await sql`create database rented owner tenant`.execute(db);
  });
  const postgres = { DATABASE_URL: `postgres://tenant@127.0.0.1:${cluster.port}/rented` };
  expect(await command(['restore', file], postgres)).toMatchObject({ code: 0 });
  const contents = await inside(embedded, contentsOf);
  expect(await inside(postgres, contentsOf)).toEqual(contents);
  expect(await command(['restore', file], postgres)).toEqual({
    code: 1,
    output: expect.stringContaining('not empty'),
  });

  const again = { DATA_DIR: newFolder() };
  expect(await command(['backup', file], postgres)).toMatchObject({ code: 0 });
  expect(await command(['restore', file], again)).toMatchObject({ code: 0 });
  expect(await inside(again, contentsOf)).toEqual(contents);

  const large = await startNode(postgres);
  expect(await readScreens(large.as(mira))).toEqual(screens);
  expect(await ok(large.get(photo))).toBe(jpeg);
  await ok(large.post('/auth/verify', { email, code }));
  for (const scan of [{ token }, { tagId: TAG_ID }])
    expect((await (await large.signUp()).post('/connections', scan)).status).toBe(201);
  console.log(
    `${Object.keys(contents).length} tables and ${Object.values(contents).flat().length} rows match`,
  );
});
