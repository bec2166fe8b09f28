import type { Call } from "../call"
import { resolveNames } from "../host-probe"
import { factsAbout } from "../judge-call"
import { allows } from "../outcomes"
import { startOver, type At, type CallState } from "../states"
import { CHANGED, wordDecision } from "../wording"
import { halt, type Passage } from "./passage"

/** Puts the request before the owner, unless its changes could no longer land. */
export async function ask(
  { run, ledger, requests }: Passage,
  call: Call,
  { pending, ran }: At<"asking">,
): Promise<CallState> {
  const mayRunAgain = call.work?.kind === "command" && call.mayRunAgain && !ran?.irreversible
  if (mayRunAgain && ran?.held && (await ran.held.isStale())) {
    ledger.decide(call, CHANGED)
    return startOver(ran.allowedUnseen)
  }
  const request = requests.raise(call, pending, ran?.held ? null : factsAbout(run, call))
  if (ran?.held) request.trial = "shown"
  return { at: "waiting", request, ran }
}

export async function wait(call: Call, { request, ran }: At<"waiting">): Promise<CallState> {
  await request.stirred()
  if (request.outcome && allows(request.outcome)) call.addresses = await resolveNames(call.action)
  return { at: "woken", request, ran }
}

export function wake(passage: Passage, call: Call, { request, ran }: At<"woken">): CallState {
  if (!request.outcome) return { at: "judging", standing: { is: "asked", request }, ran }
  const { services, run, requests, denials } = passage
  const outcome = requests.conclude(call, request)
  if (allows(outcome)) return { at: "judging", standing: { is: "answered", request, outcome }, ran }
  denials.note(outcome)
  const rules = services.rules.named(run.agentId, outcome.ruleIds)
  return halt(passage, call, wordDecision(outcome, rules), { ran })
}
