// What the phones sent and were told, and what the agents saw, on the test's own clock.
// Nothing here comes from the host's account of itself.

export const now = () => performance.now()

export interface Attempt {
  /** Unique, and part of its request's target. */
  name: string
  /** Which rule could cover it. None covers a delete. */
  tool: number | null
  beganAt: number
  /** The instructions and notes that the agent had been given by then. */
  heardCount: number
  /** It had not happened when a phone was told that its agent had stopped. */
  cutOff?: boolean
  /** By then it had happened, or never would. */
  endedAt?: number
}

/** A time in which the host may have held a rule. */
export interface Cover {
  tool: number
  from: number
  /** When a phone was told that the host had the deletion. */
  until: number
}

/** An instruction, or a denial's note. Its text is its id. */
export interface Word {
  text: string
  isNote: boolean
  sentAt: number
  /** When a phone was told that it was delivered, or that the denial had won. */
  acceptedAt?: number
}

export class AgentRecord {
  readonly attempts: Attempt[] = []
  readonly covers: Cover[] = []
  readonly words = new Map<string, Word>()
  /** In the order in which the agent got them. */
  readonly heard: string[] = []
  readonly answers: { requestId: string; target: string; allow: boolean; won: boolean }[] = []
  /** Seen by the test as it happened. */
  readonly violations: string[] = []
  stops = 0

  begin(name: string, tool: number | null): Attempt {
    const attempt = { name, tool, beganAt: now(), heardCount: this.heard.length }
    this.attempts.push(attempt)
    return attempt
  }
}
