// A staged file is made elsewhere, so it has to be given what it would have had if written in place.
import { chmodSync, lchownSync } from "node:fs"
import { dirname } from "node:path"
import { orNull } from "../paths/real-location"
import {
  ACL,
  attributesOf,
  DEFAULT_ACL,
  hasAttributes,
  setAttributes,
  type Attributes,
} from "./attributes"
import { continues, movedAwayIn, type Edit, type Step } from "./edit"
import { entryAt, isFolder, OWNER_ALL, type Entry } from "./entry"
import { movedFolders } from "./moved-folders"
import { onDisk } from "./names"
import { breathe } from "./pace"
import { isPacked, packedParts } from "./packed"

const SET_GROUP = 0o2000

export interface Heritage extends Pick<Entry, "uid" | "gid" | "mode"> {
  attributes: Attributes
  /** Its ACL is its folder's default one, which decides its mode as a umask would. */
  hasDefaultAcl?: boolean
  /** It replaces a file that has these attributes, and may not land without them. */
  isStrict?: boolean
}

/** For each of the `fresh` steps, which are in tree order. An undo's files are simply as they were. */
export async function heritageOf(fresh: Step[], all: Map<string, Edit>, isUndo: boolean) {
  const found = new Map<string, Heritage>()
  const madeFolders = fresh.some(({ after }) => isFolder(after))
  const moved = madeFolders && !isUndo ? await movedFolders(all) : []
  const origins = new Map([...moved].map(([from, to]) => [to, from]))
  const movedAway = movedAwayIn(all.values())
  const folderAt = (path: string) => {
    if (!found.has(path)) found.set(path, { ...entryAt(path)!, attributes: attributesOf(path) })
    return found.get(path)!
  }

  for (const step of fresh) {
    await breathe()
    const { path, after, from, source } = step
    const { uid, gid, mode } = after!
    const origin = from ?? origins.get(path) ?? (continues(step, movedAway) ? path : undefined)
    const own = after!.attributes ?? attributesIn(source ?? from)
    if (isUndo) found.set(path, { uid, gid, mode, attributes: own })
    else if (!origin) found.set(path, inherit(after!, own, folderAt(dirname(path))))
    else {
      const { uid, gid } = all.get(origin)!.before!
      const attributes = { ...attributesOf(origin), ...own }
      found.set(path, { uid, gid, mode, attributes, isStrict: origin === path })
    }
  }
  return found
}

const attributesIn = (path?: string) =>
  (path && (isPacked(path) ? packedParts(path).attributes : attributesOf(path))) || {}

function inherit({ uid, gid, mode, type }: Entry, own: Attributes, folder: Heritage): Heritage {
  const passesGroup = folder.mode & SET_GROUP
  const heritage: Heritage = {
    uid,
    gid: passesGroup || process.platform === "darwin" ? folder.gid : gid,
    mode: passesGroup && type === "folder" ? mode | SET_GROUP : mode,
    attributes: own,
  }
  const acl = folder.attributes[DEFAULT_ACL]
  if (!acl || own[ACL] || type === "link") return heritage
  const passedOn = type === "folder" && { [DEFAULT_ACL]: acl }
  return { ...heritage, attributes: { [ACL]: acl, ...passedOn, ...own }, hasDefaultAcl: true }
}

/** Gives the mode that it should end with. */
export function bestow(staged: string, heritage: Heritage): number {
  const { uid, gid, mode, attributes, hasDefaultAcl, isStrict } = heritage
  const made = entryAt(staged)!
  const path = onDisk(staged)
  if (made.gid !== gid) orNull(() => lchownSync(path, -1, gid))
  if (made.type !== "link" && (Object.keys(attributes).length > 0 || hasAttributes(staged))) {
    try {
      chmodSync(path, OWNER_ALL)
      setAttributes(staged, attributes)
    } catch (error) {
      if (isStrict) throw error
    }
  }
  if (made.uid !== uid) orNull(() => lchownSync(path, uid, -1))
  if (!hasDefaultAcl) return mode
  const widest = mode & 0o100 ? 0o777 : 0o666
  const askedFor = (mode & 0o777) === (widest & ~process.umask()) ? widest : mode
  return (mode & ~0o777) | (entryAt(staged)!.mode & askedFor & 0o777)
}
