import { framesOf, type FromPhone, type Routes, type ToPhone } from "@reins/protocol"
import WebSocket from "ws"
import { until } from "./until"

type Frame<Type> = Extract<ToPhone, { type: Type }>

/** Calls a route. A refusal is thrown as an Error with its `status` and `code`. */
export async function call<Name extends keyof Routes>(
  url: string,
  route: Name,
  { id = "", input, token }: { id?: string; input?: Routes[Name]["input"]; token?: string } = {},
): Promise<Routes[Name]["output"]> {
  const [method, path] = route.replace(":id", id).split(" ")
  const query = method === "GET" && input ? `?${new URLSearchParams(input as never)}` : ""
  const body = method !== "GET" && input ? JSON.stringify(input) : undefined
  const response = await fetch(url + path + query, {
    method,
    body,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body && { "content-type": "application/json" }),
    },
  })
  const answer = await response.json()
  if (response.ok) return answer
  throw Object.assign(new Error(answer.message), { status: response.status, code: answer.code })
}

/** A signed-in device without a screen. Its socket reconnects by itself. */
export class Owner {
  /** Every frame received, over reconnects. */
  readonly frames: ToPhone[] = []
  private socket!: WebSocket
  private closed = false
  private readonly heartbeat = setInterval(() => {
    if (this.connected) this.socket.send('{"type":"ping"}')
  }, 5000)

  constructor(
    readonly url: string,
    readonly email: string,
    readonly token: string,
  ) {
    this.connect()
  }

  get connected() {
    return this.socket.readyState === WebSocket.OPEN
  }

  call<Name extends keyof Routes>(route: Name, id?: string, input?: Routes[Name]["input"]) {
    return call(this.url, route, { id, input, token: this.token })
  }

  async send(frame: FromPhone | object) {
    await until(() => this.connected, "the owner's socket")
    this.socket.send(JSON.stringify(frame))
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

  decide(requestId: string, decision: { allow: boolean; ruleDraft?: object; note?: string }) {
    return this.call("POST /requests/:id/decision", requestId, decision as never)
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
    clearInterval(this.heartbeat)
    this.socket.terminate()
  }

  private connect() {
    if (this.closed) return
    this.socket = new WebSocket(`${this.url.replace("http", "ws")}/ws`, {
      headers: { authorization: `Bearer ${this.token}` },
    })
    this.socket.on("message", (data) => {
      for (const frame of framesOf<ToPhone>(String(data))) this.frames.push(frame)
    })
    this.socket.on("error", () => {})
    this.socket.on("close", () => setTimeout(() => this.connect(), 100))
  }
}
