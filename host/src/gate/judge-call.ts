import type { Effect, HostFacts, NamedRules, Scene } from "@reins/protocol"
import {
  judge,
  judgeChanges,
  planCommand,
  recordFacts,
  review,
  RuleIndex,
  type CommandPlan,
  type JudgedAction,
  type SceneNow,
  type Verdict,
} from "@reins/rules"
import type { Grant } from "../executor/types"
import { isInside } from "../paths/agent-paths"
import type { Call } from "./call"
import { probeHost } from "./host-probe"
import type { GatedRun, GateServices } from "./parts"

/** What the rules say of a call as it now stands: of its words, or once it has run, its changes. */
export interface Judgement {
  verdict: Effect
  ruleIds: string[]
  rules: NamedRules
  /** With what the disk and DNS said, so that the phone reads the request the same way. */
  scene: Scene
  unconfined?: boolean
  /** What it runs under, once allowed. */
  grant: Grant
  /** What it may be tried under before that. */
  trialGrant?: Grant
  /** A trial rule has it tried at once. Its changes then decide. */
  triedByRule?: boolean
}

type Ruling = Pick<Verdict, "verdict" | "ruleIds"> &
  Partial<Pick<Judgement, "unconfined" | "grant" | "trialGrant" | "triedByRule">>

const NO_RULES = new RuleIndex()
const ASK: Ruling = { verdict: "ask", ruleIds: [] }

export function judgeCall({ rules, clock }: GateServices, run: GatedRun, call: Call): Judgement {
  const index = rules.indexOf(run.agentId)
  const { probe, facts } = recordFacts(probeHost(call.addresses))
  const scene = sceneOf(run, call)
  const sceneNow = { ...scene, now: clock.now(), probe }
  const action = { ...call.action, agentId: run.agentId, trial: call.thrownAway }
  const ruling =
    call.work?.kind === "command" && scene.sandbox
      ? ruleOnCommand(index, action, sceneNow, call)
      : ruleOnWords(index, action, sceneNow, call)
  // The review screen's risks and proposals rest on facts that the verdict does not need.
  if (ruling.verdict === "ask") {
    const changes = call.execution?.held?.summary
    review(index, { ...action, trial: call.trial, changes }, sceneNow)
  }
  const [addresses = []] = action.actionType === "network_call" ? call.addresses.values() : []
  return {
    grant: { confinement: null, addresses },
    ...ruling,
    rules: rules.named(run.agentId, ruling.ruleIds),
    scene: { ...scene, facts },
  }
}

/** All that the disk and DNS say about a call's words, whatever the rules are. */
export function factsAbout(run: GatedRun, call: Call): HostFacts {
  const { probe, facts } = recordFacts(probeHost(call.addresses))
  review(NO_RULES, call.action, { ...run.scene, sandbox: undefined, now: 0, probe })
  return facts
}

/** No sandbox holds what an agent does by itself. */
const sceneOf = ({ scene }: GatedRun, { work }: Call): Scene =>
  work ? scene : { ...scene, sandbox: undefined }

function ruleOnWords(index: RuleIndex, action: JudgedAction, scene: SceneNow, call: Call): Ruling {
  // This work is done on real paths, where nothing is scratch.
  const { verdict, ruleIds } = judge(index, action, { ...scene, sandbox: undefined })
  const reads = call.work?.kind === "call" && call.work.reads
  if (verdict !== "ask" || !reads || !scene.sandbox) return { verdict, ruleIds }
  const plan = planCommand(index, action, scene)
  const inSight = plan.trialFolders.some((folder) => isInside(folder, reads))
  const looksFreely = plan.way === "trial" && inSight && plan.namedKeys.length === 0
  return looksFreely ? { verdict: "allow", ruleIds: plan.verdict.ruleIds } : ASK
}

function ruleOnCommand(
  index: RuleIndex,
  action: JudgedAction,
  scene: SceneNow,
  call: Call,
): Ruling {
  const plan = planCommand(index, action, scene)
  const held = call.execution?.held
  const { verdict, ruleIds } = plan.verdict
  if (!held || verdict === "deny") {
    const triedByRule = plan.way === "trial"
    const words = triedByRule ? { ...ASK, triedByRule } : { verdict, ruleIds }
    return { ...words, ...grantsOf(plan, scene) }
  }
  const basis = basisOf(plan, call)
  const changes = judgeChanges(index, action, held.list, scene, basis ?? "trial")
  if (!basis && changes.verdict === "allow") return ASK
  return { verdict: changes.verdict, ruleIds: changes.ruleIds }
}

/** What lets a command's changes land. Null: only the owner's answer to them. */
function basisOf(plan: CommandPlan, { ownerAllowed, grant }: Call) {
  if (ownerAllowed) return "allowed_unseen"
  if (plan.way === "words" && plan.verdict.verdict === "allow") return "words"
  // A trial rule does not vouch for a run that saw more than its folders.
  const { sees, folders = [] } = grant?.confinement ?? {}
  const kept = folders.every((folder) => plan.trialFolders.some((seen) => isInside(seen, folder)))
  return plan.way === "trial" && sees === "folders" && kept ? "trial" : null
}

function grantsOf(plan: CommandPlan, { sandbox }: Scene) {
  const { folders, namedKeys, plain, unconfined } = plan
  const granted = (confinement: Grant["confinement"]): Grant => ({
    confinement,
    plain,
    hosts: plan.hosts,
    addresses: [],
  })
  if (unconfined || sandbox === "none") return { unconfined, grant: granted(null) }
  const wide = {
    folders,
    namedKeys,
    sees: plan.seesOnlyFolders ? "folders" : "everything",
  } as const
  const narrow = { folders: plan.trialFolders, sees: "folders" } as const
  const tried = plan.way === "trial" ? narrow : plan.way === "ask" && plan.mayTry && wide
  return {
    grant: granted({ ...wide, trial: false }),
    trialGrant: tried ? granted({ ...tried, trial: true }) : undefined,
  }
}
