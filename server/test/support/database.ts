/** A new, empty database for each test server: in memory, or on PostgreSQL when TEST_DATABASE_URL is set. */
import { PGlite } from '@electric-sql/pglite';
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { fileURLToPath } from 'node:url';
import pg from 'pg';
import { type Embedded, EXTENSIONS } from '../../src/db/embedded';

const BLANK = fileURLToPath(new URL('../../../.cache/blank-database.tar', import.meta.url));

/** Loading a saved blank cluster is several times quicker than creating one. */
async function blankCluster(): Promise<Blob> {
  if (!fs.existsSync(BLANK)) {
    const pglite = await PGlite.create();
    const draft = `${BLANK}.${randomUUID()}`;
    fs.mkdirSync(new URL('../../../.cache', import.meta.url), { recursive: true });
    fs.writeFileSync(draft, Buffer.from(await (await pglite.dumpDataDir('none')).arrayBuffer()));
    fs.renameSync(draft, BLANK);
    await pglite.close();
  }
  return new Blob([fs.readFileSync(BLANK)]);
}

export async function inMemoryDatabase(): Promise<Embedded> {
  const pglite = await PGlite.create({ loadDataDir: await blankCluster(), extensions: EXTENSIONS });
  return { pglite, close: () => pglite.close() };
}

export async function postgresDatabase(clusterUrl: string) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const administer = async (statement: string) => {
    const client = new pg.Client(clusterUrl);
    await client.connect();
    await client.query(statement).finally(() => client.end());
  };
  await administer(`create database ${name}`);
  return {
    url: new URL(name, clusterUrl).href,
    drop: () => administer(`drop database ${name} with (force)`),
  };
}
