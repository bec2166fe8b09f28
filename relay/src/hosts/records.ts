import { randomUUID } from "node:crypto"
import {
  isoTime,
  PROTOCOL_VERSION,
  REVOKED,
  type FromHost,
  type Host,
  type hostClaimSchema,
  type SandboxReport,
} from "@reins/protocol"
import type { z } from "zod"
import { stopAgent } from "../agents/stop"
import type { Transaction } from "../core/transaction"
import { issueToken, revokeTokens } from "../identity/tokens"
import { freeName, refuseTakenName } from "../names"
import { notFound } from "../refusals"
import { columns, query, type Params, type Sql } from "../storage/query"
import type { Tables } from "../storage/tables"

export type HostRow = Tables["hosts"]
export type Hello = Extract<FromHost, { type: "hello" }>

const MUTABLE = [
  "name",
  "os",
  "paired",
  "pairedAt",
  "lastSeenAt",
  "link",
  "relayId",
  "protocol",
  "instanceId",
  "sandbox",
] as const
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
const byMachine = query((db, param: Params<{ userId: string; machineId: string }>) =>
  db
    .selectFrom("hosts")
    .selectAll()
    .where("userId", "=", param("userId"))
    .where("machineId", "=", param("machineId")),
)

export async function readHost(sql: Sql, userId: string, id: string): Promise<HostRow> {
  const host = await sql.first(byId, { userId, id })
  if (!host) throw notFound("host")
  return host
}

const findHost = ({ sql, userId }: Transaction, id: string) => sql.first(byId, { userId, id })

function hostOf(row: HostRow, now: number): Host {
  const { id, userId, name, os, pairedAt, lastSeenAt, link, protocol, sandbox } = row
  const online = link !== null
  return {
    id,
    userId,
    name,
    os,
    pairedAt: isoTime(pairedAt),
    lastSeenAt: isoTime(online ? now : lastSeenAt),
    online,
    protocol: protocol ?? undefined,
    sandbox: sandbox === null ? undefined : (JSON.parse(sandbox) as SandboxReport),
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

async function otherNames({ sql, userId }: Transaction, id: string | undefined): Promise<string[]> {
  return (await sql.all(ofAccount, { userId })).flatMap((host) => (host.id === id ? [] : host.name))
}

/** The same computer finds the same host, with its agents, rules and history. */
export async function pairHost(tx: Transaction, claim: z.output<typeof hostClaimSchema>) {
  const { sql, userId, now } = tx
  const { machineId, os } = claim
  const earlier = await sql.first(byMachine, { userId, machineId })
  const keepsName = earlier && !claim.rename
  const host = await saveHost(tx, {
    ...(earlier ?? {
      id: randomUUID(),
      userId,
      machineId,
      protocol: null,
      instanceId: null,
      sandbox: null,
    }),
    ...OFFLINE,
    name: freeName(keepsName ? earlier.name : claim.name, await otherNames(tx, earlier?.id)),
    os,
    paired: 1,
    pairedAt: now,
    lastSeenAt: now,
  })
  await revokeTokens(tx, "subjectId", host.id, REVOKED.replaced)
  return { host, token: await issueToken(sql, { userId, role: "host", subjectId: host.id }) }
}

export async function renameHost(tx: Transaction, id: string, name: string): Promise<Host> {
  const before = await readHost(tx.sql, tx.userId, id)
  refuseTakenName("a computer", name, await otherNames(tx, id), before.name)
  await tx.sql.run(store, { ...before, name })
  const host = hostOf({ ...before, name }, tx.now)
  tx.toOwners({ type: "host.updated", host })
  return host
}

export async function unpairHost(tx: Transaction, id: string): Promise<void> {
  const host = await readHost(tx.sql, tx.userId, id)
  for (const agent of await tx.agents.ofHost(id)) {
    if (!agent.deleted) await stopAgent(tx, agent)
    agent.paired = 0
  }
  await tx.sql.run(store, { ...host, ...OFFLINE, paired: 0 })
  await revokeTokens(tx, "subjectId", id, REVOKED.unpaired)
  tx.emit({ type: "linked", subjectId: id, link: null })
  tx.toOwners({ type: "host.removed", hostId: id })
}

/** Gives back the host as it was before. */
export async function linkHost(tx: Transaction, id: string, link: string, hello: Hello) {
  const before = await readHost(tx.sql, tx.userId, id)
  await saveHost(tx, {
    ...before,
    link,
    relayId: tx.relay.db.relayId,
    lastSeenAt: tx.now,
    protocol: PROTOCOL_VERSION,
    instanceId: hello.instanceId ?? null,
    sandbox: hello.sandbox ? JSON.stringify(hello.sandbox) : null,
  })
  return before
}

/** So that the owner is told which side to update. False if this daemon was turned away before. */
export async function noteTurnedAway(
  tx: Transaction,
  id: string,
  daemon: Pick<HostRow, "protocol" | "instanceId">,
): Promise<boolean> {
  const host = await readHost(tx.sql, tx.userId, id)
  if (host.protocol === daemon.protocol && host.instanceId === daemon.instanceId) return false
  if (!host.link) await saveHost(tx, { ...host, ...daemon })
  return true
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
