import { undoneIn, type ChangeScope, type Undone } from "@reins/protocol"
import { useTranscripts } from "./transcripts"

export const scopeName = ({ taskId, runId }: ChangeScope) =>
  taskId ? "task" : runId ? "run" : "call"

/** By the steps that this device holds. */
export const useUndone = (agentId: string, scope: ChangeScope): Undone =>
  useTranscripts(({ byAgent }) => undoneIn(byAgent[agentId]?.steps ?? [], scope))
