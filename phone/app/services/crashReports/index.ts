import Bugsnag from "@bugsnag/expo"
import { buildSettings } from "@/config"

let started = false

export function startCrashReports(apiKey = buildSettings.bugsnagKey): void {
  if (!apiKey || started) return
  started = true
  Bugsnag.start({
    apiKey,
    autoTrackSessions: false,
    enabledBreadcrumbTypes: [],
    logger: null,
    onError(event) {
      // A message can quote a command or a transcript. The class and the stack cannot.
      for (const error of event.errors) error.errorMessage = ""
      event.device.id = undefined
    },
  })
}

export function nameUserInReports(userId: string | undefined): void {
  if (started) Bugsnag.setUser(userId)
}

export function reportFault(error: unknown): void {
  if (started) Bugsnag.notify(error instanceof Error ? error : new Error("Not an Error"))
}
