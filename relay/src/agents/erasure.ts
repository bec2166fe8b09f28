import { setImmediate as nextTurn, setTimeout as sleep } from "node:timers/promises"
import { sql } from "kysely"
import type { AgentRow } from "../core/agents"
import type { Relay } from "../core/relay"
import type { Transaction } from "../core/transaction"
import { query, type Params } from "../storage/query"
import { stopAgent } from "./stop"

const ROWS_AT_ONCE = 1000
const SCRUB_PAUSE_MS = 20
/** Well within the time that the phone waits for an answer. */
const PATIENCE_MS = 4000

type Erasure = { agentKey: number }

const enqueue = query((db, param: Params<Erasure>) =>
  db
    .insertInto("erasures")
    .values({ agentKey: param("agentKey") })
    .onConflict((conflict) => conflict.doNothing()),
)
const next = query((db) => db.selectFrom("erasures").select("agentKey").limit(1))
const dequeue = query((db, param: Params<Erasure>) =>
  db.deleteFrom("erasures").where("agentKey", "=", param("agentKey")),
)

const ERASE_SOME = (["ruleHits", "requests", "steps"] as const).map((table) =>
  query((db, param: Params<Erasure>, dialect) => {
    const row = sql.raw(dialect === "sqlite" ? "rowid" : "ctid")
    const some = db
      .selectFrom(table)
      .select(row.as("id"))
      .where("agentKey", "=", param("agentKey"))
      .limit(ROWS_AT_ONCE)
    const among =
      dialect === "sqlite" ? sql<boolean>`rowid in ${some}` : sql<boolean>`ctid = any(array${some})`
    return db.deleteFrom(table).where(among).returning("agentKey")
  }),
)

export function queueErasure(tx: Transaction, agent: AgentRow): Promise<void> {
  return tx.sql.run(enqueue, { agentKey: agent.key })
}

export async function eraseAgentsOfAccount(tx: Transaction): Promise<void> {
  for (const agent of await tx.agents.ofAccount()) {
    if (!agent.deleted) await stopAgent(tx, agent)
    await queueErasure(tx, agent)
  }
}

/** A little at a time, so that erasing a million steps holds up nobody's request. */
async function eraseQueued(relay: Relay): Promise<void> {
  while (!relay.tasks.closing) {
    const erasure = await relay.db.reader.first(next, undefined)
    if (!erasure) {
      if (await relay.db.scrub()) return
      await sleep(SCRUB_PAUSE_MS)
      continue
    }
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
