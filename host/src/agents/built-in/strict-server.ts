import { z } from "zod"

/** Stands between a tool's result and the owner's words, for a server that wants a turn there. */
const BRIDGE = { role: "assistant", content: "I have the result." }

const bodySchema = z.looseObject({ messages: z.array(z.looseObject({ role: z.string() })) })
type Body = z.infer<typeof bodySchema>

/** What some servers refuse, by the words that they refuse it with. */
const CONCESSIONS: { refusal: RegExp; make(body: Body): Body }[] = [
  { refusal: /stream_options|include_usage/, make: ({ stream_options: _asked, ...body }) => body },
  {
    refusal: /\buser\b.{0,40}\btool\b|roles must alternate|message_order/i,
    make: (body) => ({
      ...body,
      messages: body.messages.flatMap((message, at) =>
        message.role === "user" && body.messages[at - 1]?.role === "tool"
          ? [BRIDGE, message]
          : message,
      ),
    }),
  },
]

/** Sends a refused request again in the form that the server asks for, and keeps to that form. */
export function yieldingToStrictServers(send: typeof fetch): typeof fetch {
  const made = new Set<(typeof CONCESSIONS)[number]>()
  const shaped = (json: string) => {
    if (made.size === 0) return json
    const given = bodySchema.parse(JSON.parse(json))
    return JSON.stringify([...made].reduce((body, { make }) => make(body), given))
  }
  return async (url, init) => {
    for (;;) {
      const response = await send(url, { ...init, body: shaped(String(init?.body)) })
      if (response.ok) return response
      const cause = await response.text()
      const next = CONCESSIONS.find((each) => !made.has(each) && each.refusal.test(cause))
      if (!next) return new Response(cause || null, response)
      made.add(next)
    }
  }
}
