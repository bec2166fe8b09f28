import { randomUUID } from "node:crypto"
import type { LiveEvent } from "../storage/events"
import type { Subscriber } from "./hub"
import type { Relay } from "./relay"

export type Answer = Extract<LiveEvent, { type: "answer" }>

/** Stores nothing, and goes by way of the database only to reach another relay. */
export async function sendToRelay(
  relay: Relay,
  userId: string,
  relayId: string | null,
  event: LiveEvent,
) {
  if (relayId === relay.db.relayId) relay.hub.deliver(userId, [event])
  else await relay.db.broadcast(userId, [event])
}

interface Inquiry {
  userId: string
  hostId: string
  /** Starts the time limit, and returns a function that cancels it. */
  limit(giveUp: () => void): () => void
  /** Sends the event that asks. A change of the host's socket is noticed from before it runs. */
  send(id: string): Promise<void>
}

/** Waits for a host's socket, on whichever relay, to answer. */
export async function inquire(relay: Relay, { userId, hostId, limit, send }: Inquiry) {
  const id = randomUUID()
  let settle!: (outcome: Answer | "silent" | "gone") => void
  const outcome = new Promise<Answer | "silent" | "gone">((resolve) => (settle = resolve))
  const waiter: Subscriber = {
    userId,
    drop: () => settle("gone"),
    deliver(events) {
      for (const event of events) {
        if (event.type === "answer" && event.id === id) settle(event)
        if (event.type === "linked" && event.subjectId === hostId) settle("gone")
      }
    },
  }
  relay.hub.add(waiter)
  const cancel = limit(() => settle("silent"))
  try {
    await send(id)
    return await outcome
  } finally {
    cancel()
    relay.hub.remove(waiter)
  }
}
