import { UNKNOWN } from "../patterns/marks"
import { findProgram } from "../programs/find-program"
import { inspect } from "../programs/inspect/inspect"
import { isKnown, type Arg } from "../shell/arg"
import { Invocation } from "../shell/call"
import { finishCall } from "../shell/finish-call"
import { stay, type Flow, type Reader, type Scope } from "../shell/reader"
import { withSettings } from "../shell/settings"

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
  const call = new Invocation(reader, scope, folder, args, runCommand)
  // zsh turns `=name` into the program's path.
  if (!isKnown(first) || first.text[0] === "=") {
    call.traits.untold = "unknown"
    call.refuse("The program's name is not known until it runs")
    finishCall(call)
    return stay([folder, UNKNOWN])
  }
  inspect(call, findProgram(first.text, scope.viaRunner === true))
  finishCall(call)
  return call.flow ?? stay([folder])
}
