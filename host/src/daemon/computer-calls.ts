import {
  COMPUTER_INPUTS,
  describeIssue,
  Refusal,
  type ComputerInput,
  type ComputerOutputs,
  type ComputerRoute,
  type DeviceRef,
  type ErrorBody,
  type HostOrder,
} from "@reins/protocol"
import type { Services } from "../runs/services"
import type { StoredAgent } from "../store/roster"

type CallOrder = Extract<HostOrder, { type: "call" }>

type ComputerCall<Route extends ComputerRoute> = {
  /** The path's `:id`. */
  id: string
  input: ComputerInput<Route>
  device?: DeviceRef
} & (Route extends `${string} /hosts/${string}` ? unknown : { agent: StoredAgent })

/** A `Refusal` that a handler throws reaches the owner as it is. */
export type ComputerHandlers = {
  [Route in ComputerRoute]?: (
    call: ComputerCall<Route>,
  ) => ComputerOutputs[Route] | Promise<ComputerOutputs[Route]>
}

/** Carries out one of the owner's calls, and replies. Never rejects. */
export async function answerCall(
  services: Services,
  handlers: ComputerHandlers,
  order: CallOrder,
): Promise<void> {
  const { journal, outbox, link, clock } = services
  if (clock.now() > Date.parse(order.deliverBy)) return
  let answer: { output: unknown } | { error: ErrorBody }
  try {
    answer = { output: await handle(services, handlers, order) }
  } catch (error) {
    const code = error instanceof Refusal ? error.code : "internal"
    answer = { error: { code, message: (error as Error).message } }
  }
  // What the call changed reaches the relay before the answer does.
  journal.flush()
  await Promise.resolve()
  const made = "output" in answer ? (answer.output as { agentId?: string }) : undefined
  const agentId = order.agentId ?? made?.agentId
  if (agentId && !order.route.startsWith("GET")) await outbox.backlogOf(agentId)
  link.reply({ type: "reply", callId: order.callId, ...answer })
}

function handle({ roster }: Services, handlers: ComputerHandlers, order: CallOrder): unknown {
  const route = order.route as ComputerRoute
  const handler = Object.hasOwn(COMPUTER_INPUTS, route) && handlers[route]
  if (!handler) throw new Refusal("bad_input", "The computer knows no such call")
  const input = COMPUTER_INPUTS[route].safeParse(order.input ?? {})
  if (!input.success) throw new Refusal("bad_input", describeIssue(input.error))
  const agent = route.includes(" /hosts/") ? undefined : roster.known(order.agentId ?? "")
  // The table's type ties each handler to its route's input, which a lookup by name cannot show.
  return handler({ id: order.id, input: input.data, device: order.device, agent } as never)
}
