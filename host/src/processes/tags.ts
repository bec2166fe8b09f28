import { createHash } from "node:crypto"

const TAGS_PER_RUN = 2 ** 16

/**
 * The first of the tags that a run's processes carry. It follows from the run's id, so the next
 * daemon can find what a killed one left, and from the state folder, so a restored copy cannot.
 */
export function runTag(stateFolder: string, runId: string): number {
  const digest = createHash("sha256").update(`${stateFolder}\0${runId}`).digest()
  return (2 ** 36 + (digest.readUIntBE(0, 5) % 2 ** 36)) * TAGS_PER_RUN
}

/** The tag of the run's nth command. */
export const commandTag = (run: number, nth: number) => run + (nth % TAGS_PER_RUN)

export const runTagOf = (tag: number) => tag - (tag % TAGS_PER_RUN)
