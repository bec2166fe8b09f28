import { firstStray, isLoss, liesAmong, type Scene } from "@reins/protocol"
import { describeChanges } from "@reins/rules"
import type { Work } from "../driver/work"
import { NO_OUTPUT } from "../executor/command-output"
import { shownPath } from "../paths/agent-paths"
import { oneLine } from "../text/plain"
import type { Ran } from "./states"

const MOST_FOR_MODEL = 50
const MOST_FOR_OWNER = 5
const PATH_CHARS = 300

const inSentence = new Intl.ListFormat("en-GB")

function namesOf(paths: string[], most: number, scene: Scene): string[] {
  const names = paths.slice(0, most).map((path) => oneLine(shownPath(path, scene), PATH_CHARS))
  return paths.length > most ? [...names, `${paths.length - most} more`] : names
}

/** Takes what the owner kept out of the changes. The result tells the model, and `forOwner` the owner. */
export async function keepSome(
  work: Work,
  ran: Ran,
  scene: Scene,
): Promise<Ran & { forOwner?: string }> {
  const { held: all, except, result } = ran
  if (!except) return ran
  const stray = firstStray(except, all?.list ?? [])
  if (!all || stray) {
    const name = shownPath(stray ?? except[0]!, scene)
    throw new Error(
      `Nothing was done: ${name} was to be kept, but this does not delete or rewrite it.`,
    )
  }
  const held = await all.without(except)
  const [isKept, staying] = [liesAmong(except), new Set(held.list.map(({ path }) => path))]
  const left = all.list.filter(({ path, entry }) => entry !== "folder" && !staying.has(path))
  const kept = new Set(
    left.filter((one) => isLoss(one) && isKept(one.path)).map(({ path }) => path),
  )
  const tied = [...new Set(left.map(({ path, from }) => from ?? path))].filter(
    (path) => !kept.has(path),
  )
  const listed = (paths: string[]) => namesOf(paths, MOST_FOR_MODEL, scene).join("\n")
  const named = (paths: string[]) => inSentence.format(namesOf(paths, MOST_FOR_OWNER, scene))
  const printed = work.kind === "command" && result.text !== NO_OUTPUT && result.text
  const text = linesOf(
    `The owner chose to keep these, so they are as they were. Leave them alone:\n${listed([...kept])}`,
    tied.length > 0 &&
      `The changes to these depended on that, and were left out too:\n${listed(tied)}`,
    `The rest was done: ${describeChanges(held.summary)}.`,
    printed && `What it printed before the owner chose:\n${printed}`,
  )
  const also = tied.length > 0 ? `, so ${named(tied)} stayed too` : ""
  const rest = held.list.length > 0 ? "The rest was done." : "Nothing was changed."
  const forOwner = linesOf(
    `You kept ${named(kept.size > 0 ? [...kept] : except)}${also}. ${rest}`,
    printed && `Before you chose, it printed:\n${printed}`,
  )
  return { ...ran, held, result: { ...result, text }, forOwner }
}

const linesOf = (...lines: (string | false)[]) => lines.filter(Boolean).join("\n")
