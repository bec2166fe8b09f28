// Which other programs have a file open for writing. They would go on writing into one put aside.
import { execFile } from "node:child_process"
import { constants, lstatSync, readdirSync, readFileSync, readlinkSync, statSync } from "node:fs"
import { basename } from "node:path"
import { promisify } from "node:util"
import { orNull } from "../paths/real-location"
import { fromDisk, onDisk, shownName } from "./names"
import { breathe } from "./pace"

export interface Writer {
  program: string
  /** All that have it open only add to its end. */
  onlyAppends: boolean
}

export class FileInUse extends Error {
  constructor(path: string, { program }: Writer) {
    super(
      `Nothing was changed: the program ${program} has ${shownName(path)} open for writing, and would lose its work. It has to be closed first.`,
    )
  }
}

/** Of those of `paths` that have one. Only the programs of the owner's own account can be seen. */
export async function writersOf(paths: string[]): Promise<Map<string, Writer>> {
  if (paths.length === 0) return new Map()
  return process.platform === "linux" ? writersInProc(paths) : writersByLsof(paths)
}

async function writersInProc(paths: string[]): Promise<Map<string, Writer>> {
  const writing = new Map<string, Writer>()
  const names = new Set<string>()
  const wanted = new Set(paths.map((path) => basename(path)))
  const identity = (stats: { dev: bigint; ino: bigint }) => `${stats.dev} ${stats.ino}`
  for (const pid of readdirSync("/proc").filter((name) => /^\d+$/.test(name))) {
    await breathe()
    for (const fd of orNull(() => readdirSync(`/proc/${pid}/fd`)) ?? []) {
      orNull(() => {
        // By name first: looking at a file on a dead network disk would hang.
        const name = basename(fromDisk(readlinkSync(`/proc/${pid}/fd/${fd}`, "latin1")))
        if (!wanted.has(name)) return
        const info = readFileSync(`/proc/${pid}/fdinfo/${fd}`, "utf8")
        const flags = parseInt(/^flags:\s*(\d+)/m.exec(info)![1]!, 8)
        if (!(flags & (constants.O_WRONLY | constants.O_RDWR))) return
        const file = identity(statSync(`/proc/${pid}/fd/${fd}`, { bigint: true }))
        writing.set(file, {
          program: readFileSync(`/proc/${pid}/comm`, "utf8").trim(),
          onlyAppends: !!(flags & constants.O_APPEND) && writing.get(file)?.onlyAppends !== false,
        })
        names.add(name)
      })
    }
  }
  const writers = new Map<string, Writer>()
  for (const path of names.size > 0 ? paths : []) {
    const stats =
      names.has(basename(path)) && orNull(() => lstatSync(onDisk(path), { bigint: true }))
    const writer = stats && writing.get(identity(stats))
    if (writer) writers.set(path, writer)
  }
  return writers
}

export async function writersByLsof(paths: string[]): Promise<Map<string, Writer>> {
  const listing = await promisify(execFile)(
    "lsof",
    ["-w", "-n", "-P", "+c", "0", "-F", "cai", "-u", String(process.getuid!())],
    { maxBuffer: 2 ** 26 },
    // It also fails for a process that ended while it looked.
  ).catch((failure: { stdout?: string }) => failure)
  const programs = new Map<string, string>()
  let [program, access] = ["", ""]
  for (const line of (listing.stdout ?? "").split("\n")) {
    if (line[0] === "c") program = line.slice(1)
    if (line[0] === "a") access = line.slice(1)
    if (line[0] === "i" && /[uw]/.test(access)) programs.set(line.slice(1), program)
  }
  const writers = new Map<string, Writer>()
  for (const path of paths) {
    await breathe()
    const program = programs.get(
      String(orNull(() => lstatSync(onDisk(path), { bigint: true }).ino)),
    )
    if (program) writers.set(path, { program, onlyAppends: false })
  }
  return writers
}
