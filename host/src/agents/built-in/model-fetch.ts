import { Agent, fetch as undiciFetch } from "undici"
import { z } from "zod"

const callSchema = z.looseObject({})
const completionSchema = z.looseObject({
  choices: z.array(
    z.looseObject({
      message: z.looseObject({ tool_calls: z.array(callSchema).nullish() }),
      finish_reason: z.string().nullish(),
    }),
  ),
})

/**
 * A local model can read a prompt for many minutes, where the default gives up after five. TCP
 * keep-alive notices a server that has gone.
 */
const dispatcher = new Agent({ headersTimeout: 0, bodyTimeout: 0, connect: { keepAlive: true } })

const send = ((url: string, init: object) =>
  undiciFetch(url, { ...init, dispatcher })) as unknown as typeof fetch

/** The JSON at another address of the model's own server. */
export async function askServer(url: string, key: string | undefined, signal: AbortSignal) {
  const headers = key ? { authorization: `Bearer ${key}` } : undefined
  return (await send(url, { headers, signal, redirect: "error" })).json() as Promise<unknown>
}

/** Some endpoints ignore `stream` and answer all at once. That becomes a stream of one chunk. */
export const fetchFromModel: typeof fetch = async (input, init) => {
  const response = await send(input, init)
  if (!response.ok || !response.headers.get("content-type")?.startsWith("application/json")) {
    return response
  }
  const body = await response.text()
  // A stream under the wrong content type.
  const events = body.trimStart().startsWith("{")
    ? `data: ${JSON.stringify(chunkOf(JSON.parse(body)))}\n\n`
    : body
  return new Response(events, { headers: { "content-type": "text/event-stream" } })
}

/** Anything but a completion, such as an error, is left for the SDK to explain. */
function chunkOf(answer: unknown): unknown {
  const completion = completionSchema.safeParse(answer).data
  if (!completion) return answer
  const choices = completion.choices.map(({ message, finish_reason }) => ({
    delta: {
      ...message,
      tool_calls: message.tool_calls?.map((call, index) => ({ ...call, index })),
    },
    finish_reason: finish_reason ?? "stop",
  }))
  return { ...completion, choices }
}
