import type { LoginDraft, Logins } from "@reins/protocol"
import type { Secrets } from "../secrets/secrets"

export type SecretsChange = { save: LoginDraft } | { remove: string } | { signOut: string }

/** What the owner can do, from the phone or the command line. The answer holds no value. */
export async function changeSecrets(secrets: Secrets, change: SecretsChange): Promise<Logins> {
  if ("save" in change) secrets.saveLogin(change.save)
  else if ("remove" in change) secrets.removeLogin(change.remove)
  else (await import("./cookies")).signOut(secrets, change.signOut)
  return secrets.listed
}
