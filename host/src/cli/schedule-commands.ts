import type { Command } from "commander"
import type { TimingOptions } from "./schedule-timing"

export function addScheduleCommands(program: Command): void {
  const schedule = program
    .command("schedule")
    .description("start an agent at set times, on a new file, or after another")

  schedule
    .command("add")
    .description("give an agent a task, and say what starts it")
    .argument("<name>")
    .argument("<task...>")
    .option("--once <when>", 'such as "2027-03-05 18:00"')
    .option("--hourly [minute]", "at this minute of each hour (default: 0)")
    .option("--daily <time>", "such as 07:30")
    .option("--weekly <when>", 'such as "fri 18:00"')
    .option("--monthly <when>", 'such as "1 09:00" or "last 09:00"')
    .option("--cron <fields>", 'five cron fields, such as "0 18 * * 1-5"')
    .option("--on-file <dir>", "when a file arrives in this folder")
    .option("--after <agent>", "when that agent finishes a task")
    .option("--time-zone <name>", "such as Europe/Paris (default: this computer's)")
    .action(async (name: string, words: string[], options: TimingOptions) =>
      (await import("./schedules")).addSchedule(name, words.join(" "), options),
    )

  schedule
    .command("list")
    .description("list the schedules, each with its next start")
    .argument("[name]")
    .option("--json", "print JSON")
    .action(async (name: string | undefined, { json = false }: { json?: boolean }) =>
      (await import("./schedules")).listSchedules(name, json),
    )

  schedule
    .command("resume")
    .description("let the schedules that Stop paused start an agent again")
    .argument("<name>")
    .action(async (name: string) => (await import("./schedules")).resumeSchedules(name))

  schedule
    .command("remove")
    .description("remove a schedule")
    .argument("<id>", "as the list shows it")
    .action(async (id: string) => (await import("./schedules")).removeSchedule(id))
}
