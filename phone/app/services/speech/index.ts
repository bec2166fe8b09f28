import { ExpoSpeechRecognitionModule as engine } from "expo-speech-recognition"
import { Platform } from "react-native"
import { faultOf, joinWords, type Recogniser, type SpeechFault } from "./recogniser"

export type * from "./recogniser"

/**
 * The library falls back to the network without a word in two cases: below Android 13, and on
 * iOS for a locale with no model. iOS reports support only for the phone's own locale, so that
 * is the only one used there.
 */
async function onDeviceLocale(): Promise<string | undefined> {
  if (!engine.supportsOnDeviceRecognition()) return undefined
  const own = Intl.DateTimeFormat().resolvedOptions().locale.split("-u-")[0]
  if (Platform.OS === "android" && Platform.Version < 33) return undefined
  const { locales, installedLocales } = await engine.getSupportedLocales({})
  const english = (Platform.OS === "android" ? installedLocales : locales).filter((locale) =>
    locale.startsWith("en-"),
  )
  if (own && english.includes(own)) return own
  return Platform.OS === "android" ? english[0] : undefined
}

let lang: string | undefined

export const recogniser: Recogniser = {
  async isSupported() {
    lang = await onDeviceLocale().catch(() => undefined)
    return lang !== undefined
  },
  // On-device recognition needs the microphone alone, not Apple's speech permission.
  permission: async () => (await engine.getMicrophonePermissionsAsync()).status,
  askPermission: async () => (await engine.requestMicrophonePermissionsAsync()).status,

  listen({ onText, onEnd }) {
    if (!lang) throw new Error("On-device recognition was not confirmed")
    const settled: string[] = []
    let fault: SpeechFault | undefined
    // Events are global: the end of a cancelled recording can arrive after the next has begun.
    let ours = false
    const subscriptions = [
      engine.addListener("start", () => (ours = true)),
      engine.addListener("result", ({ results, isFinal }) => {
        if (!ours) return
        const words = results[0]?.transcript ?? ""
        onText(joinWords([...settled, words]))
        if (isFinal) settled.push(words)
      }),
      engine.addListener("error", ({ error }) => {
        ours ||= error !== "aborted"
        fault ??= faultOf(error)
      }),
      engine.addListener("end", () => {
        if (!ours) return
        release()
        onEnd(fault)
      }),
    ]
    const release = () => subscriptions.forEach((subscription) => subscription.remove())
    engine.start({
      lang,
      requiresOnDeviceRecognition: true,
      continuous: true,
      interimResults: true,
      addsPunctuation: true,
      contextualStrings: ["Reins"],
    })
    return {
      finish: () => engine.stop(),
      cancel() {
        release()
        engine.abort()
      },
    }
  },
}
