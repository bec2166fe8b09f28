import { once } from "node:events"
import { promisify } from "node:util"
import SMTPConnection from "nodemailer/lib/smtp-connection"
import type { MailAccount } from "../state/mail-file"

const LOOPBACK = /^(localhost|127\.[\d.]+|::1)$/
const PATIENCE = { connectionTimeout: 20_000, greetingTimeout: 20_000, socketTimeout: 120_000 }

/** Gives the recipients that the server refused. */
type Deliver = (to: string[], message: Buffer) => Promise<string[]>

/** The server answered with a refusal, so it has taken nothing. */
export const isRefusal = (error: unknown) =>
  error instanceof Error &&
  ("responseCode" in error || ("command" in error && error.command === "API"))

/** Connects and signs in, for the length of `work`. */
export async function withMailServer<Result>(
  { host, port, secure, user, password, from }: MailAccount,
  signal: AbortSignal | undefined,
  work: (deliver: Deliver) => Promise<Result>,
): Promise<Result> {
  // Neither a password nor a mail crosses a network in the clear. A server on this computer needs
  // no TLS, but may insist on it, with a certificate of its own making.
  const needsNoTls = LOOPBACK.test(host) && !secure
  const tls = needsNoTls ? { tls: { rejectUnauthorized: false } } : { requireTLS: true }
  const connection = new SMTPConnection({ host, port, secure, ...tls, ...PATIENCE })
  connection.on("error", () => {})
  const broken = once(connection, "end", { signal }).then(() => {
    throw new Error("the server hung up")
  })
  const unlessBroken = <Value>(step: Promise<Value>) => Promise.race([step, broken])
  try {
    await unlessBroken(promisify(connection.connect.bind(connection))())
    if (user)
      await unlessBroken(promisify(connection.login.bind(connection))({ user, pass: password }))
    return await work(async (to, message) => {
      const sending = promisify(connection.send.bind(connection))(
        { from: from.address, to },
        message,
      )
      return (await unlessBroken(sending))!.rejected
    })
  } finally {
    connection.close()
  }
}
