import { InvalidArgumentError, Option, type Command } from "commander"
import { DEFAULT_PORT } from "../pairing/local-relay"
import { withModelOptions } from "./agent-commands"
import type { HistoryOptions } from "./history"
import type { PairOptions } from "./pair"
import type { RelayOptions } from "./serve-relay"
import type { ServiceOptions } from "./service"
import type { SetupOptions } from "./setup"
import type { StartOptions } from "./start"

function parsePort(text: string): number {
  if (/^\s*\d+\s*$/.test(text) && Number(text) <= 65_535) return Number(text)
  throw new InvalidArgumentError("A port is a number from 0 to 65535.")
}

const withRelayOptions = (command: Command) =>
  command
    .option("--port <number>", `the relay's port (default: ${DEFAULT_PORT})`, parsePort)
    .option("--lan", "serve phones on this network too, over HTTPS")

export function addSetupCommands(program: Command): void {
  withRelayOptions(program.command("start"))
    .description("run the relay and the host on this computer")
    .option("--demo", "start three demo agents in a scratch folder")
    .action(async (options: StartOptions) => (await import("./start")).start(options))

  withRelayOptions(program.command("relay"))
    .description("run the relay alone")
    .action(async (options: RelayOptions) => (await import("./serve-relay")).serveRelay(options))

  program
    .command("pair")
    .description("join this computer to an account")
    .argument("<code...>", "the pairing code, the QR code's text, or a picture of it")
    .option("--relay <url>", "the relay's address (default: the QR code's, or the last used)")
    .option("--name <name>", "this computer's name in the app")
    .option("--fingerprint <hex>", "the fingerprint that a relay with --lan printed")
    .option("--yes", "do not ask")
    .action(async (words: string[], options: PairOptions) =>
      (await import("./pair")).pair(words.join(" "), options),
    )

  withModelOptions(program.command("setup"))
    .description("offer models and folders to agents made on the phone; with no flags, it asks")
    .option("--folder <dirs...>", "offer these folders, and the folders inside them")
    .option("--input-price <amount>", "the model's price for a million tokens that it reads")
    .option("--output-price <amount>", "its price for a million tokens that it writes")
    .option("--cached-price <amount>", "its price for a million that it has read before")
    .option("--currency <code>", "of those prices (default: USD)")
    .option(
      "--smtp <url>",
      "your mail server, such as smtp://you@host:587; reads its password from standard input",
    )
    .option("--mail-from <address>", "the address that mail is sent from")
    .option("--remove-mail", "forget the mail account")
    .option("--skip-check", "save the model or mail account without trying it")
    .option("--remove-model <name>", "stop offering a model")
    .option("--remove-folder <dir>", "stop offering a folder")
    .option("--list", "show what is offered")
    .action(async (options: SetupOptions) => (await import("./setup")).setUp(options))
}

export function addUpkeepCommands(program: Command): void {
  program
    .command("history")
    .description("export an agent's transcript, oldest first")
    .argument("<name>")
    .addOption(new Option("--format <format>").choices(["jsonl", "csv"]).default("jsonl"))
    .addOption(new Option("--json", "the same as --format jsonl").implies({ format: "jsonl" }))
    .addOption(new Option("--csv", "the same as --format csv").implies({ format: "csv" }))
    .option("--requests", "export its requests in place of its steps")
    .action(async (name: string, options: HistoryOptions) =>
      (await import("./history")).printHistory(name, options),
    )

  program
    .command("doctor")
    .description("check the daemon, the relay and every agent; exits 1 on a problem")
    .option("--json", "print JSON")
    .action(async ({ json = false }: { json?: boolean }) => (await import("./doctor")).doctor(json))

  program
    .command("backup")
    .description("copy the host's and the relay's state, also while they run")
    .argument("<folder>", "a new or empty folder")
    .action(async (folder: string) => (await import("./backup")).backUp(folder))

  const service = program.command("service").description("keep Reins running in the background")
  withRelayOptions(service.command("install"))
    .description("write a systemd user unit, or a launchd agent on macOS")
    .addOption(new Option("--only <part>", "run one part alone").choices(["host", "relay"]))
    .action(async (options: ServiceOptions) => (await import("./service")).installService(options))
}
