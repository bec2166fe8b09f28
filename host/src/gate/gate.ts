import { randomUUID } from "node:crypto"
import { isDeepStrictEqual } from "node:util"
import {
  AGENT_IS_STOPPED,
  LIMITS,
  Refusal,
  type Action,
  type ApprovalRequest,
  type CloseCause,
  type HostFacts,
  type RequestOutcome,
} from "@reins/protocol"
import type { GateAnswer } from "../driver/driver"
import type { Run } from "../runs/run"
import type { Services } from "../runs/services"
import { resolveNames, type Addresses } from "./host-probe"
import { CHANGED, closedOutcome, decisionOf, PAUSED, RETURNED, type Decision } from "./ledger"
import { allows, checkAction, requestFor } from "./request"
import { factsAbout, type Reading } from "./rule-book"

const DENIALS_BEFORE_PAUSE = 3

/** One action on its way through the gate. */
interface Call {
  id: string
  action: Action
  addresses: Addresses
  signal: AbortSignal | undefined
}

interface Waiting {
  call: Call
  /** Set once the request is answered or closed. It can still be withdrawn until it is acted on. */
  outcome: RequestOutcome | null
  /** The host closed it, and the relay has to be told. */
  closedHere: boolean
  /** An instruction came after it was raised. Read or not, only the owner's hand allows it now. */
  overtaken?: boolean
  wake: () => void
}

/**
 * Every action of a run passes here: stopped? unread instruction? rules? else ask, and wait.
 * Whatever goes wrong, the answer is no. An allow is on disk before it is returned.
 */
export class Gate {
  private readonly waiting = new Map<string, Waiting>()

  constructor(
    private readonly services: Services,
    private readonly run: Run,
    private denials: number,
  ) {
    run.inbox.on("read", () => this.countDenials(0))
    run.inbox.on("unread", () => this.waiting.forEach((waiting) => (waiting.overtaken = true)))
  }

  get paused(): boolean {
    return this.denials >= DENIALS_BEFORE_PAUSE
  }

  get pendingIds(): string[] {
    return [...this.waiting].filter(([, { outcome }]) => !outcome).map(([id]) => id)
  }

  async pass(given: Action, signal?: AbortSignal): Promise<GateAnswer> {
    const action = checkAction(given)
    for (;;) {
      const id = randomUUID()
      try {
        const answer = await this.attempt({
          id,
          action,
          signal,
          addresses: await resolveNames(action),
        })
        if (answer) return answer
      } catch (error) {
        if (error instanceof Refusal) throw error
        const reason = `Denied: Reins could not judge or record this (${(error as Error).message})`
        this.run.context.step({ kind: "output", text: reason, failed: true })
        return { outcome: "denied", callId: id, reason, pause: true }
      }
    }
  }

  /** The relay's answer. One for a request that this run is not waiting on changes nothing. */
  answer(requestId: string, outcome: RequestOutcome): void {
    const waiting = this.waiting.get(requestId)
    if (!waiting || waiting.outcome) return
    waiting.outcome = outcome
    waiting.wake()
  }

  withdrawAll(cause: CloseCause): void {
    for (const waiting of this.waiting.values()) this.close(waiting, cause)
  }

  /** After a change of rules: asks the relay to settle the requests that they now answer. */
  offerCovered(): void {
    const { agentId } = this.run
    const { journal } = this.services
    for (const { call, outcome, overtaken } of this.waiting.values()) {
      if (outcome) continue
      const { verdict, ruleIds } = this.read(call)
      const allow = verdict === "allow"
      if (verdict === "ask" || ruleIds.length === 0 || (allow && overtaken)) continue
      journal.later(() =>
        journal.record(agentId, { type: "request.covered", requestId: call.id, allow, ruleIds }),
      )
    }
  }

