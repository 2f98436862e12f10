/** Makes a browser's Back work as Android's does. Each taker has one entry in the history, at the same address. */
import type * as Native from './backButton';

let takers: { onBack(): void }[] = [];
let rewinding = false;
let timer: ReturnType<typeof setTimeout> | undefined;

const depth = (): number => history.state?.depth ?? 0;

function matchHistory() {
  if (rewinding) return;
  while (depth() < takers.length) history.pushState({ depth: depth() + 1 }, '');
  rewinding = depth() > takers.length;
  if (rewinding) history.go(takers.length - depth());
}

// One tap may close a sheet and open a screen, which should leave the history as it is.
function matchSoon() {
  clearTimeout(timer);
  timer = setTimeout(matchHistory, 50);
}

addEventListener('popstate', () => {
  if (!rewinding && depth() < takers.length) takers.at(-1)?.onBack();
  rewinding = false;
  matchSoon();
});
// A reload starts from the first tab, so the entries from before it go.
matchSoon();

export const takeBackButton: typeof Native.takeBackButton = (onBack) => {
  const taker = { onBack };
  takers.push(taker);
  if (depth() < takers.length) matchHistory();
  return () => {
    takers = takers.filter((other) => other !== taker);
    matchSoon();
  };
};

export const askBeforeUnload: typeof Native.askBeforeUnload = () => {
  const ask = (event: Event) => event.preventDefault();
  addEventListener('beforeunload', ask);
  return () => removeEventListener('beforeunload', ask);
};
