import { AGENT_IS_STOPPED } from "@reins/protocol"
import type { Call } from "../call"
import { CLOSINGS, PAUSED, RETURNED } from "../wording"
import { halt, refuse, type Passage } from "./passage"

/** A Stop or a deleted rule that this host has missed comes before any approval. */
export async function catchUp(passage: Passage): Promise<void> {
  const { run, services } = passage
  services.link.refresh()
  for (let hold; run.live && (hold = passage.shut ?? services.link.catchingUp());) {
    await Promise.race([hold, run.ended])
  }
}

/** Stopped? Unread instruction? Paused? Await nothing between this and the judging. */
export function admit(passage: Passage, call: Call): void {
  if (!passage.run.live) refuse(passage, call, AGENT_IS_STOPPED)
  if (passage.run.inbox.hasUnread) halt(passage, call, RETURNED)
  if (call.withdrawn) refuse(passage, call, "Withdrawn before it was asked")
  if (passage.denials.paused) halt(passage, call, PAUSED)
  call.overtaken = false
}

/** A trial has touched nothing, so an instruction that came meanwhile still comes first. */
export function admitAfterTrial(passage: Passage, call: Call): void {
  if (call.withdrawn) halt(passage, call, CLOSINGS[call.withdrawn])
  const onlyLooked = call.execution?.held?.list.length === 0
  if (call.overtaken && !onlyLooked) halt(passage, call, RETURNED)
}
