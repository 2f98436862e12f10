import type { Page } from '@playwright/test';

/** Call it before the page loads. The function that it returns lists whatever has been animated since. */
export async function watchMotion(page: Page) {
  const moved = new Set<string>();
  await page.exposeFunction('reportMotion', (what: string) => void moved.add(what));
  await page.addInitScript(() => {
    const report = (element: Element, how: string) =>
      Reflect.get(window, 'reportMotion')(`${how}: ${element.ariaLabel ?? element.className}`);

    // CSS tells of its own animations.
    for (const type of ['transitionrun', 'animationstart'])
      addEventListener(type, ({ target }) => report(target as Element, type), true);

    // A script's show as an opacity or transform that takes new values frame after frame.
    const FRAMES_IN_A_ROW = 4;
    const runs = new Map<HTMLElement, { look: string; frame: number; length: number }>();
    let frame = 0;
    requestAnimationFrame(function count() {
      frame++;
      requestAnimationFrame(count);
    });
    new MutationObserver((changes) => {
      for (const element of changes.map(({ target }) => target as HTMLElement)) {
        const look = `${element.style.opacity} ${element.style.transform}`;
        const run = runs.get(element);
        if (run?.look === look || run?.frame === frame) continue;
        const length = run?.frame === frame - 1 ? run.length + 1 : 1;
        runs.set(element, { look, frame, length });
        if (length === FRAMES_IN_A_ROW) report(element, 'script');
      }
    }).observe(document, { subtree: true, attributeFilter: ['style'] });
  });
  return () => [...moved];
}
