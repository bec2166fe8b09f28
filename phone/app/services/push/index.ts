import * as Notifications from "expo-notifications"
import { Platform } from "react-native"
import { t } from "@/i18n"
import type { LocalPushGateway, NoticeChoice, NoticeTap, RequestNotice } from "./gateway"

export type * from "./gateway"

/** Before Android 12, an action reaches the app even while the phone stays locked. */
const actionsNeedUnlock = () => Platform.OS !== "android" || Platform.Version >= 31

const action = (identifier: NoticeChoice, buttonTitle: string) => ({
  identifier,
  buttonTitle,
  // A killed app hears only of an action that opens it, and opening it takes an unlocked phone.
  options: { opensAppToForeground: true, isAuthenticationRequired: true },
})

function categories() {
  const [allow, deny] = [action("allow", t("requests.allow")), action("deny", t("requests.deny"))]
  const review = action("open", t("requests.review"))
  return actionsNeedUnlock()
    ? { whole: [allow, deny], partial: [review, deny] }
    : { whole: [review], partial: [review] }
}

async function declareKinds(): Promise<void> {
  for (const [name, actions] of Object.entries(categories())) {
    await Notifications.setNotificationCategoryAsync(name, actions)
  }
  if (Platform.OS !== "android") return
  for (const channel of ["usual", "urgent"] as const) {
    await Notifications.setNotificationChannelAsync(channel, {
      name: t(`notifications.channel.${channel}`),
      importance: Notifications.AndroidImportance.HIGH,
      lockscreenVisibility: Notifications.AndroidNotificationVisibility.PRIVATE,
      bypassDnd: channel === "urgent",
    })
  }
}

function present({ requestId, title, body, whole, timeSensitive }: RequestNotice, token: string) {
  const channelId = timeSensitive ? "urgent" : "usual"
  return Notifications.scheduleNotificationAsync({
    identifier: requestId,
    content: {
      title,
      body,
      sound: true,
      data: { token },
      categoryIdentifier: whole ? "whole" : "partial",
      interruptionLevel: timeSensitive ? "timeSensitive" : "active",
    },
    trigger: Platform.OS === "android" ? { channelId } : null,
  })
}

function tapOf({ actionIdentifier, notification }: Notifications.NotificationResponse): NoticeTap {
  const { identifier, content } = notification.request
  const answers = actionIdentifier === "allow" || actionIdentifier === "deny"
  return {
    requestId: identifier,
    choice: answers ? actionIdentifier : "open",
    token: String(content.data?.token),
  }
}

let registered: string | undefined
let lastTask: Promise<unknown> = Promise.resolve()

/** In order, so that a withdrawal cannot overtake the notification that it is for. */
function inTurn(task: () => Promise<unknown>): Promise<void> {
  const done = lastTask.then(task).then(() => undefined)
  lastTask = done.catch(() => undefined)
  return done
}

export const pushGateway: LocalPushGateway = {
  register: (token) =>
    inTurn(async () => {
      registered = token
      // On screen, the app shows its own notice, and the system only lists the request.
      Notifications.setNotificationHandler({
        handleNotification: async () => ({
          shouldShowBanner: false,
          shouldShowList: true,
          shouldPlaySound: false,
          shouldSetBadge: false,
        }),
      })
      // Android asks for permission only once there is a channel.
      await declareKinds()
      // Not by `status`: Android 13 says "denied" before it has ever asked.
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync()
      if (!granted && canAskAgain) await Notifications.requestPermissionsAsync()
    }),

  unregister: () =>
    inTurn(() => {
      registered = undefined
      return Notifications.dismissAllNotificationsAsync()
    }),

  onNotification(handler) {
    let last: string | undefined
    const hear = (response: Notifications.NotificationResponse | null) => {
      if (!response) return
      Notifications.clearLastNotificationResponse()
      const tap = tapOf(response)
      // The tap that starts the app can arrive both ways.
      const key = `${tap.requestId} ${tap.choice} ${response.notification.date}`
      if (key !== last) handler(tap)
      last = key
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(hear)
    hear(Notifications.getLastNotificationResponse())
    return () => subscription.remove()
  },

  raise: (notice) => inTurn(async () => registered && present(notice, registered)),

  withdrawAllBut: (requestIds) =>
    inTurn(async () => {
      for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
        if (requestIds.includes(request.identifier)) continue
        await Notifications.dismissNotificationAsync(request.identifier)
      }
    }),

  async permission() {
    return (await Notifications.getPermissionsAsync()).status
  },
}
