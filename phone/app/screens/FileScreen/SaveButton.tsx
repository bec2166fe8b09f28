import Download from "lucide-react-native/icons/download"
import Share from "lucide-react-native/icons/share"
import { useEffect, useRef, useState } from "react"
import { Platform } from "react-native"
import { Button, showProblem } from "@/components"
import { t } from "@/i18n"
import { saveFile } from "@/services/files/save"

const LOOK =
  Platform.OS === "web"
    ? ({ icon: Download, label: "files.save" } as const)
    : ({ icon: Share, label: "files.share" } as const)

interface Props {
  agentId: string
  path: string
  primary: boolean
  disabled: boolean
}

/** Leaving the screen ends the fetch. */
export function SaveButton({ agentId, path, primary, disabled }: Props) {
  const [share, setShare] = useState<number>()
  const fetching = useRef<AbortController>(undefined)
  useEffect(() => () => fetching.current?.abort(), [])

  const save = async () => {
    const { signal } = (fetching.current = new AbortController())
    setShare(0)
    const outcome = await saveFile(agentId, path, { signal, onProgress: setShare })
    setShare(undefined)
    if (!outcome.ok && !signal.aborted) showProblem(outcome.problem)
  }
  return (
    <Button
      icon={LOOK.icon}
      preset={primary ? "primary" : "outline"}
      label={share ? t("files.fetching", { percent: Math.floor(share * 100) }) : t(LOOK.label)}
      busy={share !== undefined}
      disabled={disabled}
      onPress={save}
    />
  )
}
