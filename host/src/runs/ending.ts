import type { CloseCause } from "@reins/protocol"

/** Why a run ends. */
export interface Ending {
  /** How its pending requests close. `stopped` leaves a line in the transcript, and no result. */
  cause: Extract<CloseCause, "stopped" | "run_ended">
  activity: string
  /** Its task ends with it. A `quiet` failure does not stand in Inbox. */
  task?: { result: "done" | "failed"; text: string; quiet?: boolean }
  /** The run is only put to sleep: it stays idle, and keeps what is unread. */
  suspend?: boolean
  /** The agent's next run follows at once, so its questions stay open. */
  replaced?: boolean
}

export const stoppedBy = (activity: string): Ending => ({ cause: "stopped", activity })

export const failedWith = (cause: string): Ending => ({
  cause: "run_ended",
  activity: cause,
  task: { result: "failed", text: cause },
})
