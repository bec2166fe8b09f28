import type { Agent } from "@reins/protocol"
import { useState } from "react"
import { Chip, Text } from "@/components"
import { FolderPicker } from "@/components/FolderPicker"
import { ChoiceRow } from "@/components/rules/ChoiceRow"
import { useReachable } from "@/hooks/useReachable"
import { useRelayQuery } from "@/hooks/useRelayQuery"
import { t } from "@/i18n"
import { useAgents } from "@/models"
import { byName } from "@/utils/records"
import { homePath, visibleLine } from "@/utils/visibleText"

const MOST_SUBFOLDERS = 12

interface Props {
  agent: Agent
  value: string
  onChange(value: string): void
}

/** The agent's folder, one inside it, or one that its computer offers. */
export function WatchedFolder({ agent: { id, hostId, folder, home }, value, onChange }: Props) {
  const enabled = useReachable(id)
  const inside = useRelayQuery("GET /agents/:id/folder", { id }, { enabled }).data?.items ?? []
  const setup = useRelayQuery("GET /hosts/:id/setup", { id: hostId }, { enabled }).data
  const [picking, setPicking] = useState(false)
  const choices = [
    { name: t("schedules.ownFolder"), path: folder },
    ...inside.filter(({ kind }) => kind === "folder").slice(0, MOST_SUBFOLDERS),
  ]
  const choose = (path: string) => {
    setPicking(false)
    onChange(path)
  }
  return (
    <>
      <ChoiceRow label={t("schedules.folder")}>
        {choices.map(({ name, path }) => (
          <Chip
            key={path}
            label={visibleLine(name)}
            selected={path === value}
            onPress={() => choose(path)}
          />
        ))}
        {!!setup?.folders.length && (
          <Chip
            label={t("schedules.otherFolder")}
            selected={!choices.some(({ path }) => path === value)}
            onPress={() => setPicking(true)}
          />
        )}
      </ChoiceRow>
      <Text preset="caption">
        {t("schedules.fileHint", { folder: visibleLine(homePath(value, home)) })}
      </Text>
      {picking && setup && (
        <FolderPicker
          hostId={hostId}
          setup={setup}
          onChoose={choose}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  )
}

export function FollowedAgent({ agent, value, onChange, error }: Props & { error?: string }) {
  const others = Object.values(useAgents((state) => state.byId))
    .filter(({ id, hostId, archived }) => hostId === agent.hostId && id !== agent.id && !archived)
    .sort(byName)
  return (
    <>
      <ChoiceRow label={t("schedules.after")}>
        {others.map(({ id, name }) => (
          <Chip key={id} label={name} selected={id === value} onPress={() => onChange(id)} />
        ))}
      </ChoiceRow>
      {others.length === 0 && <Text>{t("schedules.noOthers")}</Text>}
      {!!error && (
        <Text preset="caption" tone="danger" role="alert">
          {error}
        </Text>
      )}
    </>
  )
}
