/** A browser hands a link over as `/app/?link=URL`. */
export function watchOpenedLinks(onLink: (url: string) => void): () => void {
  const link = new URLSearchParams(window.location.search).get('link');
  if (link) {
    // So that a reload does not open it again.
    window.history.replaceState(null, '', window.location.pathname);
    onLink(link);
  }
  return () => undefined;
}
