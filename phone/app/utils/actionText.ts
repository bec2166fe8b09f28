import type { Action, ApprovalRequest, Scene } from "@reins/protocol"
import { glanceAt } from "./previewRows"
import { homePath, proseLine } from "./visibleText"

/** A path from the agent's folder, or else from `~`. */
export function shortPath(path: string, { folder, home }: Pick<Scene, "folder" | "home">): string {
  if (!path.startsWith(`${folder}/`)) return homePath(path, home)
  const rest = path.slice(folder.length + 1)
  // It would pass for a path from the root or the home folder.
  return /^([/~]|$)/.test(rest) ? `./${rest}` : rest
}

/** A command that turns out to delete becomes a `file_delete`, and its target stays the command. */
export function isCommand({ actionType, preview }: ApprovalRequest): boolean {
  return (
    actionType === "shell_command" || (actionType === "file_delete" && preview.kind === "command")
  )
}

/** Changes whenever a trial changes what the request shows. */
export const editionOf = ({ id, revision = 0, trial }: ApprovalRequest) =>
  `${id} ${revision} ${trial}`

const oneLine = (text: string) => text.trim().replace(/\s+/g, " ")

/** The agent's own words for it, or "" where they only repeat the target. */
export function summaryOf({ summary, target }: ApprovalRequest): string {
  const [words, aim] = [oneLine(summary), oneLine(target)]
  // A tool's own summary is a verb and the target.
  const afterVerb = words.replace(/^\S+ /, "").replace(/…$/, "")
  const repeats =
    aim.startsWith(words) || aim.startsWith(afterVerb) || aim.endsWith(`/${afterVerb}`)
  return repeats ? "" : proseLine(summary.trim())
}

/** A request's target for a card or a row, where a long folder would hide the file. */
export function shortTarget(request: ApprovalRequest): string {
  const { actionType, target, scene } = request
  const onFile = actionType.startsWith("file_") && !isCommand(request)
  return glanceAt(onFile ? shortPath(target, scene) : target).text
}

/** All that an action is aimed at, as rules judge it. */
export function aimOf(action: Omit<Action, "summary" | "preview">): string {
  const { actionType, target, method = "GET", moreTargets = [] } = action
  return [actionType === "network_call" ? `${method} ${target}` : target, ...moreTargets].join("\n")
}

function withoutHeading(body: string, headings: string[]): string {
  const heading = headings.find((text) => `${body}\n`.startsWith(`${text}\n`))
  return heading === undefined ? body : body.slice(heading.length).replace(/^\n\n?/, "")
}

/** The preview without its opening lines, where they only repeat the target. */
export function detailOf(action: ApprovalRequest): string {
  const { target, preview, scene } = action
  const body = withoutHeading(preview.body, [aimOf(action), target])
  if (preview.kind !== "diff" || action.moreTargets?.length) return body
  const fileLines = [target, shortPath(target, scene)].flatMap((name) =>
    [name, "/dev/null"].map((before) => `--- ${before}\n+++ ${name}`),
  )
  return withoutHeading(body, fileLines)
}

/** Allow is offered outside the review only when this holds. */
export function fitsOnCard(action: ApprovalRequest): boolean {
  if (action.unreadable || action.moreTargets?.length) return false
  return glanceAt(aimOf(action)).whole && glanceAt(detailOf(action)).whole
}
