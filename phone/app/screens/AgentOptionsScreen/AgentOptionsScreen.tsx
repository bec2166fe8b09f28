import type { Agent } from "@reins/protocol"
import Archive from "lucide-react-native/icons/archive"
import ArchiveRestore from "lucide-react-native/icons/archive-restore"
import Trash from "lucide-react-native/icons/trash"
import { useState, type ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import {
  AgentGone,
  askToConfirm,
  Button,
  ConfinementNote,
  Screen,
  showProblem,
  showToast,
  StartButton,
  Text,
} from "@/components"
import { t } from "@/i18n"
import { changeAgent, deleteAgent, useAgent, useHost, useOnline, useIsOwner } from "@/models"
import type { ScreenPropsOf } from "@/routes"
import { layout, space } from "@/theme"
import { AgentFacts } from "./AgentFacts"
import { AgentLinks } from "./AgentLinks"
import { ClearMemoryButton } from "./ClearMemoryButton"
import { KeptFilesCard } from "./KeptFilesCard"
import { MailToggle } from "./MailToggle"
import { RenameForm } from "./RenameForm"

type Navigation = ScreenPropsOf<"AgentOptions">["navigation"]

function Explained({ by, children }: { by: string | null; children: ReactNode }) {
  return (
    <View style={layout.tight}>
      {children}
      {by !== null && <Text preset="caption">{by}</Text>}
    </View>
  )
}

function useStartObstacle(agent: Agent) {
  const online = useOnline()
  const host = useHost(agent.hostId)
  if (!agent.canStart) return "onComputer"
  if (!online) return "offline"
  if (!host?.online) return "hostOffline"
  return agent.status === "stopped" ? null : "running"
}

function Options({ agent, navigation }: { agent: Agent; navigation: Navigation }) {
  const { id, name, archived } = agent
  const online = useOnline()
  const isOwner = useIsOwner()
  const obstacle = useStartObstacle(agent)
  const host = useHost(agent.hostId)
  const [busy, setBusy] = useState<"archive" | "delete">()
  const toAgents = () => navigation.popTo("Main", { screen: "Agents" })

  const setArchived = async (archived: boolean) => {
    setBusy("archive")
    const outcome = await changeAgent(id, { archived })
    setBusy(undefined)
    if (!outcome.ok) return showProblem(outcome.problem, () => setArchived(archived))
    if (!archived) return
    const undo = { label: t("common.undo"), onPress: () => setArchived(false) }
    showToast({ text: t("agents.manage.archived", { name }), action: undo })
    toAgents()
  }

  const erase = async () => {
    const away = host?.online === false && { name, host: host.name }
    const facts = [t("agents.manage.deleteHelp"), away && t("agents.manage.deleteOffline", away)]
    const confirmed = await askToConfirm({
      title: t("agents.manage.deleteTitle", { name }),
      message: facts.filter(Boolean).join("\n\n"),
      action: t("agents.manage.deleteConfirm"),
      danger: true,
    })
    if (!confirmed) return
    setBusy("delete")
    const outcome = await deleteAgent(id)
    setBusy(undefined)
    if (!outcome.ok) return showProblem(outcome.problem)
    showToast({
      text: away ? t("agents.manage.deletedOffline", away) : t("agents.manage.deleted", { name }),
    })
    toAgents()
  }

  return (
    <View style={styles.sections}>
      <Explained by={obstacle && t(`agents.start.${obstacle}`)}>
        <StartButton
          agent={agent}
          label={t("agents.start.again")}
          disabled={obstacle !== null}
          onSent={() => navigation.popTo("Agent", { agentId: id, screen: "Transcript" })}
        />
      </Explained>
      <AgentLinks agent={agent} />
      {isOwner && <RenameForm agent={agent} />}
      <AgentFacts agent={agent} />
      <ConfinementNote agent={agent} />
      {isOwner && (
        <>
          {agent.canStart && (
            <>
              <MailToggle agentId={id} />
              <KeptFilesCard agent={agent} />
              <Explained by={t("agents.memory.hint")}>
                <ClearMemoryButton agent={agent} />
              </Explained>
            </>
          )}
          <Explained by={t("agents.manage.archiveHint")}>
            <Button
              icon={archived ? ArchiveRestore : Archive}
              label={t(archived ? "agents.manage.unarchive" : "agents.manage.archive")}
              disabled={!online}
              busy={busy === "archive"}
              onPress={() => setArchived(!archived)}
            />
          </Explained>
          <Explained by={t("agents.manage.deleteHint")}>
            <Button
              preset="caution"
              icon={Trash}
              label={t("agents.manage.delete")}
              disabled={!online}
              busy={busy === "delete"}
              onPress={erase}
            />
          </Explained>
        </>
      )}
    </View>
  )
}

export function AgentOptionsScreen({ route, navigation }: ScreenPropsOf<"AgentOptions">) {
  const agent = useAgent(route.params.agentId)
  return (
    <Screen header={{ title: t("agents.options"), subtitle: agent?.name, leave: "back" }}>
      {agent ? <Options agent={agent} navigation={navigation} /> : <AgentGone />}
    </Screen>
  )
}

const styles = StyleSheet.create({ sections: { gap: space.lg } })
