/** A throwaway PostgreSQL cluster on a free loopback port, for trials, benchmarks and CI. */
import { execFile, execFileSync } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { createServer } from 'node:net';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

// Debian keeps the server's programs off the PATH, in one folder per version.
const DEBIAN = '/usr/lib/postgresql';

/** The path of one of PostgreSQL's programs. */
export function postgresProgram(name) {
  const versions = fs.existsSync(DEBIAN) ? fs.readdirSync(DEBIAN).sort((a, b) => b - a) : [];
  const folder = [
    ...process.env.PATH.split(path.delimiter),
    ...versions.map((version) => path.join(DEBIAN, version, 'bin')),
  ].find((candidate) => ['initdb', name].every((program) => fs.existsSync(path.join(candidate, program))));
  if (!folder) throw new Error('Install PostgreSQL 15 or later, and put its initdb on the PATH.');
  return path.join(folder, name);
}

export async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** PostgreSQL refuses to run as root. */
function owner() {
  if (process.getuid?.() !== 0) return undefined;
  const idOf = (flag) => Number(execFileSync('id', [flag, 'nobody'], { encoding: 'utf8' }));
  return { uid: idOf('-u'), gid: idOf('-g') };
}

/**
 * Resolves once the cluster accepts connections. It is removed by `remove()`, or when this process exits.
 * @param {Record<string, string | number>} settings Lines for postgresql.conf.
 */
export async function startCluster(settings = {}) {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'music-social-postgres-'));
  const data = path.join(folder, 'data');
  const user = owner();
  if (user) fs.chownSync(folder, user.uid, user.gid);
  const options = { ...user, cwd: folder };
  const run = (name, ...args) => promisify(execFile)(postgresProgram(name), ['-D', data, ...args], options);
  const control = (...args) => run('pg_ctl', '--timeout=120', '--log', path.join(folder, 'log'), ...args);

  function remove() {
    process.off('exit', remove);
    if (fs.existsSync(path.join(data, 'postmaster.pid')))
      execFileSync(postgresProgram('pg_ctl'), ['-D', data, '--mode=immediate', 'stop'], options);
    fs.rmSync(folder, { recursive: true, force: true });
  }
  process.on('exit', remove);

  const port = await freePort();
  await run('initdb', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--locale=C', '--no-sync');
  const lines = Object.entries({
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: '',
    ...settings,
  });
  fs.appendFileSync(
    path.join(data, 'postgresql.conf'),
    lines.map(([name, value]) => `${name} = '${value}'\n`).join(''),
  );
  await control('start');

  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    port,
    start: () => control('start'),
    /** `immediate` is a crash: the next start recovers from the log. */
    stop: (mode = 'fast') => control(`--mode=${mode}`, 'stop'),
    remove,
  };
}
