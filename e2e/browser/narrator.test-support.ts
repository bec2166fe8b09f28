import { once } from "node:events"
import { framesOf, isoTime, type ToHost, type TranscriptStep } from "@reins/protocol"
import WebSocket from "ws"
import { call, type Owner } from "../support/owner"
import { until } from "../support/until"

export type Told = Pick<TranscriptStep, "kind" | "text"> & Partial<TranscriptStep>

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
  private sent = 0
  private stored = 0
  private readonly lastSeqs = new Map<string, number>()
  private readonly heartbeat = setInterval(() => this.socket.send('{"type":"ping"}'), 5000)

  private constructor(private readonly socket: WebSocket) {
    socket.on("error", () => {})
    socket.on("close", () => clearInterval(this.heartbeat))
    socket.on("message", (data) => {
      for (const frame of framesOf<ToHost>(String(data))) {
        if (frame.type === "ack") this.stored = frame.through
      }
    })
  }

  static async pair(owner: Owner) {
    const { code } = await owner.call("POST /pairing", "", { target: "host" })
    const input = { code, name: "attic-pc", os: "linux", machineId: "attic" } as const
    const { token } = await call(owner.url, "POST /pairing/host", { input })
    const headers = { authorization: `Bearer ${token}` }
    const socket = new WebSocket(`${owner.url.replace("http", "ws")}/host/ws`, { headers })
    await once(socket, "open")
    socket.send(JSON.stringify({ type: "hello", rulesVersions: {}, pendingIds: [] }))
    await once(socket, "message")
    return new Narrator(socket)
  }

  /** Its name is its id too. */
  async addAgent(id: string, steps: number, stepAt = busyStep) {
    const places = { folder: "/home/owner/Pictures", home: "/home/owner" }
    const run = { state: "running", runId: "run", startedAt: isoTime(Date.now()), activity: "" }
    const agent = { id, handle: id, kind: "script", demo: false, canStart: false }
    await this.report([{ type: "agent", agent: { ...agent, ...places, ...run } }])
    await this.tell(id, steps, stepAt)
  }

  /** Resolves, with the last seq, once the relay has stored them. */
  async tell(agentId: string, count: number, stepAt = busyStep) {
    let seq = this.lastSeqs.get(agentId) ?? 0
    this.lastSeqs.set(agentId, seq + count)
    for (let left = count; left > 0; left -= 2000) {
      const events = Array.from({ length: Math.min(left, 2000) }, () => {
        const place = { seq: ++seq, id: `${agentId}-${seq}`, agentId, at: isoTime(Date.now()) }
        return { type: "step", step: { ...place, runId: "run", ...stepAt(seq) } }
      })
      await this.report(events)
    }
    return seq
  }

  private async report(events: object[]) {
    this.socket.send(JSON.stringify(events.map((event) => ({ n: ++this.sent, ...event }))))
    const through = this.sent
    await until(() => this.stored >= through, "the relay to store the steps")
  }
}
