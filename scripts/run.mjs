/** The npm commands. Each installs and builds what it needs first. */
import os from 'node:os';
import { findChrome } from './chrome.mjs';
import { buildServer, buildWeb, install, run } from './steps.mjs';

const [task, ...args] = process.argv.slice(2);

const build = () => Promise.all([buildServer(), buildWeb()]);
const installChrome = () => findChrome() || run('playwright install chromium');

/** Runs the built command in this process, so that signals reach it. */
async function cli(...words) {
  process.argv = [process.argv[0], 'music-social', ...words];
  await import('../server/dist/cli.js');
}

/** The address at which a phone on the same network reaches this machine. */
function localOrigin() {
  const card = Object.values(os.networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  return `http://${card?.address ?? 'localhost'}:${process.env.PORT ?? 4000}`;
}

const TASKS = {
  build,
  async start() {
    await build();
    await cli('serve');
  },
  async demo() {
    await buildWeb();
    const { register } = await import('tsx/esm/api');
    register();
    await import('../server/demo/main.ts');
  },
  async cli() {
    await (args[0] === 'serve' ? build() : buildServer());
    // npm runs scripts from the root; file names are meant from where the command was typed.
    process.chdir(process.env.INIT_CWD ?? '.');
    await cli(...args);
  },
  async phone() {
    const [platform] = args;
    if (platform !== 'ios' && platform !== 'android') {
      console.error('Usage: npm run phone -- ios|android');
      process.exit(1);
    }
    process.env.PUBLIC_URL ??= localOrigin();
    process.env.HOST ??= '0.0.0.0';
    await TASKS.start();
    await run(`expo run:${platform} --device`, { cwd: 'mobile' });
  },
  async trials() {
    await buildServer();
    const names = args.filter((word) => word !== '--quick').join(' ');
    await run(`vitest run --config server/trials/vitest.config.ts ${names}`, {
      env: { QUICK_TRIALS: args.includes('--quick') ? '1' : '' },
    });
  },
  async bench() {
    await Promise.all([install('bench'), buildServer()]);
    if (!/postgres|embedded|--quick/.test(args.join(' ')) || args.includes('app'))
      await Promise.all([buildWeb(), installChrome()]);
    await run(`tsx bench/main.ts ${args.join(' ')}`);
  },
  async screenshots() {
    await build();
    await run('tsx e2e/screenshots.ts');
  },
  async gallery() {
    await buildWeb();
    await run(`tsx e2e/gallery/main.ts ${args.join(' ')}`);
  },
  async test() {
    await Promise.all([build(), installChrome(), run('npm run lint'), run('npm run types')]);
    for (const script of ['test:api', 'test:app', 'test:browser']) await run(`npm run ${script}`);
  },
};

await install();
await TASKS[task]();
