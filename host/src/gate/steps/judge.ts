import { isDeepStrictEqual } from "node:util"
import type { Call } from "../call"
import { factsAbout, judgeCall, type Judgement } from "../judge-call"
import { limitDenial } from "../purchases"
import { findingsOf, requestFor } from "../request"
import { hasRun, startOver, type At, type CallState, type Is, type Ran } from "../states"
import { CHANGED, HELD_BACK, wordDecision } from "../wording"
import { halt, type Passage } from "./passage"

interface Judged {
  passage: Passage
  call: Call
  ran: Ran | undefined
  judgement: Judgement
}

/** The one place where rules are asked. What follows rests on what was said of the call before. */
export function judge(passage: Passage, call: Call, { standing, ran }: At<"judging">): CallState {
  const judgement = judgeCall(passage.services, passage.run, call, ran)
  const judged = { passage, call, ran, judgement }
  switch (standing.is) {
    case "open":
    case "started":
      return whileOpen(judged, standing)
    case "asked":
      return whileAsked(judged, standing)
    case "answered":
      return onceAnswered(judged, standing)
    case "allowed":
      return onceAllowed(judged, standing)
  }
}

/** It has no request yet: rules begin it, answer it, or leave it to the owner. */
function whileOpen(judged: Judged, standing: Is<"open" | "started">): CallState {
  const { passage, call, ran, judgement } = judged
  const { services, run, ledger, denials } = passage
  const { startsUnder, trialClearance } = judgement
  const requestAs = (verdict: Judgement["verdict"]) =>
    requestFor(call, { ...judgement, verdict }, ran, run, services.clock.now())

  if (startsUnder && !hasRun(ran)) {
    const approval = requestAs("allow")
    return { at: "running", standing: { is: "started", approval }, clearance: startsUnder }
  }
  if (standing.is === "open" && standing.tryFirst && trialClearance && !ran) {
    return { at: "running", standing, clearance: trialClearance }
  }
  const overLimit = judgement.verdict === "ask" && limitDenial(call, judgement.spending)
  if (overLimit) {
    const request = { ...requestAs("deny"), ruleId: null, ruleIds: [], rules: [] }
    denials.note(request)
    return halt(passage, call, overLimit, { ran, request })
  }
  const request = requestAs(judgement.verdict)
  if (judgement.verdict === "ask") return { at: "asking", pending: request, ran }
  denials.note(request)
  const decision = wordDecision(request, judgement.rules)
  if (judgement.verdict === "deny") return halt(passage, call, decision, { ran, request })
  ledger.decide(call, decision, request)
  return goAhead(judged, { is: "allowed", byOwner: false, ruleIds: request.ruleIds }, true)
}

/** Its request waits: a trial begins or has ended, or the rules have changed. */
function whileAsked({ passage, call, ran, judgement }: Judged, standing: Is<"asked">): CallState {
  const { request } = standing
  const { verdict, ruleIds, trialClearance, triedByRule } = judgement
  const { ledger } = passage
  const amend = (trial?: "running") => {
    const findings = findingsOf(call, judgement, ran)
    const revision = request.nextRevision()
    const amendment = { ...findings, trial: trial ?? findings.trial, revision }
    ledger.tell({ type: "request.amended", requestId: call.id, amendment })
  }

  const isWanted = request.trial === "wanted"
  if (trialClearance && !hasRun(ran) && (isWanted || (triedByRule && !call.overtaken))) {
    request.trial = "begun"
    amend("running")
    return { at: "running", standing, clearance: trialClearance }
  }
  if (isWanted || request.trial === "begun") {
    request.trial = "shown"
    amend()
  }
  const isCovered = verdict === "deny" || (verdict === "allow" && !call.overtaken)
  if (isCovered && ruleIds.length > 0) {
    const covered = { allow: verdict === "allow", ruleIds, revision: request.revision }
    ledger.tell({ type: "request.covered", requestId: call.id, ...covered })
  }
  return { at: "waiting", request, ran }
}

/** An allow has come. It holds only for what was shown. */
function onceAnswered(judged: Judged, { request, outcome }: Is<"answered">): CallState {
  const { passage, call, ran, judgement } = judged
  const { services, run, ledger, denials } = passage
  const byOwner = outcome.decidedBy !== "rule"
  const hasMoved = !ran?.held && !isDeepStrictEqual(request.facts, factsAbout(run, call))
  if (hasMoved || (!byOwner && judgement.verdict !== "allow")) {
    ledger.tell({ type: "request.closed", requestId: call.id, cause: "changed" })
    if (ran?.irreversible) return halt(passage, call, CHANGED, { ran })
    ledger.decide(call, CHANGED)
    return startOver()
  }
  // Another purchase, or a lower limit, may have come while this one waited.
  const overLimit = limitDenial(call, judgement.spending)
  if (overLimit) {
    ledger.tell({ type: "request.closed", requestId: call.id, cause: "over_limit" })
    return halt(passage, call, overLimit, { ran })
  }
  if (judgement.actionType === "purchase") ledger.notePurchase(call)
  denials.note(outcome)
  ledger.decide(call, wordDecision(outcome, services.rules.named(run.agentId, outcome.ruleIds)))
  // A command runs once, so an allow of its words takes over the trial that was under way.
  const sawChanges = request.trial !== "begun" && (outcome.revision ?? 0) === request.revision
  const isSettled = !byOwner || (sawChanges && judgement.verdict !== "deny")
  const standing = { is: "allowed", byOwner, ruleIds: outcome.ruleIds } as const
  judgement.clearance.corrections = outcome.corrections
  const answered = { ...judged, ran: ran && { ...ran, except: outcome.except } }
  return goAhead(answered, standing, isSettled || call.work?.kind !== "command")
}

/** Its words were allowed, and it has run. Changes that need more get a request of their own. */
function onceAllowed({ passage, call, ran, judgement }: Judged, allowed: Is<"allowed">): CallState {
  const needsNoMore = judgement.ruleIds.every((id) => allowed.ruleIds.includes(id))
  if (judgement.verdict === "allow" && needsNoMore) {
    return { at: "landing", ran: ran!, byOwner: allowed.byOwner }
  }
  passage.ledger.output(call, { text: HELD_BACK })
  return { at: "handedOn", next: { at: "judging", standing: { is: "open" }, ran } }
}

/** An allow is on record. With `coversChanges`, it was given to the changes that are held. */
function goAhead(judged: Judged, standing: Is<"allowed">, coversChanges: boolean): CallState {
  const { call, ran, judgement } = judged
  const { clearance } = judgement
  const { byOwner } = standing
  if (!call.work) {
    const { addresses } = clearance
    return { at: "ended", answer: { outcome: "allowed", callId: call.id, addresses } }
  }
  if (!hasRun(ran)) return { at: "running", standing, clearance }
  if (coversChanges) return { at: "landing", ran, byOwner }
  return { at: "finished", standing, ran: { ...ran, allowedUnseen: true } }
}
