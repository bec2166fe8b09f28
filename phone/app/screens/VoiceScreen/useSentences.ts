import { useState } from "react"
import { retryInstruction, sendInstruction, useInstructions } from "@/models"

/** Without `id`, it never left the phone, and `cause` says why. */
interface Spoken {
  key: number
  agentId: string
  text: string
  id?: string
  cause?: string
}

export interface Sentence extends Spoken {
  state: "sending" | "delivered" | "failed"
}

function attempt(spoken: Spoken): Spoken {
  const { id, agentId, text } = spoken
  if (id) {
    const outcome = retryInstruction(id)
    return { ...spoken, cause: outcome.ok ? undefined : outcome.problem.message }
  }
  const outcome = sendInstruction(agentId, text, { source: "voice" })
  return outcome.ok
    ? { ...spoken, id: outcome.data.id, cause: undefined }
    : { ...spoken, cause: outcome.problem.message }
}

/** What the owner has said: the last sentence, and every earlier one that has not arrived. */
export function useSentences() {
  const [spoken, setSpoken] = useState<Spoken[]>([])
  const instructions = useInstructions((state) => state.byId)
  const sentences = spoken
    .map((one): Sentence => {
      // The store lets go only of instructions that are over.
      return { ...one, state: one.id ? (instructions[one.id]?.state ?? "delivered") : "failed" }
    })
    .filter(({ key, state }) => state !== "delivered" || key === spoken.length - 1)

  return {
    sentences,
    say(agentId: string, text: string) {
      const sent = attempt({ key: 0, agentId, text })
      setSpoken((earlier) => [...earlier, { ...sent, key: earlier.length }])
    },
    /** All that failed, in the order in which they were said. */
    retry() {
      const failed = new Set(
        sentences.filter(({ state }) => state === "failed").map(({ key }) => key),
      )
      setSpoken(spoken.map((one) => (failed.has(one.key) ? attempt(one) : one)))
    },
  }
}
