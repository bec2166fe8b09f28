import type { Command } from "commander"
import type { TimingOptions } from "./schedule-timing"

export function addScheduleCommands(program: Command): void {
  const schedule = program.command("schedule").description("start an agent at set times")

  schedule
    .command("add")
    .description("give an agent a task, and a time to start it")
    .argument("<name>")
    .argument("<task...>")
    .option("--once <when>", 'such as "2027-03-05 18:00"')
    .option("--daily <time>", "such as 07:30")
    .option("--weekly <when>", 'such as "fri 18:00"')
    .option("--monthly <when>", 'such as "1 09:00" or "last 09:00"')
    .option("--cron <fields>", 'five cron fields, such as "0 18 * * 1-5"')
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
    .command("remove")
    .description("remove a schedule")
    .argument("<id>", "as the list shows it")
    .action(async (id: string) => (await import("./schedules")).removeSchedule(id))
}
