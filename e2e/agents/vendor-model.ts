import { once } from "node:events"
import { createServer } from "node:http"
import type { AddressInfo } from "node:net"
import { json } from "node:stream/consumers"
import { until } from "../support/until"
import { DIALECTS } from "./dialects"

export interface Reply {
  text?: string
  /** Each is a lent tool's own name, or else any name to send as it is. */
  calls?: [tool: string, input: object][]
}

export interface ModelCall {
  /** The whole request, as JSON. */
  input: string
  tools: string[]
  /** Neither answered nor given up by the agent. */
  open: boolean
  reply(reply: Reply): void
}

/** A model on loopback that speaks each agent's API. The test writes its replies, one by one. */
export async function startVendorModel() {
  const calls: ModelCall[] = []
  const server = createServer(async (request, response) => {
    const dialect = DIALECTS.find(({ path }) => path.test(request.url.split("?")[0]))
    if (!dialect) return response.writeHead(404).end()
    const body = await json(request).catch(() => undefined)
    if (!body) return response.destroy()
    if (model.refusing) {
      const error = { type: "invalid_request_error", code: 400, message: "The mock model refuses" }
      response.writeHead(400, { "content-type": "application/json" })
      return response.end(JSON.stringify({ type: "error", error }))
    }
    const tools = dialect.tools(body)
    const fullName = ({ name, namespace = "" }) => (namespace ? `${namespace}__${name}` : name)
    const call: ModelCall = {
      input: JSON.stringify(body),
      tools: tools.map(fullName),
      open: true,
      reply({ text, calls = [] }) {
        call.open = false
        const wired = calls.map(([wanted, input]) => {
          const lent = tools.find((tool) => RegExp(`reins_+${wanted}$`).test(fullName(tool)))
          return { name: lent?.name ?? wanted, namespace: lent?.namespace, input }
        })
        response.writeHead(200, { "content-type": "text/event-stream" })
        for (const event of dialect.events({ text, calls: wired })) {
          if ("type" in event) response.write(`event: ${event.type}\n`)
          response.write(`data: ${JSON.stringify(event)}\n\n`)
        }
        response.end()
      },
    }
    response.on("close", () => (call.open = false))
    // A call without tools, or for fixed JSON, is housekeeping such as naming the session.
    if (tools.length === 0 || body.text?.format) call.reply({ text: "Chores" })
    else if (model.always) call.reply(model.always)
    else calls.push(call)
  }).listen(0, "127.0.0.1")
  await once(server, "listening")

  const model = {
    refusing: false,
    /** The reply to every call from now on. */
    always: undefined as Reply | undefined,
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    calls,
    /** The open call whose input holds `text`. */
    next: (text = "") =>
      until(
        () => calls.find((call) => call.open && call.input.includes(text)),
        `a model call holding "${text}"`,
        60_000,
      ),
    close() {
      server.closeAllConnections()
      server.close()
    },
  }
  return model
}
