import { randomUUID } from "node:crypto"
import { isoTime, type Host, type hostClaimSchema } from "@reins/protocol"
import type { z } from "zod"
import { issueToken, revokeTokens } from "../accounts/tokens"
import { stopAgent } from "../agents/stop"
import type { Change } from "../change"
import { notFound } from "../refusals"
import { columns, query, type Sql } from "../storage/query"
import type { Tables } from "../storage/tables"

type HostRow = Tables["hosts"]
const MUTABLE = ["name", "os", "paired", "pairedAt", "lastSeenAt", "link", "relayId"] as const
const OFFLINE = { link: null, relayId: null }

const store = query((db, $: HostRow) =>
  db
    .insertInto("hosts")
    .values(columns($, ["id", "userId", "machineId", ...MUTABLE]))
    .onConflict((conflict) =>
      conflict.columns(["userId", "machineId"]).doUpdateSet(columns($, MUTABLE)),
    )
    .returningAll(),
)
const ofAccount = query((db, $: { userId: string }) =>
  db
    .selectFrom("hosts")
    .selectAll()
    .where("userId", "=", $.userId)
    .where("paired", "=", 1)
    .orderBy("pairedAt"),
)
const byId = query((db, $: { userId: string; id: string }) =>
  db
    .selectFrom("hosts")
    .selectAll()
    .where("userId", "=", $.userId)
    .where("id", "=", $.id)
    .where("paired", "=", 1),
)
const findHost = ({ sql, userId }: Change, id: string) => sql.first(byId, { userId, id })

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
async function saveHost(change: Change, row: HostRow): Promise<Host> {
  const host = hostOf((await change.sql.first(store, row))!, change.now)
  change.emit({ type: "linked", subjectId: host.id, link: row.link })
  change.toOwners({ type: "host.updated", host })
  for (const agent of await change.agents.ofHost(host.id)) change.agents.announce(agent)
  return host
}

/** The same computer finds the same host, with its agents, rules and history. */
export async function pairHost(change: Change, claim: z.output<typeof hostClaimSchema>) {
  const { sql, userId, now } = change
  const times = { pairedAt: now, lastSeenAt: now }
  const host = await saveHost(change, {
    ...claim,
    ...times,
    ...OFFLINE,
    id: randomUUID(),
    userId,
    paired: 1,
  })
  await revokeTokens(change, "subjectId", host.id)
  return { host, token: await issueToken(sql, { userId, role: "host", subjectId: host.id }) }
}

export async function unpairHost(change: Change, id: string): Promise<void> {
  const host = await findHost(change, id)
  if (!host) throw notFound("host")
  for (const agent of await change.agents.ofHost(id)) {
    if (!agent.deleted) await stopAgent(change, agent)
    agent.paired = 0
  }
  await change.sql.run(store, { ...host, ...OFFLINE, paired: 0 })
  await revokeTokens(change, "subjectId", id)
  change.toOwners({ type: "host.removed", hostId: id })
}

export async function linkHost(change: Change, id: string, link: string): Promise<void> {
  const host = await findHost(change, id)
  if (!host) throw notFound("host")
  await saveHost(change, {
    ...host,
    link,
    relayId: change.relay.db.relayId,
    lastSeenAt: change.now,
  })
}

/** Does nothing when a newer socket has taken over. */
export async function unlinkHost(change: Change, id: string, link: string): Promise<void> {
  const host = await findHost(change, id)
  if (host?.link !== link) return
  const closedHere = host.relayId === change.relay.db.relayId
  await saveHost(change, {
    ...host,
    ...OFFLINE,
    lastSeenAt: closedHere ? change.now : host.lastSeenAt,
  })
}

export async function isLinked(change: Change, id: string, link: string): Promise<boolean> {
  return (await findHost(change, id))?.link === link
}

/** Keeps "last seen" near the truth should the relay crash. */
export async function noteSeen(change: Change, id: string): Promise<void> {
  const host = await findHost(change, id)
  if (host) await change.sql.run(store, { ...host, lastSeenAt: change.now })
}
