import { readFileSync, statSync } from "node:fs"
import { LIMITS, methodSchema, type Action } from "@reins/protocol"
import { quoteWord } from "@reins/rules"
import { z } from "zod"
import { toolAction } from "../../tools/mcp/tool-action"
import { absolutePath, entryAt, realLocation } from "../../paths/agent-paths"
import { isFreeToRead } from "../../tools/read-file"
import { commandAction } from "../../tools/shell"
import { decodeText } from "../../files/decode-text"
import { unifiedDiff } from "../../files/unified-diff"
import type { RunContext } from "../../driver/driver"
import { tableOf, type Table } from "./presets/files"
import { textOf, type ReportedCall } from "./reported-calls"

type Scene = RunContext["scene"]
/** `free`: a read inside the agent's folder, which needs no approval. */
type Asked = Action & { free?: boolean }
type Reader = (call: ReportedCall, input: Table, scene: Scene) => Omit<Asked, "summary"> | undefined

/** What an agent's permission request would do. Its title is the agent's claim, and only shown. */
export function actionOf(call: ReportedCall, scene: Scene): Asked {
  const summary = call.title?.trim() || call.name || "An action with no name"
  const action = READERS[call.kind ?? "other"]?.(call, tableOf(call.rawInput), scene)
  if (action) return { ...action, summary }

  const { kind, rawInput, locations } = call
  const diffs = diffsOf(call).map(({ path, oldText, newText }) =>
    unifiedDiff(path, oldText ?? null, newText),
  )
  const known = JSON.stringify({ kind, rawInput, locations }, null, 2)
  const body = [summary, textOf(call), ...diffs, known].filter(Boolean).join("\n\n")
  const preview = { kind: "text", body } as const
  return { actionType: "other", target: summary, summary, preview, unreadable: true }
}

const commandSchema = z.union([
  z.string().regex(/\S/),
  z
    .array(z.string())
    .min(1)
    .transform((words) => words.map(quoteWord).join(" ")),
])
/** Any other argument, such as `env` or `stdin`, could change what the command does. */
const COMMAND_ARGUMENT =
  /^(command|cmd|cwd|workdir|dir_path|description|justification|reason|timeout(_ms)?|run_in_background|is_background)$/

const command: Reader = (call, input, scene) => {
  if (typeof input.server === "string" && !("command" in input))
    return otherTool(call, input, scene)
  const text = commandSchema.safeParse(input.command ?? input.cmd).data
  if (!text || !Object.keys(input).every((name) => COMMAND_ARGUMENT.test(name))) return undefined
  const [folder] = stringsOf(input.cwd, input.workdir, input.dir_path)
  const cwd = folder && absolutePath(folder, scene)
  return { ...commandAction(text, ""), ...(cwd && cwd !== scene.folder && { cwd }) }
}

const MOVE = /"move_?[pP]ath":"|\*\*\* Move to:/

const edit: Reader = (call, input, scene) => {
  const diffs = diffsOf(call)
  // A patch can also move a file, to a place that its diff does not show.
  if (diffs.length === 0 || MOVE.test(JSON.stringify(input))) return undefined
  const body = diffs
    .map(({ path, oldText, newText }) =>
      unifiedDiff(path, oldText ?? presentText(absolutePath(path, scene)), newText),
    )
    .join("\n")
  const deletes = diffs.some(({ _meta }) => _meta?.kind === "delete")
  const actionType = deletes ? "file_delete" : "file_write"
  return onFiles(actionType, pathsOf(call, input, scene), { kind: "diff", body })
}

const remove: Reader = (call, input, scene) => {
  const paths = pathsOf(call, input, scene)
  const body = paths.map((path) => `Delete ${path}`).join("\n")
  return onFiles("file_delete", paths, { kind: "text", body })
}

const fetch: Reader = (_call, { url, method, ...rest }) => {
  if (typeof url !== "string" || !/^https?:\/\//i.test(url) || !URL.canParse(url)) return undefined
  const verb = methodSchema.safeParse(method ?? (rest.body ? "POST" : "GET")).data
  if (!verb) return undefined
  const more = Object.keys(rest).length > 0 ? `\n\n${JSON.stringify(rest, null, 2)}` : ""
  const preview = { kind: "http", body: `${verb} ${url}${more}` } as const
  return { actionType: "network_call", target: url, method: verb, preview }
}

/** Asked as the command that does the same, as the built-in agent's reads are. */
const read: Reader = (call, input, scene) => {
  const paths = pathsOf(call, input, scene)
  // A folder may stand for all that is in it, guarded files included.
  if (paths.length === 0 || paths.some((path) => entryAt(realLocation(path))?.isDirectory())) {
    return otherTool(call, input, scene)
  }
  const free = paths.every((path) => isFreeToRead(path, realLocation(path), scene))
  return { ...commandAction(`cat ${paths.map(quoteWord).join(" ")}`, ""), free }
}

const otherTool: Reader = ({ name, title, rawInput }, input) => {
  const tool = name || title
  return tool && rawInput && Object.keys(input).length > 0 ? toolAction(tool, input) : undefined
}

const READERS: Record<string, Reader> = {
  execute: command,
  edit,
  delete: remove,
  fetch,
  read,
  search: otherTool,
  other: otherTool,
}

const diffsOf = ({ content }: ReportedCall) =>
  (content ?? []).filter((part) => part.type === "diff")

const stringsOf = (...values: unknown[]) =>
  values.filter((value): value is string => typeof value === "string" && value !== "")

/** Every path that the call names anywhere, each once. */
function pathsOf(call: ReportedCall, input: Table, scene: Scene): string[] {
  const named = [...diffsOf(call), ...(call.locations ?? [])].map(({ path }) => path)
  const paths = stringsOf(...named, input.path, input.file_path, input.filePath)
  return [...new Set(paths.flatMap((path) => meaningsOf(path, scene)))]
}

/** After a link, `..` leads one way as text and another on disk. An agent may take either. */
function meaningsOf(path: string, scene: Scene): string[] {
  const asText = absolutePath(path, scene)
  if (!path.split("/").includes("..")) return [asText]
  const [first = "", ...rest] = path.split("/")
  const onDisk = realLocation([absolutePath(first || "/", scene), ...rest].join("/"))
  return onDisk === realLocation(asText) ? [asText] : [asText, onDisk]
}

function onFiles(
  actionType: Action["actionType"],
  [target, ...moreTargets]: string[],
  preview: Action["preview"],
) {
  if (!target) return undefined
  return { actionType, target, preview, ...(moreTargets.length > 0 && { moreTargets }) }
}

/** Agents send a whole-file write as a new file, even when it replaces one. */
function presentText(path: string): string | null {
  const entry = statSync(path, { throwIfNoEntry: false })
  if (!entry?.isFile()) return null
  if (entry.size > LIMITS.previewBytes) return `[The present ${entry.size} bytes]\n`
  return decodeText(readFileSync(path)).text
}
