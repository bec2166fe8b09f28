import Download from "lucide-react-native/icons/download"
import Share from "lucide-react-native/icons/share"
import { useEffect, useRef, useState } from "react"
import { Platform } from "react-native"
import { t } from "@/i18n"
import { saveFile } from "@/services/files/save"
import { Button } from "../Button"
import { showProblem } from "../Toast"

const LOOK =
  Platform.OS === "web"
    ? ({ icon: Download, label: "files.save" } as const)
    : ({ icon: Share, label: "files.share" } as const)

interface Props {
  agentId: string
  path: string
  /** For the kept version: the call, task or run that it is from before. */
  before?: string
  primary?: boolean
  /** It shares a row, so it has one word. */
  brief?: boolean
  disabled: boolean
}

/** Leaving the screen ends the fetch. */
export function SaveButton({ agentId, path, before, primary, brief, disabled }: Props) {
  const [share, setShare] = useState<number>()
  const fetching = useRef<AbortController>(undefined)
  useEffect(() => () => fetching.current?.abort(), [])

  const save = async () => {
    const { signal } = (fetching.current = new AbortController())
    setShare(0)
    const outcome = await saveFile(agentId, path, { before, signal, onProgress: setShare })
    setShare(undefined)
    if (!outcome.ok && !signal.aborted) showProblem(outcome.problem)
  }
  return (
    <Button
      icon={LOOK.icon}
      preset={primary ? "primary" : "outline"}
      label={
        share
          ? t("files.fetching", { percent: Math.floor(share * 100) })
          : t(brief ? "files.saveBrief" : LOOK.label)
      }
      grow={brief}
      busy={share !== undefined}
      disabled={disabled}
      onPress={save}
    />
  )
}
