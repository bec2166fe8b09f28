import type { TranscriptStep } from "@reins/protocol"
import { millisecondsInMinute, millisecondsInSecond } from "date-fns/constants"
import { t } from "@/i18n"
import { ruleName } from "../rules/ruleText"

/** A step as the screen words it. The host writes for the agent too, and so says "the owner". */
export function shownText(step: TranscriptStep, thisDeviceId: string | undefined): string {
  const { kind, text, rules = [], outcome, stopped, callId, device } = step
  if (rules.length > 0) {
    const by = t(`transcript.byRule.${outcome === "denied" ? "denied" : "allowed"}`)
    return rules.map((rule) => `${by} ${ruleName(rule)}`).join("\n")
  }
  if (kind !== "decision" && (!stopped || callId)) return text
  const who = device && device.id !== thisDeviceId ? device.name : t("transcript.you")
  return text.replace(/\bthe owner( sends)?\b/, (_, sends) =>
    sends ? t("transcript.youSend") : who,
  )
}

/** "0.3 s", "42 s", "3 min 5 s", "2 h 4 min" */
export function tookText(ms: number): string {
  const seconds = Math.floor(ms / millisecondsInSecond)
  const minutes = Math.floor(ms / millisecondsInMinute)
  if (seconds === 0) return t("transcript.seconds", { seconds: Math.ceil(ms / 100) / 10 })
  if (minutes === 0) return t("transcript.seconds", { seconds })
  if (minutes < 60) return t("transcript.minutes", { minutes, seconds: seconds % 60 })
  return t("common.hours", { hours: Math.floor(minutes / 60), minutes: minutes % 60 })
}
