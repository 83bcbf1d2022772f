export function keepAppOffline(): void {
  // Browsers offer service workers only on HTTPS and localhost.
  if (!__DEV__ && 'serviceWorker' in navigator) void navigator.serviceWorker.register('/sw.js');
}
