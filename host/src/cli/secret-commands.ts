import type { Command } from "commander"

export function addSecretCommands(program: Command): void {
  const secret = program.command("secret").description("keep an agent's passwords from its model")

  secret
    .command("add")
    .description("save a login's password, read from standard input")
    .argument("<agent>")
    .argument("<name>", "the model writes {{secret:NAME}}")
    .requiredOption("--site <url>", "the only site that it is sent to")
    .action(async (agent: string, name: string, { site }: { site: string }) =>
      (await import("./secrets")).addSecret(agent, name, site),
    )

  secret
    .command("list")
    .description("list an agent's logins, and the sites where it may be signed in")
    .argument("<agent>")
    .option("--json", "print JSON")
    .action(async (agent: string, { json = false }: { json?: boolean }) =>
      (await import("./secrets")).listSecrets(agent, json),
    )

  secret
    .command("remove")
    .description("forget a login")
    .argument("<agent>")
    .argument("<name>")
    .action(async (agent: string, name: string) =>
      (await import("./secrets")).removeSecret(agent, name),
    )

  secret
    .command("sign-out")
    .description("erase an agent's cookies and stored data for a site")
    .argument("<agent>")
    .argument("<site>")
    .action(async (agent: string, site: string) =>
      (await import("./secrets")).signOutOf(agent, site),
    )
}
