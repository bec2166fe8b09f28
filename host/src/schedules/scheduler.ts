import { isoTime, type Schedule } from "@reins/protocol"
import { needsPairing } from "../link/link-state"
import type { Services } from "../runs/services"
import type { Supervisor } from "../runs/supervisor"
import { waitingHandOffs } from "../store/hand-offs"
import type { StoredAgent } from "../store/roster"
import {
  eraseSchedules,
  saveSchedule,
  schedulesOf,
  setSchedulesPaused,
  watchOf,
} from "../store/schedules"
import { deliverHandOffs } from "./deliver-hand-offs"
import { arrivalText } from "./file-starts"
import { findSchedule, scheduleFrom, type ScheduleEdit } from "./new-schedule"
import { localTime, nextStart } from "./next-start"
import { Triggers } from "./triggers"

type Due = Schedule & { nextAt: string }
type Last = Omit<NonNullable<Schedule["last"]>, "dueAt">

const LATE_AFTER_MS = 2 * 60_000
/** The longest wait, so that a corrected clock or a failed attempt is noticed. */
const LOOK_EVERY_MS = 30_000
const WATCH_EVERY_MS = 1000
const WENT_ROUND =
  "Agents keep starting each other in a circle, so its schedules are paused. Resume them to let that go on."

/**
 * Starts agents that are due by a schedule or a hand-off, each when it is free. A start and its
 * schedule's advance are one write.
 */
export class Scheduler {
  private work: Promise<unknown> = Promise.resolve()
  private readonly triggers: Triggers
  private cancelAlarm = () => {}
  /** The agents with a start or a hand-off that waits. */
  private awaited: string[] = []
  private queued = false
  private closed = false

  constructor(
    private readonly services: Services,
    private readonly supervisor: Supervisor,
    private readonly log: (line: string) => void,
  ) {
    this.triggers = new Triggers(services)
    supervisor.on("changed", () => this.awaited.some((id) => !supervisor.isBusy(id)) && this.look())
    services.roster.on("handedOff", () => this.look())
  }

  /** Adds one, or replaces the one that the edit names. */
  save(agent: StoredAgent, edit: ScheduleEdit): Promise<Schedule> {
    return this.inTurn(async () => {
      const { schedule, watch } = await scheduleFrom(this.services, agent, edit)
      this.change(agent.id, () => saveSchedule(this.services.journal, schedule, watch))
      if (watch) this.triggers.files.forget(schedule.id)
      this.look()
      return findSchedule(this.services, agent, schedule.id)
    })
  }

  remove(agent: StoredAgent, id: string): void {
    findSchedule(this.services, agent, id)
    this.change(agent.id, () => eraseSchedules(this.services.journal, agent.id, id))
    this.triggers.files.forget(id)
  }

  resume(agent: StoredAgent): void {
    this.change(agent.id, () => setSchedulesPaused(this.services.journal, agent.id, false))
    this.look()
  }

  /** Starts what is due, and sets the alarm for the next. */
  look(): void {
    if (this.queued) return
    this.queued = true
    void this.inTurn(async () => {
      this.queued = false
      if (this.closed) return
      const lookedAt = this.services.clock.now()
      let watching = false
      try {
        this.services.journal.flush()
        watching = await this.triggers.look((id) => this.supervisor.isBusy(id))
        await this.startDue()
      } catch (error) {
        if (!this.services.link.blocked)
          this.log(`A schedule could not start: ${(error as Error).message}`)
        watching = false
      }
      this.setAlarm(watching, lookedAt)
    })
  }

  async close(): Promise<void> {
    this.closed = true
    this.cancelAlarm()
    await this.work
  }

  private inTurn<Result>(job: () => Promise<Result>): Promise<Result> {
    const result = this.work.then(job)
    this.work = result.catch(() => {})
    return result
  }

