import {
  describeIssue,
  displayContentSchema,
  nameKey,
  type DashboardWidget,
  type Display,
  type DisplayContent,
} from "@reins/protocol"
import { checkPhoto } from "@reins/protocol/photos"
import type { RunContext } from "../driver/driver"
import { pictureOf, THUMBNAIL_EDGE } from "../files/picture"
import { causeOf } from "../text/cause"
import { done, failed, RETURNED } from "./define-tool"
import type { ToolResult } from "./tool"

/**
 * Puts an item on a display if the gate allows it, and writes the steps. Without a name it takes
 * the only display. Rejects, before asking, when the content or the name is no good.
 */
export async function showOnDisplay(
  context: RunContext,
  displayName: string | undefined,
  given: DisplayContent,
  signal?: AbortSignal,
): Promise<ToolResult> {
  const checked = displayContentSchema.safeParse(given)
  if (!checked.success) throw new Error(describeIssue(checked.error))
  const content = checked.data
  const { description, picture } = await previewOf(content)
  const display = choose(await context.displays(), displayName)

  const answer = await context.gate(
    {
      actionType: "message_send",
      target: `display:${display.name}`,
      summary: `Show a ${content.kind} on ${display.name}`,
      preview: { kind: "text", body: `To display:${display.name}\n\n${description}` },
      ...(picture && { picture }),
    },
    signal,
    { kind: "call", perform: () => send(context, display, content) },
  )
  if (answer.outcome === "returned") return RETURNED
  if (answer.outcome === "denied") {
    return { outcome: "denied", text: answer.reason, pause: answer.pause }
  }

  return answer.result!
}

async function send(
  context: RunContext,
  { id, name }: Display,
  content: DisplayContent,
): Promise<ToolResult> {
  try {
    await context.sendToDisplay(id, content)
  } catch (error) {
    return failed(`Not shown: ${causeOf(error)}`)
  }
  // Looked up again, since the request may have waited for minutes.
  const now = (await context.displays().catch(() => [])).find((display) => display.id === id)
  if (now?.online) return done(`Shown on ${name}`)
  return done(
    now ? `Not shown yet: ${name} is offline, and will show it when it is back` : `Sent to ${name}`,
  )
}

function choose(displays: Display[], name: string | undefined): Display {
  if (displays.length === 0) throw new Error("No display is paired. Pair one in the app.")
  const wanted = name && nameKey(name)
  const [match, another] = displays.filter((each) => !wanted || nameKey(each.name) === wanted)
  if (match && !another) return match
  const problem = !name
    ? "Name a display"
    : `${match ? "More than one" : "No"} display is named "${name}"`
  throw new Error(`${problem}. Paired: ${displays.map((each) => each.name).join(", ")}.`)
}

async function previewOf({
  kind,
  payload,
}: DisplayContent): Promise<{ description: string; picture?: string }> {
  switch (kind) {
    case "note":
      return { description: payload.text }
    case "list":
      return { description: titled(payload.title, payload.items) }
    case "dashboard":
      return { description: titled(payload.title, payload.widgets.map(describeWidget)) }
    case "photo": {
      const bytes = Buffer.from(payload.base64, "base64")
      const { width, height } = checkPhoto(bytes)
      return {
        description: `A photo, ${width} × ${height} pixels, ${Math.ceil(bytes.length / 1024)} KB`,
        picture: await pictureOf(bytes, THUMBNAIL_EDGE),
      }
    }
  }
}

const titled = (title: string | undefined, lines: string[]) =>
  [...(title ? [title] : []), ...lines.map((line) => `- ${line}`)].join("\n")

const describeWidget = (widget: DashboardWidget) =>
  widget.type === "weather" ? `weather: ${widget.text}` : widget.type
