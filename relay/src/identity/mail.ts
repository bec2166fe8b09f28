import { setTimeout as sleep } from "node:timers/promises"
import { DURATIONS } from "@reins/protocol"
import { createTransport } from "nodemailer"

/** Under the phone's own timeout, so that the owner is told the cause. */
const TIMEOUT_MS = DURATIONS.restTimeout - 2000

interface Mail {
  url: string
  from?: string
  to: string
  code: string
  /** Ends the sentence "It ...". */
  does: string
}

const transportTo = (url: string) =>
  createTransport({
    url,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  })

let lastMailMs = 0

export async function mailCode(mail: Mail): Promise<void> {
  const { username, hostname } = new URL(mail.url)
  const account = decodeURIComponent(username)
  const address = account.includes("@") ? account : `reins@${hostname}`
  const began = performance.now()
  await transportTo(mail.url).sendMail({
    from: mail.from ?? { name: "Reins", address },
    to: { name: "", address: mail.to },
    subject: "Your Reins code",
    text:
      `Your Reins code is ${mail.code}\n\nIt ${mail.does}.\n` +
      `It works once, for ${DURATIONS.signInCode / 60_000} minutes. ` +
      "If you did not ask for it, ignore this message.\n",
  })
  lastMailMs = performance.now() - began
}

/** Sends nothing, but fails when a mail would, and takes about as long as the last one did. */
export async function mailNothing({ url }: Mail): Promise<void> {
  await Promise.all([transportTo(url).verify(), sleep(lastMailMs)])
}
