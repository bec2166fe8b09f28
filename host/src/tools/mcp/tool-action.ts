import { createHash } from "node:crypto"
import {
  amountSchema,
  currencySchema,
  parseAmount,
  fitsBytes,
  LIMITS,
  methodSchema,
  type Action,
} from "@reins/protocol"
import type { McpServerDefinition } from "../../driver/definition"

type Mapping = NonNullable<McpServerDefinition["tools"]>[string]
type Arguments = Record<string, unknown>

/** What the owner is asked for a call of `tool`, named as `server.tool`. */
export function toolAction(tool: string, input: Arguments, mapping?: Mapping): Action {
  const actionType = mapping?.actionType ?? "other"
  const exact: Action = {
    actionType,
    target: exactTarget(tool, input),
    summary: `Use ${tool}`,
    preview: { kind: "text", body: `${tool}\n${JSON.stringify(input, null, 2)}` },
    ...(mapping && ["purchase", "network_call"].includes(actionType) && priceIn(input, mapping)),
  }
  if (!mapping?.target && (actionType === "other" || actionType === "purchase")) return exact

  const unreadable = { ...exact, unreadable: true }
  const [first, ...more] = targetsIn(input, mapping?.target ?? "")
  if (first === undefined) return unreadable
  const all = [first, ...more].join(", ")
  switch (actionType) {
    case "other":
      return { ...exact, target: `${tool} ${all}` }
    case "purchase":
    case "message_send":
      return { ...exact, target: all }
    case "file_write":
    case "file_delete":
      return { ...exact, target: first, ...(more.length > 0 ? { moreTargets: more } : {}) }
    case "shell_command":
      return more.length > 0 ? unreadable : { ...exact, target: first }
    case "network_call": {
      // A tool that names no method may well send, so a rule for reading must not cover it.
      const method = methodSchema.safeParse(input.method).data ?? "POST"
      return more.length > 0 ? unreadable : { ...exact, target: first, method }
    }
  }
}

/** A price that cannot be read is left out, and never guessed. */
function priceIn(input: Arguments, { amount = "", currency = "" }: Mapping): Partial<Action> {
  const [figure = "", ...more] = targetsIn(input, amount)
  const price = amountSchema.safeParse(parseAmount(figure)).data
  if (price === undefined || more.length > 0) return {}
  const code = input[currency] ?? (currency === currency.toUpperCase() ? currency : undefined)
  return { amount: price, currency: currencySchema.safeParse(code).data, amountFrom: "tool" }
}

/** The values of the named arguments, or none if any of them is not plain text. */
function targetsIn(input: Arguments, names: string): string[] {
  const values = names.split(",").flatMap((name) => input[name.trim()] ?? [])
  const plain = values.every((value) => typeof value === "string" || typeof value === "number")
  return plain ? values.map(String).filter((value) => value.trim()) : []
}

/** Equal for the same arguments in any order, and for no others. */
function exactTarget(tool: string, input: Arguments): string {
  const text = JSON.stringify(input, (_key, value: unknown) =>
    typeof value === "object" && value !== null && !Array.isArray(value)
      ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)))
      : value,
  )
  // Escaping for a pattern can double the length.
  if (fitsBytes(`${tool} ${text}`, LIMITS.patternBytes / 2)) return `${tool} ${text}`
  return `${tool} sha256:${createHash("sha256").update(text).digest("hex")}`
}
