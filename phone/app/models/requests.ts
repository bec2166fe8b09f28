import { ALREADY_DECIDED, type ApprovalRequest, type RuleDraft } from "@reins/protocol"
import { useMemo } from "react"
import { create } from "zustand"
import { useShallow } from "zustand/react/shallow"
import { callRelay, noAnswer, refused, type Outcome } from "@/services/api"
import { relayLink } from "@/services/socket"
import { keepOffline, takeWithin } from "@/services/storage/offlineCache"
import { indexById, keepWhere, without, type ById } from "@/utils/records"
import { useAgents } from "./agents"

const SETTLED_KEPT = 50

interface RequestsState {
  pending: ById<ApprovalRequest>
  /** The latest that closed or were opened, so that a review can say what became of one. */
  settled: ApprovalRequest[]
  /** By request: the answer that is on its way to the relay. */
  answering: ById<"allow" | "deny">
  /** By request and revision: the files and folders that are unticked. Any Allow leaves them out. */
  keeping: ById<string[]>
}

export const useRequests = create<RequestsState>(() => ({
  pending: {},
  settled: [],
  answering: {},
  keeping: {},
}))

/** Oldest first, of one agent or of all. */
export function pendingOf(state: RequestsState, agentId?: string): ApprovalRequest[] {
  return Object.values(state.pending)
    .filter((request) => agentId === undefined || request.agentId === agentId)
    .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt))
}

export const usePendingRequests = (agentId?: string) =>
  useRequests(useShallow((state) => pendingOf(state, agentId)))

export const usePendingCount = (agentId?: string) =>
  useRequests((state) => pendingOf(state, agentId).length)

/** Undefined until it has arrived or `loadRequest` has fetched it. */
export const useRequest = (id: string | undefined) =>
  useRequests((state) => state.pending[id ?? ""] ?? state.settled.find((one) => one.id === id))

function withRequest(state: RequestsState, request: ApprovalRequest): RequestsState {
  // A request never reopens, so a slow answer that still says pending is stale.
  if (state.settled.some(({ id }) => id === request.id)) return state
  if (request.status === "pending") {
    if ((request.revision ?? 0) < (state.pending[request.id]?.revision ?? 0)) return state
    return { ...state, pending: { ...state.pending, [request.id]: request } }
  }
  const settled = [request, ...state.settled].slice(0, SETTLED_KEPT)
  return { ...state, pending: without(state.pending, request.id), settled }
}

export async function loadRequest(id: string): Promise<Outcome<ApprovalRequest>> {
  const outcome = await callRelay("GET /requests/:id", { id })
  if (outcome.ok) useRequests.setState((state) => withRequest(state, outcome.data))
  return outcome
}

type Edition = Pick<ApprovalRequest, "id" | "revision">

const NOTHING: string[] = []
const keyOf = ({ id, revision = 0 }: Edition) => `${id} ${revision}`

export const useKeeping = (request: Edition) =>
  useRequests(({ keeping }) => keeping[keyOf(request)] ?? NOTHING)

/** The request as an Allow would leave it, with what is unticked as its `except`. */
export function useAsTicked(request: ApprovalRequest): ApprovalRequest {
  const except = useKeeping(request)
  return useMemo(
    () => (request.status === "pending" && except.length > 0 ? { ...request, except } : request),
    [request, except],
  )
}

export const keepOutOf = (request: Edition, paths: string[]) =>
  useRequests.setState(({ keeping }) => ({ keeping: { ...keeping, [keyOf(request)]: paths } }))

export interface Answer {
  allow: boolean
  ruleDraft?: RuleDraft[]
  note?: string
  corrections?: ApprovalRequest["corrections"]
}

const alreadyDecided = () => refused({ code: "already_decided", message: ALREADY_DECIDED })

type Decision = Answer & Pick<ApprovalRequest, "revision" | "except">

function decideBySocket(requestId: string, decision: Decision) {
  return relayLink.confirm<ApprovalRequest>(
    { type: "decision", requestId, ...decision },
    (frame) => {
      if (frame.type === "error" && frame.requestId === requestId) return refused(frame)
      if (frame.type !== "request.updated" || frame.request.id !== requestId) return undefined
      const { request } = frame
      if (request.status === "pending") return undefined
      const asAnswered =
        request.status === (decision.allow ? "allowed" : "denied") &&
        !request.closeCause &&
        (request.note ?? "") === (decision.note?.trim() ?? "")
      return asAnswered ? { ok: true, data: request } : alreadyDecided()
    },
  )
}

/** On the socket, another device's plain Allow would pass for this one, which says more. */
async function decideByRoute(id: string, input: Decision) {
  if (relayLink.state !== "online") return noAnswer("unreachable")
  const outcome = await callRelay("POST /requests/:id/decision", { id, input })
  if (outcome.ok) useRequests.setState((state) => withRequest(state, outcome.data))
  return outcome
}

/**
 * Answers the revision that the owner saw. Resolves when the relay has recorded this answer, or
 * with why it has not. Never queued.
 */
export async function decide(
  { id, revision = 0 }: ApprovalRequest,
  answer: Answer,
): Promise<Outcome<ApprovalRequest>> {
  if (useRequests.getState().answering[id]) return alreadyDecided()
  useRequests.setState(({ answering }) => ({
    answering: { ...answering, [id]: answer.allow ? "allow" : "deny" },
  }))
  const kept = useRequests.getState().keeping[keyOf({ id, revision })]
  const except = answer.allow && kept?.length ? kept : undefined
  const send = answer.ruleDraft || answer.corrections || except ? decideByRoute : decideBySocket
  const outcome = await send(id, { ...answer, revision, except })
  useRequests.setState(({ answering }) => ({ answering: without(answering, id) }))
  return outcome
}

keepOffline("requests", useRequests, (state) => {
  // A preview is kept whole or not at all, and one large request must not crowd out the rest.
  const smallestFirst = pendingOf(state).sort(
    (a, b) => a.preview.body.length - b.preview.body.length,
  )
  return { pending: indexById(takeWithin(smallestFirst)) }
})

relayLink.onBatch((frames) => {
  let state = useRequests.getState()
  const keepPending = (keep: (request: ApprovalRequest) => boolean) => {
    state = { ...state, pending: keepWhere(state.pending, keep) }
  }
  for (const frame of frames) {
    if (frame.type === "snapshot") {
      const ids = new Set(frame.pendingIds)
      keepPending(({ id }) => ids.has(id))
    } else if (frame.type === "request.new") {
      state = withRequest(state, frame.request)
    } else if (frame.type === "request.updated" && state.pending[frame.request.id]) {
      state = withRequest(state, frame.request)
    } else if (frame.type === "agent.removed" || frame.type === "host.removed") {
      keepPending(({ agentId }) => agentId in useAgents.getState().byId)
    }
  }
  useRequests.setState(state)
})
