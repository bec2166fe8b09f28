import { DURATIONS, stopApplies, type HostOrder } from "@reins/protocol"
import { storeInstruction } from "../runs/inbox"
import type { Services } from "../runs/services"
import { stoppedBy, type Supervisor } from "../runs/supervisor"

type Order<Type> = Extract<HostOrder, { type: Type }>

/** Carries out what the relay sends. Whatever forbids an action takes effect before this returns. */
export class Orders {
  /** By agent: when the owner last tapped Stop. */
  private readonly stoppedAt = new Map<string, number>()

  constructor(
    private readonly services: Services,
    private readonly supervisor: Supervisor,
    private readonly log: (line: string) => void,
  ) {}

  obey(orders: HostOrder[]): void {
    // Runs that are put to sleep could not obey. Unanswered orders come again with the next welcome.
    if (this.supervisor.closed) return
    // Stops go first: they need no write, so they work even when a later order fails.
    const stopsFirst = orders.toSorted((a, b) => +(b.type === "stop") - +(a.type === "stop"))
    const ruled = new Set<string>()
    for (const order of stopsFirst) {
      if (order.type === "rules") ruled.add(order.agentId)
      this.carryOut(order)
    }
    for (const agentId of ruled) this.supervisor.runOf(agentId)?.gate.offerCovered()
  }

  private carryOut(order: HostOrder): void {
    const { supervisor, services } = this
    switch (order.type) {
      case "rules":
        return services.rules.apply(order)
      case "decision":
        for (const run of supervisor.all()) run.gate.answer(order.requestId, order)
        return
      case "instruction":
        return this.instruct(order)
      case "instruction.interrupt":
        return supervisor.runOf(order.agentId)?.interrupt(order.id)
      case "instruction.takeBack":
        return supervisor.runOf(order.agentId)?.inbox.takeBack(order.id)
      case "stop":
        return void this.stop(order)
      case "start":
        return this.start(order)
      case "forget":
        return void this.forget(order)
    }
  }

  private instruct({ instruction }: Order<"instruction">): void {
    const run = this.supervisor.runOf(instruction.agentId)
    if (run && (run.live || run.ending?.suspend)) run.deliver(instruction)
    else storeInstruction(this.services, instruction, "run_ended")
  }

  private async stop(order: Order<"stop">): Promise<void> {
    const { agentId, stopId } = order
    const { journal } = this.services
    this.stoppedAt.set(agentId, Date.parse(order.at))
    const run = this.supervisor.runOf(agentId)
    if (run && stopApplies(order, { runId: run.id, startedAt: run.startedAt })) {
      await run.end(stoppedBy("Stopped from the phone"))
    }
    journal.later(() => journal.record(agentId, { type: "stop.done", agentId, stopId }))
  }

  private start({ agentId, task, at }: Order<"start">): void {
    const late = this.services.clock.now() > Date.parse(at) + DURATIONS.messageAck
    if (late || Date.parse(at) <= (this.stoppedAt.get(agentId) ?? 0)) return
    this.supervisor
      .start(agentId, task, at)
      .catch((error: Error) => this.log(`A start from the phone was refused: ${error.message}`))
  }

  private async forget({ agentId }: Order<"forget">): Promise<void> {
    const { journal, roster, rules } = this.services
    rules.forget(agentId)
    await this.supervisor.runOf(agentId)?.end(stoppedBy("Deleted from the phone"))
    journal.later(() => roster.erase(agentId))
  }
}
