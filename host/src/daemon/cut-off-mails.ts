import { isoTime } from "@reins/protocol"
import { MailLog, mayHaveGone } from "../mail/mail-log"
import type { Services } from "../runs/services"

/** At a start: says so of each mail that a crash may or may not have stopped. */
export function tellCutOffMails({ journal, roster, clock, vault }: Services): void {
  for (const { id: agentId, runId, definition } of roster.list()) {
    if (!runId || !definition?.mail) continue
    for (const mail of new MailLog(vault.of(agentId).folder).takeCutOff()) {
      const place = { agentId, runId, taskId: mail.taskId, at: isoTime(clock.now()) }
      const text = mayHaveGone(mail)
      journal.later(() => journal.recordStep({ ...place, kind: "output", text, failed: true }))
    }
  }
}
