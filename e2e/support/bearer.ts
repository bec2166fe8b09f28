import { once } from "node:events"
import type { Routes, ToPhone } from "@reins/protocol"
import { Client, socketTo } from "./client"

interface CallOptions {
  id?: string
  input?: unknown
  token?: string
  /** Not for a relay in this process, where a restart kills a kept connection unnoticed. */
  keepAlive?: boolean
}

/** Calls a route. A refusal is thrown as an Error with its `status` and `code`. */
export async function call<Name extends keyof Routes>(
  url: string,
  route: Name,
  { id = "", input, token, keepAlive }: CallOptions = {},
): Promise<Routes[Name]["output"]> {
  const [method, path] = route.replace(":id", encodeURIComponent(id)).split(" ")
  const inQuery = method === "GET"
  const query = inQuery && input ? `?${new URLSearchParams(input as Record<string, string>)}` : ""
  const response = await fetch(`${url}${path}${query}`, {
    method,
    body: inQuery ? undefined : JSON.stringify(input),
    headers: {
      "content-type": "application/json",
      ...(!keepAlive && { connection: "close" }),
      ...(token && { authorization: `Bearer ${token}` }),
    },
  })
  const answer = (await response.json()) as { code: string; message: string }
  if (response.ok) return answer as never
  throw Object.assign(new Error(answer.message), { status: response.status, code: answer.code })
}

/** A new device's token. `readCode` finds the one-time code that the relay has printed. */
export async function signInAt(
  url: string,
  email: string,
  readCode: () => string | Promise<string>,
) {
  await call(url, "POST /auth/code", { input: { email } })
  const input = { email, code: await readCode() }
  return (await call(url, "POST /auth/verify", { input })).token
}

/** Whoever holds a token. */
export class Bearer {
  protected readonly keepAlive: boolean = false

  constructor(
    public url: string,
    readonly token: string,
  ) {}

  call<Name extends keyof Routes>(route: Name, id?: string, input?: unknown) {
    return call(this.url, route, { id, input, token: this.token, keepAlive: this.keepAlive })
  }

  /** A phone's socket, once it has its first frames. */
  async connect(url = this.url): Promise<Client<ToPhone>> {
    const client = new Client<ToPhone>(socketTo(url, "/ws", this.token))
    await once(client.socket, "message")
    return client
  }

  decide(requestId: string, decision: object) {
    return this.call("POST /requests/:id/decision", requestId, decision)
  }
}