  private async startDue(): Promise<void> {
    const { link, journal } = this.services
    const ready = this.due().filter((schedule) => !this.waits(schedule))
    const handed = waitingHandOffs(journal).map(({ agentId }) => agentId)
    this.awaited = [
      ...handed,
      ...this.due().flatMap(({ agentId, paused }) => (paused ? [] : agentId)),
    ]
    if (ready.length === 0 && handed.every((agentId) => this.supervisor.isBusy(agentId))) return
    // A Stop that was tapped while the computer slept pauses its schedules first.
    link.refresh()
    for (let hold; !this.closed && (hold = link.catchingUp());) await hold
    for (const { id } of ready) {
      const schedule = this.due().find((still) => still.id === id)
      if (schedule && !this.waits(schedule) && !this.closed) await this.fire(schedule)
    }
    journal.flush()
    if (!this.closed) await deliverHandOffs(this.services, this.supervisor)
  }

  private hindrance({ paused }: Due): Last["cause"] {
    if (needsPairing(this.services.link.state)) return "unpaired"
    return paused ? "paused" : undefined
  }

  /** A start that will come again is skipped during a pause. One that never would, waits it out. */
  private waits(schedule: Due): boolean {
    if (!this.hindrance(schedule)) return this.supervisor.isBusy(schedule.agentId)
    return !schedule.after && this.nextOf(schedule) === null
  }

  private async fire(schedule: Due): Promise<void> {
    const { journal, roster, clock } = this.services
    const { id, agentId, nextAt, task, timeZone, onFile, after } = schedule
    const cause = this.hindrance(schedule)
    if (cause)
      return this.change(agentId, () => this.advance(schedule, { outcome: "skipped", cause }))

    const [batch, watch] = [this.triggers.batches.get(id), watchOf(journal, id)]
    if (onFile && !batch?.files.length) return
    const chain = watch.wentRound ? [] : (batch?.chain ?? watch.chain ?? [])
    if (chain.filter((one) => one === agentId).length > 1) return this.pauseCircle(schedule)

    const late = clock.now() - Date.parse(nextAt) > LATE_AFTER_MS
    const why = after
      ? `because "${roster.byId(after)?.handle}" finished`
      : onFile
        ? "by a new file"
        : "by its schedule"
    const text = late
      ? `Started late ${why}. It was due on ${localTime(nextAt, timeZone)}.`
      : `Started ${why}.`
    await this.supervisor.start(agentId, task, {
      schedule: {
        opening: { text },
        from: { kind: "schedule", chain },
        more: onFile && batch && arrivalText(onFile, batch.files),
        advance: () => {
          this.advance(schedule, { outcome: late ? "late" : "started" })
          if (batch) this.triggers.files.settle(id, batch.files)
        },
      },
    })
  }

  private pauseCircle(schedule: Due): void {
    const { journal, roster, clock } = this.services
    const { id, agentId } = schedule
    const attention = { kind: "paused", cause: WENT_ROUND, at: isoTime(clock.now()) } as const
    journal.commit(() => {
      saveSchedule(journal, schedule, { ...watchOf(journal, id), wentRound: true })
      setSchedulesPaused(journal, agentId, true)
      roster.update(agentId, { attention })
    })
    this.supervisor.runOf(agentId)?.status.save({ attention })
  }

  private nextOf({ cron, timeZone }: Schedule): string | null {
    return cron ? nextStart({ cron, timeZone }, this.services.clock.now()) : null
  }

  /** Inside a write. However many starts were missed, the next is still to come. */
  private advance(schedule: Due, last: Last): void {
    const { journal } = this.services
    const next = { nextAt: this.nextOf(schedule), last: { dueAt: schedule.nextAt, ...last } }
    const { known, wentRound } = watchOf(journal, schedule.id)
    saveSchedule(journal, { ...schedule, ...next }, { known, wentRound: wentRound && !!last.cause })
  }

  private setAlarm(watching: boolean, lookedAt: number): void {
    this.cancelAlarm()
    if (this.closed) return
    const { clock, journal } = this.services
    const waits = this.upcoming().map(({ nextAt }) => Date.parse(nextAt) - clock.now())
    if (schedulesOf(journal).length + waitingHandOffs(journal).length === 0) return
    const longest = watching ? WATCH_EVERY_MS : LOOK_EVERY_MS
    // One that fell due during this look has not been seen to wait.
    const coming = waits.filter((ms) => clock.now() + ms > lookedAt)
    this.cancelAlarm = clock.after(Math.min(longest, ...coming), () => this.look())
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

  private change(agentId: string, write: () => void): void {
    this.services.journal.commit(() => {
      write()
      this.services.roster.update(agentId)
    })
  }
}
