import { isDeepStrictEqual } from "node:util"
import type { ApprovalRequest, RequestOutcome } from "@reins/protocol"
import type { Call } from "../call"
import { factsAbout, judgeCall, type Judgement } from "../judge-call"
import { allows, requestFor } from "../request"
import { CHANGED, DROPPED, wordDecision } from "../wording"
import { catchUp } from "./admit"
import { halt, StartOver, type Passage } from "./passage"

export const judge = ({ services, run }: Passage, call: Call) => judgeCall(services, run, call)

/** Returns only once the rules or the owner have allowed the call, and that is on disk. */
export async function decide(passage: Passage, call: Call, judgement: Judgement): Promise<void> {
  const { services, run, ledger, denials } = passage
  const request = requestFor(call, judgement, run, services.clock.now())
  // Nothing comes of a command that is held back until its changes are judged too.
  const isHeldBack = judgement.grant.confinement && run.scene.sandbox === "overlay"
  if (isHeldBack && request.status === "auto_allowed") {
    denials.note(request)
    call.deferred = request
    return
  }
  const answered = request.status === "pending" ? undefined : request
  const stale = !answered && isStaleAlready(call)
  if (stale && (await stale)) {
    ledger.decide(call, CHANGED)
    throw new StartOver(call.ownerAllowed !== undefined)
  }
  const outcome = answered ?? (await ask(passage, call, request))
  denials.note(outcome)
  const decision = wordDecision(outcome, services.rules.named(run.agentId, outcome.ruleIds))
  if (!allows(outcome)) halt(passage, call, decision, answered)
  ledger.decide(call, decision, answered)
}

/** For a command that was allowed by its words alone, and has now run. */
export async function decideChanges(passage: Passage, call: Call): Promise<void> {
  const { ledger } = passage
  const { held } = call.execution!
  if (!held?.list.length) return ledger.recordDeferred(call)
  await catchUp(passage)
  if (call.withdrawn) {
    ledger.recordDeferred(call)
    call.execution = { ...call.execution, held: undefined, result: DROPPED }
    return held.discard()
  }
  const judgement = judge(passage, call)
  const { request } = call
  const isCounted = (ruleId: string) => call.ruleIds.includes(ruleId)
  if (request && judgement.verdict === "allow" && judgement.ruleIds.every(isCounted)) return
  if (request) ledger.continueApart(call)
  call.deferred = undefined
  await decide(passage, call, judgement)
}

/** The owner is not asked about changes that could no longer land. */
function isStaleAlready({ work, execution, mayRunAgain }: Call): Promise<boolean> | undefined {
  if (work?.kind !== "command" || !mayRunAgain || execution?.irreversible) return
  return execution?.held?.isStale()
}

async function ask(
  passage: Passage,
  call: Call,
  request: ApprovalRequest,
): Promise<RequestOutcome> {
  const shown = call.execution ? null : factsAbout(passage.run, call)
  const { outcome, isCurrent } = await passage.requests.ask(call, request)
  if (!allows(outcome)) return outcome

  // Held changes check their own files as they land.
  const isHeld = call.execution?.held !== undefined
  const hasMoved = !isHeld && !isDeepStrictEqual(shown, factsAbout(passage.run, call))
  const byRule = outcome.decidedBy === "rule"
  const verdict = byRule || isHeld ? judge(passage, call).verdict : "ask"
  if (hasMoved || (byRule && verdict !== "allow")) {
    if (call.execution?.irreversible) halt(passage, call, CHANGED)
    passage.ledger.decide(call, CHANGED)
    throw new StartOver()
  }
  const sawChanges = call.work?.kind !== "command" || (isHeld && isCurrent && verdict !== "deny")
  if (!byRule) call.ownerAllowed = sawChanges ? "changes" : "words"
  call.ruleIds = outcome.ruleIds
  return outcome
}
