import type { Command } from "commander"

type Listing = { json?: boolean }

export function addDeviceCommands(program: Command): void {
  const load = () => import("./devices")
  const devices = program
    .command("devices")
    .description("on the relay's computer: list, add or sign out phones")

  devices
    .command("list", { isDefault: true })
    .description("list the signed-in devices")
    .option("--json", "print JSON")
    .action(async ({ json = false }: Listing) => (await load()).listDevices(json))

  devices
    .command("sign-out")
    .description("sign devices out, such as a lost phone")
    .argument("[devices...]", "names or ids, as the list shows them")
    .option("--all", "every device of every account")
    .action(async (names: string[], { all = false }: { all?: boolean }) =>
      (await load()).signOutDevices(names, all),
    )

  devices
    .command("add")
    .description("print a code with which a phone signs in")
    .argument("[email]", "the account, if the relay has several")
    .action(async (email: string | undefined) => (await load()).addDevice(email))

  program
    .command("restored")
    .description("on the relay's computer: say that its database was put back from a copy")
    .action(async () => (await load()).markRestored())

  program
    .command("invite")
    .description("on the relay's computer: let addresses make an account; with none, list them")
    .argument("[emails...]")
    .option("--remove", "take the invitations back")
    .option("--json", "print JSON")
    .action(async (emails: string[], options: Listing & { remove?: boolean }) =>
      (await load()).invite(emails, options),
    )
}
