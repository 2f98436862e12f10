/** Browsers offer service workers only on https and localhost. */
export function prepareOfflineStart(): void {
  navigator.serviceWorker?.register('/app/offline-worker.js').catch(() => undefined);
}
