import type { LinkHandlers, Welcome } from "../link/relay-link"
import { failedWith } from "../runs/ending"
import type { Services } from "../runs/services"
import type { Supervisor } from "../runs/supervisor"
import type { Scheduler } from "../schedules/scheduler"
import { openQuestions } from "../store/questions"
import type { Undo } from "../undo/undo"
import type { Orders } from "./orders"
import type { PairingFollower } from "./pairing-follower"

export interface DaemonParts {
  services: Services
  supervisor: Supervisor
  scheduler: Scheduler
  undo: Undo
  orders: Orders
  follower: PairingFollower
}

/** What the daemon tells the relay, and does at its word. The link is made before the `parts`. */
export function linkHandlers(parts: () => DaemonParts, log: (line: string) => void): LinkHandlers {
  return {
    log,
    hello() {
      const { services, supervisor } = parts()
      return {
        sandbox: services.sandboxes.report,
        rulesVersions: services.rules.versions(),
        pendingIds: supervisor.all().flatMap((run) => run.gate.requests.ids),
        unreadIds: supervisor.all().flatMap((run) => run.inbox.ownersIds),
        questionIds: openQuestions(services.journal).map(({ id }) => id),
      }
    },
    obey: (batch) => parts().orders.obey(batch),
    welcomed(welcome) {
      const { services, supervisor, scheduler, orders } = parts()
      const { journal, roster, clock } = services
      dropWhatMayHaveBeenRead(parts(), welcome)
      // After either side is restored from a backup, the relay's picture of them is stale.
      journal.later(() => {
        for (const { id } of roster.list()) roster.update(id)
        for (const question of openQuestions(journal)) {
          journal.record(question.agentId, { type: "question", question })
        }
        journal.saveSetting("clock", clock.save())
      })
      orders.obey(welcome.orders)
      supervisor.wakeAll()
      scheduler.look()
    },
    revoked: (reason) => parts().follower.revoked(reason),
    duplicated() {
      const cause = "Another Reins is connected as this computer, so the phone cannot stop this one"
      for (const run of parts().supervisor.all()) void run.end(failedWith(cause))
    },
  }
}

/**
 * An agent whose transcript went on without this store was restored from a backup. The relay says
 * which of its instructions are settled, but knows nothing of notices.
 */
function dropWhatMayHaveBeenRead(parts: DaemonParts, { lastSeqs }: Welcome): void {
  const { journal, outbox } = parts.services
  journal.flush()
  for (const { agentId, inbox } of parts.supervisor.all()) {
    if (!inbox.hasUnread || outbox.stepsMissed(agentId, lastSeqs[agentId] ?? 0) === 0) continue
    inbox.dropSettled(({ kind }) => kind === "notice")
  }
}
