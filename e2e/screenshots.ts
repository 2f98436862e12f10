/** Takes the README's pictures from the demo's made-up people and shows. */
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { seedDemo } from '../server/demo/seed';
import { sendTo } from '../server/demo/target';
import { startServer } from '../server/test/support/server';
import { Caller, ok } from '../server/test/support/client';
import { launchOptions, PHONE } from './support/browser';
import { savedSession } from './support/savedSession';
import { pasteLink } from './support/scan';
import { button } from './support/test';

const SCENES = [
  { tab: 'Connect', colorScheme: 'dark' },
  { tab: 'Shows', colorScheme: 'dark' },
  { tab: 'Journal', colorScheme: 'light' },
] as const;

const server = await startServer();
const { mira, theo } = await seedDemo(
  { send: sendTo(server.url), latestCode: (email) => server.latestCode(email) },
  new Date(),
);
const browser = await chromium.launch(launchOptions);
const page = await browser.newPage({ ...PHONE, deviceScaleFactor: 1.5, reducedMotion: 'no-preference' });
await page.addInitScript((saved) => Object.assign(localStorage, saved), savedSession(mira));
await page.goto(`${server.url}/app/`);

const pictures = [];
for (const { tab, colorScheme } of SCENES) {
  await page.emulateMedia({ colorScheme });
  await page.getByRole('tab', { name: tab }).click();
  await page.waitForTimeout(2000);
  pictures.push(await page.screenshot());
}
await page.emulateMedia({ colorScheme: 'dark' });
await pasteLink(page, (await ok(new Caller(server.url, theo.token).get('/connect/code'))).url);
await button(page, 'Save').click();
await page.getByText("You're connected.").waitFor();
await page.waitForTimeout(2000);
pictures.splice(1, 0, await page.screenshot());

await sharp(pictures, { join: { across: pictures.length, shim: 24, background: '#6B7894' } })
  .png({ palette: true })
  .toFile('docs/screens.png');
await browser.close();
await server.stop();
