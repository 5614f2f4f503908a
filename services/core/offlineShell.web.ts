/** If the browser declines either request, the app still works as long as its server can be reached. */
export function keepAppOnDevice(): void {
  // Without this a browser that is short of space may drop the database, unsynced changes included.
  navigator.storage.persist().catch(() => undefined);
  if (!__DEV__) navigator.serviceWorker?.register('/service-worker.js').catch(() => undefined);
}
