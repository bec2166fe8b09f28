import type {
  Action,
  ActionType,
  Spending,
  Effect,
  HostFacts,
  NamedRules,
  Scene,
  TrialState,
} from "@reins/protocol"
import {
  judge,
  judgeChanges,
  planCommand,
  recordFacts,
  review,
  ridesAlong,
  RuleIndex,
  type CommandPlan,
  type JudgedAction,
  type SceneNow,
  type Verdict,
} from "@reins/rules"
import type { Foresight } from "../driver/driver"
import type { Clearance } from "../executor/types"
import { isInside } from "../paths/agent-paths"
import { shopsOf } from "../store/purchases"
import type { Call } from "./call"
import { probeHost } from "./host-probe"
import type { GatedRun, GateServices } from "./parts"
import { spendingOf } from "./purchases"
import type { Ran } from "./states"

/** What the rules say of a call as it now stands: of its words, together with any changes it holds. */
export interface Judgement {
  verdict: Effect
  ruleIds: string[]
  rules: NamedRules
  /** With what the disk and DNS said, so that the phone reads the request the same way. */
  scene: Scene
  unconfined?: boolean
  /** What it runs under, once allowed. */
  clearance: Clearance
  /** What it may be tried under before that. */
  trialClearance?: Clearance
  /** A trial rule, named in `ruleIds`, has it tried at once. Its changes then decide. */
  triedByRule?: boolean
  /** Rules let it begin under this with no question, since all that it changes is held back. */
  startsUnder?: Clearance
  trial?: TrialState
  /** What its words make it: a purchase or a delete, whatever it was sent as. */
  actionType?: ActionType
  /** On a purchase by an agent with a limit. */
  spending?: Spending
}

type Ruling = Pick<Verdict, "verdict" | "ruleIds"> &
  Partial<
    Pick<
      Judgement,
      "unconfined" | "clearance" | "trialClearance" | "triedByRule" | "actionType" | "startsUnder"
    >
  >

const NO_RULES = new RuleIndex()
const ASK: Ruling = { verdict: "ask", ruleIds: [] }

export function judgeCall(
  services: GateServices,
  run: GatedRun,
  call: Call,
  ran: Ran | undefined,
): Judgement {
  const { rules, clock } = services
  const index = rules.indexOf(run.agentId)
  const { probe, facts } = recordFacts(probeHost(call.addresses))
  const scene = sceneOf(services, run, call)
  const sceneNow = { ...scene, now: clock.now(), probe }
  const action = { ...call.action, agentId: run.agentId, trial: ran?.thrownAway }
  const isCommand = call.work?.kind === "command"
  const ruling =
    isCommand && scene.sandbox
      ? ruleOnCommand(index, action, sceneNow, ran)
      : ruleOnTool(index, action, sceneNow, call, ran)
  const trial = isCommand ? trialStateOf(ruling, ran) : undefined
  // The review screen's risks and proposals rest on facts that the verdict does not need.
  if (ruling.verdict === "ask" && !ruling.triedByRule) {
    review(index, { ...action, trial, changes: ran?.held?.summary }, sceneNow)
  }
  const [addresses = []] = action.actionType === "network_call" ? call.addresses.values() : []
  return {
    clearance: { confinement: null, addresses },
    ...ruling,
    trial,
    spending: ruling.actionType === "purchase" ? spendingOf(services, run.agentId) : undefined,
    rules: rules.named(run.agentId, ruling.ruleIds),
    scene: { ...scene, facts },
  }
}

/** Tells what needs the gate from what comes with something that has passed it. */
export function foresee(services: GateServices, run: GatedRun, given: Action): Foresight {
  const index = services.rules.indexOf(run.agentId)
  const action = { ...given, agentId: run.agentId }
  const scene = {
    ...sceneOf(services, run, { work: undefined }),
    now: services.clock.now(),
    probe: probeHost(),
  }
  const { verdict, actionType, ruleIds } = judge(index, action, scene)
  return {
    verdict,
    alongside: ridesAlong(index, action, scene),
    pays: actionType === "purchase",
    isRestricted: verdict !== "allow" && ruleIds.length > 0,
  }
}

function trialStateOf({ trialClearance }: Ruling, ran: Ran | undefined): TrialState | undefined {
  if (ran) return ran.held ? "done" : ran.thrownAway
  return trialClearance && "offered"
}

