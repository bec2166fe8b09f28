import type { RuleDraft } from "@reins/protocol"
import { escapePattern } from "../patterns/glob"
import { proposeFor } from "../review/proposals"
import { review } from "../review/review"
import { judgeRequest } from "../sandbox/judge-request"
import type { DryRun, PastRequest, RuleLike, Suggestion } from "../types"
import { ruleKey } from "../verdict/compile-rule"
import { startJudging, withRules } from "../verdict/judging"
import { RuleIndex } from "../verdict/rule-index"
import { runsAnything } from "./drafts"

const ALLOWS_BEFORE_SUGGESTING = 3

/** A request closed by Stop or an instruction was not judged by the owner. */
const ownerDenied = ({ status, decidedBy, closeCause }: PastRequest) =>
  status === "denied" && decidedBy !== "rule" && !closeCause

/** Reads a past request once, to judge it under these rules and any more. */
function replay(request: PastRequest, rules: RuleIndex, now: number) {
  const judging = startJudging(rules, request, { ...request.scene, now })
  const under = (...more: RuleIndex[]) => judgeRequest(more.reduce(withRules, judging))
  return { scene: judging.host.scene, actionType: judging.action.actionType, under }
}

/** What the drafts would have answered in an agent's history. Leave the edited rule out of `rules`. */
export function dryRun<Request extends PastRequest>(
  drafts: readonly RuleDraft[],
  rules: readonly RuleLike[],
  history: readonly Request[],
  now: number,
): DryRun<Request> {
  const existing = new RuleIndex(rules)
  const added = new RuleIndex(drafts)
  const run: DryRun<Request> = { covered: [], denied: [] }
  for (const request of history) {
    const { scene, actionType, under } = replay(request, existing, now)
    const before = under()
    const after = under(added).verdict.verdict
    if (after === before.verdict.verdict) continue
    run.covered.push(request)
    if (after !== "allow" || !ownerDenied(request)) continue

    // The widest exception that leaves something of the drafts: `git push *` inside `git *`.
    const proposals = before.uncovered.flatMap((need) => proposeFor(need, scene) ?? [])
    const isDraft = ({ pattern }: RuleDraft) => drafts.some((draft) => draft.pattern === pattern)
    const candidates = [
      ...proposals.map(({ draft }) => draft),
      ...proposals.flatMap(({ choices }) => choices[0]?.draft ?? []),
    ]
    const whole = { actionType, pattern: escapePattern(request.target) }
    const exception = candidates
      .filter((draft) => !isDraft(draft))
      .map(asException)
      .find((rule) => {
        return under(added, new RuleIndex([rule])).verdict.verdict === "ask"
      })
    run.denied.push({ request, exception: exception ?? asException(whole) })
  }
  return run
}

function asException({ actionType, pattern, methods }: RuleDraft): RuleDraft {
  return { actionType, pattern, effect: "ask", ...(methods && { methods }) }
}

/** Rules for what the owner has allowed three times and never denied, the most allowed first. */
export function suggestRules(
  history: readonly PastRequest[],
  rules: readonly RuleLike[],
  now: number,
): Suggestion[] {
  const index = new RuleIndex(rules)
  const kinds = new Map<string, Suggestion>()
  for (const request of history) {
    if (request.status !== "allowed") continue
    const { agentId, id, scene } = request
    for (const { draft } of review(index, request, { ...scene, now }).proposals) {
      const key = JSON.stringify([agentId, ruleKey(draft), draft.scriptPins])
      const kind = kinds.get(key) ?? { agentId, draft, requestIds: [] }
      kind.requestIds.push(id)
      kinds.set(key, kind)
    }
  }
  const denials = history
    .filter(ownerDenied)
    .map((request) => ({ request, ...replay(request, new RuleIndex(), now) }))
  const wasDenied = ({ agentId, draft }: Suggestion) => {
    const added = new RuleIndex([draft])
    return denials.some(
      ({ request, under }) =>
        request.agentId === agentId &&
        under(added).verdict.parts.some((part) => part.ruleIds.length > 0),
    )
  }
  return [...kinds.values()]
    .filter(({ requestIds }) => requestIds.length >= ALLOWS_BEFORE_SUGGESTING)
    .filter((kind) => !runsAnything(kind.draft) && !wasDenied(kind))
    .sort((one, other) => other.requestIds.length - one.requestIds.length)
}
