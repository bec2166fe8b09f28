import { AGENT_IS_STOPPED, Refusal } from "@reins/protocol"
import { causeOf } from "../../text/cause"
import type { Call } from "../call"
import { resolveNames } from "../host-probe"
import type { At, CallState } from "../states"
import { PAUSED, RETURNED } from "../wording"
import { catchUp, halt, refuse, type Passage } from "./passage"

/** Gathers what judging needs, and has to wait for. */
export async function arrive(
  passage: Passage,
  call: Call,
  { tryFirst }: At<"arriving">,
): Promise<CallState> {
  call.addresses = await resolveNames(call.action)
  const ran = await passage.executor.prepare(call.work, passage.run, call.signal).catch((error) => {
    // The tool that made the call reports this, as it does any other bad input.
    throw error instanceof Refusal ? error : new Refusal("bad_input", causeOf(error))
  })
  await catchUp(passage, ran)
  return { at: "admitting", tryFirst, ran }
}

/** Stopped? Unread instruction? Paused? */
export function admit(passage: Passage, call: Call, { tryFirst, ran }: At<"admitting">): CallState {
  if (!passage.run.live) return refuse(passage, call, AGENT_IS_STOPPED)
  if (passage.run.inbox.hasUnread) return halt(passage, call, RETURNED)
  if (call.withdrawn) return refuse(passage, call, "Withdrawn before it was asked")
  if (passage.denials.paused) return halt(passage, call, PAUSED)
  call.overtaken = false
  return { at: "judging", standing: { is: "open", tryFirst }, ran }
}