/** All that the disk and DNS say about a call's words, whatever the rules are. */
export function factsAbout(run: GatedRun, call: Call): HostFacts {
  const { probe, facts } = recordFacts(probeHost(call.addresses))
  review(NO_RULES, call.action, { ...run.scene, sandbox: undefined, now: 0, probe })
  return facts
}

function sceneOf({ journal }: GateServices, run: GatedRun, { work }: Pick<Call, "work">): Scene {
  const shops = shopsOf(journal, run.agentId)
  // No sandbox holds what an agent does by itself.
  return { ...run.scene, ...(!work && { sandbox: undefined }), ...(shops.length > 0 && { shops }) }
}

/** Work that is no command, or that the agent does by itself. */
function ruleOnTool(
  index: RuleIndex,
  action: JudgedAction,
  scene: SceneNow,
  call: Call,
  ran: Ran | undefined,
): Ruling {
  // This work is done on real paths, where nothing is scratch.
  const real = { ...scene, sandbox: undefined }
  const { verdict, ruleIds, actionType } = judge(index, action, real)
  if (ran?.held && verdict !== "deny") {
    // The folders that a file needs come with it.
    const files = ran.held.list.filter(
      ({ entry, kind }) => entry !== "folder" || kind !== "created",
    )
    const changes = judgeChanges(index, action, files, real, "trial")
    if (changes.verdict === "allow") return { verdict, ruleIds }
    return { verdict: changes.verdict, ruleIds: changes.ruleIds }
  }
  const reads = call.work?.kind === "call" && call.work.reads
  if (verdict !== "ask" || !reads || !scene.sandbox) return { verdict, ruleIds, actionType }
  const plan = planCommand(index, action, scene)
  const inSight = plan.trialFolders.some((folder) => isInside(folder, reads))
  const looksFreely = plan.way === "trial" && inSight && plan.namedKeys.length === 0
  return looksFreely ? { verdict: "allow", ruleIds: plan.verdict.ruleIds } : ASK
}

function ruleOnCommand(
  index: RuleIndex,
  action: JudgedAction,
  scene: SceneNow,
  ran: Ran | undefined,
): Ruling {
  const plan = planCommand(index, action, scene)
  const { verdict, ruleIds, actionType } = plan.verdict
  if (!ran?.held || verdict === "deny") {
    const clearances = clearancesOf(plan, scene)
    if (plan.way === "trial") {
      return {
        ...ASK,
        ruleIds,
        ...clearances,
        triedByRule: true,
        startsUnder: clearances.trialClearance,
      }
    }
    const isHeldBack = clearances.clearance.confinement && scene.sandbox === "overlay"
    const startsUnder = verdict === "allow" && isHeldBack ? clearances.clearance : undefined
    return { verdict, ruleIds, actionType, ...clearances, startsUnder }
  }
  const basis = basisOf(plan, ran)
  const changes = judgeChanges(index, action, ran.held.list, scene, basis ?? "trial")
  if (!basis && changes.verdict === "allow") return ASK
  return { verdict: changes.verdict, ruleIds: changes.ruleIds }
}

/** What lets a command's changes land. Null: only the owner's answer to them. */
function basisOf(plan: CommandPlan, { allowedUnseen, clearance }: Ran) {
  if (allowedUnseen) return "allowed_unseen"
  if (plan.way === "words" && plan.verdict.verdict === "allow") return "words"
  // A trial rule does not vouch for a run that saw more than its folders.
  const { sees, folders = [] } = clearance?.confinement ?? {}
  const kept = folders.every((folder) => plan.trialFolders.some((seen) => isInside(seen, folder)))
  return plan.way === "trial" && sees === "folders" && kept ? "trial" : null
}

function clearancesOf(
  plan: CommandPlan,
  { sandbox }: Scene,
): Pick<Judgement, "unconfined" | "clearance" | "trialClearance"> {
  const { folders, namedKeys, plain, unconfined } = plan
  const granted = (confinement: Clearance["confinement"]): Clearance => ({
    confinement,
    plain,
    hosts: plan.hosts,
    keyFiles: namedKeys,
    addresses: [],
  })
  if (unconfined || sandbox === "none") return { unconfined, clearance: granted(null) }
  const wide = {
    folders,
    namedKeys,
    sees: plan.seesOnlyFolders ? "folders" : "everything",
  } as const
  const narrow = { folders: plan.trialFolders, sees: "folders" } as const
  const tried = plan.way === "trial" ? narrow : plan.way === "ask" && plan.mayTry && wide
  return {
    clearance: granted({ ...wide, trial: false }),
    trialClearance: tried ? granted({ ...tried, trial: true }) : undefined,
  }
}
