import { renameSync, writeFileSync } from "node:fs"
import { constants } from "node:os"
import { delimiter, join } from "node:path"
import { setTimeout as sleep } from "node:timers/promises"
import { ensurePrivateFolder } from "@reins/disk"
import { quoteWord } from "@reins/rules"
import { CREDENTIAL_VARIABLE, type DaemonClient } from "../../local/client"
import { thisCaller } from "../../local/caller"
import { listProcesses, OS, tagged } from "../../platform"
import { withoutSecrets } from "../../processes/environment"
import { spawnOnPipes } from "../../processes/pipes"
import { newOrphansOfOwnGroup } from "../../processes/process-group"
import { RunProcesses } from "../../processes/run-processes"
import { shutdownAsked } from "../../processes/shutdown"
import { passOutput } from "./output"

/** For a `tee` or the like to pass on the script's last words. */
const LAST_OUTPUT_MS = 200

const START_FAILURES: Record<string, string> = {
  ENOENT: "no such program",
  EACCES: "it is not executable. Try chmod +x, or name its interpreter",
}

interface Exit {
  status: number
  activity: string
}

/**
 * Runs a command as an agent and returns its exit status. It is this process's child, not the
 * daemon's, so that it has the caller's terminal, folder and environment.
 */
export async function runScript(
  daemon: DaemonClient,
  home: string,
  name: string,
  [program = "", ...args]: string[],
): Promise<number> {
  const folder = process.cwd()
  const path = [installLauncher(home), process.env.PATH ?? "/usr/bin:/bin"].join(delimiter)
  const command = [program, ...args].join(" ")
  const started = await daemon.call("script.start", { caller: thisCaller(), name, folder, command })
  const { credential, tag, keyVariables } = started
  const env = {
    // On a pipe, Python would hold its output back from the transcript until it ends.
    PYTHONUNBUFFERED: "1",
    ...withoutSecrets(process.env, keyVariables),
    PATH: path,
    REINS_HOME: home,
    [CREDENTIAL_VARIABLE]: credential,
  }
  // A group of its own would cost it the terminal, and with that any password prompt.
  const detached = !process.stdin.isTTY
  const orphans =
    !detached && OS === "mac" ? newOrphansOfOwnGroup(await listProcesses()) : undefined
  const start = tagged(tag, program, args, env, folder)
  const child = spawnOnPipes(start.command, start.args, "inherit", home, {
    env: start.env,
    detached,
  })

  const processes = new RunProcesses(tag, orphans)
  if (child.pid) {
    const group = processes.adopt(child.pid)
    child.once("exit", () => group.leaderExited())
    daemon.call("script.spawned", { credential, pid: child.pid }).catch(() => {})
  }
  void shutdownAsked().then(() => processes.killAll())
  const farewell = daemon.call("script.ended", { credential }).then(
    (activity) => {
      // A Stop that came as the script was being started could not find it yet.
      void processes.killAll()
      return activity
    },
    (error: Error) => console.error(`reins: ${error.message}`),
  )

  const transcribe = (texts: string[]) =>
    daemon.call("script.output", { credential, texts }).catch(() => {})
  const output = Promise.allSettled([
    passOutput(child.stdout, process.stdout, transcribe),
    passOutput(child.stderr, process.stderr, transcribe),
  ])
  const exit = await new Promise<Exit>((resolve) => {
    child.once("exit", (code, signal) => resolve(exitOf(code, signal)))
    child.once("error", (error) => resolve(failureToStart(program, error)))
  })

  // What it left running would hold its output open, and has no run to belong to any more.
  await Promise.race([output, sleep(LAST_OUTPUT_MS, undefined, { ref: false })])
  const survivors = await processes.killAll()
  if (survivors.length > 0) for (const stream of [child.stdout, child.stderr]) stream.destroy()
  await output

  const { status, activity } = exit
  await daemon.call("script.exited", { credential, activity, status }).catch(() => {})
  const ending = await farewell
  if (ending && ending !== activity) console.error(`reins: ${ending}`)
  return status
}

function exitOf(code: number | null, signal: NodeJS.Signals | null): Exit {
  if (signal) return { status: 128 + constants.signals[signal], activity: `Ended by ${signal}` }
  return { status: code!, activity: code === 0 ? "Finished" : `Failed with exit status ${code}` }
}

/** With the statuses that a shell gives. */
function failureToStart(program: string, { code }: NodeJS.ErrnoException): Exit {
  const activity = `Could not start ${program}: ${START_FAILURES[code ?? ""] ?? code}`
  console.error(`reins: ${activity}`)
  return { status: code === "ENOENT" ? 127 : 126, activity }
}

/** Returns a folder with a `reins` that starts this very program, however it was installed. */
function installLauncher(home: string): string {
  const folder = ensurePrivateFolder(join(home, "bin"))
  const words = [process.execPath, ...process.execArgv, process.argv[1]!]
  const quoted = words.map(quoteWord).join(" ")
  const draft = join(folder, `.reins-${process.pid}`)
  writeFileSync(draft, `#!/bin/sh\nexec ${quoted} "$@"\n`, { mode: 0o700 })
  renameSync(draft, join(folder, "reins"))
  return folder
}
