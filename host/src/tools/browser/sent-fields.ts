import { isUtf8 } from "node:buffer"
import { LIMITS, shortenText, type Action } from "@reins/protocol"
import { orNull } from "../../paths/real-location"
import { httpAction } from "../../text/http-preview"
import type { HttpCall } from "../../web/http-request"
import { placeholdersIn } from "../../web/placeholders"

type Row = NonNullable<Action["fields"]>[number]

const NAME_CHARS = 200
/** The browser's own, which say nothing of what is sent. */
const ROUTINE_HEADERS =
  /^(accept.*|cache-control|cookie|origin|pragma|priority|referer|sec-.*|upgrade-insecure-requests|user-agent)$/

function rowsOfJson(value: unknown, name: string): Row[] {
  if (typeof value !== "object" || value === null) return [{ name, value: String(value) }]
  return Object.entries(value).flatMap(([key, inner]) =>
    rowsOfJson(inner, name ? `${name}.${key}` : key),
  )
}

const rowsOfQuery = (query: string) =>
  [...new URLSearchParams(query)].map(([name, value]) => ({ name, value }))

/** `text` stands in the preview for a body that has files in it. */
async function readSent({ headers, body }: HttpCall): Promise<{ rows: Row[]; text?: string }> {
  const type = headers["content-type"] ?? ""
  if (!body?.length) return { rows: [] }
  if (type.startsWith("multipart/form-data")) {
    const sent = new Response(new Uint8Array(body), { headers: { "content-type": type } })
    const rows = [...(await sent.formData())].map(([name, value]) => ({
      name,
      value:
        typeof value === "string"
          ? value
          : value.name && `File ${value.name} (${value.size} bytes)`,
    }))
    return { rows, text: rows.map(({ name, value }) => `${name}=${value}`).join("\n") }
  }
  if (!isUtf8(body)) return { rows: [] }
  if (type.includes("urlencoded")) return { rows: rowsOfQuery(body.toString()) }
  return { rows: orNull(() => rowsOfJson(JSON.parse(body.toString()), "")) ?? [] }
}

/** A page's request as the rules and the owner see it. The preview has in full what a row cuts. */
export async function pageAction(request: HttpCall, mask: (text: string) => string) {
  const { rows, text } = await readSent(request).catch(() => ({ rows: [], text: undefined }))
  const own = Object.entries(request.headers).filter(([name]) => !ROUTINE_HEADERS.test(name))
  const shown = { ...request, headers: Object.fromEntries(own), body: text ?? request.body }
  const action = httpAction(shown, "")
  const logins = own
    .filter(([, value]) => placeholdersIn(value).length > 0)
    .map(([name, value]) => ({ name, value }))
  // A body that has no rows is shown as it is.
  const all =
    request.body && rows.length === 0
      ? []
      : [...logins, ...rowsOfQuery(request.url.search), ...rows]
  const fields = all.map(({ name, value }) => ({
    name: shortenText(mask(name), NAME_CHARS),
    value: shortenText(mask(value), LIMITS.noteChars),
  }))
  const { origin, href } = request.url
  return {
    ...action,
    target: origin + mask(href.slice(origin.length)),
    preview: { ...action.preview, body: mask(action.preview.body) },
    fields,
  } satisfies Action
}
