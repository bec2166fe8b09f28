// Lets the web app open with no network. It keeps the build's own files and nothing else, so no
// answer of the relay's API is ever stored or replayed.
/* global BUILD_FILES, clients */
import { addPlugins, matchPrecache, precacheAndRoute } from "workbox-precaching"
import { NavigationRoute, registerRoute } from "workbox-routing"

/** Away from home the relay's address often hangs, where a dead network would fail at once. */
const PAGE_WAIT = 3000

/** The relay is asked first, so that a new build shows at the very next opening. */
async function openPage({ request }) {
  const fresh = fetch(request)
  const late = new Promise((resolve) => setTimeout(resolve, PAGE_WAIT))
  const answer = await Promise.race([fresh, late]).catch(() => undefined)
  // A proxy in front of a relay that is down answers 502.
  if (answer && answer.status < 500) return answer
  return (await matchPrecache("/index.html")) ?? fresh
}

async function takeOver() {
  const ofRelease1 = (await caches.keys()).filter((name) => name.startsWith("reins-"))
  await Promise.all(ofRelease1.map((name) => caches.delete(name)))
  await clients.claim()
  const files = BUILD_FILES.map(({ url }) => url)
  for (const page of await clients.matchAll()) page.postMessage({ type: "build", files })
}

registerRoute(new NavigationRoute(openPage, { allowlist: [/^\/($|\?|app($|[/?]))/] }))
precacheAndRoute(BUILD_FILES)
// By address alone: the relay's answers vary by `accept`, in which a page and this worker differ.
addPlugins([{ cacheKeyWillBeUsed: ({ request }) => request.url }])
self.addEventListener("install", () => void self.skipWaiting())
self.addEventListener("activate", (event) => event.waitUntil(takeOver()))
