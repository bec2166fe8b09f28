import ipaddr from "ipaddr.js"
import type { Settings } from "../settings"
import { sha256 } from "../sha256"
import type { Sql } from "../storage/query"
import { keepRelayValue, readRelayValue } from "../storage/relay-values"
import type { CodeKey } from "./one-time-codes"
import { findUser } from "./users"

/** Without mail, a code is read at the relay's own terminal, which is door enough. */
export async function mayEnter(sql: Sql, settings: Settings, email: string): Promise<boolean> {
  const { SMTP_URL, REINS_SIGN_UP } = settings
  if (!SMTP_URL || REINS_SIGN_UP === "anyone" || REINS_SIGN_UP.includes(email)) return true
  // All are read, so that the time taken says nothing of the address.
  const user = await findUser(sql, email)
  const first = await readRelayValue(sql, "firstAccount")
  const invitations = await sql.once((db) =>
    db.selectFrom("invitations").selectAll().where("email", "=", email),
  )
  return !!user || invitations.length > 0 || first === undefined || first === sha256(email)
}

/** Closes the door behind the first account. It stays closed if that account is deleted. */
export async function enter(sql: Sql, settings: Settings, email: string): Promise<boolean> {
  const known = await findUser(sql, email)
  if (known) return true
  await keepRelayValue(sql, "firstAccount", sha256(email))
  return mayEnter(sql, settings, email)
}

export const isPublicAddress = (ip: string) =>
  ipaddr.isValid(ip) && ipaddr.process(ip).range() === "unicast"

/**
 * The home network, and the place of the last sign-in, have codes and an hourly limit of their own.
 * So a stranger can neither use those up nor spoil their tries.
 */
export async function signInKey(sql: Sql, email: string, ip: string): Promise<CodeKey> {
  const near = !isPublicAddress(ip) || (await findUser(sql, email))?.signedInFrom === sha256(ip)
  return { email, purpose: near ? "sign-in" : "sign-in from afar" }
}
