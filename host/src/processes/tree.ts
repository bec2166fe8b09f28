import { setTimeout as sleep } from "node:timers/promises"
import { listProcesses, type ProcessInfo } from "../platform"

/** How long a process has to leave by itself after SIGTERM. */
const GRACE_MS = 600
const GIVE_UP_MS = 5000
const LOOK_EVERY_MS = 20

export type Seed = (process: ProcessInfo) => boolean

let nextScan: Promise<ProcessInfo[]> | null = null
let lastScan: Promise<unknown> = Promise.resolve()

/** A table read wholly after this call. Fifty agents stopping at once share each reading. */
function scan(): Promise<ProcessInfo[]> {
  nextScan ??= lastScan.then(() => {
    nextScan = null
    return listProcesses()
  })
  lastScan = nextScan.catch(() => {})
  return nextScan
}

/** The seeds, their descendants, and the rest of any process group that one of them leads. */
export async function findTree(isSeed: Seed): Promise<ProcessInfo[]> {
  const table = (await scan()).filter(({ pid }) => pid !== process.pid)
  const members = new Set(table.filter(isSeed))
  // A set's iterator also visits what is added on the way.
  for (const { pid } of members) {
    for (const other of table) if (other.parent === pid || other.group === pid) members.add(other)
  }
  return [...members]
}

/** Ends a tree, and what it starts meanwhile. Returns the pids that would not end. */
export async function killTree(isSeed: Seed): Promise<number[]> {
  // Remembered, because a child whose parent has gone is no longer anyone's descendant.
  const known = new Set<string>()
  const keyOf = ({ pid, started }: ProcessInfo) => `${pid}@${started}`
  const began = performance.now()
  // A process that forks and exits can slip between the rows of one reading, so two must agree.
  for (let emptyReadings = 0; emptyReadings < (known.size > 0 ? 2 : 1);) {
    const members = await findTree((process) => known.has(keyOf(process)) || isSeed(process))
    emptyReadings = members.length === 0 ? emptyReadings + 1 : 0
    if (members.length === 0) continue
    const elapsed = performance.now() - began
    if (elapsed > GIVE_UP_MS && members.every((member) => known.has(keyOf(member)))) {
      return members.map(({ pid }) => pid)
    }
    for (const member of members) {
      if (elapsed > GRACE_MS) signal(member.pid, "SIGKILL")
      else if (!known.has(keyOf(member))) signal(member.pid, "SIGTERM")
      known.add(keyOf(member))
    }
    if (elapsed > 2 * GIVE_UP_MS) return members.map(({ pid }) => pid)
    await sleep(LOOK_EVERY_MS)
  }
  return []
}

function signal(pid: number, name: NodeJS.Signals): void {
  try {
    process.kill(pid, name)
  } catch {
    // Gone already, or not ours to end: the next reading shows which.
  }
}
