import { isoTime, type Schedule } from "@reins/protocol"
import type { Services } from "../runs/services"
import { saveSchedule, schedulesOf, watchOf, type Watch } from "../store/schedules"
import { recentTasks } from "../store/tasks"
import { FileStarts, type Batch } from "./file-starts"

/** Makes the schedules that have no clock fall due, by giving them a `nextAt`. */
export class Triggers {
  readonly files: FileStarts
  /** By schedule: the files that its start would name now. */
  readonly batches = new Map<string, Batch>()

  constructor(private readonly services: Services) {
    this.files = new FileStarts(services)
  }

  /** Resolves with whether there is any to look at again. */
  async look(isBusy: (agentId: string) => boolean): Promise<boolean> {
    const watching = schedulesOf(this.services.journal).filter(({ cron }) => !cron)
    this.batches.clear()
    for (const schedule of watching) {
      // Which files a start names is not worked out again while it has to wait.
      const waits = schedule.nextAt !== null && (schedule.paused || isBusy(schedule.agentId))
      if (schedule.after) this.followAgent(schedule, schedule.after)
      else if (!waits) await this.followFolder(schedule)
    }
    return watching.length > 0
  }

  private async followFolder(schedule: Schedule): Promise<void> {
    const batch = await this.files.look(schedule).catch(() => undefined)
    if (batch) this.batches.set(schedule.id, batch)
    this.update(schedule, {
      nextAt: batch?.files.length ? this.dueAt(schedule) : null,
      problem: batch ? undefined : "Its folder is gone, or cannot be read.",
    })
  }

  private followAgent(schedule: Schedule, afterId: string): void {
    const { journal, roster, clock } = this.services
    if (roster.byId(afterId)?.retired !== false) {
      return this.update(schedule, { problem: "The agent that it follows is gone." })
    }
    const watch = watchOf(journal, schedule.id)
    const ended = recentTasks(journal, afterId).filter(({ ended }) => ended)
    const followed = ended.findIndex(({ id }) => watch.known.includes(id))
    const fresh = followed < 0 ? ended : ended.slice(0, followed)
    if (!fresh[0]) return this.update(schedule, { problem: undefined })
    const known = [fresh[0].id]
    const done = fresh.find((task) => task.ended?.result === "done")
    if (done) {
      const chain = [...(done.chain ?? []), afterId]
      return this.update(schedule, { nextAt: this.dueAt(schedule) }, { ...watch, known, chain })
    }
    const last = { dueAt: isoTime(clock.now()), outcome: "skipped", cause: "not_done" } as const
    this.update(schedule, { last }, { ...watch, known })
  }

  private dueAt({ nextAt }: Schedule): string {
    return nextAt ?? isoTime(this.services.clock.now())
  }

  private update(before: Schedule, change: Partial<Schedule>, watch?: Watch): void {
    const { journal, roster } = this.services
    const fields = Object.keys(change) as (keyof Schedule)[]
    if (!watch && fields.every((field) => change[field] === before[field])) return
    // Its agent may have been deleted while the folder was read.
    if (!schedulesOf(journal, before.agentId).some(({ id }) => id === before.id)) return
    journal.commit(() => {
      saveSchedule(journal, { ...before, ...change }, watch)
      roster.update(before.agentId)
    })
  }
}
