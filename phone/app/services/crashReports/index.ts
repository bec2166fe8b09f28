import Bugsnag, { type Event } from "@bugsnag/expo"
import NetInfo from "@react-native-community/netinfo"
import { create } from "apisauce"
import { buildSettings } from "@/config"

/** Short, because a fatal error waits for its report before the app closes. */
const SEND_WAIT = 3000
const NOTIFIER = { name: "Reins", version: "1", url: "https://github.com/bugsnag/bugsnag-expo" }

export const bugsnagApi = create({ baseURL: "https://notify.bugsnag.com", timeout: SEND_WAIT })

let started = false
let userId: string | undefined

/** Only what is named here is sent. A message can quote a command or a transcript, so none is. */
function reportOf({ errors, app, device, severity, unhandled }: Event) {
  const exceptions = errors.map(({ errorClass, errorMessage, stacktrace, type }) => ({
    errorClass,
    type,
    // Lines of a message that look like a stack are parsed as one.
    stacktrace: stacktrace.filter(({ file }) => !errorMessage.includes(file)),
  }))
  return {
    exceptions,
    severity,
    unhandled,
    user: { id: userId },
    app: { version: app.version, releaseStage: app.releaseStage },
    device: { osName: device.osName, osVersion: device.osVersion },
  }
}

export function startCrashReports(apiKey = buildSettings.bugsnagKey): void {
  if (!apiKey || started) return
  started = true
  // Bugsnag watches the network through NetInfo, which on iOS would poll a server of Google's.
  NetInfo.configure({ reachabilityShouldRun: () => false })
  Bugsnag.start({
    apiKey,
    autoTrackSessions: false,
    enabledBreadcrumbTypes: [],
    logger: null,
    // The library's own delivery adds a device id, and keeps failed reports on disk to retry.
    async onError(event) {
      const headers = { "Bugsnag-Api-Key": apiKey, "Bugsnag-Payload-Version": "4" }
      const events = [reportOf(event)]
      await bugsnagApi.post("/", { apiKey, notifier: NOTIFIER, events }, { headers })
      return false
    },
  })
}

export function nameUserInReports(id: string | undefined): void {
  userId = id
}

export function reportFault(error: unknown): void {
  if (started) Bugsnag.notify(error instanceof Error ? error : new Error("Not an Error"))
}
