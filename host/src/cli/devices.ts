import { nameKey } from "@reins/protocol"
import { relayFolder } from "../pairing/local-relay"
import { reinsHome } from "../state/home"
import { requireOutsideRun } from "./outside-run"
import { printJson, printTable, shortId } from "./print"
import { Keeper } from "./serve-relay"

async function withKeeper(use: (keeper: Keeper) => Promise<void>): Promise<void> {
  const home = reinsHome()
  // A code from here signs a device in as the owner, which no agent may become.
  await requireOutsideRun(home)
  const keeper = await Keeper.open(relayFolder(home))
  await use(keeper).finally(() => keeper.close())
}

export const listDevices = (json: boolean) =>
  withKeeper(async (keeper) => {
    const devices = await keeper.devices()
    if (json) return printJson(devices)
    printTable(
      ["ID", "NAME", "ACCOUNT", "MAY USE", "LAST USED"],
      devices.map(({ id, name, email, access, lastUsedAt }) => [
        shortId(id),
        name,
        email,
        access ? "chosen agents" : "everything",
        lastUsedAt ? new Date(lastUsedAt).toLocaleString() : "not since the upgrade",
      ]),
      "No device is signed in.",
    )
  })

export function signOutDevices(names: string[], all: boolean): Promise<void> {
  if (all === names.length > 0) throw new Error("Name some devices, or give --all.")
  return withKeeper(async (keeper) => {
    const devices = await keeper.devices()
    const named = (given: string) => {
      const [found, another] = devices.filter(
        ({ id, name }) => [id, shortId(id)].includes(given) || nameKey(name) === nameKey(given),
      )
      if (!found) throw new Error(`No device is named "${given}". See reins devices.`)
      if (another) throw new Error(`Several are named "${given}". Give an id from reins devices.`)
      return found
    }
    const chosen = all ? devices : [...new Set(names.map(named))]
    await keeper.signOut(chosen.map(({ id }) => id))
    for (const { name, email } of chosen) console.log(`Signed out "${name}" of ${email}.`)
    if (chosen.length === 0) console.log("No device is signed in.")
  })
}

export const addDevice = (given: string | undefined) =>
  withKeeper(async (keeper) => {
    const { accounts } = await keeper.addresses()
    if (accounts.length === 0) throw new Error("This relay has no account yet. Sign in first.")
    if (!given && accounts.length > 1) throw new Error(`Name one of: ${accounts.join(", ")}.`)
    const email = given ?? accounts[0]!
    const { code } = await keeper.deviceCode(email)
    console.log(`On the phone, choose "Join from another device" and enter ${code}`)
    console.log(`It signs one device in as ${email}, within 10 minutes.`)
  })

export const invite = (emails: string[], { remove = false, json = false }) =>
  withKeeper(async (keeper) => {
    if (remove && emails.length === 0) throw new Error("Name the addresses to remove.")
    for (const email of emails) {
      if (!remove) await keeper.invite(email)
      else if (!(await keeper.uninvite(email))) throw new Error(`${email} was not invited.`)
    }
    const { accounts, invited } = await keeper.addresses()
    if (json) return printJson({ accounts, invited })
    const waiting = invited.filter((email) => !accounts.includes(email))
    printTable(
      ["ADDRESS", "STATUS"],
      [
        ...accounts.map((email) => [email, "has an account"]),
        ...waiting.map((email) => [email, "may sign up"]),
      ],
      "No account yet. The first address to sign in gets one.",
    )
  })

export const markRestored = () =>
  withKeeper(async (keeper) => {
    await keeper.markRestored()
    console.log(
      "Start the relay. It signs every phone out, and no rule approves until you confirm.",
    )
  })
