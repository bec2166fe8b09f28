import { createHash } from "node:crypto"
import type { Corrections } from "@reins/protocol"
import type { RunContext } from "../../driver/driver"
import { addressesIn } from "../../mail/addresses"
import { compose, type Mail } from "../../mail/compose"
import { MailLog, mayHaveGone, type LoggedMail } from "../../mail/mail-log"
import { isRefusal, withMailServer } from "../../mail/smtp"
import { orNull } from "../../paths/real-location"
import type { MailAccount } from "../../state/mail-file"
import { causeOf } from "../../text/cause"
import { oneLine } from "../../text/plain"
import { done, failed, type ToolCall } from "../define-tool"
import { fileToSend } from "../file-to-send"
import type { ToolResult } from "../tool"
import type { MailInput } from "./input"

const MOST_RECIPIENTS = 50
const HOUR_MS = 60 * 60_000
/** By then the agent's memory of the result is on disk. */
const STORED_MS = 3000
const DAY_AND_TIME = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d/

export function sendMail(
  context: RunContext,
  account: MailAccount,
  input: MailInput,
  call: ToolCall,
) {
  const mail = mailFrom(context, input)
  const { to, subject, text } = mail
  const log = new MailLog(context.secrets.folder)
  const entry = {
    to,
    subject,
    digest: digestOf(mail),
    taskId: context.task.id,
    at: context.clock.now(),
  }
  const earlier = log.repeatedBy(entry)
  if (earlier) return call.free(`Mail "${subject}"`, async () => notAgain(earlier))
  const action = {
    actionType: "message_send",
    target: to.join(", "),
    summary: input.summary ?? "",
    preview: { kind: "text", body: previewOf(mail) },
    mail: { subject, text },
  } as const

  async function send(corrections?: Corrections): Promise<ToolResult> {
    const message = await compose(account.from, { ...mail, ...corrections })
    const refused = await withMailServer(account, call.signal, async (deliver) => {
      const twin = log.repeatedBy(entry)
      if (twin) throw new Error(notAgain(twin).text)
      log.note(entry, "handing")
      return deliver(to, message).catch((error) => {
        log.note(entry, isRefusal(error) ? undefined : "doubted")
        if (isRefusal(error)) throw error
        return null
      })
    })
    if (!refused) return failed(mayHaveGone(entry))
    log.note(entry, "sent")
    setTimeout(() => orNull(() => log.note({ ...entry, isKnown: true }, "sent")), STORED_MS).unref()
    const reached = to.filter((address) => !refused.includes(address))
    const lines = [
      `Sent to ${reached.join(", ")}.`,
      refused.length > 0 && `The server refused ${refused.join(", ")}.`,
      corrections && `The owner corrected it first:\n${previewOf({ ...mail, ...corrections })}`,
    ]
    return (refused.length > 0 ? failed : done)(lines.filter(Boolean).join(" "))
  }

  return call.gated(action, ({ corrections }) =>
    send(corrections).catch((error) => failed(`Not sent: ${causeOf(error)}`)),
  )
}

const notAgain = (earlier: LoggedMail) =>
  earlier.state === "sent"
    ? done("This mail has been sent already, so it was not sent again.")
    : failed(`${mayHaveGone(earlier)} If the owner wants another sent, give it another subject.`)

function mailFrom(context: RunContext, input: MailInput): Mail {
  const to = [...new Set(addressesIn(input.to).map(({ address }) => address.toLowerCase()))]
  if (to.length > MOST_RECIPIENTS)
    throw new Error(`A mail has at most ${MOST_RECIPIENTS} recipients`)
  const attachments = (input.attachments ?? []).map((path) => fileToSend(context, path))
  return {
    to,
    subject: input.subject,
    text: input.text,
    attachments,
    invitation: invitationIn(input),
  }
}

/** A time without a zone is this computer's. */
function invitationIn({ invite_start, invite_end, invite_place }: MailInput): Mail["invitation"] {
  if (!invite_start) return undefined
  const timeOf = (text: string) => {
    const time = new Date(text)
    if (DAY_AND_TIME.test(text) && !Number.isNaN(time.getTime())) return time
    throw new Error(`"${text}" is not a day and time such as 2027-03-05T18:00`)
  }
  const start = timeOf(invite_start)
  const end = invite_end ? timeOf(invite_end) : new Date(start.getTime() + HOUR_MS)
  if (end <= start) throw new Error("The invitation ends before it starts")
  return { start, end, place: oneLine(invite_place ?? "", Infinity) || undefined }
}

function previewOf({ to, subject, text, attachments, invitation }: Mail): string {
  const when = new Intl.DateTimeFormat("en-GB", { dateStyle: "full", timeStyle: "long" })
  const head = [
    `To: ${to.join(", ")}`,
    `Subject: ${subject}`,
    ...attachments.map(
      ({ name, bytes }) => `Attached: ${oneLine(name, 255)} (${bytes.length} bytes)`,
    ),
    invitation && `Invitation: ${when.formatRange(invitation.start, invitation.end)}`,
    invitation?.place && `Place: ${invitation.place}`,
  ]
  return `${head.filter(Boolean).join("\n")}\n\n${text}`
}

function digestOf({ attachments, to, ...rest }: Mail): string {
  const hash = createHash("sha256").update(JSON.stringify([to.toSorted(), rest]))
  for (const { bytes } of attachments) hash.update(bytes)
  return hash.digest("hex")
}
