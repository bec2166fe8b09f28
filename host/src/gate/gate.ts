import { Refusal, type Action, type CloseCause } from "@reins/protocol"
import type { HeldChanges } from "../changes"
import type { GateAnswer } from "../driver/driver"
import type { Work } from "../driver/work"
import type { Executor } from "../executor/executor"
import type { Grant } from "../executor/types"
import { causeOf } from "../text/cause"
import { Call } from "./call"
import { DenialCount } from "./denial-count"
import { resolveNames } from "./host-probe"
import { Ledger } from "./ledger"
import type { GatedRun, GateServices } from "./parts"
import { PendingRequests } from "./pending-requests"
import { checkAction } from "./request"
import { admit, admitAfterTrial, catchUp } from "./steps/admit"
import { decide, decideChanges, judge } from "./steps/decide"
import { execute } from "./steps/execute"
import { land } from "./steps/land"
import { Halt, StartOver, type Passage } from "./steps/passage"

/**
 * Every action of a run passes here, and `attempt` is its whole way. Whatever goes wrong, the answer
 * is no. An allow is on disk before anything comes of it.
 */
export class Gate implements Passage {
  readonly ledger: Ledger
  readonly denials: DenialCount
  readonly requests: PendingRequests
  shut?: Promise<unknown>
  private readonly calls = new Set<Call>()

  constructor(
    readonly services: GateServices,
    readonly run: GatedRun,
    readonly executor: Executor,
    denials: number,
  ) {
    this.ledger = new Ledger(services, run)
    this.denials = new DenialCount(services, run, denials)
    this.requests = new PendingRequests(services, run, this.ledger, this.execute)
    run.inbox.on("unread", () => this.calls.forEach((call) => (call.overtaken = true)))
  }

  /** Without `work`, an allow is only a permission, and the agent acts by itself. */
  async pass(given: Action, work?: Work, signal?: AbortSignal): Promise<GateAnswer> {
    const action = checkAction(given)
    for (let attempt = 1, tryFirst = false; ; attempt++) {
      const call = new Call(action, work, attempt, signal)
      call.execution = await this.executor.prepare(work)
      this.calls.add(call)
      try {
        return await this.attempt(call, tryFirst)
      } catch (error) {
        if (!(error instanceof StartOver)) return this.answerTo(error, call)
        tryFirst = error.tryFirst
      } finally {
        this.calls.delete(call)
        call.end()
      }
    }
  }

  private async attempt(call: Call, tryFirst: boolean): Promise<GateAnswer> {
    call.addresses = await resolveNames(call.action)
    await catchUp(this)
    admit(this, call)
    let judgement = judge(this, call)

    if (judgement.trialGrant && (judgement.triedByRule || tryFirst)) {
      await this.execute(call, judgement.trialGrant)
      await catchUp(this)
      admitAfterTrial(this, call)
      judgement = judge(this, call)
    }

    await decide(this, call, judgement)
    const { addresses } = judgement.grant
    if (!call.work) return { outcome: "allowed", callId: call.id, addresses }

    const changesAreDecided = call.execution && call.ownerAllowed !== "words"
    if (!call.execution) await this.execute(call, judgement.grant)
    if (!changesAreDecided) await decideChanges(this, call)

    call.landing = land(this, call)
    return { outcome: "allowed", callId: call.id, addresses, result: await call.landing }
  }

  /** Closes every pending request, and ends every command. Changes that have begun to land, land. */
  withdrawAll(cause: CloseCause): void {
    for (const call of this.calls) call.withdraw(cause)
  }

  /** Interrupts whatever is under way, and lets nothing pass until `work` is done. */
  shutWhile<Result>(work: () => Promise<Result>): Promise<Result> {
    this.withdrawAll("interrupted")
    const result = this.landed().then(work)
    this.shut = result.catch(() => {}).then(() => (this.shut = undefined))
    return result
  }

  async landed(): Promise<void> {
    await Promise.allSettled([...this.calls].map(({ landing }) => landing))
  }

  /** A call's changes, while they are held back. */
  heldBy(callId: string): HeldChanges | undefined {
    return [...this.calls].find(({ id }) => id === callId)?.execution?.held
  }

  private readonly execute = (call: Call, grant: Grant, signal?: AbortSignal) =>
    execute(this, call, grant, (action, ended) => this.pass(action, undefined, ended), signal)

  private answerTo(error: unknown, call: Call): GateAnswer {
    if (error instanceof Halt) return error.answer
    if (error instanceof Refusal) throw error
    const reason = `Denied: Reins could not judge or record this (${causeOf(error)})`
    this.ledger.output(call, { text: reason, failed: true })
    return { outcome: "denied", callId: call.id, reason, pause: true }
  }
}
