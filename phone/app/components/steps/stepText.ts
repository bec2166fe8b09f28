import { cutText, LIMITS, type DeviceRef, type TranscriptStep } from "@reins/protocol"
import { millisecondsInMinute, millisecondsInSecond } from "date-fns/constants"
import { t } from "@/i18n"
import { findWords } from "@/utils/findWords"
import { ruleName } from "../rules/ruleText"

/** Only Reins' own first line is reworded, never what a command printed. */
export const outputText = (text: string) =>
  text.replace(/(^Cut off: )the owner\b/, (_, lead) => lead + t("transcript.you"))

/** A step as the screen words it. The host writes for the agent too, and so says "the owner". */
export function shownText(step: TranscriptStep, thisDeviceId: string | undefined): string {
  const { kind, text, rules = [], outcome, stopped, callId, device } = step
  if (rules.length > 0) {
    const by = t(`transcript.byRule.${outcome === "denied" ? "denied" : "allowed"}`)
    return rules.map((rule) => `${by} ${ruleName(rule)}`).join("\n")
  }
  if (kind !== "decision" && (!stopped || callId)) return outputText(text)
  const who = device && device.id !== thisDeviceId ? device.name : t("transcript.you")
  return text.replace(/\bthe owner( sends)?\b/, (_, sends) =>
    sends ? t("transcript.youSend") : who,
  )
}

/** A search for a decision as `shownText` words it, in the words that it is stored in. */
export function storedWording(words: string, devices: DeviceRef[]): string | undefined {
  const [, lead, who] = /^(.*\bby\s+|)(.+)$/i.exec(words) ?? []
  const names = [t("transcript.you"), ...devices.map(({ name }) => name)]
  const named = names.some((name) => findWords(name, who ?? "")?.at === 0)
  const stored = named
    ? `${lead}the owner`
    : words.replace(/\byou send\b/i, "the owner sends").replace(/\byou\b/i, "the owner")
  return stored === words ? undefined : cutText(stored, LIMITS.searchChars)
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
