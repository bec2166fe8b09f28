import * as fs from "node:fs"
import { basename, dirname, join } from "node:path"
import { LIMITS, Refusal, type Attachment, type ComputerInput, type Done } from "@reins/protocol"
import { isGuardedForWriting } from "@reins/rules"
import sanitize from "sanitize-filename"
import type { RunContext } from "../driver/driver"
import { entryAt } from "../paths/agent-paths"
import { orNull, realLocation } from "../paths/real-location"
import { requireFolder } from "./missing"

// An upload is a folder of pieces, each named by its offset. `uploads` is private to one agent.
const LANDED_AS = "landed-as"
const STAMP = "stamp"
const ABANDONED_MS = 24 * 60 * 60_000
/** Leaves room in a name's 255 bytes for a number and an ending. */
const STEM_BYTES = 200
/** These run or are obeyed when opened, though no rule guards them. */
const ACTS_WHEN_OPENED = /\.(desktop|app|terminal|lnk|exe)$|^(AGENTS|CLAUDE|GEMINI)\.md$/i

const uploadFolder = (uploads: string, id: string) => join(uploads, Buffer.from(id).toString("hex"))

/** `PUT /agents/:id/upload` */
export function storePiece(
  uploads: string,
  { uploadId, offset, base64 }: ComputerInput<"PUT /agents/:id/upload">,
): Done {
  const bytes = Buffer.from(base64, "base64")
  if (offset + bytes.length > LIMITS.attachmentBytes) {
    throw new Refusal("over_limit", "An attachment is at most 25 MB")
  }
  if (offset === 0) clearAbandonedUploads(uploads)
  const folder = uploadFolder(uploads, uploadId)
  fs.mkdirSync(folder, { recursive: true, mode: 0o700 })
  if (!entryAt(join(folder, LANDED_AS))) writeWhole(folder, String(offset), bytes)
  return { ok: true }
}

/**
 * Puts attachments in the agent's folder, and gives their paths. Called again, after a crash too, it
 * finishes what is left and gives the same paths. Nothing lands unless every upload is whole.
 */
export function landAttachments(
  uploads: string,
  scene: RunContext["scene"],
  attachments: Attachment[],
): string[] {
  if (attachments.length > 0) requireFolder(scene.folder)
  const plans = attachments.map((attachment) => {
    const folder = uploadFolder(uploads, attachment.uploadId)
    const begunAt = orNull(() => fs.readFileSync(join(folder, LANDED_AS), "utf8"))
    const pieces = wholePieces(folder, attachment.bytes)
    if (!pieces && !begunAt) {
      throw new Refusal("bad_input", `${attachment.name} did not arrive whole. Attach it again.`)
    }
    return { folder, begunAt, pieces, name: attachment.name }
  })
  const landed: string[] = []
  let paths: string[]
  try {
    paths = plans.map(({ folder, begunAt, pieces, name }) => {
      if (!pieces) return begunAt!
      const bytes = Buffer.concat(pieces.map((piece) => fs.readFileSync(piece)))
      if (begunAt && entryAt(begunAt) && finishFile(begunAt, bytes)) return begunAt
      const path = freePath(scene, name)
      // Under another name until it is whole.
      const draft = join(dirname(path), `.reins-attaching-${basename(folder).slice(0, 64)}`)
      fs.rmSync(draft, { force: true })
      landed.push(draft)
      fs.writeFileSync(draft, bytes, { flag: "wx", flush: true })
      writeWhole(folder, STAMP, stampOf(draft))
      writeWhole(folder, LANDED_AS, path)
      if (entryAt(path)) throw new Error(`Another program has just made ${basename(path)}.`)
      fs.renameSync(draft, path)
      landed.push(path)
      return path
    })
  } catch (error) {
    for (const path of landed) fs.rmSync(path, { force: true })
    throw inPlainWords(error)
  }
  // The pieces go only once every file is whole.
  for (const piece of plans.flatMap(({ pieces }) => pieces ?? [])) fs.rmSync(piece, { force: true })
  return paths
}

/** Makes uploads again of those attachments that are as they landed. The others are the owner's now. */
export function takeBackAttachments(uploads: string, paths: string[]): void {
  for (const name of orNull(() => fs.readdirSync(uploads)) ?? []) {
    orNull(() => {
      const read = (file: string) => fs.readFileSync(join(uploads, name, file), "utf8")
      const path = read(LANDED_AS)
      if (!paths.includes(path) || read(STAMP) !== stampOf(path)) return
      const bytes = fs.readFileSync(path)
      // It goes first, since the disk may have no room for both.
      fs.rmSync(path)
      fs.rmSync(join(uploads, name, LANDED_AS))
      writeWhole(join(uploads, name), "0", bytes)
    })
  }
}

