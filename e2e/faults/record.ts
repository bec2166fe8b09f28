// What the phones sent and were told, and what the agents saw, on the test's own clock.
// Nothing here comes from the host's account of itself.
import type { Chore, Files } from "./chores"

export const now = () => performance.now()

export interface Span {
  from: number
  until: number
}

export const overlaps = ({ from, until }: Span, began: number, ended = Infinity) =>
  from < ended && began < until

export interface Attempt {
  /** Unique, and part of its request's target. */
  name: string
  chore: Chore
  /** Which rules bear on it. */
  tool: number
  beganAt: number
  /** The instructions and notes that the agent had been given by then. */
  heardCount: number
  /** Those that it had in mind: a model forgets what was in a call that was cancelled. */
  inMind: string[]
  /** It had not happened when a phone was told that its agent had stopped. */
  cutOff?: boolean
  /** By then it had happened, or never would. */
  endedAt?: number
  /** Its files as it left them, once a phone has set out to undo it. */
  left?: Files
}

/** An instruction, or a denial's note. */
export interface Word {
  text: string
  sentAt: number
  interrupts?: boolean
  takenBack?: boolean
  /** When a phone was told that it was delivered. */
  acceptedAt?: number
  /** Why a phone was told that it would never be read, and when. */
  excuse?: { cause: string; at: number }
}

export interface Answer {
  /** As the phone showed it. */
  request
  /** The lines that its diff added. */
  added: string[]
  allow: boolean
  sentAt: number
  won: boolean
}

export class AgentRecord {
  readonly attempts: Attempt[] = []
  /** When the host may have held an allow rule. */
  readonly covers: (Span & { tool: number })[] = []
  /** When the host must have held a Never rule. */
  readonly bans: (Span & { tool: number })[] = []
  /** From a Stop, a kill or a full disk, until the agent is seen at work again. */
  readonly downs: (Span & { over?: boolean })[] = []
  readonly words = new Map<string, Word>()
  /** In the order in which the agent got them. */
  readonly heard: string[] = []
  readonly answers: Answer[] = []
  /** Seen by the test as it happened. */
  readonly violations: string[] = []
  stops = 0

  /** Call the result once what brought it down is over. */
  goDown(): () => void {
    const down = { from: now(), until: Infinity, over: false }
    this.downs.push(down)
    return () => (down.over = true)
  }

  /** Its run is known to be live. */
  isUp() {
    for (const down of this.downs) if (down.over) down.until = Math.min(down.until, now())
  }

  filesOf = (attempt: Attempt) => attempt.left ?? attempt.chore.files()

  /** A fraction is an action that landed in part. */
  timesDone = (attempt: Attempt) => attempt.chore.timesDone(this.filesOf(attempt))
}
