import { join } from "node:path"
import { z } from "zod"
import { readJsonFile, writeJsonFile } from "../state/json-file"

const entrySchema = z.object({
  to: z.array(z.string()),
  subject: z.string(),
  taskId: z.string(),
  /** Of all that it holds. */
  digest: z.string(),
  at: z.number(),
  /** `handing`: the server is being given it. `doubted`: that was cut off, and the owner knows. */
  state: z.enum(["handing", "doubted", "sent"]),
  /** Sent, and the agent has had time to store that it was. */
  isKnown: z.boolean().optional(),
})
export type LoggedMail = z.infer<typeof entrySchema>

const KEPT_MS = 3 * 24 * 60 * 60_000

export const mayHaveGone = ({ subject, to }: Pick<LoggedMail, "subject" | "to">) =>
  `Reins cannot tell whether the mail "${subject}" to ${to.join(", ")} went, and will not send it again. The recipient can say whether it came.`

/** An agent's latest mails. Each is on disk before the server is given it, so none goes twice. */
export class MailLog {
  private readonly path: string

  constructor(folder: string) {
    this.path = join(folder, "mails.json")
  }

  /** An earlier mail that this one would repeat. */
  repeatedBy(mail: Omit<LoggedMail, "state">): LoggedMail | undefined {
    const isToTheSame = ({ to }: LoggedMail) => to.some((one) => mail.to.includes(one))
    return this.read().find((earlier) => {
      if (mail.at - earlier.at > KEPT_MS) return false
      if (earlier.isKnown) return earlier.digest === mail.digest && earlier.taskId === mail.taskId
      // After a crash a model may well write the text anew.
      const isDoubted = earlier.state !== "sent"
      const isAlike = isDoubted && earlier.subject === mail.subject && isToTheSame(earlier)
      return isAlike || earlier.digest === mail.digest
    })
  }

  /** With no state, it certainly did not go and is forgotten. */
  note(mail: Omit<LoggedMail, "state">, state?: LoggedMail["state"]): void {
    const others = this.read().filter(
      ({ digest, at }) => digest !== mail.digest && mail.at - at <= KEPT_MS,
    )
    writeJsonFile(this.path, state ? [...others, { ...mail, state }] : others)
  }

  /** At a start: the mails that a crash cut off. Each is given once. */
  takeCutOff(): LoggedMail[] {
    const cutOff = this.read().filter(({ state }) => state === "handing")
    for (const mail of cutOff) this.note(mail, "doubted")
    return cutOff
  }

  private read(): LoggedMail[] {
    return readJsonFile(this.path, z.array(entrySchema), "delete it") ?? []
  }
}
