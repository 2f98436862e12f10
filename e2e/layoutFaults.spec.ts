import { expect, test } from '@playwright/test';
import { layoutFaults } from './support/layoutFaults';

const PAGES = [
  ['<p style="width: 90px">Two or three lines of words</p>', []],
  ['<p style="height: 8px; overflow: hidden">Cut</p>', ['Clipped: Cut']],
  ['<p style="width: 20px; white-space: nowrap">Runs on</p>', ['Spills out of its box: Runs on']],
  ['<div>Under</div><div style="margin-top: -1em">Over</div>', ['Overlaps: Under / Over']],
  [
    '<p style="width: 30px; overflow-wrap: anywhere">Narrow</p>',
    ['Squeezed until it breaks: Narrow, in Narrow'],
  ],
  ['<p style="width: 200vw">Wide</p>', ['The page scrolls sideways']],
  [
    '<div style="height: 40px; overflow: auto"><p style="height: 99px">Slit</p></div>',
    ['Too little room to scroll in: Slit'],
  ],
] as const;

test('the layout check finds each kind of fault, and passes text that wraps', async ({ page }) => {
  for (const [html, faults] of PAGES) {
    await page.setContent(html);
    expect(await page.evaluate(layoutFaults)).toEqual(faults);
  }
});
