import { homedir } from "node:os"
import { resolve } from "node:path"
import { createInterface } from "node:readline"
import { pipeline } from "node:stream/promises"
import { ACTION_TYPES, type Effect } from "@reins/protocol"
import { describeRule, type Review } from "@reins/rules"
import { reinsHome } from "../state/home"
import { reviewCase } from "./rules-check-case"

export interface CheckOptions extends Partial<Record<Effect, string[]>> {
  type: string
  within?: string[]
  method?: string
  folder?: string
  json?: boolean
}

const HEADLINES = { allow: "Allowed", ask: "Asks", deny: "Denied" } satisfies Record<Effect, string>

export async function checkRules(target: string | undefined, options: CheckOptions): Promise<void> {
  if (options.json) {
    if (target !== undefined) throw new Error("With --json, cases come on standard input")
    const lines = createInterface({ input: process.stdin, crlfDelay: Infinity })
    return pipeline(answerLines(lines), process.stdout)
  }
  if (target === undefined) throw new Error("Give a target to judge, or --json to read cases")
  console.log(explain(reviewCase(caseOf(target, options))))
}

/** One answer for each line that is not blank, as it arrives. */
export async function* answerLines(
  lines: AsyncIterable<string> | Iterable<string>,
): AsyncGenerator<string> {
  for await (const line of lines) {
    // Trimming also drops a byte order mark.
    if (line.trim() !== "") yield `${JSON.stringify(answer(line.trim()))}\n`
  }
}

function answer(line: string) {
  try {
    const { verdict, actionType, ruleIds, reason, proposals } = reviewCase(JSON.parse(line))
    return { verdict, actionType, ruleIds, reason, proposed: proposals.map(({ draft }) => draft) }
  } catch (error) {
    return { error: error instanceof Error ? error.message : String(error) }
  }
}

export function caseOf(target: string, options: CheckOptions) {
  const rules = (["allow", "ask", "deny"] as const).flatMap((effect) =>
    (options[effect] ?? []).map((text) => {
      const stated = ACTION_TYPES.find((type) => text.startsWith(`${type}:`))
      return {
        effect,
        actionType: stated ?? options.type,
        pattern: stated ? text.slice(stated.length + 1) : text,
        within: effect === "allow" ? options.within : undefined,
      }
    }),
  )
  return {
    rules,
    request: { actionType: options.type, target, method: options.method },
    home: homedir(),
    folder: resolve(options.folder ?? "."),
    stateFolder: reinsHome(),
  }
}

export function explain({
  verdict,
  reason,
  parts,
  risks,
  proposals,
  noProposalReason,
}: Review): string {
  const lines = [
    `${HEADLINES[verdict]}: ${reason}`,
    ...parts.map((part) => `  ${part.verdict.padEnd(5)}  ${part.text}  (${part.reason})`),
    ...risks.map((risk) => `Risk: ${risk.text}`),
    ...proposals.map(
      ({ draft }) =>
        `Always Allow would save ${draft.pattern}: ${describeRule(draft, "The agent")}`,
    ),
    ...(noProposalReason ? [`Always Allow is not offered: ${noProposalReason}`] : []),
  ]
  // A command's text must not steer the terminal that shows it.
  const visible = (char: string) => `\\u{${char.codePointAt(0)?.toString(16)}}`
  return lines.map((line) => line.replace(/[\p{Cc}\p{Bidi_Control}]/gu, visible)).join("\n")
}
