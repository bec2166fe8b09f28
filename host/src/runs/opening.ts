import { randomUUID } from "node:crypto"
import { isoTime, Refusal, type Source } from "@reins/protocol"
import type { StoredAgent } from "../store/roster"
import { schedulesOf, setSchedulesPaused } from "../store/schedules"
import type { Services } from "./services"

/** With no field, the owner started it at the terminal. */
export interface StartedBy {
  /** When the owner tapped Start. */
  startedAt?: string
  /** That was on a limited device, which does not resume paused schedules. */
  limited?: boolean
  /** Nobody started it: a schedule or a hand-off fell due. */
  schedule?: {
    /** The output that opens the transcript. */
    opening: { text: string; from?: Source; files?: string[] }
    /** Where the task came from, and what Reins adds to it. */
    from?: Source
    more?: string
    /** Part of the write that begins the run. */
    advance(): void
  }
}

export type Opening = Pick<StoredAgent, "kind" | "folder" | "activity"> & StartedBy

/** The write that begins a run, for the agent whose id `enrol` gives. */
export function recordOpening(
  { journal, roster, clock }: Services,
  enrol: () => string,
  { schedule, limited, startedAt = isoTime(clock.now()), ...shown }: Opening,
): StoredAgent {
  let id = ""
  journal.commit(() => {
    id = roster.known(enrol()).id
    if (!schedule && !limited) setSchedulesPaused(journal, id, false)
    if (schedule && schedulesOf(journal, id).some(({ paused }) => paused)) {
      throw new Refusal("agent_stopped", "It was stopped just as it was due.")
    }
    schedule?.advance()
    roster.saveDenials(id, 0)
    // Only a start by the owner shows that they have seen how the last task ended.
    const { attention } = roster.known(id)
    roster.update(id, {
      ...shown,
      state: "running",
      runId: randomUUID(),
      startedAt,
      bySchedule: schedule !== undefined,
      result: undefined,
      taskId: undefined,
      taskFacts: undefined,
      attention: schedule && attention?.kind !== "silent" ? attention : undefined,
    })
  })
  return roster.known(id)
}
