import type { Agent } from "@reins/protocol"
import ShieldOff from "lucide-react-native/icons/shield-off"
import { t } from "@/i18n"
import { useHost } from "@/models"
import { visibleLine } from "@/utils/visibleText"
import { Card } from "./Card"
import { CommandLine } from "./CommandLine"
import { Text } from "./Text"

function gapOf({ sandbox, usesMcp }: Agent) {
  if (!sandbox) return "ownProgram"
  if (sandbox === "none") return "noSandbox"
  return usesMcp ? "mcp" : undefined
}

/** Says that an agent is not confined, why, and what mends it. Nothing for one that is. */
export function ConfinementNote({ agent }: { agent: Agent }) {
  const host = useHost(agent.hostId)
  const gap = host && gapOf(agent)
  if (!gap) return null
  const names = { name: agent.name, host: host.name }
  const { cause, fix } = (gap === "noSandbox" && host.sandbox) || {}
  return (
    <Card testID="confinement" icon={ShieldOff} title={t(`rules.confinement.${gap}.title`, names)}>
      <Text preset="caption">{t(`rules.confinement.${gap}.help`, names)}</Text>
      {!!cause && <Text>{visibleLine(cause)}</Text>}
      {!!fix && (
        <>
          <Text preset="caption">{t("rules.confinement.fix", names)}</Text>
          <CommandLine command={fix} />
        </>
      )}
    </Card>
  )
}
