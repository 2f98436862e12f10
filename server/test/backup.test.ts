import { sql } from 'kysely';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { backUp } from '../src/backup/backUp';
import { restore } from '../src/backup/restore';
import { explainFailure } from '../src/commands/explainFailure';
import { listForeignKeys } from '../src/db/catalogue';
import { migrate } from '../src/db/migrate';
import { MIGRATIONS } from '../src/db/migrations';
import { Caller, ok } from './support/client';
import { contentsOf } from './support/contents';
import { readScreens, setScene, TAG_ID } from './support/scene';
import { startServer } from './support/server';
import { serverForSuite } from './support/suite';

const FIXTURES = path.join(import.meta.dirname, 'fixtures');
const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'backup-'));
afterAll(() => fs.rmSync(folder, { recursive: true }));

const source = await serverForSuite();
await setScene(source);
const file = path.join(folder, 'whole.backup');
await backUp(source.db, file);

/** A server whose database `fill` has worked on before any migration. */
async function serverAfter(fill, settings = {}) {
  const server = await startServer(settings, undefined, fill);
  onTestFinished(server.stop);
  return server;
}

test('a damaged or newer backup restores nothing, and a whole one restores every table', async () => {
  const bytes = fs.readFileSync(file);
  const text = gunzipSync(bytes).toString();
  const lines = text.trimEnd().split('\n');
  const without = (index) => gzipSync(`${lines.toSpliced(index, 1).join('\n')}\n`);
  const refused = [
    ...[0, 10, bytes.length >> 1, bytes.length - 1].map((length) => [bytes.subarray(0, length), /cut off/]),
    [Buffer.from(bytes).fill(7, 900, 904), /damaged/],
    [Buffer.from('name,lat,lng\n'), /not a backup/],
    [without(-1), /cut off/],
    [without(lines.findLastIndex((line) => line.startsWith('['))), /cut off/],
    [gzipSync(text.replace('"version":1', '"version":2')), /newer format/],
    [gzipSync(text.replace('"migrations":[', '"migrations":["999-later",')), /newer version/],
  ];

  const copy = await serverAfter(async (db) => {
    for (const [content, message] of refused) {
      fs.writeFileSync(`${file}.bad`, content);
      await expect(restore(db, `${file}.bad`)).rejects.toThrow(message);
      expect(await contentsOf(db)).toEqual({});
    }
    // As on a machine where the server has been started once.
    await db.transaction().execute(migrate);
    await restore(db, file);
  });
  const contents = await contentsOf(source.db);
  expect(await contentsOf(copy.db)).toEqual(contents);
  const keysOf = async ({ db }) => (await listForeignKeys(db)).map((key) => JSON.stringify(key)).sort();
  expect(await keysOf(copy)).toEqual(await keysOf(source));
  expect((await sql`select from pg_trigger where tgenabled = 'D'`.execute(copy.db)).rows).toEqual([]);

  await expect(restore(copy.db, file)).rejects.toThrow(/not empty/);
  expect(await contentsOf(copy.db)).toEqual(contents);
});

test('a backup never replaces anything but an ordinary file', async () => {
  const link = path.join(folder, 'latest.backup');
  fs.symlinkSync(file, link);
  for (const target of [link, folder])
    await expect(backUp(source.db, target)).rejects.toThrow('ordinary file');
  expect(fs.readlinkSync(link)).toBe(file);
});

test("a database that holds another program's table is refused in words", async () => {
  const failure = await source.db
    .transaction()
    .execute(async (trx) => {
      await sql`create schema other; set local search_path = other; create table users ()`.execute(trx);
      await migrate(trx);
    })
    .catch(explainFailure);
  expect(failure).toMatch(/"users" already exists.*holds nothing else/);
});

test('an older backup goes through later migrations, and an older server refuses the result', async () => {
  const later = `alter table users add column shout text; update users set shout = upper(handle)`;
  Object.assign(MIGRATIONS, { '999-later': later });
  const { db } = await serverAfter((blank) => restore(blank, file)).finally(
    () => delete MIGRATIONS['999-later'],
  );
  const { rows } = await sql`select shout from users where handle = 'mira'`.execute(db);
  expect(rows).toEqual([{ shout: 'MIRA' }]);
  await expect(db.transaction().execute(migrate)).rejects.toThrow(/newer version/);
});

test.each(fs.readdirSync(FIXTURES).filter((name) => name.endsWith('.backup')))(
  '%s opens whole',
  async (name) => {
    const backup = path.join(FIXTURES, name);
    const then = JSON.parse(fs.readFileSync(backup.replace(/backup$/, 'json'), 'utf8'));
    const server = await serverAfter(async (db) => expect(await restore(db, backup)).toBe(then.rows), {
      PUBLIC_URL: then.publicUrl,
    });
    server.clock.set(then.madeAt);

    const mira = new Caller(server.url, then.session);
    expect(await readScreens(mira, Object.keys(then.screens))).toMatchObject(then.screens);
    await ok(server.get(new URL(then.screens['/me'].photoUrl).pathname));
    for (const scan of [{ token: then.connectToken }, { tagId: TAG_ID }])
      expect((await (await server.signUp()).post('/connections', scan)).status).toBe(201);
  },
);
