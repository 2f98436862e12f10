import { execFile } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { ROOT } from '../../scripts/steps.mjs';
import { VERSION } from '../src/version';
import { ok } from '../test/support/client';
import { setScene } from '../test/support/scene';
import { newFolder, QUICK, startNode } from './support';

const BUILD_TOOLS = ['expo', 'react-native', 'metro', 'typescript', 'esbuild', 'vitest', '@music-social'];

const run = async (cwd: string, program: string, ...args: string[]) =>
  (await promisify(execFile)(program, args, { cwd, maxBuffer: 2 ** 26 })).stdout.trim();

const SOURCES = {
  async 'a tarball'(folder: string) {
    await run(ROOT, 'npm', 'pack', '--pack-destination', folder);
    return `./music-social-${VERSION}.tgz`;
  },
  // npm clones the last commit, installs its build tools and builds it, which takes minutes.
  ...(!QUICK && { 'a git URL': async () => `git+${pathToFileURL(ROOT)}` }),
};

test.each(Object.entries(SOURCES))(
  'installed in an empty folder from %s, the command serves the product',
  async (_name, source) => {
    const folder = newFolder();
    await run(folder, 'npm', 'install', '--prefix', '.', '--no-audit', '--no-fund', await source(folder));
    const modules = path.join(folder, 'node_modules');
    expect(fs.readdirSync(modules).filter((name) => BUILD_TOOLS.includes(name))).toEqual([]);

    const program = path.join(modules, '.bin/music-social');
    expect(await run(folder, program, '--version')).toBe(VERSION);
    expect(await run(folder, program, '--help')).toMatch(/serve[^]*backup[^]*restore/);

    const node = await startNode({ DATA_DIR: newFolder() }, program);
    const script = /<script src="(\/app\/[^"]+)"/.exec(await ok(node.get('/app/')))?.[1];
    expect((await node.get(script!)).headers.get('content-type')).toContain('javascript');

    // Between them, these need every template, font and data file that the package must carry.
    const { mira } = await setScene(node);
    const meetup = new URL((await ok(mira.get('/meetups'))).items[0].shareUrl).pathname;
    for (const page of [
      `/u/${mira.handle}`,
      '/cities?q=berlin',
      meetup,
      `${meetup}/card.png`,
      `${meetup}/event.ics`,
    ])
      await ok(mira.get(page));
    expect(await node.kill('SIGTERM')).toBe(0);
  },
);
