// Lets the web app open with no network. It keeps the build's own files and nothing else, so no
// answer of the relay's API is ever stored or replayed. The export puts BUILD in front of this.
/* global BUILD, clients */
const CACHE = `reins-${BUILD.id}`
const PAGE = "/index.html"
/** Away from home the relay's address often hangs, where a dead network would fail at once. */
const PAGE_WAIT = 3000

const kept = (path) => caches.match(path, { cacheName: CACHE, ignoreVary: true })

async function keepBuild() {
  // The checksums refuse a file of another build, or a captive portal's page.
  const requests = Object.entries(BUILD.files).map(
    ([path, integrity]) => new Request(path, { integrity }),
  )
  await (await caches.open(CACHE)).addAll(requests)
  await self.skipWaiting()
}

async function takeOver() {
  const older = (await caches.keys()).filter((name) => name.startsWith("reins-") && name !== CACHE)
  await Promise.all(older.map((name) => caches.delete(name)))
  await clients.claim()
  for (const page of await clients.matchAll()) page.postMessage({ files: Object.keys(BUILD.files) })
}

/** The relay is asked first, so that a new build shows at the very next opening. */
async function openPage(request) {
  const fresh = fetch(request)
  const late = new Promise((resolve) => setTimeout(resolve, PAGE_WAIT))
  const answer = await Promise.race([fresh, late]).catch(() => undefined)
  // A proxy in front of a relay that is down answers 502.
  if (answer && answer.status < 500) return answer
  return (await kept(PAGE)) ?? fresh
}

self.addEventListener("install", (event) => event.waitUntil(keepBuild()))
self.addEventListener("activate", (event) => event.waitUntil(takeOver()))
self.addEventListener("fetch", (event) => {
  const { request } = event
  const { origin, pathname } = new URL(request.url)
  if (request.method !== "GET" || origin !== self.location.origin) return
  if (request.mode === "navigate") {
    if (/^\/($|app(\/|$))/.test(pathname)) event.respondWith(openPage(request))
  } else if (pathname in BUILD.files) {
    event.respondWith(kept(pathname).then((file) => file ?? fetch(request)))
  }
})
