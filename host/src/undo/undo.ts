import { randomUUID } from "node:crypto"
import { isoTime, LIMITS, Refusal, type UndoReport, type UndoScope } from "@reins/protocol"
import { StaleChanges, type ChangeList } from "../changes"
import type { UndoPlan } from "../changes/types"
import type { Services } from "../runs/services"
import type { Supervisor } from "../runs/supervisor"
import { irreversibleCalls } from "../store/irreversible-calls"
import type { UnsavedStep } from "../store/journal"
import { causeOf } from "../text/cause"
import { listChanges } from "../text/list-changes"

/** How long a preview's whole list can be paged without planning again. */
const PREVIEW_MS = 5 * 60_000

const planChanged = () =>
  new Refusal(
    "changed",
    "Files have changed since this undo was shown, so nothing was done. Look again.",
  )

/** Takes back what landed. Undos run one at a time. */
export class Undo {
  private latest: Promise<unknown> = Promise.resolve()
  private readonly underWay = new Map<string, Promise<UndoReport>>()
  private previewed?: { agentId: string; plan: UndoPlan }
  private cancelForgetting = () => {}

  constructor(
    private readonly services: Services,
    private readonly supervisor: Supervisor,
  ) {}

  async preview(agentId: string, scope: UndoScope): Promise<UndoReport> {
    const plan = await this.plan(agentId, { ...scope, planId: undefined })
    return this.reportOf(agentId, scope, plan)
  }

  /** All the changes of the previewed undo that `scope.planId` names. */
  async listOf(agentId: string, scope: UndoScope): Promise<ChangeList> {
    const { previewed } = this
    const isAtHand = previewed?.agentId === agentId && previewed.plan.id === scope.planId
    return (isAtHand ? previewed.plan : await this.plan(agentId, scope)).held
  }

  /** A second tap while it is under way gets the first one's answer. */
  perform(agentId: string, scope: UndoScope): Promise<UndoReport> {
    const key = JSON.stringify([agentId, scope])
    if (!this.underWay.has(key)) {
      const undo = () => this.land(agentId, scope)
      const inTurn = () => this.supervisor.runOf(agentId)?.gate.shutWhile(undo) ?? undo()
      const report = this.latest.then(inTurn).finally(() => this.underWay.delete(key))
      this.latest = report.catch(() => {})
      this.underWay.set(key, report)
    }
    return this.underWay.get(key)!
  }

  private async plan(agentId: string, scope: UndoScope): Promise<UndoPlan> {
    const { changes, clock } = this.services
    // Two large plans would not fit in memory together.
    this.forgetPreview()
    const plan = await changes.planUndo(agentId, scope)
    if (scope.planId && scope.planId !== plan.id) throw planChanged()
    this.forgetPreview()
    this.previewed = { agentId, plan }
    this.cancelForgetting = clock.after(PREVIEW_MS, () => this.forgetPreview())
    return plan
  }

  forgetPreview(): void {
    this.cancelForgetting()
    this.previewed = undefined
  }

  private async land(agentId: string, scope: UndoScope): Promise<UndoReport> {
    const plan = await this.plan(agentId, scope)
    this.forgetPreview()
    const report = this.reportOf(agentId, scope, plan)
    if (report.changes.total === 0) return report
    const callId = randomUUID()
    await plan.held.land({ agentId, callId }).catch((error) => {
      throw error instanceof StaleChanges ? planChanged() : new Refusal("changed", causeOf(error))
    })
    this.record(agentId, callId, scope, plan, report)
    // This is also what interrupts it, so it never stops without hearing why.
    this.supervisor.notify(agentId, this.noticeOf(agentId, scope, plan, report))
    return { ...report, callId }
  }

  private reportOf(agentId: string, scope: UndoScope, { id, held, left }: UndoPlan): UndoReport {
    const lostCount = left.filter(({ lost }) => lost).length
    return {
      planId: id,
      changes: held.summary,
      left: left.slice(0, LIMITS.pageItems),
      leftCount: left.length,
      ...(lostCount > 0 && { lostCount }),
      irreversible: scope.paths ? [] : irreversibleCalls(this.services.journal, agentId, scope),
    }
  }

  private noticeOf(agentId: string, scope: UndoScope, { isRedo }: UndoPlan, report: UndoReport) {
    const what = scope.paths ? "some file changes" : `the file changes of one ${nameOf(scope)}`
    const news = isRedo
      ? "The owner reversed their own undo, so the file changes that it had taken back are in place again."
      : `The owner undid ${what}. Do not redo them unless told to.`
    const lines = listChanges(report, this.services.roster.known(agentId).folder)
    return [`${news} What was done to the files:`, ...lines].join("\n")
  }

  private record(
    agentId: string,
    callId: string,
    scope: UndoScope,
    plan: UndoPlan,
    report: UndoReport,
  ) {
    const { journal, roster, clock } = this.services
    const { changes, leftCount } = report
    const call = { agentId, callId, runId: roster.known(agentId).runId!, at: isoTime(clock.now()) }
    const what = `${scope.paths ? "some of " : ""}what the ${plan.isRedo ? "undo" : nameOf(scope)} changed`
    const left = leftCount > 0 ? `, but for ${leftCount} left alone` : ""
    const partly = !!scope.paths || leftCount > 0 || undefined
    const undid = { callId: scope.callId, taskId: scope.taskId, runId: scope.runId, partly }
    const steps: UnsavedStep[] = [
      { ...call, kind: "tool_call", text: scope.paths ? "Restore" : "Undo" },
      { ...call, kind: "output", text: `Put back ${what}${left}`, changes, undid },
    ]
    journal.later(() => steps.forEach((step) => journal.recordStep(step)))
  }
}

const nameOf = ({ callId, taskId }: UndoScope) => (callId ? "call" : taskId ? "task" : "run")
