import { DURATIONS } from "@reins/protocol"
import { createTransport } from "nodemailer"

/** Under the phone's own timeout, so that the owner is told the cause. */
const TIMEOUT_MS = DURATIONS.restTimeout - 2000

export async function mailCode(mail: { url: string; from?: string; to: string; code: string }) {
  const { username, hostname } = new URL(mail.url)
  const account = decodeURIComponent(username)
  const address = account.includes("@") ? account : `reins@${hostname}`
  const transport = createTransport({
    url: mail.url,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  })
  await transport.sendMail({
    from: mail.from ?? { name: "Reins", address },
    to: { name: "", address: mail.to },
    subject: "Your Reins code",
    text:
      `Your Reins code is ${mail.code}\n\n` +
      `It works once, for ${DURATIONS.signInCode / 60_000} minutes. ` +
      "If you did not ask for it, ignore this message.\n",
  })
}
