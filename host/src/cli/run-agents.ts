import { factsText } from "@reins/protocol"
import { NOT_PAIRED, needsPairing } from "../link/link-state"
import { thisCaller } from "../local/caller"
import { withDaemon } from "../local/client"
import { reinsHome } from "../state/home"

const EXIT_STATUS = { done: 0, unfinished: 1, failed: 1, needs_you: 3, stopped: 4 }
const HEADING = {
  done: "Done",
  unfinished: "Unfinished",
  failed: "Failed",
  needs_you: "Needs you",
  stopped: "Ended",
}

/** `given` is all that follows the name: a task, or `--` and a command. `--wait` may be among it. */
export function runAgent(name: string, given: string[], waitGiven: boolean): Promise<void> {
  const home = reinsHome()
  const commandAt = given.includes("--") ? given.indexOf("--") : given.length
  const words = given.filter((word, index) => word !== "--wait" || index > commandAt)
  const wait = waitGiven || words.length < given.length
  const [first, ...command] = words
  if (first === "--" && !command[0]) throw new Error("Give a command after --.")
  if (first !== "--" && first?.startsWith("-")) {
    throw new Error(`"${first}" is neither a task nor --. See reins run --help.`)
  }
  return withDaemon(home, async (daemon) => {
    const paired = !needsPairing(await daemon.call("link", {}))
    if (!paired) console.error(`reins: ${NOT_PAIRED}`)
    if (first === "--") {
      const { runScript } = await import("../agents/script/run-script")
      process.exitCode = await runScript(daemon, home, name, command)
      return
    }
    const task = words.length > 0 ? words.join(" ") : undefined
    const agent = await daemon.call("start", { caller: thisCaller(), name, task })
    const where = paired ? "on your phone, or with reins status" : "with reins status"
    console.log(`Started "${agent.name}". Follow it ${where}.`)
    if (!wait) return
    const { result, activity, facts } = await daemon.call("result", {})
    console.log(`${HEADING[result]}: ${activity}`)
    if (facts) console.log(factsText(facts))
    process.exitCode = EXIT_STATUS[result]
  })
}

export function stopAgents(name: string | undefined, all: boolean): Promise<void> {
  if (all === (name !== undefined)) throw new Error("Name one agent, or give --all.")
  return withDaemon(reinsHome(), async (daemon) => {
    const { stopped, paused } = await daemon.call("stop", {
      caller: thisCaller(),
      name: name ?? null,
    })
    for (const each of stopped) console.log(`Stopped "${each}".`)
    if (stopped.length === 0)
      console.log(all ? "No agent is running." : `"${name}" is not running.`)
    for (const each of paused)
      console.log(
        `The schedules of "${each}" wait until you start it, or run reins schedule resume.`,
      )
  })
}
