import { DURATIONS } from "@reins/protocol"
import { useEffect, useEffectEvent, useState } from "react"
import { CodeSheet } from "@/components"
import { t } from "@/i18n"
import { exitDisplayMode } from "@/models"
import { duration } from "@/theme"

/** Anyone in the room can open this and walk away, so it closes by itself. */
export function ExitSheet({ onClose }: { onClose: () => void }) {
  const [codesSent, setCodesSent] = useState(0)
  const close = useEffectEvent(onClose)
  useEffect(() => {
    const timer = setTimeout(() => close(), codesSent ? DURATIONS.signInCode : duration.abandoned)
    return () => clearTimeout(timer)
  }, [codesSent])
  return (
    <CodeSheet
      title={t("displays.mode.exitTitle")}
      help={t("displays.mode.exitHelp")}
      sendRoute="POST /display/exit-code"
      action={t("displays.mode.exit")}
      onSent={() => setCodesSent(codesSent + 1)}
      onCode={exitDisplayMode}
      onClose={onClose}
    />
  )
}
