const shown = (element: Element) => element.isConnected && getComputedStyle(element).visibility === 'visible';

export function moveFocus(candidates: () => (HTMLElement | null | undefined)[]): void {
  // After the rest of this commit, when a closing dialog has let go of the focus.
  queueMicrotask(() => {
    const active = document.activeElement;
    // A field that took the focus as it opened keeps it.
    if (active?.matches('input, textarea') && shown(active)) return;
    for (const target of candidates()) {
      if (!target) continue;
      if (!target.hasAttribute('tabindex')) target.tabIndex = -1;
      target.focus({ preventScroll: true });
      if (document.activeElement === target) return;
    }
  });
}

/** A browser's screen reader follows the page's live regions instead. */
export function announce(_message: string): void {}
