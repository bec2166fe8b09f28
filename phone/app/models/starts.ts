import type { Attachment } from "@reins/protocol"
import { randomUUID } from "expo-crypto"
import { callRelay, type Outcome } from "@/services/api"
import { onAgentGone } from "./agentGone"
import { finishUploads, removeUpload } from "./attachments"
import { followInstruction, type SentInstruction } from "./instructions"

/** By agent: a Start that got no answer, and so may have arrived. */
const unanswered = new Map<string, { task: string; id: string }>()

const send = (agentId: string, task: string, id: string, attachments?: Attachment[]) =>
  followInstruction(id, async () => {
    const outcome = await callRelay("POST /agents/:id/start", {
      id: agentId,
      input: { task, id, attachments },
    })
    return outcome.ok ? { ok: true, data: outcome.data.message } : outcome
  })

/** The task gets an instruction's receipts. Calling again after no answer never starts it twice. */
export async function startAgent(
  agentId: string,
  task: string,
  attachments?: Attachment[],
): Promise<Outcome<unknown>> {
  const earlier = unanswered.get(agentId)
  const id = earlier?.task === task ? earlier.id : randomUUID()
  unanswered.set(agentId, { task, id })
  const outcome = await send(agentId, task, id, attachments)
  if (outcome.ok) unanswered.delete(agentId)
  return outcome
}

/** With the files that are attached in its form, once they have reached the computer. */
export async function startWithUploads(agentId: string, task: string): Promise<Outcome<unknown>> {
  const uploaded = await finishUploads(agentId)
  if (!uploaded.ok) return uploaded
  const outcome = await startAgent(
    agentId,
    task,
    uploaded.data.length > 0 ? uploaded.data : undefined,
  )
  if (outcome.ok) for (const { uploadId } of uploaded.data) removeUpload(uploadId)
  return outcome
}

export const retryStart = ({ agentId, text, id, attachments }: SentInstruction) =>
  send(agentId, text, id, attachments)

onAgentGone((agentId) => unanswered.delete(agentId))
