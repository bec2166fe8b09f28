import { useIsFocused } from "@react-navigation/native"
import { systemClock } from "@reins/protocol"
import { useEffect, useState } from "react"
import { AppState } from "react-native"
import { useIsPro } from "@/models"
import { recogniser } from "@/services/speech"
import { VoiceSession, type VoiceState } from "@/services/speech/VoiceSession"
import { useDeviceState } from "./useDeviceState"

export type VoiceAccess =
  "checking" | "unsupported" | "needsPro" | "needsPack" | "denied" | "unasked" | "ready"

async function readSupport() {
  if (await recogniser.isSupported()) return "ready"
  return (await recogniser.pack?.isMissing()) ? "needsPack" : "unsupported"
}

/** What stands between this account, on this device, and voice. */
export function useVoiceAccess() {
  const isPro = useIsPro()
  const [support = "checking", readAgain] = useDeviceState(readSupport)
  const [permission, readPermission] = useDeviceState(recogniser.permission)

  function access(): VoiceAccess {
    if (support === "checking" || support === "unsupported") return support
    if (!isPro) return "needsPro"
    if (support === "needsPack") return support
    if (permission === "granted") return "ready"
    return permission === "denied" ? "denied" : "unasked"
  }

  /** Resolves true when the microphone may be used, after asking if the system still allows that. */
  async function askForMicrophone(): Promise<boolean> {
    const answer = await recogniser.askPermission()
    readPermission()
    return answer === "granted"
  }

  async function installPack(): Promise<boolean> {
    const installed = (await recogniser.pack?.install()) ?? false
    readAgain()
    return installed
  }

  return { access: access(), permission, askForMicrophone, installPack }
}

/** A session that ends when it is no longer `allowed`, or its screen or the app leaves view. */
export function useVoiceSession(allowed: boolean, onSentence: (text: string) => void) {
  const [state, setState] = useState<VoiceState>({ phase: "off", heard: "" })
  const [session] = useState(
    () => new VoiceSession({ recogniser, clock: systemClock, onChange: setState }),
  )
  const usable = useIsFocused() && allowed
  useEffect(() => session.deliverTo(onSentence))
  useEffect(() => {
    if (!usable) return
    const leaves = AppState.addEventListener("change", (now) => {
      if (now === "background") session.stop()
    })
    return () => {
      leaves.remove()
      session.stop()
    }
  }, [session, usable])
  return { ...state, session }
}
