import {
  describeIssue,
  loginDraftSchema,
  loginSchema,
  placeholderFor,
  siteSchema,
} from "@reins/protocol"
import type { z } from "zod"
import { thisCaller } from "../local/caller"
import { reinsHome } from "../state/home"
import { Vault } from "../state/vault"
import { readStore } from "../store"
import { changeSecrets, type SecretsChange } from "../web/change-secrets"
import { changeStore } from "./change-store"
import { requireOutsideRun } from "./outside-run"
import { printJson, printTable } from "./print"
import { readPassword } from "./read-password"

function checked<Value>(schema: z.ZodType<Value>, given: unknown): Value {
  const parsed = schema.safeParse(given)
  if (!parsed.success) throw new Error(describeIssue(parsed.error))
  return parsed.data
}

function idOf(agent: string): string {
  const id = readStore(reinsHome(), ({ roster }) => roster.named(agent).id)
  if (!id) throw new Error(`No agent is named "${agent}". See reins agent list.`)
  return id
}

function change(name: string, change: SecretsChange): Promise<void> {
  const secrets = () => new Vault(reinsHome()).of(idOf(name))
  return changeStore(
    (daemon) => daemon.call("secrets.change", { caller: thisCaller(), name, change }),
    () => changeSecrets(secrets(), change),
  )
}

export async function addSecret(agent: string, name: string, site: string): Promise<void> {
  idOf(agent)
  const login = checked(loginSchema, { name, site })
  const value = await readPassword(`The password for ${login.site}`)
  await change(agent, { save: checked(loginDraftSchema, { ...login, value }) })
  console.log(
    `Saved. The agent writes ${placeholderFor(login.name)}, which goes only to ${login.site}.`,
  )
}

export async function removeSecret(agent: string, name: string): Promise<void> {
  await change(agent, { remove: name })
  console.log(`Removed "${name}". The agent stays signed in until reins secret sign-out.`)
}

export async function signOutOf(agent: string, given: string): Promise<void> {
  const site = checked(siteSchema, given)
  await change(agent, { signOut: site })
  console.log(`Signed out of ${site}.`)
}

export async function listSecrets(agent: string, json: boolean): Promise<void> {
  await requireOutsideRun(reinsHome())
  const { listed } = new Vault(reinsHome()).of(idOf(agent))
  if (json) return printJson(listed)
  const rows = listed.items.map(({ name, site }) => [name, site])
  printTable(["NAME", "SITE"], rows, "No logins yet. Add one in the app, or with reins secret add.")
  if (listed.sites.length > 0)
    console.log(`\nIt may be signed in to:\n  ${listed.sites.join("\n  ")}`)
}
