export function watchNetwork(onChange: (online: boolean) => void): () => void {
  const listening = new AbortController();
  const report = () => onChange(navigator.onLine);
  for (const event of ['online', 'offline']) window.addEventListener(event, report, listening);
  report();
  return () => listening.abort();
}
