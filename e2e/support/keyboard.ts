/** Drives a page as someone with no pointer does: only real keys, and only where Tab leads. */
import { expect, type Locator } from '@playwright/test';

const MOST_STOPS = 60;

/** Whether the element has the focus, and if so whether anyone could tell. */
function focusState(element: Element) {
  if (element !== document.activeElement) return 'elsewhere';
  const { x, y, width, height } = element.getBoundingClientRect();
  const inView = element.contains(document.elementFromPoint(x + width / 2, y + height / 2));
  // A field's ring is on the box around it.
  const ring = getComputedStyle(element.matches('input, textarea') ? element.parentElement! : element);
  return inView && ring.outlineStyle !== 'none' && parseFloat(ring.outlineWidth) > 0 ? 'shown' : 'unseen';
}

export async function tabTo(control: Locator, key: 'Tab' | 'Shift+Tab' = 'Tab') {
  await control.waitFor();
  for (let stop = 0; stop < MOST_STOPS && (await control.evaluate(focusState)) === 'elsewhere'; stop++)
    await control.page().keyboard.press(key);
  await expect.poll(() => control.evaluate(focusState), { message: `Focus on ${control}` }).toBe('shown');
}

export async function choose(control: Locator, key: 'Enter' | 'Space' = 'Enter') {
  await tabTo(control);
  await control.page().keyboard.press(key);
}

export async function typeInto(field: Locator, words: string) {
  await tabTo(field);
  await field.page().keyboard.press('ControlOrMeta+A');
  await field.page().keyboard.type(words);
}
