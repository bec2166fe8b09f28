import { Refusal, type Action, type CloseCause } from "@reins/protocol"
import type { HeldChanges } from "../changes"
import type { GateAnswer } from "../driver/driver"
import type { Work } from "../driver/work"
import type { Executor } from "../executor/executor"
import { causeOf } from "../text/cause"
import { maskAction } from "../secrets/mask-action"
import { Call } from "./call"
import { DenialCount } from "./denial-count"
import { Ledger } from "./ledger"
import type { GatedRun, GateServices } from "./parts"
import { PendingRequests } from "./pending-requests"
import { checkAction } from "./request"
import { heldIn, type CallState } from "./states"
import { admit, arrive } from "./steps/arrive"
import { ask, wait, wake } from "./steps/ask"
import { judge } from "./steps/judge"
import { land } from "./steps/land"
import type { Passage } from "./steps/passage"
import { finish, run } from "./steps/run"

/**
 * Every action of a run passes here, and `move` is its whole way. Whatever goes wrong, the answer is
 * no. An allow is on disk before anything comes of it.
 */
export class Gate implements Passage {
  readonly ledger: Ledger
  readonly denials: DenialCount
  readonly requests: PendingRequests
  shut?: Promise<unknown>
  private readonly calls = new Map<Call, CallState>()
  private readonly landings = new Set<Promise<unknown>>()

  constructor(
    readonly services: GateServices,
    readonly run: GatedRun,
    readonly executor: Executor,
    denials: number,
  ) {
    this.ledger = new Ledger(services, run)
    this.denials = new DenialCount(services, run, denials)
    this.requests = new PendingRequests(services, this.ledger)
    run.inbox.on("unread", () => this.calls.forEach((_, call) => (call.overtaken = true)))
  }

  /** Without `work`, an allow is only a permission, and the agent acts by itself. */
  async pass(action: Action, work?: Work, signal?: AbortSignal): Promise<GateAnswer> {
    let call = new Call(checkAction(maskAction(action, this.run.context.secrets.mask)), work)
    let state: CallState = { at: "arriving" }
    const giveUp = () => call.withdraw("run_ended")
    signal?.addEventListener("abort", giveUp)
    if (signal?.aborted) giveUp()
    try {
      while (state.at !== "ended") {
        if (state.at === "handedOn") {
          this.calls.delete(call)
          call = call.successor({ afresh: state.next.at === "arriving" })
          state = state.next
          continue
        }
        this.calls.set(call, state)
        const moved = this.move(call, state)
        // Not awaited needlessly: no Stop or instruction comes between a check and what rests on it.
        const next: CallState = moved instanceof Promise ? await moved : moved
        if (heldIn(next) !== heldIn(state)) void heldIn(state)?.discard()
        state = next
      }
      return state.answer
    } catch (error) {
      void heldIn(state)?.discard()
      return this.failClosed(call, error)
    } finally {
      signal?.removeEventListener("abort", giveUp)
      this.requests.abandon(call)
      this.calls.delete(call)
    }
  }

  private move(
    call: Call,
    state: Exclude<CallState, { at: "ended" | "handedOn" }>,
  ): CallState | Promise<CallState> {
    switch (state.at) {
      case "arriving":
        return arrive(this, call, state)
      case "admitting":
        return admit(this, call, state)
      case "judging":
        return judge(this, call, state)
      case "running":
        return run(this, call, state)
      case "finished":
        return finish(this, call, state)
      case "asking":
        return ask(this, call, state)
      case "waiting":
        return wait(call, state)
      case "woken":
        return wake(this, call, state)
      case "landing": {
        const landing = land(this, call, state).finally(() => this.landings.delete(landing))
        this.landings.add(landing)
        return landing
      }
    }
  }

  /** Closes every pending request, and ends every command. Changes that have begun to land, land. */
  withdrawAll(cause: CloseCause): void {
    for (const call of this.calls.keys()) call.withdraw(cause)
  }

  /** Waits for what is landing, and lets nothing more pass until `work` is done. */
  shutWhile<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = this.landed().then(work)
    this.shut = result.catch(() => {}).then(() => (this.shut = undefined))
    return result
  }

  async landed(): Promise<void> {
    await Promise.allSettled(this.landings)
  }

  /** A call's changes, while they are held back. */
  heldBy(callId: string): HeldChanges | undefined {
    for (const [{ id }, state] of this.calls) if (id === callId) return heldIn(state)
  }

  private failClosed(call: Call, error: unknown): GateAnswer {
    if (error instanceof Refusal) throw error
    const reason = `Denied: Reins could not judge or record this (${causeOf(error)})`
    this.ledger.output(call, { text: reason, failed: true })
    return { outcome: "denied", callId: call.id, reason, pause: true }
  }
}