  /** Null: start again. Nothing is awaited between the last checks and the answer. */
  private async attempt(call: Call): Promise<GateAnswer | null> {
    const { link, journal, clock } = this.services
    link.refresh()
    for (let hold; this.run.live && (hold = link.catchingUp());) {
      await Promise.race([hold, this.run.ended])
    }
    if (!this.run.live) return this.refuse(call, AGENT_IS_STOPPED)
    if (this.run.inbox.hasUnread) return this.conclude(call, RETURNED, this.opening(call))
    if (call.signal?.aborted) return this.refuse(call, "Withdrawn before it was asked")
    if (this.paused) return this.conclude(call, PAUSED, this.opening(call))

    const reading = this.read(call)
    const request = requestFor(call.id, call.action, reading, this.run, clock.now())
    const opening = this.opening(call, request)
    if (request.status !== "pending") return this.decide(call, request, opening)

    if (this.waiting.size >= LIMITS.pendingPerAgent) {
      throw new Refusal("over_limit", `At most ${LIMITS.pendingPerAgent} requests can be pending`)
    }
    const shown = factsAbout(call.action, this.run.scene, call.addresses)
    journal.commit(() => {
      opening()
      journal.sql("insert into pending_requests values (?, ?)").run(call.id, request.agentId)
    })

    const waiting: Waiting = { call, outcome: null, closedHere: false, wake: () => {} }
    const giveUp = () => this.close(waiting, "run_ended")
    const expiresAt = Date.parse(request.expiresAt)
    const cancelExpiry = clock.after(expiresAt - clock.now(), () =>
      this.close(waiting, "timed_out"),
    )
    this.waiting.set(call.id, waiting)
    call.signal?.addEventListener("abort", giveUp)
    try {
      await new Promise<void>((resolve) => (waiting.wake = resolve))
      if (allows(waiting.outcome!)) call.addresses = await resolveNames(call.action)
    } finally {
      cancelExpiry()
      call.signal?.removeEventListener("abort", giveUp)
      this.waiting.delete(call.id)
    }

    // A computer that slept can get an old allow before its own timer fires.
    if (clock.now() >= expiresAt) this.close(waiting, "timed_out")
    const byRule = waiting.outcome!.decidedBy === "rule"
    if (byRule && waiting.overtaken) this.close(waiting, "interrupted")
    return this.settle(waiting, shown)
  }

  private settle({ call, outcome, closedHere }: Waiting, shown: HostFacts): GateAnswer | null {
    const { journal } = this.services
    const cause = closedHere && outcome!.closeCause
    journal.later(() => {
      journal.sql("delete from pending_requests where id = ?").run(call.id)
      if (!cause) return
      journal.record(this.run.agentId, { type: "request.closed", requestId: call.id, cause })
    })
    if (allows(outcome!)) {
      const uncovered = outcome!.decidedBy === "rule" && this.read(call).verdict !== "allow"
      const facts = factsAbout(call.action, this.run.scene, call.addresses)
      if (uncovered || !isDeepStrictEqual(shown, facts)) {
        this.conclude(call, CHANGED)
        return null
      }
    }
    return this.decide(call, outcome!)
  }

  /** A denial stands; an allow gives way until it has been acted on. */
  private close(waiting: Waiting, cause: CloseCause): void {
    if (waiting.outcome && !allows(waiting.outcome)) return
    waiting.outcome = closedOutcome(cause)
    waiting.closedHere = true
    waiting.wake()
  }

  private decide(call: Call, outcome: RequestOutcome, opening?: () => void): GateAnswer {
    const { decidedBy, closeCause, ruleIds } = outcome
    const note = decidedBy === "user" && outcome.note
    // A script cannot invent variants, and a rule that denies it troubles no one.
    const troublesNoOne = decidedBy === "rule" && !this.run.definition
    const withdrawn = closeCause !== null && closeCause !== "timed_out"
    if (allows(outcome) || note) this.countDenials(0)
    else if (!troublesNoOne && !withdrawn) this.countDenials(this.denials + 1)

    const decision = decisionOf(outcome, this.services.rules.named(this.run.agentId, ruleIds))
    const answer = this.conclude(call, decision, opening)
    return answer.outcome === "denied" && note ? { ...answer, note } : answer
  }

  private conclude(call: Call, decision: Decision, opening?: () => void): GateAnswer {
    const { journal, clock } = this.services
    const callId = call.id
    const closing = this.run.transcript.writer({ kind: "decision", callId, ...decision })
    const write = () => {
      opening?.()
      closing()
    }
    if (decision.outcome === "allowed" || decision.outcome === "auto_allowed") {
      journal.commit(() => {
        write()
        journal.saveSetting("clock", clock.save())
      })
      const [addresses] = call.action.actionType === "network_call" ? call.addresses.values() : []
      return { outcome: "allowed", callId, ...(addresses && { addresses }) }
    }
    journal.later(write)
    if (decision.outcome === "returned") return { outcome: "returned", callId }
    return this.refuse(call, decision.text)
  }

  private refuse({ id }: Call, reason: string): GateAnswer {
    return { outcome: "denied", callId: id, reason, pause: this.paused }
  }

  /** The write that puts a call in the transcript, and its request before the relay. */
  private opening({ id, action }: Call, request?: ApprovalRequest): () => void {
    const { actionType, target, moreTargets = [] } = action
    const text = [target, ...moreTargets].join("\n")
    const step = this.run.transcript.writer({ kind: "tool_call", callId: id, actionType, text })
    return () => {
      step()
      if (request) this.services.journal.record(request.agentId, { type: "request", request })
    }
  }

  private read({ action, addresses }: Call): Reading {
    return this.services.rules.read(this.run.agentId, action, this.run.scene, addresses)
  }

  private countDenials(denials: number): void {
    if (denials === this.denials) return
    this.denials = denials
    this.services.journal.later(() => this.services.roster.saveDenials(this.run.agentId, denials))
  }
}
