import { taskTakenUp, type ApprovalRequest, type TranscriptStep } from "@reins/protocol"
import type { Sql } from "../storage/query"

const MOST_READ = 50

/** The owner's words for the task that a request belongs to. Empty for a script's. */
export async function taskWords(sql: Sql, agentKey: number, request: ApprovalRequest) {
  const { taskId, runId, createdAt } = request
  const field = taskId ? `"taskId":"${taskId}"` : `"runId":"${runId}"`
  const rows = await sql.once((db) =>
    db
      .selectFrom("steps")
      .select("body")
      .where("agentKey", "=", agentKey)
      .where("kind", "=", "user_message")
      .where("body", "like", `%${field}%`)
      .orderBy("kind", "desc")
      .orderBy("seq", "desc")
      .limit(MOST_READ),
  )
  const steps = rows.map(({ body }) => JSON.parse(body) as TranscriptStep).reverse()
  // A request that was stored without a task has only the last words before it.
  const said = taskId ? steps : steps.filter(({ at }) => at <= createdAt).slice(-1)
  const words = said.map(({ text }) => taskTakenUp(text) ?? text)
  return [...new Set(words)].filter(Boolean).join("\n")
}
