import { expect, onTestFinished, test } from "vitest"
import { until } from "../support"
import { startMailServer } from "../support/mail-server"
import { workerWith } from "./sandbox.test-support"

const MAIL = {
  to: "Teacher <Teacher@school.example>",
  subject: "The trip",
  text: "The slip is attached.",
  attachments: ["slip.txt"],
}

async function mailingWorker() {
  const household = await workerWith({ "slip.txt": "signed", ".env": "KEY=abc" })
  const { computer, worker } = household
  const server = await startMailServer()
  onTestFinished(server.close)
  expect(await server.setUp(computer, "wrong")).toMatchObject({ code: 1 })
  expect(await server.setUp(computer)).toMatchObject({ code: 0 })
  await worker.finish()
  expect(JSON.stringify(worker.model.requests)).not.toContain("send_mail")
  await computer.reins("agent", "edit", "helper", "--mail")
  await computer.reins("run", "helper", "Write to the school")
  return { ...household, ...server }
}

test("a mail goes as it was shown and corrected, with its attachment and invitation", async () => {
  const { worker, owner, answer, mails } = await mailingWorker()
  expect(await worker.use("send_mail", { ...MAIL, attachments: [".env"] })).toContain("no key")
  const forged = { ...MAIL, subject: "Hi\r\nBcc: spy@else.example" }
  expect(await worker.use("send_mail", forged)).toContain("A subject is one line")
  const refused = worker.use("send_mail", { ...MAIL, to: "nobody@school.example" })
  await answer(true)
  expect(await refused).toMatch(/^Not sent: .*No such user/)

  const invitation = { invite_start: "2027-03-05T18:00Z", invite_place: "The hall" }
  const sending = worker.use("send_mail", { ...MAIL, ...invitation })
  const request = await worker.pending()
  expect(request).toMatchObject({ actionType: "message_send", target: "teacher@school.example" })
  expect(request.preview.body).toMatch(
    /^To: teacher@school.example\nSubject: The trip\nAttached: slip.txt \(6 bytes\)\nInvitation: .*March 2027.*\nPlace: The hall\n\nThe slip is attached.$/,
  )
  const corrections = { subject: "Friday's trip", text: "Here is the slip, café included." }
  await owner.decide(request.id, { allow: true, corrections })
  expect(await sending).toContain("Subject: Friday's trip")
  expect(await owner.call("GET /requests/:id", request.id)).toMatchObject({ corrections })
  expect(await worker.use("send_mail", { ...MAIL, ...invitation })).toContain("sent already")

  expect(mails).toHaveLength(1)
  const [{ subject, text, from, attachments }] = mails
  expect({ subject, text: text.trim() }).toEqual(corrections)
  expect(from.value).toEqual([{ name: "Owner", address: "owner@home.example" }])
  const contents = attachments.map(({ content }) => String(content))
  expect(contents).toContain("signed")
  expect(contents.join()).toMatch(/METHOD:REQUEST[^]*DTSTART:20270305T180000Z[^]*Friday's trip/)
})

test("a mail that a crash cuts off is not sent again, and Reins says that it cannot tell", async () => {
  const { worker, owner, computer, mails, control, steps } = await mailingWorker()
  await owner.addRule(worker.id, { actionType: "message_send", pattern: "*@school.example" })
  control.hold = new Promise(() => {})
  const cutOff = worker.use("send_mail", MAIL)
  await until(() => mails.length === 1, "the mail")
  await computer.daemon.restart()
  await until(async () => (await steps()).some(({ text }) => text.includes("cannot tell whether")))
  await computer.reins("run", "helper", "Go on")
  await cutOff
  const again = await worker.use("send_mail", { ...MAIL, text: "Once more, the slip." })
  expect(again).toContain("will not send it again")
  expect(mails.map(({ attachments }) => String(attachments[0].content))).toEqual(["signed"])
})
