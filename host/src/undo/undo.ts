import { randomUUID } from "node:crypto"
import { isoTime, LIMITS, type ChangeScope, type UndoReport } from "@reins/protocol"
import type { UndoPlan } from "../changes/types"
import type { Services } from "../runs/services"
import type { Supervisor } from "../runs/supervisor"
import { irreversibleCalls } from "../store/irreversible-calls"
import type { UnsavedStep } from "../store/journal"
import { listChanges } from "../text/list-changes"

/** Takes back what landed. Undos run one at a time, so that a second tap finds nothing to do. */
export class Undo {
  private latest: Promise<unknown> = Promise.resolve()

  constructor(
    private readonly services: Services,
    private readonly supervisor: Supervisor,
  ) {}

  async preview(agentId: string, scope: ChangeScope): Promise<UndoReport> {
    const plan = await this.services.changes.planUndo(agentId, scope)
    await plan.held.discard()
    return this.reportOf(agentId, scope, plan)
  }

  perform(agentId: string, scope: ChangeScope): Promise<UndoReport> {
    const undo = () => this.land(agentId, scope)
    const inTurn = () => this.supervisor.runOf(agentId)?.gate.shutWhile(undo) ?? undo()
    const report = this.latest.then(inTurn)
    this.latest = report.catch(() => {})
    return report
  }

  private async land(agentId: string, scope: ChangeScope): Promise<UndoReport> {
    const plan = await this.services.changes.planUndo(agentId, scope)
    const report = this.reportOf(agentId, scope, plan)
    const callId = randomUUID()
    try {
      if (report.changes.total === 0) return report
      await plan.held.land({ agentId, callId })
    } finally {
      await plan.held.discard()
    }
    this.record(agentId, callId, scope, report)
    const { folder } = this.services.roster.known(agentId)
    const what = scope.runId ? "the file changes of a whole run" : "the file changes of one call"
    const lines = listChanges(report, folder).join("\n")
    const notice = `The owner undid ${what}. Do not redo them unless told to. The undo:\n${lines}`
    this.supervisor.notify(agentId, notice)
    return { ...report, callId }
  }

  private reportOf(agentId: string, scope: ChangeScope, { id, held, left }: UndoPlan): UndoReport {
    return {
      planId: id,
      changes: held.summary,
      left: left.slice(0, LIMITS.listedChanges),
      leftCount: left.length,
      irreversible: irreversibleCalls(this.services.journal, agentId, scope),
    }
  }

  private record(agentId: string, callId: string, undid: ChangeScope, report: UndoReport): void {
    const { journal, roster, clock } = this.services
    const { changes, leftCount } = report
    const call = { agentId, callId, runId: roster.known(agentId).runId!, at: isoTime(clock.now()) }
    const left = leftCount > 0 ? `, but for ${leftCount} left alone` : ""
    const text = `Put back what the ${undid.runId ? "run" : "call"} changed${left}`
    const steps: UnsavedStep[] = [
      { ...call, kind: "tool_call", text: "Undo" },
      { ...call, kind: "output", text, changes, undid },
    ]
    journal.later(() => steps.forEach((step) => journal.recordStep(step)))
  }
}
