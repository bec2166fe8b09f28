import type { Notice } from "@reins/protocol"
import * as Notifications from "expo-notifications"
import { Platform } from "react-native"
import { t } from "@/i18n"
import type { NoticeChoice, NoticeTap, PushGateway } from "./gateway"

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

function present(notice: Notice, timeSensitive: boolean, token: string) {
  const { tag, title, body, request } = notice
  const channelId = timeSensitive ? "urgent" : "usual"
  return Notifications.scheduleNotificationAsync({
    identifier: tag,
    content: {
      title,
      body,
      sound: true,
      data: { token, notice },
      ...(request && { categoryIdentifier: request.whole ? "whole" : "partial" }),
      interruptionLevel: timeSensitive ? "timeSensitive" : "active",
    },
    trigger: Platform.OS === "android" ? { channelId } : null,
  })
}

/** Empty for a notification that an earlier version of the app raised. */
const dataOf = ({ request }: Notifications.Notification) =>
  (request.content.data ?? {}) as Partial<Omit<NoticeTap, "choice">>

function tapOf(response: Notifications.NotificationResponse): NoticeTap | undefined {
  const { notice, token = "" } = dataOf(response.notification)
  const action = response.actionIdentifier
  return (
    notice && { notice, token, choice: action === "allow" || action === "deny" ? action : "open" }
  )
}

let registered: string | undefined
let lastTask: Promise<unknown> = Promise.resolve()

/** In order, so that a withdrawal cannot overtake the notification that it is for. */
function inTurn(task: () => Promise<unknown>): Promise<void> {
  const done = lastTask.then(task).then(() => undefined)
  lastTask = done.catch(() => undefined)
  return done
}

export const pushGateway: PushGateway = {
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
      if (!tap) return
      // The tap that starts the app can arrive both ways.
      const key = `${tap.notice.tag} ${tap.choice} ${response.notification.date}`
      if (key !== last) handler(tap)
      last = key
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(hear)
    hear(Notifications.getLastNotificationResponse())
    return () => subscription.remove()
  },

  raise: (notice, timeSensitive) =>
    inTurn(async () => registered && present(notice, timeSensitive, registered)),

  withdraw: (isStale) =>
    inTurn(async () => {
      for (const shown of await Notifications.getPresentedNotificationsAsync()) {
        const { notice } = dataOf(shown)
        if (notice && !isStale(notice)) continue
        await Notifications.dismissNotificationAsync(shown.request.identifier)
      }
    }),

  async permission() {
    return (await Notifications.getPermissionsAsync()).status
  },
}
