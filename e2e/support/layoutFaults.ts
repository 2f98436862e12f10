/** Runs in the page, so it can use nothing from outside itself. Lists the text in front that cannot be read whole. */
export function layoutFaults(): string[] {
  const SLACK = 2;
  /** Any longer word may have to break on a narrow screen. */
  const SHORT_WORD = /^\p{Script=Latin}{2,11}[.,?!:]?$/u;
  const LEAST_SCROLL_HEIGHT = 110;

  const front = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
  const faults = new Set<string>();
  const pieces: { words: string; box: DOMRect; node: Node; layer: Element | null }[] = [];
  const scrolls = (overflow: string) => overflow === 'auto' || overflow === 'scroll';
  const range = document.createRange();

  if (document.documentElement.scrollWidth > innerWidth) faults.add('The page scrolls sideways');

  /** Checks a line against the boxes around it, and returns the scrolling area or toast that it moves with. */
  function layerOf(words: string, line: DOMRect, start: Element): Element | null {
    let floating = false;
    for (
      let parent: Element | null = start;
      parent && parent !== document.body;
      parent = parent.parentElement
    ) {
      const { overflowX, overflowY, position, display } = getComputedStyle(parent);
      if (display === 'inline' || display === 'contents') continue;
      const box = parent.getBoundingClientRect();
      const wide = line.left < box.left - SLACK || line.right > box.right + SLACK;
      const tall = line.top < box.top - SLACK || line.bottom > box.bottom + SLACK;
      if (scrolls(overflowX) || scrolls(overflowY)) {
        // A strip of chips is made to scroll sideways, and only sideways.
        if (scrolls(overflowY) ? wide || line.right > innerWidth + SLACK : tall)
          faults.add(`Clipped: ${words}`);
        if (parent.scrollHeight > parent.clientHeight + SLACK && box.height < LEAST_SCROLL_HEIGHT)
          faults.add(`Too little room to scroll in: ${parent.textContent?.slice(0, 40)}`);
        return parent;
      }
      if ((wide || tall) && overflowX !== 'visible') faults.add(`Clipped: ${words}`);
      else if ((wide || tall) && !floating) faults.add(`Spills out of its box: ${words}`);
      floating ||= position === 'absolute';
      if (parent.role === 'status' || position === 'fixed') return parent;
    }
    if (line.left < -SLACK || line.right > innerWidth + SLACK) faults.add(`Off the screen: ${words}`);
    return null;
  }

  const walker = document.createTreeWalker(front, NodeFilter.SHOW_TEXT | NodeFilter.SHOW_ELEMENT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const picture = node instanceof Element && node.matches('svg, input:not([type=hidden]), textarea');
    const words = picture ? `<${node.localName}>` : (node.nodeValue?.trim().slice(0, 40) ?? '');
    const parent = node.parentElement!;
    if (!words || !parent.checkVisibility({ visibilityProperty: true, opacityProperty: true })) continue;
    // A map's labels move with it, past its edges and each other.
    if (parent.closest('.leaflet-container')) continue;

    const add = ({ x, y, width, height }: DOMRect) => {
      // A line's box is taller than its letters.
      const box = new DOMRect(x, y + height * 0.15, width, height * 0.7);
      pieces.push({ words, box, node, layer: layerOf(words, box, parent) });
    };
    if (picture) add(node.getBoundingClientRect());
    // Word by word, since a space may hang past the end of its line.
    for (const { 0: word, index } of node.nodeValue?.matchAll(/\S+/g) ?? []) {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const parts = [...range.getClientRects()].filter(({ width }) => width >= 1);
      parts.forEach(add);
      if (SHORT_WORD.test(word) && new Set(parts.map(({ top }) => top)).size > 1)
        faults.add(`Squeezed until it breaks: ${word}, in ${words}`);
    }
  }

  for (const [index, one] of pieces.entries()) {
    for (const other of pieces.slice(index + 1)) {
      const across = Math.min(one.box.right, other.box.right) - Math.max(one.box.left, other.box.left);
      const down = Math.min(one.box.bottom, other.box.bottom) - Math.max(one.box.top, other.box.top);
      if (one.node !== other.node && one.layer === other.layer && across > SLACK && down > SLACK)
        faults.add(`Overlaps: ${one.words} / ${other.words}`);
    }
  }
  return [...faults];
}
