// The network comes first, so nobody runs an old version while the server can be reached.
// The page fills the cache (lib/device/offline-copy.web.ts). Calls to the API pass by untouched.
self.addEventListener('fetch', (event) => {
  const { request } = event;
  const isPage = request.mode === 'navigate';
  if (!isPage && !/^\/(_expo\/|assets\/|favicon)/.test(new URL(request.url).pathname)) return;

  const orCopy = async (failed) =>
    (await self.caches.match(isPage ? '/' : request, { ignoreVary: true })) ?? failed;
  event.respondWith(
    fetch(request).then(
      (reply) => (reply.status >= 500 ? orCopy(reply) : reply),
      () => orCopy(Response.error()),
    ),
  );
});
