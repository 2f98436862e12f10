/** Runs the built command in processes of its own, as an operator would. */
import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { afterAll, afterEach, expect } from 'vitest';
import { freePort, startCluster } from '../../scripts/postgres.mjs';
import { Caller, ok, type Reply, Visitor } from '../test/support/client';
import { postgresDatabase } from '../test/support/database';

export const QUICK = Boolean(process.env.QUICK_TRIALS);

const CLI = fileURLToPath(new URL('../dist/cli.js', import.meta.url));
const MAIL = /── Mail to (.+) ──\nSubject: (.+)\n\n/g;

type Settings = Record<string, string>;

const scratch = fs.mkdtempSync(path.join(os.tmpdir(), 'music-social-trial-'));
const running = new Set<ChildProcess>();

afterEach(async () => {
  await Promise.all([...running].map((child) => child.kill('SIGKILL') && once(child, 'close')));
});
afterAll(() => fs.rmSync(scratch, { recursive: true, force: true }));

export const newFolder = () => fs.mkdtempSync(path.join(scratch, 'folder-'));

export async function clusterForSuite() {
  const cluster = await startCluster();
  afterAll(cluster.remove);
  return {
    ...cluster,
    newDatabase: async () => ({ DATABASE_URL: (await postgresDatabase(cluster.url)).url }),
  };
}

function launch(args: string[], settings: Settings, program = CLI) {
  // None of the caller's own settings, so that a trial can never reach their database or mail server.
  const child = spawn(process.execPath, [program, ...args], { cwd: scratch, env: settings });
  running.add(child);
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.setEncoding('utf8').on('data', (text) => (output += text));
  const exited = once(child, 'close').then(([code]) => {
    running.delete(child);
    return code as number | null;
  });
  return { child, exited, output: () => output };
}

export async function command(args: string[], settings: Settings) {
  const { exited, output } = launch(args, settings);
  return { code: await exited, output: output() };
}

/** A server process. It keeps its port across restarts, and its mail is read from what it prints. */
export class ServerNode extends Visitor {
  process!: ReturnType<typeof launch>;

  constructor(
    readonly settings: Settings,
    readonly program?: string,
  ) {
    super(`http://127.0.0.1:${settings.PORT}`);
  }

  async start() {
    this.process = launch(['serve'], this.settings, this.program);
    const { child, output } = this.process;
    while (!output().includes('/app/')) {
      if (!running.has(child)) throw new Error(`The server didn't start:\n${output()}`);
      await sleep(50);
    }
    await ok(this.get('/health'));
    return this;
  }

  kill(signal: NodeJS.Signals = 'SIGKILL') {
    this.process.child.kill(signal);
    return this.process.exited;
  }

  /** The same session, calling this node. */
  as = ({ token }: { token?: string }) => new Caller(this.url, token);

  override async mailTo(email: string) {
    const printed = () =>
      [...this.process.output().matchAll(MAIL)]
        .map(([, to = '', subject = '']) => ({ to, subject, text: '' }))
        .filter(({ to }) => to === email);
    // A mail is printed before its request is answered, but comes down another pipe.
    await sleep(100);
    await expect.poll(printed).not.toEqual([]);
    return printed();
  }
}

export const startNode = async (settings: Settings, program?: string) =>
  new ServerNode(
    { PORT: String(await freePort()), PUBLIC_URL: 'http://trial.test', ...settings },
    program,
  ).start();

/** Started at the same moment, so that they also race to migrate. */
export const startPair = (settings: Settings) => Promise.all([startNode(settings), startNode(settings)]);

/** Every page of a list that runs newest first, oldest first. */
export async function history(caller: Caller, list: string): Promise<Reply['body'][]> {
  const items = [];
  for (let page = { items: [], next: '' }; page.next !== null; items.push(...page.items))
    page = await ok(caller.get(page.next ? `${list}?before=${page.next}` : list));
  return items.reverse();
}
