import { randomUUID } from "expo-crypto"
import { callRelay, type Outcome } from "@/services/api"
import { onAgentGone } from "./agentGone"
import { followInstruction, type SentInstruction } from "./instructions"

/** By agent: a Start that got no answer, and so may have arrived. */
const unanswered = new Map<string, { task: string; id: string }>()

const send = (agentId: string, task: string, id: string) =>
  followInstruction(id, async () => {
    const outcome = await callRelay("POST /agents/:id/start", { id: agentId, input: { task, id } })
    return outcome.ok ? { ok: true, data: outcome.data.message } : outcome
  })

/** The task gets an instruction's receipts. Calling again after no answer never starts it twice. */
export async function startAgent(agentId: string, task: string): Promise<Outcome<unknown>> {
  const earlier = unanswered.get(agentId)
  const id = earlier?.task === task ? earlier.id : randomUUID()
  unanswered.set(agentId, { task, id })
  const outcome = await send(agentId, task, id)
  if (outcome.ok) unanswered.delete(agentId)
  return outcome
}

export const retryStart = ({ agentId, text, id }: SentInstruction) => send(agentId, text, id)

onAgentGone((agentId) => unanswered.delete(agentId))
