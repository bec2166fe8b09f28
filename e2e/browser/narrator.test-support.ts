import type { TranscriptStep } from "@reins/protocol"
import type { Owner } from "../support/owner"
import { ScriptedHost } from "../support/scripted-host"

const BATCH = 2000

type Told = Pick<TranscriptStep, "kind" | "text"> & Partial<TranscriptStep>

/** Four steps of an agent at work, over and over. Each text holds its seq. */
export function busyStep(seq: number): Told {
  const callId = `call-${Math.ceil(seq / 4)}`
  const steps: Told[] = [
    { kind: "output", callId, text: `4.2G\tCamera/album-${seq}\n812M\tCamera/raw` },
    {
      kind: "thought",
      text: `Step ${seq}: I'll size the **next album**, then copy it with \`cp\`.`,
    },
    { kind: "tool_call", callId, actionType: "shell_command", text: `du -sh Camera/album-${seq}` },
    { kind: "decision", callId, outcome: "allowed", text: "Allowed by the owner" },
  ]
  return steps[seq % 4]!
}

/** A paired host that only reports steps, for transcripts too long to have an agent live them. */
export class Narrator {
  private constructor(private readonly host: ScriptedHost) {}

  static async pair(owner: Owner) {
    const host = await ScriptedHost.pair(owner)
    await host.hello()
    host.link.keepPinging()
    return new Narrator(host)
  }

  /** Its name is its id too. */
  async addAgent(id: string, steps: number, stepAt = busyStep) {
    await this.host.report(id, { kind: "script", canStart: false, folder: "/home/owner/Pictures" })
    await this.tell(id, steps, stepAt)
  }

  /** Resolves, with the last seq, once the relay has stored them. */
  async tell(agentId: string, count: number, stepAt = busyStep) {
    const events = Array.from({ length: count }, () => this.host.step(agentId, ""))
    for (const { step } of events) Object.assign(step, stepAt(step.seq))
    for (let at = 0; at < count; at += BATCH) await this.host.emit(...events.slice(at, at + BATCH))
    return events.at(-1)?.step.seq
  }
}
