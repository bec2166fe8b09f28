import type { Permission } from "@/services/permission"
import { faultOf, joinWords, type Recogniser, type SpeechFault } from "./recogniser"

export type * from "./recogniser"

/** The part of the Web Speech API that is used, with its on-device additions. */
interface BrowserRecognition {
  onresult: ((event: { results: SpeechRecognitionResultList }) => void) | null
  onerror: ((event: { error: string }) => void) | null
  onend: (() => void) | null
  start(): void
  stop(): void
  abort(): void
}
interface BrowserEngine {
  new (): BrowserRecognition
  available?(options: { langs: string[]; processLocally: boolean }): Promise<string>
  install?(options: { langs: string[]; processLocally: boolean }): Promise<boolean>
}

const lang = "en-US"
const engine = () => (globalThis as { SpeechRecognition?: BrowserEngine }).SpeechRecognition

const LOCAL = { langs: [lang], processLocally: true }
const availability = async () =>
  engine()
    ?.available?.(LOCAL)
    .catch(() => undefined)

/** Without `processLocally` a browser sends audio to its vendor, so one that lacks it gets no voice. */
export const recogniser: Recogniser = {
  isSupported: async () => (await availability()) === "available",

  pack: {
    isMissing: async () => ["downloadable", "downloading"].includes((await availability()) ?? ""),
    install: async () =>
      (await engine()
        ?.install?.(LOCAL)
        .catch(() => false)) ?? false,
  },

  async permission(): Promise<Permission> {
    const status = await navigator.permissions.query({ name: "microphone" }).catch(() => undefined)
    return !status || status.state === "prompt" ? "undetermined" : status.state
  },

  async askPermission() {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true }).catch(() => undefined)
    stream?.getTracks().forEach((track) => track.stop())
    return stream ? "granted" : "denied"
  },

  listen({ onText, onEnd }) {
    const Engine = engine()
    if (!Engine?.available) throw new Error("On-device recognition was not confirmed")
    const options = { lang, processLocally: true, continuous: true, interimResults: true }
    const recognition = Object.assign(new Engine(), options)
    let fault: SpeechFault | undefined
    recognition.onresult = ({ results }) =>
      onText(joinWords(Array.from(results, (result) => result[0]?.transcript ?? "")))
    recognition.onerror = ({ error }) => (fault ??= faultOf(error))
    recognition.onend = () => onEnd(fault)
    recognition.start()
    return {
      finish: () => recognition.stop(),
      cancel() {
        recognition.onresult = recognition.onend = null
        recognition.abort()
      },
    }
  },
}
