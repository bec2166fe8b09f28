import { LIMITS, type Agent, type ApprovalRequest } from "@reins/protocol"
import { create } from "zustand"
import { callRelay, everyPage, type Outcome, type Problem } from "@/services/api"
import { relayLink } from "@/services/socket"
import { keepOffline, takeWithin } from "@/services/storage/offlineCache"
import { indexById, keepWhere, without, type ById } from "@/utils/records"
import { onAgentGone } from "./agentGone"
import { useAgents } from "./agents"
import { useQuestions } from "./questions"
import { usePendingCount } from "./requests"

interface MissedState {
  /** Requests that ran out of time unanswered, without their previews. */
  byId: ById<ApprovalRequest>
  /** Why the last load failed. */
  problem?: Problem
}

export const useMissed = create<MissedState>(() => ({ byId: {} }))

/** What changed since the load under way began, which its answer may lack. */
let meanwhile: ApprovalRequest[] | undefined

function withUpdates(before: ById<ApprovalRequest>, requests: ApprovalRequest[]) {
  return requests.reduce((byId, request) => {
    if (!request.missed) return request.id in byId ? without(byId, request.id) : byId
    return { ...byId, [request.id]: { ...request, preview: { ...request.preview, body: "" } } }
  }, before)
}

function update(requests: ApprovalRequest[]): void {
  meanwhile?.push(...requests)
  const before = useMissed.getState().byId
  const byId = withUpdates(before, requests)
  if (byId !== before) useMissed.setState({ byId })
}

export async function loadMissed(): Promise<void> {
  const mine = (meanwhile = [])
  const outcome = await everyPage((cursor) =>
    callRelay("GET /missed", { input: { cursor, limit: LIMITS.pageItems } }),
  )
  if (meanwhile !== mine) return
  meanwhile = undefined
  if (!outcome.ok) return useMissed.setState({ problem: outcome.problem })
  useMissed.setState({ byId: withUpdates(indexById(outcome.data), mine), problem: undefined })
}

export async function dismissMissed(id: string): Promise<Outcome<unknown>> {
  const outcome = await callRelay("POST /requests/:id/dismiss", { id })
  if (outcome.ok) update([outcome.data])
  return outcome
}

export const retryMissed = (id: string) => callRelay("POST /requests/:id/retry", { id })

export const needsAttention = (agent: Agent) => !!agent.attention && !agent.archived

/** Requests, questions, and each agent that has missed requests or has come to a halt. */
export function useInboxCount(): number {
  const questions = useQuestions(({ byId }) => Object.keys(byId).length)
  const missed = useMissed((state) => state.byId)
  const agents = useAgents(({ byId }) => {
    const halted = Object.values(byId).filter(needsAttention)
    const missing = Object.values(missed).map(({ agentId }) => agentId)
    return new Set([...halted.map(({ id }) => id), ...missing]).size
  })
  return usePendingCount() + questions + agents
}

relayLink.onBatch((frames) => {
  update(frames.flatMap((frame) => (frame.type === "request.updated" ? [frame.request] : [])))
  // Only an owner is sent a snapshot.
  if (frames.some(({ type }) => type === "snapshot")) void loadMissed()
})

onAgentGone((id) =>
  useMissed.setState(({ byId }) => ({ byId: keepWhere(byId, (one) => one.agentId !== id) })),
)

keepOffline("missed", useMissed, ({ byId }) => ({
  byId: indexById(takeWithin(Object.values(byId))),
}))
