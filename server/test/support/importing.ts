import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { afterAll } from 'vitest';
import { importShows, readShows } from '../../src/features/imports/importShows';
import { importVenues, readVenues } from '../../src/features/imports/importVenues';
import { Report } from '../../src/features/imports/report';
import { type ImportOptions, readSource } from '../../src/features/imports/source';
import type { TestServer } from './server';

/** Imports files into a test server's database. */
export function importersFor(server: TestServer) {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'import-'));
  afterAll(() => fs.rmSync(folder, { recursive: true }));

  function write(content: string | Buffer): string {
    const file = path.join(folder, crypto.randomUUID());
    fs.writeFileSync(file, content);
    return file;
  }

  async function venues(content: string | Buffer, options: ImportOptions = {}) {
    const report = new Report();
    await importVenues(server.db, readVenues(readSource(write(content), options), options), options, report);
    return report;
  }

  async function shows(content: string | Buffer, options: ImportOptions = {}) {
    const report = new Report();
    await importShows(
      server.services,
      readShows(readSource(write(content), options), options),
      options,
      report,
    );
    return report;
  }
  return { folder, write, venues, shows };
}
