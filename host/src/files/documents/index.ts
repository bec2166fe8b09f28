// Documents are parsed in processes of their own, so that none can stall or crash the daemon.
import { fork, type ChildProcess } from "node:child_process"
import type { FileHandle } from "node:fs/promises"
import { extname } from "node:path"
import { fileURLToPath } from "node:url"
import { mayBeDocument } from "../formats"
import type { Jobs } from "./jobs"

const LARGEST_DOCUMENT_BYTES = 64 * 2 ** 20
const MOST_READERS = 2
const HEAP_MB = 768
const JOB_MS = 30_000
const IDLE_MS = 30_000

export interface Order {
  job: keyof Jobs
  input: unknown[]
}
export type Answer = { output: unknown } | { error: string }

const idle = new Map<ChildProcess, NodeJS.Timeout>()
const waiting: (() => void)[] = []
let working = 0

/** Rejects with words for the owner: the file is locked, damaged, too large or too slow. */
export async function readApart<Job extends keyof Jobs>(
  job: Job,
  ...input: Parameters<Jobs[Job]>
): Promise<Awaited<ReturnType<Jobs[Job]>>> {
  if (working < MOST_READERS) working++
  else await new Promise<void>((resume) => waiting.push(resume))
  try {
    const answer = await ask(takeReader(), { job, input })
    if ("error" in answer) throw new Error(answer.error)
    return answer.output as Awaited<ReturnType<Jobs[Job]>>
  } finally {
    const next = waiting.shift()
    if (next) next()
    else working--
  }
}

/** What a PDF, a workbook or a letter says. Null for any other file. */
export async function documentText(bytes: Buffer): Promise<string | null> {
  return mayBeDocument(bytes) ? ((await readApart("text", bytes))?.text ?? null) : null
}

export async function readDocument(file: FileHandle): Promise<Buffer> {
  if ((await file.stat()).size > LARGEST_DOCUMENT_BYTES) {
    throw new Error("The file is over 64 MB, too large to read")
  }
  return file.readFile()
}

function takeReader(): ChildProcess {
  for (const [reader, retirement] of idle) {
    clearTimeout(retirement)
    idle.delete(reader)
    if (reader.connected) return reader
  }
  // The bundle has this program beside every chunk. From source, it needs a TypeScript loader.
  const ending = extname(import.meta.url)
  const program = new URL(`./document-reader${ending}`, import.meta.url)
  const reader = fork(program, {
    execArgv: [`--max-old-space-size=${HEAP_MB}`, ...(ending === ".ts" ? ["--import=tsx"] : [])],
    cwd: fileURLToPath(new URL(".", program)),
    env: {},
    serialization: "advanced",
    stdio: ["ignore", "ignore", "ignore", "ipc"],
  })
  // A failure matters only to the job that is under way, which listens for itself.
  reader.on("error", () => {})
  // A job's own timer keeps the daemon waiting, and the reader leaves when the daemon does.
  reader.unref()
  reader.channel?.unref()
  return reader
}

function ask(reader: ChildProcess, order: Order): Promise<Answer> {
  return new Promise((resolve) => {
    const settle = (answer: Answer) => {
      clearTimeout(timer)
      reader.off("message", onAnswer).off("exit", onExit).off("error", onError)
      resolve(answer)
    }
    const onAnswer = (answer: Answer) => {
      settle(answer)
      const retire = () => idle.delete(reader) && reader.kill()
      // A parser that has failed may be in any state.
      if ("error" in answer) reader.kill()
      else idle.set(reader, setTimeout(retire, IDLE_MS).unref())
    }
    const onExit = () => settle({ error: "The file is damaged, or too large to read" })
    const giveUp = (error: string) => {
      settle({ error })
      reader.kill("SIGKILL")
    }
    const onError = ({ message }: Error) => giveUp(`The file's reader failed (${message})`)
    const timer = setTimeout(giveUp, JOB_MS, `Reading the file takes over ${JOB_MS / 1000} seconds`)
    reader.on("message", onAnswer).on("exit", onExit).on("error", onError).send(order)
  })
}
