import { Refusal, type DeviceAccess } from "@reins/protocol"
import { ownersOnly } from "../core/access"
import { requireOnline } from "../core/agents"
import type { Transaction } from "../core/transaction"
import { announceInstruction, findInstruction, instructionOf, saveInstruction } from "./records"

async function requireUnread(tx: Transaction, id: string) {
  const row = await findInstruction(tx, id)
  const agent = await tx.agents.owning(row, "message")
  const instruction = instructionOf(row!)
  if (instruction.readAt) throw new Refusal("already_read", "The agent has already read it")
  return { row: row!, agent, instruction }
}

/** Never kept for later, when it would cancel some other action. */
export async function interruptFor(tx: Transaction, id: string): Promise<void> {
  const { row, agent, instruction } = await requireUnread(tx, id)
  if (instruction.state === "failed" || instruction.unreadCause) {
    throw new Refusal("bad_input", "That message is not waiting to be read")
  }
  requireOnline(agent)
  await saveInstruction(tx, row, { ...instruction, interrupt: true })
  tx.toHost(agent.hostId, { type: "instruction.interrupt", agentId: agent.id, id })
}

/** Once an instruction is delivered, only the host's receipt says whether this came in time. */
export async function takeBack(tx: Transaction, id: string, access?: DeviceAccess): Promise<void> {
  const { row, agent, instruction } = await requireUnread(tx, id)
  if (access && instruction.device?.id !== tx.device?.id)
    throw ownersOnly("take back another's message")
  if (instruction.unreadCause) return announceInstruction(tx, instruction)
  const undelivered =
    instruction.state === "failed" || (instruction.state === "sending" && !agent.link)
  const withdrawn = undelivered && ({ state: "failed", unreadCause: "taken_back" } as const)
  await saveInstruction(tx, { ...row, takingBack: 1 }, { ...instruction, ...withdrawn })
  tx.toHost(agent.hostId, { type: "instruction.takeBack", agentId: agent.id, id })
}