function stampOf(path: string): string {
  const { ino, size, mtimeMs } = fs.lstatSync(path)
  return `${ino} ${size} ${mtimeMs}`
}

/** Where the attachments of the last day or so have landed. */
export function attachedPaths(uploads: string): string[] {
  return (orNull(() => fs.readdirSync(uploads)) ?? []).flatMap(
    (name) => orNull(() => fs.readFileSync(join(uploads, name, LANDED_AS), "utf8")) ?? [],
  )
}

export function clearAbandonedUploads(uploads: string): void {
  for (const name of orNull(() => fs.readdirSync(uploads)) ?? []) {
    const folder = join(uploads, name)
    if (Date.now() - fs.statSync(folder).mtimeMs > ABANDONED_MS)
      fs.rmSync(folder, { recursive: true })
  }
}

function writeWhole(folder: string, name: string, content: Buffer | string): void {
  const draft = join(folder, "draft")
  try {
    fs.writeFileSync(draft, content, { flush: true })
    fs.renameSync(draft, join(folder, name))
  } catch (error) {
    // Half a piece would hold the last of the disk, which the daemon needs for its own records.
    orNull(() => fs.unlinkSync(draft))
    throw inPlainWords(error)
  }
}

function inPlainWords(error: unknown): unknown {
  const { code } = error as NodeJS.ErrnoException
  const isFull = code === "ENOSPC" || code === "EDQUOT"
  return isFull ? new Refusal("over_limit", "The computer's disk is full.") : error
}

/** In order, if they leave no gap and make exactly `bytes`. */
function wholePieces(folder: string, bytes: number): string[] | undefined {
  const pieces: string[] = []
  let offset = 0
  while (offset < bytes) {
    const piece = join(folder, String(offset))
    const size = entryAt(piece)?.size
    if (!size) return undefined
    pieces.push(piece)
    offset += size
  }
  return offset === bytes ? pieces : undefined
}

/** Only ever adds the missing end to a file that holds the start, so nothing is overwritten. */
function finishFile(path: string, bytes: Buffer): boolean {
  const entry = entryAt(path)
  if (entry && (!entry.isFile() || entry.size > bytes.length)) return false
  const { O_RDWR, O_CREAT, O_APPEND, O_NOFOLLOW } = fs.constants
  const file = fs.openSync(path, O_RDWR | O_CREAT | O_APPEND | O_NOFOLLOW)
  try {
    const start = fs.readFileSync(file)
    if (!start.equals(bytes.subarray(0, start.length))) return false
    fs.writeFileSync(file, bytes.subarray(start.length), { flush: true })
    return true
  } finally {
    fs.closeSync(file)
  }
}

/** A plain name in the agent's folder that nothing has, and that nothing would run. */
export function freePath(scene: RunContext["scene"], given: string): string {
  const folder = realLocation(scene.folder)
  const place = { ...scene, folder, stateFolder: realLocation(scene.stateFolder) }
  const [stem, ending] = plainName(given)
  const name = stem + ending
  const isUnsafe = ACTS_WHEN_OPENED.test(name) || isGuardedForWriting(join(folder, name), place)
  for (let copy = 1; ; copy++) {
    const number = copy > 1 ? ` (${copy})` : ""
    const path = join(folder, isUnsafe ? `${name}${number}.txt` : stem + number + ending)
    if (isGuardedForWriting(path, place)) {
      throw new Refusal("forbidden", "The agent's folder is a guarded place, so it takes no files")
    }
    if (!entryAt(path)) return path
  }
}

/** Neither hidden, nor taken for an option by a command, nor spelled with what cannot be seen. */
function plainName(given: string): [stem: string, ending: string] {
  const name = given
    .replace(/^.*[/\\]|\p{Cf}/gsu, "")
    .replace(/\s/g, " ")
    .replace(/^[. -]+/, "")
  const ending = /\.\w{1,12}$/.exec(name)?.[0] ?? ""
  const stem = sanitize(name.slice(0, name.length - ending.length), { replacement: "_" })
  const { read } = new TextEncoder().encodeInto(stem, new Uint8Array(STEM_BYTES))
  return [stem.slice(0, read) || "attachment", ending]
}
