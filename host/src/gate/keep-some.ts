import { firstStray, isLoss, liesAmong } from "@reins/protocol"
import { describeChanges } from "@reins/rules"
import type { Work } from "../driver/work"
import { oneLine } from "../text/plain"
import type { Ran } from "./states"

const MOST_NAMED = 50
const PATH_CHARS = 300

function listed(paths: string[]): string {
  const more = paths.length > MOST_NAMED ? [`and ${paths.length - MOST_NAMED} more`] : []
  return [...paths.slice(0, MOST_NAMED).map((path) => oneLine(path, PATH_CHARS)), ...more].join(
    "\n",
  )
}

/** Takes what the owner kept out of the changes, and says so ahead of the result. */
export async function keepSome(work: Work, ran: Ran): Promise<Ran> {
  const { held: all, except, result } = ran
  if (!except) return ran
  const stray = firstStray(except, all?.list ?? [])
  if (!all || stray) {
    throw new Error(
      `Nothing was done: the owner chose to keep ${stray}, which this does not delete or rewrite.`,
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
  const parts = [
    `The owner chose to keep these, so they are as they were. Leave them alone:\n${listed([...kept])}`,
    tied.length > 0 &&
      `The changes to these depended on that, and were left out too:\n${listed(tied)}`,
    `The rest was done: ${describeChanges(held.summary)}.`,
    work.kind === "command" && `What it printed before the owner chose:\n${result.text}`,
  ]
  return { ...ran, held, result: { ...result, text: parts.filter(Boolean).join("\n") } }
}
