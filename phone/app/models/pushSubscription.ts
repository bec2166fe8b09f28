import { t } from "@/i18n"
import { callRelay, refused, type Outcome } from "@/services/api"
import { reportFault } from "@/services/crashReports"
import { pushGateway } from "@/services/push"
import { adoptDevice, thisDevice, useDevices } from "./devices"
import { useSession } from "./session"

const { webPush } = pushGateway

/** Call it straight from a tap, with the key of `GET /push`. */
export async function subscribeToPush(relayKey: string): Promise<Outcome<unknown>> {
  const unavailable = (message: string) => refused({ code: "unavailable", message })
  try {
    const input = await webPush?.subscribe(relayKey)
    if (!input) return unavailable(t("notifications.blocked"))
    return await adoptDevice(callRelay("PUT /push/subscription", { input }))
  } catch (error) {
    const cause = error instanceof Error ? error.message : String(error)
    return unavailable(t("notifications.refusedByBrowser", { cause }))
  }
}

export async function unsubscribeFromPush(): Promise<Outcome<unknown>> {
  const outcome = await adoptDevice(callRelay("DELETE /push/subscription"))
  if (outcome.ok) await webPush?.unsubscribe().catch(reportFault)
  return outcome
}

/** False if this browser cannot have one without the owner's help. */
async function subscribeAnew(): Promise<boolean> {
  if ((await pushGateway.permission()) !== "granted") return false
  const push = await callRelay("GET /push")
  return !push.ok || (await subscribeToPush(push.data.publicKey)).ok
}

/** A browser may change or drop its subscription by itself. */
async function renew(): Promise<void> {
  const input = await webPush?.current()
  if (input) return void adoptDevice(callRelay("PUT /push/subscription", { input }))
  if (!(await subscribeAnew())) await unsubscribeFromPush()
}

if (webPush) {
  // Once for each start of the app, and for each subscription that the push service ends.
  let renewed = false
  let mended: string | undefined
  useDevices.subscribe((now, before) => {
    if (now.byId === before.byId || useSession.getState().role !== "owner") return
    const { subscribed, lastFailure } = thisDevice() ?? {}
    if (lastFailure?.ended && lastFailure.at !== mended) {
      mended = lastFailure.at
      subscribeAnew().catch(reportFault)
    } else if (subscribed && !renewed) renew().catch(reportFault)
    renewed = true
  })
  useSession.subscribe(({ role }, before) => {
    if (role !== "owner" && role !== before.role) webPush.unsubscribe().catch(reportFault)
  })
}
