import { randomUUID } from "node:crypto"
import { isoTime, type Host, type hostClaimSchema } from "@reins/protocol"
import type { z } from "zod"
import { stopAgent } from "../agents/stop"
import type { Transaction } from "../core/transaction"
import { issueToken, revokeTokens } from "../identity/tokens"
import { notFound } from "../refusals"
import { columns, query, type Params, type Sql } from "../storage/query"
import type { Tables } from "../storage/tables"

type HostRow = Tables["hosts"]
const MUTABLE = ["name", "os", "paired", "pairedAt", "lastSeenAt", "link", "relayId"] as const
const OFFLINE = { link: null, relayId: null }

const store = query((db, param: Params<HostRow>) =>
  db
    .insertInto("hosts")
    .values(columns(param, ["id", "userId", "machineId", ...MUTABLE]))
    .onConflict((conflict) =>
      conflict.columns(["userId", "machineId"]).doUpdateSet(columns(param, MUTABLE)),
    )
    .returningAll(),
)
const ofAccount = query((db, param: Params<{ userId: string }>) =>
  db
    .selectFrom("hosts")
    .selectAll()
    .where("userId", "=", param("userId"))
    .where("paired", "=", 1)
    .orderBy("pairedAt"),
)
const byId = query((db, param: Params<{ userId: string; id: string }>) =>
  db
    .selectFrom("hosts")
    .selectAll()
    .where("userId", "=", param("userId"))
    .where("id", "=", param("id"))
    .where("paired", "=", 1),
)
const findHost = ({ sql, userId }: Transaction, id: string) => sql.first(byId, { userId, id })

function hostOf({ id, userId, name, os, pairedAt, lastSeenAt, link }: HostRow, now: number): Host {
  const online = link !== null
  return {
    id,
    userId,
    name,
    os,
    pairedAt: isoTime(pairedAt),
    lastSeenAt: isoTime(online ? now : lastSeenAt),
    online,
  }
}

export async function listHosts(sql: Sql, userId: string, now: number): Promise<Host[]> {
  return (await sql.all(ofAccount, { userId })).map((row) => hostOf(row, now))
}

/** Its agents' statuses follow from it, so they are announced with it. */
async function saveHost(tx: Transaction, row: HostRow): Promise<Host> {
  const host = hostOf((await tx.sql.first(store, row))!, tx.now)
  tx.emit({ type: "linked", subjectId: host.id, link: row.link })
  tx.toOwners({ type: "host.updated", host })
  for (const agent of await tx.agents.ofHost(host.id)) tx.agents.announce(agent)
  return host
}

/** The same computer finds the same host, with its agents, rules and history. */
export async function pairHost(tx: Transaction, claim: z.output<typeof hostClaimSchema>) {
  const { sql, userId, now } = tx
  const times = { pairedAt: now, lastSeenAt: now }
  const host = await saveHost(tx, {
    ...claim,
    ...times,
    ...OFFLINE,
    id: randomUUID(),
    userId,
    paired: 1,
    protocol: null,
    instanceId: null,
    sandbox: null,
  })
  await revokeTokens(tx, "subjectId", host.id)
  return { host, token: await issueToken(sql, { userId, role: "host", subjectId: host.id }) }
}

export async function unpairHost(tx: Transaction, id: string): Promise<void> {
  const host = await findHost(tx, id)
  if (!host) throw notFound("host")
  for (const agent of await tx.agents.ofHost(id)) {
    if (!agent.deleted) await stopAgent(tx, agent)
    agent.paired = 0
  }
  await tx.sql.run(store, { ...host, ...OFFLINE, paired: 0 })
  await revokeTokens(tx, "subjectId", id)
  tx.toOwners({ type: "host.removed", hostId: id })
}

export async function linkHost(tx: Transaction, id: string, link: string): Promise<void> {
  const host = await findHost(tx, id)
  if (!host) throw notFound("host")
  await saveHost(tx, {
    ...host,
    link,
    relayId: tx.relay.db.relayId,
    lastSeenAt: tx.now,
  })
}

/** Does nothing when a newer socket has taken over. */
export async function unlinkHost(tx: Transaction, id: string, link: string): Promise<void> {
  const host = await findHost(tx, id)
  if (host?.link !== link) return
  const closedHere = host.relayId === tx.relay.db.relayId
  await saveHost(tx, {
    ...host,
    ...OFFLINE,
    lastSeenAt: closedHere ? tx.now : host.lastSeenAt,
  })
}

export async function isLinked(tx: Transaction, id: string, link: string): Promise<boolean> {
  return (await findHost(tx, id))?.link === link
}

/** Keeps "last seen" near the truth should the relay crash. */
export async function noteSeen(tx: Transaction, id: string): Promise<void> {
  const host = await findHost(tx, id)
  if (host) await tx.sql.run(store, { ...host, lastSeenAt: tx.now })
}
