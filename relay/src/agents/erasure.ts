import { setImmediate as nextTurn } from "node:timers/promises"
import { sql } from "kysely"
import type { Change } from "../change"
import type { Relay } from "../relay"
import { query } from "../storage/query"
import type { AgentRow } from "./records"

const ROWS_AT_ONCE = 1000
/** Well within the time that the phone waits for an answer. */
const PATIENCE_MS = 4000

type Erasure = { agentKey: number }

const enqueue = query((db, $: Erasure) =>
  db
    .insertInto("erasures")
    .values({ agentKey: $.agentKey })
    .onConflict((conflict) => conflict.doNothing()),
)
const next = query((db) => db.selectFrom("erasures").select("agentKey").limit(1))
const dequeue = query((db, $: Erasure) =>
  db.deleteFrom("erasures").where("agentKey", "=", $.agentKey),
)

const ERASE_SOME = (["ruleHits", "requests", "steps"] as const).map((table) =>
  query((db, $: Erasure, dialect) => {
    const row = sql.raw(dialect === "sqlite" ? "rowid" : "ctid")
    const some = db
      .selectFrom(table)
      .select(row.as("id"))
      .where("agentKey", "=", $.agentKey)
      .limit(ROWS_AT_ONCE)
    const among =
      dialect === "sqlite" ? sql<boolean>`rowid in ${some}` : sql<boolean>`ctid = any(array${some})`
    return db.deleteFrom(table).where(among).returning("agentKey")
  }),
)

export function queueErasure(change: Change, agent: AgentRow): Promise<void> {
  return change.sql.run(enqueue, { agentKey: agent.key })
}

/** A little at a time, so that erasing a million steps holds up nobody's request. */
async function eraseQueued(relay: Relay): Promise<void> {
  while (!relay.tasks.closing) {
    const erasure = await relay.db.reader.first(next, undefined)
    if (!erasure) return relay.db.scrub()
    await relay.db.transact("", async (transaction) => {
      for (const eraseSome of ERASE_SOME) {
        if ((await transaction.all(eraseSome, erasure)).length > 0) return
      }
      await transaction.run(dequeue, erasure)
    })
    await nextTurn()
  }
}

/** Resolves when all is erased, or after a few seconds while a long history is still going. */
export function eraseHistories(relay: Relay): Promise<void> {
  return new Promise((resolve) => {
    setTimeout(resolve, PATIENCE_MS).unref()
    relay.tasks.run("Erasing history", () => eraseQueued(relay).finally(resolve))
  })
}
