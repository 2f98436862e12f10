import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import fs from 'node:fs';
import sharp from 'sharp';

const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const CONTROLS =
  'button, input:not([type=hidden]), textarea, [role=button], [role=tab], [role=checkbox], [role=radio], [role=switch]';

const smallControls = (page: Page) =>
  page.locator(CONTROLS).evaluateAll((controls: HTMLElement[]) =>
    controls
      .filter(
        (control) =>
          control.checkVisibility({ visibilityProperty: true }) && !control.closest('[aria-hidden=true]'),
      )
      // The calendar marks its month captions as disabled buttons, which nobody can press.
      .filter((control) => control.ariaDisabled !== 'true')
      .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44)
      .map((control) => control.ariaLabel ?? control.textContent),
  );

/** Checks what is on screen against WCAG 2.2 AA in both themes. With SHOTS set to a folder, also saves its picture. */
export async function checkScreen(page: Page, name: string) {
  const pictures: Buffer[] = [];
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    // A theme or sheet may still be settling on a busy machine; a real violation stays.
    const violations = async () =>
      (await new AxeBuilder({ page }).setLegacyMode().withTags(WCAG_AA).analyze()).violations.flatMap(
        ({ id, nodes }) =>
          nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)}`),
      );
    await expect.poll(violations, { message: `${name}, ${colorScheme}` }).toEqual([]);
    if (process.env.SHOTS) pictures.unshift(await page.screenshot());
  }
  expect(await smallControls(page), `${name}: targets under 44 points`).toEqual([]);
  if (!process.env.SHOTS) return;
  fs.mkdirSync(process.env.SHOTS, { recursive: true });
  await sharp(pictures, { join: { across: 2, shim: 12, background: 'grey' } }).toFile(
    `${process.env.SHOTS}/${name}.png`,
  );
}
