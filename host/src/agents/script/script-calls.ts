import { randomUUID } from "node:crypto"
import { setTimeout as sleep, setImmediate as nextTurn } from "node:timers/promises"
import { DURATIONS, Refusal, type Action } from "@reins/protocol"
import { refuseInsideRun } from "../../daemon/inside-run"
import type { Handlers, ScriptAnswer, ScriptCalls } from "../../local/calls"
import type { Run } from "../../runs/run"
import { keyVariables } from "../../runs/run-context"
import type { Services } from "../../runs/services"
import type { Supervisor } from "../../runs/supervisor"
import type { InstructionClaim, UnreadInstruction } from "../../driver/driver"
import { OutputAllowance } from "./output-allowance"

const TOO_MUCH_OUTPUT = "[Too much output: for a while it is shown only on the terminal]"
const TERMINAL_GONE = "Its terminal was closed, or reins run was killed"
const PAUSED = "Paused after three denials in a row. Send an instruction to go on."
const DROPPED_OUTPUT_PAUSE_MS = 10

type Denial = { outcome: "denied"; reason: string; note?: string }

/** The daemon's side of one connection from `reins run`, or from a command inside a run. */
export function scriptCalls(
  { roster, outbox, clock }: Services,
  supervisor: Supervisor,
  closed: AbortSignal,
): Handlers<ScriptCalls> {
  const allowance = new OutputAllowance(clock.now())
  let claim: InstructionClaim | undefined
  let exited = () => {}
  closed.addEventListener("abort", () => claim?.release())

  function runOf(credential: string): Run {
    const run = supervisor.all().find((candidate) => candidate.credential === credential)
    if (!run) throw new Refusal("agent_stopped", "This run has ended, so nothing is approved.")
    return run
  }

  function takeUnread(run: Run): UnreadInstruction[] {
    if (closed.aborted) return []
    claim = run.context.claimInstructions()
    return claim.instructions
  }

  /** Waits as an idle agent. It ends early with the run or the connection, or after `limitMs`. */
  function untilInstructed(run: Run, activity: string, limitMs?: number): Promise<void> {
    if (run.inbox.isWaiting() || !run.live || closed.aborted) return Promise.resolve()
    run.report("idle", activity)
    return new Promise((resolve) => {
      const finish = () => {
        cancelLimit?.()
        run.inbox.off("unread", finish).off("closed", finish)
        closed.removeEventListener("abort", finish)
        if (!run.gate.paused) run.report("running", "Working")
        resolve()
      }
      const cancelLimit = limitMs === undefined ? undefined : clock.after(limitMs, finish)
      run.inbox.on("unread", finish).on("closed", finish)
      closed.addEventListener("abort", finish)
    })
  }

  async function throughGate(
    run: Run,
    pass: () => Promise<{ outcome: "allowed" | "returned" } | Denial>,
  ): Promise<ScriptAnswer> {
    if (run.gate.paused) await untilInstructed(run, PAUSED, DURATIONS.request)
    const answer = await pass()
    if (run.gate.paused) run.report("idle", PAUSED)
    if (answer.outcome === "allowed") return { outcome: "allowed" }
    if (answer.outcome !== "denied") return { outcome: "returned", instructions: takeUnread(run) }
    const note = answer.note ? { id: randomUUID(), text: answer.note } : undefined
    return { outcome: "denied", reason: answer.reason, note }
  }

  return {
    async "script.start"({ caller, name, folder, command }) {
      await refuseInsideRun(caller, supervisor.all())
      const run = await supervisor.startScript(name, folder, command)
      const terminalGone = () => run.context.crashed(TERMINAL_GONE)
      if (closed.aborted) terminalGone()
      closed.addEventListener("abort", terminalGone)
      const { credential, processes } = run
      return { credential, tag: processes.tag, keyVariables: keyVariables(roster) }
    },

    "script.spawned"({ credential, pid }) {
      exited = runOf(credential).processes.adopt(pid)
    },

    async "script.output"({ credential, texts }) {
      const { context, agentId } = runOf(credential)
      for (const text of texts) {
        const verdict = allowance.take(text.length, clock.now())
        if (verdict === "drop") return sleep(DROPPED_OUTPUT_PAUSE_MS)
        context.step({ kind: "output", text: verdict === "keep" ? text : TOO_MUCH_OUTPUT })
      }
      // Stored by the next turn. Printing no faster than the relay takes it keeps the agent's own
      // requests from queueing behind its output.
      await nextTurn()
      await Promise.race([outbox.backlogOf(agentId), sleep(1000, undefined, { ref: false })])
    },

    async "script.exited"({ credential, activity, failed }) {
      exited()
      const step = failed ? { text: activity, failed } : undefined
      await runOf(credential).end({ cause: "run_ended", activity, step })
    },

    "script.ended": async ({ credential }) => (await runOf(credential).ended).activity,

    "script.ask"({ credential, action }) {
      const run = runOf(credential)
      return throughGate(run, () => {
        if (!run.gate.paused) run.report("running", action.summary)
        return run.context.gate(fromFolder(action, run.scene.folder), closed)
      })
    },

    "script.show"({ credential, display, content }) {
      const run = runOf(credential)
      return throughGate(run, async () => {
        const { showOnDisplay } = await import("../../tools/show")
        const { outcome, text, note } = await showOnDisplay(run.context, display, content, closed)
        if (outcome === "failed") throw new Error(text)
        if (outcome === "denied") return { outcome, reason: text, note }
        return { outcome: outcome === "done" ? "allowed" : "returned" }
      })
    },

    async "script.inbox"({ credential, wait }) {
      const run = runOf(credential)
      while (wait && run.live && !closed.aborted && !run.inbox.isWaiting()) {
        await untilInstructed(run, "Waiting for an instruction")
      }
      if (!run.live) throw new Refusal("agent_stopped", "This run has ended.")
      return takeUnread(run)
    },

    "script.read"({ credential }) {
      const run = runOf(credential)
      claim?.confirm()
      if (run.state === "idle") run.report("running", "Working")
    },
  }
}

/** A script may have changed folder, and its relative paths start where it is now. */
function fromFolder({ cwd, ...action }: Action, folder: string): Action {
  if (cwd === undefined || cwd === folder) return action
  const isPath = action.actionType === "file_write" || action.actionType === "file_delete"
  if (!isPath || /^(\/|~(\/|$)|$)/.test(action.target)) return { ...action, cwd }
  const target = `${cwd}/${action.target}`
  const body = target + action.preview.body.slice(action.target.length)
  return { ...action, target, preview: { ...action.preview, body } }
}
