// Shows what the relay pushes. The worker holds no token and answers nothing: Allow and Deny open
// the app, which takes the tap from here once it is in view, and so on an unlocked phone.
/* global clients */
import { notifications as words } from "../app/i18n/strings/notifications"

/** How long a tap waits for the app. After that the request is only opened. */
const TAP_WAIT = 60_000
/** A browser punishes a push that leaves nothing on screen, so a withdrawal shows this long. */
const CLOSED_SHOWN = 2000

const UNREADABLE = { kind: "test", tag: "unreadable", path: "inbox", ...words.unreadable }

function noticeIn(event) {
  try {
    const notice = event.data.json()
    return typeof notice.title === "string" ? notice : UNREADABLE
  } catch {
    return UNREADABLE
  }
}

function buttonsFor({ request }) {
  if (!request) return []
  return [request.whole ? "allow" : "open", "deny"].map((action) => ({
    action,
    title: words.buttons[action],
  }))
}

async function closeIfWithdrawn(tag) {
  for (const shown of await self.registration.getNotifications({ tag })) {
    if (shown.data.kind === "closed") shown.close()
  }
}

async function show(notice) {
  const { kind, tag, title, body, timeSensitive } = notice
  const silent = kind === "closed" || kind === "missed"
  await self.registration.showNotification(title, {
    tag,
    body,
    silent,
    // A request that is sent twice sounds once. An agent's next outcome sounds again.
    renotify: !silent && !notice.request,
    requireInteraction: !!timeSensitive,
    icon: "/icon-192.png",
    actions: buttonsFor(notice),
    data: notice,
  })
  if (kind === "closed") setTimeout(() => void closeIfWithdrawn(tag), CLOSED_SHOWN)
}

/** The latest tap, in memory only: it is tried once, and never queued. */
let waiting

async function bringAppForward(path) {
  const pages = await clients.matchAll({ type: "window" })
  for (const page of pages) page.postMessage({ type: "tapWaits" })
  await (pages[0]?.focus() ?? clients.openWindow(`/app/${path}`))
}

async function handOver({ notification, action }) {
  const notice = notification.data
  notification.close()
  const tap = { notice, choice: action || "open", token: notice.userId }
  const taken = new Promise((done) => {
    waiting = { tap, until: Date.now() + TAP_WAIT, done }
    setTimeout(done, TAP_WAIT)
  })
  await Promise.allSettled([bringAppForward(notice.path), taken])
}

/** Where the browser does not name the old subscription, the app mends it when it next opens. */
async function renew({ oldSubscription: old, newSubscription }) {
  if (!old) return
  const fresh = newSubscription ?? (await self.registration.pushManager.subscribe(old.options))
  // The app says whether this browser withdraws when it next opens.
  const body = JSON.stringify({ oldAuth: old.toJSON().keys.auth, subscription: fresh.toJSON() })
  const headers = { "content-type": "application/json" }
  await fetch("/push/renewal", { method: "POST", headers, body })
}

self.addEventListener("pushsubscriptionchange", (event) => event.waitUntil(renew(event)))
self.addEventListener("push", (event) => event.waitUntil(show(noticeIn(event))))
self.addEventListener("notificationclick", (event) => event.waitUntil(handOver(event)))
self.addEventListener("message", ({ data, source }) => {
  if (data?.type !== "takeTap" || !waiting) return
  const { tap, until, done } = waiting
  waiting = undefined
  source.postMessage({ type: "tap", tap: Date.now() < until ? tap : { ...tap, choice: "open" } })
  done()
})
