import { LIMITS, type ChangeDetail } from "@reins/protocol"
import { entryAt, realLocation } from "../paths/agent-paths"
import { decodeText, isText } from "./decode-text"
import { withPlainLineEnds } from "./edit-text"
import { readApart, readDocument } from "./documents"
import { isPicture, mayBeDocument } from "./formats"
import { readPiece, withFile } from "./open-file"
import { pictureOf, THUMBNAIL_EDGE } from "./picture"
import { unifiedDiff } from "./unified-diff"

const NOT_SHOWN = "This is not text, a document or a picture."

const none = (reason: string): ChangeDetail => ({ kind: "none", reason })

/**
 * What one change looks like. A path is null on the side where there is no file. A link is never
 * followed, since a command could have pointed it anywhere.
 */
export async function detailOf(
  beforePath: string | null,
  afterPath: string | null,
  name: string,
): Promise<ChangeDetail> {
  try {
    const [before, after] = await Promise.all([beforePath, afterPath].map(startOf))
    const [path, latest] = after?.length ? [afterPath, after] : [beforePath, before]
    if (!path || !latest?.length) return none("The file is empty.")
    const old = beforePath && before?.length && path !== beforePath ? before : undefined
    const oldPicture = async () =>
      old && isPicture(old)
        ? pictureOf(beforePath!, THUMBNAIL_EDGE).catch(() => undefined)
        : undefined
    if (isPicture(latest)) {
      const [dataUri, was] = await Promise.all([pictureOf(path, THUMBNAIL_EDGE), oldPicture()])
      return { kind: "picture", dataUri, ...(was && was !== dataUri && { before: was }) }
    }
    if (old && (isPicture(old) || (mayBeDocument(old) && !mayBeDocument(latest)))) {
      return none(
        `The new version is not a ${isPicture(old) ? "picture" : "document"}, as the old one was.`,
      )
    }
    if (!mayBeDocument(latest)) return diffOf(before, after, name)
    const whole = (path: string | null, start?: Buffer) =>
      path && start?.length ? withFile(realLocation(path), readDocument) : undefined
    return await documentChange(
      name,
      await whole(beforePath, before),
      await whole(afterPath, after),
    )
  } catch (error) {
    return none(`${(error as Error).message}.`)
  }
}

async function documentChange(
  name: string,
  before?: Buffer,
  after?: Buffer,
): Promise<ChangeDetail> {
  if (before && after?.equals(before)) return none("Its content is the same.")
  return (await readApart("change", name, before, after)) ?? none(NOT_SHOWN)
}

async function startOf(path: string | null): Promise<Buffer | undefined> {
  if (path === null) return undefined
  const entry = entryAt(path)
  if (!entry) throw new Error("The file is no longer there")
  if (!entry.isFile())
    throw new Error(`This is a ${entry.isDirectory() ? "folder" : "link or a device"}`)
  return withFile(realLocation(path), (file, { size }) =>
    readPiece(file, 0, Math.min(size, LIMITS.previewBytes + 1)),
  )
}

function diffOf(before: Buffer | undefined, after: Buffer | undefined, name: string): ChangeDetail {
  const sides = [before, after].filter((bytes) => bytes !== undefined)
  if (sides.some((bytes) => !isText(decodeText(bytes.subarray(0, 4096))))) {
    return none(NOT_SHOWN)
  }
  if (sides.some((bytes) => bytes.length > LIMITS.previewBytes)) {
    return none("The text is over 1 MB, too long to compare.")
  }
  const [oldText, newText] = [before, after].map(
    (bytes) => bytes && withPlainLineEnds(decodeText(bytes).text),
  )
  if (oldText !== newText)
    return { kind: "diff", body: unifiedDiff(name, oldText ?? null, newText ?? "") }
  const isSame = before && after?.equals(before)
  return none(isSame ? "Its content is the same." : "Only its encoding or line ends changed.")
}
