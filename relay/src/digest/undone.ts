import { undoneIn, type DigestEnding, type TranscriptStep } from "@reins/protocol"
import { sql } from "kysely"
import { query, type Builder, type Params, type Sql } from "../storage/query"

type Since = { agentKey: number; after: number }

const endingBefore = query((db, param: Params<{ agentKey: number; at: number }>) =>
  db
    .selectFrom("endings")
    .select("seq")
    .where("agentKey", "=", param("agentKey"))
    .where("at", "<", param("at"))
    .orderBy("at", "desc")
    .limit(1),
)

const stepsSince = (db: Builder, param: Params<Since>) =>
  db
    .selectFrom("steps")
    .select("body")
    .where("agentKey", "=", param("agentKey"))
    .where("seq", ">", param("after"))

/** In the very words of the index `steps_undos`, or every later step would be read. */
const undos = query((db, param: Params<Since>) =>
  stepsSince(db, param)
    .where(sql<boolean>`body like '%"undid":{%'`)
    .orderBy("seq"),
)

const landings = query((db, param: Params<Since & { before: number }>) =>
  stepsSince(db, param).where("seq", "<", param("before")).where("body", "like", '%"changes":{%'),
)

const stepOf = ({ body }: { body: string }) => JSON.parse(body) as TranscriptStep

/** Says of each ending how much of its task has been undone. They are newest first. */
export async function withUndone(
  on: Sql,
  agentKey: number,
  endings: TranscriptStep[],
): Promise<DigestEnding[]> {
  const changing = endings.filter(({ changes }) => changes?.total)
  const [newest, oldest] = [changing.at(0), changing.at(-1)]
  if (!newest || !oldest) return endings
  const earlier = await on.first(endingBefore, { agentKey, at: Date.parse(oldest.at) })
  const span = { agentKey, after: earlier?.seq ?? 0, before: newest.seq }
  const undoing = (await on.all(undos, span)).map(stepOf)
  // The undo of one call does not name its task.
  const calls = undoing.some(({ undid }) => undid?.callId) ? await on.all(landings, span) : []
  const steps = [...calls.map(stepOf).filter(({ undid }) => !undid), ...changing, ...undoing]
  steps.sort((one, other) => one.seq - other.seq)
  return endings.map((ending) => {
    const { taskId, runId } = ending
    return { ...ending, undone: undoneIn(steps, taskId ? { taskId } : { runId }) }
  })
}
