import { expect, type Page } from '@playwright/test';
import type Axe from 'axe-core';
import fs from 'node:fs';
import { createRequire } from 'node:module';
import sharp from 'sharp';
import { layoutFaults } from './layoutFaults';

declare const axe: typeof Axe;

const AXE = fs.readFileSync(createRequire(import.meta.url).resolve('axe-core/axe.min.js'), 'utf8');
const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
/** The themes differ in colour alone, and these are the rules that look at it. */
const COLOUR_RULES = ['color-contrast', 'link-in-text-block'];
const CONTROLS =
  'button, a.button, input:not([type=hidden]), textarea, [role=button], [role=link], [role=tab], [role=checkbox], [role=radio], [role=switch]';
const SMALL_PHONE = { width: 320, height: 568 };

const violations = (page: Page, runOnly: string[]) =>
  page.evaluate(async (only) => {
    const results = await axe.run({
      runOnly: only,
      resultTypes: ['violations'],
      selectors: false,
      preload: false,
    });
    return results.violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)}`),
    );
  }, runOnly);

const smallControls = (page: Page) =>
  page.locator(CONTROLS).evaluateAll((controls: HTMLElement[]) =>
    controls
      .filter(
        (control) =>
          control.checkVisibility({ visibilityProperty: true }) && !control.closest('[aria-hidden=true]'),
      )
      .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44)
      .map((control) => `Under 44 points: ${control.ariaLabel ?? control.textContent}`),
  );

/** A new setting reaches the app in one frame, is drawn in the next, and is measured by lists in the third. */
const drawn = (page: Page) =>
  page.evaluate(async () => {
    for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
  });

/**
 * Checks what is on screen against WCAG 2.2 AA in both themes, then with text at 200% on the smallest phone.
 * With SHOTS set to a folder, also saves the three pictures.
 */
export async function checkScreen(page: Page, name: string) {
  const pictures: Buffer[] = [];
  async function expectNo(faults: () => Promise<string[]>, setting: string) {
    await drawn(page);
    // A sheet or list may still be settling on a busy machine; a real fault stays.
    await expect.poll(faults, { message: `${name}, ${setting}` }).toEqual([]);
    if (process.env.SHOTS) pictures.push(await page.screenshot());
  }
  const layout = async () => [...(await smallControls(page)), ...(await page.evaluate(layoutFaults))];

  if (await page.evaluate(() => typeof axe === 'undefined')) await page.evaluate(`${AXE};0`);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expectNo(async () => [...(await violations(page, WCAG_AA)), ...(await layout())], 'dark');
  await page.emulateMedia({ colorScheme: 'light' });
  await expectNo(() => violations(page, COLOUR_RULES), 'light');

  // The same setting as "Font size" in the browser's preferences.
  const browser = await page.context().newCDPSession(page);
  const setText = (standard: number) => browser.send('Page.setFontSizes', { fontSizes: { standard } });
  const usual = page.viewportSize()!;
  await Promise.all([
    page.emulateMedia({ colorScheme: 'dark' }),
    page.setViewportSize(SMALL_PHONE),
    setText(32),
  ]);
  await expectNo(layout, 'text at 200%');
  await Promise.all([page.setViewportSize(usual), setText(16)]);
  await drawn(page);

  if (!process.env.SHOTS) return;
  fs.mkdirSync(process.env.SHOTS, { recursive: true });
  await sharp(pictures, { join: { across: 3, shim: 12, background: 'grey' } }).toFile(
    `${process.env.SHOTS}/${name}.png`,
  );
}
