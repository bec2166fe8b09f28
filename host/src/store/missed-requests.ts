import { createHash } from "node:crypto"
import type { Action } from "@reins/protocol"
import type { Journal } from "./journal"

const KEPT_FOR_AN_AGENT = 1000

interface Attempt {
  agentId: string
  taskId: string
  action: Action
}

const digest = (...parts: unknown[]) =>
  createHash("sha256").update(JSON.stringify(parts)).digest("hex")

function keysOf({ agentId, taskId, action }: Attempt) {
  const aim = digest(
    action.actionType,
    action.target,
    action.moreTargets,
    action.method,
    action.cwd,
  )
  return { agentId, taskId, aim, content: digest(action.preview.body) }
}

/** Inside a write. */
export function saveMissedRequest(journal: Journal, id: string, attempt: Attempt): void {
  journal
    .sql(
      "replace into missed_requests select :id, id, :taskId, :aim, :content from agents where id = :agentId",
    )
    .run({ id, ...keysOf(attempt) })
  journal
    .sql(
      `delete from missed_requests where rowid in
       (select rowid from missed_requests where agent_id = ? order by rowid desc limit -1 offset ?)`,
    )
    .run(attempt.agentId, KEPT_FOR_AN_AGENT)
}

/**
 * Inside a write: the missed requests that this action has made good. Another task's write to the
 * same file, or order at the same shop, does so only with the same content.
 */
export function takeMadeGood(journal: Journal, done: Attempt): string[] {
  if (!journal.sql("select 1 from missed_requests where agent_id = ?").get(done.agentId)) return []
  return journal
    .sql<string>(
      `delete from missed_requests where agent_id = :agentId and aim = :aim
       and (task_id = :taskId or content = :content) returning id`,
    )
    .pluck()
    .all(keysOf(done))
}
