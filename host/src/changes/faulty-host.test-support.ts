// A host in a process of its own, so that it can be killed, or given a small disk.
import fs from "node:fs"
import type { FileHandle } from "node:fs/promises"
import { syncBuiltinESMExports } from "node:module"
import { basename, join } from "node:path"
import { AGENT, openComputer } from "../sandbox/computer.test-support"
import { SAMPLE_FILES } from "./scripts.test-support"
import { readTree, writeTree } from "./tree.test-support"
import type { HeldChanges } from "./types"

export interface Orders {
  root: string
  script?: string
  /** Undoes the run, where there is no script. */
  undo?: boolean
  /** Counts the calls that change the disk, from the landing's first or else from the start. */
  killAtCall?: number
  /** Is killed in this write to an open file, once half of it is done. */
  killInWrite?: number
  /** What a file tool writes, where there is no script. */
  write?: { path: string; text: string }
  /** Root becomes this user first. */
  user?: number
  /** Runs each script with the small disk filled up at each of these calls, then undoes it likewise. */
  fullDisk?: { scripts: string[]; calls: number[]; disk: string; folder: string }
}

export interface FullDiskOutcome {
  error: string | null
  isAsBefore: boolean
  /** For an undo that landed: whether the first tree is back. */
  isUndone?: boolean
}

const orders = JSON.parse(process.argv[2]!) as Orders
let callsLeft = Infinity
let fault = () => void process.kill(process.pid, "SIGKILL")

for (const name of ["renameSync", "mkdirSync", "rmdirSync", "chmodSync", "lutimesSync"] as const) {
  const real = fs[name] as (...args: unknown[]) => unknown
  const counted = (...args: unknown[]) => {
    if (callsLeft-- === 0) fault()
    return real(...args)
  }
  Object.assign(fs, { [name]: counted })
}
syncBuiltinESMExports()

const { script, undo, write, user, killAtCall = Infinity, fullDisk } = orders
if (orders.killInWrite !== undefined) {
  let writesLeft = orders.killInWrite
  const file = await fs.promises.open("/dev/null")
  Object.assign(Object.getPrototypeOf(file), {
    async write(this: FileHandle, bytes: Buffer, start: number, length: number, at: number) {
      const isLast = writesLeft-- === 0
      const bytesWritten = fs.writeSync(this.fd, bytes, start, isLast ? length >> 1 : length, at)
      if (isLast) fault()
      return { bytesWritten }
    },
  })
  await file.close()
}
if (user) {
  process.setgroups!([])
  process.setgid!(user)
  process.setuid!(user)
}
if (!script && !undo) callsLeft = killAtCall
const computer = await openComputer({}, { root: orders.root, withoutSandbox: !script && !fullDisk })
const planUndo = async () => (await computer.changes.planUndo(AGENT, { runId: "run" })).held

if (script || undo) {
  const onOutput = (text: string) => void process.stdout.write(text)
  const held = script ? (await computer.run(script, { onOutput })).held : await planUndo()
  callsLeft = killAtCall
  await held.land({ agentId: AGENT, runId: script && "run", callId: "call" })
}

if (write) await computer.land(await computer.changes.holdWrite(write.path, write.text))

if (fullDisk) {
  const { disk, folder } = fullDisk
  const filler = join(disk, "filler")
  fault = () => {
    fs.mkdirSync(filler)
    for (const content of [Buffer.alloc(2 ** 20), Buffer.alloc(1), ""]) {
      try {
        for (let n = 0; ; n++) fs.writeFileSync(join(filler, `${content.length}-${n}`), content)
      } catch {
        // Full of files of this size. Smaller ones use up the rest.
      }
    }
  }
  const treeNow = () =>
    JSON.stringify(Object.entries(readTree(folder, (_, isFolder) => !isFolder)).sort())
  async function landOnFullDisk(held: HeldChanges, call: number, runId?: string) {
    const before = treeNow()
    callsLeft = call
    const landing = held.land({ agentId: AGENT, runId, callId: "call" })
    const error = await landing.then(
      () => null,
      (failure: Error) => failure.message,
    )
    callsLeft = Infinity
    fs.rmSync(filler, { recursive: true, force: true })
    return { error, isAsBefore: treeNow() === before }
  }
  const outcomes: FullDiskOutcome[] = []
  for (const [index, generated] of fullDisk.scripts.entries()) {
    fs.rmSync(folder, { recursive: true, force: true })
    writeTree(folder, SAMPLE_FILES)
    const first = treeNow()
    const run = () => computer.run(generated, { cwd: folder, folders: [folder] })
    outcomes.push(await landOnFullDisk((await run()).held, fullDisk.calls[index]!, "run"))
    if (outcomes.at(-1)!.error) await computer.land((await run()).held)
    const undone = await landOnFullDisk(await planUndo(), fullDisk.calls.at(-index)!)
    if (undone.error) await computer.undo({ runId: "run" })
    outcomes.push({ ...undone, isUndone: treeNow() === first })
    await computer.changes.eraseAgent(AGENT)
  }

  const large = "x".repeat(2 ** 20)
  writeTree(folder, { edited: large, deleted: large, rewritten: large })
  const script = "echo more >> edited; rm deleted; echo milk > rewritten"
  await computer.runAndLand(script, { cwd: folder, folders: [folder] })
  await computer.changes.expire()
  const keptWithRoom = computer.changes.kept(AGENT)
  const { bavail, bsize } = fs.statfsSync(disk)
  fs.writeFileSync(filler, Buffer.alloc(bavail * bsize - 200_000))
  await computer.changes.expire()
  const { items } = await computer.changes.keptItems(AGENT, { limit: 9 })
  const expiry = {
    ...{ keptWithRoom, kept: computer.changes.kept(AGENT), told: computer.expiredEarly },
    names: items.map(({ path }) => basename(path)).sort(),
  }
  console.log(JSON.stringify({ outcomes, expiry }))
}
await computer.stop()
