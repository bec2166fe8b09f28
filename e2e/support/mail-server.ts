import { once } from "node:events"
import type { AddressInfo } from "node:net"
import { simpleParser, type ParsedMail } from "mailparser"
import { SMTPServer } from "smtp-server"
import type { Computer } from "./computer"

const MAIL_PASSWORD = "p0st b0x!"

/** A real SMTP server on loopback. It refuses `nobody@`, and answers a mail once `hold` settles. */
export async function startMailServer() {
  const mails: ParsedMail[] = []
  const control = { hold: Promise.resolve() as Promise<unknown> }
  const smtp = new SMTPServer({
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 1,
    onAuth: ({ username: user, password }, _, done) =>
      password === MAIL_PASSWORD ? done(null, { user }) : done(new Error("Wrong password")),
    onRcptTo: ({ address }, _, done) =>
      done(address.startsWith("nobody@") ? new Error("No such user") : undefined),
    async onData(stream, _, done) {
      mails.push(await simpleParser(stream))
      await control.hold
      done()
    },
  }).on("error", () => {})
  await once(smtp.listen(0, "127.0.0.1"), "listening")
  const url = `smtp://owner@127.0.0.1:${(smtp.server.address() as AddressInfo).port}`
  return {
    mails,
    control,
    close: () => smtp.close(),
    async setUp(computer: Computer, password = MAIL_PASSWORD) {
      const flags = ["--smtp", url, "--mail-from", "Owner <owner@home.example>"]
      const { child, finished } = await computer.launch(["setup", ...flags])
      child.stdin.end(`${password}\n`)
      return finished
    },
  }
}
