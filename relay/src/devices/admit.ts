import { Refusal, seesAgent, type DeviceAccess } from "@reins/protocol"
import { ownersOnly, type Who } from "../core/access"
import { agentsOfAccount } from "../core/agents"
import type { Caller } from "../core/caller"
import { notFound } from "../refusals"
import type { Sql } from "../storage/query"

const TABLES = { request: "requests", question: "questions", message: "instructions" } as const

/** The record that a route's `:id` or a frame names. */
export interface Subject {
  kind: "agent" | keyof typeof TABLES
  id: string
}

export function subjectOfRoute(route: string, id: string): Subject | undefined {
  const kind = /^\w+ \/(agent|request|question)s\/:id/.exec(route)?.[1]
  return kind ? { kind: kind as Subject["kind"], id } : undefined
}

async function agentIdOf(sql: Sql, userId: string, { kind, id }: Subject) {
  if (kind === "agent") return id
  const [row] = await sql.once((db) =>
    db
      .selectFrom("agents")
      .select("id")
      .where(
        "key",
        "=",
        db
          .selectFrom(TABLES[kind])
          .select("agentKey")
          .where("userId", "=", userId)
          .where("id", "=", id),
      ),
  )
  return row?.id
}

/** Turns a device away from what is not for it. What declares nobody is closed to all. */
export async function admit(
  sql: Sql,
  { userId, access }: Caller,
  who: Who | undefined,
  subject?: Subject,
): Promise<void> {
  if (!who) throw new Refusal("forbidden", "No device may do this")
  if (!access || who === "device") return
  if (who === "owner" || !subject) throw ownersOnly()
  const agentId = await agentIdOf(sql, userId, subject)
  // As for another account's, so that it does not learn what exists.
  if (!agentId || !seesAgent(access, agentId)) throw notFound(subject.kind)
  if (who === "approver" && !access.approve) throw ownersOnly("answer a request")
}

/** A limited device's agents, those of an unpaired computer too. */
export async function agentsIn(sql: Sql, userId: string, access: DeviceAccess) {
  return (await sql.all(agentsOfAccount, { userId })).filter(({ id }) => seesAgent(access, id))
}
