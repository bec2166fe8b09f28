#!/usr/bin/env node
import { Command, CommanderError } from "commander"
import { version } from "../../../package.json"
import { addAgentCommands } from "./agent-commands"
import { addDeviceCommands } from "./device-commands"
import { addRuleCommands } from "./rule-commands"
import { addScheduleCommands } from "./schedule-commands"
import { addSecretCommands } from "./secret-commands"
import { addSetupCommands, addUpkeepCommands } from "./setup-commands"

// `reins ask` answers 1 for a denial, so no error may.
const ERROR_EXIT = 2

const program = new Command("reins")
  .description("Approve, redirect and stop the AI agents on this computer from your phone")
  .version(version)
  .enablePositionalOptions()
  .exitOverride()

// Each action imports its code when it runs, which keeps `reins ask` quick to start.
addSetupCommands(program)
addAgentCommands(program)
addScheduleCommands(program)
addSecretCommands(program)
addRuleCommands(program)
addDeviceCommands(program)
addUpkeepCommands(program)

try {
  await program.parseAsync()
} catch (error) {
  if (error instanceof CommanderError) process.exit(error.exitCode === 0 ? 0 : ERROR_EXIT)
  console.error(`reins: ${error instanceof Error ? error.message : String(error)}`)
  process.exit(ERROR_EXIT)
}
