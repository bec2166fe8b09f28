import { randomBytes } from "node:crypto"
import { z } from "zod"
import { orNull } from "../../paths/real-location"
import type { GatedTool } from "../../tools/tool"
import type { RecordedCall } from "./conversation"

type Tool = Pick<GatedTool, "name" | "inputSchema">

/** Around a call: the marks of Qwen and Hermes, of Mistral and Llama, and a code fence. */
const WRAPPINGS = [
  /^```\w*\s(.*)```$/s,
  /^<tool_call>(.*?)(?:<\/tool_call>)?$/s,
  /^(?:\[TOOL_CALLS\]|<\|python_tag\|>)(.*)$/s,
]
const TAGGED_CALL = /^<function=([\w.-]+)>(.*)<\/function>$/s
const TAGGED_ARGUMENT = /<parameter=(\w+)>\n?(.*?)\n?<\/parameter>/gs

const jsonIn = (text: string): unknown => orNull(() => JSON.parse(text) as unknown)
const tableSchema = z.record(z.string(), z.unknown())
const argumentsSchema = z.preprocess(
  (given) => (typeof given === "string" ? jsonIn(given) : given),
  tableSchema,
)
const namedSchema = z.object({ name: z.string(), type: z.literal("function").optional() })
const callSchema = z.union([
  namedSchema.extend({ arguments: argumentsSchema }).strict(),
  namedSchema.extend({ parameters: argumentsSchema }).strict(),
])
const textualSchema = z.object({ type: z.literal("string") })

function asJson(text: string) {
  const call = z
    .union([callSchema, z.tuple([callSchema]).transform(([only]) => only)])
    .safeParse(jsonIn(text)).data
  return call && { name: call.name, input: "arguments" in call ? call.arguments : call.parameters }
}

/** Its values are bare, so the tool's schema says which are text. */
function asTags(text: string, tools: Tool[]) {
  const [, name, body = ""] = TAGGED_CALL.exec(text) ?? []
  if (!name || body.replace(TAGGED_ARGUMENT, "").trim()) return undefined
  const tool = tools.find((each) => each.name === name)
  const properties = tableSchema.catch({}).parse(tool?.inputSchema.properties)
  const given = [...body.matchAll(TAGGED_ARGUMENT)].map(([, key = "", value = ""]) => [
    key,
    textualSchema.safeParse(properties[key]).success ? value : (jsonIn(value) ?? value),
  ])
  return { name, input: Object.fromEntries(given) as unknown }
}

/** The call that an answer is, if it is one well-formed call of a known tool and nothing else. */
export function writtenCall(answer: string, tools: Tool[]): RecordedCall | undefined {
  const text = WRAPPINGS.reduce((text, form) => form.exec(text)?.[1]?.trim() ?? text, answer.trim())
  const call = asJson(text) ?? asTags(text, tools)
  if (!call || !tools.some(({ name }) => name === call.name)) return undefined
  // Mistral takes only ids of nine letters and digits.
  return { id: randomBytes(5).toString("hex").slice(1), ...call }
}
