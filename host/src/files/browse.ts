import { statSync } from "node:fs"
import { readdir, type FileHandle } from "node:fs/promises"
import { basename, join } from "node:path"
import {
  LIMITS,
  Refusal,
  shortenText,
  type ComputerInput,
  type ComputerOutputs,
  type FileContent,
  type FolderEntry,
} from "@reins/protocol"
import { isGuardedForReading } from "@reins/rules"
import type { RunContext } from "../driver/driver"
import { absolutePath, isInside } from "../paths/agent-paths"
import { orNull, realLocation } from "../paths/real-location"
import { decodeText, isText } from "./decode-text"
import { documentText, readApart, readDocument } from "./documents"
import { isPdf, mayBeDocument } from "./formats"
import { requireFolder } from "./missing"
import { readPiece, withFile } from "./open-file"
import { pictureOf } from "./picture"

/** What the phone may see of one agent. */
export interface VisiblePlaces {
  scene: RunContext["scene"]
  folders: string[]
  /** Real paths of single files outside those folders, such as the ones in a change list. */
  extraPaths: string[]
}

const byName = new Intl.Collator("en", { numeric: true }).compare

/** `GET /agents/:id/folder`. Folders come first, and what could not be opened is left out. */
export function listFolder(
  places: VisiblePlaces,
  { path = ".", cursor, limit }: ComputerInput<"GET /agents/:id/folder">,
): Promise<ComputerOutputs["GET /agents/:id/folder"]> {
  return withRefusals(async () => {
    const start = Number(cursor ?? 0)
    if (!Number.isInteger(start) || start < 0) throw new Error("That cursor is not from this list")
    const foldersOnly = { ...places, extraPaths: [] }
    const folder = locate(foldersOnly, path)
    const names = (await readdir(folder, { withFileTypes: true }))
      .sort((a, b) => Number(b.isDirectory()) - Number(a.isDirectory()) || byName(a.name, b.name))
      .map(({ name }) => name)
    const isVisible = visibilityIn(foldersOnly)
    const items = names.slice(start, start + limit).flatMap((name): FolderEntry[] => {
      const path = join(folder, name)
      const real = realLocation(path)
      const stats = isVisible(path, real) ? orNull(() => statSync(real)) : null
      if (!stats?.isFile() && !stats?.isDirectory()) return []
      const [kind, bytes] = stats.isFile()
        ? (["file", stats.size] as const)
        : (["folder", 0] as const)
      return [{ name, path, kind, bytes, modifiedAt: stats.mtime.toISOString() }]
    })
    return { path: folder, items, next: start + limit < names.length ? `${start + limit}` : null }
  })
}

type FileQuery = ComputerInput<"GET /agents/:id/file">

const PAGE_EDGE = 1800
const TALL_EDGE = 4 * LIMITS.photoEdgePixels

/** `GET /agents/:id/file` */
export const fileContent = (places: VisiblePlaces, query: FileQuery): Promise<FileContent> =>
  withRefusals(() => contentAt(locate(places, query.path), query))

/** The same, for the version of a file that is kept at `kept`. */
export const keptContent = (scene: VisiblePlaces["scene"], kept: string, query: FileQuery) =>
  withRefusals(() => {
    if (isGuardedForReading(query.path, scene) || isGuardedForReading(query.path, realOf(scene))) {
      throw new Refusal("forbidden", "That file is guarded, so it is not shown. It can be restored")
    }
    return contentAt(realLocation(kept), query)
  })

function contentAt(real: string, { path, as, offset, page = 1 }: FileQuery): Promise<FileContent> {
  return withFile(real, async (file, { size, mtime }): Promise<FileContent> => {
    const about = { name: basename(path), bytes: size, modifiedAt: mtime.toISOString() }
    if (as === "picture") return { ...about, as, ...(await viewOf(file, page)) }
    if (as === "sheets") {
      const sheets = await readApart("sheets", await readDocument(file))
      if (!sheets) throw new Error(`${about.name} is not a workbook`)
      return { ...about, as, sheets }
    }
    const piece = await readPiece(file, as === "text" ? 0 : offset, LIMITS.filePieceBytes)
    if (as === "bytes") {
      const end = offset + piece.length
      return { ...about, as, base64: piece.toString("base64"), next: end < size ? end : null }
    }
    const said = mayBeDocument(piece) ? await documentText(await readDocument(file)) : null
    if (said !== null) {
      const text = shortenText(said, LIMITS.filePieceBytes)
      return { ...about, as, text, truncated: text !== said }
    }
    const decoded = decodeText(piece)
    if (!isText(decoded)) throw new Error(`${about.name} is not text`)
    return { ...about, as, text: decoded.text, truncated: piece.length < size }
  })
}

async function viewOf(file: FileHandle, page: number) {
  if (!isPdf(await readPiece(file, 0, 8))) {
    return { dataUri: await pictureOf(file, LIMITS.photoEdgePixels, TALL_EDGE) }
  }
  const { pictures, count } = await readApart("pages", await readDocument(file), [page], PAGE_EDGE)
  return { dataUri: pictures[0]!, pages: count }
}

const realOf = ({ home, folder, stateFolder }: VisiblePlaces["scene"]) => ({
  home: realLocation(home),
  folder: realLocation(folder),
  stateFolder: realLocation(stateFolder),
})

function locate(places: VisiblePlaces, path: string): string {
  const { scene } = places
  const named = absolutePath(path, scene)
  const real = realLocation(named)
  if (!visibilityIn(places)(named, real)) {
    throw new Refusal("forbidden", "That is outside this agent's folders, or in a guarded place")
  }
  if (isInside(scene.folder, named)) requireFolder(scene.folder)
  return real
}

function visibilityIn({ scene, folders, extraPaths }: VisiblePlaces) {
  const realFolders = folders.map(realLocation)
  const realScene = realOf(scene)
  return (named: string, real: string) =>
    (extraPaths.includes(real) || realFolders.some((folder) => isInside(folder, real))) &&
    !isGuardedForReading(named, scene) &&
    !isGuardedForReading(real, realScene)
}

async function withRefusals<Value>(work: () => Promise<Value>): Promise<Value> {
  try {
    return await work()
  } catch (error) {
    if (error instanceof Refusal) throw error
    const { code, message } = error as NodeJS.ErrnoException
    if (code === "ENOENT") throw new Refusal("not_found", "That is no longer there")
    if (code === "EACCES")
      throw new Refusal("forbidden", "The computer does not let Reins read that")
    throw new Refusal("bad_input", code === "ENOTDIR" ? "That is not a folder" : message)
  }
}
