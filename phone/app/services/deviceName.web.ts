import { t } from "@/i18n"

const KINDS = ["iPhone", "iPad", "Android", "Macintosh", "Windows", "Linux"] as const

/** What this device is called until the owner names it. */
export function ownDeviceName(): string {
  const kind = KINDS.find((word) => navigator.userAgent.includes(word)) ?? "browser"
  // An iPad says that it is a Mac.
  const touchMac = kind === "Macintosh" && navigator.maxTouchPoints > 1
  return t(`settings.devices.kind.${touchMac ? "iPad" : kind}`)
}
