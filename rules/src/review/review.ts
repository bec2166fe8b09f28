import { isCommand } from "../needs/needs"
import { EACH_TIME } from "../needs/reasons"
import { hasMark } from "../patterns/marks"
import { liesIn, shortenHome } from "../places/paths"
import { asJudged } from "../sandbox/change-groups"
import { judgeRequest, type RequestVerdict } from "../sandbox/judge-request"
import { canBeTried, placesToOpen } from "../sandbox/trial-cover"
import type { JudgedAction, Proposal, Review, SceneNow } from "../types"
import { isCoverable, writeRuleFor } from "../verdict/cover"
import { startJudging, withRules, type Judging } from "../verdict/judging"
import type { RuleIndex } from "../verdict/rule-index"
import { trialDraft, workDrafts } from "./folder-choices"
import { proposal } from "./proposal"
import { foldersFor, merged, proposeParts, proposeWhole } from "./proposals"
import { risksOf } from "./risks"
import { whyAsked } from "./why-asked"
import { proposeChanges, writeDraft } from "./write-proposals"

const MOST_REWRITES = 10
const MOST_OUTPUTS = 5
const UNKNOWN_WRITES =
  "If it changes a file that exists, that will still be asked. Try it first shows which files."

/** The verdict, with the risks and the rules that Always Allow would save. */
export function review(index: RuleIndex, action: JudgedAction, scene: SceneNow): Review {
  const judging = startJudging(index, action, scene)
  const judgement = judgeRequest(judging)
  const { verdict } = judgement
  const asks = verdict.verdict === "ask"
  const found = asks ? propose(judging, judgement) : []
  const proposals = typeof found === "string" ? [] : found
  const isOneOff = judging.reading.oneOff === true && judgement.way === "trial"
  return {
    ...verdict,
    risks: risksOf(judging),
    why: asks ? whyAsked(judging, judgement) : [],
    proposals,
    noProposalReason: typeof found === "string" ? found : null,
    stillAsks: proposals.length > 0 && mayWriteUnseen(judging) ? UNKNOWN_WRITES : null,
    offersChoice: proposals.some(({ draft }) => draft.trial || isOneOff),
  }
}

/** The first set of rules that is seen to cover the request, or why there is none. */
function propose(
  judging: Judging,
  { verdict, uncovered, way, uncoveredWrites = [] }: RequestVerdict,
): Proposal[] | string {
  if (verdict.reason === EACH_TIME) return EACH_TIME
  const exception = verdict.parts.find((part) => part.verdict === "ask" && part.ruleIds.length > 0)
  if (exception) return exception.reason
  const { reading, host } = judging
  const rewrites = uncoveredWrites.filter((write) => write.rewrites)
  if (rewrites.length > MOST_REWRITES || rewrites.some(({ path }) => hasMark(path)))
    return "It rewrites too many files for rules to name each one"
  const barrier = uncovered.find((need) => !isCoverable(need))
  const byParts = () => (barrier ? null : proposeParts(uncovered, host.scene))
  const byWhole = () => (barrier ? null : proposeWhole(reading, host.scene))
  const byTrial = () => (way === "ask" ? proposeTrial(judging) : null)
  const byFiles = () => (rewrites.length > 0 ? merged(proposeChanges(rewrites, host.scene)) : null)
  const ways = reading.oneOff ? [byTrial, byParts, byWhole] : [byParts, byTrial, byWhole]
  for (const first of [byFiles, ...ways]) {
    const proposals = first()
    const all = proposals && withWrites(judging, proposals)
    if (all) return withOutputs(judging, all)
  }
  return barrier?.kind === "doubt" ? barrier.reason : "No rule could cover this request"
}

function proposeTrial(judging: Judging): Proposal[] | null {
  if (judging.action.actionType !== "shell_command" || !canBeTried(judging)) return null
  const { host, reading } = judging
  const { folder, home } = host.scene
  const paths = placesToOpen(judging).filter((path) => !liesIn(path, folder))
  const folders = [
    ...reading.needs.filter(isCommand).flatMap((need) => need.folders),
    ...paths.filter((path) => host.kindOf(path) === "folder"),
  ]
  const others = paths.length > 0 ? foldersFor({ paths, folders }, host.scene) : []
  return (
    others && [proposal(trialDraft([...new Set([shortenHome(folder, home), ...others])]), null)]
  )
}

/** Adds the write rules that the request's changes still need; null unless all of it is then covered. */
function withWrites(judging: Judging, first: Proposal[]): Proposal[] | null {
  const { scene } = judging.host
  const under = (proposals: Proposal[]) =>
    judgeRequest(
      withRules(
        judging,
        proposals.map(({ draft }) => draft),
      ),
    )
  let proposals: Proposal[] | null = first
  let { verdict, way, uncoveredWrites = [] } = under(first)
  const writesHere = uncoveredWrites.some(({ path }) => liesIn(path, scene.folder))
  if (way === "trial" && judging.reading.oneOff && writesHere && scene.folder !== "/") {
    proposals = [...first, ...workDrafts(scene).map((draft) => proposal(draft, null))]
    ;({ verdict, way, uncoveredWrites = [] } = under(proposals))
  }
  if (way !== "ask" && uncoveredWrites.length > 0) {
    proposals = merged([...proposals, ...proposeChanges(uncoveredWrites, scene)])
    if (proposals) verdict = under(proposals).verdict
  }
  return verdict.verdict === "allow" ? proposals : null
}

const runsScript = ({ reading }: Judging) =>
  !reading.oneOff && reading.needs.some((need) => isCommand(need) && need.script)

const mayWriteUnseen = ({ action, reading, host }: Judging) =>
  !action.changes &&
  host.scene.sandbox !== undefined &&
  !reading.unconfined &&
  reading.needs.some((need) => isCommand(need) && need.untold)

/** A script may create a file freely, but its next run changes that file, which needs a rule. */
function withOutputs(judging: Judging, proposals: Proposal[]): Proposal[] {
  const { action, host } = judging
  const { counts, items = [] } = action.changes ?? {}
  if (!counts || counts.created > MOST_OUTPUTS || !runsScript(judging)) return proposals
  const { lookup } = withRules(
    judging,
    proposals.map(({ draft }) => draft),
  )
  const outputs = items
    .filter(({ kind, entry }) => kind === "created" && !entry)
    .map(({ path }) => asJudged(path, host))
    .filter((path) => !judging.isScratch(path) && !writeRuleFor(path, true, lookup))
    .map((path) => proposal(writeDraft(path, host.scene), null))
  return merged([...proposals, ...outputs]) ?? proposals
}
