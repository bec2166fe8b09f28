import type { StepDraftFrame, TranscriptStep } from "@reins/protocol"
import type { AgentRow } from "../core/agents"
import type { Milestone } from "../core/milestones"
import type { Transaction } from "../core/transaction"
import { query, type Params } from "../storage/query"
import type { Tables } from "../storage/tables"
import { endsTask, fileEnding } from "./endings"

type StepRow = Tables["steps"]

/** A few fixed sizes, so that each statement is prepared once. */
const INSERTS = [64, 8, 1].map((size) => ({
  size,
  insert: query((db, param: Params<StepRow[]>) =>
    db.insertInto("steps").values(
      Array.from({ length: size }, (_, index) => ({
        agentKey: param((rows) => rows[index]!.agentKey),
        seq: param((rows) => rows[index]!.seq),
        kind: param((rows) => rows[index]!.kind),
        body: param((rows) => rows[index]!.body),
      })),
    ),
  ),
}))

/** Stored steps become frames without being parsed. */
export const stepFrames = (rows: { body: string }[]) =>
  rows.map(({ body }) => `{"type":"step","step":${body}}`).join(",")

/** An agent has one draft of its own words, and one for each call that is running. */
const draftKey = ({ key }: AgentRow, callId = "") => `${key} ${callId}`

/** The steps and drafts of one burst, stored and sent together. */
export class StepBatch {
  private readonly added = new Map<AgentRow, { after: number; rows: StepRow[] }>()
  private readonly drafts = new Map<string, StepDraftFrame>()
  private readonly endings: { agent: AgentRow; step: TranscriptStep }[] = []
  private readonly milestones: Milestone[] = []

  constructor(private readonly tx: Transaction) {}

  add(agent: AgentRow, step: TranscriptStep): void {
    if (step.seq <= agent.lastSeq) return
    let added = this.added.get(agent)
    if (!added) this.added.set(agent, (added = { after: agent.lastSeq, rows: [] }))
    added.rows.push({
      agentKey: agent.key,
      seq: step.seq,
      kind: step.kind,
      body: JSON.stringify(step),
    })
    agent.lastSeq = step.seq
    if (step.result) this.milestones.push({ type: "task.ended", agent, step })
    if (endsTask(step)) this.endings.push({ agent, step })
    if (this.drafts.size === 0) return
    if (step.kind === "thought") this.drafts.delete(draftKey(agent))
    if (step.kind === "output" && step.callId) this.drafts.delete(draftKey(agent, step.callId))
  }

  draft(agent: AgentRow, draft: StepDraftFrame): void {
    this.drafts.set(draftKey(agent, draft.callId), draft)
  }

  async store(): Promise<void> {
    const { tx } = this
    const rows = [...this.added.values()].flatMap((added) => added.rows)
    for (const { size, insert } of INSERTS) {
      while (rows.length >= size) await tx.sql.run(insert, rows.splice(0, size))
    }
    for (const { agent, step } of this.endings) await fileEnding(tx.sql, agent.key, step)
    for (const [{ id, lastSeq }, { after, rows }] of this.added) {
      tx.emit({ type: "steps", agentId: id, after, through: lastSeq, frames: stepFrames(rows) })
    }
    for (const draft of this.drafts.values()) {
      tx.emit({ type: "draft", agentId: draft.agentId, frame: JSON.stringify(draft) })
    }
    for (const milestone of this.milestones) await tx.reach(milestone)
  }
}
