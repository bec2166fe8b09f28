import { Refusal, stopApplies, type HostOrder, type Instruction } from "@reins/protocol"
import { stoppedBy } from "../runs/ending"
import { declineInstruction, isNewInstruction } from "../runs/receive-instruction"
import type { Services } from "../runs/services"
import type { Supervisor } from "../runs/supervisor"
import { eraseSchedules } from "../store/schedules"
import { answerCall, type ComputerHandlers } from "./computer-calls"

type Order<Type> = Extract<HostOrder, { type: Type }>

/** These only take away, and need no write, so they work even when a later order fails. */
const FIRST: HostOrder["type"][] = ["forget", "stop", "instruction.settled"]

/** Carries out what the relay sends. Whatever forbids an action takes effect before this returns. */
export class Orders {
  /** By agent: when the owner last tapped Stop. */
  private readonly stoppedAt = new Map<string, number>()

  constructor(
    private readonly services: Services,
    private readonly supervisor: Supervisor,
    private readonly handlers: ComputerHandlers,
    private readonly log: (line: string) => void,
  ) {}

  obey(orders: HostOrder[]): void {
    // Runs that are put to sleep could not obey. Unanswered orders come again with the next welcome.
    if (this.supervisor.closed) return
    const first = FIRST.flatMap((type) => orders.filter((order) => order.type === type))
    const rest = orders.filter(({ type }) => !FIRST.includes(type))
    const ruled = new Set<string>()
    for (const order of [...first, ...rest]) {
      if (order.type === "rules") ruled.add(order.agentId)
      this.carryOut(order)
    }
    for (const agentId of ruled) this.supervisor.runOf(agentId)?.gate.requests.offerCovered()
  }

  private carryOut(order: HostOrder): void {
    const { supervisor, services } = this
    switch (order.type) {
      case "rules":
        return services.rules.apply(order)
      case "decision":
        return supervisor.all().forEach((run) => run.gate.requests.answer(order.requestId, order))
      case "instruction":
        return this.receive(order.instruction)
      case "instruction.interrupt":
        return supervisor.runOf(order.agentId)?.interrupt(order.id)
      case "instruction.takeBack":
        return supervisor.runOf(order.agentId)?.inbox.takeBack(order.id)
      case "instruction.settled":
        return supervisor.all().forEach((run) => run.inbox.dropSettled(({ id }) => id === order.id))
      case "stop":
        return void this.stop(order)
      case "forget":
        return void this.forget(order)
      case "call":
        return void answerCall(services, this.handlers, order)
    }
  }

  private receive(instruction: Instruction): void {
    if (!instruction.starts) return this.instruct(instruction)
    this.start(instruction).catch(({ message }: Error) =>
      this.log(`A start from the phone was refused: ${message}`),
    )
  }

  private instruct(instruction: Instruction): void {
    const run = this.supervisor.runOf(instruction.agentId)
    if (run && (run.live || run.ending?.suspend)) run.deliver(instruction)
    else declineInstruction(this.services, instruction)
  }

  private async stop(order: Order<"stop">): Promise<void> {
    const { agentId, stopId } = order
    const { journal, roster } = this.services
    this.stoppedAt.set(agentId, Date.parse(order.at))
    const latest = roster.byId(agentId)
    if (latest && stopApplies(order, latest)) {
      await this.supervisor.stop(agentId, "Stopped from the phone", order.keepsSchedules)
    }
    journal.later(() => journal.record(agentId, { type: "stop.done", agentId, stopId }))
  }

  private async start(instruction: Instruction): Promise<void> {
    const { agentId, sentAt } = instruction
    const tappedBeforeStop = Date.parse(sentAt) <= (this.stoppedAt.get(agentId) ?? 0)
    if (!isNewInstruction(this.services, instruction)) return
    if (tappedBeforeStop) return declineInstruction(this.services, instruction)
    try {
      await this.supervisor.startFromPhone(instruction, sentAt)
    } catch (error) {
      // Something else started it a moment before, and the task is still the owner's word to it.
      if (!(error instanceof Refusal) || error.code !== "already_running") throw error
      this.instruct(instruction)
    }
  }

  /** The owner has deleted it. */
  async forget({ agentId }: Pick<Order<"forget">, "agentId">): Promise<void> {
    const { journal, roster, rules } = this.services
    const agent = roster.byId(agentId)
    if (!agent) return
    journal.mute(agentId)
    journal.later(() => eraseSchedules(journal, agentId))
    do await this.supervisor.runOf(agentId)?.end(stoppedBy("Deleted from the phone"))
    while (this.supervisor.runOf(agentId))
    await this.services.changes.eraseAgent(agentId)
    journal.later(() => roster.erase(agentId))
    journal.flush()
    rules.forget(agentId)
    this.log(`Deleted from the phone: "${agent.handle}", with its rules, memory and kept files.`)
  }
}
