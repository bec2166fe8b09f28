import { runScript } from "../agents/script/run-script"
import { thisCaller } from "../local/caller"
import { withDaemon } from "../local/client"
import { reinsHome } from "../state/home"

/** `words` is all that follows the name: a task, or `--` and a command. */
export function runAgent(name: string, words: string[]): Promise<void> {
  const home = reinsHome()
  const [first, ...command] = words
  if (first === "--" && !command[0]) throw new Error("Give a command after --.")
  if (first !== "--" && first?.startsWith("-")) {
    throw new Error(`"${first}" is neither a task nor --. See reins run --help.`)
  }
  return withDaemon(home, async (daemon) => {
    if (first === "--") {
      process.exitCode = await runScript(daemon, home, name, command)
      return
    }
    const task = words.length > 0 ? words.join(" ") : undefined
    const agent = await daemon.call("start", { caller: thisCaller(), name, task })
    console.log(`Started "${agent.name}". Follow it on your phone, or with reins status.`)
  })
}

export function stopAgents(name: string | undefined, all: boolean): Promise<void> {
  if (all === (name !== undefined)) throw new Error("Name one agent, or give --all.")
  return withDaemon(reinsHome(), async (daemon) => {
    const stopped = await daemon.call("stop", { caller: thisCaller(), name: name ?? null })
    for (const each of stopped) console.log(`Stopped "${each}".`)
    if (stopped.length === 0)
      console.log(all ? "No agent is running." : `"${name}" is not running.`)
  })
}
