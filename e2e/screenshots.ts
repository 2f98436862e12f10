/** Takes the README's pictures from the demo's made-up people and shows. */
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { seedDemo } from '../server/src/demo/seed';
import { sendTo } from '../server/src/demo/target';
import { startServer } from '../server/test/support/server';
import { launchOptions, PHONE } from './support/browser';
import { savedSession } from './support/savedSession';

const SCENES = [
  { tab: 'Connect', colorScheme: 'dark' },
  { tab: 'Shows', colorScheme: 'dark' },
  { tab: 'People', colorScheme: 'light' },
  { tab: 'Journal', colorScheme: 'light' },
] as const;

const server = await startServer();
const { mira } = await seedDemo(
  { send: sendTo(server.url), latestCode: (email) => server.latestCode(email) },
  new Date(),
);
const browser = await chromium.launch(launchOptions);
const page = await browser.newPage({ ...PHONE, deviceScaleFactor: 1.5 });
await page.addInitScript((saved) => Object.assign(localStorage, saved), savedSession(mira));
await page.goto(`${server.url}/app/`);

const pictures = [];
for (const { tab, colorScheme } of SCENES) {
  await page.emulateMedia({ colorScheme });
  await page.getByRole('tab', { name: tab }).click();
  await page.waitForTimeout(2000);
  pictures.push(await page.screenshot());
}
await sharp(pictures, { join: { across: SCENES.length, shim: 24, background: '#6B7894' } })
  .png({ palette: true })
  .toFile('docs/screens.png');
await browser.close();
await server.stop();
