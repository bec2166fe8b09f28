import { createHash } from "node:crypto"
import {
  describeIssue,
  displayContentSchema,
  type DashboardWidget,
  type Display,
  type DisplayContent,
} from "@reins/protocol"
import type { RunContext } from "../driver/driver"
import { RETURNED } from "./define-tool"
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
  const display = choose(await context.displays(), displayName)

  const answer = await context.gate(
    {
      actionType: "message_send",
      target: `display:${display.name}`,
      summary: `Show a ${content.kind} on ${display.name}`,
      preview: { kind: "text", body: `To display:${display.name}\n\n${describe(content)}` },
    },
    signal,
  )
  if (answer.outcome === "returned") return RETURNED
  if (answer.outcome === "denied") {
    return { outcome: "denied", text: answer.reason, pause: answer.pause, note: answer.note }
  }

  const result = await context.sendToDisplay(display.id, content).then(
    (): ToolResult => ({ outcome: "done", text: `Shown on ${display.name}` }),
    (error: Error): ToolResult => ({ outcome: "failed", text: `Not shown: ${error.message}` }),
  )
  const failed = result.outcome === "failed" || undefined
  context.step({ kind: "output", callId: answer.callId, text: result.text, failed })
  return result
}

function choose(displays: Display[], name: string | undefined): Display {
  if (displays.length === 0) throw new Error("No display is paired. Pair one in the app.")
  const wanted = name?.trim().toLowerCase()
  const [match, another] = displays.filter((each) => !wanted || each.name.toLowerCase() === wanted)
  if (match && !another) return match
  const problem = !name
    ? "Name a display"
    : `${match ? "More than one" : "No"} display is named "${name}"`
  throw new Error(`${problem}. Paired: ${displays.map((each) => each.name).join(", ")}.`)
}

function describe({ kind, payload }: DisplayContent): string {
  switch (kind) {
    case "note":
      return payload.text
    case "list":
      return titled(payload.title, payload.items)
    case "dashboard":
      return titled(payload.title, payload.widgets.map(describeWidget))
    case "photo": {
      const bytes = Buffer.from(payload.base64, "base64")
      const digest = createHash("sha256").update(bytes).digest("hex")
      return `A photo of ${Math.ceil(bytes.length / 1024)} KB\nSHA-256 ${digest}`
    }
  }
}

const titled = (title: string | undefined, lines: string[]) =>
  [...(title ? [title] : []), ...lines.map((line) => `- ${line}`)].join("\n")

const describeWidget = (widget: DashboardWidget) =>
  widget.type === "weather" ? `weather: ${widget.text}` : widget.type
