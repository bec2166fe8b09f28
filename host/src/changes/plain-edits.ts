// The edits of a write, a delete or a move that is known in full beforehand.
import { mkdir, writeFile } from "node:fs/promises"
import { dirname, join } from "node:path"
import { isKeyPath } from "@reins/rules"
import { sameContent } from "./content"
import { walk, type Edit } from "./edit"
import { entryAt, isFolder, mayWrite, SET_ID, TreeReader, type Entry } from "./entry"
import { MOST_EDITS } from "./most-edits"
import { liesIn } from "./names"
import { breathe } from "./pace"
import { TooManyChanges } from "./read-layers"

export interface Move {
  from: string
  to: string
}

function requireWritable(path: string): void {
  if (!mayWrite(path)) throw new Error(`${path} is read-only.`)
}

/** The bytes wait in `workFolder`. Missing folders are made. */
export async function writeEdits(
  path: string,
  bytes: Uint8Array | string,
  workFolder: string,
): Promise<Edit[]> {
  const tree = new TreeReader()
  const before = tree.at(path)
  if (before && before.type !== "file") throw new Error(`${path} is not a plain file.`)
  if (before) requireWritable(path)
  const existing = tree.nearestFolder(dirname(path))
  requireWritable(existing)

  // Made with the usual modes, which the new file and folders then take.
  await mkdir(workFolder, { recursive: true })
  const source = join(workFolder, "content")
  await writeFile(source, bytes)
  const after = entryAt(source)!
  if (before?.size === after.size && (await sameContent(path, source, after))) return []
  if (before)
    Object.assign(after, { mode: before.mode & ~SET_ID, uid: before.uid, gid: before.gid })

  const edits: Edit[] = [{ path, before, after, source, rewritten: true }]
  for (let folder = dirname(path); folder !== existing; folder = dirname(folder)) {
    if (tree.at(folder)) throw new Error(`${folder} is not a folder.`)
    edits.push({ path: folder, before: null, after: entryAt(workFolder) })
  }
  return edits
}

export async function deleteEdits(paths: string[]): Promise<Edit[]> {
  const tree = new TreeReader()
  const edits = new Map<string, Edit>()
  for (const path of paths) {
    await walk(path, removable(path, tree), (gone, before) => {
      if (isFolder(before)) requireWritable(gone)
      edits.set(gone, { path: gone, before, after: null })
      if (edits.size > MOST_EDITS) throw new TooManyChanges()
    })
  }
  return [...edits.values()]
}

/** The moves must be independent: none may touch a name that another does. */
export async function moveEdits(moves: Move[]): Promise<Edit[]> {
  const tree = new TreeReader()
  const edits = new Map<string, Edit>()
  // A move is two edits and one change.
  const add = (edit: Edit) => {
    if (edits.has(edit.path)) throw new Error(`More than one move involves ${edit.path}.`)
    if (edits.set(edit.path, edit).size > 2 * MOST_EDITS) throw new TooManyChanges()
  }
  const destinations = new Set(moves.map(({ to }) => dirname(to)))
  for (const folder of destinations) {
    if (!tree.isFolder(folder)) throw new Error(`There is no folder ${folder}.`)
    requireWritable(folder)
  }
  for (const { from, to } of moves) {
    await breathe()
    const [moving, replaced] = [removable(from, tree), tree.at(to)]
    if (liesIn(to, from)) throw new Error(`${from} cannot move into itself.`)
    if (replaced && (isFolder(replaced) || isFolder(moving))) throw new Error(`${to} exists.`)
    await walk(from, moving, (path, entry) => {
      if (destinations.has(path)) throw new Error(`More than one move involves ${path}.`)
      const destination = to + path.slice(from.length)
      // Keys are known by name, and `mv .config settings` names none.
      if (isKeyPath(path) && !isKeyPath(destination)) throw new Error(`${path} is a key.`)
      add({ path, before: entry, after: null })
      const before = path === from ? replaced : null
      add({ path: destination, before, after: entry, from: path })
    })
  }
  return [...edits.values()]
}

function removable(path: string, tree: TreeReader): Entry {
  const entry = tree.at(path)
  if (!entry) throw new Error(`${path} does not exist.`)
  requireWritable(dirname(path))
  return entry
}
