import { basename, dirname, parse } from "node:path"
import { setTimeout as sleep } from "node:timers/promises"
import type { FileChange } from "@reins/protocol"
import { readApart } from "../files/documents"
import { breathe } from "./pace"
import type { ChangeList } from "./types"

const ARCHIVE = /\.(zip|tar|tgz|tar\.gz)$/i
const COMPRESSED = /\.(gz|bz2|xz|zst)$/i
const MOST_ARCHIVES = 20
/** The request does not wait longer for archives to be read. */
const PATIENCE_MS = 5000
/** A file becomes only another of its kind, or a PDF. */
const KINDS = [
  /^\.(jpe?g|png|gif|webp|hei[cf]|tiff?|bmp|avif|dng|cr[23]|nef|arw|pdf)$/,
  /^\.(mp4|mov|m4v|mkv|avi|webm|mts|wmv|3gp)$/,
  /^\.(mp3|m4a|wav|flac|ogg|opus|aac|aiff?|wma)$/,
  /^\.(docx?|odt|rtf|txt|md|html?|pptx?|odp|epub|pdf)$/,
  /^\.(xlsx?|ods|[ct]sv|json|pdf)$/,
]

function groupBy<Item>(items: Item[], keyOf: (item: Item) => string): Map<string, Item[]> {
  const groups = new Map<string, Item[]>()
  for (const item of items)
    if (!groups.get(keyOf(item))?.push(item)) groups.set(keyOf(item), [item])
  return groups
}

const stemOf = ({ path }: FileChange) => parse(path).name.toLowerCase()
const endingOf = ({ path }: FileChange) => parse(path).ext.toLowerCase()

/** Notes on each deleted file without a copy the new file that it seems to have gone into. */
export async function markSuccessors(changes: ChangeList, signal?: AbortSignal): Promise<void> {
  const { list, summary } = changes
  const lost = list.filter(({ kind, copy, entry }) => kind === "deleted" && !copy && !entry)
  const made = list.filter(({ kind, entry, bytes }) => kind === "created" && !entry && bytes > 0)
  if (lost.length === 0 || made.length === 0) return
  await markPacked(lost, made, changes, signal)
  signal?.throwIfAborted()
  const [madeByStem, lostByStem] = [groupBy(made, stemOf), groupBy(lost, stemOf)]
  for (const file of lost) {
    await breathe()
    const alike = madeByStem.get(stemOf(file))?.slice(0, 100) ?? []
    const isOnly = lostByStem.get(stemOf(file))?.length === 1
    const successor = alike.find(
      (other) =>
        endingOf(other) !== endingOf(file) &&
        KINDS.some((kind) => kind.test(endingOf(file)) && kind.test(endingOf(other))) &&
        (isOnly || dirname(other.path) === dirname(file.path)),
    )
    if (successor) file.into ??= { how: "converted", path: successor.path }
    if (file.into) summary[file.into.how] = (summary[file.into.how] ?? 0) + 1
  }
}

/** An archive holds a file if it lists the end of its path with its size. */
async function markPacked(
  lost: FileChange[],
  made: FileChange[],
  changes: ChangeList,
  signal?: AbortSignal,
) {
  const compressed = groupBy(
    made.filter(({ path }) => COMPRESSED.test(path)),
    ({ path }) => path.replace(COMPRESSED, ""),
  )
  for (const file of lost) {
    const [successor] = compressed.get(file.path) ?? []
    if (successor) file.into = { how: "packed", path: successor.path }
  }
  const byNameAndSize = groupBy(lost, ({ path, bytes }) => `${bytes} ${basename(path)}`)
  const givenUp = sleep(PATIENCE_MS, null, { signal, ref: false }).catch(() => null)
  for (const { path } of made.filter(({ path }) => ARCHIVE.test(path)).slice(0, MOST_ARCHIVES)) {
    const content = changes.sides(path)?.after
    if (typeof content !== "string") continue
    const reading = readApart("archive", content, /\.zip$/i.test(path)).catch(() => [])
    const entries = await Promise.race([reading, givenUp])
    if (!entries) return
    for (const { name, bytes } of entries) {
      const end = `/${name.replace(/^(\.?\/)+/, "")}`
      const file = byNameAndSize
        .get(`${bytes} ${basename(name)}`)
        ?.find((one) => !one.into && one.path.endsWith(end))
      if (file) file.into = { how: "packed", path }
    }
  }
}
