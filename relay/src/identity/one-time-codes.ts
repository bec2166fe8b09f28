import { randomInt, randomUUID } from "node:crypto"
import { DURATIONS, LIMITS, Refusal, type CodeSent } from "@reins/protocol"
import type { Relay } from "../core/relay"
import type { Transaction } from "../core/transaction"
import { logFailure } from "../log"
import { sha256 } from "../sha256"
import { columns, query, type Params } from "../storage/query"
import type { Tables } from "../storage/tables"

type CodeRow = Tables["oneTimeCodes"]
/** A code works only for the purpose it was sent for. */
export interface CodeKey {
  email: string
  purpose: "sign-in" | "sign-in from afar" | "delete" | `exit:${string}`
}

function whatItDoes({ purpose }: CodeKey): string {
  if (purpose === "delete") return "deletes your account for good"
  return purpose.startsWith("exit:") ? "ends display mode, and signs you in there" : "signs you in"
}

function labelOf({ purpose }: CodeKey): string {
  if (purpose === "delete") return "Account deletion code"
  return purpose.startsWith("exit:") ? "Display exit code" : "Sign-in code"
}

const HOUR = 60 * 60_000
const STATE = ["hash", "expiresAt", "tries", "hourEndsAt", "sentThisHour"] as const

const find = query((db, param: Params<CodeKey>) =>
  db
    .selectFrom("oneTimeCodes")
    .selectAll()
    .where("email", "=", param("email"))
    .where("purpose", "=", param("purpose")),
)
const store = query((db, param: Params<CodeRow>) =>
  db
    .insertInto("oneTimeCodes")
    .values(columns(param, ["email", "purpose", ...STATE]))
    .onConflict((conflict) =>
      conflict.columns(["email", "purpose"]).doUpdateSet(columns(param, STATE)),
    ),
)
const remove = query((db, param: Params<CodeKey>) =>
  db
    .deleteFrom("oneTimeCodes")
    .where("email", "=", param("email"))
    .where("purpose", "=", param("purpose")),
)
const removeStale = query((db, param: Params<{ now: number }>) =>
  db
    .deleteFrom("oneTimeCodes")
    .where("hourEndsAt", "<=", param("now"))
    .where("expiresAt", "<=", param("now")),
)

const hashOf = ({ email, purpose }: CodeKey, code: string) => sha256(`${purpose} ${email} ${code}`)

/**
 * Replaces any earlier code. An address that is not `welcome` is answered and limited alike, but is
 * sent nothing, and no code of six digits is right for it.
 */
export async function sendCode(relay: Relay, key: CodeKey, welcome = true): Promise<CodeSent> {
  const code = welcome ? String(randomInt(1_000_000)).padStart(6, "0") : randomUUID()
  // Each new code brings new tries, so guessing from many addresses is limited here.
  const hourlyLimit = Math.ceil(relay.settings.REINS_SIGN_IN_RATE / 4)
  await relay.write(key.email, async ({ sql, now }) => {
    await sql.run(removeStale, { now })
    const last = await sql.first(find, key)
    const { hourEndsAt, sentThisHour } =
      last && now < last.hourEndsAt ? last : { hourEndsAt: now + HOUR, sentThisHour: 0 }
    if (sentThisHour >= hourlyLimit) {
      const wait = `Try again in ${Math.ceil((hourEndsAt - now) / 60_000)} minutes.`
      throw new Refusal(
        "rate_limited",
        `An address gets at most ${hourlyLimit} codes an hour. ${wait}`,
      )
    }
    const fresh = { hash: hashOf(key, code), expiresAt: now + DURATIONS.signInCode, tries: 0 }
    await sql.run(store, { ...key, ...fresh, hourEndsAt, sentThisHour: sentThisHour + 1 })
  })

  const { SMTP_URL, SMTP_FROM } = relay.settings
  if (!SMTP_URL) {
    relay.print(`${labelOf(key)} for ${key.email}: ${code}`)
    return { sentBy: "terminal" }
  }
  try {
    const { mailCode, mailNothing } = await import("./mail")
    const mail = { url: SMTP_URL, from: SMTP_FROM, to: key.email, code, does: whatItDoes(key) }
    await (welcome ? mailCode(mail) : mailNothing(mail))
  } catch (error) {
    logFailure("Sending mail through SMTP_URL", error)
    throw new Refusal("unavailable", "The relay could not send the email. Its terminal says why.")
  }
  return { sentBy: "email" }
}

/** Uses the code up and runs `grant`, in one transaction. */
export async function redeemCode<Result>(
  relay: Relay,
  key: CodeKey,
  code: string,
  grant: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  const result = await relay.write(key.email, async (tx) => {
    const row = await tx.sql.first(find, key)
    if (!row || tx.now >= row.expiresAt) {
      throw new Refusal("code_expired", "That code has expired. Ask for a new one.")
    }
    if (row.tries >= LIMITS.signInTries) {
      throw new Refusal(
        "code_expired",
        `A code allows ${LIMITS.signInTries} tries. Ask for a new one.`,
      )
    }
    if (row.hash !== hashOf(key, code)) {
      await tx.sql.run(store, { ...row, tries: row.tries + 1 })
      // Returned, because throwing would undo the count.
      return new Refusal("wrong_code", "That code is not right")
    }
    await tx.sql.run(remove, key)
    return grant(tx)
  })
  if (result instanceof Refusal) throw result
  return result
}
