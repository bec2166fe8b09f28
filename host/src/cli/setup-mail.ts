import { addressesIn } from "../mail/addresses"
import { withMailServer } from "../mail/smtp"
import { orNull } from "../paths/real-location"
import type { MailAccount } from "../state/mail-file"
import { causeOf } from "../text/cause"
import { readPassword } from "./read-password"

const PORTS = { plain: 587, secure: 465 }

/** From `smtp://user@host:port`, `smtps://…`, or a bare host. */
function mailServerAt(text: string): Omit<MailAccount, "from"> {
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

function senderAt(text: string): MailAccount["from"] {
  const [sender, another] = addressesIn(text)
  if (another) throw new Error("Mail is sent from one address.")
  return sender!
}

/** Signs in, and sends nothing. */
async function tryMailAloud(account: MailAccount): Promise<boolean> {
  try {
    await withMailServer(account, undefined, async () => {})
    console.log(`${account.host} accepts the account.`)
    return true
  } catch (error) {
    console.log(`${account.host} cannot be used: ${causeOf(error)}`)
    return false
  }
}

export interface MailOptions {
  smtp?: string
  mailFrom?: string
  removeMail?: boolean
}

/** The account to save. Null: none. Undefined: as it is. False: it does not work. */
export async function mailByFlags({ smtp, mailFrom, removeMail }: MailOptions, skipCheck = false) {
  if (removeMail) return null
  if (!smtp && mailFrom) throw new Error("Give the mail server too, with --smtp.")
  if (!smtp) return undefined
  const server = mailServerAt(smtp)
  const sender = mailFrom ?? server.user
  if (!sender?.includes("@")) throw new Error("Give your address with --mail-from.")
  const from = senderAt(sender)
  const password = server.password ?? (server.user && (await readPassword("Its password")))
  const account = { ...server, password, from }
  return (skipCheck || (await tryMailAloud(account))) && account
}

export async function askMail(): Promise<MailAccount | undefined> {
  const { confirm, input } = await import("@inquirer/prompts")
  const ask = (message: string, read: (text: string) => unknown, example: string) =>
    input({ message, validate: (text) => !!orNull(() => read(text)) || `Write it like ${example}` })
  try {
    const first = "Set up your mail account, for agents that you let send mail?"
    for (let message = first; await confirm({ message, default: false }); message = "Try again?") {
      const from = senderAt(await ask("Your address", senderAt, "you@example.com"))
      const server = mailServerAt(
        await ask("Its SMTP server", mailServerAt, "smtp.example.com:587"),
      )
      const user = await input({ message: "The user name", default: server.user ?? from.address })
      const account = { ...server, user, password: await readPassword("Its password"), from }
      if (await tryMailAloud(account)) return account
    }
  } catch (error) {
    if ((error as Error).name !== "ExitPromptError") throw error
  }
}
