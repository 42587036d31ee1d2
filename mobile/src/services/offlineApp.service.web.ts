/** Lets the web app open without a network, and receive pushes while it is closed. */
export function installForOffline() {
  // A browser has service workers only over HTTPS, and a development server has no file list.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  navigator.serviceWorker
    .register('/service-worker.js', { updateViaCache: 'none' })
    .catch((error: unknown) => console.warn('The app will not open offline.', error));
}
