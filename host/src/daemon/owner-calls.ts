import type { Caller, Handlers, OwnerCalls } from "../local/calls"
import type { Services } from "../runs/services"
import { stoppedBy } from "../runs/ending"
import type { Supervisor } from "../runs/supervisor"
import type { Daemon } from "./daemon"
import { refuseInsideRun } from "./inside-run"

/** The daemon's side of the commands that the owner types. */
export function ownerCalls(
  { roster }: Services,
  supervisor: Supervisor,
  daemon: Omit<Daemon, "close">,
): Handlers<OwnerCalls> {
  const fromOwner =
    <Input extends { caller: Caller }, Output>(handle: (input: Input) => Promise<Output>) =>
    async (input: Input) => {
      await refuseInsideRun(input.caller, supervisor.all())
      return handle(input)
    }

  return {
    status: () => daemon.status(),
    define: fromOwner(({ name, definition }) => daemon.defineAgent(name, definition)),
    remove: fromOwner(({ name }) => supervisor.remove(roster.named(name).id)),
    start: fromOwner(({ name, task }) => daemon.startAgent(name, task)),
    stop: fromOwner(async ({ name }) => {
      const runs = name === null ? supervisor.all() : [supervisor.runOf(roster.named(name).id)]
      const found = runs.filter((run) => run !== undefined)
      await Promise.all(found.map((run) => run.end(stoppedBy("Stopped on the computer"))))
      return found.map((run) => run.name)
    }),
  }
}
