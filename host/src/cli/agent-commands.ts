import { Argument, type Command } from "commander"
import type { DefinitionOptions } from "./definition-options"
import type { AskOptions } from "./in-run"
import type { ShowOptions } from "./show-content"
import type { UndoOptions } from "./undo"

type Listing = { json?: boolean }

const EXIT_STATUSES = `
Exit status:
  0  allowed
  1  denied or expired; a note is printed as by inbox, after any earlier instruction
  2  error
  3  not now: an unread instruction is printed, as by inbox`

const WAIT_STATUSES = `
Exit status with --wait (a script gives its own):
  0  done
  1  failed, or unfinished
  2  error
  3  needs you: it asked a question, or is paused
  4  stopped`

export function addAgentCommands(program: Command): void {
  program
    .command("host")
    .description("run the daemon alone")
    .action(async () => (await import("./serve-host")).serveHost())

  addDefinitionCommands(program.command("agent").description("define this computer's agents"))

  program
    .command("run")
    .description("start a defined agent, or run a script as an agent")
    .usage("NAME [TASK] [--wait]\n       reins run NAME -- COMMAND...")
    .argument("<name>")
    .argument("[words...]", "a task, or -- and a command to run in this folder")
    .option("--wait", "stay until the task ends, and exit with its result")
    .passThroughOptions()
    .addHelpText("after", WAIT_STATUSES)
    .action(async (name: string, words: string[], { wait = false }: { wait?: boolean }) =>
      (await import("./run-agents")).runAgent(name, words, wait),
    )

  program
    .command("status")
    .description("show the link to the relay and what each agent is doing")
    .option("--json", "print JSON")
    .action(async ({ json = false }: Listing) => (await import("./agent-status")).printStatus(json))

  program
    .command("stop")
    .description("stop an agent and everything it started")
    .argument("[name]")
    .option("--all", "stop every agent")
    .action(async (name: string | undefined, { all = false }: { all?: boolean }) =>
      (await import("./run-agents")).stopAgents(name, all),
    )

  program
    .command("undo")
    .description("take back the file changes of an agent's latest run")
    .argument("<name>")
    .option("--task", "only those of its latest task")
    .option("--dry-run", "only show what it would do")
    .option("--yes", "do not ask first")
    .action(async (name: string, options: UndoOptions) =>
      (await import("./undo")).undoLatest(name, options),
    )

  addInRunCommands(program)
}

function addDefinitionCommands(agent: Command): void {
  withDefinitionOptions(agent.command("add").description("define an agent")).action(
    async (name: string, options: DefinitionOptions) =>
      (await import("./define-agents")).addAgent(name, options),
  )

  agent
    .command("list")
    .description("list the agents")
    .option("--json", "print JSON")
    .action(async ({ json = false }: Listing) => (await import("./agent-status")).listAgents(json))

  withDefinitionOptions(
    agent.command("edit").description('change a definition; "" clears a setting'),
  ).action(async (name: string, options: DefinitionOptions) =>
    (await import("./define-agents")).editAgent(name, options),
  )

  agent
    .command("remove")
    .description("stop an agent, and erase its definition and memory")
    .argument("<name>")
    .action(async (name: string) => (await import("./define-agents")).removeAgent(name))
}

function withDefinitionOptions(command: Command): Command {
  command
    .argument("<name>")
    .option("--folder <dir>", "the folder it works in")
    .option("--instructions <text>", "standing instructions")
    .option("--purchase-limit <money>", 'the most that it may buy in a month, such as "300 USD"')
    .option("--task-tokens <count>", "pause a task at this many tokens (default: 3,000,000)")
    .option("--month-tokens <count>", "pause at this many in a month (default: 30,000,000)")
    .option("--task-cost <amount>", "pause a task at this cost, where it is known (default: 2)")
    .option("--month-cost <amount>", "pause at this cost in a month (default: 20)")
    .option("--mail", "let it send mail from the account that reins setup took")
    .option("--no-mail", "take that back")
  return withModelOptions(command)
}

export function withModelOptions(command: Command): Command {
  return command
    .option("--model <name>", "the model")
    .option("--endpoint <url>", "an OpenAI-compatible endpoint, such as http://localhost:11434/v1")
    .option("--key-env <variable>", "the daemon's environment variable that holds the model key")
    .option("--context-tokens <count>", "the size of the model's window")
    .option("--mcp <file>", 'a JSON file with "mcpServers"')
    .option("--with <agent>", "use opencode, gemini, codex or claude")
    .option("--acp <command>", "use any Agent Client Protocol agent")
}

function addInRunCommands(program: Command): void {
  program
    .command("ask")
    .description("inside a run: ask permission for an action, and wait")
    .requiredOption(
      "--type <type>",
      "shell_command, file_write, file_delete, network_call, purchase, message_send or other",
    )
    .requiredOption("--target <target>", "the command, path, address or recipient")
    .option("--summary <text>", "what it is for")
    .option(
      "--preview-file <file>",
      "a diff, a body or other detail to show; - reads standard input",
    )
    .option("--method <method>", "the HTTP method of a network call (default: GET)")
    .option("--amount <number>", "what a purchase costs, such as 84.20")
    .option("--currency <code>", "the amount's currency, such as USD")
    .addHelpText("after", EXIT_STATUSES)
    .action(async (options: AskOptions) => (await import("./in-run")).ask(options))

  program
    .command("inbox")
    .description(
      "inside a run: print unread instructions, one {id, text} a line, and mark them read",
    )
    .option("--wait", "wait until there is one")
    .option("--json", "the same: the lines are always JSON")
    .action(async ({ wait = false }: { wait?: boolean }) => (await import("./in-run")).inbox(wait))

  program
    .command("hand-off")
    .description("inside a run: send another agent a message, and files")
    .argument("<agent>")
    .argument("<message...>")
    .option("--file <path...>", "in this run's folder; the agent gets copies")
    .addHelpText("after", `\n${EXIT_STATUSES}`)
    .action(async (agent: string, words: string[], { file = [] }: { file?: string[] }) =>
      (await import("./in-run")).handOff(agent, words.join(" "), file),
    )

  program
    .command("show")
    .description("inside a run: send an item to a display")
    .addArgument(new Argument("<kind>").choices(["note", "list", "photo", "dashboard"]))
    .argument("[words...]", "the note, the list's items, the photo's file or the dashboard's title")
    .option("--display <name>", "which display, when there are several")
    .option("--title <text>", "a list's title")
    .option("--clock", "dashboard: show the time")
    .option("--weather <text>", "dashboard: show this weather")
    .option("--agents", "dashboard: show the agents' status")
    .addHelpText(
      "after",
      `\nWith no words, a note or a list is read from standard input.\n${EXIT_STATUSES}`,
    )
    .action(async (kind: string, words: string[], options: ShowOptions) => {
      const content = (await import("./show-content")).contentOf(kind, words, options)
      await (await import("./in-run")).show(options.display, content)
    })
}
