import { ensurePrivateFolder } from "@reins/disk"
import { AGENT_IS_STOPPED, Refusal } from "@reins/protocol"
import type { AgentDefinition } from "../driver/definition"
import type { RunContext } from "../driver/driver"
import type { Gate } from "../gate/gate"
import { foresee } from "../gate/judge-call"
import { callRelay } from "../link/call-relay"
import { withoutSecrets } from "../processes/environment"
import type { RunProcesses } from "../processes/run-processes"
import type { Sandbox } from "../sandbox/types"
import { memoryFolder } from "../state/agent-folders"
import type { Roster } from "../store/roster"
import { askQuestion } from "./ask-question"
import { handOffsOf } from "./hand-off"
import { locateForTool } from "./locate"
import type { Inbox } from "./inbox"
import type { Services } from "./services"
import type { Status } from "./status"
import { followMissed, taskContextOf, type TaskParts } from "./task-context"

/** The parts of a run that its context is made from. */
interface RunParts extends TaskParts, Pick<RunContext, "scene" | "endTask"> {
  id: string
  name: string
  isOver: boolean
  definition: AgentDefinition | null
  status: Status
  inbox: Inbox
  gate: Gate
  processes: RunProcesses
  sandbox(): Sandbox | null
  crash(cause: string): void
}

const keyVariableOf = (definition: AgentDefinition | null) =>
  definition?.driver === "household" ? definition.keyVariable : undefined

/** Every variable that a definition names as holding a model key. */
export function keyVariables(roster: Roster): string[] {
  return roster.list().flatMap(({ definition }) => keyVariableOf(definition) ?? [])
}

/** What a driver may do with a run. */
export function contextOf(services: Services, run: RunParts): RunContext {
  const { journal, roster, rules, clock, link, env, stateFolder } = services
  const keyVariable = keyVariableOf(run.definition)
  const requireLive = () => {
    if (!run.live) throw new Refusal("agent_stopped", AGENT_IS_STOPPED)
  }
  const pairing = () => {
    if (!link.pairing) throw new Error("This computer is not paired, so it has no displays.")
    return link.pairing
  }

  return {
    agentName: run.name,
    scene: run.scene,
    clock,
    secrets: services.vault.of(run.agentId),
    hasMail: run.definition?.mail === true,
    task: taskContextOf(services, run),
    get privateFolder() {
      return ensurePrivateFolder(memoryFolder(stateFolder, run.agentId))
    },
    modelKey: keyVariable && env[keyVariable],
    variable: (name) => env[name],

    async gate(action, signal, work) {
      const answer = await run.gate.pass(action, work, signal)
      followMissed(services, run, action, answer)
      return answer
    },
    foresee: (action) => foresee(services, run.gate.run, action),
    locate: (path) =>
      locateForTool(path, run.scene, rules.indexOf(run.agentId), run.sandbox(), clock.now()),

    step({ refusedCall, ...step }) {
      if (!run.live) return
      if (refusedCall) run.tasks.noteRefusedCall()
      run.transcript.add(step)
    },
    draft(text, callId) {
      if (run.live) run.transcript.draft(text, callId)
    },
    askOwner(question, choices = [], login) {
      requireLive()
      return askQuestion(services, run, question, choices, login)
    },
    markSilent: (cause) => run.status.markSilent(cause),

    hasUnread: () => run.inbox.hasUnread,
    claimInstructions() {
      if (!run.live) return { instructions: [], confirm() {}, release() {} }
      const claim = run.inbox.claim()
      const { mask } = services.vault.of(run.agentId)
      return {
        instructions: claim.instructions.map((one) => ({ ...one, text: mask(one.text) })),
        confirm: (memory) => void (run.live && claim.confirm(memory)),
        release: () => void (run.live && claim.release()),
      }
    },

    loadMemory() {
      journal.flush()
      return roster.loadMemory(run.agentId)
    },
    saveMemory(memory) {
      const json = JSON.stringify(memory ?? null)
      // While it winds down, a driver still notes what became of its calls.
      if (!run.isOver) journal.later(() => roster.saveMemory(run.agentId, json))
    },

    working: (activity) => run.status.report("running", activity),
    idle(activity) {
      run.transcript.endTurn()
      run.status.report("idle", activity)
    },
    endTask: (end, text, activity) => run.endTask(end, text, activity),
    crashed(cause) {
      if (run.live) run.crash(cause)
    },

    spawn(command, args, options = {}) {
      requireLive()
      const secrets = [...keyVariables(roster), ...(keyVariable ? [keyVariable] : [])]
      const inherited = withoutSecrets(env, secrets, options.keepModelKeys)
      const cwd = options.cwd ?? run.scene.folder
      const pipeFolder = options.realPipes ? stateFolder : undefined
      return run.processes.spawn(command, args, cwd, { ...inherited, ...options.env }, pipeFolder)
    },

    handOffs: handOffsOf(services, run),
    displays: async () => (await callRelay(pairing(), "GET /host/displays")).items,
    async sendToDisplay(id, content) {
      requireLive()
      const input = { agentId: run.agentId, content }
      await callRelay(pairing(), "PUT /host/displays/:id/item", { id, input })
    },
  }
}
