import { randomBytes } from "node:crypto"
import { setImmediate as nextTurn, setTimeout as sleep } from "node:timers/promises"
import { Refusal } from "@reins/protocol"
import { ScriptDriver, type ScriptCommand } from "../agents/script/script-driver"
import type { Handlers, ScriptCalls } from "../local/calls"
import type { ProcessGroup } from "../processes/process-group"
import type { Run } from "../runs/run"
import { keyVariables } from "../runs/run-context"
import type { Services } from "../runs/services"
import type { Supervisor } from "../runs/supervisor"
import { refuseInsideRun } from "./inside-run"

const TERMINAL_GONE = "Its terminal was closed, or reins run was killed"
/** Many scripts that print at once share one commit this often, which leaves time for requests. */
const OUTPUT_EVERY_MS = 25
const DROPPED_OUTPUT_PAUSE_MS = 10
/** The statuses of a script that a hang-up, Ctrl-C or `kill` ended, which was the owner's doing. */
const ENDED_BY_OWNER = [129, 130, 143]

/** Joins the local socket's connections to the scripts' runs. */
export class Scripts {
  /** By credential, which lets a script ask in its run's name and in no other. */
  private readonly running = new Map<string, { run: Run; driver: ScriptDriver }>()
  private outputPause?: Promise<void>

  constructor(
    private readonly services: Services,
    private readonly supervisor: Supervisor,
  ) {}

  /** For one connection: from `reins run`, or from a command inside a run. */
  callsOf(closed: AbortSignal): Handlers<ScriptCalls> {
    const { roster, outbox } = this.services
    const command: ScriptCommand = { closed }
    let group: ProcessGroup | undefined
    const driverOf = (credential: string) => {
      const { driver } = this.scriptOf(credential)
      closed.addEventListener("abort", () => driver.release(command))
      return driver
    }

    return {
      "script.start": async ({ caller, name, folder, command }) => {
        await refuseInsideRun(caller, this.supervisor.all())
        const run = await this.supervisor.startScript(name, folder, command)
        const credential = this.admit(run)
        const terminalGone = () => void endScript(run, TERMINAL_GONE, "failed", true)
        if (closed.aborted) terminalGone()
        closed.addEventListener("abort", terminalGone)
        return { credential, tag: run.processes.tag, keyVariables: keyVariables(roster) }
      },

      "script.spawned": ({ credential, pid }) => {
        group = this.scriptOf(credential).run.processes.adopt(pid)
      },

      "script.output": async ({ credential, texts }) => {
        await this.outputTurn()
        const { run, driver } = this.scriptOf(credential)
        if (!texts.every((text) => driver.transcribe(text))) return sleep(DROPPED_OUTPUT_PAUSE_MS)
        // Stored by the next turn. Printing no faster than the relay takes it keeps the agent's own
        // requests from queueing behind its output.
        await nextTurn()
        await Promise.race([outbox.backlogOf(run.agentId), sleep(1000, undefined, { ref: false })])
      },

      "script.exited": async ({ credential, activity, status }) => {
        group?.leaderExited()
        // Behind its last words.
        await this.outputTurn()
        const { run } = this.scriptOf(credential)
        const result = status === 0 ? "done" : "failed"
        await endScript(run, activity, result, ENDED_BY_OWNER.includes(status))
      },

      "script.ended": async ({ credential }) =>
        (await this.scriptOf(credential).run.ended).activity,

      "script.ask": ({ credential, action }) => driverOf(credential).ask(command, action),
      "script.show": ({ credential, display, content }) =>
        driverOf(credential).show(command, display, content),
      "script.handOff": ({ credential, ...handOff }) =>
        driverOf(credential).handOff(command, handOff),
      "script.inbox": ({ credential, wait }) => driverOf(credential).inbox(command, wait),
      "script.read": ({ credential }) => this.scriptOf(credential).driver.confirm(command),
    }
  }

  private admit(run: Run): string {
    const credential = randomBytes(32).toString("base64url")
    const driver = new ScriptDriver(run.context, this.services.clock)
    run.driveWith(driver)
    this.running.set(credential, { run, driver })
    void run.ended.then(() => this.running.delete(credential))
    return credential
  }

  /** At once, unless other output was taken a moment ago. */
  private async outputTurn(): Promise<void> {
    await this.outputPause
    this.outputPause ??= sleep(OUTPUT_EVERY_MS).then(() => void (this.outputPause = undefined))
  }

  private scriptOf(credential: string) {
    const script = this.running.get(credential)
    if (!script) throw new Refusal("agent_stopped", "This run has ended, so nothing is approved.")
    return script
  }
}

function endScript(run: Run, activity: string, result: "done" | "failed", quiet: boolean) {
  return run.end({ cause: "run_ended", activity, task: { result, text: activity, quiet } })
}
