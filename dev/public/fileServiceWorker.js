/* global self, navigator, Response, URL */

// Serves /documents/* from the origin private file system, so that FileStore.resolveUri can return
// a URL synchronously.

async function serveFile(pathname) {
  const segments = pathname.split('/').slice(1).map(decodeURIComponent);
  const fileName = segments.pop();
  try {
    let directory = await navigator.storage.getDirectory();
    for (const name of segments) directory = await directory.getDirectoryHandle(name);
    const handle = await directory.getFileHandle(fileName);
    return new Response(await handle.getFile());
  } catch (error) {
    if (error.name !== 'NotFoundError') throw error;
    // An empty body fails to decode as a missing file does. A 404 would also log a console error.
    return new Response(null, { status: 204 });
  }
}

self.addEventListener('fetch', (event) => {
  const { pathname } = new URL(event.request.url);
  if (pathname.startsWith('/documents/')) event.respondWith(serveFile(pathname));
});

self.addEventListener('message', (event) => event.waitUntil(self.clients.claim()));
