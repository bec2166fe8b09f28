import type { Question } from "@reins/protocol"
import type { Journal } from "./journal"

/** Oldest first; of every agent if none is named. */
export function openQuestions(journal: Journal, agentId?: string): Question[] {
  return journal
    .sql<{ body: string }>(
      "select body from questions where agent_id = coalesce(?, agent_id) order by rowid",
    )
    .all(agentId ?? null)
    .map(({ body }) => JSON.parse(body) as Question)
}

/** Inside a write. */
export function saveQuestion(journal: Journal, question: Question): void {
  const { id, agentId } = question
  journal.sql("insert into questions values (?, ?, ?)").run(id, agentId, JSON.stringify(question))
  journal.record(agentId, { type: "question", question })
}

/** Inside a write. Closes the one that is named, or else all of the agent's. */
export function closeQuestions(journal: Journal, agentId: string, questionId?: string): void {
  const closed = journal
    .sql<{ id: string }>(
      "delete from questions where agent_id = ? and id = coalesce(?, id) returning id",
    )
    .all(agentId, questionId ?? null)
  for (const { id } of closed) journal.record(agentId, { type: "question.closed", questionId: id })
}
