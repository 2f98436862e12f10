/** `npm run gallery -- [screen…]` pictures each screen in every state and both themes, into .cache/gallery. */
import { MINUTE } from '@music-social/core';
import { chromium, type Page } from '@playwright/test';
import fs from 'node:fs';
import { startServer, type TestServer } from '../../server/test/support/server';
import { launchOptions, PHONE } from '../support/browser';
import { savedSession } from '../support/savedSession';
import { type Column, saveContactSheet } from './contactSheet';
import { emptyScene, fullScene, longNamesScene, type Scene } from './scenes';
import { type GalleryScreen, SCREENS, type State, tap } from './screens';

const FOLDER = '.cache/gallery';
const COLUMNS_PER_SHEET = 6;
const SETTLE_MS = 800;
const FAULTS = { loading: { delay: 9000, drop: 'request' }, failed: { status: 500 } } as const;
const SCENES: Record<State, (server: TestServer) => Promise<Scene>> = {
  full: fullScene,
  names: longNamesScene,
  empty: emptyScene,
  loading: fullScene,
  failed: fullScene,
  offline: fullScene,
};

const wanted = process.argv.slice(2);
const screens = SCREENS.filter(({ name }) => !wanted.length || wanted.includes(name));
const statesOf = ({ only, calls }: GalleryScreen) =>
  only ?? (Object.keys(SCENES) as State[]).filter((state) => calls || !(state in FAULTS));

async function reach(page: Page, screen: GalleryScreen, state: State, server: TestServer, scene: Scene) {
  const member = (!screen.as && scene.newcomer) || scene.member;
  await server.behave();
  if (state in FAULTS)
    for (const route of screen.calls ?? []) await server.misbehave({ route, times: 99, ...FAULTS[state] });
  await page.context().setOffline(false);
  await page.setViewportSize(PHONE.viewport);
  await page.emulateMedia({ colorScheme: 'dark' });
  // A page outside the app, so that nothing saves over the fresh start.
  await page.goto(`${server.url}/__test/mail`);
  await page.evaluate(
    (saved) => {
      localStorage.clear();
      Object.assign(localStorage, saved);
    },
    screen.as === 'guest' ? {} : savedSession(member),
  );
  await page.goto(`${server.url}/app/`);
  await page.getByRole('heading').first().waitFor();
  if (state === 'offline') {
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await page.waitForTimeout(SETTLE_MS);
    await page.context().setOffline(true);
  }
  for (const step of screen.steps)
    await (typeof step === 'string' ? tap(page, step) : step({ ...scene, member, page, server }));
  await page.waitForTimeout(SETTLE_MS);
}

const browser = await chromium.launch({ ...launchOptions, args: [...launchOptions.args, '--disable-gpu'] });
const columns = new Map<string, Column>();

/** Each state has a server of its own, so that its faults reach no other. */
async function picture(state: State) {
  const due = screens.filter((screen) => statesOf(screen).includes(state));
  if (!due.length) return;
  const server = await startServer();
  const scene = await SCENES[state](server);
  const page = await browser.newPage({ ...PHONE, serviceWorkers: state === 'offline' ? 'allow' : 'block' });
  page.setDefaultNavigationTimeout(2 * MINUTE);
  for (const screen of due) {
    const caption = `${screen.name}: ${state}`;
    await reach(page, screen, state, server, scene).catch((error) => {
      console.error(`Couldn't reach ${caption}. ${error.message}`);
      process.exitCode = 1;
    });
    const pictures = [await page.screenshot()];
    await page.emulateMedia({ colorScheme: 'light' });
    await page.waitForTimeout(SETTLE_MS / 2);
    columns.set(caption, { caption, pictures: [...pictures, await page.screenshot()] });
    console.log(caption);
  }
  await page.close();
  await server.stop();
}

await Promise.all((Object.keys(SCENES) as State[]).map(picture));
await browser.close();

// A screen's states stay on one sheet, and screens with few of them share one.
const sheets: { name: string; columns: Column[] }[] = [];
for (const screen of screens) {
  const own = statesOf(screen).map((state) => columns.get(`${screen.name}: ${state}`)!);
  const last = sheets.at(-1);
  if (last && last.columns.length + own.length <= COLUMNS_PER_SHEET) last.columns.push(...own);
  else sheets.push({ name: screen.name, columns: own });
}
fs.rmSync(FOLDER, { recursive: true, force: true });
fs.mkdirSync(FOLDER, { recursive: true });
for (const sheet of sheets) await saveContactSheet(sheet.columns, `${FOLDER}/${sheet.name}.png`);
console.log(`Wrote ${sheets.length} contact sheets to ${FOLDER}.`);
