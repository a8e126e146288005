const APP_FILE = /^\/(_expo|assets)\//;

async function copyApp() {
  // The scripts' names change with each build, so every build has a cache of its own.
  const scripts = [...document.querySelectorAll<HTMLScriptElement>('script[defer]')].map(
    ({ src }) => src,
  );
  const build = scripts.join();
  const cache = await caches.open(build);
  await cache.addAll(['/', '/favicon.ico', ...scripts]);
  for (const other of await caches.keys()) if (other !== build) await caches.delete(other);

  // Fonts, tones and the QR decoder are copied when the app first asks for them.
  const copied = new Set(scripts);
  new PerformanceObserver((loaded) => {
    for (const { name } of loaded.getEntries()) {
      if (!APP_FILE.test(new URL(name).pathname) || copied.has(name)) continue;
      copied.add(name);
      cache.add(name).catch(() => {});
    }
  }).observe({ type: 'resource', buffered: true });
  await navigator.serviceWorker.register('/offline-worker.js');
}

/** Lets the page load without a network, so that a recorder in a browser survives a restart. */
export function keepOfflineCopy() {
  // It fails offline, where the last copy stays, and over plain HTTP, where browsers forbid it.
  copyApp().catch(() => {});
}
