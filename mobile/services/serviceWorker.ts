import { Platform } from 'react-native';

/** Lets a browser load the app with no connection. Browsers allow it only over HTTPS or on localhost. */
export function registerServiceWorker(): void {
  if (Platform.OS !== 'web' || !('serviceWorker' in navigator)) return;
  navigator.serviceWorker
    .register('/app/service-worker.js', { scope: '/app' })
    // A private window can deny registration, and the app then works online only.
    .catch(() => undefined);
}
