import { randomUUID } from "node:crypto"
import { once } from "node:events"
import {
  DURATIONS,
  framesOf,
  isoTime,
  PROTOCOL_VERSION,
  type AgentReport,
  type Amendment,
  type ApprovalRequest,
  type Clock,
  type Question,
  systemClock,
  type FromHost,
  type ToHost,
  type TranscriptStep,
} from "@reins/protocol"
import { Bearer, call } from "./bearer"
import { Client, socketTo } from "./client"

type Hello = Extract<FromHost, { type: "hello" }>

/** Speaks the host's side of the protocol, saying exactly what a test tells it to. */
export class ScriptedHost extends Bearer {
  link!: Client<ToHost>
  private sent = 0
  private readonly agentIds = new Set<string>()
  private readonly seqs = new Map<string, number>()

  constructor(
    url: string,
    token: string,
    readonly id: string,
    private readonly clock: Clock = systemClock,
  ) {
    super(url, token)
  }

  static async pair(owner: Bearer, clock?: Clock, machineId: string = randomUUID()) {
    const { code } = await owner.call("POST /pairing", "", { target: "host" })
    const input = { code, name: "Desk", os: "linux", machineId }
    const { token, host } = await call(owner.url, "POST /pairing/host", { input })
    return new ScriptedHost(owner.url, token, host.id, clock)
  }

  /** As the same daemon, of this release, that has every agent it reported and none of their rules. */
  async hello(held: Partial<Hello> = {}) {
    await this.open(held)
    return this.link.next("welcome")
  }

  async open(held: Partial<Hello> = {}): Promise<Client<ToHost>> {
    this.link = new Client<ToHost>(socketTo(this.url, "/host/ws", this.token))
    await once(this.link.socket, "open")
    const rulesVersions = Object.fromEntries([...this.agentIds].map((id) => [id, 0]))
    const daemon = { protocol: PROTOCOL_VERSION, instanceId: "daemon-1" }
    this.link.send({ type: "hello", rulesVersions, pendingIds: [], ...daemon, ...held })
    return this.link
  }

  numbered(event: object): object {
    return { ...event, n: ++this.sent }
  }

  /** Resolves once the relay has acknowledged them. */
  async emit(...events: object[]): Promise<void> {
    this.link.send(events.map((event) => this.numbered(event)))
    const last = this.sent
    await this.link.first("ack", ({ through }) => through >= last)
  }

  async report(id: string, fields: Partial<AgentReport> = {}): Promise<void> {
    const agent: AgentReport = {
      id,
      handle: id,
      kind: "household",
      demo: false,
      canStart: true,
      folder: "/home/owner/house",
      home: "/home/owner",
      state: "running",
      runId: "run-1",
      startedAt: isoTime(this.clock.now() - 1000),
      activity: "",
      ...fields,
    }
    this.agentIds.add(id)
    await this.emit({ type: "agent", agent })
  }

  request(agentId: string, target: string, fields: Partial<ApprovalRequest> = {}): ApprovalRequest {
    const now = this.clock.now()
    return {
      id: randomUUID(),
      agentId,
      runId: "run-1",
      actionType: "shell_command",
      target,
      summary: "Run a command",
      preview: { kind: "command", body: target },
      scene: { home: "/home/owner", folder: "/home/owner/house" },
      createdAt: isoTime(now),
      expiresAt: isoTime(now + DURATIONS.request),
      status: "pending",
      decidedBy: null,
      ruleId: null,
      ruleIds: [],
      decidedAt: null,
      closeCause: null,
      note: null,
      ...fields,
    }
  }

  async ask(...what: Parameters<ScriptedHost["request"]>): Promise<ApprovalRequest> {
    const request = this.request(...what)
    await this.emit({ type: "request", request })
    return request
  }

  askAnswered(
    agentId: string,
    target: string,
    ruleIds: string[],
    fields?: Partial<ApprovalRequest>,
  ) {
    const answer = {
      status: "auto_allowed",
      decidedBy: "rule",
      ruleId: ruleIds[0] ?? null,
      ruleIds,
    } as const
    return this.ask(agentId, target, { ...answer, decidedAt: isoTime(this.clock.now()), ...fields })
  }

  /** What a trial found: that the command deletes a file. */
  amendment(revision: number): Amendment {
    const counts = { created: 0, changed: 0, moved: 0, deleted: 1 }
    const items = [{ kind: "deleted", path: "/home/owner/house/a", bytes: 1 } as const]
    return {
      actionType: "file_delete",
      scene: { home: "/home/owner", folder: "/home/owner/house", sandbox: "overlay" },
      changes: { counts, items, total: 1, intoFolders: 0, deletedBytes: 1 },
      trial: "done",
      revision,
    }
  }

  question(agentId: string, question: string): Question {
    const createdAt = isoTime(this.clock.now())
    return { id: randomUUID(), agentId, runId: "run-1", question, choices: ["A", "B"], createdAt }
  }

  /** Replies to each call on the present socket with what `answer` gives. */
  replyToCalls(answer: (call: Extract<ToHost, { type: "call" }>) => object): void {
    const { link } = this
    link.socket.on("message", (data: Buffer) => {
      for (const frame of framesOf<ToHost>(data.toString())) {
        if (frame.type === "call")
          link.send({ type: "reply", callId: frame.callId, ...answer(frame) })
      }
    })
  }

  /** The event for the agent's next step. */
  step(agentId: string, text: string, fields: Partial<TranscriptStep> = {}) {
    const seq = (this.seqs.get(agentId) ?? 0) + 1
    this.seqs.set(agentId, seq)
    const at = isoTime(this.clock.now())
    const step: TranscriptStep = {
      id: randomUUID(),
      agentId,
      seq,
      at,
      kind: "output",
      text,
      runId: "run-1",
      ...fields,
    }
    return { type: "step", step }
  }

  receipt(messageId: string, fields: object = {}): Promise<void> {
    const ackAt = isoTime(this.clock.now())
    return this.emit({
      type: "message.receipt",
      messageId,
      ackAt,
      readAt: null,
      unreadCause: null,
      ...fields,
    })
  }
}
