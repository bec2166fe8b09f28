import { LIMITS, Refusal, type Question } from "@reins/protocol"
import { isStopped, type AgentRow } from "../core/agents"
import type { Transaction } from "../core/transaction"
import { columns, query, type Params, type Sql } from "../storage/query"
import type { Tables } from "../storage/tables"

export type QuestionRow = Tables["questions"]
type QuestionKey = Pick<QuestionRow, "userId" | "id">

const store = query((db, param: Params<QuestionRow>) =>
  db
    .insertInto("questions")
    .values(columns(param, ["userId", "id", "agentKey", "createdAt", "answerId", "body"]))
    .onConflict((conflict) =>
      conflict.columns(["userId", "id"]).doUpdateSet(columns(param, ["answerId"])),
    ),
)
const byId = query((db, param: Params<QuestionKey>) =>
  db
    .selectFrom("questions")
    .selectAll()
    .where("userId", "=", param("userId"))
    .where("id", "=", param("id")),
)
const remove = query((db, param: Params<QuestionKey>) =>
  db.deleteFrom("questions").where("userId", "=", param("userId")).where("id", "=", param("id")),
)
// Unpairing and deleting stop an agent, so every open question belongs to a visible one.
const ofAccount = query((db, param: Params<{ userId: string }>) =>
  db
    .selectFrom("questions")
    .selectAll()
    .where("userId", "=", param("userId"))
    .orderBy("createdAt")
    .orderBy("id"),
)

export const findQuestion = ({ sql, userId }: Transaction, id: string) =>
  sql.first(byId, { userId, id })
export const saveQuestion = ({ sql }: Transaction, row: QuestionRow) => sql.run(store, row)

export async function listQuestions(sql: Sql, userId: string): Promise<Question[]> {
  return (await sql.all(ofAccount, { userId })).map(({ body }) => JSON.parse(body) as Question)
}

export async function openQuestion(tx: Transaction, agent: AgentRow, question: Question) {
  const { id } = question
  const earlier = await findQuestion(tx, id)
  if (earlier && earlier.agentKey !== agent.key) {
    throw new Refusal("bad_input", "Another agent's question has that id")
  }
  if (earlier || isStopped(agent, question)) return
  if (agent.questionCount >= LIMITS.pendingPerAgent) {
    throw new Refusal("over_limit", `An agent has at most ${LIMITS.pendingPerAgent} open questions`)
  }
  await saveQuestion(tx, {
    userId: tx.userId,
    id,
    agentKey: agent.key,
    createdAt: Date.parse(question.createdAt),
    answerId: null,
    body: JSON.stringify(question),
  })
  agent.questionCount++
  tx.toOwners({ type: "question.new", question })
  await tx.reach({ type: "question.opened", agent, question })
}

async function close(tx: Transaction, agent: AgentRow, row: QuestionRow): Promise<void> {
  await tx.sql.run(remove, row)
  agent.questionCount--
  tx.toOwners({ type: "question.closed", questionId: row.id, agentId: agent.id })
  await tx.reach({ type: "question.closed", agent, questionId: row.id })
}

/** A Stop has often closed it already. */
export async function closeQuestion(tx: Transaction, hostId: string, id: string): Promise<void> {
  const row = await findQuestion(tx, id)
  if (row) await close(tx, await tx.agents.owning(row, "question", hostId), row)
}

/** Oldest first. */
export async function questionsOf(tx: Transaction, agent: AgentRow): Promise<QuestionRow[]> {
  if (agent.questionCount === 0) return []
  return (await tx.sql.all(ofAccount, tx)).filter(({ agentKey }) => agentKey === agent.key)
}

export async function closeQuestions(tx: Transaction, agent: AgentRow, spared: string[] = []) {
  for (const row of await questionsOf(tx, agent)) {
    if (!spared.includes(row.id)) await close(tx, agent, row)
  }
}
