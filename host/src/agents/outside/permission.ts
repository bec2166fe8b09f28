import { setImmediate, setTimeout as sleep } from "node:timers/promises"
import { isDeepStrictEqual } from "node:util"
import type { PermissionOption, RequestPermissionResponse } from "@agentclientprotocol/sdk"
import { randomUUID } from "node:crypto"
import { causeOf } from "../../text/cause"
import type { GateAnswer, RunContext } from "../../driver/driver"
import { actionOf } from "./permission-action"
import type { ReportedCall } from "./reported-calls"

/** Some agents send a call's arguments just after asking about it. */
const LATE_ARGUMENTS_MS = 300

export const CANCELLED: RequestPermissionResponse = { outcome: { outcome: "cancelled" } }

/** Only ever "once", so that the agent remembers nothing and the owner's rules stay the only ones. */
export function answerOnce(options: PermissionOption[], allow: boolean): RequestPermissionResponse {
  const option = options.find(({ kind }) => kind === (allow ? "allow_once" : "reject_once"))
  return option ? { outcome: { outcome: "selected", optionId: option.optionId } } : CANCELLED
}

/** Puts one of the agent's own tool calls through the gate. */
export async function gateCall(
  context: RunContext,
  call: ReportedCall,
  options: PermissionOption[],
  signal: AbortSignal,
  isPreset: boolean,
): Promise<GateAnswer> {
  const refuse = (why: string, callId: string = randomUUID()): GateAnswer => {
    const text = `Not run: ${call.title ?? "an action"}. ${why}`
    context.step({ kind: "output", callId, text, failed: true })
    return { outcome: "denied", callId, reason: why, pause: false }
  }
  if (isPreset) return refuse("It is the agent's own tool, which would run outside the sandbox.")
  if (!options.some(({ kind }) => kind === "allow_once")) {
    return refuse("The agent offered no way to allow it just once.")
  }
  try {
    if (actionOf(call, context.scene).unreadable)
      await sleep(LATE_ARGUMENTS_MS).then(() => setImmediate())
    const asked = actionOf(call, context.scene)
    const { free, ...action } = asked
    if (free && !context.hasUnread()) {
      const callId = randomUUID()
      context.step({ kind: "tool_call", callId, text: action.target })
      return { outcome: "allowed", callId, addresses: [] }
    }
    const answer = await context.gate(action, signal)
    if (answer.outcome !== "allowed") return answer
    const now = { ...actionOf(call, context.scene), summary: asked.summary }
    if (isDeepStrictEqual(now, asked)) return answer
    return refuse("It changed after it was previewed.", answer.callId)
  } catch (error) {
    return refuse(causeOf(error))
  }
}
