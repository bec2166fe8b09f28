import ical, { ICalCalendarMethod } from "ical-generator"
import MailComposer from "nodemailer/lib/mail-composer"
import type { MailAccount } from "../state/mail-file"

export interface Mail {
  to: string[]
  subject: string
  text: string
  attachments: { name: string; bytes: Buffer }[]
  invitation?: { start: Date; end: Date; place?: string }
}

export function compose(from: MailAccount["from"], mail: Mail): Promise<Buffer> {
  const { to, subject, text, attachments, invitation } = mail
  const calendar = ical({ method: ICalCalendarMethod.REQUEST, prodId: "//Reins//Reins//EN" })
  if (invitation) {
    calendar.createEvent({
      start: invitation.start,
      end: invitation.end,
      location: invitation.place,
      summary: subject,
      description: text,
      organizer: { name: from.name || from.address, email: from.address },
      attendees: to.map((email) => ({ email, rsvp: true })),
    })
  }
  return new MailComposer({
    from,
    to,
    subject,
    text,
    attachments: attachments.map(({ name, bytes }) => ({ filename: name, content: bytes })),
    icalEvent: invitation && { method: "REQUEST", content: calendar.toString() },
  })
    .compile()
    .build()
}
