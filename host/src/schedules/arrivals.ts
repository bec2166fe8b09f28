import type { Stats } from "node:fs"
import { lstat, readdir, stat } from "node:fs/promises"
import { join } from "node:path"

/** A file has arrived once neither it nor any that came with it has changed for this long. */
const QUIET_MS = 5000
/** One that grows on and on holds the others up no longer than this. */
const LONGEST_WAIT_MS = 2 * 60_000
/** Some file systems keep a folder's time to two seconds, so a change may not move it. */
const COARSE_MS = 2500

const UNFINISHED =
  /\.(crdownload|part|partial|download|opdownload|filepart|tmp|temp|aria2|!ut|!qb)$|~$/i
const NOT_A_DOCUMENT = /^(\.|~\$)|^(thumbs\.db|desktop\.ini)$/i

export interface FolderFile {
  name: string
  /** With either known, it is the same file: renamed or edited, or on a disk that was mounted anew. */
  marks: [inode: string, look: string]
  bytes: number
  changedAt: number
}

const fileOf = (name: string, { ino, birthtimeMs, size, mtimeMs, ctimeMs }: Stats): FolderFile => ({
  name,
  marks: [`${ino} ${birthtimeMs}`, `${size} ${mtimeMs} ${name}`],
  bytes: size,
  changedAt: ctimeMs,
})

async function filesNamed(folder: string, names: string[]): Promise<FolderFile[]> {
  const files: FolderFile[] = []
  for (const name of names) {
    const stats = await lstat(join(folder, name)).catch(() => undefined)
    if (stats?.isFile()) files.push(fileOf(name, stats))
  }
  return files
}

/** Those directly in it, without downloads under way and the placeholders beside them. */
export async function filesIn(folder: string): Promise<FolderFile[]> {
  const names = await readdir(folder)
  const underWay = new Set(
    names
      .filter((name) => UNFINISHED.test(name))
      .flatMap((name) => [name, name.replace(UNFINISHED, "")]),
  )
  return filesNamed(
    folder,
    names.filter((name) => !underWay.has(name) && !NOT_A_DOCUMENT.test(name)),
  )
}

export const marksOf = (files: FolderFile[]) => files.flatMap(({ marks }) => marks)

/** Follows one folder. While nothing in it changes, a look costs one `stat`. */
export class Arrivals {
  /** The files that start nothing, as of the last listing. */
  old: FolderFile[] = []
  private fresh = new Map<string, FolderFile & { seenAt: number }>()
  private listedAs?: number

  constructor(
    readonly folder: string,
    private known: Set<string>,
  ) {}

  /** The new files that have stopped growing. Rejects if the folder cannot be read. */
  async look(): Promise<FolderFile[]> {
    const [now, { ctimeMs }] = [performance.now(), await stat(this.folder)]
    const found =
      ctimeMs === this.listedAs
        ? await filesNamed(this.folder, [...this.fresh.keys()])
        : await this.list()
    this.listedAs = Math.abs(Date.now() - ctimeMs) > COARSE_MS ? ctimeMs : undefined
    this.fresh = new Map(
      found.map((file) => {
        const before = this.fresh.get(file.name)
        return [
          file.name,
          { ...file, seenAt: before?.marks[1] === file.marks[1] ? before.seenAt : now },
        ]
      }),
    )
    // An empty one is a download that has yet to begin.
    const begun = [...this.fresh.values()].filter(({ bytes }) => bytes > 0)
    const quiet = begun.filter(({ seenAt }) => now - seenAt >= QUIET_MS)
    const overdue = quiet.some(({ seenAt }) => now - seenAt >= LONGEST_WAIT_MS)
    return quiet.length === begun.length || overdue ? quiet : []
  }

  /** From now on these start nothing. */
  settle(files: FolderFile[]): void {
    for (const { name } of files) this.fresh.delete(name)
    this.old = [...this.old, ...files]
    this.known = new Set(marksOf(this.old))
  }

  private async list(): Promise<FolderFile[]> {
    const isOld = ({ marks }: FolderFile) => marks.some((mark) => this.known.has(mark))
    const files = await filesIn(this.folder)
    this.old = files.filter(isOld)
    // What has left stays known until the next start: a disk that is unplugged looks empty.
    for (const mark of marksOf(this.old)) this.known.add(mark)
    return files.filter((file) => !isOld(file))
  }
}
