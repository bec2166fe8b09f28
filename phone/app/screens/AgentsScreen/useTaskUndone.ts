import { useFocusEffect } from "@react-navigation/native"
import { undoneIn, type Agent } from "@reins/protocol"
import { useCallback, useMemo } from "react"
import { refreshRoute, useRelayQuery } from "@/hooks/useRelayQuery"

const GLIMPSE = 3
const PAGE = 100

function useLatestSteps(id: string, limit: number, enabled: boolean) {
  const input = { order: "desc", limit } as const
  const { data } = useRelayQuery("GET /agents/:id/steps", { id, input }, { enabled })
  return enabled ? data?.items : undefined
}

/** How much of an agent's last task has been taken back. A page is read only if it ends in an undo. */
export function useTaskUndone({ id, taskId, taskFacts }: Agent) {
  const changed = !!taskId && !!taskFacts?.files
  useFocusEffect(useCallback(() => void refreshRoute("GET /agents/:id/steps", id), [id]))
  const endsInUndo = !!useLatestSteps(id, GLIMPSE, changed)?.some(({ undid }) => undid)
  const steps = useLatestSteps(id, PAGE, endsInUndo)
  return useMemo(() => steps && undoneIn([...steps].reverse(), { taskId }), [steps, taskId])
}
