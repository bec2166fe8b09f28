import type { PlanEntry } from "@agentclientprotocol/sdk"
import { LIMITS } from "@reins/protocol"
import type { RunContext } from "../../driver/driver"

/** Gathers a model's chunks into a live draft, and then into one step for each message. */
export class Narration {
  /** The first line of its latest message. */
  closingLine?: string
  private text = ""
  private source = ""

  constructor(private readonly context: Pick<RunContext, "draft" | "step">) {}

  /** A chunk from another `source` begins another step. */
  add(source: string, chunk: string): void {
    if (source !== this.source || this.text.length + chunk.length > LIMITS.stepChars) this.flush()
    this.source = source
    this.text += chunk
    this.context.draft(this.text)
  }

  addPlan(entries: PlanEntry[]): void {
    const mark = (status: string) => (status === "completed" ? "x" : " ")
    this.flush()
    this.add(
      "plan",
      entries.map(({ status, content }) => `- [${mark(status)}] ${content}`).join("\n"),
    )
  }

  flush(): void {
    const text = this.text.trim()
    this.text = ""
    if (text && this.source.startsWith("agent_message")) this.closingLine = text.split("\n")[0]
    if (text) this.context.step({ kind: "thought", text })
  }
}
