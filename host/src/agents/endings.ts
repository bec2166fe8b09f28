import type { TaskEnd } from "../driver/driver"

/** How a task ended, as `RunContext.endTask` takes it. */
export interface Ending {
  end: TaskEnd
  text: string
  activity?: string
}

export const DONE: Ending = { end: "done", text: "Done" }

export const PAUSED_BY_DENIALS: Ending = {
  end: "paused",
  text: "Paused after three denials in a row.",
}

export const waitingOn = (question: string): Ending => ({
  end: "needs_you",
  text: "Waiting for your answer",
  activity: question,
})

export const PAUSED_BY_LOOP: Ending = {
  end: "paused",
  text: "Paused: it kept making the same calls, with the same results.",
}
