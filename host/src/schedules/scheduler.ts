import { randomUUID } from "node:crypto"
import { Refusal, type Schedule, type ScheduleDraft } from "@reins/protocol"
import { needsPairing } from "../link/link-state"
import type { Services } from "../runs/services"
import type { Supervisor } from "../runs/supervisor"
import type { StoredAgent } from "../store/roster"
import { eraseSchedules, saveSchedule, schedulesOf } from "../store/schedules"
import { firstStart, localTime, nextStart } from "./next-start"

type Due = Schedule & { nextAt: string }
type Outcome = NonNullable<Schedule["last"]>["outcome"]

const LATE_AFTER_MS = 2 * 60_000
/** The longest wait, so that a corrected clock or a failed attempt is noticed. */
const LOOK_EVERY_MS = 30_000

/** Starts agents when their schedules are due. A start and its schedule's advance are one write. */
export class Scheduler {
  private work: Promise<void> = Promise.resolve()
  private cancelAlarm = () => {}
  private someWait = false
  private closed = false

  constructor(
    private readonly services: Services,
    private readonly supervisor: Supervisor,
    private readonly log: (line: string) => void,
  ) {
    supervisor.on("changed", () => this.someWait && this.look())
  }

  /** Adds one, or with `id` replaces that one. */
  save(agent: StoredAgent, { cron, timeZone, task }: ScheduleDraft, id?: string): Schedule {
    if (!agent.definition) {
      const why = `"${agent.handle}" is a script, which only its own command can start.`
      throw new Refusal("cannot_start", why)
    }
    const before = id === undefined ? undefined : this.find(agent, id)
    const schedule: Schedule = {
      ...(before ?? { id: randomUUID(), agentId: agent.id, paused: false, last: null }),
      ...{ cron, timeZone, task },
      nextAt: firstStart({ cron, timeZone }, this.services.clock.now()),
    }
    this.change(agent.id, () => saveSchedule(this.services.journal, schedule))
    this.look()
    return this.find(agent, schedule.id)
  }

  remove(agent: StoredAgent, id: string): void {
    this.find(agent, id)
    this.change(agent.id, () => eraseSchedules(this.services.journal, agent.id, id))
  }

  /** Starts what is due, and sets the alarm for the next. */
  look(): void {
    this.someWait = false
    this.work = this.work.then(async () => {
      const failed = await this.startDue().catch((error: Error) => {
        if (!this.services.link.blocked) this.log(`A schedule could not start: ${error.message}`)
        return true
      })
      this.setAlarm(failed === true)
    })
  }

  close(): Promise<void> {
    this.closed = true
    this.cancelAlarm()
    return this.work
  }

  private async startDue(): Promise<void> {
    const { link } = this.services
    if (this.closed || this.due().length === 0) return
    // A Stop that was tapped while the computer slept pauses its schedules first.
    link.refresh()
    for (let hold; !this.closed && (hold = link.catchingUp());) await hold
    for (const { id } of this.due()) {
      const schedule = this.due().find((still) => still.id === id)
      if (schedule && !this.closed) await this.fire(schedule)
    }
  }

  private async fire(schedule: Due): Promise<void> {
    const { supervisor, services } = this
    const { agentId, nextAt, task, timeZone } = schedule
    const dueAt = localTime(nextAt, timeZone)
    const run = supervisor.runOf(agentId)
    if (schedule.paused || needsPairing(services.link.state)) return this.skip(schedule)
    if (run && supervisor.isBusy(agentId)) {
      // Of several that fell due together, as after a sleep, each waits for the one before.
      const itsTurnComes = run.bySchedule && Date.parse(nextAt) <= Date.parse(run.startedAt)
      if (itsTurnComes) return void (this.someWait = true)
      this.skip(schedule)
      const text = `Skipped the start that was due on ${dueAt}, because it was still working: ${task}`
      return run.transcript.add({ kind: "output", text })
    }
    const late = services.clock.now() - Date.parse(nextAt) > LATE_AFTER_MS
    await supervisor.start(agentId, task, {
      schedule: {
        line: late
          ? `Started late by its schedule. It was due on ${dueAt}.`
          : "Started by its schedule.",
        advance: () => this.advance(schedule, late ? "late" : "started"),
      },
    })
  }

  private skip(schedule: Due): void {
    this.change(schedule.agentId, () => this.advance(schedule, "skipped"))
  }

  /** Inside a write. However many starts were missed, the next is still to come. */
  private advance(schedule: Due, outcome: Outcome): void {
    const { journal, clock } = this.services
    const nextAt = nextStart(schedule, clock.now())
    saveSchedule(journal, { ...schedule, nextAt, last: { dueAt: schedule.nextAt, outcome } })
  }

  private setAlarm(afterFailure: boolean): void {
    this.cancelAlarm()
    if (this.closed) return
    const { clock } = this.services
    const waits = this.upcoming().map(({ nextAt }) => Date.parse(nextAt) - clock.now())
    if (waits.length === 0) return
    const heldUp = afterFailure || this.someWait
    const wait = Math.min(LOOK_EVERY_MS, ...waits.filter((ms) => ms > 0 || !heldUp))
    this.cancelAlarm = clock.after(wait, () => this.look())
  }

  /** Soonest first. */
  private upcoming(): Due[] {
    this.services.journal.flush()
    return schedulesOf(this.services.journal)
      .filter((schedule): schedule is Due => schedule.nextAt !== null)
      .sort((a, b) => Date.parse(a.nextAt) - Date.parse(b.nextAt))
  }

  private due(): Due[] {
    return this.upcoming().filter(({ nextAt }) => Date.parse(nextAt) <= this.services.clock.now())
  }

  private find(agent: StoredAgent, id: string): Schedule {
    const found = schedulesOf(this.services.journal, agent.id).find((each) => each.id === id)
    if (!found) throw new Refusal("not_found", `"${agent.handle}" has no such schedule.`)
    return found
  }

  private change(agentId: string, write: () => void): void {
    this.services.journal.commit(() => {
      write()
      this.services.roster.update(agentId)
    })
  }
}
