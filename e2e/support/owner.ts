import type { FromPhone, Routes, ToPhone } from "@reins/protocol"
import { Bearer } from "./bearer"
import { Client, socketTo, type FrameOf } from "./client"
import { until } from "./until"

export { call } from "./bearer"

type Frame<Type> = FrameOf<ToPhone, Type>

/** A signed-in device without a screen. Its socket reconnects by itself. */
export class Owner extends Bearer {
  /** Every frame received, over reconnects. */
  readonly frames: ToPhone[] = []
  protected override readonly keepAlive = true
  private client!: Client<ToPhone>
  private closed = false

  constructor(
    url: string,
    readonly email: string,
    token: string,
  ) {
    super(url, token)
    this.stayConnected()
  }

  get connected() {
    return this.client.isOpen
  }

  async send(frame: FromPhone | object) {
    await until(() => this.connected, "the owner's socket")
    this.client.send(frame)
  }

  /** The first frame of this type that passes `test`, already received or still to come. */
  frame<Type extends ToPhone["type"]>(type: Type, test = (_frame: Frame<Type>) => true) {
    const find = () => this.frames.find((frame) => frame.type === type && test(frame as never))
    return until(find, `a ${type} frame where ${test}`) as Promise<Frame<Type>>
  }

  /** The agent of this name, once it exists and, if given, has this status. */
  agent(name: string, status?: string) {
    return until(
      async () => {
        const { items } = await this.call("GET /agents")
        return items.find((agent) => agent.name === name && (!status || agent.status === status))
      },
      `${name} to be ${status ?? "listed"}`,
    )
  }

  /** The agent's oldest pending request, with this target if given. */
  pending(agentId: string, target?: string) {
    return until(
      async () => {
        const query = { status: "pending", order: "asc" } as const
        const { items } = await this.call("GET /agents/:id/requests", agentId, query)
        return items.find((request) => !target || request.target === target)
      },
      `a pending request ${target ?? ""}`,
    )
  }

  /** Saves a rule, and waits until the host has it. */
  async addRule(agentId: string, draft: Routes["POST /agents/:id/rules"]["input"]) {
    const rule = await this.call("POST /agents/:id/rules", agentId, draft)
    await this.rulesOnHost(agentId)
    return rule
  }

  rulesOnHost(agentId: string) {
    return until(async () => {
      const agent = (await this.call("GET /agents")).items.find(({ id }) => id === agentId)
      return agent && agent.hostRulesVersion === agent.rulesVersion
    }, "the host to confirm its rules")
  }

  /** Every page of an agent's list. */
  async all<List extends "steps" | "requests" | "rules" | "messages">(list: List, agentId: string) {
    const items = []
    for (let cursor: string | null = null; ;) {
      const query: object = { limit: 1000, ...(cursor && { cursor }) }
      const page = await this.call(
        `GET /agents/:id/${list}` as "GET /agents/:id/steps",
        agentId,
        query,
      )
      items.push(...page.items)
      if (!(cursor = page.next))
        return items as Routes[`GET /agents/:id/${List}`]["output"]["items"]
    }
  }

  close() {
    this.closed = true
    this.client.socket.terminate()
  }

  private stayConnected() {
    if (this.closed) return
    this.client = new Client(socketTo(this.url, "/ws", this.token), this.frames).keepPinging()
    void this.client.closed.then(() => setTimeout(() => this.stayConnected(), 100))
  }
}
