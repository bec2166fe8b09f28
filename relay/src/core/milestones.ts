import type { AgentReport, ApprovalRequest, Question, TranscriptStep } from "@reins/protocol"
import type { AgentRow } from "./agents"

/** What the owner may want a notification of, or to have one withdrawn for. Each comes once. */
export type Milestone = { agent: AgentRow } & (
  | { type: "request.opened"; request: ApprovalRequest }
  /** Only for a request that had opened. */
  | { type: "request.closed"; request: ApprovalRequest }
  | { type: "question.opened"; question: Question }
  | { type: "question.closed"; questionId: string }
  /** It has paused or failed, or its command is silent. */
  | { type: "attention"; attention: NonNullable<AgentReport["attention"]> }
  | { type: "agent.deleted" }
  | { type: "task.ended"; step: TranscriptStep }
)
