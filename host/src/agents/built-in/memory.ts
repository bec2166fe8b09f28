import type { RunContext } from "../../driver/driver"
import { memoryOf, recall, type Entry } from "./conversation"

/** One task's hold on the agent's conversation, which is stored after every change. */
export class Memory {
  conversation: Entry[]
  taskId?: string

  constructor(private readonly context: Pick<RunContext, "loadMemory" | "saveMemory">) {
    const { conversation, taskId } = recall(context.loadMemory())
    this.conversation = conversation
    this.taskId = taskId
  }

  save(...added: Entry[]): void {
    this.conversation.push(...added)
    this.context.saveMemory(memoryOf(this))
  }
}
