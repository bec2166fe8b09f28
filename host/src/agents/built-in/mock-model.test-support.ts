import { randomUUID } from "node:crypto"
import { once } from "node:events"
import { createServer, type IncomingHttpHeaders, type ServerResponse } from "node:http"
import type { AddressInfo } from "node:net"
import { json } from "node:stream/consumers"
import { TASK_OPENING } from "../guidance"

/** The built-in agent tries again after a 429 or a 5xx: at once, unless `headers` are given. */
interface MockError {
  status: number
  message?: string
  /** In place of the usual JSON around `message`. */
  body?: string
  headers?: Record<string, string>
}

export interface MockReply {
  text?: string
  /** An `input` that is a string is sent as it is, to stand for broken JSON. */
  calls?: { name: string; input: unknown; signature?: string }[]
  /** Sent first in the stream, such as `{ reasoning_content }`. */
  delta?: object
  /** Nothing is sent, not even the status, until this settles. */
  silence?: Promise<unknown>
  /** The answer stays open after `text` until this settles. */
  hold?: Promise<unknown>
  error?: MockError
  /** Drops the connection after `text`. */
  cut?: boolean
  /** Answers with one JSON body even when asked for a stream. */
  whole?: boolean
  /** Input and output tokens: one of each unless given, and not reported if null. */
  usage?: [number, number] | null
}

export interface MockMessage {
  role: "system" | "user" | "assistant" | "tool"
  content: string | { type: string; text?: string }[] | null
  tool_calls?: { id: string; function: { name: string; arguments: string } }[]
  tool_call_id?: string
  reasoning_content?: string
  reasoning_details?: unknown[]
}

export interface MockRequest {
  model: string
  messages: MockMessage[]
  tools?: { function: { name: string; parameters: unknown } }[]
  stream?: boolean
  stream_options?: unknown
  headers: IncomingHttpHeaders
  /** The caller hung up before the answer was complete. */
  cancelled: boolean
}

export type MockScript =
  MockReply[] | ((request: MockRequest, index: number) => MockReply | Promise<MockReply>)

export interface MockModel {
  /** For `--endpoint`. */
  url: string
  requests: MockRequest[]
  close(): Promise<void>
}

/** The texts of a request's messages with that role, in order, but for Reins' opening of a task. */
export function textsOf(request: MockRequest | undefined, role: MockMessage["role"]): string[] {
  return (request?.messages ?? [])
    .filter((message) => message.role === role)
    .flatMap(({ content }) =>
      typeof content === "string" ? [content] : (content ?? []).map((part) => part.text ?? ""),
    )
    .filter((text) => !text.endsWith(TASK_OPENING))
}

/**
 * An OpenAI-compatible chat endpoint on loopback. Past the end of a list it says "Done." `pages`
 * are its other routes' answers.
 */
export async function startMockModel(
  script: MockScript = [],
  pages: Record<string, object> = {},
): Promise<MockModel> {
  const requests: MockRequest[] = []
  const server = createServer((incoming, response) => {
    const page = pages[incoming.url ?? ""]
    if (page) return void response.end(JSON.stringify(page))
    if (incoming.method !== "POST" || !incoming.url?.endsWith("/chat/completions")) {
      return refuse(response, { status: 404, message: "No such route" })
    }
    const serve = async () => {
      const body = (await json(incoming)) as MockRequest
      const request = { ...body, headers: incoming.headers, cancelled: false }
      const index = requests.push(request) - 1
      response.on("close", () => (request.cancelled = !response.writableEnded))
      const fault = pairingFault(request.messages)
      if (fault) return refuse(response, { status: 400, message: fault })
      const reply = Array.isArray(script) ? script[index] : await script(request, index)
      await answer(request, reply ?? { text: "Done." }, response)
    }
    serve().catch((error) => response.destroy(error))
  })
  await once(server.listen(0, "127.0.0.1"), "listening")
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
    requests,
    async close() {
      server.closeAllConnections()
      await new Promise((resolve) => server.close(resolve))
    },
  }
}

/** Strict endpoints refuse a conversation unless each call is directly followed by its result. */
function pairingFault(messages: MockMessage[]): string | undefined {
  let open = new Set<string | undefined>()
  for (const message of messages) {
    if (message.role === "tool") {
      if (!open.delete(message.tool_call_id)) return "A tool result follows no call"
    } else if (open.size > 0) break
    else open = new Set(message.tool_calls?.map((call) => call.id))
  }
  return open.size > 0 ? "A tool call has no result" : undefined
}

function refuse(response: ServerResponse, error: MockError): void {
  const { status, message, body, headers = { "retry-after-ms": "1" } } = error
  response.writeHead(status, { "content-type": "application/json", ...headers })
  response.end(body ?? JSON.stringify({ error: { message } }))
}

async function answer(request: MockRequest, reply: MockReply, response: ServerResponse) {
  await reply.silence
  if (reply.error) return refuse(response, reply.error)
  const calls = (reply.calls ?? []).map(({ name, input, signature }, index) => ({
    index,
    id: `call_${randomUUID().slice(0, 8)}`,
    type: "function",
    ...(signature && { extra_content: { google: { thought_signature: signature } } }),
    function: { name, arguments: typeof input === "string" ? input : JSON.stringify(input) },
  }))
  const finish_reason = calls.length > 0 ? "tool_calls" : "stop"
  const envelope = { id: `chatcmpl-${randomUUID()}`, created: 0, model: request.model }
  const [prompt_tokens, completion_tokens] = reply.usage ?? [1, 1]
  const usage = reply.usage === null ? undefined : { prompt_tokens, completion_tokens }

  if (!request.stream || reply.whole) {
    await reply.hold
    const message = { role: "assistant", content: reply.text ?? null, tool_calls: calls }
    response.writeHead(200, { "content-type": "application/json" })
    const choices = [{ index: 0, message, finish_reason }]
    return void response.end(JSON.stringify({ ...envelope, choices, usage }))
  }

  const send = (choice: object, extra = {}) => {
    const chunk = { ...envelope, object: "chat.completion.chunk", ...extra }
    const data = JSON.stringify({ ...chunk, choices: [{ index: 0, ...choice }] })
    response.write(`data: ${data}\n\n`)
  }
  response.writeHead(200, { "content-type": "text/event-stream" })
  send({ delta: { role: "assistant", ...reply.delta } })
  for (const content of reply.text?.match(/\s*\S+\s*/g) ?? []) send({ delta: { content } })
  await reply.hold
  if (reply.cut) return void response.socket?.end()
  for (const call of calls) send({ delta: { tool_calls: [call] } })
  send({ delta: {}, finish_reason }, { usage })
  response.end("data: [DONE]\n\n")
}
