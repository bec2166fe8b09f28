import type { Source } from "@reins/protocol"
import type { Journal } from "./journal"

/** One agent's message to another, which waits until that one is free. */
export interface HandOff {
  from: Source & { id: string; name: string }
  text: string
  /** Where its files landed, in the receiver's folder. */
  files: string[]
}

export interface WaitingHandOff extends HandOff {
  position: number
  agentId: string
}

/** Oldest first. */
export function waitingHandOffs(journal: Journal): WaitingHandOff[] {
  return journal
    .sql<{ position: number; agentId: string; body: string }>(
      "select position, agent_id as agentId, body from hand_offs order by position",
    )
    .all()
    .map(({ body, ...row }) => ({ ...row, ...(JSON.parse(body) as HandOff) }))
}

/** Inside a write, as is the next. */
export function saveHandOff(journal: Journal, agentId: string, handOff: HandOff): void {
  journal
    .sql("insert into hand_offs (agent_id, body) values (?, ?)")
    .run(agentId, JSON.stringify(handOff))
}

export function eraseHandOff(journal: Journal, { position }: WaitingHandOff): void {
  journal.sql("delete from hand_offs where position = ?").run(position)
}
