// The commands that a script calls. `reins ask` runs once for every action, so nothing heavy is
// imported here: the daemon does the checking.
import { closeSync, openSync, readSync } from "node:fs"
import { resolve } from "node:path"
import { isatty } from "node:tty"
import type { Action, ActionType, DisplayContent, Preview } from "@reins/protocol"
import { LIMITS } from "@reins/protocol/limits"
import type { UnreadInstruction } from "../driver/driver"
import { needsPairing, NOT_PAIRED } from "../link/link-state"
import type { ScriptAnswer } from "../local/calls"
import { CREDENTIAL_VARIABLE, withDaemon, type DaemonClient } from "../local/client"

export interface AskOptions {
  type: string
  target: string
  summary?: string
  previewFile?: string
  method?: string
  amount?: string
  currency?: string
}

const PREVIEW_TOO_LONG = "A preview is at most 1 MB"
const EXPLAIN_AFTER_MS = 300
const EXIT_STATUS = { allowed: 0, denied: 1, returned: 3 }

export async function ask(options: AskOptions): Promise<void> {
  const action = await actionOf(options)
  return inRun(async (daemon, credential) => {
    const explain = setTimeout(() => void sayIfUnpaired(daemon), EXPLAIN_AFTER_MS)
    const answer = await daemon
      .call("script.ask", { credential, action })
      .finally(() => clearTimeout(explain))
    await report(answer, daemon, credential)
  })
}

export function show(display: string | undefined, content: DisplayContent): Promise<void> {
  return inRun(async (daemon, credential) => {
    const answer = await daemon.call("script.show", { credential, display, content })
    await report(answer, daemon, credential)
  })
}

export function handOff(agent: string, message: string, paths: string[]): Promise<void> {
  const files = paths.map((path) => resolve(path))
  return inRun(async (daemon, credential) => {
    const answer = await daemon.call("script.handOff", { credential, agent, message, files })
    await report(answer, daemon, credential)
  })
}

export function inbox(wait: boolean): Promise<void> {
  return inRun(async (daemon, credential) =>
    read(await daemon.call("script.inbox", { credential, wait }), daemon, credential),
  )
}

/** A file or, for `-`, standard input. A pipe may never end, so reading stops past the limit. */
export function readInput(path: string, limit: number, tooLong: string): Buffer {
  const file = path === "-" ? 0 : openSync(path, "r")
  const bytes = Buffer.alloc(limit + 1)
  let length = 0
  for (let count; (count = readSync(file, bytes, length, bytes.length - length, null));) {
    if ((length += count) > limit) throw new Error(tooLong)
  }
  return bytes.subarray(0, length)
}

function inRun(use: (daemon: DaemonClient, credential: string) => Promise<void>): Promise<void> {
  const { [CREDENTIAL_VARIABLE]: credential, REINS_HOME: home } = process.env
  if (!credential || !home)
    throw new Error("This works only inside a run: reins run NAME -- COMMAND")
  // On exit Node restores the terminal, and aborts into the transcript if that has closed.
  if (isatty(0)) {
    closeSync(0)
    openSync("/dev/null", "r")
  }
  return withDaemon(home, (daemon) => use(daemon, credential))
}

async function sayIfUnpaired(daemon: DaemonClient): Promise<void> {
  const link = await daemon.call("link", {}).catch(() => null)
  if (link && needsPairing(link))
    console.error(`reins: Waiting for up to 10 minutes. ${NOT_PAIRED}`)
}

async function report(answer: ScriptAnswer, daemon: DaemonClient, credential: string) {
  process.exitCode = EXIT_STATUS[answer.outcome]
  if (answer.outcome === "denied") console.error(answer.reason)
  await read(answer.instructions, daemon, credential)
}

/** They count as read only once they are printed. */
async function read(instructions: UnreadInstruction[], daemon: DaemonClient, credential: string) {
  if (instructions.length === 0) return
  await print(instructions)
  await daemon.call("script.read", { credential })
}

function print(instructions: UnreadInstruction[]): Promise<void> {
  const lines = instructions
    .map(({ id, text, files }) => `${JSON.stringify({ id, text, files })}\n`)
    .join("")
  return new Promise((resolve, reject) => {
    process.stdout.on("error", reject).write(lines, (error) => (error ? reject(error) : resolve()))
  })
}

async function actionOf(options: AskOptions): Promise<Action> {
  const { type, target, summary, previewFile, method } = options
  const actionType = type.trim().toLowerCase().replace(/[ -]/g, "_") as ActionType
  const cwd = process.cwd()
  const bytes = previewFile && readInput(previewFile, LIMITS.previewBytes, PREVIEW_TOO_LONG)
  const detail = bytes ? (await import("../files/decode-text")).decodeText(bytes).text : ""
  return {
    actionType,
    target,
    summary: summary ?? target.slice(0, LIMITS.summaryChars),
    preview: previewOf(actionType, target, method, detail),
    method,
    cwd,
    ...(await priceOf(actionType, options)),
  }
}

async function priceOf(
  type: ActionType,
  { amount, currency }: AskOptions,
): Promise<Partial<Action>> {
  if (amount === undefined && currency === undefined) return {}
  if (type !== "purchase" && type !== "network_call")
    throw new Error("--amount and --currency go with a purchase or a network call")
  const figure = (await import("@reins/protocol/money")).parseAmount(amount ?? "")
  if (Number.isNaN(figure)) throw new Error("--amount takes a number, such as 84.20")
  return { amount: figure, currency, amountFrom: "script" }
}

/** The target comes first, so that a script's own preview can add to it but never stand in for it. */
function previewOf(type: ActionType, target: string, method = "GET", detail: string): Preview {
  const below = (heading: string) =>
    detail && detail !== heading ? `${heading}\n\n${detail}` : heading
  if (type === "shell_command") return { kind: "command", body: below(target) }
  if (type === "network_call")
    return { kind: "http", body: below(`${method.trim().toUpperCase()} ${target}`) }
  return { kind: /^@@ -\d/m.test(detail) ? "diff" : "text", body: below(target) }
}
