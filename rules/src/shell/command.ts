import { UNKNOWN } from "../patterns/marks"
import { findProgram } from "../programs/find-program"
import { inspect } from "../programs/inspect/inspect"
import { isKnown, type Arg } from "./arg"
import { Call, type Engine } from "./call"
import { stay, type Flow, type Reader, type Scope } from "./reader"
import { withSettings } from "./settings"

const ENGINE: Engine = { runCommand, findProgram }

/** Reads one simple command that runs in one folder. */
export function runCommand(
  reader: Reader,
  outer: Scope,
  folder: string,
  args: readonly Arg[],
  settings: readonly Arg[] = [],
): Flow {
  const [first] = args
  if (!first) return stay([folder])
  reader.spend(args.length + 2)
  const scope = withSettings(reader, outer, settings, first.text)
  const call = new Call(reader, scope, folder, args, ENGINE)
  // zsh turns `=name` into the program's path.
  if (!isKnown(first) || first.text[0] === "=") {
    call.refuse("The program's name is not known until it runs")
    call.finish()
    return stay([folder, UNKNOWN])
  }
  inspect(call, findProgram(first.text, scope.viaRunner === true))
  call.finish()
  return call.flow ?? stay([folder])
}
