import { setImmediate as nextTurn, setTimeout as sleep } from "node:timers/promises"
import { sql } from "kysely"
import type { AgentRow } from "../core/agents"
import type { Relay } from "../core/relay"
import type { Transaction } from "../core/transaction"
import { PENDING } from "../requests/records"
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
const queued = query((db) => db.selectFrom("erasures").select("agentKey"))
const dequeue = query((db, param: Params<Erasure>) =>
  db.deleteFrom("erasures").where("agentKey", "=", param("agentKey")),
)

const ERASE_SOME = (["ruleHits", "requests", "endings", "steps"] as const).map((table) =>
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

function queueErasure(tx: Transaction, agent: AgentRow): Promise<void> {
  return tx.sql.run(enqueue, { agentKey: agent.key })
}

export async function deleteAgent(tx: Transaction, agent: AgentRow): Promise<void> {
  // Before the Stop, so that the computer says that it was deleted.
  tx.toHost(agent.hostId, { type: "forget", agentId: agent.id })
  await stopAgent(tx, agent)
  for (const table of ["rules", "instructions"] as const) {
    await tx.sql.once((db) => db.deleteFrom(table).where("agentKey", "=", agent.key))
  }
  await queueErasure(tx, agent)
  await tx.reach({ type: "agent.deleted", agent })
  Object.assign(agent, { deleted: 1, report: "{}", name: null })
}

/** A computer stops and erases its agents on the close reason. */
export async function eraseAgentsOfAccount(tx: Transaction): Promise<void> {
  for (const agent of await tx.agents.ofAccount()) {
    if (!agent.deleted) await queueErasure(tx, agent)
  }
  // These go at once, since nothing is left to settle them when they fall due.
  await tx.sql.once((db) =>
    db.deleteFrom("requests").where("status", "=", PENDING).where("userId", "=", tx.userId),
  )
}

/** A little at a time, so that erasing a million steps holds up nobody's request. */
async function eraseRows({ db, tasks }: Relay, erasure: Erasure): Promise<void> {
  for (const eraseSome of ERASE_SOME) {
    for (let more = true; more && !tasks.closing; await nextTurn()) {
      await db.transact("", async (sql) => {
        more = (await sql.all(eraseSome, erasure)).length > 0
      })
    }
  }
}

/** An erasure stays queued until the files are clean, so that a restart finishes it. */
async function eraseQueued(relay: Relay, evenIfNone: boolean): Promise<void> {
  const { db, tasks } = relay
  const erasures = await db.reader.all(queued, undefined)
  if (erasures.length === 0 && !evenIfNone) return
  for (const erasure of erasures) await eraseRows(relay, erasure)
  while (!(await db.scrub()) && !tasks.closing) await sleep(SCRUB_PAUSE_MS)
  if (tasks.closing) return
  await db.transact("", async (sql) => {
    for (const erasure of erasures) await sql.run(dequeue, erasure)
  })
}

/** Resolves when all is erased, or after a few seconds while a long history is still going. */
export function eraseHistories(relay: Relay): Promise<void> {
  return new Promise((resolve) => {
    setTimeout(resolve, PATIENCE_MS).unref()
    relay.tasks.run("Erasing history", () => eraseQueued(relay, true).finally(resolve))
  })
}

/** One that the last shutdown interrupted. */
export function resumeErasing(relay: Relay): void {
  relay.tasks.run("Erasing history", () => eraseQueued(relay, false))
}
