import { addressesIn } from "../mail/addresses"
import { withMailServer } from "../mail/smtp"
import type { MailAccount } from "../state/mail-file"
import { causeOf } from "../text/cause"

const PORTS = { plain: 587, secure: 465 }

/** From `smtp://user@host:port`, `smtps://…`, or a bare host. */
export function mailServerAt(text: string): Omit<MailAccount, "from"> {
  const address = text.includes("://") ? text.trim() : `smtp://${text.trim()}`
  const url = URL.canParse(address) ? new URL(address) : null
  if (!url?.hostname || !/^smtps?:$/.test(url.protocol)) {
    throw new Error("The mail server is written like smtp://you@mail.example.com:587.")
  }
  const secure = url.protocol === "smtps:" || Number(url.port) === PORTS.secure
  return {
    host: url.hostname.replace(/^\[|\]$/g, "").toLowerCase(),
    port: Number(url.port) || (secure ? PORTS.secure : PORTS.plain),
    secure,
    user: decodeURIComponent(url.username) || undefined,
    password: decodeURIComponent(url.password) || undefined,
  }
}

export function senderAt(text: string): MailAccount["from"] {
  const [sender, another] = addressesIn(text)
  if (another) throw new Error("Mail is sent from one address.")
  return sender!
}

/** Signs in, and sends nothing. */
export async function tryMailAloud(account: MailAccount): Promise<boolean> {
  try {
    await withMailServer(account, undefined, async () => {})
    console.log(`${account.host} accepts the account.`)
    return true
  } catch (error) {
    console.log(`${account.host} cannot be used: ${causeOf(error)}`)
    return false
  }
}
