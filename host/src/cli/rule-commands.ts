import { Option, type Command } from "commander"
import type { CheckOptions } from "./rules-check"

const collect = (value: string, earlier: string[] = []) => [...earlier, value]

export function addRuleCommands(program: Command): void {
  program
    .command("rules")
    .description("try out Always Allow rules")
    .command("check")
    .description("say whether some rules cover an action, without running it")
    .argument("[target]", "the command, path, address or recipients to judge")
    .option("--type <type>", "the action type", "shell_command")
    .option("--allow <pattern>", "an allow rule; TYPE:PATTERN for another action type", collect)
    .option("--ask <pattern>", "an exception that always asks", collect)
    .option("--deny <pattern>", "a Never rule", collect)
    .option("--within <folder>", "narrow the allow rules for commands to this folder", collect)
    .option("--method <method>", "the method of a network call")
    .option("--folder <folder>", "the agent's folder (default: this one)")
    .addOption(
      new Option("--json", "read one case a line from standard input, and answer each").conflicts([
        "allow",
        "ask",
        "deny",
        "within",
        "method",
        "folder",
      ]),
    )
    .addHelpText(
      "after",
      "\nExample:\n  reins rules check --allow 'git *' --ask 'git push *' 'git log | head'",
    )
    .action(async (target: string | undefined, options: CheckOptions) => {
      const { checkRules } = await import("./rules-check")
      await checkRules(target, options)
    })
}
