import type { RunContext } from "../../driver/driver"
import { failed, notRun, RETURNED } from "../../tools/define-tool"
import type { GatedTool, ToolResult } from "../../tools/tool"
import type { RecordedCall } from "./conversation"

const AFTER_DENIAL = notRun(
  "an earlier call of this batch was denied. Ask again if this is still wanted.",
)
const AFTER_QUESTION = notRun("you asked the owner a question first. Read the answer.")

const AFTER_OBJECTION = notRun("an earlier call of this batch was handed back.")

interface Batch {
  calls: RecordedCall[]
  tools: GatedTool[]
  signal: AbortSignal
  /** Why a call is handed back unrun, if it is. */
  objection?(call: RecordedCall): string | undefined
  /** Stores the calls as they now stand. */
  save(): void
}

/** In order, so that a denial, a question or an instruction sends the rest of the batch back. */
export async function runCalls(
  context: RunContext,
  { calls, tools, signal, objection, save }: Batch,
): Promise<ToolResult[]> {
  const results: ToolResult[] = []
  let sentBack: ToolResult | undefined
  const handBack = (call: RecordedCall) => {
    const text = objection?.(call)
    if (!text) return undefined
    context.step({ kind: "output", text, failed: true, refusedCall: true })
    sentBack = AFTER_OBJECTION
    return failed(text)
  }
  for (const { tool, group } of groupsOf(calls, tools)) {
    if (!tool) {
      const [{ name, result }] = group
      const text = `The model's call of ${name} was not valid: ${result?.text}`
      context.step({ kind: "output", text, failed: true, refusedCall: true })
      continue
    }
    if (signal.aborted) sentBack ??= RETURNED
    for (const call of group) call.started = !sentBack
    save()
    const ended = await Promise.all(
      group.map(async (call) => {
        const result = sentBack ?? handBack(call) ?? (await tool.run(call.input, signal))
        const { outcome, text, pictures, isPage } = result
        call.result = { outcome, text, pictures, isPage }
        return result
      }),
    )
    save()
    for (const { outcome, question } of ended) {
      if (outcome === "returned") sentBack ??= RETURNED
      if (outcome === "denied") sentBack ??= AFTER_DENIAL
      if (question) sentBack ??= AFTER_QUESTION
    }
    results.push(...ended)
  }
  return results
}

/** Calls that start at the same time. A call that is not valid has no tool. */
function groupsOf(calls: RecordedCall[], tools: GatedTool[]) {
  const groups: { tool?: GatedTool; group: [RecordedCall, ...RecordedCall[]] }[] = []
  for (const call of calls) {
    const tool = call.result ? undefined : tools.find(({ name }) => name === call.name)
    const last = groups.at(-1)
    if (tool?.together && last?.tool === tool) last.group.push(call)
    else groups.push({ tool, group: [call] })
  }
  return groups
}
