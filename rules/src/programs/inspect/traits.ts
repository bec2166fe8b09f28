import { isDelete } from "../../needs/needs"
import type { Invocation } from "../../shell/call"
import type { Found } from "../program"
import { changesUnlistedFiles, isOnline, isUnconfined } from "../table/reach"

const TAKES_VALUE = /^-[txB]$/
const ASKS_FOR_HELP = /^--(?:version|help)$/

/** Comes before a command is read, so that the commands which it starts inherit this. */
export function noteProgram({ traits, args }: Invocation, { name, isScript }: Found): void {
  traits.program = name
  // The sandbox tells the truth about the disk of a folder that it was given.
  const asksOfFolder =
    name === "df" &&
    args.some(
      ({ text }, at) => at > 0 && !text.startsWith("-") && !TAKES_VALUE.test(args[at - 1]!.text),
    )
  if (!isScript && !asksOfFolder && isUnconfined(name, args[1]?.text ?? ""))
    traits.unconfinedBy ??= name
}

/** How far a command reaches, and whether its words tell its whole effect. */
export function noteReach(
  call: Invocation,
  { name, program, runsCode, looks, isScript, genuine }: Found,
): void {
  const { traits, args, scope } = call
  const word = args[call.subcommands[0]?.at ?? 1]?.text ?? ""
  if (isOnline(name, word)) traits.online = true
  if (call.reader.needs.length > call.position && call.needs.some(isDelete)) {
    const isPlain = genuine && program?.operands === "deleted" && scope.lead.length === 0
    traits.deletes = isPlain ? "only" : "also"
  }
  traits.looks ??= genuine && looks
  if (isScript || scope.viaRunner) traits.untold = "code"
  else if (isUnconfined(name, word)) traits.untold = undefined
  else if (!program) traits.untold = "unknown"
  else if (args.length === 2 && ASKS_FOR_HELP.test(word)) return
  else if (runsCode || program.opensAnything) traits.untold = "code"
  else if (changesUnlistedFiles(name, word)) traits.untold ??= "unknown"
}
