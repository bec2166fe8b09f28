import Undo from "lucide-react-native/icons/undo-2"
import { Button, ChangeList, Screen } from "@/components"
import { Irreversible } from "@/components/steps/Irreversible"
import { useReachable } from "@/hooks/useReachable"
import { useRelayQuery } from "@/hooks/useRelayQuery"
import { t } from "@/i18n"
import { useAgent, useTranscripts, useIsOwner } from "@/models"
import { scopeName, useUndone } from "@/models/undone"
import type { ScreenPropsOf } from "@/routes"

export function ChangesScreen({ route, navigation }: ScreenPropsOf<"Changes">) {
  const { agentId, callId, taskId, runId } = route.params
  const scope = { callId, taskId, runId }
  const of = scopeName(scope)
  const undone = useUndone(agentId, scope)
  const name = useAgent(agentId)?.name ?? ""
  const reachable = useReachable(agentId)
  // A task's list is that of its latest step with changes, if that one sums the task up.
  const changes = useTranscripts(({ byAgent }) => {
    const step = byAgent[agentId]?.steps.findLast(
      (one) =>
        one.changes &&
        (callId ? one.callId === callId : taskId ? one.taskId === taskId : one.runId === runId),
    )
    return runId || (taskId && step?.callId) ? undefined : step?.changes
  })
  const isOwner = useIsOwner()
  const plan = useRelayQuery(
    "GET /agents/:id/undo",
    { id: agentId, input: scope },
    { enabled: reachable && isOwner, gcTime: 0 },
  )
  const undo = (
    <Button
      icon={Undo}
      label={t(`undo.open.${of}`)}
      onPress={() => navigation.replace("Undo", route.params)}
    />
  )
  return (
    <Screen
      preset="fixed"
      header={{
        title: t(undone ? `undo.undone.${undone}` : "undo.changes"),
        subtitle: t(`undo.of.${of}`, { name }),
        leave: "back",
      }}
      footer={isOwner && undone !== "wholly" && undo}
    >
      <ChangeList
        landed
        found={route.params.file}
        {...{ agentId, scope, changes }}
        header={<Irreversible calls={plan.data?.irreversible} />}
        onOpenFile={(path) => navigation.navigate("File", { agentId, path })}
      />
    </Screen>
  )
}
