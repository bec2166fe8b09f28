import { pushSubscriptionSchema, type Notice } from "@reins/protocol"
import type { NoticeTap, PushGateway, WebPush } from "./gateway"

export type * from "./gateway"

/** Browsers give a worker only to HTTPS and loopback pages. */
const workers = "serviceWorker" in navigator ? navigator.serviceWorker : undefined
const supported = !!workers && "PushManager" in window && "Notification" in window

/** On an iPhone every browser is WebKit, which cannot replace a notification without a sound. */
const webKit = "GestureEvent" in window

const describe = (subscription: PushSubscription) =>
  pushSubscriptionSchema.parse({ ...subscription.toJSON(), withdraws: !webKit })

const registration = async () => (supported ? workers.getRegistration() : undefined)
const heldSubscription = async () => (await registration())?.pushManager.getSubscription()

const webPush: WebPush = {
  async subscribe(applicationServerKey) {
    if ((await Notification.requestPermission()) !== "granted") return null
    // The push service may have ended the one that the browser still holds.
    await webPush.unsubscribe()
    // Unlike `ready`, this fails where the browser refuses a worker.
    await navigator.serviceWorker.register("/service-worker.js")
    const { pushManager } = await navigator.serviceWorker.ready
    return describe(await pushManager.subscribe({ userVisibleOnly: true, applicationServerKey }))
  },

  async current() {
    const held = await heldSubscription()
    return held ? describe(held) : null
  },

  async unsubscribe() {
    await (await heldSubscription())?.unsubscribe()
  },

  obstacle() {
    if (supported) return null
    const inBrowserTab = (navigator as { standalone?: boolean }).standalone === false
    return inBrowserTab ? "needsHomeScreen" : "unsupported"
  },
}

const nothing = async () => {}

/** The service worker shows what the relay pushes: see web/notifications.js. */
export const pushGateway: PushGateway = {
  webPush,
  register: nothing,
  raise: nothing,
  unregister: () => pushGateway.withdraw(() => true),

  onNotification(handler) {
    if (!workers) return () => {}
    // A page is in view only on an unlocked phone, so only then does it take the worker's tap.
    const askForTap = () => {
      if (document.visibilityState !== "visible") return
      void workers.ready.then(({ active }) => active?.postMessage({ type: "takeTap" }))
    }
    const hear = ({
      data,
    }: MessageEvent<{ type: "tapWaits" } | { type: "tap"; tap: NoticeTap }>) => {
      if (data.type === "tapWaits") askForTap()
      if (data.type === "tap") handler(data.tap)
    }
    workers.addEventListener("message", hear)
    document.addEventListener("visibilitychange", askForTap)
    askForTap()
    return () => {
      workers.removeEventListener("message", hear)
      document.removeEventListener("visibilitychange", askForTap)
    }
  },

  async withdraw(isStale) {
    for (const shown of (await (await registration())?.getNotifications()) ?? []) {
      if (!shown.data || isStale(shown.data as Notice)) shown.close()
    }
  },

  async permission() {
    if (!supported) return "unavailable"
    return Notification.permission === "default" ? "undetermined" : Notification.permission
  },
}
