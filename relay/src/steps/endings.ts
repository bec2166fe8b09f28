import type { TranscriptStep } from "@reins/protocol"
import { columns, query, type Params, type Sql } from "../storage/query"
import type { Tables } from "../storage/tables"

const upsert = query((db, param: Params<Tables["endings"]>) =>
  db
    .insertInto("endings")
    .values(columns(param, ["agentKey", "taskId", "seq", "at"]))
    .onConflict((conflict) =>
      conflict.columns(["agentKey", "taskId"]).doUpdateSet(columns(param, ["seq", "at"])),
    ),
)

/** A task ends with a result, or by a Stop. */
export const endsTask = ({ result, facts }: TranscriptStep) => !!(result ?? facts)

/** Files an ending by its time. A task that goes on after a question keeps only its last one. */
export function fileEnding(on: Sql, agentKey: number, step: TranscriptStep): Promise<void> {
  const { id, taskId = id, seq, at } = step
  return on.run(upsert, { agentKey, taskId, seq, at: Date.parse(at) })
}
