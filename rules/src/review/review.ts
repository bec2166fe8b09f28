import { HostView } from "../places/host-view"
import type { JudgedAction, Proposal, Review, SceneNow } from "../types"
import { isCoverable } from "../verdict/cover"
import { judgeReading } from "../verdict/judge"
import { Lookup } from "../verdict/lookup"
import { readAction } from "../reading/read-action"
import { EACH_TIME } from "../needs/reasons"
import { RuleIndex } from "../verdict/rule-index"
import { proposeParts, proposeWhole } from "./proposals"
import { risksOf } from "./risks"

/** The verdict, with the risks and the rules that Always Allow would save. */
export function review(index: RuleIndex, action: JudgedAction, setting: SceneNow): Review {
  const host = new HostView(setting)
  const { scene } = host
  const tables = index.tablesFor(scene)
  const reading = readAction(action, host)
  const lookup = new Lookup([tables], action.agentId, setting.now, host)
  const { verdict, uncovered } = judgeReading(action, reading, lookup, scene)
  const risks = risksOf(reading, scene)
  const without = (noProposalReason: string | null) => ({
    ...verdict,
    risks,
    proposals: [],
    noProposalReason,
  })

  if (verdict.verdict !== "ask") return without(null)
  if (verdict.reason === EACH_TIME) return without(EACH_TIME)
  const exception = verdict.parts.find((part) => part.verdict === "ask" && part.ruleIds.length > 0)
  if (exception) return without(exception.reason)
  const barrier = uncovered.find((need) => !isCoverable(need))
  if (barrier?.kind === "doubt") return without(barrier.reason)

  const covers = (proposals: Proposal[]) => {
    const added = new RuleIndex(proposals.map(({ draft }) => draft)).tablesFor(scene)
    const both = new Lookup([tables, added], action.agentId, setting.now, host)
    return judgeReading(action, reading, both, scene).verdict.verdict === "allow"
  }
  for (const propose of [() => proposeParts(uncovered, scene), () => proposeWhole(reading)]) {
    const proposals = propose()
    if (proposals && covers(proposals))
      return { ...verdict, risks, proposals, noProposalReason: null }
  }
  return without("No rule could cover this request")
}
