import type { Agent, ApprovalRequest, Question } from "@reins/protocol"
import { needsAttention } from "@/models"
import { editionOf } from "@/utils/actionText"
import { byName, type ById } from "@/utils/records"

/** `id` changes with anything that changes a row's height, and `key` does not. */
export type InboxRow = { key: string; id: string } & (
  | { type: "request"; request: ApprovalRequest }
  | { type: "question"; question: Question }
  | { type: "section"; section: "halted" | "missed" }
  | { type: "halted"; agent: Agent }
  | { type: "agent"; agent: Agent; missed: ApprovalRequest[] }
  | { type: "missed"; agent: Agent; request: ApprovalRequest }
)

interface Waiting {
  requests: ApprovalRequest[]
  questions: Question[]
  agents: ById<Agent>
  missed: ById<ApprovalRequest>
}

const named = (key: string, id = key) => ({ key, id })

function section(name: "halted" | "missed", rows: InboxRow[]): InboxRow[] {
  return rows.length > 0 ? [{ ...named(name), type: "section", section: name }, ...rows] : []
}

/** What expires comes first, then questions, agents at a halt, and what was missed by agent. */
export function inboxRows({ requests, questions, agents, missed }: Waiting): InboxRow[] {
  const sorted = Object.values(agents).sort(byName)
  const newestFirst = Object.values(missed).sort(
    (a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt),
  )
  const missedRows = (agent: Agent): InboxRow[] => {
    const own = newestFirst.filter(({ agentId }) => agentId === agent.id)
    if (own.length === 0) return []
    return [
      { ...named(`agent ${agent.id}`), type: "agent", agent, missed: own },
      ...own.map((request): InboxRow => {
        return { ...named(`missed ${request.id}`), type: "missed", agent, request }
      }),
    ]
  }
  const halted = sorted.filter(needsAttention).map((agent): InboxRow => {
    const key = `halted ${agent.id}`
    return { ...named(key, `${key} ${agent.attention?.at}`), type: "halted", agent }
  })
  return [
    ...requests.map((request): InboxRow => {
      return { ...named(request.id, editionOf(request)), type: "request", request }
    }),
    ...questions.map((question): InboxRow => ({
      ...named(question.id),
      type: "question",
      question,
    })),
    ...section("halted", halted),
    ...section("missed", sorted.flatMap(missedRows)),
  ]
}
