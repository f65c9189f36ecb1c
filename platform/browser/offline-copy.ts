/** Has the browser store the app itself, so that it reopens with no network, and keep its data when space is short. */
export function keepAppOffline() {
  // Browsers offer both only over HTTPS and on localhost.
  if (!window.isSecureContext) return;
  // With no network the check for a newer copy fails, and the stored one carries on.
  navigator.serviceWorker.register('/service-worker.js').catch(() => {});
  void navigator.storage.persist();
}
