import { shortenText, type ChangeScope } from "@reins/protocol"
import type { Journal } from "./journal"

/** Enough to recognise a call by, and more than anyone reads before an undo. */
const SHOWN_CHARS = 200
const MOST_SHOWN = 20
const MOST_KEPT = 10_000

interface IrreversibleCall {
  agentId: string
  runId: string
  taskId: string
  callId: string
  target: string
}

/** Only inside a write. */
export function saveIrreversibleCall(journal: Journal, call: IrreversibleCall): void {
  const { lastInsertRowid } = journal
    .sql(
      `insert into irreversible_calls (agent_id, run_id, task_id, call_id, target)
       select id, ?, ?, ?, ? from agents where id = ?`,
    )
    .run(call.runId, call.taskId, call.callId, shortenText(call.target, SHOWN_CHARS), call.agentId)
  const oldest = Number(lastInsertRowid) - MOST_KEPT
  journal.sql("delete from irreversible_calls where position < ?").run(oldest)
}

export function irreversibleCalls(journal: Journal, agentId: string, scope: ChangeScope): string[] {
  journal.flush()
  return journal
    .sql<{ target: string }>(
      `select distinct target from irreversible_calls
       where agent_id = ? and ? in (run_id, task_id, call_id) order by position limit ${MOST_SHOWN}`,
    )
    .all(agentId, scope.callId ?? scope.taskId ?? scope.runId)
    .map(({ target }) => target)
}
