import { once } from "node:events"
import { describeIssue, hasFuture, Refusal, scheduleDraftSchema } from "@reins/protocol"
import type { Caller, DaemonStatus, Handlers, OwnerCalls } from "../local/calls"
import type { Run } from "../runs/run"
import { checkAgent } from "../setup/check-agent"
import { savePurchaseLimit } from "../store/purchases"
import { schedulesOf } from "../store/schedules"
import { changeSecrets } from "../web/change-secrets"
import { refuseInsideRun } from "./inside-run"
import type { DaemonParts } from "./link-handlers"
import { summarise } from "./summary"

const STOPPED = "Stopped on the computer"

/** The daemon's side of one connection from a command that the owner typed. */
export function ownerCalls(
  { services, supervisor, scheduler, undo, follower }: DaemonParts,
  status: () => DaemonStatus,
): Handlers<OwnerCalls> {
  const { journal, roster, link } = services
  let started: Run | undefined
  const summaryOf = (id: string) => summarise(roster.known(id), supervisor.runOf(id))
  const fromOwner =
    <Input extends { caller: Caller }, Output>(
      handle: (input: Input) => Output | Promise<Output>,
    ) =>
    async (input: Input) => {
      await refuseInsideRun(input.caller, supervisor.all())
      return handle(input)
    }

  return {
    status,
    link: () => link.state,
    paired: follower.follow,
    checkCaller: fromOwner(() => {}),
    checkAgent: fromOwner(({ name }) => {
      const { definition } = roster.named(name)
      if (!definition) throw new Refusal("bad_input", `${name} is a script.`)
      return checkAgent(definition)
    }),
    define: fromOwner(async ({ name, definition }) =>
      summaryOf(await supervisor.define(name, definition)),
    ),
    purchaseLimit: fromOwner(({ name, limit }) =>
      journal.commit(() => savePurchaseLimit(journal, roster.named(name).id, limit)),
    ),
    remove: fromOwner(({ name }) => supervisor.remove(roster.named(name).id)),
    start: fromOwner(async ({ name, task }) => {
      started = await supervisor.start(roster.named(name).id, task)
      return summaryOf(started.agentId)
    }),
    async result() {
      if (!started) throw new Refusal("bad_input", "Nothing was started.")
      while (started.state === "running") await once(started.status, "changed")
      const { result, activity, taskFacts: facts } = started.status.current
      return { result: result ?? (started.live ? "done" : "stopped"), activity, facts }
    },
    stop: fromOwner(async ({ name }) => {
      const agentId = name === null ? null : roster.named(name).id
      const runs = supervisor.all().filter((run) => agentId === null || run.agentId === agentId)
      await (agentId === null ? supervisor.stopAll(STOPPED) : supervisor.stop(agentId, STOPPED))
      journal.flush()
      const scheduled = schedulesOf(journal, agentId ?? undefined).filter(hasFuture)
      const paused = new Set(scheduled.map((schedule) => roster.known(schedule.agentId).handle))
      return { stopped: runs.map((run) => run.name), paused: [...paused] }
    }),
    "undo.preview": fromOwner(async ({ name, task }) => {
      const { id, runId, taskId, folder } = roster.named(name)
      if (!runId) throw new Refusal("not_found", `"${name}" has not run yet.`)
      if (task && !taskId) throw new Refusal("not_found", `"${name}" has had no task yet.`)
      const scope = task ? { taskId } : { runId }
      return { scope, folder, report: await undo.preview(id, scope) }
    }),
    undo: fromOwner(({ name, scope }) => undo.perform(roster.named(name).id, scope)),
    "schedule.add": fromOwner(({ name, draft }) => {
      const after = draft.after && roster.named(draft.after).id
      const checked = scheduleDraftSchema.safeParse({ ...draft, after })
      if (!checked.success) throw new Refusal("bad_input", describeIssue(checked.error))
      return scheduler.save(roster.named(name), { ...checked.data, anyFolder: true })
    }),
    "schedule.resume": fromOwner(({ name }) => scheduler.resume(roster.named(name))),
    "secrets.change": fromOwner(({ name, change }) =>
      changeSecrets(services.vault.of(roster.named(name).id), change),
    ),
    "schedule.remove": fromOwner(({ name, id }) => scheduler.remove(roster.named(name), id)),
  }
}
