// What differs between Linux and macOS, the sandbox and the service aside. The macOS half has not been run on a Mac.
import { execFile } from "node:child_process"
import { readdirSync, readFileSync } from "node:fs"
import { uptime } from "node:os"
import { resolve } from "node:path"
import { setImmediate as breathe } from "node:timers/promises"
import { promisify } from "node:util"
import which from "which"

export interface ProcessInfo {
  pid: number
  parent: number
  group: number
  /** With `pid`, tells it from a later process of the same number. */
  started: string
  /** The tags it inherited; see `tagged`. */
  tags: number[]
}

const TAG_VARIABLE = "REINS_PROCESS_TAG"

export const OS = process.platform === "darwin" ? "mac" : "linux"

const onLinux = OS === "linux"

/** What Node calls a pipe is a socket, and Linux cannot open that as /dev/stdout or /dev/stderr. */
export const NEEDS_REAL_PIPES = onLinux

/** Holds idle sleep off while the command after it runs. A lid or the owner can still suspend. */
export const IDLE_SLEEP_INHIBITOR = onLinux
  ? ["systemd-inhibit", "--what=idle", "--who=Reins", "--why=An agent is working"]
  : ["/usr/bin/caffeinate", "-i"]

const TAG_IN_ENVIRONMENT = new RegExp(`(?:^|[\\0 ])${TAG_VARIABLE}=(\\d+)`)
const TAG_IN_LIMITS = /^Max file locks +(\d+)/m
const NO_HARD_LIMIT = /^Max file locks +\S+ +unlimited/m
const SCANNED_BETWEEN_BREATHS = 256
const TICKS_A_SECOND = 100
/** A tag is set as its process starts, so an older process's tags need reading only once. */
const SETTLED_SECONDS = 2

let settledTags = new Map<string, number[]>()

/**
 * How to start a program so that it and all its descendants carry `tag`. The tag is in their
 * environment. On Linux it is also their limit on file locks, which the kernel does not enforce
 * and which outlasts `env -i`, `setsid` and a double fork.
 */
export function tagged(
  tag: number,
  command: string,
  args: string[],
  env: NodeJS.ProcessEnv,
  cwd: string,
) {
  const program = command.includes("/") ? resolve(cwd, command) : command
  const prlimit =
    onLinux &&
    NO_HARD_LIMIT.test(readProc("self", "limits")) &&
    which.sync("prlimit", { nothrow: true })
  // A missing program is started bare, so that the failure is the usual ENOENT.
  const wrap = prlimit && which.sync(program, { path: env.PATH, nothrow: true })
  return {
    command: wrap ? prlimit : command,
    args: wrap ? [`--locks=${tag}:`, "--", command, ...args] : args,
    env: { ...env, [TAG_VARIABLE]: String(tag) },
  }
}

/** Every live process. Zombies are dead already. */
export function listProcesses(): Promise<ProcessInfo[]> {
  return onLinux ? listFromProc() : listFromPs()
}

export function ownTags(): number[] {
  const inherited = Number(process.env[TAG_VARIABLE])
  return [...(inherited ? [inherited] : []), ...(onLinux ? tagsFromProc("self") : [])]
}

async function listFromProc(): Promise<ProcessInfo[]> {
  const found: ProcessInfo[] = []
  const settled = new Map<string, number[]>()
  const settledBefore = (uptime() - SETTLED_SECONDS) * TICKS_A_SECOND
  const pids = readdirSync("/proc").filter((name) => /^\d+$/.test(name))
  for (const [index, pid] of pids.entries()) {
    if (index % SCANNED_BETWEEN_BREATHS === 0) await breathe()
    const stat = readProc(pid, "stat")
    // The program's name comes first, in brackets, and may hold anything.
    const fields = stat.slice(stat.lastIndexOf(")") + 2).split(" ")
    const [state, parent, group] = fields
    // A process whose first thread has left shows as a zombie while the others work on.
    if (!stat || state === "X" || (state === "Z" && Number(fields[17]) <= 1)) continue
    const started = fields[19] ?? ""
    const key = `${pid}@${started}`
    const tags = settledTags.get(key) ?? tagsFromProc(pid)
    if (Number(started) < settledBefore) settled.set(key, tags)
    found.push({ pid: Number(pid), parent: Number(parent), group: Number(group), started, tags })
  }
  settledTags = settled
  return found
}

function tagsFromProc(pid: string): number[] {
  return [
    ...tagIn(readProc(pid, "limits"), TAG_IN_LIMITS),
    ...tagIn(readProc(pid, "environ"), TAG_IN_ENVIRONMENT),
  ]
}

/** Empty for a process that has just ended, or is another user's. */
function readProc(pid: string, file: string): string {
  try {
    return readFileSync(`/proc/${pid}/${file}`, "utf8")
  } catch {
    return ""
  }
}

async function listFromPs(): Promise<ProcessInfo[]> {
  const { stdout } = await promisify(execFile)(
    "/bin/ps",
    ["-axwwE", "-o", "pid=,ppid=,pgid=,state=,lstart=,command="],
    { maxBuffer: Infinity, env: { LC_ALL: "C" } },
  )
  return parsePs(stdout)
}

export function parsePs(table: string): ProcessInfo[] {
  const rows = table.matchAll(/^ *(\d+) +(\d+) +(\d+) +[^Z\s]\S* +(\w{3} \w{3} [\d :]{16})(.*)$/gm)
  return [...rows].map(([, pid, parent, group, started = "", command = ""]) => ({
    pid: Number(pid),
    parent: Number(parent),
    group: Number(group),
    started,
    tags: tagIn(command, TAG_IN_ENVIRONMENT),
  }))
}

function tagIn(text: string, pattern: RegExp): number[] {
  const tag = pattern.exec(text)?.[1]
  return tag ? [Number(tag)] : []
}
